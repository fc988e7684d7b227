title: Peacock Half-Moon Shawl
description: Arcs of golden clusters, popcorns and puffs spread across a half circle of blues and greens. Open trebles lighten it, and picot-tipped fans make the edge.
difficulty: advanced
access: pro
published: 2026-08-24
yarn: { weight: 3, fiber: merino-silk }
hookMm: 5
colors: { A: navy, B: mustard, C: teal, D: turquoise }
notes:
  - The chains at the start of a row do not count as a stitch. The totals leave out chains and picots.
  - Odd rows are the right side, and all the raised stitches fall on them. After an open row, work only into the spaces, apart from the first and last stitch.
pieces:
  - name: Shawl
    rows: |
      Row 1: With A, ch 2, 7 dc in a magic ring, turn. (7)
      Row 2: Ch 2, dc in first st, 2 dc in each of next 6 sts, turn. (13)
      Row 3: Ch 2, dc in first st, [2 dc in next st, dc in next st] 6 times, turn. (19)
      Row 4: Ch 2, dc in first st, [2 dc in next st, dc in next 2 sts] 6 times, turn. (25)
      Row 5: Ch 2, dc in first st, [2 dc in next st, dc in next 3 sts] 6 times, turn. (31)
      Row 6: Ch 2, dc in first st, [2 dc in next st, dc in next 4 sts] 6 times, turn. (37)
      Row 7: Ch 2, dc in first st, [2 dc in next st, dc in next 5 sts] 6 times, turn. (43)
      Row 8: Ch 2, dc in first st, [2 dc in next st, dc in next 6 sts] 6 times, turn. (49)
      Row 9: With B, ch 2, dc in first st, [ch 2, skip 1 st, cluster in next st] 23 times, ch 2, skip 1 st, dc in last st, turn. (25)
      Row 10: With A, ch 2, dc in first st, [2 dc in next ch-2 sp, 3 dc in next ch-2 sp] 11 times, (2 dc in next ch-2 sp) twice, dc in last st, turn. (61)
      Row 11: Ch 2, dc in first st, [2 dc in next st, dc in next 9 sts] 6 times, turn. (67)
      Row 12: Ch 2, dc in first st, [2 dc in next st, dc in next 10 sts] 6 times, turn. (73)
      Row 13: With C, ch 3, tr in first st, [ch 1, skip 1 st, tr in next st] 36 times, turn. (37)
      Row 14: Ch 2, dc in first st, [(2 dc in next ch-1 sp) twice, 3 dc in next ch-1 sp] 11 times, (2 dc in next ch-1 sp) 3 times, dc in last st, turn. (85)
      Row 15: Ch 2, dc in first st, [2 dc in next st, dc in next 13 sts] 6 times, turn. (91)
      Row 16: Ch 2, dc in first st, [2 dc in next st, dc in next 14 sts] 6 times, turn. (97)
      Row 17: With B, ch 2, dc in first st, [ch 2, skip 1 st, popcorn in next st] 47 times, ch 2, skip 1 st, dc in last st, turn. (49)
      Row 18: With C, ch 2, dc in first st, [(2 dc in next ch-2 sp) 3 times, 3 dc in next ch-2 sp] 11 times, (2 dc in next ch-2 sp) 4 times, dc in last st, turn. (109)
      Row 19: Ch 2, dc in first st, [2 dc in next st, dc in next 17 sts] 6 times, turn. (115)
      Row 20: Ch 2, dc in first st, [2 dc in next st, dc in next 18 sts] 6 times, turn. (121)
      Row 21: With D, ch 3, tr in first st, [ch 1, skip 1 st, tr in next st] 60 times, turn. (61)
      Row 22: Ch 2, dc in first st, [(2 dc in next ch-1 sp) 4 times, 3 dc in next ch-1 sp] 11 times, (2 dc in next ch-1 sp) 5 times, dc in last st, turn. (133)
      Row 23: Ch 2, dc in first st, [2 dc in next st, dc in next 21 sts] 6 times, turn. (139)
      Row 24: Ch 2, dc in first st, [2 dc in next st, dc in next 22 sts] 6 times, turn. (145)
      Row 25: With B, ch 2, dc in first st, [ch 2, skip 1 st, puff in next st] 71 times, ch 2, skip 1 st, dc in last st, turn. (73)
      Row 26: With D, ch 2, dc in first st, [(2 dc in next ch-2 sp) 5 times, 3 dc in next ch-2 sp] 11 times, (2 dc in next ch-2 sp) 6 times, dc in last st, turn. (157)
      Row 27: Ch 2, dc in first st, [2 dc in next st, dc in next 25 sts] 6 times, turn. (163)
      Row 28: Ch 2, dc in first st, [2 dc in next st, dc in next 26 sts] 6 times, turn. (169)
      Row 29: With C, ch 3, tr in first st, [ch 1, skip 1 st, tr in next st] 84 times, turn. (85)
      Row 30: Ch 2, dc in first st, [(2 dc in next ch-1 sp) 6 times, 3 dc in next ch-1 sp] 11 times, (2 dc in next ch-1 sp) 7 times, dc in last st, turn. (181)
      Row 31: Ch 2, dc in first st, [2 dc in next st, dc in next 29 sts] 6 times, turn. (187)
      Row 32: Ch 2, dc in first st, [2 dc in next st, dc in next 30 sts] 6 times, turn. (193)
      Row 33: With B, ch 2, dc in first st, [ch 2, skip 1 st, cluster in next st] 95 times, ch 2, skip 1 st, dc in last st, turn. (97)
      Row 34: With C, ch 2, dc in first st, [(2 dc in next ch-2 sp) 7 times, 3 dc in next ch-2 sp] 11 times, (2 dc in next ch-2 sp) 8 times, dc in last st, turn. (205)
      Row 35: Ch 2, dc in first st, [2 dc in next st, dc in next 33 sts] 6 times, turn. (211)
      Row 36: Ch 2, dc in first st, [2 dc in next st, dc in next 34 sts] 6 times, turn. (217)
      Row 37: With A, ch 3, tr in first st, [ch 1, skip 1 st, tr in next st] 108 times, turn. (109)
      Row 38: Ch 2, dc in first st, [(2 dc in next ch-1 sp) 8 times, 3 dc in next ch-1 sp] 11 times, (2 dc in next ch-1 sp) 9 times, dc in last st, turn. (229)
      Row 39: Ch 2, dc in first st, [2 dc in next st, dc in next 37 sts] 6 times, turn. (235)
      Row 40: Ch 2, dc in first st, [2 dc in next st, dc in next 38 sts] 6 times, turn. (241)
      Row 41: With B, ch 2, dc in first st, [ch 2, skip 1 st, popcorn in next st] 119 times, ch 2, skip 1 st, dc in last st, turn. (121)
      Row 42: With A, ch 2, dc in first st, [(2 dc in next ch-2 sp) 9 times, 3 dc in next ch-2 sp] 11 times, (2 dc in next ch-2 sp) 10 times, dc in last st, turn. (253)
      Row 43: Ch 2, dc in first st, [2 dc in next st, dc in next 41 sts] 6 times, turn. (259)
      Row 44: Ch 2, dc in first st, [2 dc in next st, dc in next 42 sts] 6 times, turn. (265)
      Row 45: With D, ch 1, sc in first st, [skip 2 sts, (3 dc, picot, 3 dc) in next st, skip 2 sts, sc in next st] 44 times. (309)
    direction: [-0.1, 1, 0]
finishing:
  - Soak the shawl, pin the top edge straight and draw out each picot to a point. Leave it to dry.
view: { pose: lying, azimuth: 150, elevation: 70, zoom: 1.1, background: cream }
