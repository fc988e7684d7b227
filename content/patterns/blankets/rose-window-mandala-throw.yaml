title: Rose Window Mandala Throw
description: Rings of clusters, popcorns, treble spokes and two-colour panes spread from the centre like stained glass. Dark rounds stand in for the leading, and the rim is scalloped.
difficulty: advanced
access: free
published: 2026-12-28
yarn: { weight: 5, fiber: cotton-wool }
hookMm: 8
colors: { A: sunflower, B: raspberry, C: navy, D: turquoise, E: cream }
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch, and keep the right side facing.
  - Lay the work flat every few rounds. If it cups, go up a hook size; if it waves, go down one.
  - In the two-colour rounds, change on the last yarn over of the stitch before and work over the resting yarn.
pieces:
  - name: Throw
    rows: |
      Rnd 1: With A, ch 2, 12 dc in a magic ring, join. (12)
      Rnd 2: Ch 2, [puff in next st, ch 1] 12 times, join. (12 sts, 12 ch)
      Rnd 3: With C, ch 1, sc in each st and ch around, join. (24)
      Rnd 4: With B, ch 3 (does not count as a st), 2 tr in each st around, join. (48)
      Rnd 5: Ch 2, [popcorn in next st, dc 1, 2 dc in next st, dc 1] 12 times, join. (60)
      Rnd 6: With C, ch 1, sc in back loop only of each st around, join. (60)
      Rnd 7: With E, ch 2, [dc 4, 2 dc in next st] 12 times, join. (72)
      Rnd 8: With D, ch 2, [(cluster, ch 2, cluster) in next st, skip 2 sts] 24 times, join. (48 sts, 48 ch)
      Rnd 9: Ch 2, dc in each st and ch around, join. (96)
      Rnd 10: With C, ch 1, [sc 7, 2 sc in next st] 12 times, join. (108)
      Rnd 11: With A, ch 2, [dc 4, 2 dc in next st, dc 4] 12 times, join. (120)
      Rnd 12: Ch 3 (does not count as a st), [tr in next st, ch 1, skip 1 st] 60 times, join. (60 tr)
      Rnd 13: With C, ch 1, sc in each st and ch around, join. (120)
      Rnd 14: Ch 1, [sc 4, 2 sc in next st] 24 times, join. (144)
      Rnd 15: With B, ch 2, [dc 11, 2 dc in next st] 12 times, join. (156)
      Rnd 16: Ch 2, [dc 12 in B, 2 dc in next st in E] 12 times, join. (168)
      Rnd 17: With E, ch 2, [dc 1 in E, dc 10 in B, dc 2 in E, 2 dc in next st] 12 times, join. (180)
      Rnd 18: Ch 2, [dc 3 in E, dc 6 in B, dc 3 in E, 2 dc in next st, dc 2] 12 times, join. (192)
      Rnd 19: Ch 2, [dc 5 in E, dc 2 in B, dc 7 in E, 2 dc in next st, dc 1] 12 times, join. (204)
      Rnd 20: With C, ch 1, [hdc 16, 2 hdc in next st] 12 times, join. (216)
      Rnd 21: With D, ch 2, [dc 8, 2 dc in next st, dc 9] 12 times, join. (228)
      Rnd 22: Ch 2, [skip 1 st, (dc, ch 1, dc) in next st, skip 1 st] 76 times, join. (152 dc)
      Rnd 23: Ch 1, sc in each st and ch around, join. (228)
      Rnd 24: With C, ch 2, [dc 8, 2 dc in next st, dc 9, 2 dc in next st] 12 times, join. (252)
      Rnd 25: Ch 2, [dc 2 in C, popcorn in A] 84 times, join. (252)
      Rnd 26: With C, ch 2, [dc 6, 2 dc in next st] 36 times, join. (288)
      Rnd 27: With B, ch 2, [dc 11 in B, dc 1 in E] 24 times, join. (288)
      Rnd 28: With E, ch 2, [dc 2 in E, dc 7 in B, dc 2 in E, 2 dc in next st] 24 times, join. (312)
      Rnd 29: Ch 2, [dc 4 in E, dc 3 in B, dc 6 in E] 24 times, join. (312)
      Rnd 30: With D, ch 2, [dc 12, 2 dc in next st] 24 times, join. (336)
      Rnd 31: Ch 2, [cluster in next st, ch 1, skip 1 st] 168 times, join. (168 sts, 168 ch)
      Rnd 32: With C, ch 1, sc in each st and ch around, join. (336)
      Rnd 33: Ch 1, [sc in next st, skip 2 sts, 7 dc in next st, skip 2 sts] 56 times, join. (448)
view: { pose: lying, zoom: 1.1, background: stone }
