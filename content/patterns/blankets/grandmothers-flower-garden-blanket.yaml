title: Grandmother's Flower Garden Blanket
description: Little one-colour hexagons are pieced into rosettes, six petals round a yellow centre. Green hexagons fill the gaps like leaves, and the edge is left in its natural points.
difficulty: easy
access: pro
published: 2026-03-23
yarn: { weight: 4, fiber: cotton-wool }
hookMm: 5.5
colors: { A: sunflower, B: rose, C: cream, D: moss, E: cornflower }
notes:
  - The ch 3 at the start of a round counts as a dc throughout. Join each round with a slip stitch in the top of it.
  - Lay out the whole blanket before you sew. It is easiest to join each rosette first, and then add the leaves and the part flowers at the sides.
pieces:
  - name: Hexagon
    rows: |
      With A, ch 4, join with sl st to form a ring.
      Rnd 1: Ch 3, dc in ring, ch 1, [2 dc in ring, ch 1] 5 times, join. (12 dc)
      Rnd 2: Ch 3, dc in next st, (dc, ch 1, dc) in next ch-1 sp, [dc in next 2 sts, (dc, ch 1, dc) in next ch-1 sp] 5 times, join. (24 dc)
      Rnd 3: Ch 3, dc in next 2 sts, (dc, ch 1, dc) in next ch-1 sp, [dc in next 4 sts, (dc, ch 1, dc) in next ch-1 sp] 5 times, dc in next st, join. (36 dc)
    motifs:
      grid: hexagon
      columns: 13
      rows: 15
      variants: [{}, { colors: [B] }, { colors: [C] }, { colors: [D] }, { colors: [E] }]
      tile:
        [
          [4, 3, 3, 4, 2, 2, 4, 5, 5],
          [3, 1, 3, 2, 1, 2, 5, 1, 5],
          [4, 3, 3, 4, 2, 2, 4, 5, 5],
          [2, 4, 5, 5, 4, 3, 3, 4, 2],
          [1, 2, 5, 1, 5, 3, 1, 3, 2],
          [2, 4, 5, 5, 4, 3, 3, 4, 2],
        ]
      joinColor: C
view: { pose: lying, zoom: 1.1, azimuth: 10, background: butter }
