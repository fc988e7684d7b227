title: Clubhouse Argyle Scarf
description: Three columns of tall diamonds are crossed by a dotted lattice, all crocheted in as you go. Up to four colours share a row, in a fine yarn that keeps the scarf supple.
difficulty: advanced
access: pro
published: 2026-09-28
yarn: { weight: 2, fiber: merino wool }
hookMm: 4
colors: { A: forest, B: ochre, C: burgundy, D: cream }
stitchMultiple: { multiple: 12, offset: 2 }
notes:
  - The ch 1 at the start of a row does not count as a stitch. Make it in the colour of the first stitch. Even rows are the right side.
  - Change colour on the last yarn over of the stitch before. Lay the resting yarn along the top of the stitches below and crochet over it, loosely enough that the fabric does not pucker.
  - Wind two bobbins of B and one of C, one for each column of diamonds, and drop them to the wrong side. Only A and D travel across the row. Carry D through the odd rows too, so that it is ready at the edge.
pieces:
  - name: Scarf
    rows: |
      With A, ch 38.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (37)
      Row 2: Ch 1, [sc 1 in D, sc 11 in A] 3 times, sc 1 in D, turn. (37)
      Row 3: Ch 1, sc 6 in A, sc 1 in B, sc 11 in A, sc 1 in C, sc 11 in A, sc 1 in B, sc 6 in A, turn. (37)
      Row 4: Ch 1, sc 1 in A, sc 1 in D, sc 4 in A, sc 1 in B, sc 4 in A, sc 1 in D, sc 1 in A, sc 1 in D, sc 4 in A, sc 1 in C, sc 4 in A, sc 1 in D, sc 1 in A, sc 1 in D, sc 4 in A, sc 1 in B, sc 4 in A, sc 1 in D, sc 1 in A, turn. (37)
      Row 5: Ch 1, sc 6 in A, sc 1 in B, sc 11 in A, sc 1 in C, sc 11 in A, sc 1 in B, sc 6 in A, turn. (37)
      Row 6: Ch 1, sc 2 in A, sc 1 in D, sc 2 in A, sc 3 in B, sc 2 in A, sc 1 in D, sc 3 in A, sc 1 in D, sc 2 in A, sc 3 in C, sc 2 in A, sc 1 in D, sc 3 in A, sc 1 in D, sc 2 in A, sc 3 in B, sc 2 in A, sc 1 in D, sc 2 in A, turn. (37)
      Row 7: Ch 1, sc 5 in A, sc 3 in B, sc 9 in A, sc 3 in C, sc 9 in A, sc 3 in B, sc 5 in A, turn. (37)
      Row 8: Ch 1, sc 3 in A, sc 1 in D, sc 5 in B, sc 1 in D, sc 5 in A, sc 1 in D, sc 5 in C, sc 1 in D, sc 5 in A, sc 1 in D, sc 5 in B, sc 1 in D, sc 3 in A, turn. (37)
      Row 9: Ch 1, sc 4 in A, sc 5 in B, sc 7 in A, sc 5 in C, sc 7 in A, sc 5 in B, sc 4 in A, turn. (37)
      Row 10: Ch 1, sc 3 in A, sc 1 in B, sc 1 in D, sc 3 in B, sc 1 in D, sc 1 in B, sc 5 in A, sc 1 in C, sc 1 in D, sc 3 in C, sc 1 in D, sc 1 in C, sc 5 in A, sc 1 in B, sc 1 in D, sc 3 in B, sc 1 in D, sc 1 in B, sc 3 in A, turn. (37)
      Row 11: Ch 1, sc 3 in A, sc 7 in B, sc 5 in A, sc 7 in C, sc 5 in A, sc 7 in B, sc 3 in A, turn. (37)
      Row 12: Ch 1, sc 2 in A, sc 3 in B, sc 1 in D, sc 1 in B, sc 1 in D, sc 3 in B, sc 3 in A, sc 3 in C, sc 1 in D, sc 1 in C, sc 1 in D, sc 3 in C, sc 3 in A, sc 3 in B, sc 1 in D, sc 1 in B, sc 1 in D, sc 3 in B, sc 2 in A, turn. (37)
      Row 13: Ch 1, sc 2 in A, sc 9 in B, sc 3 in A, sc 9 in C, sc 3 in A, sc 9 in B, sc 2 in A, turn. (37)
      Row 14: Ch 1, sc 1 in A, sc 5 in B, sc 1 in D, sc 5 in B, sc 1 in A, sc 5 in C, sc 1 in D, sc 5 in C, sc 1 in A, sc 5 in B, sc 1 in D, sc 5 in B, sc 1 in A, turn. (37)
      Row 15: Ch 1, sc 2 in A, sc 9 in B, sc 3 in A, sc 9 in C, sc 3 in A, sc 9 in B, sc 2 in A, turn. (37)
      Row 16: Ch 1, sc 2 in A, sc 3 in B, sc 1 in D, sc 1 in B, sc 1 in D, sc 3 in B, sc 3 in A, sc 3 in C, sc 1 in D, sc 1 in C, sc 1 in D, sc 3 in C, sc 3 in A, sc 3 in B, sc 1 in D, sc 1 in B, sc 1 in D, sc 3 in B, sc 2 in A, turn. (37)
      Row 17: Ch 1, sc 3 in A, sc 7 in B, sc 5 in A, sc 7 in C, sc 5 in A, sc 7 in B, sc 3 in A, turn. (37)
      Row 18: Ch 1, sc 3 in A, sc 1 in B, sc 1 in D, sc 3 in B, sc 1 in D, sc 1 in B, sc 5 in A, sc 1 in C, sc 1 in D, sc 3 in C, sc 1 in D, sc 1 in C, sc 5 in A, sc 1 in B, sc 1 in D, sc 3 in B, sc 1 in D, sc 1 in B, sc 3 in A, turn. (37)
      Row 19: Ch 1, sc 4 in A, sc 5 in B, sc 7 in A, sc 5 in C, sc 7 in A, sc 5 in B, sc 4 in A, turn. (37)
      Row 20: Ch 1, sc 3 in A, sc 1 in D, sc 5 in B, sc 1 in D, sc 5 in A, sc 1 in D, sc 5 in C, sc 1 in D, sc 5 in A, sc 1 in D, sc 5 in B, sc 1 in D, sc 3 in A, turn. (37)
      Row 21: Ch 1, sc 5 in A, sc 3 in B, sc 9 in A, sc 3 in C, sc 9 in A, sc 3 in B, sc 5 in A, turn. (37)
      Row 22: Ch 1, sc 2 in A, sc 1 in D, sc 2 in A, sc 3 in B, sc 2 in A, sc 1 in D, sc 3 in A, sc 1 in D, sc 2 in A, sc 3 in C, sc 2 in A, sc 1 in D, sc 3 in A, sc 1 in D, sc 2 in A, sc 3 in B, sc 2 in A, sc 1 in D, sc 2 in A, turn. (37)
      Row 23: Ch 1, sc 6 in A, sc 1 in B, sc 11 in A, sc 1 in C, sc 11 in A, sc 1 in B, sc 6 in A, turn. (37)
      Row 24: Ch 1, sc 1 in A, sc 1 in D, sc 4 in A, sc 1 in B, sc 4 in A, sc 1 in D, sc 1 in A, sc 1 in D, sc 4 in A, sc 1 in C, sc 4 in A, sc 1 in D, sc 1 in A, sc 1 in D, sc 4 in A, sc 1 in B, sc 4 in A, sc 1 in D, sc 1 in A, turn. (37)
      Row 25: Ch 1, sc 6 in A, sc 1 in B, sc 11 in A, sc 1 in C, sc 11 in A, sc 1 in B, sc 6 in A, turn. (37)
      Rows 26-313: Repeat Rows 2-25. (37)
      Row 314: Repeat Row 2. (37)
      Row 315: With A, ch 1, sc in each st across. (37)
finishing:
  - Dampen the scarf, pin the edges straight and leave it to dry, which evens out the colour changes.
view: { pose: folded, zoom: 1.25, background: cream }
