title: Miniature Blue Tit
description: A thumb-sized garden bird in crochet thread, with a blue cap, a dark eye stripe and a yellow breast. It is small enough to perch on a cotton reel.
difficulty: intermediate
access: pro
week: 9
yarn: { weight: 0, fiber: mercerised cotton }
hookMm: 1.25
colors: { A: cornflower, B: white, C: navy, D: lemon, E: moss }
notes:
  - Change colour in the last yarn over of the stitch before the new colour, and carry the unused yarn loosely inside.
  - Work in good light and count every round, because the stitches are tiny. This is an ornament and not a toy.
  - Spiral rounds drift a little to one side. If the markings stop lining up, work one extra sc and count the round from there.
pieces:
  - name: Body
    rows: |
      The body is worked from the breast to the tail, with the green side on top.
      Rnd 1: With D, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 2, inc, sc 2] x 6 (36)
      Rnds 7-8: sc 13 in D, sc 10 in E, sc 13 in D (36)
      Rnds 9-15: sc 11 in D, sc 14 in E, sc 11 in D (36)
      Rnd 16: With D, [dec, sc] x 3, sc 2; with E, sc 14; with D, sc 2, [sc, dec] x 3 (30)
      Rnd 17: sc 8 in D, sc 14 in E, sc 8 in D (30)
      Rnd 18: With D, [dec, sc] x 3; with E, sc 12; with D, [sc, dec] x 3 (24)
      Rnd 19: With E, [dec, sc] x 3, sc 6, [sc, dec] x 3 (18)
      Rnd 20: [sc, dec] x 6 (12)
      Rnd 21: dec x 6 (6)
    direction: [0, 0.3, 1]
  - name: Head
    rows: |
      The gap in the dark stripe of Rnd 7 is the centre of the face.
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: With B, [sc 3, inc] x 6 (30)
      Rnd 6: sc in each st around (30)
      Rnd 7: sc 14 in C, sc 2 in B, sc 14 in C (30)
      Rnds 8-11: With B, sc in each st around (30)
      Rnd 12: With C, [sc 3, dec] x 6 (24)
    attach: { to: Body, at: { round: [3, 9], side: top }, sink: 0.3 }
    direction: [0, 1, 0.25]
    facing: [0.5, 0, 1]
    details:
      - { kind: safetyEyes, sizeMm: 3, at: { round: 7, apart: 7 } }
  - name: Beak
    rows: |
      Rnd 1: With C, 3 sc in a magic ring (3)
      Rnd 2: sc 2, inc (4)
      Rnd 3: sc 3, inc (5)
    attach: { to: Head, at: { round: [8, 9] }, note: 'Sew it on by the open end, centred between the eyes.' }
    shape: firm
  - name: Wing
    rows: |
      Rnd 1: With A, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnd 3: [sc, inc] x 3 (9)
      Rnd 4: [sc 2, inc] x 3 (12)
      Rnd 5: [sc 3, inc] x 3 (15)
      Rnd 6: sc in each st around (15)
      Rnd 7: With B, sc in each st around (15)
      Rnds 8-10: With A, sc in each st around (15)
      Rnd 11: [sc, dec] x 5 (10)
      Rnd 12: dec x 5 (5)
    attach: { to: Body, at: { round: [10, 16], side: top, apart: 15 }, by: side, sink: -0.3 }
    shape: flattened
    direction: [0, -0.2, -1]
    facing: [1, 0.25, 0]
  - name: Tail
    rows: |
      Rnd 1: With A, 5 sc in a magic ring (5)
      Rnd 2: inc x 5 (10)
      Rnds 3-6: sc in each st around (10)
      Rnd 7: [sc 3, dec] x 2 (8)
      Rnds 8-11: sc in each st around (8)
    attach: { to: Body, at: end }
    shape: flattened
    direction: [0, 0.25, -1]
    facing: [0.6, 1, 0]
view: { background: blush, azimuth: 52, elevation: 10 }
