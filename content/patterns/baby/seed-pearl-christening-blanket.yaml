title: Seed Pearl Christening Blanket
description: An heirloom in fine wool, with diamonds of tiny bobbles between raised columns and bands of closed fans. A picot scallop finishes the hem, and the texture gives the look of lace without its holes.
difficulty: advanced
access: pro
published: 2026-05-11
yarn: { weight: 1, fiber: merino wool }
hookMm: 3.25
colors: { A: cream, B: blush }
stitchMultiple: { multiple: 12, offset: 2 }
notes:
  - The chains at the start of a row do not count as a stitch. Bobbles are worked on wrong-side rows and pushed through to the right side.
  - The post stitches are worked from the back on wrong-side rows and from the front on right-side rows, so that each column stands out on the right side.
  - For safe sleep, lay a baby on their back in a clear cot, with no loose bedding for the first year. Use this blanket while you are watching, and keep it away from the face.
pieces:
  - name: Blanket
    rows: |
      With A, ch 134.
      Row 1 (RS): Hdc in 2nd ch from hook and in each ch across, turn. (133)
      Row 2: With A, ch 1, hdc, [hdc 5, bobble, hdc 5, BPdc around next st] 10 times, hdc 5, bobble, hdc 6, turn. (133)
      Row 3: Ch 1, hdc, [hdc 11, FPdc around next st] 10 times, hdc 12, turn. (133)
      Row 4: Ch 1, hdc, [hdc 3, bobble, hdc 3, bobble, hdc 3, BPdc around next st] 10 times, hdc 3, bobble, hdc 3, bobble, hdc 4, turn. (133)
      Row 5: Repeat Row 3. (133)
      Row 6: Ch 1, hdc, [hdc, bobble, hdc 7, bobble, hdc, BPdc around next st] 10 times, hdc, bobble, hdc 7, bobble, hdc 2, turn. (133)
      Rows 7-9: Repeat Rows 3-5. (133)
      Rows 10-11: Repeat Rows 2-3. (133)
      Row 12: With B, ch 1, sc in front loop only of each st across, turn. (133)
      Row 13: Ch 1, sc in first st, [skip 2 sts, 5 dc in next st, skip 2 sts, sc in next st] 22 times, turn. (133)
      Row 14: With A, ch 2, dc in first st, [hdc, sc 3, hdc, dc] 22 times, turn. (133)
      Row 15: Ch 1, hdc in back loop only of each st across, turn. (133)
      Rows 16-113: Repeat Rows 2-15. (133)
      Rows 114-124: Repeat Rows 2-12. (133)
      Row 125: Ch 1, sc in first st, [skip 2 sts, (4 dc, picot, 3 dc) in next st, skip 2 sts, sc in next st] 22 times. (177)
finishing:
  - Soak the blanket, pin it out with a pin in every picot, and leave it to dry. Do not press the bobbles.
view: { pose: draped, background: sky }
