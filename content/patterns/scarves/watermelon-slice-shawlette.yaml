title: Watermelon Slice Shawlette
description: A half circle of pink with puffy pips and a green rind, to go around a child’s shoulders on a summer evening. It grows outwards from the middle of the straight edge.
difficulty: easy
access: free
published: 2026-07-13
yarn: { weight: 4, fiber: cotton }
hookMm: 5.5
colors: { A: coral, B: white, C: lime, D: green, E: black }
notes:
  - The ch 2 at the start of a row does not count as a stitch.
  - Every row gains six stitches. In the three pip rows, crochet over E between the puffs, and change colour on the last yarn over of the stitch before.
  - This is for a child of school age. Take it off for sleep and for climbing.
pieces:
  - name: Shawlette
    rows: |
      Row 1: With A, ch 2, 6 dc in a magic ring, turn. (6)
      Row 2: Ch 2, 2 dc in each st across, turn. (12)
      Row 3: Ch 2, [dc in next st, 2 dc in next st] 6 times, turn. (18)
      Row 4: Ch 2, [dc in next st, 2 dc in next st, dc in next st] 6 times, turn. (24)
      Row 5: Ch 2, [dc in next 3 sts, 2 dc in next st] 6 times, turn. (30)
      Row 6: Ch 2, [dc in next 2 sts, 2 dc in next st, dc in next 2 sts] 6 times, turn. (36)
      Row 7: Ch 2, [dc in next 5 sts, 2 dc in next st] 6 times, turn. (42)
      Row 8: Ch 2, [dc 3 in A, puff in next st in E, dc 2 in A, 2 dc in next st in A] 6 times, turn. (48)
      Row 9: With A, ch 2, [dc in next 7 sts, 2 dc in next st] 6 times, turn. (54)
      Row 10: Ch 2, [dc in next 4 sts, 2 dc in next st, dc in next 4 sts] 6 times, turn. (60)
      Row 11: Ch 2, [dc in next 9 sts, 2 dc in next st] 6 times, turn. (66)
      Row 12: Ch 2, [dc in next 5 sts, 2 dc in next st, dc in next 5 sts] 6 times, turn. (72)
      Row 13: Ch 2, [dc 2 in A, puff in next st in E, dc 5 in A, puff in next st in E, dc 2 in A, 2 dc in next st in A] 6 times, turn. (78)
      Row 14: With A, ch 2, [dc in next 6 sts, 2 dc in next st, dc in next 6 sts] 6 times, turn. (84)
      Row 15: Ch 2, [dc in next 13 sts, 2 dc in next st] 6 times, turn. (90)
      Row 16: Ch 2, [dc in next 7 sts, 2 dc in next st, dc in next 7 sts] 6 times, turn. (96)
      Row 17: Ch 2, [dc in next 15 sts, 2 dc in next st] 6 times, turn. (102)
      Row 18: Ch 2, [dc 4 in A, puff in next st in E, dc 8 in A, puff in next st in E, dc 2 in A, 2 dc in next st in A] 6 times, turn. (108)
      Row 19: With A, ch 2, [dc in next 17 sts, 2 dc in next st] 6 times, turn. (114)
      Row 20: Ch 2, [dc in next 9 sts, 2 dc in next st, dc in next 9 sts] 6 times, turn. (120)
      Row 21: Ch 2, [dc in next 19 sts, 2 dc in next st] 6 times, turn. (126)
      Row 22: With B, ch 2, [dc in next 10 sts, 2 dc in next st, dc in next 10 sts] 6 times, turn. (132)
      Row 23: With C, ch 2, [dc in next 21 sts, 2 dc in next st] 6 times, turn. (138)
      Row 24: With D, ch 2, [dc in next 11 sts, 2 dc in next st, dc in next 11 sts] 6 times, turn. (144)
      Row 25: Ch 2, [dc in next 23 sts, 2 dc in next st] 6 times, turn. (150)
      Row 26: Ch 2, [dc in next 12 sts, 2 dc in next st, dc in next 12 sts] 6 times, turn. (156)
    direction: [-0.2, -1, 0]
view: { pose: lying, background: butter }
