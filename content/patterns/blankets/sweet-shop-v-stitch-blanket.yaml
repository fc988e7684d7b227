title: Sweet Shop V-Stitch Blanket
description: Little Vs nest inside each other in single rows of sherbet colour. The fabric is light and open, and nearly every stitch goes into a space.
difficulty: beginner
access: free
published: 2026-03-16
yarn: { weight: 4, fiber: acrylic }
hookMm: 6
colors: { A: raspberry, B: white, C: apricot, D: turquoise, E: lavender }
stitchMultiple: { multiple: 3, offset: 0 }
notes:
  - The ch 3 at the start of a row counts as a dc throughout. Work the last dc of the next row in the top of it.
  - Each (dc, ch 1, dc) is one V. To work in its ch-1 space, put the hook through the gap under the chain.
  - Change colour on the last yarn over of each row, and weave in the ends every few rows so that they do not pile up.
pieces:
  - name: Blanket
    rows: |
      With A, ch 123.
      Row 1 (RS): Sc in 2nd ch from hook and in each ch across, turn. (122)
      Row 2: Ch 3, [skip 1 st, (dc, ch 1, dc) in next st, skip 1 st] 40 times, dc in last st, turn. (82 dc)
      Row 3: With B, ch 3, (dc, ch 1, dc) in each ch-1 sp across, dc in last st, turn. (82 dc)
      Row 4: With C, repeat Row 3. (82 dc)
      Row 5: With B, repeat Row 3. (82 dc)
      Row 6: With D, repeat Row 3. (82 dc)
      Row 7: With B, repeat Row 3. (82 dc)
      Row 8: With E, repeat Row 3. (82 dc)
      Row 9: With B, repeat Row 3. (82 dc)
      Row 10: With A, repeat Row 3. (82 dc)
      Rows 11-82: Repeat Rows 3-10. (82 dc)
      Row 83: Ch 1, sc in each st and ch across. (122)
view: { pose: draped, zoom: 1.3, background: butter }
