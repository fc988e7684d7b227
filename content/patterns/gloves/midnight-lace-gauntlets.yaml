title: Midnight Lace Evening Gauntlets
description: Long fingerless gauntlets in fine thread, with bands of open trellis and fans that narrow towards the wrist. Picots edge the knuckles and the thumb.
difficulty: advanced
access: pro
published: 2026-02-02
yarn: { weight: 0, fiber: mercerised cotton }
hookMm: 2
colors: { A: navy, B: sand }
fit: hand woman M
pair: true
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a sl st in its first stitch.
  - Before a round that is worked only into chain spaces, slip stitch along to the first space. Rounds that also use the stitches start at the join.
pieces:
  - name: Gauntlet
    rows: |
      With A, ch 80 loosely, join with sl st to form a ring.
      Rnd 1: Ch 1, sc in each ch around, join. (80)
      Rnd 2: Ch 3, [skip 3 sts, (3 tr, ch 2, 3 tr) in next st, skip 4 sts] 10 times, join. (60 tr)
      Rnds 3-7: Ch 3, (3 tr, ch 2, 3 tr) in each ch-2 sp around, join. (60 tr)
      Rnd 8: With B, ch 1, sc in each st and ch around, join. (80)
      Rnd 9: Ch 2, [dc 8, dc2tog] 8 times, join. (72)
      Rnd 10: With A, ch 3, [tr in next st, ch 3, skip 3 sts] 18 times, join. (18 tr)
      Rnds 11-14: Ch 3, (tr, ch 3) in each ch-3 sp around, join. (18 tr)
      Rnd 15: Ch 1, 4 sc in each ch-3 sp around, join. (72)
      Rnd 16: Ch 3, [skip 3 sts, (3 tr, ch 2, 3 tr) in next st, skip 4 sts] 9 times, join. (54 tr)
      Rnds 17-21: Ch 3, (3 tr, ch 2, 3 tr) in each ch-2 sp around, join. (54 tr)
      Rnd 22: With B, ch 1, sc in each st and ch around, join. (72)
      Rnd 23: Ch 2, [dc 10, dc2tog] 6 times, join. (66)
      Rnd 24: Ch 2, [popcorn in next st, dc 2] 22 times, join. (66)
      Rnd 25: Ch 2, [dc 10, 2 dc in next st] 6 times, join. (72)
      Rnd 26: With A, ch 3, [tr in next st, ch 3, skip 3 sts] 18 times, join. (18 tr)
      Rnds 27-33: Ch 3, (tr, ch 3) in each ch-3 sp around, join. (18 tr)
      Rnd 34: Ch 1, 4 sc in each ch-3 sp around, join. (72)
      Rnd 35: Ch 2, dc 30, [2 dc in next st, dc] 6 times, dc 30, join. (78)
      Rnd 36: Ch 1, sc 29, ch 6, skip 20 sts, sc 29, join. (58 sc, 6 ch)
      Rnd 37: Ch 1, sc in each st and ch around, join. (64)
      Rnd 38: Ch 3, [skip 3 sts, (3 tr, ch 2, 3 tr) in next st, skip 4 sts] 8 times, join. (48 tr)
      Rnds 39-41: Ch 3, (3 tr, ch 2, 3 tr) in each ch-2 sp around, join. (48 tr)
      Rnd 42: With B, ch 1, [sc 3, (sc, picot, sc) in next ch-2 sp, sc 3] 8 times, join. (64)
    depth: 0.4
  - name: Thumb
    rows: |
      Join A to the first skipped stitch of the opening.
      Rnd 1: Ch 1, sc in each of the 20 skipped sts, work 6 sc evenly along the chain, join. (26)
      Rnd 2: Ch 2, [dc in next st, ch 1, skip 1 st] 13 times, join. (13 dc)
      Rnds 3-6: Ch 2, (dc, ch 1) in each ch-1 sp around, join. (13 dc)
      Rnd 7: With B, ch 1, (sc, picot, sc) in each ch-1 sp around, join. (26)
    attach: { to: Gauntlet, at: opening, worked: true }
    direction: [-1, 1, 0]
finishing:
  - Dampen the gauntlets and dry them over a rolled towel to open the lace.
view: { background: blush }
