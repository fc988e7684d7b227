title: Ticking Stripe Pram Blanket
description: A close, smooth blanket with fine twin stripes and a deep scalloped hem, like a sheet turned down over the top. It is worked in straight rows, with no border to pick up afterwards.
difficulty: beginner
access: free
published: 2026-01-12
yarn: { weight: 4, fiber: cotton-acrylic }
hookMm: 5
colors: { A: cornflower, B: white, C: coral }
fit: blanket stroller
stitchMultiple: { multiple: 4, offset: 2 }
notes:
  - The ch 1 at the start of a row only lifts the hook, and does not count as a stitch.
  - To change colour, finish the last stitch of a row with the new yarn. Cut the old yarn rather than carrying it, so that there are no loops along the edge.
  - For safe sleep, lay a baby on their back in a clear cot, with no loose bedding for the first year. Use this blanket while you are watching, and keep it away from the face.
pieces:
  - name: Blanket
    rows: |
      With A, ch 98.
      Row 1: Hdc in 2nd ch from hook and in each ch across, turn. (97)
      Rows 2-5: Ch 1, hdc in each st across, turn. (97)
      Row 6: With B, ch 1, sc in each st across, turn. (97)
      Row 7: With A, ch 1, sc in each st across, turn. (97)
      Row 8: With B, ch 1, sc in each st across, turn. (97)
      Rows 9-13: With A, ch 1, hdc in each st across, turn. (97)
      Rows 14-77: Repeat Rows 6-13. (97)
      The hem starts here.
      Rows 78-89: With B, ch 1, hdc in each st across, turn. (97)
      Row 90: With C, ch 1, sc in each st across, turn. (97)
      Each group of five stitches in the next row fans out into a scallop.
      Row 91: Ch 1, sc in first st, [skip 1 st, 5 dc in next st, skip 1 st, sc in next st] 24 times. (145)
    direction: down
view: { pose: draped, background: butter }
