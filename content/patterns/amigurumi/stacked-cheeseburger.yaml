title: Stacked Cheeseburger
description: A sesame bun filled with a burger, a square of cheese, tomato and ruffled lettuce. Each layer teaches a different way to increase in the round.
difficulty: intermediate
access: pro
published: 2026-08-10
yarn: { weight: 4, fiber: cotton }
hookMm: 3.5
colors: { A: caramel, B: chocolate, C: sunflower, D: red, E: lime, F: cream }
notes:
  - For a play kitchen, leave the layers unsewn so that they can be stacked in any order.
pieces:
  - name: Bottom bun
    rows: |
      Rnd 1: With A, 7 sc in a magic ring (7)
      Rnd 2: inc x 7 (14)
      Rnd 3: [sc, inc] x 7 (21)
      Rnd 4: [sc 2, inc] x 7 (28)
      Rnd 5: [sc 3, inc] x 7 (35)
      Rnd 6: [sc 4, inc] x 7 (42)
      Rnds 7-9: sc in each st around (42)
      Rnd 10: With F, working in back loops only, [sc 4, dec] x 7 (35)
      Rnd 11: [sc 3, dec] x 7 (28)
      Rnd 12: [sc 2, dec] x 7 (21)
      Rnd 13: [sc, dec] x 7 (14)
      Rnd 14: dec x 7 (7)
    direction: down
  - name: Burger
    rows: |
      Rnd 1: With B, 8 sc in a magic ring (8)
      Rnd 2: inc x 8 (16)
      Rnd 3: [sc, inc] x 8 (24)
      Rnd 4: [sc 2, inc] x 8 (32)
      Rnd 5: [sc 3, inc] x 8 (40)
      Rnd 6: [sc 4, inc] x 8 (48)
      Rnds 7-8: [sc, FPsc] x 24 (48)
      Rnd 9: [sc 4, dec] x 8 (40)
      Rnd 10: [sc 3, dec] x 8 (32)
      Rnd 11: [sc 2, dec] x 8 (24)
      Rnd 12: [sc, dec] x 8 (16)
      Rnd 13: dec x 8 (8)
    attach:
      {
        to: Bottom bun,
        at: end,
        by: side,
        sink: -0.3,
        note: Stack every layer flat and keep the stitches near the middle where they will not show.,
      }
  - name: Cheese
    rows: |
      Rnd 1: With C, 8 sc in a magic ring (8)
      Rnd 2: [sc, 3 sc in next st] x 4 (16)
      Rnd 3: [sc 2, 3 sc in next st, sc] x 4 (24)
      Rnd 4: [sc 3, 3 sc in next st, sc 2] x 4 (32)
      Rnd 5: [sc 4, 3 sc in next st, sc 3] x 4 (40)
      Rnd 6: [sc 5, 3 sc in next st, sc 4] x 4 (48)
      Rnd 7: [sc 6, 3 sc in next st, sc 5] x 4 (56)
      Rnd 8: [sc 7, 3 sc in next st, sc 6] x 4 (64)
    attach: { to: Burger, at: start, by: side, sink: 0.6 }
    shape: flat
    direction: [1, 0, 1]
    facing: up
  - name: Tomato
    rows: |
      Rnd 1: With D, 7 sc in a magic ring (7)
      Rnd 2: inc x 7 (14)
      Rnd 3: [sc, inc] x 7 (21)
      Rnd 4: [sc 2, inc] x 7 (28)
      Rnd 5: [sc 3, inc] x 7 (35)
      Rnd 6: [sc 4, inc] x 7 (42)
      Rnd 7: sc in back loop only of each st around (42)
      Rnd 8: Working in back loops only, [sc 4, dec] x 7 (35)
      Rnd 9: [sc 3, dec] x 7 (28)
      Rnd 10: [sc 2, dec] x 7 (21)
      Rnd 11: [sc, dec] x 7 (14)
      Rnd 12: dec x 7 (7)
      Do not stuff.
    attach:
      {
        to: Burger,
        at: start,
        by: side,
        sink: -1,
        note: 'Sew it on top of the cheese, stitching through the cheese into the burger.',
      }
    shape: firm
  - name: Lettuce
    rows: |
      Rnd 1: With E, 7 sc in a magic ring (7)
      Rnd 2: inc x 7 (14)
      Rnd 3: [sc, inc] x 7 (21)
      Rnd 4: [sc 2, inc] x 7 (28)
      Rnd 5: [sc 3, inc] x 7 (35)
      Rnd 6: [sc 4, inc] x 7 (42)
      Rnd 7: [sc, inc] x 21 (63)
      Rnd 8: 2 hdc in each st around (126)
    attach: { to: Tomato, at: start, by: side }
    shape: soft
  - name: Top bun
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 5, inc] x 5 (35)
      Rnd 7: [sc 6, inc] x 5 (40)
      Rnd 8: [sc 7, inc] x 5 (45)
      Rnds 9-11: sc in each st around (45)
      Rnd 12: With F, working in back loops only, [sc 3, dec] x 9 (36)
      Rnd 13: [sc 2, dec] x 9 (27)
      Rnd 14: [sc, dec] x 9 (18)
      Rnd 15: dec x 9 (9)
    attach:
      {
        to: Tomato,
        at: start,
        by: side,
        sink: -1.6,
        note: 'Sew it on top of the lettuce, stitching through the lettuce into the tomato.',
      }
    details:
      - { kind: embroidery, name: sesame seeds, shape: bar, size: 0.7, color: F, at: { round: [2, 8], scatter: 26 } }
view: { elevation: 14, background: stone }
