title: Orangery Pineapple Lace Stole
description: Four columns of pineapples, each rising from a fan of trebles and a row of popcorns, run between lines of shells. It is a formal stole for a wedding or an evening out.
difficulty: advanced
access: pro
published: 2026-06-15
yarn: { weight: 1, fiber: merino-silk }
hookMm: 3.5
colors: { A: sunflower }
stitchMultiple: { multiple: 20, offset: 8 }
notes:
  - The ch 3 at the start of a row counts as a dc throughout. Skip the stitch at its base unless told otherwise, and work the last stitch of each row into the top of the ch 3 below.
  - Work only into the space that a row names, and pass over all the others. The ch-3 spaces belong to the pineapples and the ch-1 spaces to the shells. The totals leave out chain spaces.
  - Row 4 is the right side. The repeat has seven rows, so every second popcorn row is worked from the wrong side. On those rows, push the popcorns away from you as you close them.
pieces:
  - name: Stole
    rows: |
      With A, ch 88.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (87)
      Row 2: Ch 3, skip 2 sts, (2 dc, ch 1, 2 dc) in next st, [ch 7, skip 9 sts, (dc, ch 4, dc) in next st, ch 7, skip 9 sts, (2 dc, ch 1, 2 dc) in next st] 4 times, skip 2 sts, dc in last st, turn. (30)
      Row 3: Ch 3, (2 dc, ch 1, 2 dc) in next ch-1 sp, [ch 2, 11 tr in next ch-4 sp, ch 2, (2 dc, ch 1, 2 dc) in next ch-1 sp] 4 times, dc in last st, turn. (66)
      Row 4: Ch 3, (2 dc, ch 1, 2 dc) in next ch-1 sp, [ch 2, popcorn in next tr, (ch 3, skip 1 st, popcorn in next tr) 5 times, ch 2, (2 dc, ch 1, 2 dc) in next ch-1 sp] 4 times, dc in last st, turn. (46)
      Row 5: Ch 3, (2 dc, ch 1, 2 dc) in next ch-1 sp, [ch 2, sc in next ch-3 sp, (ch 3, sc in next ch-3 sp) 4 times, ch 2, (2 dc, ch 1, 2 dc) in next ch-1 sp] 4 times, dc in last st, turn. (42)
      Row 6: Ch 3, (2 dc, ch 1, 2 dc) in next ch-1 sp, [ch 4, sc in next ch-3 sp, (ch 3, sc in next ch-3 sp) 3 times, ch 4, (2 dc, ch 1, 2 dc) in next ch-1 sp] 4 times, dc in last st, turn. (38)
      Row 7: Ch 3, (2 dc, ch 1, 2 dc) in next ch-1 sp, [ch 5, sc in next ch-3 sp, (ch 3, sc in next ch-3 sp) twice, ch 5, (2 dc, ch 1, 2 dc) in next ch-1 sp] 4 times, dc in last st, turn. (34)
      Row 8: Ch 3, (2 dc, ch 1, 2 dc) in next ch-1 sp, [ch 6, sc in next ch-3 sp, ch 3, sc in next ch-3 sp, ch 6, (2 dc, ch 1, 2 dc) in next ch-1 sp] 4 times, dc in last st, turn. (30)
      Row 9: Ch 3, (2 dc, ch 1, 2 dc) in next ch-1 sp, [ch 7, (dc, ch 4, dc) in next ch-3 sp, ch 7, (2 dc, ch 1, 2 dc) in next ch-1 sp] 4 times, dc in last st, turn. (30)
      Rows 10-177: Repeat Rows 3-9. (30)
      Rows 178-183: Repeat Rows 3-8. (30)
      Row 184: Ch 3, (2 dc, ch 1, 2 dc) in next ch-1 sp, [ch 7, sc in next ch-3 sp, ch 7, (2 dc, ch 1, 2 dc) in next ch-1 sp] 4 times, dc in last st, turn. (26)
finishing:
  - Soak the stole and pin it out with the lines of shells straight and each pineapple spread wide. Leave it until it is quite dry.
view: { pose: rolled, zoom: 1.08, background: sky }
