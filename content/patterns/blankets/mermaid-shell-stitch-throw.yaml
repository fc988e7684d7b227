title: Mermaid Shell Stitch Throw
description: Solid shells overlap like scales, shading from deep petrol through mint to lavender and back again. The last row leaves a scalloped edge, so it needs no border.
difficulty: easy
access: pro
published: 2026-06-08
yarn: { weight: 4, fiber: cotton-acrylic }
hookMm: 6
colors: { A: petrol, B: turquoise, C: mint, D: lavender }
stitchMultiple: { multiple: 6, offset: 2 }
notes:
  - The ch 3 at the start of a row counts as a dc throughout; the ch 1 does not count.
  - Each group of 5 dc is a shell and goes into an sc. Each sc goes into the middle dc of a shell. Change colour on the last yarn over of every row, and cut the old yarn.
pieces:
  - name: Throw
    rows: |
      With A, ch 152.
      Row 1 (RS): Sc in 2nd ch from hook, [skip 2 ch, 5 dc in next ch, skip 2 ch, sc in next ch] 25 times, turn. (151)
      Row 2: With B, ch 3, 2 dc in same st, skip 2 sts, sc in next st, [skip 2 sts, 5 dc in next st, skip 2 sts, sc in next st] 24 times, skip 2 sts, 3 dc in last st, turn. (151)
      Row 3: With C, ch 1, sc in first st, [skip 2 sts, 5 dc in next st, skip 2 sts, sc in next st] 25 times, turn. (151)
      Row 4: With D, repeat Row 2. (151)
      Row 5: With C, repeat Row 3. (151)
      Row 6: With B, repeat Row 2. (151)
      Row 7: With A, repeat Row 3. (151)
      Rows 8-133: Repeat Rows 2-7. (151)
view: { pose: turnedBack, zoom: 1.25, elevation: 70, background: blush }
