title: Nest of Easter Eggs
description: Three patterned eggs, one striped, one spotted and one with a zigzag, stand in a twiggy nest. Each egg is a short lesson in a different way of changing colour.
difficulty: intermediate
access: pro
published: 2026-03-02
yarn: { weight: 3, fiber: cotton }
hookMm: 3
colors: { A: caramel, B: lilac, C: white, D: mint, E: butter, F: rose }
notes:
  - For an egg hunt, leave the eggs loose instead of sewing them into the nest.
pieces:
  - name: Nest
    rows: |
      Rnd 1: With A, 8 sc in a magic ring (8)
      Rnd 2: inc x 8 (16)
      Rnd 3: [sc, inc] x 8 (24)
      Rnd 4: [sc 2, inc] x 8 (32)
      Rnd 5: [sc 3, inc] x 8 (40)
      Rnd 6: [sc 4, inc] x 8 (48)
      Rnd 7: [sc 5, inc] x 8 (56)
      Rnd 8: [sc 6, inc] x 8 (64)
      Rnd 9: [sc 7, inc] x 8 (72)
      Rnds 10-11: [FPsc 2, BPsc 2] x 18 (72)
      Rnds 12-13: [BPsc 2, FPsc 2] x 18 (72)
      Rnd 14: [puff, sc] x 36 (72)
    shape: firm
  - name: Striped egg
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc 3, inc] x 3 (15)
      Rnd 4: [sc 4, inc] x 3 (18)
      Rnd 5: With C, [sc 5, inc] x 3 (21)
      Rnd 6: [sc 6, inc] x 3 (24)
      Rnd 7: With B, [sc 7, inc] x 3 (27)
      Rnd 8: sc in each st around (27)
      Rnds 9-10: With C, sc in each st around (27)
      Rnds 11-12: With B, sc in each st around (27)
      Rnd 13: [sc 3, dec, sc 2, dec] x 3 (21)
      Rnd 14: [sc, dec] x 7 (14)
      Rnd 15: dec x 7 (7)
    attach:
      {
        to: Nest,
        at: { round: 6, side: left, offset: 2 },
        by: side,
        sink: 10.5,
        note: First stand all three eggs inside the nest on their wide ends.,
      }
    direction: [-0.2, 1, 0]
  - name: Spotted egg
    rows: |
      Rnd 1: With D, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc 2, inc] x 4 (16)
      Rnd 4: [sc 3, inc] x 4 (20)
      Rnd 5: [sc 3 in D, sc in C] x 5 (20)
      Rnd 6: With D, [sc 4, inc] x 4 (24)
      Rnd 7: [sc 5, inc] x 4 (28)
      Rnd 8: [sc in D, sc in C, sc 2 in D] x 7 (28)
      Rnds 9-10: With D, sc in each st around (28)
      Rnd 11: [sc 3 in D, sc in C] x 7 (28)
      Rnd 12: With D, sc in each st around (28)
      Rnd 13: [sc 2, dec] x 7 (21)
      Rnd 14: [sc, dec] x 7 (14)
      Rnd 15: dec x 7 (7)
    attach: { to: Nest, at: { round: 6, side: right, offset: 3 }, by: side, sink: 10.5 }
    direction: [0.2, 1, 0]
  - name: Zigzag egg
    rows: |
      Rnd 1: With F, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc 3, inc] x 3 (15)
      Rnd 4: [sc 4, inc] x 3 (18)
      Rnd 5: [sc 5, inc] x 3 (21)
      Rnd 6: [sc 6, inc] x 3 (24)
      Rnd 7: [sc 7, inc] x 3 (27)
      Rnd 8: With E, [sc 2, spike st] x 9 (27)
      Rnds 9-10: sc in each st around (27)
      Rnd 11: With F, [sc 2, spike st] x 9 (27)
      Rnds 12-13: sc in each st around (27)
      Rnd 14: [sc 3, dec, sc 2, dec] x 3 (21)
      Rnd 15: [sc, dec] x 7 (14)
      Rnd 16: dec x 7 (7)
    attach: { to: Nest, at: { round: 6, side: back }, by: side, sink: 12 }
view: { elevation: 24, background: butter }
