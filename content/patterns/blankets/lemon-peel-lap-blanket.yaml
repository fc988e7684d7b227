title: Lemon Peel Lap Blanket
description: Single and double crochet alternate to make a close, dimpled fabric like the skin of a lemon. Citrus bands are parted by thin white lines and framed in leaf green.
difficulty: beginner
access: pro
published: 2026-04-13
yarn: { weight: 5, fiber: cotton-acrylic }
hookMm: 8
colors: { A: sunflower, B: white, C: butter, D: moss }
fit: blanket toddler or lapghan
stitchMultiple: { multiple: 2, offset: 1 }
notes:
  - The ch 1 at the start of a row or round does not count as a stitch.
  - Always work an sc into a dc and a dc into an sc. Every row starts with an sc and ends with a dc; if yours does not, look back for a missed stitch.
  - Change colour on the last yarn over of a row, and cut the old yarn.
pieces:
  - name: Blanket
    rows: |
      With A, ch 81.
      Row 1 (RS): Sc in 2nd ch from hook, dc in next ch, [sc in next ch, dc in next ch] 39 times, turn. (80)
      Rows 2-8: Ch 1, [sc in next st, dc in next st] 40 times, turn. (80)
      Rows 9-10: With B, repeat Row 2. (80)
      Rows 11-18: With C, repeat Row 2. (80)
      Rows 19-20: With B, repeat Row 2. (80)
      Rows 21-28: With A, repeat Row 2. (80)
      Rows 29-88: Repeat Rows 9-28. (80)
  - name: Border
    rows: |
      With the right side facing, join D just after a corner, at the start of the top edge.
      Rnd 1: Ch 1, [work 78 sc evenly along the edge, 3 sc in corner, work 114 sc evenly along the edge, 3 sc in corner] twice, join. (396)
      Rnd 2: Ch 1, [hdc 79, 3 hdc in next st, hdc 116, 3 hdc in next st, hdc 1] twice, join. (404)
    attach: { to: Blanket, along: all }
view: { pose: turnedBack, background: sky }
