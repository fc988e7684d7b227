title: Twinkle Star Baby Blanket
description: A five-pointed star that grows from a golden centre through bands of dusk blue. The points are solid groups of stitches instead of chain spaces, which keeps the gaps small.
difficulty: easy
access: free
published: 2026-02-09
yarn: { weight: 4, fiber: acrylic }
hookMm: 5
colors: { A: sunflower, B: cream, C: sky, D: denim }
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - The group of 5 or 7 dc always goes in the middle stitch of the group below. Two skipped stitches side by side make each valley; work snugly there.
  - For safe sleep, lay a baby on their back in a clear cot, with no loose bedding for the first year. Use this blanket while you are watching, and keep it away from the face.
pieces:
  - name: Blanket
    rows: |
      Rnd 1: With A, ch 2, 15 dc in a magic ring, join. (15)
      Rnd 2: Ch 2, [dc, 5 dc in next st, dc] 5 times, join. (35)
      Rnd 3: Ch 2, [skip 1 st, dc 2, 5 dc in next st, dc 2, skip 1 st] 5 times, join. (45)
      Rnd 4: Ch 2, [skip 1 st, dc 3, 7 dc in next st, dc 3, skip 1 st] 5 times, join. (65)
      Rnd 5: Ch 2, [skip 1 st, dc 5, 7 dc in next st, dc 5, skip 1 st] 5 times, join. (85)
      Rnd 6: Ch 2, [skip 1 st, dc 7, 5 dc in next st, dc 7, skip 1 st] 5 times, join. (95)
      Rnd 7: Ch 2, [skip 1 st, dc 8, 7 dc in next st, dc 8, skip 1 st] 5 times, join. (115)
      Rnd 8: With B, ch 2, [skip 1 st, dc 10, 7 dc in next st, dc 10, skip 1 st] 5 times, join. (135)
      Rnd 9: Ch 2, [skip 1 st, dc 12, 5 dc in next st, dc 12, skip 1 st] 5 times, join. (145)
      Rnd 10: Ch 2, [skip 1 st, dc 13, 7 dc in next st, dc 13, skip 1 st] 5 times, join. (165)
      Rnd 11: With C, ch 2, [skip 1 st, dc 15, 7 dc in next st, dc 15, skip 1 st] 5 times, join. (185)
      Rnd 12: Ch 2, [skip 1 st, dc 17, 5 dc in next st, dc 17, skip 1 st] 5 times, join. (195)
      Rnd 13: Ch 2, [skip 1 st, dc 18, 7 dc in next st, dc 18, skip 1 st] 5 times, join. (215)
      Rnd 14: Ch 2, [skip 1 st, dc 20, 7 dc in next st, dc 20, skip 1 st] 5 times, join. (235)
      Rnd 15: With B, ch 2, [skip 1 st, dc 22, 5 dc in next st, dc 22, skip 1 st] 5 times, join. (245)
      Rnd 16: With D, ch 2, [skip 1 st, dc 23, 7 dc in next st, dc 23, skip 1 st] 5 times, join. (265)
      Rnd 17: Ch 2, [skip 1 st, dc 25, 7 dc in next st, dc 25, skip 1 st] 5 times, join. (285)
      Rnd 18: Ch 2, [skip 1 st, dc 27, 5 dc in next st, dc 27, skip 1 st] 5 times, join. (295)
      Rnd 19: Ch 2, [skip 1 st, dc 28, 7 dc in next st, dc 28, skip 1 st] 5 times, join. (315)
      Rnd 20: With B, ch 2, [skip 1 st, dc 30, 7 dc in next st, dc 30, skip 1 st] 5 times, join. (335)
      Rnd 21: With A, ch 2, [skip 1 st, dc 32, 5 dc in next st, dc 32, skip 1 st] 5 times, join. (345)
      Rnd 22: Ch 2, [skip 1 st, dc 33, 7 dc in next st, dc 33, skip 1 st] 5 times, join. (365)
finishing:
  - Dampen the blanket, pin out the five points and leave it to dry.
view: { pose: lying, background: lilac }
