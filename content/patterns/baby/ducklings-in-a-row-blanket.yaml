title: Ducklings in a Row Baby Blanket
description: Lines of yellow ducklings paddle over small waves, each line heading the opposite way to the last. The tapestry crochet hides up to three yarns inside the stitches, so there are no strands to catch fingers.
difficulty: advanced
access: pro
published: 2026-03-30
yarn: { weight: 4, fiber: cotton }
hookMm: 5
colors: { A: ice, B: sunflower, C: orange, D: denim }
fit: blanket stroller
stitchMultiple: { multiple: 19, offset: 5 }
notes:
  - The ch 1 at the start of a row does not count as a stitch. Odd rows are the right side.
  - Change colour in the last yarn over of the stitch before. Work over every yarn that the row needs, and tug the hidden strands gently after each duckling.
  - For safe sleep, lay a baby on their back in a clear cot, with no loose bedding for the first year. Use this blanket while you are watching, and keep it away from the face.
pieces:
  - name: Blanket
    rows: |
      With D, ch 100.
      Row 1 (RS): Sc in 2nd ch from hook and in each ch across, turn. (99)
      Rows 2-4: With D, ch 1, sc in each st across, turn. (99)
      Row 5: Ch 1, sc 2 in A, [sc 3 in D, sc 3 in A, sc 10 in B, sc 2 in A, sc in D] 5 times, sc 2 in A, turn. (99)
      Row 6: Ch 1, sc 2 in A, [sc 2 in A, sc 12 in B, sc 3 in A, sc in D, sc in A] 5 times, sc 2 in A, turn. (99)
      Row 7: Ch 1, sc 2 in A, [sc 4 in A, sc 6 in B, sc 4 in C, sc 3 in B, sc 2 in A] 5 times, sc 2 in A, turn. (99)
      Row 8: Ch 1, sc 2 in A, [sc in A, sc 3 in B, sc in C, sc 4 in B, sc in C, sc 5 in B, sc 4 in A] 5 times, sc 2 in A, turn. (99)
      Row 9: Ch 1, sc 2 in A, [sc 5 in A, sc 13 in B, sc in A] 5 times, sc 2 in A, turn. (99)
      Row 10: Ch 1, sc 2 in A, [sc in A, sc 2 in B, sc 5 in A, sc 5 in B, sc 6 in A] 5 times, sc 2 in A, turn. (99)
      Row 11: Ch 1, sc 2 in A, [sc 6 in A, sc 4 in B, sc 7 in A, sc in B, sc in A] 5 times, sc 2 in A, turn. (99)
      Row 12: Ch 1, sc 2 in A, [sc 8 in A, sc 6 in B, sc 3 in C, sc 2 in A] 5 times, sc 2 in A, turn. (99)
      Row 13: Ch 1, sc 2 in A, [sc 3 in A, sc 2 in C, sc 2 in B, sc in D, sc 3 in B, sc 8 in A] 5 times, sc 2 in A, turn. (99)
      Row 14: Ch 1, sc 2 in A, [sc 8 in A, sc 6 in B, sc 5 in A] 5 times, sc 2 in A, turn. (99)
      Row 15: Ch 1, sc 2 in A, [sc 6 in A, sc 4 in B, sc 9 in A] 5 times, sc 2 in A, turn. (99)
      Rows 16-21: With A, ch 1, sc in each st across, turn. (99)
      Rows 22-24: With D, ch 1, sc in each st across, turn. (99)
      Row 25: Ch 1, sc 2 in A, [sc in D, sc 2 in A, sc 10 in B, sc 3 in A, sc 3 in D] 5 times, sc 2 in A, turn. (99)
      Row 26: Ch 1, sc 2 in A, [sc in A, sc in D, sc 3 in A, sc 12 in B, sc 2 in A] 5 times, sc 2 in A, turn. (99)
      Row 27: Ch 1, sc 2 in A, [sc 2 in A, sc 3 in B, sc 4 in C, sc 6 in B, sc 4 in A] 5 times, sc 2 in A, turn. (99)
      Row 28: Ch 1, sc 2 in A, [sc 4 in A, sc 5 in B, sc in C, sc 4 in B, sc in C, sc 3 in B, sc in A] 5 times, sc 2 in A, turn. (99)
      Row 29: Ch 1, sc 2 in A, [sc in A, sc 13 in B, sc 5 in A] 5 times, sc 2 in A, turn. (99)
      Row 30: Ch 1, sc 2 in A, [sc 6 in A, sc 5 in B, sc 5 in A, sc 2 in B, sc in A] 5 times, sc 2 in A, turn. (99)
      Row 31: Ch 1, sc 2 in A, [sc in A, sc in B, sc 7 in A, sc 4 in B, sc 6 in A] 5 times, sc 2 in A, turn. (99)
      Row 32: Ch 1, sc 2 in A, [sc 2 in A, sc 3 in C, sc 6 in B, sc 8 in A] 5 times, sc 2 in A, turn. (99)
      Row 33: Ch 1, sc 2 in A, [sc 8 in A, sc 3 in B, sc in D, sc 2 in B, sc 2 in C, sc 3 in A] 5 times, sc 2 in A, turn. (99)
      Row 34: Ch 1, sc 2 in A, [sc 5 in A, sc 6 in B, sc 8 in A] 5 times, sc 2 in A, turn. (99)
      Row 35: Ch 1, sc 2 in A, [sc 9 in A, sc 4 in B, sc 6 in A] 5 times, sc 2 in A, turn. (99)
      Rows 36-41: With A, ch 1, sc in each st across, turn. (99)
      Rows 42-121: Repeat Rows 2-41. (99)
      Rows 122-144: Repeat Rows 2-24. (99)
finishing:
  - Wash the blanket and dry it flat, easing the edges straight.
view: { pose: lying, azimuth: 12, elevation: 52, background: peach }
