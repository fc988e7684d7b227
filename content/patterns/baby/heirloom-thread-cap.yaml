title: Heirloom Thread Christening Cap
description: A close cap in fine cotton thread, with a popcorn rosette at the crown and tiers of tiny shells between raised ribs. It ends in a picot edge and stays on without ties.
difficulty: advanced
access: pro
published: 2026-08-24
yarn: { weight: 0, fiber: mercerised cotton }
hookMm: 1.9
colors: { A: white, B: sky }
fit: head baby
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - Cotton thread hardly stretches, so measure the head first. A 2 mm hook makes a cap about 1.5 cm larger around.
pieces:
  - name: Cap
    rows: |
      Rnd 1: With A, ch 2, 12 dc in a magic ring, join. (12)
      Rnd 2: Ch 2, 2 dc in each st around, join. (24)
      Rnd 3: Ch 2, [popcorn in next st, 2 dc in next st] 12 times, join. (36)
      Rnd 4: Ch 2, [dc 3, 2 dc in next st] 9 times, join. (45)
      Rnd 5: Ch 2, [2 dc in next st, dc 2, popcorn in next st, dc] 9 times, join. (54)
      Rnd 6: Ch 2, [dc 5, 2 dc in next st] 9 times, join. (63)
      Rnd 7: Ch 2, [popcorn in next st, dc 2, 2 dc in next st, dc 3] 9 times, join. (72)
      Rnd 8: Ch 2, [dc 7, 2 dc in next st] 9 times, join. (81)
      Rnd 9: With B, ch 2, [(dc, cluster in next st) 4 times, 2 dc in next st] 9 times, join. (90)
      Rnd 10: With A, ch 2, [dc 9, 2 dc in next st] 9 times, join. (99)
      Rnd 11: Ch 2, [dc 5, 2 dc in next st, dc 5] 9 times, join. (108)
      Rnd 12: Ch 2, [FPdc around next st, dc 5] 18 times, join. (108)
      Rnd 13: Ch 2, [FPdc around next st, dc 2, 2 dc in next st, dc 2] 18 times, join. (126)
      Rnds 14-16: Ch 2, [FPdc around next st, dc 6] 18 times, join. (126)
      Rnd 17: Ch 2, [FPdc around next st, dc 2, 2 dc in next st, dc 3] 18 times, join. (144)
      Rnds 18-20: Ch 2, [FPdc around next st, dc, skip 2 sts, 5 dc in next st, skip 2 sts, dc] 18 times, join. (144)
      Rnd 21: Ch 2, [FPdc around next st, dc 3, popcorn in next st, dc 3] 18 times, join. (144)
      Rnds 22-29: Repeat Rnds 18-21. (144)
      Rnd 30: With B, ch 1, sc in each st around, join. (144)
      Rnd 31: Ch 2, [cluster in next st, dc] 72 times, join. (144)
      Rnd 32: Ch 1, sc in each st around, join. (144)
      Rnd 33: With A, ch 1, [sc in next st, skip 2 sts, (3 dc, picot, 3 dc) in next st, skip 2 sts] 24 times, join. (168)
    depth: 0.9
finishing:
  - Dampen the cap and dry it over a rolled towel, pulling each picot to a point. Do not starch it.
  - Take the cap off before the baby sleeps.
view: { background: blush, elevation: 14 }
