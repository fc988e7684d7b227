title: Harbour Ripple Blanket
description: Rolling chevron stripes in sea blues, white and a flash of coral. One row is all there is to learn, and the colour changes every second row.
difficulty: easy
access: free
published: 2026-10-26
yarn: { weight: 4, fiber: acrylic }
hookMm: 5.5
colors: { A: navy, B: sky, C: white, D: coral, E: teal }
fit: blanket child
stitchMultiple: { multiple: 12, offset: 4 }
notes:
  - The ch 3 at the start of a row counts as a dc throughout. Work the last 2 dc of each row into the top of the ch 3 below.
  - The 3 dc of each peak go into the middle stitch of the peak below. Change colour on the last yarn over of every second row, and cut the old yarn.
specialStitches:
  Dc3tog: Work a dc in each of the next 3 stitches, leaving the last loop of each on the hook, then yarn over and pull through all 4 loops.
pieces:
  - name: Blanket
    rows: |
      With A, ch 160.
      Row 1: Dc in 4th ch from hook, [dc in next 4 ch, dc3tog, dc in next 4 ch, 3 dc in next ch] 12 times, dc in next 4 ch, dc3tog, dc in next 4 ch, 2 dc in last ch, turn. (157)
      Row 2: Ch 3, dc in same st, [dc in next 4 sts, dc3tog, dc in next 4 sts, 3 dc in next st] 12 times, dc in next 4 sts, dc3tog, dc in next 4 sts, 2 dc in last st, turn. (157)
      Rows 3-4: With B, repeat Row 2. (157)
      Rows 5-6: With C, repeat Row 2. (157)
      Rows 7-8: With D, repeat Row 2. (157)
      Rows 9-10: With C, repeat Row 2. (157)
      Rows 11-12: With E, repeat Row 2. (157)
      Rows 13-14: With A, repeat Row 2. (157)
      Rows 15-74: Repeat Rows 3-14. (157)
view: { pose: turnedBack }
