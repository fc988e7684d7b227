title: Clover the Rabbit in a Pinafore
description: A tall standing rabbit whose legs join into her body without a seam. Her flared skirt is crocheted onto a round of spare loops and edged with picots.
difficulty: intermediate
access: pro
published: 2026-03-30
yarn: { weight: 2, fiber: cotton }
hookMm: 2.5
colors: { A: oatmeal, B: denim, C: white, D: blush }
notes:
  - Change colour in the last yarn over of the stitch before the new colour, and carry the unused yarn loosely inside.
  - Spiral rounds drift a little to one side. If the markings stop lining up, work one extra sc and count the round from there.
pieces:
  - name: Leg
    rows: |
      Make both legs before you start the body.
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc 3, inc] x 3 (15)
      Rnd 4: sc in back loop only of each st around (15)
      Rnd 5: sc in each st around (15)
      Rnd 6: With C, sc 4, dec x 3, sc 5 (12)
      Rnds 7-8: sc in each st around (12)
      Rnds 9-13: With A, sc in each st around (12)
      Rnd 14: [sc 3, inc] x 3 (15)
      Stuff firmly, pushing a little into the toe.
    attach: { to: Body, at: { landmark: start, apart: 5.2 }, by: end, worked: true }
  - name: Body
    rows: |
      Hold the legs side by side with the toes forwards, and join B at the back where they meet.
      Rnd 1: With B, sc 15 around the first leg, sc 15 around the second leg (30)
      Rnd 2: [sc 2, inc, sc 2] x 6 (36)
      Rnds 3-6: sc in each st around (36)
      Rnd 7: [sc 2, dec, sc 2] x 6 (30)
      Rnd 8: sc in back loop only of each st around (30)
      Rnd 9: sc in each st around (30)
      Rnds 10-12: sc 11 in C, sc 8 in B, sc 11 in C (30)
      Rnd 13: With C, sc, dec, sc 3, dec, sc 2; with B, sc, dec; with C, sc 3, dec; with B, sc 2; with C, sc, dec, sc 3, dec, sc 2 (24)
      Rnds 14-15: sc 9 in C, sc in B, sc 4 in C, sc in B, sc 9 in C (24)
      Rnd 16: With C, [sc 2, dec] x 6 (18)
    shape: stuffed
    direction: down
    note: Close the small gap between the legs with a yarn tail.
  - name: Skirt
    rows: |
      Hold the body upside down and join B to a free loop of Rnd 7 at the back.
      Rnd 1: With B, working in the front loops of Rnd 7, [sc 2, inc] x 10 (40)
      Rnd 2: [sc 7, inc] x 5 (45)
      Rnd 3: [sc 4, inc, sc 4] x 5 (50)
      Rnd 4: sc in each st around (50)
      Rnd 5: [sc 9, inc] x 5 (55)
      Rnd 6: sc in each st around (55)
      Rnd 7: [sc 5, inc, sc 5] x 5 (60)
      Rnd 8: With C, [sc 3, picot] x 20 (60)
    attach: { to: Body, at: { round: 8 }, worked: true }
    shape: soft
    direction: down
  - name: Head
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 2, inc, sc 2] x 6 (36)
      Rnd 7: [sc 5, inc] x 6 (42)
      Rnd 8: [sc 3, inc, sc 3] x 6 (48)
      Rnds 9-13: sc in each st around (48)
      Rnd 14: [sc 7, inc] x 6 (54)
      Rnds 15-17: sc in each st around (54)
      Rnd 18: [sc 7, dec] x 6 (48)
      Rnd 19: [sc 3, dec, sc 3] x 6 (42)
      Rnd 20: [sc 5, dec] x 6 (36)
      Rnd 21: [sc 2, dec, sc 2] x 6 (30)
      Rnd 22: [sc 3, dec] x 6 (24)
      Rnd 23: [sc 2, dec] x 6 (18)
    attach: { to: Body }
    details:
      - { kind: safetyEyes, sizeMm: 8, at: { round: 14, apart: 10 } }
      - { kind: embroidery, shape: noseAndMouth, size: 1.6, at: { round: 16, side: front } }
      - { kind: blush, at: { round: 17, apart: 15 } }
  - name: Ear
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: [sc, inc] x 3 (9)
      Rnd 3: [sc 2, inc] x 3 (12)
      Rnd 4: [sc 3, inc] x 3 (15)
      Rnd 5: sc 7 in A, sc in D, sc 7 in A (15)
      Rnd 6: With A, sc 2, inc, sc 4; with D, inc; with A, sc 4, inc, sc 2 (18)
      Rnds 7-12: sc 7 in A, sc 4 in D, sc 7 in A (18)
      Rnd 13: With A, sc 2, dec, sc 3; with D, sc, dec, sc; with A, sc 3, dec, sc 2 (15)
      Rnds 14-15: sc 6 in A, sc 3 in D, sc 6 in A (15)
      Rnd 16: With A, sc, dec, sc 3; with D, dec, sc; with A, sc 2, dec, sc 2 (12)
      Rnd 17: With A, sc in each st around (12)
    attach: { to: Head, at: { round: [3, 5], side: sides }, note: The pink side faces forwards. }
    shape: flattened
    cup: 0.5
    direction: [0.18, 1, 0]
    bend: { degrees: 25, toward: right }
  - name: Arm
    rows: |
      Rnd 1: With A, 5 sc in a magic ring (5)
      Rnd 2: inc x 5 (10)
      Rnds 3-9: sc in each st around (10)
      Rnds 10-13: With C, sc in each st around (10)
    attach: { to: Body, at: { round: [14, 15], side: sides } }
    direction: [0.8, -0.7, 0.2]
    closeEnd: seam
view: { background: blush, azimuth: -10, elevation: 8 }
