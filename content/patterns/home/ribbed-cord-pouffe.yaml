title: Ribbed Cord Pouffe
description: A firm footstool with twelve raised spokes on top and deep post-stitch ribs down its sides. It is worked in one piece in thick cotton cord.
difficulty: intermediate
access: pro
published: 2026-01-12
yarn: { weight: 6, fiber: cotton cord }
hookMm: 8
colors: { A: terracotta }
notions: [Fabric liner to hold the filling]
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - An old duvet, folded and rolled, can take the place of the stuffing.
specialStitches:
  Dc2tog: Work a dc in each of the next 2 stitches, leaving the last loop of each on the hook, then yarn over and pull through all 3 loops.
pieces:
  - name: Pouffe
    rows: |
      Rnd 1: With A, ch 2, 12 dc in a magic ring, join. (12)
      Rnd 2: Ch 2, 2 dc in each st around, join. (24)
      Rnd 3: Ch 2, [FPdc around next st, 2 dc in next st] 12 times, join. (36)
      Rnd 4: Ch 2, [FPdc around next st, dc, 2 dc in next st] 12 times, join. (48)
      Rnd 5: Ch 2, [FPdc around next st, 2 dc in next st, dc 2] 12 times, join. (60)
      Rnd 6: Ch 2, [FPdc around next st, dc 3, 2 dc in next st] 12 times, join. (72)
      Rnd 7: Ch 2, [FPdc around next st, 2 dc in next st, dc 4] 12 times, join. (84)
      Rnd 8: Ch 2, [FPdc around next st, dc 5, 2 dc in next st] 12 times, join. (96)
      Rnd 9: Ch 2, [FPdc around next st, 2 dc in next st, dc 6] 12 times, join. (108)
      Rnds 10-17: Ch 2, [FPdc around next 2 sts, BPdc around next st] 36 times, join. (108)
      Rnd 18: Ch 2, [dc 7, dc2tog] 12 times, join. (96)
      Pack the stuffing very firmly into the liner, close it and put it in now, while the opening is wide. Work the remaining rounds over it.
      Rnd 19: Ch 2, [dc 6, dc2tog] 12 times, join. (84)
      Rnd 20: Ch 2, [dc 5, dc2tog] 12 times, join. (72)
      Rnd 21: Ch 2, [dc 4, dc2tog] 12 times, join. (60)
      Rnd 22: Ch 2, [dc 3, dc2tog] 12 times, join. (48)
      Rnd 23: Ch 2, [dc 2, dc2tog] 12 times, join. (36)
      Rnd 24: Ch 2, [dc, dc2tog] 12 times, join. (24)
      Rnd 25: Ch 2, dc2tog 12 times, join. (12)
      Rnd 26: Ch 1, dec 6 times, join. (6)
    shape: stuffed
view: { elevation: 26, background: sage }
