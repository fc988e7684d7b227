title: Tearoom Shell Lace Mitts
description: Light fingerless mitts with a smooth hand and a long cuff of stacked shells. They are worked from the knuckles down, so the last shells make a scalloped edge.
difficulty: intermediate
access: pro
published: 2026-03-09
yarn: { weight: 2, fiber: merino and silk }
hookMm: 3.25
colors: { A: lavender, B: cream }
fit: hand woman M
pair: true
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - Before each shell round from Rnd 17 on, slip stitch along to the first ch-1 sp.
pieces:
  - name: Mitt
    rows: |
      With B, ch 38 loosely, join with sl st to form a ring.
      Rnd 1: Ch 1, sc in each ch around, join. (38)
      Rnds 2-6: With A, ch 1, hdc in each st around, join. (38)
      Rnd 7: Ch 1, hdc 15, ch 7, skip 8 sts, hdc 15, join. (30 hdc, 7 ch)
      Rnd 8: Ch 1, hdc 15, 2 hdc in each of next 7 ch, hdc 15, join. (44)
      Rnds 9-10: Ch 1, hdc in each st around, join. (44)
      Rnd 11: Ch 1, hdc 18, hdc2tog, hdc 4, hdc2tog, hdc 18, join. (42)
      Rnd 12: Ch 1, hdc in each st around, join. (42)
      Rnd 13: Ch 1, hdc 18, hdc2tog, hdc 2, hdc2tog, hdc 18, join. (40)
      Rnds 14-15: With B, ch 1, sc in each st around, join. (40)
      Rnd 16: With A, ch 2, [skip 2 sts, (2 dc, ch 1, 2 dc) in next st, skip 2 sts] 8 times, join. (32 dc)
      Rnds 17-22: Ch 2, (2 dc, ch 1, 2 dc) in each ch-1 sp around, join. (32 dc)
      Rnds 23-24: Ch 2, (3 dc, ch 1, 3 dc) in each ch-1 sp around, join. (48 dc)
      Rnd 25: With B, ch 2, (4 dc, picot, 3 dc) in each ch-1 sp around, join. (56 dc)
    depth: 0.4
    direction: up
  - name: Thumb
    rows: |
      Join A to the first skipped stitch of the opening.
      Rnd 1: Ch 1, sc in each of the 8 skipped sts, work 7 sc evenly along the chain, join. (15)
      Rnds 2-4: Ch 1, hdc in each st around, join. (15)
      Rnd 5: With B, ch 1, sc in each st around, join. (15)
    attach: { to: Mitt, at: opening, worked: true, sink: -1 }
    direction: [1, 0.5, 0]
view: { background: butter }
