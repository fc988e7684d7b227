title: Camellia Shell Stitch Cloche
description: A light spring cloche in solid shell stitch, with a short scalloped brim. A two-layer camellia sits on the plain band.
difficulty: intermediate
access: free
published: 2026-04-20
yarn: { weight: 2, fiber: cotton and silk blend }
hookMm: 3.5
fit: head woman
colors: { A: sage, B: cream, C: butter, D: forest }
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - In the shell rounds, each group of 5 dc goes into a single stitch of the round below, and each single stitch goes into the middle of a group.
pieces:
  - name: Hat
    rows: |
      Rnd 1: With A, ch 2, 12 dc in a magic ring, join. (12)
      Rnd 2: Ch 2, 2 dc in each st around, join. (24)
      Rnd 3: Ch 2, [dc, 2 dc in next st] 12 times, join. (36)
      Rnd 4: Ch 2, [dc, 2 dc in next st, dc] 12 times, join. (48)
      Rnd 5: Ch 2, [dc 3, 2 dc in next st] 12 times, join. (60)
      Rnd 6: Ch 2, [dc 5, 2 dc in next st] 10 times, join. (70)
      Rnd 7: Ch 2, [dc 3, 2 dc in next st, dc 3] 10 times, join. (80)
      Rnd 8: Ch 2, [dc 7, 2 dc in next st] 10 times, join. (90)
      Rnd 9: Ch 2, [dc 7, 2 dc in next st, dc 7] 6 times, join. (96)
      Rnd 10: Ch 2, [dc 15, 2 dc in next st] 6 times, join. (102)
      Rnd 11: Ch 2, [dc 8, 2 dc in next st, dc 8] 6 times, join. (108)
      Rnd 12: Ch 1, [sc in next st, skip 2 sts, 5 dc in next st, skip 2 sts] 18 times, join. (108)
      Rnd 13: Ch 2, [5 dc in next st, skip 2 sts, sc in next st, skip 2 sts] 18 times, join. (108)
      Rnd 14: Ch 2, [skip 2 sts, sc in next st, skip 2 sts, 5 dc in next st] 18 times, join. (108)
      Rnds 15-22: Repeat Rnds 13-14. (108)
      Rnd 23: Ch 2, [dc, hdc, sc 3, hdc] 18 times, join. (108)
      Rnds 24-28: With D, ch 1, sc in each st around, join. (108)
      Rnd 29: With A, ch 1, [sc 11, inc] 9 times, join. (117)
      Rnd 30: Ch 1, [hdc 38, 2 hdc in next st] 3 times, join. (120)
      Rnd 31: Ch 1, [hdc 19, 2 hdc in next st] 6 times, join. (126)
      Rnd 32: Ch 1, [sc in next st, skip 2 sts, 5 dc in next st, skip 2 sts] 21 times, join. (126)
      Rnd 33: Ch 2, [7 dc in next st, skip 2 sts, sc in next st, skip 2 sts] 21 times, join. (168)
  - name: Outer flower
    rows: |
      Rnd 1: With B, ch 2, 14 dc in a magic ring, join. (14)
      Rnd 2: Ch 1, [sc, inc] 7 times, join. (21)
      Rnd 3: Ch 1, [sc in next st, (dc, 2 tr) in next st, (2 tr, dc) in next st] 7 times, join. (49)
    shape: flat
    attach: { to: Hat, at: { round: 25, side: front, offset: 10 } }
  - name: Inner flower
    rows: |
      Rnd 1: With C, ch 1, 5 sc in a magic ring, join. (5)
      Rnd 2: With B, (sl st, 3 dc, sl st) in each st around, join. (25)
    attach: { to: Outer flower, at: start }
view: { background: blush, azimuth: 10 }
