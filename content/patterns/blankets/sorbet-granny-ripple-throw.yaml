title: Sorbet Granny Ripple Throw
description: Granny groups climb and fall in wide zigzags of raspberry, peach and vanilla. After the set-up rows you work into spaces, with no long runs of stitches to count.
difficulty: easy
access: pro
published: 2026-07-06
yarn: { weight: 4, fiber: cotton-acrylic }
hookMm: 5.5
colors: { A: raspberry, B: coral, C: peach, D: cream }
stitchMultiple: { multiple: 29, offset: 3 }
notes:
  - The ch 3 at the start of a row counts as a dc throughout.
  - There is no chain between the two groups at the bottom of a valley. On the next row, pass over both of them.
  - Work the last dc of each row into the top of the ch 3 below. Change colour on its last yarn over, and cut the old yarn.
pieces:
  - name: Throw
    rows: |
      With A, ch 206.
      Row 1 (RS): Sc in 2nd ch from hook and in each ch across, turn. (205)
      Row 2: Ch 3, [skip 2 sts, (3 dc in next st, ch 1, skip 3 sts) 3 times, (3 dc, ch 2, 3 dc) in next st, (ch 1, skip 3 sts, 3 dc in next st) 3 times, skip 2 sts] 7 times, dc in last st, turn. (170 dc)
      Row 3: Ch 3, [(3 dc in next ch-1 sp, ch 1) 3 times, (3 dc, ch 2, 3 dc) in next ch-2 sp, (ch 1, 3 dc in next ch-1 sp) 3 times] 7 times, dc in last st, turn. (170 dc)
      Rows 4-5: With B, repeat Row 3. (170 dc)
      Rows 6-7: With C, repeat Row 3. (170 dc)
      Rows 8-9: With D, repeat Row 3. (170 dc)
      Rows 10-11: With A, repeat Row 3. (170 dc)
      Rows 12-75: Repeat Rows 4-11. (170 dc)
view: { pose: draped, background: sage }
