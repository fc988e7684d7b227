title: Library Day Book Bag
description: Two plain colour-block panels, a patch pocket and a pair of handles make a flat bag for books. Every piece is a rectangle, so it is a good first bag.
difficulty: beginner
access: free
published: 2026-02-02
yarn: { weight: 4, fiber: cotton }
hookMm: 5
colors: { A: petrol, B: oatmeal, C: orange }
stitchMultiple: { multiple: 1, offset: 1 }
notes:
  - The chains at the start of a row do not count as a stitch. Work the first stitch of each row into the very first stitch, and count now and then to keep the edges straight.
  - To change colour, pull the new yarn through the last loops of the row before, then cut the old yarn.
pieces:
  - name: Panel
    rows: |
      With A, ch 39.
      Row 1: Hdc in 2nd ch from hook and in each ch across, turn. (38)
      Rows 2-8: Ch 1, hdc in each st across, turn. (38)
      Rows 9-10: With C, ch 1, sc in each st across, turn. (38)
      Rows 11-30: With B, ch 1, hdc in each st across, turn. (38)
      Rows 31-34: Ch 1, sc in each st across, turn. (38)
    shape: pouch
  - name: Pocket
    rows: |
      With C, ch 15.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (14)
      Rows 2-14: Ch 1, sc in each st across, turn. (14)
      Rows 15-17: With A, ch 1, sc in each st across, turn. (14)
    attach:
      {
        to: Panel,
        by: face,
        at: { landmark: start, side: front, rise: 24 },
        note: Stitch through the front panel only.,
      }
  - name: Handle
    rows: |
      With A, ch 65.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (64)
      Row 2: Ch 1, sc in each st across, turn. (64)
      Row 3: Ch 1, sc in each st across. (64)
    attach:
      {
        to: Panel,
        by: ends,
        at: [{ landmark: end, side: front, apart: 20, rise: -3 }, { landmark: end, side: back, apart: 20, rise: -3 }],
      }
view: { azimuth: -14, background: sage }
