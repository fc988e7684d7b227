title: Garden Party Lace Hat
description: A thread-lace sun hat with a pinwheel top, cluster mesh sides and a sloping brim of growing fans. It is edged with picots and starched into shape.
difficulty: advanced
access: pro
published: 2026-06-01
yarn: { weight: 0, fiber: mercerised cotton }
hookMm: 2.25
fit: head woman
colors: { A: white, B: cornflower }
notions: [Fabric stiffener, Rustproof pins, A bowl the size of the head]
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - On the brim, every fan goes into the space at the centre of the fan below, and the single stitch between fans goes into the single stitch below. Skip the ch-1 spaces.
pieces:
  - name: Hat
    rows: |
      Rnd 1: With A, ch 2, 12 dc in a magic ring, join. (12)
      Rnd 2: Ch 2, 2 dc in each st around, join. (24)
      Rnd 3: Ch 2, [dc, 2 dc in next st] 12 times, join. (36)
      Rnd 4: Ch 2, [dc 3, ch 2] 12 times, join. (36 dc)
      Rnd 5: Ch 2, [2 dc in next st, dc 2, ch 2, skip next ch-2 sp] 12 times, join. (48 dc)
      Rnd 6: Ch 2, [2 dc in next st, dc 3, ch 2, skip next ch-2 sp] 12 times, join. (60 dc)
      Rnd 7: Ch 2, [2 dc in next st, dc 4, ch 2, skip next ch-2 sp] 12 times, join. (72 dc)
      Rnd 8: Ch 2, [2 dc in next st, dc 5, ch 2, skip next ch-2 sp] 12 times, join. (84 dc)
      Rnd 9: Ch 2, [2 dc in next st, dc 6, ch 2, skip next ch-2 sp] 12 times, join. (96 dc)
      Rnd 10: Ch 2, [2 dc in next st, dc 7, ch 2, skip next ch-2 sp] 12 times, join. (108 dc)
      Rnd 11: Ch 2, [2 dc in next st, dc 8, ch 2, skip next ch-2 sp] 12 times, join. (120 dc)
      Rnd 12: Ch 2, [2 dc in next st, dc 9, ch 2, skip next ch-2 sp] 12 times, join. (132 dc)
      Rnd 13: Ch 2, [2 dc in next st, dc 10, ch 2, skip next ch-2 sp] 12 times, join. (144 dc)
      Rnd 14: Ch 2, [2 dc in next st, dc 11, ch 2, skip next ch-2 sp] 12 times, join. (156 dc)
      Rnd 15: Ch 2, [dc 13, 2 dc in next ch-2 sp] 12 times, join. (180)
      Rnd 16: Ch 2, [cluster in next st, ch 2, skip 2 sts] 60 times, join. (60 clusters)
      Rnds 17-28: Sl st in next ch-2 sp, ch 2, (cluster, ch 2) in each ch-2 sp around, join. (60 clusters)
      Rnd 29: Sl st in next ch-2 sp, ch 1, 3 sc in each ch-2 sp around, join. (180)
      Rnds 30-34: With B, ch 1, hdc in each st around, join. (180)
      Rnd 35: With A, ch 2, working in front loops only, [dc 14, 2 dc in next st] 12 times, join. (192)
      Rnd 36: Ch 2, [dc 15, 2 dc in next st] 12 times, join. (204)
      Rnd 37: Ch 2, [dc 16, 2 dc in next st] 12 times, join. (216)
      Rnd 38: Ch 2, [dc in next st, skip 2 sts, (2 dc, ch 2, 2 dc) in next st, skip 2 sts] 36 times, join. (180 dc)
      Rnds 39-40: Ch 2, [dc in next st, skip 2 dc, (2 dc, ch 2, 2 dc) in next ch-2 sp, skip 2 dc] 36 times, join. (180 dc)
      Rnd 41: Ch 2, [dc in next st, skip 2 dc, (2 dc, ch 3, 2 dc) in next ch-2 sp, skip 2 dc] 36 times, join. (180 dc)
      Rnd 42: Ch 2, [dc in next st, skip 2 dc, (2 dc, ch 3, 2 dc) in next ch-3 sp, skip 2 dc] 36 times, join. (180 dc)
      Rnd 43: Ch 2, [dc in next st, ch 1, skip 2 dc, (2 dc, ch 2, 2 dc) in next ch-3 sp, ch 1, skip 2 dc] 36 times, join. (180 dc)
      Rnd 44: Ch 2, [dc in next dc, ch 1, skip 2 dc, (2 dc, ch 2, 2 dc) in next ch-2 sp, ch 1, skip 2 dc] 36 times, join. (180 dc)
      Rnd 45: Ch 3, [tr in next dc, ch 1, skip 2 dc, (2 tr, ch 3, 2 tr) in next ch-2 sp, ch 1, skip 2 dc] 36 times, join. (180 tr)
      Rnd 46: Ch 3, [tr in next tr, ch 1, skip 2 tr, (3 tr, ch 2, 3 tr) in next ch-3 sp, ch 1, skip 2 tr] 36 times, join. (252 tr)
      Rnd 47: Ch 3, [tr in next tr, ch 1, skip 3 tr, (3 tr, ch 3, 3 tr) in next ch-2 sp, ch 1, skip 3 tr] 36 times, join. (252 tr)
      Rnd 48: With B, ch 1, [sc in next tr, ch 1, skip 3 tr, (5 dc, picot, 4 dc) in next ch-3 sp, ch 1, skip 3 tr] 36 times, join. (360 sts)
    shape: soft
finishing:
  - Soak the hat in stiffener and squeeze it out. Set the crown over the upturned bowl, pin out every picot on a covered board, and leave it until it is quite dry.
view: { background: lilac, elevation: 26 }
