title: Tailor's Houndstooth Throw
description: The jagged check of a tweed jacket is enlarged in charcoal and cream tapestry crochet. It is worked in double crochet for drape, and bound with a narrow camel edge.
difficulty: intermediate
access: pro
published: 2026-10-19
yarn: { weight: 5, fiber: wool-blend }
hookMm: 7
colors: { A: charcoal, B: cream, C: caramel }
stitchMultiple: { multiple: 16, offset: 1 }
notes:
  - The ch 1 or ch 2 at the start of a row does not count as a stitch.
  - Change colour on the last yarn over of the stitch before. Work over the resting yarn right to the end of each row, and tug it gently so that it does not show.
pieces:
  - name: Throw
    rows: |
      With A, ch 113.
      Row 1 (RS): Sc in 2nd ch from hook and in each ch across, turn. (112)
      Row 2: With A, ch 2, dc 8 in A, [dc 4 in B, dc 12 in A] 6 times, dc 4 in B, dc 4 in A, turn. (112)
      Row 3: With B, ch 2, [dc 2 in B, dc 4 in A, dc 2 in B, dc 8 in A] 7 times, turn. (112)
      Row 4: With A, ch 2, [dc 12 in A, dc 4 in B] 7 times, turn. (112)
      Row 5: With A, ch 2, dc 2 in A, [dc 4 in B, dc 12 in A] 6 times, dc 4 in B, dc 10 in A, turn. (112)
      Row 6: With A, ch 2, [dc 4 in A, dc 12 in B] 7 times, turn. (112)
      Row 7: With B, ch 2, [dc 8 in B, dc 2 in A, dc 4 in B, dc 2 in A] 7 times, turn. (112)
      Row 8: With B, ch 2, dc 4 in B, [dc 4 in A, dc 12 in B] 6 times, dc 4 in A, dc 8 in B, turn. (112)
      Row 9: With B, ch 2, dc 10 in B, [dc 4 in A, dc 12 in B] 6 times, dc 4 in A, dc 2 in B, turn. (112)
      Rows 10-81: Repeat Rows 2-9. (112)
  - name: Border
    rows: |
      With the right side facing, join C just after a corner, at the start of the top edge.
      Rnd 1: Ch 1, [work 110 sc evenly along the edge, 3 sc in corner, work 140 sc evenly along the edge, 3 sc in corner] twice, join. (512)
      Rnd 2: Ch 1, [sc 111, 3 sc in next st, sc 142, 3 sc in next st, sc 1] twice, join. (520)
      Rnd 3: Ch 1, [sc 112, 3 sc in next st, sc 144, 3 sc in next st, sc 2] twice, join. (528)
    attach: { to: Throw, along: all }
view: { pose: draped, zoom: 0.9, background: blush }
