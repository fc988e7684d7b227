title: Drover Basketweave Beanie
description: Blocks of front and back post stitches weave over and under around this sturdy beanie. The stretchy band is made sideways first, and the crown grows from its edge.
difficulty: intermediate
access: pro
published: 2026-02-23
yarn: { weight: 4, fiber: tweed wool }
hookMm: 5
fit: head man
colors: { A: chocolate, B: moss }
stitchMultiple: { multiple: 1, offset: 1 }
notes:
  - The chains at the start of a round or row do not count as a stitch. Where a round says join, sl st in its first stitch.
  - Check that the band meets around the head when lightly stretched. If you change its length, keep the crown to a multiple of 8 stitches.
pieces:
  - name: Band
    rows: |
      With A, ch 8.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (7)
      Rows 2-88: Ch 1, sc in back loop only of each st across, turn. (7)
    shape: tube
    depth: 0.85
  - name: Crown
    rows: |
      Join B to one edge of the band at the seam. Work into the row ends, skipping every eleventh one.
      Rnd 1: With B, ch 1, work 80 sc evenly around the edge, join. (80)
      Rnd 2: Ch 2, dc in each st around, join. (80)
      Rnds 3-4: Ch 2, [FPdc around next 4 sts, BPdc around next 4 sts] 10 times, join. (80)
      Rnds 5-6: Ch 2, [BPdc around next 4 sts, FPdc around next 4 sts] 10 times, join. (80)
      Rnds 7-10: Repeat Rnds 3-6. (80)
      Rnds 11-12: Repeat Rnd 3. (80)
      Rnd 13: Ch 2, [dc, dc2tog, dc, FPdc around next 4 sts] 10 times, join. (70)
      Rnd 14: Ch 2, [dc, dc2tog, FPdc around next 4 sts] 10 times, join. (60)
      Rnd 15: Ch 2, [dc2tog, FPdc around next 4 sts] 10 times, join. (50)
      Rnd 16: Ch 2, [dc2tog, FPdc around next 3 sts] 10 times, join. (40)
      Rnd 17: Ch 2, [dc2tog, FPdc around next 2 sts] 10 times, join. (30)
      Rnd 18: Ch 2, [dc2tog, FPdc around next st] 10 times, join. (20)
      Rnd 19: Ch 2, dc2tog 10 times, join. (10)
    closeEnd: gather
    depth: 0.85
    attach: { to: Band, worked: true }
view: { background: cream, azimuth: 15 }
