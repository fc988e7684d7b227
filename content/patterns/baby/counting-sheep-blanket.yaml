title: Counting Sheep Baby Blanket
description: A flock of sheep with raised bobble fleeces and dark faces stands in lines on a green field. Each sheep is crocheted into the fabric, so nothing is sewn on that could work loose.
difficulty: intermediate
access: pro
published: 2026-04-20
yarn: { weight: 4, fiber: merino wool }
hookMm: 5.5
colors: { A: sage, B: white, C: charcoal }
fit: blanket stroller
stitchMultiple: { multiple: 18, offset: 5 }
notes:
  - The ch 1 at the start of a row does not count as a stitch. Bobbles are worked on wrong-side rows and pushed through to the right side.
  - Work over the yarns that are not in use, so that no strands lie on the back.
  - For safe sleep, lay a baby on their back in a clear cot, with no loose bedding for the first year. Use this blanket while you are watching, and keep it away from the face.
pieces:
  - name: Blanket
    rows: |
      With A, ch 95.
      Row 1 (RS): Sc in 2nd ch from hook and in each ch across, turn. (94)
      Rows 2-6: Ch 1, sc in each st across, turn. (94)
      Row 7: Ch 1, sc 2 in A, [sc 7 in A, sc in C, sc 5 in A, sc in C, sc 4 in A] 5 times, sc 2 in A, turn. (94)
      Row 8: Ch 1, sc 2 in A, [sc 4 in A, sc in C, sc 5 in A, sc in C, sc 7 in A] 5 times, sc 2 in A, turn. (94)
      Row 9: Ch 1, sc 2 in A, [sc 7 in A, sc in C, sc 5 in A, sc in C, sc 4 in A] 5 times, sc 2 in A, turn. (94)
      Row 10: Ch 1, sc 2 in A, [sc 4 in A, bobble in B, sc in B, bobble in B, sc in B, bobble in B, sc in B, bobble in B, sc 7 in A] 5 times, sc 2 in A, turn. (94)
      Row 11: Ch 1, sc 2 in A, [sc 6 in A, sc 9 in B, sc 3 in A] 5 times, sc 2 in A, turn. (94)
      Row 12: Ch 1, sc 2 in A, [sc 2 in A, bobble in B, sc in B, bobble in B, sc in B, bobble in B, sc in B, bobble in B, sc in B, bobble in B, sc in B, bobble in B, sc 5 in A] 5 times, sc 2 in A, turn. (94)
      Row 13: Ch 1, sc 2 in A, [sc 2 in A, sc 3 in C, sc 11 in B, sc 2 in A] 5 times, sc 2 in A, turn. (94)
      Row 14: Ch 1, sc 2 in A, [sc 2 in A, bobble in B, sc in B, bobble in B, sc in B, bobble in B, sc in B, bobble in B, sc in B, bobble in B, sc in B, sc 4 in C, sc 2 in A] 5 times, sc 2 in A, turn. (94)
      Row 15: Ch 1, sc 2 in A, [sc 2 in A, sc 5 in C, sc 8 in B, sc 3 in A] 5 times, sc 2 in A, turn. (94)
      Row 16: Ch 1, sc 2 in A, [sc 4 in A, bobble in B, sc in B, bobble in B, sc in B, bobble in B, sc in B, bobble in B, sc in A, sc 2 in C, sc 4 in A] 5 times, sc 2 in A, turn. (94)
      Rows 17-24: With A, ch 1, sc in each st across, turn. (94)
      Rows 25-132: Repeat Rows 7-24. (94)
view: { pose: lying, zoom: 1.8, azimuth: 14, elevation: 70, background: blush }
