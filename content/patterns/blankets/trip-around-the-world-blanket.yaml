title: Trip Around the World Blanket
description: Small solid squares, each in a single colour, are set out in rings of diamonds like the old quilt. There are no colour changes, and a square fits into a tea break.
difficulty: beginner
access: pro
published: 2026-11-16
yarn: { weight: 5, fiber: acrylic }
hookMm: 6.5
colors: { A: mustard, B: cream, C: aqua, D: teal, E: navy }
notes:
  - The ch 3 at the start of a round counts as a dc throughout. Join each round with a slip stitch in the top of it, and do not turn.
  - The first dc after a corner hides under the corner stitches; slide them aside to find it. Keep each colour of square in its own pile.
pieces:
  - name: Square
    rows: |
      With A, ch 4, join with sl st to form a ring.
      Rnd 1: Ch 3, 2 dc in ring, ch 2, [3 dc in ring, ch 2] 3 times, join. (12 dc)
      Rnd 2: Ch 3, dc in next 2 sts, (2 dc, ch 2, 2 dc) in next ch-2 sp, [dc in next 3 sts, (2 dc, ch 2, 2 dc) in next ch-2 sp] 3 times, join. (28 dc)
      Rnd 3: Ch 3, dc in next 4 sts, (2 dc, ch 2, 2 dc) in next ch-2 sp, [dc in next 7 sts, (2 dc, ch 2, 2 dc) in next ch-2 sp] 3 times, dc in next 2 sts, join. (44 dc)
    motifs:
      columns: 11
      rows: 13
      variants: [{}, { colors: [B] }, { colors: [C] }, { colors: [D] }, { colors: [E] }]
      tile:
        [
          [2, 1, 5, 4, 3, 2, 3, 4, 5, 1, 2],
          [1, 5, 4, 3, 2, 1, 2, 3, 4, 5, 1],
          [5, 4, 3, 2, 1, 5, 1, 2, 3, 4, 5],
          [4, 3, 2, 1, 5, 4, 5, 1, 2, 3, 4],
          [3, 2, 1, 5, 4, 3, 4, 5, 1, 2, 3],
          [2, 1, 5, 4, 3, 2, 3, 4, 5, 1, 2],
          [1, 5, 4, 3, 2, 1, 2, 3, 4, 5, 1],
          [2, 1, 5, 4, 3, 2, 3, 4, 5, 1, 2],
          [3, 2, 1, 5, 4, 3, 4, 5, 1, 2, 3],
          [4, 3, 2, 1, 5, 4, 5, 1, 2, 3, 4],
          [5, 4, 3, 2, 1, 5, 1, 2, 3, 4, 5],
          [1, 5, 4, 3, 2, 1, 2, 3, 4, 5, 1],
          [2, 1, 5, 4, 3, 2, 3, 4, 5, 1, 2],
        ]
      joinColor: C
view: { pose: lying, zoom: 1.08, azimuth: -12, background: blush }
