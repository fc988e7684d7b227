title: Porch Chequer Mesh Throw
description: Solid and open squares alternate like a draughts board in this light cotton throw. It uses only chains and double crochet, and is a gentle way into filet work.
difficulty: beginner
access: pro
published: 2026-05-25
yarn: { weight: 4, fiber: cotton }
hookMm: 5.5
colors: { A: { name: Duck egg, hex: '#a8cfc8' } }
stitchMultiple: { multiple: 18, offset: 0 }
notes:
  - The ch 3 at the start of a row counts as a dc throughout, so do not work into the stitch at its foot. The last dc of each row goes into the top of it.
  - To work in a ch-2 space, put the hook through the hole and make the stitches around the chain. The totals count only dc.
pieces:
  - name: Throw
    rows: |
      With A, ch 162.
      Row 1 (RS): Dc in 4th ch from hook and in each ch across, turn. (160)
      Row 2: Ch 3, dc in next 3 dc, [(ch 2, skip 2 dc, dc in next dc) 3 times, dc in next 9 dc] 8 times, (ch 2, skip 2 dc, dc in next dc) 3 times, dc in next 3 dc, turn. (106 dc)
      Row 3: Ch 3, dc in next 3 dc, [(ch 2, dc in next dc) 3 times, dc in next 9 dc] 8 times, (ch 2, dc in next dc) 3 times, dc in next 3 dc, turn. (106 dc)
      Rows 4-5: Repeat Row 3. (106 dc)
      Row 6: Ch 3, dc in next 3 dc, [(2 dc in next ch-2 sp, dc in next dc) 3 times, (ch 2, skip 2 dc, dc in next dc) 3 times] 8 times, (2 dc in next ch-2 sp, dc in next dc) 3 times, dc in next 3 dc, turn. (112 dc)
      Row 7: Ch 3, dc in next 12 dc, [(ch 2, dc in next dc) 3 times, dc in next 9 dc] 7 times, (ch 2, dc in next dc) 3 times, dc in next 12 dc, turn. (112 dc)
      Rows 8-9: Repeat Row 7. (112 dc)
      Row 10: Ch 3, dc in next 3 dc, [(ch 2, skip 2 dc, dc in next dc) 3 times, (2 dc in next ch-2 sp, dc in next dc) 3 times] 8 times, (ch 2, skip 2 dc, dc in next dc) 3 times, dc in next 3 dc, turn. (106 dc)
      Rows 11-98: Repeat Rows 3-10. (106 dc)
      Rows 99-101: Repeat Row 3. (106 dc)
      Row 102: Ch 3, dc in each st and ch across. (160)
view: { pose: draped, elevation: 72, zoom: 0.9, background: peach }
