title: Paintbox Polka Dot Blanket
description: Solid circles of colour are squared off in white, like pans in a box of paints. Each dot takes only a few metres, so it is a good home for leftovers.
difficulty: easy
access: free
published: 2026-01-19
yarn: { weight: 4, fiber: acrylic }
hookMm: 5.5
colors: { A: coral, B: white, C: sunflower, D: turquoise, E: cobalt, F: pink }
notes:
  - The ch 1 or ch 2 at the start of a round does not count as a stitch. Join each round with a slip stitch in its first stitch.
  - Rnd 4 turns the circle into a square, with short stitches along the sides and tall ones at the corners.
pieces:
  - name: Square
    rows: |
      Rnd 1: With A, ch 2, 12 dc in a magic ring, join. (12)
      Rnd 2: Ch 2, 2 dc in each st around, join. (24)
      Rnd 3: Ch 2, [dc in next st, 2 dc in next st] 12 times, join. (36)
      Rnd 4: With B, ch 1, [sc 2, hdc 1, dc 1, (dc, 3 tr, dc) in next st, dc 1, hdc 1, sc 2] 4 times, join. (52)
      Rnd 5: Ch 1, [hdc 6, (hdc, dc, hdc) in next st, hdc 6] 4 times, join. (60)
    motifs:
      columns: 8
      rows: 10
      variants: [{}, { colors: [C, B] }, { colors: [D, B] }, { colors: [E, B] }, { colors: [F, B] }]
      tile: [[1, 2, 3, 4, 5], [3, 4, 5, 1, 2], [5, 1, 2, 3, 4], [2, 3, 4, 5, 1], [4, 5, 1, 2, 3]]
view: { pose: draped, background: sky }
