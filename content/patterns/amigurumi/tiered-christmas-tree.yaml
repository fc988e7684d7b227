title: Tiered Christmas Tree
description: A tabletop fir with three frilled tiers, red bobble baubles and a star on top. The tiers are crocheted onto loops left free as you work one tall cone.
difficulty: intermediate
access: pro
published: 2026-11-23
yarn: { weight: 3, fiber: wool blend }
hookMm: 3
colors: { A: forest, B: green, C: chestnut, D: sunflower, E: red }
notes:
  - For each bauble, change to E in the last yarn over of the stitch before, and back to A as you close the bobble.
notions:
  - Two circles of stiff card, for the bases of the tree and the trunk
pieces:
  - name: Tree
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: sc in each st around (6)
      Rnd 3: [sc, inc] x 3 (9)
      Rnd 4: [sc 2, inc] x 3 (12)
      Rnd 5: sc in each st around (12)
      Rnd 6: [sc 3, inc] x 3 (15)
      Rnd 7: [sc 4, inc] x 3 (18)
      Rnd 8: sc in each st around (18)
      Rnd 9: Working in back loops only, [sc 5, inc] x 3 (21)
      Rnd 10: [sc 6, inc] x 3 (24)
      Rnd 11: sc in each st around (24)
      Rnd 12: [sc 3 in A, bobble in E, sc in A, inc in A] x 4 (28)
      Rnd 13: With A, sc in each st around (28)
      Rnd 14: [sc 6, inc] x 4 (32)
      Rnd 15: sc in each st around (32)
      Rnd 16: Working in back loops only, [sc 7, inc] x 4 (36)
      Rnd 17: sc in each st around (36)
      Rnd 18: [sc 8, inc] x 4 (40)
      Rnd 19: [sc in A, bobble in E, sc 5 in A, inc in A] x 5 (45)
      Rnd 20: With A, sc in each st around (45)
      Rnd 21: [sc 14, inc] x 3 (48)
      Rnd 22: sc in each st around (48)
      Rnd 23: Working in back loops only, [sc 4, dec] x 8 (40)
      Stuff firmly, then fit the larger circle of card into the opening so that it lines the base.
      Rnd 24: [sc 3, dec] x 8 (32)
      Rnd 25: [sc 2, dec] x 8 (24)
      Rnd 26: [sc, dec] x 8 (16)
      Rnd 27: dec x 8 (8)
  - name: Top tier
    rows: |
      Hold the tree upside down and join B to a free loop of Rnd 8.
      Rnd 1: Working in the front loops of Rnd 8, ch 1, [sc, 4 dc in next st] x 9, join. (45)
    attach: { to: Tree, at: { round: 8 }, worked: true }
    shape: soft
  - name: Middle tier
    rows: |
      Join B to a free loop of Rnd 15 in the same way.
      Rnd 1: Working in the front loops of Rnd 15, ch 1, [sc, 3 dc in next st] x 16, join. (64)
    attach: { to: Tree, at: { round: 15 }, worked: true }
    shape: soft
  - name: Bottom tier
    rows: |
      Join B to a free loop of Rnd 22 in the same way.
      Rnd 1: Working in the front loops of Rnd 22, ch 1, [sc, 3 dc in next st] x 24, join. (96)
    attach: { to: Tree, at: { round: 22 }, worked: true }
    shape: soft
  - name: Trunk
    rows: |
      Rnd 1: With C, 7 sc in a magic ring (7)
      Rnd 2: inc x 7 (14)
      Rnd 3: [sc, inc] x 7 (21)
      Rnd 4: sc in back loop only of each st around (21)
      Rnds 5-9: sc in each st around (21)
      Lay the smaller circle of card in the base and stuff firmly.
    attach: { to: Tree, at: end }
  - name: Star
    rows: |
      Rnd 1: With D, 5 sc in a magic ring (5)
      Rnd 2: inc x 5 (10)
      Rnd 3: sc in each st around (10)
      Rnd 4: dec x 5 (5)
    attach: { to: Tree, at: start, by: side, sink: -0.7 }
    direction: front
  - name: Star point
    rows: |
      Rnd 1: With D, 3 sc in a magic ring (3)
      Rnd 2: sc 2, inc (4)
      Rnd 3: [sc, inc] x 2 (6)
    attach: { to: Star, at: { round: 3, side: top, around: 5 } }
    shape: flattened
view: { elevation: 8, background: blush }
