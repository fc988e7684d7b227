title: One-Seam Ribbed Wrist Warmers
description: Two stretchy ribbed rectangles, each sewn into a tube with a gap for the thumb. A line of wooden buttons dresses up the cuffs.
difficulty: beginner
access: free
published: 2026-10-12
yarn: { weight: 3, fiber: merino wool }
hookMm: 4
colors: { A: moss }
fit: hand woman M
pair: true
stitchMultiple: { multiple: 1, offset: 1 }
notes:
  - The rows run along the arm. The back loop is the half of a stitch's top V that is further from you. The ch 1 at the start of a row does not count as a stitch.
pieces:
  - name: Warmer
    rows: |
      Ch 31.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (30)
      Rows 2-36: Ch 1, sc in back loop only of each st across, turn. (30)
    shape: tube
    depth: 0.4
    note: Leave a 4 cm gap in the seam for the thumb, starting 4 cm below the top edge.
    details:
      - kind: button
        sizeMm: 15
        note: First lay the pair with their thumb gaps facing each other, so that you get a left and a right. On the left warmer, count to the left instead, so that each line of buttons lies on the back of the wrist, away from the thumb.
        at:
          [
            { landmark: start, rise: 4, offset: 3 },
            { landmark: start, rise: 8, offset: 3 },
            { landmark: start, rise: 12, offset: 3 },
          ]
