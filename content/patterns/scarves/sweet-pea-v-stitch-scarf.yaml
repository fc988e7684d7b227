title: Sweet Pea V-Stitch Scarf
description: Little Vs stack one inside the next to make a light scarf in cottage-garden pastels. It is a gentle first piece of lace, with one row to learn.
difficulty: beginner
access: pro
published: 2026-04-06
yarn: { weight: 3, fiber: cotton-bamboo }
hookMm: 5
colors: { A: violet, B: lilac, C: white, D: rose }
stitchMultiple: { multiple: 3, offset: 1 }
notes:
  - The ch 3 at the start of a row counts as a dc throughout. Skip the stitch at its base unless told otherwise, and work the last stitch of each row into the top of the ch 3 below. In Row 1, the chains that you pass over count as the first dc.
  - A V is (dc, ch 1, dc), all worked in one place. From Row 2, put your hook into the gap under the chain in the middle of each V, not between two Vs. The totals count only the dc.
  - To change colour, work the last stitch until one yarn over remains, and finish it with the new yarn. Cut the old yarn, leaving a 15 cm tail.
pieces:
  - name: Scarf
    rows: |
      With A, ch 31.
      Row 1: (Dc, ch 1, dc) in 5th ch from hook, [skip 2 ch, (dc, ch 1, dc) in next ch] 8 times, skip 1 ch, dc in last ch, turn. (20 dc)
      Row 2: Ch 3, [(dc, ch 1, dc) in next ch-1 sp] 9 times, dc in last st, turn. (20 dc)
      Row 3: Repeat Row 2. (20 dc)
      Rows 4-6: With B, repeat Row 2. (20 dc)
      Row 7: With C, repeat Row 2. (20 dc)
      Rows 8-10: With D, repeat Row 2. (20 dc)
      Row 11: With C, repeat Row 2. (20 dc)
      Rows 12-14: With A, repeat Row 2. (20 dc)
      Rows 15-124: Repeat Rows 4-14. (20 dc)
view: { pose: rippled, zoom: 1.3, background: sage }
