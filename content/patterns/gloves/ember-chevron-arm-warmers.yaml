title: Ember Chevron Arm Warmers
description: Long arm warmers in ridged zigzag stripes the colours of a log fire. Each is worked flat and seamed, with a gap left for the thumb.
difficulty: easy
access: pro
published: 2026-03-16
yarn: { weight: 3, fiber: wool }
hookMm: 4
colors: { A: burgundy, B: rust, C: mustard, D: cream }
fit: hand woman M
pair: true
stitchMultiple: { multiple: 12, offset: 2 }
notes:
  - The ch 1 at the start of a row does not count as a stitch. Count at the end of each row, since one missed stitch shifts the zigzag.
pieces:
  - name: Arm warmer
    rows: |
      With A, ch 50.
      Row 1: 2 sc in 2nd ch from hook, [sc in next 4 ch, sc3tog, sc in next 4 ch, 3 sc in next ch] 3 times, sc in next 4 ch, sc3tog, sc in next 4 ch, 2 sc in last ch, turn. (49)
      Row 2: Ch 1, working in back loops only, 2 sc in first st, [sc 4, sc3tog, sc 4, 3 sc in next st] 3 times, sc 4, sc3tog, sc 4, 2 sc in last st, turn. (49)
      Rows 3-4: Repeat Row 2. (49)
      Rows 5-8: With B, repeat Row 2. (49)
      Rows 9-10: With C, repeat Row 2. (49)
      Rows 11-12: With D, repeat Row 2. (49)
      Rows 13-16: With A, repeat Row 2. (49)
      Rows 17-40: Repeat Rows 5-16. (49)
    shape: tube
    seam: sides
    depth: 0.4
    note: Match the stripes, and leave a 4.5 cm gap for the thumb, starting 4 cm below the top edge.
  - name: Thumb
    rows: |
      Join A at the bottom of the gap in the seam.
      Rnd 1: Ch 1, work 15 sc evenly around the opening, join. (15)
      Rnds 2-6: Ch 1, sc in back loop only of each st around, join. (15)
    attach: { to: Arm warmer, at: { landmark: end, side: left, rise: -13 }, by: start, worked: true }
    direction: [-1, 0.9, 0]
view: { background: stone }
