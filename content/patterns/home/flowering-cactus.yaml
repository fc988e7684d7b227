title: Flowering Cactus in a Terracotta Pot
description: A ribbed desert cactus with two raised arms and a pink bloom, planted in its own crocheted pot. It brightens a desk or a windowsill and never needs watering.
difficulty: intermediate
access: pro
published: 2026-10-26
yarn: { weight: 3, fiber: cotton }
hookMm: 3
colors: { A: terracotta, B: chocolate, C: green, D: pink, E: cream }
notions: [Circle of stiff card for the base, 'Extra stuffing for the pot, about 10 g']
pieces:
  - name: Pot
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 4, inc] x 6 (36)
      Rnd 7: sc in back loop only of each st around (36)
      Rnd 8: sc in each st around (36)
      Rnd 9: [sc 8, inc] x 4 (40)
      Rnds 10-11: sc in each st around (40)
      Rnd 12: [sc 9, inc] x 4 (44)
      Rnds 13-14: sc in each st around (44)
      Rnd 15: [sc 10, inc] x 4 (48)
      Rnds 16-21: sc in each st around (48)
    shape: firm
    cuffCm: 1.5
  - name: Soil
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 4, inc] x 6 (36)
      Rnd 7: [sc 3, inc] x 9 (45)
    shape: firm
    attach:
      {
        to: Pot,
        at: { round: 17 },
        note: First put the card in the base of the pot and stuff the pot. The soil sits inside the rim; add more stuffing before you close the seam.,
      }
  - name: Stem
    rows: |
      Rnd 1: With C, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 8, inc] x 2 (20)
      Rnds 5-21: [sc, FPsc] x 10 (20)
    shape: stuffed
    attach: { to: Soil, at: start }
    details:
      - { kind: embroidery, name: spines, shape: vee, size: 0.9, color: E, at: { round: [5, 19], scatter: 16 } }
  - name: Upper arm
    rows: |
      Rnd 1: With C, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnds 3-11: [sc, FPsc] x 6 (12)
    shape: stuffed
    attach: { to: Stem, at: { round: [11, 14], side: right } }
    bend: { degrees: 100, toward: up }
  - name: Lower arm
    rows: |
      Rnd 1: With C, 5 sc in a magic ring (5)
      Rnd 2: inc x 5 (10)
      Rnds 3-10: [sc, FPsc] x 5 (10)
    shape: stuffed
    attach: { to: Stem, at: { round: [15, 17], side: left } }
    bend: { degrees: 95, toward: up }
  - name: Flower
    rows: |
      Rnd 1: With D, 5 sc in a magic ring, join. (5)
      Rnd 2: (Sl st, 3 dc, sl st) in each st around, join. (25)
    attach: { to: Stem, at: { round: 3, side: front, offset: 1 }, by: side }
    facing: [0.3, 0.6, 1]
    details:
      - { kind: embroidery, shape: knot, size: 1.2, color: E, at: start }
view: { elevation: 16 }
