title: Birthday Cupcake
description: A cupcake in a pleated case, with three piped tiers of icing and one striped candle. It can come out for every birthday in the house.
difficulty: easy
access: free
published: 2026-01-05
yarn: { weight: 4, fiber: cotton }
hookMm: 3.5
colors: { A: turquoise, B: blush, C: white, D: sunflower, E: raspberry }
notions:
  - Circle of stiff card for the base
pieces:
  - name: Case
    rows: |
      Rnd 1: With A, 8 sc in a magic ring (8)
      Rnd 2: inc x 8 (16)
      Rnd 3: [sc, inc] x 8 (24)
      Rnd 4: [sc 2, inc] x 8 (32)
      Rnd 5: sc in back loop only of each st around (32)
      Rnds 6-7: [sc, FPsc] x 16 (32)
      Rnd 8: [inc, FPsc] x 16 (48)
      Rnds 9-12: [sc 2, FPsc] x 16 (48)
      Lay the card in the base and stuff firmly.
  - name: Icing
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnds 4-5: sc in each st around (18)
      Rnd 6: Working in front loops only, [sc, inc x 2] x 6 (30)
      Rnd 7: [sc 4, inc] x 6 (36)
      Rnds 8-9: sc in each st around (36)
      Rnd 10: Working in front loops only, [sc 2, inc] x 12 (48)
      Rnd 11: [sc 5, inc] x 8 (56)
      Rnds 12-13: sc in each st around (56)
      Rnd 14: [sc 5, dec] x 8 (48)
    attach: { to: Case }
    details:
      - { kind: embroidery, name: pink sprinkles, shape: dash, size: 1, color: E, at: { round: [4, 12], scatter: 18 } }
      - { kind: embroidery, name: sugar pearls, shape: knot, color: C, at: { round: [7, 13], scatter: 13 } }
  - name: Candle
    rows: |
      Rnd 1: With C, 6 sc in a magic ring (6)
      Rnd 2: sc in back loop only of each st around (6)
      Rnd 3: With A, sc in each st around (6)
      Rnd 4: With C, sc in each st around (6)
      Rnd 5: With A, sc in each st around (6)
      Rnd 6: With C, sc in each st around (6)
    attach: { to: Icing, at: start }
  - name: Flame
    rows: |
      Rnd 1: With D, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnd 3: [sc 2, inc] x 2 (8)
      Rnd 4: dec x 3, sc 2 (5)
    attach: { to: Candle, at: start, sink: -0.4 }
view: { elevation: 16, background: butter }
