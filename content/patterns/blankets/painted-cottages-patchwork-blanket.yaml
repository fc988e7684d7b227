title: Painted Cottages Patchwork Blanket
description: Each square holds a little house with a slate roof, a door and two windows. Painted in four colours and lined up in streets, they make a friendly first picture blanket.
difficulty: easy
access: pro
published: 2026-03-30
yarn: { weight: 5, fiber: acrylic }
hookMm: 7
colors: { A: cream, B: coral, C: slate, D: sunflower, E: turquoise, F: lavender }
notes:
  - The chains at the start of a row or round do not count as a stitch.
  - Change colour on the last yarn over of the stitch before. Work over A all the way across, and over B in the door and windows. Leave B and C hanging on the wrong side at the edges of their shapes.
  - Lay out every square right side up, with its roof at the top.
pieces:
  - name: Square
    rows: |
      With A, ch 19.
      Row 1 (RS): Hdc in 3rd ch from hook and in each ch across, turn. (17)
      Row 2: Ch 2, hdc 2 in A, hdc 5 in B, hdc 3 in C, hdc 5 in B, hdc 2 in A, turn. (17)
      Row 3: Ch 2, hdc 2 in A, hdc 5 in B, hdc 3 in C, hdc 5 in B, hdc 2 in A, turn. (17)
      Row 4: Ch 2, hdc 2 in A, hdc 5 in B, hdc 3 in C, hdc 5 in B, hdc 2 in A, turn. (17)
      Row 5: Ch 2, hdc 2 in A, hdc 13 in B, hdc 2 in A, turn. (17)
      Row 6: Ch 2, hdc 2 in A, hdc 2 in B, hdc 2 in A, hdc 5 in B, hdc 2 in A, hdc 2 in B, hdc 2 in A, turn. (17)
      Row 7: Ch 2, hdc 2 in A, hdc 2 in B, hdc 2 in A, hdc 5 in B, hdc 2 in A, hdc 2 in B, hdc 2 in A, turn. (17)
      Row 8: Ch 2, hdc 2 in A, hdc 13 in B, hdc 2 in A, turn. (17)
      Row 9: Ch 2, hdc 1 in A, hdc 15 in C, hdc 1 in A, turn. (17)
      Row 10: Ch 2, hdc 3 in A, hdc 11 in C, hdc 3 in A, turn. (17)
      Row 11: Ch 2, hdc 5 in A, hdc 7 in C, hdc 5 in A, turn. (17)
      Row 12: Ch 2, hdc 7 in A, hdc 3 in C, hdc 7 in A, turn. (17)
      Row 13: Ch 2, hdc in each st across. (17)
    motifs:
      columns: 6
      rows: 8
      variants: [{}, { colors: [A, D, C] }, { colors: [A, E, C] }, { colors: [A, F, C] }]
      tile: [[1, 2, 3, 4], [3, 4, 1, 2]]
      joinColor: A
  - name: Border
    rows: |
      With the right side facing, join A just after a corner, at the start of the top edge.
      Rnd 1: Ch 1, [work 100 sc evenly along the edge, 3 sc in corner, work 135 sc evenly along the edge, 3 sc in corner] twice, join. (482)
      Rnd 2: Ch 1, [hdc 101, 3 hdc in next st, hdc 137, 3 hdc in next st, hdc 1] twice, join. (490)
      Rnd 3: With C, ch 1, [hdc 102, 3 hdc in next st, hdc 139, 3 hdc in next st, hdc 2] twice, join. (498)
    attach: { to: Square, along: all }
view: { pose: draped, azimuth: 22, elevation: 60, zoom: 0.9, background: blush }
