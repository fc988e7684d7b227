title: Bobble-Fleece Sheep
description: A dark-faced sheep in a thick coat of bobbles, standing on four thin legs. The bobbles shift along on every other round so that they pack closely together.
difficulty: easy
access: pro
published: 2026-03-23
yarn: { weight: 4, fiber: wool }
hookMm: 3.5
colors: { A: cream, B: taupe }
notes:
  - To start a new colour, use it for the last yarn over of the round before.
pieces:
  - name: Body
    rows: |
      The body is worked from the chest to the tail.
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [bobble, inc, sc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc, bobble, inc, bobble, sc] x 6 (36)
      Rnd 7: [sc 5, inc] x 6 (42)
      Rnd 8: [bobble, sc] x 21 (42)
      Rnd 9: sc in each st around (42)
      Rnd 10: [sc, bobble] x 21 (42)
      Rnd 11: sc in each st around (42)
      Rnd 12: [bobble, sc] x 21 (42)
      Rnd 13: sc in each st around (42)
      Rnd 14: [sc, bobble] x 21 (42)
      Rnd 15: sc in each st around (42)
      Rnd 16: [bobble, sc] x 21 (42)
      Rnd 17: [sc 5, dec] x 6 (36)
      Rnd 18: [sc, bobble] x 18 (36)
      Rnd 19: [sc 2, dec, sc 2] x 6 (30)
      Rnd 20: [sc 3, dec] x 6 (24)
      Rnd 21: [bobble, sc] x 12 (24)
      Rnd 22: [sc, dec] x 8 (16)
      Rnd 23: dec x 8 (8)
    direction: front
  - name: Head
    rows: |
      The head is worked from the crown down to the chin.
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [bobble, inc] x 9 (27)
      Rnd 5: [sc 4, inc, sc 4] x 3 (30)
      Rnd 6: [sc, bobble] x 15 (30)
      Rnds 7-11: With B, sc in each st around (30)
      Rnd 12: [sc 4, dec, sc 4] x 3 (27)
      Rnd 13: [sc 7, dec] x 3 (24)
      Rnd 14: sc in each st around (24)
      Rnd 15: [sc 2, dec] x 6 (18)
      Rnd 16: [sc, dec] x 6 (12)
      Rnd 17: dec x 6 (6)
    attach: { to: Body, at: { round: [2, 4], side: top }, by: side }
    direction: [0, 1, -0.25]
    facing: [0.4, 0, 1]
    details:
      - { kind: safetyEyes, sizeMm: 8, at: { round: 9, apart: 6 } }
      - { kind: embroidery, shape: noseAndMouth, size: 1.6, at: { round: 12, side: front } }
  - name: Ear
    rows: |
      Rnd 1: With B, 5 sc in a magic ring (5)
      Rnd 2: inc x 5 (10)
      Rnds 3-5: sc in each st around (10)
      Rnd 6: dec x 4, sc 2 (6)
    attach: { to: Head, at: { round: [7, 8], side: sides } }
    shape: flattened
    cup: 0.5
    direction: [1, -0.25, 0]
  - name: Leg
    rows: |
      Rnd 1: With B, 5 sc in a magic ring (5)
      Rnd 2: inc x 5 (10)
      Rnd 3: sc in back loop only of each st around (10)
      Rnds 4-8: sc in each st around (10)
    attach: { to: Body, at: [{ round: [7, 9], side: bottom, apart: 7 }, { round: [15, 17], side: bottom, apart: 7 }] }
    direction: down
view: { background: sage, azimuth: 38, elevation: 10 }
