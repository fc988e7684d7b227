title: Reading Nook Giant Hexagon Blanket
description: A single large hexagon grows from the middle in thick yarn and woodland colours. Every fifth round is a cream line of popcorns, and there is nothing to sew.
difficulty: easy
access: pro
published: 2026-11-30
yarn: { weight: 6, fiber: wool-blend }
hookMm: 9
colors: { A: terracotta, B: cream, C: sage, D: forest }
notes:
  - The ch 2 at the start of a round does not count as a stitch. Join each round with a slip stitch in its first stitch, and do not turn.
  - Mark the middle dc of each of the six corners, and move the markers up as you go. The next 3 dc always go into a marked stitch.
pieces:
  - name: Blanket
    rows: |
      Rnd 1: With A, ch 2, 12 dc in a magic ring, join. (12)
      Rnd 2: Ch 2, [dc 1, 3 dc in next st] 6 times, join. (24)
      Rnd 3: Ch 2, [dc 2, 3 dc in next st, dc 1] 6 times, join. (36)
      Rnd 4: Ch 2, [dc 3, 3 dc in next st, dc 2] 6 times, join. (48)
      Rnd 5: With B, ch 2, [popcorn in next st, dc 2, popcorn in next st, 3 dc in next st, popcorn in next st, dc 2] 6 times, join. (60)
      Rnd 6: With A, ch 2, [dc 5, 3 dc in next st, dc 4] 6 times, join. (72)
      Rnd 7: With C, ch 2, [dc 6, 3 dc in next st, dc 5] 6 times, join. (84)
      Rnd 8: Ch 2, [dc 7, 3 dc in next st, dc 6] 6 times, join. (96)
      Rnd 9: Ch 2, [dc 8, 3 dc in next st, dc 7] 6 times, join. (108)
      Rnd 10: With B, ch 2, [(popcorn in next st, dc 2) 3 times, 3 dc in next st, (dc 2, popcorn in next st) twice, dc 2] 6 times, join. (120)
      Rnd 11: With C, ch 2, [dc 10, 3 dc in next st, dc 9] 6 times, join. (132)
      Rnd 12: With D, ch 2, [dc 11, 3 dc in next st, dc 10] 6 times, join. (144)
      Rnd 13: Ch 2, [dc 12, 3 dc in next st, dc 11] 6 times, join. (156)
      Rnd 14: Ch 2, [dc 13, 3 dc in next st, dc 12] 6 times, join. (168)
      Rnd 15: With B, ch 2, [(popcorn in next st, dc 2) 4 times, popcorn in next st, dc 1, 3 dc in next st, dc 1, (popcorn in next st, dc 2) 4 times] 6 times, join. (180)
      Rnd 16: With D, ch 2, [dc 15, 3 dc in next st, dc 14] 6 times, join. (192)
      Rnd 17: With A, ch 2, [dc 16, 3 dc in next st, dc 15] 6 times, join. (204)
      Rnd 18: Ch 2, [dc 17, 3 dc in next st, dc 16] 6 times, join. (216)
      Rnd 19: Ch 2, [dc 18, 3 dc in next st, dc 17] 6 times, join. (228)
      Rnd 20: With B, ch 2, [(popcorn in next st, dc 2) 6 times, popcorn in next st, 3 dc in next st, (popcorn in next st, dc 2) 6 times] 6 times, join. (240)
      Rnd 21: With A, ch 2, [dc 20, 3 dc in next st, dc 19] 6 times, join. (252)
      Rnd 22: With C, ch 2, [dc 21, 3 dc in next st, dc 20] 6 times, join. (264)
      Rnd 23: Ch 2, [dc 22, 3 dc in next st, dc 21] 6 times, join. (276)
      Rnd 24: Ch 2, [dc 23, 3 dc in next st, dc 22] 6 times, join. (288)
      Rnd 25: With B, ch 2, [(popcorn in next st, dc 2) 8 times, 3 dc in next st, (dc 2, popcorn in next st) 7 times, dc 2] 6 times, join. (300)
      Rnd 26: With C, ch 2, [dc 25, 3 dc in next st, dc 24] 6 times, join. (312)
      Rnd 27: Ch 2, [dc 26, 3 dc in next st, dc 25] 6 times, join. (324)
view: { pose: lying, zoom: 1.1, azimuth: 12, background: sky }
