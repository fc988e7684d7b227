title: Honeycomb Popcorn Hexagon Throw
description: Solid hexagons in three shades of honey, each with a ring of popcorns at its heart. They are joined like a honeycomb and keep their zigzag edge.
difficulty: intermediate
access: pro
published: 2026-11-09
yarn: { weight: 4, fiber: wool-blend }
hookMm: 5
colors: { A: chestnut, B: sunflower, C: cream, D: ochre, E: butter }
notes:
  - The ch 2 at the start of a round does not count as a stitch. Join each round with a slip stitch in its first stitch.
  - Keep the right side facing you. From Rnd 3, each group of three goes into the middle stitch of the corner below.
pieces:
  - name: Hexagon
    rows: |
      Rnd 1: With A, ch 2, 12 dc in a magic ring, join. (12)
      Rnd 2: With B, ch 2, [popcorn in next st, 3 dc in next st] 6 times, join. (24)
      Rnd 3: Ch 2, [dc in next 2 sts, 3 dc in next st, dc in next st] 6 times, join. (36)
      Rnd 4: Ch 2, [dc in next 3 sts, 3 dc in next st, dc in next 2 sts] 6 times, join. (48)
      Rnd 5: With C, ch 1, [sc in next 4 sts, 3 sc in next st, sc in next 3 sts] 6 times, join. (60)
    motifs:
      grid: hexagon
      columns: 10
      rows: 13
      variants: [{}, { colors: [C, D, C] }, { colors: [D, E, C] }]
      tile: [[1, 2, 3], [3, 1, 2]]
view: { background: sage }
