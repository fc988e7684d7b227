title: Heath Sedge Stitch Throw
description: Three stitches of rising height share one place, making small, slanting tufts with no holes between them. The colours fade from plum to the palest heather through narrow blending stripes.
difficulty: beginner
access: pro
published: 2026-08-31
yarn: { weight: 6, fiber: wool-blend }
hookMm: 9
colors: { A: plum, B: { name: Heather, hex: '#9c7bab' }, C: { name: Pale heather, hex: '#d9c9df' } }
stitchMultiple: { multiple: 3, offset: 2 }
notes:
  - The ch 1 at the start of a row does not count as a stitch.
  - From Row 3, each group goes into an sc, and the two stitches that you skip are a dc and an hdc.
  - Change colour on the last yarn over of a row. In the narrow stripes, let the resting yarn wait at the edge and pick it up again.
pieces:
  - name: Throw
    rows: |
      With A, ch 95.
      Row 1 (RS): Sc in 2nd ch from hook and in each ch across, turn. (94)
      Rows 2-10: Ch 1, [(sc, hdc, dc) in next st, skip 2 sts] 31 times, sc in last st, turn. (94)
      Rows 11-12: With B, repeat Row 2. (94)
      Rows 13-14: With A, repeat Row 2. (94)
      Rows 15-26: With B, repeat Row 2. (94)
      Rows 27-28: With C, repeat Row 2. (94)
      Rows 29-30: With B, repeat Row 2. (94)
      Rows 31-60: With C, repeat Row 2. (94)
      Rows 61-62: With B, repeat Row 2. (94)
      Rows 63-64: With C, repeat Row 2. (94)
      Rows 65-76: With B, repeat Row 2. (94)
      Rows 77-78: With A, repeat Row 2. (94)
      Rows 79-80: With B, repeat Row 2. (94)
      Rows 81-89: With A, repeat Row 2. (94)
      Row 90: Ch 1, sc in each st across. (94)
view: { pose: draped, zoom: 0.85, background: sage }
