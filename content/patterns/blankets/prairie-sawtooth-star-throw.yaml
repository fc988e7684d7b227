title: Prairie Sawtooth Star Throw
description: Each square holds a quilter's eight-pointed star with a diamond at its heart, worked in double crochet. Barn red and denim stars alternate on a calico ground.
difficulty: intermediate
access: pro
published: 2026-09-28
yarn: { weight: 4, fiber: cotton-wool }
hookMm: 6
colors: { A: cream, B: denim, C: mustard, D: burgundy }
notes:
  - The ch 1 or ch 2 at the start of a row or round does not count as a stitch.
  - Change colour on the last yarn over of the stitch before. Work over A through the star, but leave B and C hanging on the wrong side at the edges of their shapes.
pieces:
  - name: Square
    rows: |
      With A, ch 28.
      Row 1 (RS): Dc in 3rd ch from hook and in each ch across, turn. (26)
      Row 2: Ch 2, dc 7 in A, dc 1 in B, dc 10 in A, dc 1 in B, dc 7 in A, turn. (26)
      Row 3: Ch 2, dc 7 in A, dc 3 in B, dc 6 in A, dc 3 in B, dc 7 in A, turn. (26)
      Row 4: Ch 2, dc 7 in A, dc 5 in B, dc 2 in A, dc 5 in B, dc 7 in A, turn. (26)
      Row 5: Ch 2, dc 2 in A, dc 10 in B, dc 2 in C, dc 10 in B, dc 2 in A, turn. (26)
      Row 6: Ch 2, dc 4 in A, dc 6 in B, dc 6 in C, dc 6 in B, dc 4 in A, turn. (26)
      Row 7: Ch 2, dc 6 in A, dc 2 in B, dc 10 in C, dc 2 in B, dc 6 in A, turn. (26)
      Row 8: Ch 2, dc 6 in A, dc 2 in B, dc 10 in C, dc 2 in B, dc 6 in A, turn. (26)
      Row 9: Ch 2, dc 4 in A, dc 6 in B, dc 6 in C, dc 6 in B, dc 4 in A, turn. (26)
      Row 10: Ch 2, dc 2 in A, dc 10 in B, dc 2 in C, dc 10 in B, dc 2 in A, turn. (26)
      Row 11: Ch 2, dc 7 in A, dc 5 in B, dc 2 in A, dc 5 in B, dc 7 in A, turn. (26)
      Row 12: Ch 2, dc 7 in A, dc 3 in B, dc 6 in A, dc 3 in B, dc 7 in A, turn. (26)
      Row 13: Ch 2, dc 7 in A, dc 1 in B, dc 10 in A, dc 1 in B, dc 7 in A, turn. (26)
      Row 14: Ch 2, dc in each st across. (26)
    motifs:
      columns: 5
      rows: 7
      variants: [{}, { colors: [A, D, C] }]
      joinColor: A
  - name: Border
    rows: |
      With the right side facing, join A just after a corner, at the start of the top edge.
      Rnd 1: Ch 1, [work 128 sc evenly along the edge, 3 sc in corner, work 180 sc evenly along the edge, 3 sc in corner] twice, join. (628)
      Rnd 2: With D, ch 2 (does not count as a st), [dc 129, 5 dc in next st, dc 182, 5 dc in next st, dc 1] twice, join. (644)
    attach: { to: Square, along: all }
view: { pose: draped, zoom: 0.8, background: sage }
