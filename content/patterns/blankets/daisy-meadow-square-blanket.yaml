title: Daisy Meadow Square Blanket
description: Every square holds a white daisy with twelve plump petals and a yolk-yellow eye. Two soft greens alternate behind them, and a picot edge finishes the meadow.
difficulty: easy
access: free
published: 2026-04-06
yarn: { weight: 4, fiber: cotton-acrylic }
hookMm: 5.5
colors: { A: sunflower, B: white, C: sage, D: moss }
notes:
  - The ch 1 or ch 2 at the start of a round does not count as a stitch. Join each round with a slip stitch in its first stitch.
pieces:
  - name: Square
    rows: |
      Rnd 1: With A, ch 1, 12 hdc in a magic ring, join. (12)
      Rnd 2: With B, ch 2, [cluster in next st, ch 2] 12 times, join. (12 sts, 24 ch)
      Rnd 3: Join C in any ch-2 sp, ch 1, 3 hdc in same sp, (2 dc, ch 2, 2 dc) in next ch-2 sp, [(3 hdc in next ch-2 sp) twice, (2 dc, ch 2, 2 dc) in next ch-2 sp] 3 times, 3 hdc in next ch-2 sp, join. (40 sts, 8 ch)
      Rnd 4: Ch 1, [hdc in next 5 sts, (hdc, ch 2, hdc) in next ch-2 sp, hdc in next 5 sts] 4 times, join. (48 hdc)
    motifs:
      columns: 9
      rows: 12
      variants: [{}, { colors: [A, B, D] }]
  - name: Border
    rows: |
      With the right side facing, join C just after a corner, at the start of the top edge.
      Rnd 1: Ch 1, [work 118 sc evenly along the edge, 3 sc in corner, work 158 sc evenly along the edge, 3 sc in corner] twice, join. (564)
      Rnd 2: Ch 1, [hdc 119, 3 hdc in next st, hdc 160, 3 hdc in next st, hdc 1] twice, join. (572)
      Rnd 3: With B, ch 1, [sc 2, picot, sc 2] 143 times, join. (572)
    attach: { to: Square, along: all }
view: { pose: draped, zoom: 1.1, background: butter }
