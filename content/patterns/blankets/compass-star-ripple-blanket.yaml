title: Compass Star Ripple Blanket
description: An eight-pointed star ripples outwards from a brass-coloured centre in bands of night blue. Every round follows the same rule, with one more stitch on each slope.
difficulty: easy
access: pro
published: 2026-12-14
yarn: { weight: 5, fiber: acrylic }
hookMm: 8
colors: { A: mustard, B: cream, C: cornflower, D: navy }
notes:
  - The ch 2 at the start of a round does not count as a stitch. Join each round with a slip stitch in its first dc. From Rnd 3, that dc is the first stitch that you skip.
  - The 5 dc of each point go into the middle stitch of the point below. The two skipped stitches side by side make a valley.
pieces:
  - name: Blanket
    rows: |
      Rnd 1: With A, ch 2, 16 dc in a magic ring, join. (16)
      Rnd 2: Ch 2, [3 dc in next st, skip 1 st] 8 times, join. (24)
      Rnd 3: Ch 2, [skip 1 st, 5 dc in next st, skip 1 st] 8 times, join. (40)
      Rnd 4: Ch 2, [skip 1 st, dc 1, 5 dc in next st, dc 1, skip 1 st] 8 times, join. (56)
      Rnd 5: With B, ch 2, [skip 1 st, dc 2, 5 dc in next st, dc 2, skip 1 st] 8 times, join. (72)
      Rnd 6: Ch 2, [skip 1 st, dc 3, 5 dc in next st, dc 3, skip 1 st] 8 times, join. (88)
      Rnd 7: With C, ch 2, [skip 1 st, dc 4, 5 dc in next st, dc 4, skip 1 st] 8 times, join. (104)
      Rnd 8: Ch 2, [skip 1 st, dc 5, 5 dc in next st, dc 5, skip 1 st] 8 times, join. (120)
      Rnd 9: With D, ch 2, [skip 1 st, dc 6, 5 dc in next st, dc 6, skip 1 st] 8 times, join. (136)
      Rnd 10: Ch 2, [skip 1 st, dc 7, 5 dc in next st, dc 7, skip 1 st] 8 times, join. (152)
      Rnd 11: Ch 2, [skip 1 st, dc 8, 5 dc in next st, dc 8, skip 1 st] 8 times, join. (168)
      Rnd 12: With B, ch 2, [skip 1 st, dc 9, 5 dc in next st, dc 9, skip 1 st] 8 times, join. (184)
      Rnd 13: With A, ch 2, [skip 1 st, dc 10, 5 dc in next st, dc 10, skip 1 st] 8 times, join. (200)
      Rnd 14: Ch 2, [skip 1 st, dc 11, 5 dc in next st, dc 11, skip 1 st] 8 times, join. (216)
      Rnd 15: With B, ch 2, [skip 1 st, dc 12, 5 dc in next st, dc 12, skip 1 st] 8 times, join. (232)
      Rnd 16: With C, ch 2, [skip 1 st, dc 13, 5 dc in next st, dc 13, skip 1 st] 8 times, join. (248)
      Rnd 17: Ch 2, [skip 1 st, dc 14, 5 dc in next st, dc 14, skip 1 st] 8 times, join. (264)
      Rnd 18: Ch 2, [skip 1 st, dc 15, 5 dc in next st, dc 15, skip 1 st] 8 times, join. (280)
      Rnd 19: With D, ch 2, [skip 1 st, dc 16, 5 dc in next st, dc 16, skip 1 st] 8 times, join. (296)
      Rnd 20: Ch 2, [skip 1 st, dc 17, 5 dc in next st, dc 17, skip 1 st] 8 times, join. (312)
      Rnd 21: Ch 2, [skip 1 st, dc 18, 5 dc in next st, dc 18, skip 1 st] 8 times, join. (328)
      Rnd 22: Ch 2, [skip 1 st, dc 19, 5 dc in next st, dc 19, skip 1 st] 8 times, join. (344)
      Rnd 23: With B, ch 2, [skip 1 st, dc 20, 5 dc in next st, dc 20, skip 1 st] 8 times, join. (360)
      Rnd 24: With A, ch 2, [skip 1 st, dc 21, 5 dc in next st, dc 21, skip 1 st] 8 times, join. (376)
      Rnd 25: Ch 2, [skip 1 st, dc 22, 5 dc in next st, dc 22, skip 1 st] 8 times, join. (392)
      Rnd 26: With D, ch 2, [skip 1 st, dc 23, 5 dc in next st, dc 23, skip 1 st] 8 times, join. (408)
      Rnd 27: Ch 2, [skip 1 st, dc 24, 5 dc in next st, dc 24, skip 1 st] 8 times, join. (424)
      Rnd 28: Ch 2, [skip 1 st, dc 25, 5 dc in next st, dc 25, skip 1 st] 8 times, join. (440)
view: { pose: lying, zoom: 1.1, background: butter }
