title: Midnight Dahlia Throw
description: Two rings of popcorns make a dahlia that stands well clear of its inky square. The flowers come in three late-summer colourways, with a gold line round the edge.
difficulty: intermediate
access: pro
published: 2026-09-14
yarn: { weight: 4, fiber: merino }
hookMm: 5.5
colors: { A: mustard, B: raspberry, C: pink, D: navy, E: orange, F: peach, G: violet, H: lilac }
notes:
  - The ch 1 or ch 2 at the start of a round does not count as a stitch. Join each round with a slip stitch in its first stitch.
  - Keep the right side facing you throughout, and push each popcorn towards you as you close it.
pieces:
  - name: Square
    rows: |
      Rnd 1: With A, ch 1, 8 hdc in a magic ring, join. (8)
      Rnd 2: With B, ch 2, [popcorn in next st, ch 2] 8 times, join. (8 sts, 16 ch)
      Rnd 3: Join C in any ch-2 sp, ch 2, (popcorn, ch 1, popcorn) in same sp, ch 1, [(popcorn, ch 1, popcorn) in next ch-2 sp, ch 1] 7 times, join. (16 sts, 16 ch)
      Rnd 4: Join D in any ch-1 sp, ch 1, 2 hdc in same sp, 3 dc in next ch-1 sp, (2 tr, ch 2, 2 tr) in next ch-1 sp, 3 dc in next ch-1 sp, [2 hdc in next ch-1 sp, 3 dc in next ch-1 sp, (2 tr, ch 2, 2 tr) in next ch-1 sp, 3 dc in next ch-1 sp] 3 times, join. (48 sts, 8 ch)
      Rnd 5: Ch 1, [hdc in next 7 sts, (2 hdc, ch 1, 2 hdc) in next ch-2 sp, hdc in next 5 sts] 4 times, join. (64 hdc)
    motifs:
      columns: 9
      rows: 11
      variants: [{}, { colors: [A, E, F, D] }, { colors: [A, G, H, D] }]
  - name: Border
    rows: |
      With the right side facing, join D just after a corner, at the start of the top edge.
      Rnd 1: Ch 1, [work 150 sc evenly along the edge, 3 sc in corner, work 184 sc evenly along the edge, 3 sc in corner] twice, join. (680)
      Rnd 2: With A, ch 1, [sc 151, 3 sc in next st, sc 186, 3 sc in next st, sc 1] twice, join. (688)
      Rnd 3: With D, ch 1, [hdc 152, 3 hdc in next st, hdc 188, 3 hdc in next st, hdc 2] twice, join. (696)
    attach: { to: Square, along: all }
view: { pose: draped, background: cream }
