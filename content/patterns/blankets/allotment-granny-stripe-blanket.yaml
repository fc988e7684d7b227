title: Allotment Granny Stripe Blanket
description: The groups of three from a granny square are set out in straight rows, in the colours of beetroot, carrots and kale. There is nothing to join, and only two rows to remember.
difficulty: beginner
access: free
published: 2026-09-07
yarn: { weight: 3, fiber: acrylic }
hookMm: 4.5
colors: { A: forest, B: pistachio, C: cream, D: orange, E: burgundy }
stitchMultiple: { multiple: 4, offset: 2 }
notes:
  - The ch 3 at the start of a row counts as a dc throughout. Its top chain is the last stitch of the next row.
  - From Row 3, work each group into the gap under a chain, passing over the dc between the gaps.
  - Change colour on the last yarn over of every second row, and cut the old yarn.
pieces:
  - name: Blanket
    rows: |
      With A, ch 174.
      Row 1 (RS): Sc in 2nd ch from hook and in each ch across, turn. (173)
      Row 2: Ch 3, dc in same st, [ch 1, skip 3 sts, 3 dc in next st] 42 times, ch 1, skip 3 sts, 2 dc in last st, turn. (130 dc)
      Row 3: Ch 3, [3 dc in next ch-1 sp, ch 1] 42 times, 3 dc in next ch-1 sp, dc in last st, turn. (131 dc)
      Row 4: With B, ch 3, dc in same st, [ch 1, 3 dc in next ch-1 sp] 42 times, ch 1, 2 dc in last st, turn. (130 dc)
      Row 5: Repeat Row 3. (131 dc)
      Rows 6-7: With C, repeat Rows 4-5. (131 dc)
      Rows 8-9: With D, repeat Rows 4-5. (131 dc)
      Rows 10-11: With E, repeat Rows 4-5. (131 dc)
      Rows 12-13: With C, repeat Rows 4-5. (131 dc)
      Rows 14-15: With A, repeat Rows 4-5. (131 dc)
      Rows 16-111: Repeat Rows 4-15. (131 dc)
      Row 112: Ch 1, sc in each st and ch across. (173)
view: { pose: turnedBack, zoom: 1.1, background: stone }
