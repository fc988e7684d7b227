title: Half-Moon Rainbow Mat
description: A semicircular mat in six earthy rainbow bands, to lie beside a bath or a bed. It is worked back and forth in double crochet, with six increases on every row.
difficulty: beginner
access: free
published: 2026-09-07
yarn: { weight: 6, fiber: cotton }
hookMm: 7
colors: { A: cream, B: teal, C: sage, D: mustard, E: apricot, F: terracotta }
notions: [Non-slip rug underlay]
notes:
  - The ch 2 at the start of a row does not count as a stitch, so put the first dc in the very first stitch.
  - To change colour, finish the last dc of a row by pulling the new yarn through its last two loops.
  - To make a magic ring, wrap the yarn around two fingers, pull a loop up through the circle and work the first stitches over both the circle and the tail. Pull the tail to close the hole.
pieces:
  - name: Mat
    rows: |
      Row 1: With A, ch 2, 6 dc in a magic ring, turn. (6)
      Row 2: Ch 2, 2 dc in each st across, turn. (12)
      Row 3: Ch 2, [2 dc in next st, dc] 6 times, turn. (18)
      Row 4: With B, ch 2, [2 dc in next st, dc 2] 6 times, turn. (24)
      Row 5: Ch 2, [dc, 2 dc in next st, dc 2] 6 times, turn. (30)
      Row 6: Ch 2, [dc 2, 2 dc in next st, dc 2] 6 times, turn. (36)
      Row 7: With C, ch 2, [2 dc in next st, dc 5] 6 times, turn. (42)
      Row 8: Ch 2, [2 dc in next st, dc 6] 6 times, turn. (48)
      Row 9: Ch 2, [dc 3, 2 dc in next st, dc 4] 6 times, turn. (54)
      Row 10: With D, ch 2, [dc 4, 2 dc in next st, dc 4] 6 times, turn. (60)
      Row 11: Ch 2, [2 dc in next st, dc 9] 6 times, turn. (66)
      Row 12: Ch 2, [2 dc in next st, dc 10] 6 times, turn. (72)
      Row 13: With E, ch 2, [dc 5, 2 dc in next st, dc 6] 6 times, turn. (78)
      Row 14: Ch 2, [dc 6, 2 dc in next st, dc 6] 6 times, turn. (84)
      Row 15: Ch 2, [2 dc in next st, dc 13] 6 times, turn. (90)
      Row 16: With F, ch 2, [2 dc in next st, dc 14] 6 times, turn. (96)
      Row 17: Ch 2, [dc 7, 2 dc in next st, dc 8] 6 times, turn. (102)
      Row 18: Ch 2, [dc 8, 2 dc in next st, dc 8] 6 times. (108)
finishing:
  - Dampen the mat, pull the flat edge straight and leave it to dry. Use it on the underlay.
view: { pose: lying, background: cream }
