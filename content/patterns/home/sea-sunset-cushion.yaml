title: Sea Sunset Cushion
description: A square cushion with a low sun, a banded sky and a broken reflection on the water. The picture is worked in intarsia single crochet and is repeated on the back panel.
difficulty: intermediate
access: pro
published: 2026-07-13
yarn: { weight: 5, fiber: cotton }
hookMm: 5.5
colors: { A: navy, B: teal, C: sunflower, D: terracotta, E: coral, F: peach }
stitchMultiple: { multiple: 2, offset: 0 }
notes:
  - Use a separate ball on each side of the sun, and drop the yarns on the wrong side instead of carrying them. Change colour on the last pull-through of the stitch before.
  - To widen the cushion, add the same number of background stitches at each end of every row.
  - The ch 1 at the start of a row does not count as a stitch.
pieces:
  - name: Panel
    rows: |
      With A, ch 46.
      Row 1 (RS): Sc in 2nd ch from hook and in each ch across, turn. (45)
      Rows 2-5: With A, ch 1, sc in each st across, turn. (45)
      Rows 6-7: Ch 1, sc 19 in A, sc 7 in C, sc 19 in A, turn. (45)
      Rows 8-9: With A, ch 1, sc in each st across, turn. (45)
      Row 10: Ch 1, sc 16 in A, sc 13 in C, sc 16 in A, turn. (45)
      Row 11: Ch 1, sc 16 in B, sc 13 in C, sc 16 in B, turn. (45)
      Rows 12-13: With B, ch 1, sc in each st across, turn. (45)
      Rows 14-15: Ch 1, sc 13 in B, sc 19 in C, sc 13 in B, turn. (45)
      Rows 16-17: With B, ch 1, sc in each st across, turn. (45)
      Rows 18-19: Ch 1, sc 10 in B, sc 25 in C, sc 10 in B, turn. (45)
      Row 20: With B, ch 1, sc in each st across, turn. (45)
      Rows 21-24: Ch 1, sc 8 in D, sc 29 in C, sc 8 in D, turn. (45)
      Rows 25-27: Ch 1, sc 9 in D, sc 27 in C, sc 9 in D, turn. (45)
      Row 28: Ch 1, sc 10 in D, sc 25 in C, sc 10 in D, turn. (45)
      Row 29: Ch 1, sc 10 in E, sc 25 in C, sc 10 in E, turn. (45)
      Rows 30-31: Ch 1, sc 11 in E, sc 23 in C, sc 11 in E, turn. (45)
      Row 32: Ch 1, sc 12 in E, sc 21 in C, sc 12 in E, turn. (45)
      Row 33: Ch 1, sc 13 in E, sc 19 in C, sc 13 in E, turn. (45)
      Row 34: Ch 1, sc 14 in E, sc 17 in C, sc 14 in E, turn. (45)
      Row 35: Ch 1, sc 15 in E, sc 15 in C, sc 15 in E, turn. (45)
      Row 36: Ch 1, sc 17 in E, sc 11 in C, sc 17 in E, turn. (45)
      Row 37: Ch 1, sc 20 in E, sc 5 in C, sc 20 in E, turn. (45)
      Rows 38-40: With E, ch 1, sc in each st across, turn. (45)
      Rows 41-52: With F, ch 1, sc in each st across, turn. (45)
    shape: pillow
view: { azimuth: 16, elevation: 14, background: sky }
