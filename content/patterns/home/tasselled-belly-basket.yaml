title: Tasselled Belly Basket
description: A floor basket that swells in the middle, with a dark base, a line of tassels and two carrying handles. It holds throws, toys or a large house plant.
difficulty: easy
access: pro
published: 2026-04-06
yarn: { weight: 6, fiber: jute and cotton }
hookMm: 7
colors: { A: charcoal, B: sand, C: cream }
notes:
  - Work tightly, so that the basket holds its shape when it is empty.
pieces:
  - name: Basket
    rows: |
      Rnd 1: With A, 7 sc in a magic ring (7)
      Rnd 2: inc x 7 (14)
      Rnd 3: [sc, inc] x 7 (21)
      Rnd 4: [sc, inc, sc] x 7 (28)
      Rnd 5: [sc 3, inc] x 7 (35)
      Rnd 6: [sc 2, inc, sc 2] x 7 (42)
      Rnd 7: [sc 5, inc] x 7 (49)
      Rnd 8: [sc 3, inc, sc 3] x 7 (56)
      Rnd 9: [sc 7, inc] x 7 (63)
      Rnd 10: sc in back loop only of each st around (63)
      Rnd 11: [sc 8, inc] x 7 (70)
      Rnd 12: sc in each st around (70)
      Rnd 13: [sc 4, inc, sc 5] x 7 (77)
      Rnds 14-15: sc in each st around (77)
      Rnd 16: [sc 10, inc] x 7 (84)
      Rnds 17-18: sc in each st around (84)
      Rnd 19: [sc 5, inc, sc 6] x 7 (91)
      Rnds 20-21: sc in each st around (91)
      Rnd 22: With B, sc in back loop only of each st around (91)
      Rnds 23-24: sc in each st around (91)
      Rnd 25: [sc 11, dec] x 7 (84)
      Rnds 26-28: sc in each st around (84)
      Rnd 29: [sc 5, dec, sc 5] x 7 (77)
      Rnds 30-32: sc in each st around (77)
      Rnd 33: [sc 9, dec] x 7 (70)
      Rnds 34-36: sc in each st around (70)
    shape: firm
    details:
      - { kind: tassel, color: C, lengthCm: 7, at: { round: 22, around: 13 } }
  - name: Handle
    rows: |
      With B, ch 23.
      Row 1: Hdc in 2nd ch from hook and in each ch across, turn. (22)
      Row 2: Ch 1, sl st in each st across. (22)
    attach: { to: Basket, by: ends, at: { round: 35, side: sides, apart: 9 } }
view: { azimuth: 30, elevation: 18, background: blush }
