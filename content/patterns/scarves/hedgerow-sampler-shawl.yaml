title: Hedgerow Sampler Shawl
description: A large triangle worked down from the neck in bands of berry popcorns, open lattice and raised post stitches. The stitch changes every row or two, and a picot edge adds the thorns.
difficulty: advanced
access: free
published: 2026-09-21
yarn: { weight: 4, fiber: wool }
hookMm: 5.5
colors: { A: oatmeal, B: rust, C: olive, D: burgundy }
notes:
  - The ch 3 at the start of a row counts as a dc throughout. Skip the stitch at its base unless told otherwise, and work the last stitch of each row into the top of the ch 3 below.
  - The two halves mirror each other on either side of the centre ch-2 space, so keep a marker there. Odd rows are the right side. The totals leave out chain spaces and picots.
pieces:
  - name: Shawl
    rows: |
      With A, ch 4, join with sl st to form a ring.
      Row 1: Ch 3, 2 dc in ring, ch 2, 3 dc in ring, turn. (6)
      Row 2: Ch 3, 2 dc in same st, dc in next 2 sts, (2 dc, ch 2, 2 dc) in ch-2 sp, dc in next 2 sts, 3 dc in last st, turn. (14)
      Row 3: Ch 3, 2 dc in same st, dc in next 6 sts, (2 dc, ch 2, 2 dc) in ch-2 sp, dc in next 6 sts, 3 dc in last st, turn. (22)
      Row 4: Ch 3, 2 dc in same st, dc in next 10 sts, (2 dc, ch 2, 2 dc) in ch-2 sp, dc in next 10 sts, 3 dc in last st, turn. (30)
      Row 5: Ch 3, 2 dc in same st, dc in next 14 sts, (2 dc, ch 2, 2 dc) in ch-2 sp, dc in next 14 sts, 3 dc in last st, turn. (38)
      Row 6: Ch 3, 2 dc in same st, dc in next 18 sts, (2 dc, ch 2, 2 dc) in ch-2 sp, dc in next 18 sts, 3 dc in last st, turn. (46)
      Row 7: Ch 3, 2 dc in same st, [dc in next 2 sts, popcorn in next st, dc in next st] 5 times, dc in next 2 sts, (2 dc, ch 2, 2 dc) in ch-2 sp, dc in next 2 sts, [dc in next st, popcorn in next st, dc in next 2 sts] 5 times, 3 dc in last st, turn. (54)
      Row 8: Ch 3, 2 dc in same st, dc in next 26 sts, (2 dc, ch 2, 2 dc) in ch-2 sp, dc in next 26 sts, 3 dc in last st, turn. (62)
      Row 9: Ch 3, 2 dc in same st, [ch 1, skip 1 st, dc in next st] 15 times, (2 dc, ch 2, 2 dc) in ch-2 sp, [dc in next st, ch 1, skip 1 st] 15 times, 3 dc in last st, turn. (40)
      Row 10: Ch 3, 2 dc in same st, dc in next 2 sts, [dc in next ch-1 sp, dc in next dc] 15 times, dc in next 2 sts, (2 dc, ch 2, 2 dc) in ch-2 sp, dc in next 2 sts, [dc in next dc, dc in next ch-1 sp] 15 times, dc in next 2 sts, 3 dc in last st, turn. (78)
      Row 11: With B, ch 3, 2 dc in same st, dc in next 38 sts, (2 dc, ch 2, 2 dc) in ch-2 sp, dc in next 38 sts, 3 dc in last st, turn. (86)
      Row 12: Ch 3, 2 dc in same st, dc in next 42 sts, (2 dc, ch 2, 2 dc) in ch-2 sp, dc in next 42 sts, 3 dc in last st, turn. (94)
      Row 13: Ch 3, 2 dc in same st, [dc in next 2 sts, popcorn in next st, dc in next st] 11 times, dc in next 2 sts, (2 dc, ch 2, 2 dc) in ch-2 sp, dc in next 2 sts, [dc in next st, popcorn in next st, dc in next 2 sts] 11 times, 3 dc in last st, turn. (102)
      Row 14: Ch 3, 2 dc in same st, dc in next 50 sts, (2 dc, ch 2, 2 dc) in ch-2 sp, dc in next 50 sts, 3 dc in last st, turn. (110)
      Row 15: With A, ch 3, 2 dc in same st, [ch 1, skip 1 st, dc in next st] 27 times, (2 dc, ch 2, 2 dc) in ch-2 sp, [dc in next st, ch 1, skip 1 st] 27 times, 3 dc in last st, turn. (64)
      Row 16: Ch 3, 2 dc in same st, dc in next 2 sts, [dc in next ch-1 sp, dc in next dc] 27 times, dc in next 2 sts, (2 dc, ch 2, 2 dc) in ch-2 sp, dc in next 2 sts, [dc in next dc, dc in next ch-1 sp] 27 times, dc in next 2 sts, 3 dc in last st, turn. (126)
      Row 17: With C, ch 3, 2 dc in same st, dc in next 62 sts, (2 dc, ch 2, 2 dc) in ch-2 sp, dc in next 62 sts, 3 dc in last st, turn. (134)
      Row 18: Ch 3, 2 dc in same st, [FPdc around next st, BPdc around next st] 33 times, (2 dc, ch 2, 2 dc) in ch-2 sp, [BPdc around next st, FPdc around next st] 33 times, 3 dc in last st, turn. (142)
      Row 19: Ch 3, 2 dc in same st, [FPdc around next st, BPdc around next st] 35 times, (2 dc, ch 2, 2 dc) in ch-2 sp, [BPdc around next st, FPdc around next st] 35 times, 3 dc in last st, turn. (150)
      Row 20: Ch 3, 2 dc in same st, dc in next 74 sts, (2 dc, ch 2, 2 dc) in ch-2 sp, dc in next 74 sts, 3 dc in last st, turn. (158)
      Row 21: With A, ch 3, 2 dc in same st, [ch 1, skip 1 st, dc in next st] 39 times, (2 dc, ch 2, 2 dc) in ch-2 sp, [dc in next st, ch 1, skip 1 st] 39 times, 3 dc in last st, turn. (88)
      Row 22: Ch 3, 2 dc in same st, dc in next 2 sts, [dc in next ch-1 sp, dc in next dc] 39 times, dc in next 2 sts, (2 dc, ch 2, 2 dc) in ch-2 sp, dc in next 2 sts, [dc in next dc, dc in next ch-1 sp] 39 times, dc in next 2 sts, 3 dc in last st, turn. (174)
      Row 23: With B, ch 3, 2 dc in same st, dc in next 86 sts, (2 dc, ch 2, 2 dc) in ch-2 sp, dc in next 86 sts, 3 dc in last st, turn. (182)
      Row 24: Ch 3, 2 dc in same st, dc in next 90 sts, (2 dc, ch 2, 2 dc) in ch-2 sp, dc in next 90 sts, 3 dc in last st, turn. (190)
      Row 25: Ch 3, 2 dc in same st, [dc in next 2 sts, popcorn in next st, dc in next st] 23 times, dc in next 2 sts, (2 dc, ch 2, 2 dc) in ch-2 sp, dc in next 2 sts, [dc in next st, popcorn in next st, dc in next 2 sts] 23 times, 3 dc in last st, turn. (198)
      Row 26: Ch 3, 2 dc in same st, dc in next 98 sts, (2 dc, ch 2, 2 dc) in ch-2 sp, dc in next 98 sts, 3 dc in last st, turn. (206)
      Row 27: With A, ch 3, 2 dc in same st, [ch 1, skip 1 st, dc in next st] 51 times, (2 dc, ch 2, 2 dc) in ch-2 sp, [dc in next st, ch 1, skip 1 st] 51 times, 3 dc in last st, turn. (112)
      Row 28: Ch 3, 2 dc in same st, dc in next 2 sts, [dc in next ch-1 sp, dc in next dc] 51 times, dc in next 2 sts, (2 dc, ch 2, 2 dc) in ch-2 sp, dc in next 2 sts, [dc in next dc, dc in next ch-1 sp] 51 times, dc in next 2 sts, 3 dc in last st, turn. (222)
      Row 29: With D, ch 3, 2 dc in same st, dc in next 110 sts, (2 dc, ch 2, 2 dc) in ch-2 sp, dc in next 110 sts, 3 dc in last st, turn. (230)
      Row 30: Ch 3, 2 dc in same st, dc in next 114 sts, (2 dc, ch 2, 2 dc) in ch-2 sp, dc in next 114 sts, 3 dc in last st, turn. (238)
      Row 31: Ch 3, 2 dc in same st, [dc in next 2 sts, popcorn in next st, dc in next st] 29 times, dc in next 2 sts, (2 dc, ch 2, 2 dc) in ch-2 sp, dc in next 2 sts, [dc in next st, popcorn in next st, dc in next 2 sts] 29 times, 3 dc in last st, turn. (246)
      Row 32: Ch 3, 2 dc in same st, dc in next 122 sts, (2 dc, ch 2, 2 dc) in ch-2 sp, dc in next 122 sts, 3 dc in last st, turn. (254)
      Row 33: Ch 3, 2 dc in same st, [ch 1, skip 1 st, dc in next st] 63 times, (2 dc, ch 2, 2 dc) in ch-2 sp, [dc in next st, ch 1, skip 1 st] 63 times, 3 dc in last st, turn. (136)
      Row 34: Ch 3, 2 dc in same st, dc in next 2 sts, [dc in next ch-1 sp, dc in next dc] 63 times, dc in next 2 sts, (2 dc, ch 2, 2 dc) in ch-2 sp, dc in next 2 sts, [dc in next dc, dc in next ch-1 sp] 63 times, dc in next 2 sts, 3 dc in last st, turn. (270)
      Row 35: Ch 1, sc in first st, [sc in next 2 sts, picot, sc in next st] 44 times, sc in next 2 sts, (2 sc, picot, 2 sc) in ch-2 sp, sc in next 2 sts, [sc in next st, picot, sc in next 2 sts] 44 times, sc in last st. (274)
finishing:
  - Soak the shawl and pin it out as a triangle, without flattening the popcorns. Leave it to dry.
view: { pose: worn, background: sky }
