title: Anemone Hexagon Wrap
description: Dark-eyed flowers with puff stitch petals are set in cream hexagons and joined into a long wrap. The hexagons leave a zigzag edge that needs no border.
difficulty: intermediate
access: pro
published: 2026-07-27
yarn: { weight: 3, fiber: wool-cotton }
hookMm: 4.5
colors: { A: charcoal, B: raspberry, C: cream, D: violet, E: coral }
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - Keep the right side facing you throughout. The totals leave out chains. Weave in the ends of each hexagon as you finish it.
pieces:
  - name: Hexagon
    rows: |
      Rnd 1: With A, ch 2, 12 dc in a magic ring, join. (12)
      Rnd 2: With B, ch 2, [puff in next st, ch 1] 12 times, join. (12)
      Rnd 3: Sl st in next ch-1 sp, ch 2, 3 dc in same sp, [3 dc in next ch-1 sp] 11 times, join. (36 dc)
      Rnd 4: With C, ch 2, [(2 dc, ch 2, 2 dc) in next st, ch 1, skip 2 sts, 3 dc in next st, ch 1, skip 2 sts] 6 times, join. (42 dc)
      Rnd 5: Ch 1, [sc in next 2 sts, 3 sc in next ch-2 sp, sc in next 2 sts, sc in next ch-1 sp, sc in next 3 sts, sc in next ch-1 sp] 6 times, join. (72)
    motifs:
      grid: hexagon
      columns: 4
      rows: 16
      variants: [{}, { colors: [A, D, C] }, { colors: [A, E, C] }]
      tile: [[1, 2, 3], [3, 1, 2]]
view: { pose: rippled, zoom: 1.35, background: sage }
