title: Windowsill Sunflower
description: A smiling sunflower with twelve pointed petals, growing from a striped pot. The pot and its soil are one piece, and a dowel keeps the stem straight.
difficulty: easy
access: pro
published: 2026-08-17
yarn: { weight: 3, fiber: cotton }
hookMm: 3
colors: { A: cornflower, B: chocolate, C: green, D: sunflower, E: cream }
notes:
  - The dowel and pellets make this an ornament and not a toy.
notions:
  - Wooden dowel, 5 mm thick and 13 cm long
  - Small bag of weighting pellets for the pot
pieces:
  - name: Pot
    rows: |
      Rnd 1: With A, 8 sc in a magic ring (8)
      Rnd 2: inc x 8 (16)
      Rnd 3: [sc, inc] x 8 (24)
      Rnd 4: [sc 2, inc] x 8 (32)
      Rnd 5: sc in back loop only of each st around (32)
      Rnd 6: [sc 7, inc] x 4 (36)
      Rnd 7: sc in each st around (36)
      Rnd 8: With E, sc in each st around (36)
      Rnd 9: With A, [sc 8, inc] x 4 (40)
      Rnd 10: With E, sc in each st around (40)
      Rnd 11: With A, sc in each st around (40)
      Rnd 12: [sc 9, inc] x 4 (44)
      Rnd 13: sc in each st around (44)
      Put the bag of pellets in the base, and stuff over it as the soil closes.
      Rnd 14: With B, working in back loops only, [sc 9, dec] x 4 (40)
      Rnd 15: [sc 3, dec] x 8 (32)
      Rnd 16: [sc 2, dec] x 8 (24)
      Rnd 17: [sc, dec] x 8 (16)
      Rnd 18: dec x 8 (8)
    direction: down
  - name: Stem
    rows: |
      Rnd 1: With C, 7 sc in a magic ring (7)
      Rnds 2-21: sc in each st around (7)
      Do not stuff. Slide the dowel in, and push its free end down through the soil when you attach the stem.
    attach: { to: Pot, at: end }
  - name: Flower head
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 4, inc] x 6 (36)
      Rnd 7: sc in each st around (36)
      Rnd 8: With C, working in back loops only, [sc 4, dec] x 6 (30)
      Rnd 9: [sc 3, dec] x 6 (24)
      Rnd 10: [sc 2, dec] x 6 (18)
      Rnd 11: [sc, dec] x 6 (12)
      Rnd 12: dec x 6 (6)
    attach: { to: Stem, at: { round: 2, side: front }, by: side }
    direction: [0, 0.15, 1]
    details:
      - { kind: embroidery, shape: happyEye, size: 1.6, color: E, at: { landmark: start, apart: 4.5, rise: 1 } }
      - { kind: embroidery, shape: smile, size: 3, color: E, at: { landmark: start, rise: -1.5 } }
  - name: Petal
    rows: |
      Rnd 1: With D, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnd 3: [sc 2, inc] x 2 (8)
      Rnd 4: [sc 3, inc] x 2 (10)
      Rnd 5: sc in each st around (10)
      Rnd 6: [sc 3, dec] x 2 (8)
    attach: { to: Flower head, at: { round: 7, around: 12 } }
    shape: flattened
    cup: 0.3
  - name: Leaf
    rows: |
      Rnd 1: With C, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnd 3: [sc, inc] x 3 (9)
      Rnd 4: [sc 2, inc] x 3 (12)
      Rnd 5: [sc 3, inc] x 3 (15)
      Rnds 6-7: sc in each st around (15)
      Rnd 8: [sc 3, dec] x 3 (12)
      Rnd 9: [sc, dec] x 4 (8)
      Rnd 10: dec x 4 (4)
      Rnd 11: sc in each st around (4)
    attach: { to: Stem, at: { round: 19, side: sides } }
    shape: flattened
    direction: [1, 0.45, 0.2]
view: { elevation: 12, azimuth: 8, background: cream }
