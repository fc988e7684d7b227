title: Mountain Sunrise Phone Sling
description: A snow-capped peak, a green hill and a rising sun are worked in intarsia on both faces of this narrow phone bag. A slim strap carries it across the body.
difficulty: advanced
access: pro
week: 10
yarn: { weight: 2, fiber: cotton }
hookMm: 2.75
colors: { A: forest, B: denim, C: peach, D: white, E: coral }
stitchMultiple: { multiple: 1, offset: 1 }
notes:
  - The chains at the start of a row do not count as a stitch. Odd rows are the right side.
  - Wind a small bobbin for each patch of colour instead of carrying the yarn. Change colour in the last yarn over of the stitch before, and drop the old yarn on the wrong side.
pieces:
  - name: Panel
    rows: |
      With A, ch 25.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (24)
      Rows 2-6: Ch 1, sc in each st across, turn. (24)
      Row 7: Ch 1, sc 21 in A, sc 3 in B, turn. (24)
      Row 8: Ch 1, sc 7 in B, sc 17 in A, turn. (24)
      Row 9: Ch 1, sc 14 in A, sc 10 in B, turn. (24)
      Row 10: Ch 1, sc 12 in B, sc 12 in A, turn. (24)
      Row 11: Ch 1, sc 9 in A, sc 15 in B, turn. (24)
      Row 12: Ch 1, sc 19 in B, sc 5 in A, turn. (24)
      Rows 13-15: With B, ch 1, sc in each st across, turn. (24)
      Row 16: Ch 1, sc 18 in B, sc in C, sc 5 in B, turn. (24)
      Row 17: Ch 1, sc 4 in B, sc 3 in C, sc 17 in B, turn. (24)
      Row 18: Ch 1, sc 16 in B, sc 5 in C, sc 2 in B, sc in C, turn. (24)
      Row 19: Ch 1, sc 8 in C, sc 15 in B, sc in C, turn. (24)
      Row 20: Ch 1, sc 2 in C, sc 13 in B, sc 9 in C, turn. (24)
      Row 21: Ch 1, sc 10 in C, sc 11 in B, sc 3 in C, turn. (24)
      Row 22: Ch 1, sc 4 in C, sc in D, sc 3 in B, sc in D, sc 3 in B, sc in D, sc 11 in C, turn. (24)
      Row 23: Ch 1, sc 11 in C, sc 2 in D, sc in B, sc 3 in D, sc in B, sc 2 in D, sc 4 in C, turn. (24)
      Row 24: Ch 1, sc 5 in C, sc 7 in D, sc 12 in C, turn. (24)
      Row 25: Ch 1, sc 13 in C, sc 5 in D, sc 6 in C, turn. (24)
      Row 26: Ch 1, sc 7 in C, sc 3 in D, sc 14 in C, turn. (24)
      Row 27: Ch 1, sc 6 in C, sc 4 in E, sc 5 in C, sc in D, sc 8 in C, turn. (24)
      Row 28: Ch 1, sc 13 in C, sc 6 in E, sc 5 in C, turn. (24)
      Row 29: Ch 1, sc 4 in C, sc 8 in E, sc 12 in C, turn. (24)
      Row 30: Ch 1, sc 12 in C, sc 8 in E, sc 4 in C, turn. (24)
      Row 31: Ch 1, sc 4 in C, sc 8 in E, sc 12 in C, turn. (24)
      Row 32: Ch 1, sc 12 in C, sc 8 in E, sc 4 in C, turn. (24)
      Row 33: Ch 1, sc 4 in C, sc 8 in E, sc 12 in C, turn. (24)
      Row 34: Ch 1, sc 13 in C, sc 6 in E, sc 5 in C, turn. (24)
      Row 35: Ch 1, sc 6 in C, sc 4 in E, sc 14 in C, turn. (24)
      Row 36: Ch 1, sc 2 in C, sc 8 in D, sc 14 in C, turn. (24)
      Row 37: Ch 1, sc 15 in C, sc 6 in D, sc 3 in C, turn. (24)
      Row 38: Ch 1, sc 4 in C, sc 3 in D, sc 17 in C, turn. (24)
      Rows 39-44: With C, ch 1, sc in each st across, turn. (24)
      Rows 45-48: With A, ch 1, sc in each st across, turn. (24)
    shape: pouch
  - name: Strap
    rows: |
      With A, ch 271.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (270)
      Row 2: Ch 1, sc in each st across. (270)
    attach: { to: Panel, by: ends, at: { landmark: end, side: sides, rise: -2 } }
view: { azimuth: 10, background: sage }
