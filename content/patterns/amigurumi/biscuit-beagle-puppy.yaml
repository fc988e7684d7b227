title: Biscuit the Beagle Puppy
description: A puppy lying on his tummy with his front paws stretched out and his tail in the air. The white blaze and dark saddle are worked in as you go.
difficulty: intermediate
access: pro
published: 2026-08-10
yarn: { weight: 4, fiber: cotton }
hookMm: 3.5
colors: { A: caramel, B: white, C: chocolate }
notes:
  - Change colour in the last yarn over of the stitch before the new colour, and carry the unused yarn loosely inside.
  - Spiral rounds drift a little to one side. If the markings stop lining up, work one extra sc and count the round from there.
pieces:
  - name: Body
    rows: |
      The body is worked from the chest. The dark saddle goes on top.
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: With A, [sc 2, inc, sc 2] x 6 (36)
      Rnds 7-8: sc in each st around (36)
      Rnd 9: sc 11 in A, sc 14 in C, sc 11 in A (36)
      Rnds 10-16: sc 8 in A, sc 20 in C, sc 8 in A (36)
      Rnd 17: sc 11 in A, sc 14 in C, sc 11 in A (36)
      Rnds 18-19: With A, sc in each st around (36)
      Rnd 20: [sc 2, dec, sc 2] x 6 (30)
      Rnd 21: [sc 3, dec] x 6 (24)
      Rnd 22: [sc 2, dec] x 6 (18)
      Rnd 23: [sc, dec] x 6 (12)
      Rnd 24: dec x 6 (6)
    direction: front
  - name: Head
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 2, inc, sc 2] x 6 (36)
      Rnd 7: [sc 5, inc] x 6 (42)
      Rnd 8: [sc 13, inc] x 3 (45)
      Rnds 9-11: sc 21 in A, sc 3 in B, sc 21 in A (45)
      Rnds 12-13: sc 20 in A, sc 5 in B, sc 20 in A (45)
      Rnd 14: sc 19 in A, sc 7 in B, sc 19 in A (45)
      Rnds 15-16: sc 17 in A, sc 11 in B, sc 17 in A (45)
      Rnd 17: With A, sc 6, dec, sc 8; with B, sc 5, dec, sc 6; with A, sc 7, dec, sc 7 (42)
      Rnd 18: With A, [sc 2, dec, sc 3] x 2; with B, [sc 2, dec, sc 3] x 2; with A, [sc 2, dec, sc 3] x 2 (36)
      Rnd 19: With A, [sc 2, dec, sc 2] x 6 (30)
      Rnd 20: [sc 3, dec] x 6 (24)
      Rnd 21: [sc 2, dec] x 6 (18)
      Rnd 22: [sc, dec] x 6 (12)
      Rnd 23: dec x 6 (6)
    attach:
      {
        to: Body,
        at: { round: [3, 6], side: top },
        by: side,
        sink: 0.2,
        note: 'Sew it on firmly where the two pieces touch, with the blaze turned to the front.',
      }
    direction: [0.12, 1, 0]
    facing: [0.45, 0, 1]
    details:
      - { kind: safetyEyes, sizeMm: 10, at: { round: 11, apart: 9 } }
  - name: Muzzle
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 5, inc] x 3 (21)
      Rnds 5-6: sc in each st around (21)
    attach: { to: Head, at: { round: [12, 18] }, note: 'Sew it on by the open end, centred on the blaze.' }
    details:
      - { kind: embroidery, shape: noseAndMouth, size: 2.8, at: { landmark: start, rise: 1 } }
  - name: Ear
    rows: |
      Rnd 1: With C, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnds 4-7: sc in each st around (18)
      Rnd 8: [sc 2, dec, sc 2] x 3 (15)
      Rnds 9-10: sc in each st around (15)
      Rnd 11: [sc 3, dec] x 3 (12)
      Rnd 12: sc in each st around (12)
    attach: { to: Head, at: { round: [6, 7], apart: 19 }, sink: -0.8 }
    shape: flattened
    direction: [0.75, -0.8, -0.3]
    facing: [1, 0.6, -0.2]
    bend: { degrees: 44, toward: [-1, -1, 0.4] }
  - name: Front leg
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc 3, inc] x 3 (15)
      Rnds 4-5: sc in each st around (15)
      Rnd 6: [sc 3, dec] x 3 (12)
      Rnd 7: sc in each st around (12)
      Rnds 8-12: With A, sc in each st around (12)
    attach: { to: Body, at: { round: [4, 7], side: bottom, apart: 10 } }
    direction: [0.12, -0.12, 1]
    details:
      - { kind: embroidery, shape: toes, at: start }
  - name: Back leg
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnds 3-4: sc in each st around (12)
      Rnds 5-6: With A, sc in each st around (12)
      Rnd 7: [sc 3, inc] x 3 (15)
      Rnd 8: [sc 2, inc, sc 2] x 3 (18)
      Rnd 9: sc in each st around (18)
      Rnd 10: [sc, dec] x 6 (12)
    attach: { to: Body, at: { round: [17, 20], side: bottom, apart: 14 } }
    direction: [0.8, -0.25, 0.7]
  - name: Tail
    rows: |
      Rnd 1: With B, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnd 3: [sc 2, inc] x 2 (8)
      Rnd 4: sc in each st around (8)
      Rnds 5-10: With C, sc in each st around (8)
    attach: { to: Body, at: { round: [21, 23], side: top } }
    direction: [0, 1, -0.7]
    bend: { degrees: 40, toward: front }
view: { background: sky, azimuth: 40, elevation: 10 }
