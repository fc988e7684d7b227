title: Little Regatta Patchwork Blanket
description: Squares with a red-hulled sailing boat alternate with Breton stripes in this pram-sized patchwork. Each square is small enough to carry about, and all are worked in close single crochet.
difficulty: intermediate
access: pro
published: 2026-06-15
yarn: { weight: 4, fiber: cotton }
hookMm: 5.5
colors: { A: sky, B: white, C: red, D: navy, E: sunflower }
fit: blanket stroller
stitchMultiple: { multiple: 19, offset: 1 }
notes:
  - The ch 1 at the start of a row does not count as a stitch. Work over the unused yarns, and change colour in the last yarn over of the stitch before.
  - For safe sleep, lay a baby on their back in a clear cot, with no loose bedding for the first year. Use this blanket while you are watching, and keep it away from the face.
pieces:
  - name: Boat square
    rows: |
      With D, ch 20.
      Row 1 (RS): Sc in 2nd ch from hook and in each ch across, turn. (19)
      Rows 2-3: Ch 1, sc in each st across, turn. (19)
      Row 4: Ch 1, sc 5 in A, sc 9 in C, sc 5 in A, turn. (19)
      Row 5: Ch 1, sc 4 in A, sc 11 in C, sc 4 in A, turn. (19)
      Row 6: Ch 1, sc 3 in A, sc 13 in C, sc 3 in A, turn. (19)
      Row 7: Ch 1, sc 9 in A, sc in D, sc 9 in A, turn. (19)
      Row 8: Ch 1, sc 3 in A, sc 6 in B, sc in D, sc 5 in E, sc 4 in A, turn. (19)
      Row 9: Ch 1, sc 5 in A, sc 4 in E, sc in D, sc 5 in B, sc 4 in A, turn. (19)
      Row 10: Ch 1, sc 4 in A, sc 5 in B, sc in D, sc 4 in E, sc 5 in A, turn. (19)
      Row 11: Ch 1, sc 6 in A, sc 3 in E, sc in D, sc 4 in B, sc 5 in A, turn. (19)
      Row 12: Ch 1, sc 6 in A, sc 3 in B, sc in D, sc 2 in E, sc 7 in A, turn. (19)
      Row 13: Ch 1, sc 7 in A, sc 2 in E, sc in D, sc 3 in B, sc 6 in A, turn. (19)
      Row 14: Ch 1, sc 7 in A, sc 2 in B, sc in D, sc in E, sc 8 in A, turn. (19)
      Row 15: Ch 1, sc 8 in A, sc in E, sc in D, sc in B, sc 8 in A, turn. (19)
      Row 16: Ch 1, sc 8 in A, sc in B, sc in D, sc 9 in A, turn. (19)
      Row 17: Ch 1, sc 9 in A, sc in D, sc 9 in A, turn. (19)
      Row 18: Ch 1, sc 9 in A, sc in D, sc 2 in C, sc 7 in A, turn. (19)
      Rows 19-22: With A, ch 1, sc in each st across, turn. (19)
    motifs: { columns: 5, rows: 6, variants: [{}, { piece: Striped square }], tile: [[1, 2], [2, 1]], joinColor: B }
  - name: Striped square
    rows: |
      With B, ch 20.
      Row 1 (RS): Sc in 2nd ch from hook and in each ch across, turn. (19)
      Rows 2-4: Ch 1, sc in each st across, turn. (19)
      Rows 5-6: With D, ch 1, sc in each st across, turn. (19)
      Rows 7-10: With B, ch 1, sc in each st across, turn. (19)
      Rows 11-22: Repeat Rows 5-10. (19)
view: { pose: lying, azimuth: -12, elevation: 55, background: butter }
