title: Festival Granny Stripe Slouch
description: The three-stitch groups of a granny square go round and round to make this airy slouch hat. It starts at the band and is simply gathered at the top.
difficulty: beginner
access: free
published: 2026-08-24
yarn: { weight: 3, fiber: cotton blend }
hookMm: 4
fit: head woman
colors: { A: teal, B: cream, C: mustard, D: coral }
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - From Rnd 8, work into the gaps between the groups, not into the stitches. Slip stitch along to the first gap before you change colour.
  - Try the ring of chains on before you go further.
pieces:
  - name: Hat
    rows: |
      With A, ch 90 loosely, join with sl st to form a ring.
      Rnd 1: Ch 1, sc in each ch around, join. (90)
      Rnds 2-5: Ch 1, sc in each st around, join. (90)
      Rnd 6: Ch 1, [sc 8, inc] 10 times, join. (100)
      Rnd 7: Ch 2, [3 dc in next st, ch 1, skip 3 sts] 25 times, join. (75 dc)
      Rnd 8: Sl st to next ch-1 sp, with B, ch 2, (3 dc, ch 1) in each ch-1 sp around, join. (75 dc)
      Rnd 9: Sl st to next ch-1 sp, with C, ch 2, (3 dc, ch 1) in each ch-1 sp around, join. (75 dc)
      Rnd 10: Sl st to next ch-1 sp, with D, ch 2, (3 dc, ch 1) in each ch-1 sp around, join. (75 dc)
      Rnd 11: Sl st to next ch-1 sp, with A, ch 2, (3 dc, ch 1) in each ch-1 sp around, join. (75 dc)
      Rnds 12-23: Repeat Rnds 8-11. (75 dc)
      Rnds 24-25: Sl st to next ch-1 sp, ch 2, (2 dc, ch 1) in each ch-1 sp around, join. (50 dc)
      Rnd 26: Sl st to next ch-1 sp, ch 2, 2 dc in each ch-1 sp around, join. (50)
      Rnd 27: Ch 2, [dc 3, dc2tog] 10 times, join. (40)
      Rnd 28: Ch 2, dc2tog 20 times, join. (20)
    closeEnd: gather
    direction: [0, -1, 0.65]
    bend: { degrees: 70, toward: back }
view: { background: peach, azimuth: -70 }
