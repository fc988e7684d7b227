title: Heirloom Lace Wedding Reticule
description: A fine thread pouch with columns of open fans and raised ribs under a picot frill. It draws shut to hold a handkerchief, rings or confetti.
difficulty: advanced
access: free
published: 2026-05-25
yarn: { weight: 0, fiber: cotton thread }
hookMm: 1.75
colors: { A: white, B: mauve }
specialStitches: { Fan: '(2 dc, ch 2, 2 dc) in the same stitch or space.' }
notes:
  - The chains at the start of a round or row do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - From Rnd 14, each fan sits in the chain space of the fan below, and each FPdc goes around the single stitch between two fans.
pieces:
  - name: Reticule
    rows: |
      Rnd 1: With B, ch 2, 12 dc in a magic ring, join. (12)
      Rnd 2: Ch 2, 2 dc in each st around, join. (24)
      Rnd 3: Ch 2, [dc, 2 dc in next st] 12 times, join. (36)
      Rnd 4: Ch 2, [dc, 2 dc in next st, dc] 12 times, join. (48)
      Rnd 5: Ch 2, [dc 3, 2 dc in next st] 12 times, join. (60)
      Rnd 6: Ch 2, [dc 2, 2 dc in next st, dc 2] 12 times, join. (72)
      Rnd 7: Ch 2, [dc 5, 2 dc in next st] 12 times, join. (84)
      Rnd 8: Ch 2, [dc 3, 2 dc in next st, dc 3] 12 times, join. (96)
      Rnd 9: Ch 2, [dc 7, 2 dc in next st] 12 times, join. (108)
      Rnd 10: Ch 2, [dc 4, 2 dc in next st, dc 4] 12 times, join. (120)
      Rnds 11-12: Ch 2, dc in each st around, join. (120)
      Rnd 13: With A, ch 2, [dc in next st, skip 2 sts, fan in next st, skip 2 sts] 20 times, join. (100)
      Rnds 14-32: Ch 2, [FPdc around next st, skip 2 sts, fan in next ch-2 sp, skip 2 sts] 20 times, join. (100)
      Rnd 33: Ch 1, [sc 3, sc in next ch-2 sp, sc 2] 20 times, join. (120)
      Rnd 34: Ch 3, [tr 2, ch 2, skip 2 sts] 30 times, join. (60 tr, 60 ch)
      Rnd 35: Ch 2, dc in each st and ch around, join. (120)
      Rnd 36: Ch 2, [cluster in next st, ch 1, skip 1 st] 60 times, join. (60 clusters)
      Rnd 37: Sl st in next ch-1 sp, ch 1, 2 sc in each ch-1 sp around, join. (120)
      Rnd 38: Ch 1, [sc, skip 2 sts, 7 tr in next st, skip 2 sts] 20 times, join. (160)
      Rnd 39: With B, ch 1, [sc 5, picot, sc 3] 20 times, join. (160)
    details:
      - { kind: drawstring, color: B, round: 34 }
finishing:
  - Dampen the lace, ease it over a jar and leave it to dry so that the fans open.
view: { background: sage }
