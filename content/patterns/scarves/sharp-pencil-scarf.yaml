title: Sharp Pencil Scarf
description: A giant yellow pencil with a pink rubber, a ridged metal band and a sharpened point. It makes a first lesson in decreasing, and a present for a pupil or a teacher.
difficulty: beginner
access: free
published: 2026-08-31
yarn: { weight: 4, fiber: acrylic }
hookMm: 5.5
colors: { A: pink, B: silver, C: sunflower, D: sand, E: charcoal }
stitchMultiple: { multiple: 1, offset: 1 }
notes:
  - The chains at the start of a row do not count as a stitch, so always work into the very first stitch.
  - To decrease (dec), pull up a loop in each of the next two stitches, then yarn over and pull through all three loops. One decrease at the start of every row narrows both edges evenly.
  - To change colour, work the last stitch until one yarn over remains, and finish it with the new yarn. Cut the old yarn, leaving a 15 cm tail.
  - This is for a child of school age or an adult. Take any scarf off for sleep and for climbing.
pieces:
  - name: Scarf
    rows: |
      With A, ch 19.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (18)
      Rows 2-12: Ch 1, sc in each st across, turn. (18)
      Rows 13-20: With B, ch 1, sc in back loop only of each st across, turn. (18)
      Rows 21-86: With C, ch 2, dc in each st across, turn. (18)
      Rows 87-90: With D, ch 1, sc in each st across, turn. (18)
      Rows 91-100: Ch 1, dec, hdc in each st across, turn. (8)
      Rows 101-106: With E, ch 1, dec, sc in each st across, turn. (2)
      Row 107: Ch 1, dec. (1)
view: { pose: looped, background: sky }
