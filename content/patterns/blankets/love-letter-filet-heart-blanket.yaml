title: Love Letter Filet Heart Blanket
description: Rows of solid hearts float on an open filet mesh inside a plain frame. Every row is written out, so you do not need to read a chart.
difficulty: intermediate
access: free
published: 2026-02-09
yarn: { weight: 3, fiber: cotton }
hookMm: 4
colors: { A: pink }
stitchMultiple: { multiple: 36, offset: 12 }
notes:
  - The ch 3 at the start of a row counts as a dc throughout. The last dc of each row goes into the top of it.
  - The totals count only dc. Keep the chains snug, so that the holes stay neat and the hearts stand out.
pieces:
  - name: Blanket
    rows: |
      With A, ch 192.
      Row 1 (RS): Dc in 4th ch from hook and in each ch across, turn. (190)
      Row 2: Ch 3, dc in next 3 dc, (ch 2, skip 2 dc, dc in next dc) 61 times, dc in next 3 dc, turn. (68 dc)
      Row 3: Ch 3, dc in next 3 dc, (ch 2, dc in next dc) 6 times, [2 dc in next ch-2 sp, dc in next dc, (ch 2, dc in next dc) 11 times] 4 times, 2 dc in next ch-2 sp, dc in next dc, (ch 2, dc in next dc) 6 times, dc in next 3 dc, turn. (78 dc)
      Row 4: Ch 3, dc in next 3 dc, (ch 2, dc in next dc) 5 times, [2 dc in next ch-2 sp, dc in next 4 dc, 2 dc in next ch-2 sp, dc in next dc, (ch 2, dc in next dc) 9 times] 4 times, 2 dc in next ch-2 sp, dc in next 4 dc, 2 dc in next ch-2 sp, dc in next dc, (ch 2, dc in next dc) 5 times, dc in next 3 dc, turn. (98 dc)
      Row 5: Ch 3, dc in next 3 dc, (ch 2, dc in next dc) 4 times, [2 dc in next ch-2 sp, dc in next 10 dc, 2 dc in next ch-2 sp, dc in next dc, (ch 2, dc in next dc) 7 times] 4 times, 2 dc in next ch-2 sp, dc in next 10 dc, 2 dc in next ch-2 sp, dc in next dc, (ch 2, dc in next dc) 4 times, dc in next 3 dc, turn. (118 dc)
      Row 6: Ch 3, dc in next 3 dc, (ch 2, dc in next dc) 3 times, [2 dc in next ch-2 sp, dc in next 16 dc, 2 dc in next ch-2 sp, dc in next dc, (ch 2, dc in next dc) 5 times] 4 times, 2 dc in next ch-2 sp, dc in next 16 dc, 2 dc in next ch-2 sp, dc in next dc, (ch 2, dc in next dc) 3 times, dc in next 3 dc, turn. (138 dc)
      Row 7: Ch 3, dc in next 3 dc, (ch 2, dc in next dc) 3 times, [dc in next 21 dc, (ch 2, dc in next dc) 5 times] 4 times, dc in next 21 dc, (ch 2, dc in next dc) 3 times, dc in next 3 dc, turn. (138 dc)
      Row 8: Ch 3, dc in next 3 dc, (ch 2, dc in next dc) twice, [2 dc in next ch-2 sp, dc in next 22 dc, 2 dc in next ch-2 sp, dc in next dc, (ch 2, dc in next dc) 3 times] 4 times, 2 dc in next ch-2 sp, dc in next 22 dc, 2 dc in next ch-2 sp, dc in next dc, (ch 2, dc in next dc) twice, dc in next 3 dc, turn. (158 dc)
      Row 9: Ch 3, dc in next 3 dc, (ch 2, dc in next dc) twice, [dc in next 27 dc, (ch 2, dc in next dc) 3 times] 4 times, dc in next 27 dc, (ch 2, dc in next dc) twice, dc in next 3 dc, turn. (158 dc)
      Row 10: Ch 3, dc in next 3 dc, (ch 2, dc in next dc) twice, [dc in next 27 dc, (ch 2, dc in next dc) 3 times] 4 times, dc in next 27 dc, (ch 2, dc in next dc) twice, dc in next 3 dc, turn. (158 dc)
      Row 11: Ch 3, dc in next 3 dc, (ch 2, dc in next dc) twice, [dc in next 12 dc, ch 2, skip 2 dc, dc in next 13 dc, (ch 2, dc in next dc) 3 times] 4 times, dc in next 12 dc, ch 2, skip 2 dc, dc in next 13 dc, (ch 2, dc in next dc) twice, dc in next 3 dc, turn. (148 dc)
      Row 12: Ch 3, dc in next 3 dc, (ch 2, dc in next dc) twice, [ch 2, skip 2 dc, dc in next 7 dc, ch 2, skip 2 dc, dc in next dc, ch 2, dc in next dc, ch 2, skip 2 dc, dc in next 7 dc, ch 2, skip 2 dc, dc in next dc, (ch 2, dc in next dc) 3 times] 4 times, ch 2, skip 2 dc, dc in next 7 dc, ch 2, skip 2 dc, dc in next dc, ch 2, dc in next dc, ch 2, skip 2 dc, dc in next 7 dc, ch 2, skip 2 dc, dc in next dc, (ch 2, dc in next dc) twice, dc in next 3 dc, turn. (108 dc)
      Row 13: Ch 3, dc in next 3 dc, (ch 2, dc in next dc) 3 times, [(ch 2, skip 2 dc, dc in next dc) twice, (ch 2, dc in next dc) 3 times, (ch 2, skip 2 dc, dc in next dc) twice, (ch 2, dc in next dc) 5 times] 4 times, (ch 2, skip 2 dc, dc in next dc) twice, (ch 2, dc in next dc) 3 times, (ch 2, skip 2 dc, dc in next dc) twice, (ch 2, dc in next dc) 3 times, dc in next 3 dc, turn. (68 dc)
      Row 14: Ch 3, dc in next 3 dc, (ch 2, dc in next dc) 61 times, dc in next 3 dc, turn. (68 dc)
      Rows 15-110: Repeat Rows 3-14. (68 dc)
      Row 111: Ch 3, dc in each st and ch across. (190)
finishing:
  - Dampen the blanket, pin it out with straight sides to open the mesh, and leave it to dry.
view: { pose: lying, zoom: 1.6, elevation: 58, azimuth: 22, background: sky }
