title: Double Scoop Ice Cream
description: A waffle cone piled with mint choc chip and strawberry, with a cherry on top. Post stitches make the wafer, and each scoop ends in a melting frill.
difficulty: easy
access: pro
published: 2026-07-20
yarn: { weight: 3, fiber: cotton }
hookMm: 3
colors: { A: caramel, B: mint, C: pink, D: cherry, E: chocolate }
pieces:
  - name: Cone
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: sc in each st around (6)
      Rnd 3: [sc, inc] x 3 (9)
      Rnd 4: sc in each st around (9)
      Rnd 5: [sc 2, inc] x 3 (12)
      Rnd 6: [sc 3, inc] x 3 (15)
      Rnd 7: sc in each st around (15)
      Rnd 8: [sc 4, inc] x 3 (18)
      Rnd 9: [sc 2, FPsc] x 6 (18)
      Rnd 10: [sc 5, inc] x 3 (21)
      Rnd 11: [sc 6, inc] x 3 (24)
      Rnds 12-13: [sc 2, FPsc] x 8 (24)
      Rnd 14: [sc 7, inc] x 3 (27)
      Rnd 15: [sc 8, inc] x 3 (30)
      Rnds 16-17: [sc 2, FPsc] x 10 (30)
      Rnd 18: [sc 9, inc] x 3 (33)
      Rnd 19: sc in back loop only of each st around (33)
  - name: Mint scoop
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 5, inc] x 5 (35)
      Rnd 7: [sc 6, inc] x 5 (40)
      Rnds 8-11: sc in each st around (40)
      Rnd 12: [sc 8, dec] x 4 (36)
      Rnd 13: [sc 10, dec] x 3 (33)
    attach: { to: Cone }
    details:
      - {
          kind: embroidery,
          name: chocolate chips,
          shape: dash,
          size: 0.8,
          color: E,
          at: { round: [7, 11], scatter: 16 },
        }
  - name: Mint frill
    rows: |
      Hold the mint scoop upside down and join B to any stitch of the last round. The back loops stay free for sewing.
      Rnd 1: Working in the front loops of Rnd 13, ch 1, [2 hdc in next st, 3 hdc in next st, 2 hdc in next st] x 11, join. (77)
    attach: { to: Mint scoop, at: { round: 13 }, worked: true }
  - name: Strawberry scoop
    rows: |
      Rnd 1: With C, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 5, inc] x 4 (28)
      Rnd 6: [sc 6, inc] x 4 (32)
      Rnd 7: [sc 7, inc] x 4 (36)
      Rnds 8-11: sc in each st around (36)
    attach: { to: Mint scoop, at: { round: 6 } }
  - name: Strawberry frill
    rows: |
      Hold the strawberry scoop upside down and join C to any stitch of the last round. The back loops stay free for sewing.
      Rnd 1: Working in the front loops of Rnd 11, ch 1, 2 hdc in each st around, join. (72)
    attach: { to: Strawberry scoop, at: { round: 11 }, worked: true }
  - name: Cherry
    rows: |
      Rnd 1: With D, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnds 3-5: sc in each st around (12)
      Rnd 6: dec x 6 (6)
    attach: { to: Strawberry scoop, at: start, by: side }
    details:
      - { kind: cord, name: stalk, color: E, lengthCm: 1.5, at: start, direction: [0.4, 1, 0] }
view: { elevation: 12, background: lilac }
