title: Fletcher Arrow Scarf
description: One big chevron runs down the middle of this scarf, giving it a point at one end and a notch at the other. Desert-coloured blocks are divided by rows of eyelets.
difficulty: easy
access: pro
published: 2026-09-14
yarn: { weight: 4, fiber: cotton-wool }
hookMm: 5
colors: { A: terracotta, B: cream, C: teal, D: mustard }
stitchMultiple: { multiple: 4, offset: 1 }
notes:
  - The chains at the start of a row do not count as a stitch.
  - After Row 1, each dc row loses two stitches at either edge and gains four in the centre. Keep a marker in the third of the 5 centre dc, which is where the next five go.
  - If you widen the scarf, then for every 4 chains that you add, work 2 more stitches on each side of the centre.
specialStitches:
  Dc3tog: Work a dc in each of the next 3 stitches, leaving the last loop of each on the hook, then yarn over and pull through all 4 loops.
pieces:
  - name: Scarf
    rows: |
      With A, ch 33.
      Row 1: Dc in 3rd ch from hook and in each ch across, turn. (31)
      Rows 2-6: Ch 2, dc3tog, dc in next 12 sts, 5 dc in next st, dc in next 12 sts, dc3tog, turn. (31)
      Row 7: With B, ch 2, dc3tog, [ch 1, skip 1 st, dc in next st] 6 times, 5 dc in next st, [dc in next st, ch 1, skip 1 st] 6 times, dc3tog, turn. (19 sts, 12 ch)
      Row 8: Ch 1, sc in each st and ch across, turn. (31)
      Rows 9-12: With C, repeat Row 2. (31)
      Rows 13-14: With B, repeat Rows 7-8. (31)
      Rows 15-16: With D, repeat Row 2. (31)
      Rows 17-20: With A, repeat Row 2. (31)
      Rows 21-90: Repeat Rows 7-20. (31)
view: { pose: wrapped, background: sage }
