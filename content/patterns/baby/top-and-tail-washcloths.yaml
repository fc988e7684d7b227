title: Top and Tail Baby Washcloths
description: Four small cotton cloths, each in its own colour and texture so that the face cloth is never mixed up with the others. They teach ridges, crumpled griddle, alternating loops and paired stitches, one at a time.
difficulty: beginner
access: free
published: 2026-02-16
yarn: { weight: 3, fiber: organic cotton }
hookMm: 4
colors: { A: aqua, B: apricot, C: lavender, D: butter, E: white }
stitchMultiple: { multiple: 2, offset: 1 }
notes:
  - The ch 1 at the start of a row does not count as a stitch.
  - The top of each stitch is a V. Its front loop is the half nearer to you, and its back loop is the half further away.
  - To change colour, finish the last stitch of a row with the new yarn. Cut the old yarn, leaving a 10 cm tail.
pieces:
  - name: Ridged cloth
    rows: |
      With A, ch 25.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (24)
      Rows 2-4: Ch 1, sc in back loop only of each st across, turn. (24)
      Rows 5-6: With E, repeat Row 2. (24)
      Rows 7-27: With A, repeat Row 2. (24)
    separate: 1
  - name: Griddle cloth
    rows: |
      With B, ch 25.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (24)
      Rows 2-3: Ch 1, [sc, dc] 12 times, turn. (24)
      Row 4: With E, repeat Row 2. (24)
      Rows 5-18: With B, repeat Row 2. (24)
    separate: 1
  - name: Woven cloth
    rows: |
      With C, ch 25.
      Row 1: Hdc in 2nd ch from hook and in each ch across, turn. (24)
      Rows 2-3: Ch 1, [hdc in front loop only of next st, hdc in back loop only of next st] 12 times, turn. (24)
      Row 4: With E, repeat Row 2. (24)
      Rows 5-18: With C, repeat Row 2. (24)
    separate: 1
  - name: Paired cloth
    rows: |
      With D, ch 25.
      Row 1: Hdc in 2nd ch from hook and in each ch across, turn. (24)
      Rows 2-3: Ch 1, hdc, [skip 1 st, 2 hdc in next st] 11 times, hdc, turn. (24)
      Row 4: With E, repeat Row 2. (24)
      Rows 5-18: With D, repeat Row 2. (24)
    separate: 1
finishing:
  - Wash the cloths before their first use, which makes the cotton softer and more absorbent.
view: { azimuth: 24, elevation: 58, zoom: 1.12, background: sky }
