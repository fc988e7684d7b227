title: No-Sew One-Eyed Monster
description: A friendly gumdrop of a monster with one big eye and a toothy grin. Its horns and arms are crocheted straight onto the body, and its feet are bobbles.
difficulty: easy
access: pro
week: 1
yarn: { weight: 5, fiber: acrylic }
hookMm: 4.5
colors: { A: violet, B: white, C: lime }
notes:
  - Change colour in the last yarn over of the stitch before the new colour, and carry the unused yarn loosely inside.
  - Spiral rounds drift a little to one side. If the markings stop lining up, work one extra sc and count the round from there.
pieces:
  - name: Body
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: sc 13 in A, sc 4 in B, sc 13 in A (30)
      Rnds 7-9: sc 12 in A, sc 6 in B, sc 12 in A (30)
      Rnd 10: sc 13 in A, sc 4 in B, sc 13 in A (30)
      Rnd 11: With A, [sc 9, inc] x 3 (33)
      Rnds 12-13: sc in each st around (33)
      Rnd 14: [sc 5, inc, sc 5] x 3 (36)
      Rnd 15: sc in each st around (36)
      Rnd 16: With C, sc in each st around (36)
      Rnd 17: With A, [sc 11, inc] x 3 (39)
      Rnd 18: With C, sc in each st around (39)
      Rnd 19: With A, sc in each st around (39)
      Rnd 20: sc 14 in A, bobble in next 2 sts in C, sc 7 in A, bobble in next 2 sts in C, sc 14 in A (39)
      Rnd 21: With A, working in back loops only, [sc 3, dec] x 7, sc 4 (32)
      Rnd 22: [sc 2, dec] x 8 (24)
      Rnd 23: [sc, dec] x 8 (16)
      Rnd 24: dec x 8 (8)
    details:
      - {
          kind: safetyEyes,
          sizeMm: 16,
          at: { round: 8, stitch: 15.5 },
          note: It goes in the middle of the white patch.,
        }
      - { kind: embroidery, shape: smile, size: 6, at: { round: 13, side: front } }
      - { kind: embroidery, shape: nose, name: fangs, size: 1, color: B, at: { round: 14, apart: 3 } }
  - name: Horn
    rows: |
      Join C at one side of the head, between Rnds 3 and 5. Work Rnd 1 around the posts of the body stitches, in a small ring.
      Rnd 1: With C, work 8 sc evenly in a ring (8)
      Rnd 2: sc in each st around (8)
      Rnd 3: [sc 2, dec] x 2 (6)
      Rnd 4: sc in each st around (6)
      Rnd 5: [sc, dec] x 2 (4)
    attach: { to: Body, at: { round: [3, 5], side: sides }, worked: true }
    direction: [0.8, 1, 0]
    shape: stuffed
  - name: Arm
    rows: |
      Join A at one side of the body, between Rnds 12 and 13, and work around the posts as for the horns.
      Rnd 1: With A, work 6 sc evenly in a ring (6)
      Rnds 2-4: sc in each st around (6)
      Rnd 5: [sc 2, inc] x 2 (8)
      Rnd 6: dec x 4 (4)
    attach: { to: Body, at: { round: [12, 13], side: sides }, worked: true }
    direction: [1, 0.5, 0.2]
    shape: stuffed
view: { background: butter, azimuth: -6, elevation: 8 }
