title: Heart Bonding Squares
description: Two matching soft squares with a heart in the middle and a scalloped edge, for a parent and a baby who is in neonatal care. Each keeps one close, and they are swapped at every visit so that both have the other's scent.
difficulty: easy
access: free
published: 2026-02-02
yarn: { weight: 3, fiber: cotton }
hookMm: 4
colors: { A: cream, B: coral }
stitchMultiple: { multiple: 2, offset: 0 }
notes:
  - The chains at the start of a row or round do not count as a stitch. Where a round says join, sl st in its first stitch. Work over the unused colour, so that there are no strands on the back.
  - Ask the nurses before you bring the squares in, and let them place the baby's one. At home, safe sleep means a clear cot, so keep them out of it.
  - For a wider square, share the extra stitches equally between the two sides of the heart, and keep Rnd 1 of the edging a multiple of 4.
pieces:
  - name: Square
    rows: |
      With A, ch 20.
      Row 1 (RS): Sc in 2nd ch from hook and in each ch across, turn. (19)
      Row 2: Ch 1, sc, [dc, sc] 9 times, turn. (19)
      Row 3: Ch 2, dc, [sc, dc] 9 times, turn. (19)
      Rows 4-5: Ch 1, sc in each st across, turn. (19)
      Row 6: Ch 1, sc 9 in A, sc in B, sc 9 in A, turn. (19)
      Row 7: Ch 1, sc 8 in A, sc 3 in B, sc 8 in A, turn. (19)
      Row 8: Ch 1, sc 7 in A, sc 5 in B, sc 7 in A, turn. (19)
      Row 9: Ch 1, sc 6 in A, sc 7 in B, sc 6 in A, turn. (19)
      Row 10: Ch 1, sc 5 in A, sc 9 in B, sc 5 in A, turn. (19)
      Row 11: Ch 1, sc 4 in A, sc 11 in B, sc 4 in A, turn. (19)
      Row 12: Ch 1, sc 4 in A, sc 11 in B, sc 4 in A, turn. (19)
      Row 13: Ch 1, sc 4 in A, sc 11 in B, sc 4 in A, turn. (19)
      Row 14: Ch 1, sc 4 in A, sc 5 in B, sc in A, sc 5 in B, sc 4 in A, turn. (19)
      Row 15: Ch 1, sc 5 in A, sc 3 in B, sc 3 in A, sc 3 in B, sc 5 in A, turn. (19)
      Rows 16-17: With A, ch 1, sc in each st across, turn. (19)
      Rows 18-19: Repeat Rows 2-3. (19)
      Row 20: Ch 1, sc in each st across. (19)
    separate: 2
  - name: Edging
    rows: |
      With the right side facing, join B just after a corner.
      Rnd 1: Ch 1, [work 17 sc evenly along the edge, 3 sc in corner] 4 times, join. (80)
      Rnd 2: Ch 1, [sc in next st, skip 1 st, 5 hdc in next st, skip 1 st] 20 times, join. (120)
    attach: { to: Square, along: all }
finishing:
  - Wash both squares in unscented detergent, dry them fully and keep them in a clean bag.
view: { azimuth: 36, elevation: 72, zoom: 1.1, background: sage }
