title: Seventies Ridged Chevron Afghan
description: Sharp zigzags of single crochet are worked in the back loops for a corded surface. Chocolate, rust and gold stripes of different depths give it the look of a family hand-me-down.
difficulty: easy
access: pro
published: 2026-09-21
yarn: { weight: 5, fiber: acrylic }
hookMm: 7
colors: { A: chocolate, B: rust, C: orange, D: sunflower, E: cream }
stitchMultiple: { multiple: 20, offset: 2 }
specialStitches:
  Sc3tog: Pull up a loop in each of the next 3 stitches, then yarn over and pull through all 4 loops.
notes:
  - The ch 1 at the start of a row does not count as a stitch.
  - The 3 sc of each peak go into the middle stitch of the peak below. Check that on every row and the zigzag cannot drift.
pieces:
  - name: Afghan
    rows: |
      With A, ch 162.
      Row 1 (RS): 2 sc in 2nd ch from hook, [sc 8, sc3tog, sc 8, 3 sc in next ch] 7 times, sc 8, sc3tog, sc 8, 2 sc in last ch, turn. (161)
      Rows 2-6: Ch 1, working in back loops only, 2 sc in first st, [sc 8, sc3tog, sc 8, 3 sc in next st] 7 times, sc 8, sc3tog, sc 8, 2 sc in last st, turn. (161)
      Rows 7-10: With B, repeat Row 2. (161)
      Rows 11-12: With C, repeat Row 2. (161)
      Rows 13-14: With D, repeat Row 2. (161)
      Rows 15-18: With E, repeat Row 2. (161)
      Rows 19-24: With A, repeat Row 2. (161)
      Rows 25-114: Repeat Rows 7-24. (161)
view: { pose: draped, background: butter }
