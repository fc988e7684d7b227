title: Selbu Snow Star Throw
description: Eight-pointed Norwegian stars stand in white on deep red, between narrow zigzag bands. The second yarn is carried inside the stitches, which makes a dense throw with no floats.
difficulty: advanced
access: pro
published: 2026-12-07
yarn: { weight: 5, fiber: wool }
hookMm: 7
colors: { A: cherry, B: white }
stitchMultiple: { multiple: 24, offset: 2 }
notes:
  - The ch 1 at the start of a row does not count as a stitch.
  - Change colour on the last yarn over of the stitch before. Work over the resting yarn on every row, including the plain ones, so that the thickness stays even.
pieces:
  - name: Throw
    rows: |
      With A, ch 122.
      Row 1 (RS): Sc in 2nd ch from hook and in each ch across, turn. (121)
      Row 2: With B, ch 1, sc in each st across, turn. (121)
      Row 3: With A, ch 1, [sc 1 in A, sc 3 in B] 30 times, sc 1 in A, turn. (121)
      Row 4: With B, ch 1, [sc 1 in B, sc 1 in A] 60 times, sc 1 in B, turn. (121)
      Row 5: With B, ch 1, sc 2 in B, [sc 1 in A, sc 3 in B] 29 times, sc 1 in A, sc 2 in B, turn. (121)
      Row 6: With B, ch 1, sc in each st across, turn. (121)
      Row 7: With A, ch 1, sc in each st across, turn. (121)
      Row 8: With A, ch 1, sc in each st across, turn. (121)
      Row 9: With B, ch 1, sc 2 in B, [sc 5 in A, sc 1 in B, sc 9 in A, sc 1 in B, sc 5 in A, sc 3 in B] 4 times, sc 5 in A, sc 1 in B, sc 9 in A, sc 1 in B, sc 5 in A, sc 2 in B, turn. (121)
      Row 10: With B, ch 1, [sc 1 in B, sc 6 in A, sc 2 in B, sc 7 in A, sc 2 in B, sc 6 in A] 5 times, sc 1 in B, turn. (121)
      Row 11: With A, ch 1, sc 7 in A, [sc 3 in B, sc 5 in A, sc 3 in B, sc 13 in A] 4 times, sc 3 in B, sc 5 in A, sc 3 in B, sc 7 in A, turn. (121)
      Row 12: With A, ch 1, sc 7 in A, [sc 4 in B, sc 3 in A, sc 4 in B, sc 13 in A] 4 times, sc 4 in B, sc 3 in A, sc 4 in B, sc 7 in A, turn. (121)
      Row 13: With A, ch 1, sc 3 in A, [sc 4 in B, sc 1 in A, sc 4 in B, sc 1 in A, sc 4 in B, sc 1 in A, sc 4 in B, sc 5 in A] 4 times, sc 4 in B, sc 1 in A, sc 4 in B, sc 1 in A, sc 4 in B, sc 1 in A, sc 4 in B, sc 3 in A, turn. (121)
      Row 14: With A, ch 1, sc 4 in A, [sc 4 in B, sc 1 in A, sc 3 in B, sc 1 in A, sc 3 in B, sc 1 in A, sc 4 in B, sc 7 in A] 4 times, sc 4 in B, sc 1 in A, sc 3 in B, sc 1 in A, sc 3 in B, sc 1 in A, sc 4 in B, sc 4 in A, turn. (121)
      Row 15: With A, ch 1, sc 5 in A, [sc 4 in B, sc 1 in A, sc 2 in B, sc 1 in A, sc 2 in B, sc 1 in A, sc 4 in B, sc 9 in A] 4 times, sc 4 in B, sc 1 in A, sc 2 in B, sc 1 in A, sc 2 in B, sc 1 in A, sc 4 in B, sc 5 in A, turn. (121)
      Row 16: With A, ch 1, sc 6 in A, [sc 4 in B, sc 1 in A, sc 1 in B, sc 1 in A, sc 1 in B, sc 1 in A, sc 4 in B, sc 11 in A] 4 times, sc 4 in B, sc 1 in A, sc 1 in B, sc 1 in A, sc 1 in B, sc 1 in A, sc 4 in B, sc 6 in A, turn. (121)
      Row 17: With B, ch 1, [sc 1 in B, sc 6 in A, sc 4 in B, sc 3 in A, sc 4 in B, sc 6 in A] 5 times, sc 1 in B, turn. (121)
      Row 18: With A, ch 1, [sc 1 in A, sc 1 in B, sc 10 in A, sc 1 in B, sc 10 in A, sc 1 in B] 5 times, sc 1 in A, turn. (121)
      Row 19: With B, ch 1, [sc 1 in B, sc 6 in A, sc 4 in B, sc 3 in A, sc 4 in B, sc 6 in A] 5 times, sc 1 in B, turn. (121)
      Row 20: With A, ch 1, sc 6 in A, [sc 4 in B, sc 1 in A, sc 1 in B, sc 1 in A, sc 1 in B, sc 1 in A, sc 4 in B, sc 11 in A] 4 times, sc 4 in B, sc 1 in A, sc 1 in B, sc 1 in A, sc 1 in B, sc 1 in A, sc 4 in B, sc 6 in A, turn. (121)
      Row 21: With A, ch 1, sc 5 in A, [sc 4 in B, sc 1 in A, sc 2 in B, sc 1 in A, sc 2 in B, sc 1 in A, sc 4 in B, sc 9 in A] 4 times, sc 4 in B, sc 1 in A, sc 2 in B, sc 1 in A, sc 2 in B, sc 1 in A, sc 4 in B, sc 5 in A, turn. (121)
      Row 22: With A, ch 1, sc 4 in A, [sc 4 in B, sc 1 in A, sc 3 in B, sc 1 in A, sc 3 in B, sc 1 in A, sc 4 in B, sc 7 in A] 4 times, sc 4 in B, sc 1 in A, sc 3 in B, sc 1 in A, sc 3 in B, sc 1 in A, sc 4 in B, sc 4 in A, turn. (121)
      Row 23: With A, ch 1, sc 3 in A, [sc 4 in B, sc 1 in A, sc 4 in B, sc 1 in A, sc 4 in B, sc 1 in A, sc 4 in B, sc 5 in A] 4 times, sc 4 in B, sc 1 in A, sc 4 in B, sc 1 in A, sc 4 in B, sc 1 in A, sc 4 in B, sc 3 in A, turn. (121)
      Row 24: With A, ch 1, sc 7 in A, [sc 4 in B, sc 3 in A, sc 4 in B, sc 13 in A] 4 times, sc 4 in B, sc 3 in A, sc 4 in B, sc 7 in A, turn. (121)
      Row 25: With A, ch 1, sc 7 in A, [sc 3 in B, sc 5 in A, sc 3 in B, sc 13 in A] 4 times, sc 3 in B, sc 5 in A, sc 3 in B, sc 7 in A, turn. (121)
      Row 26: With B, ch 1, [sc 1 in B, sc 6 in A, sc 2 in B, sc 7 in A, sc 2 in B, sc 6 in A] 5 times, sc 1 in B, turn. (121)
      Row 27: With B, ch 1, sc 2 in B, [sc 5 in A, sc 1 in B, sc 9 in A, sc 1 in B, sc 5 in A, sc 3 in B] 4 times, sc 5 in A, sc 1 in B, sc 9 in A, sc 1 in B, sc 5 in A, sc 2 in B, turn. (121)
      Row 28: With A, ch 1, sc in each st across, turn. (121)
      Row 29: With A, ch 1, sc in each st across, turn. (121)
      Rows 30-169: Repeat Rows 2-29. (121)
      Rows 170-175: Repeat Rows 2-7. (121)
view: { pose: draped, zoom: 0.9, background: sky }
