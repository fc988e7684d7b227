title: Cottage Garden Granny Blanket
description: The classic granny square in four flower-bed colourways, each framed in cream. A rose shell border finishes a blanket that is just right for a lap.
difficulty: easy
access: free
published: 2026-10-05
yarn: { weight: 3, fiber: acrylic }
hookMm: 4.5
colors: { A: mustard, B: rose, C: sage, D: cream, E: teal, F: rust }
fit: blanket toddler or lapghan
notes:
  - The ch 3 at the start of a round counts as a dc throughout. The ch 1 on the border does not count as a stitch. Join each round with a slip stitch in its first stitch.
  - Keep the right side facing you, and fasten off after every round of a square. The ch-2 spaces are the corners and the ch-1 spaces lie along the sides.
pieces:
  - name: Square
    rows: |
      With A, ch 4, join with sl st to form a ring.
      Rnd 1: Ch 3, 2 dc in ring, ch 2, [3 dc in ring, ch 2] 3 times, join. (12 dc)
      Rnd 2: Join B in any ch-2 sp, ch 3, (2 dc, ch 2, 3 dc) in same sp, ch 1, [(3 dc, ch 2, 3 dc) in next ch-2 sp, ch 1] 3 times, join. (24 dc)
      Rnd 3: Join C in any ch-2 sp, ch 3, (2 dc, ch 2, 3 dc) in same sp, ch 1, 3 dc in next ch-1 sp, ch 1, [(3 dc, ch 2, 3 dc) in next ch-2 sp, ch 1, 3 dc in next ch-1 sp, ch 1] 3 times, join. (36 dc)
      Rnd 4: Join D in any ch-2 sp, ch 3, (2 dc, ch 2, 3 dc) in same sp, ch 1, (3 dc in next ch-1 sp, ch 1) twice, [(3 dc, ch 2, 3 dc) in next ch-2 sp, ch 1, (3 dc in next ch-1 sp, ch 1) twice] 3 times, join. (48 dc)
    motifs:
      columns: 8
      rows: 11
      variants: [{}, { colors: [D, F, A, D] }, { colors: [B, C, E, D] }, { colors: [E, D, B, D] }]
      tile: [[1, 2, 3, 4], [3, 4, 1, 2]]
  - name: Border
    rows: |
      With the right side facing, join D just after a corner, at the start of a short side.
      Rnd 1: Ch 1, [work 126 sc evenly along the edge, 3 sc in corner, work 174 sc evenly along the edge, 3 sc in corner] twice, join. (612)
      Rnd 2: Ch 1, [hdc 127, 4 hdc in next st, hdc 176, 4 hdc in next st, hdc] twice, join. (624)
      Rnd 3: With B, ch 1, [sc in next st, skip 2 sts, 7 dc in next st, skip 2 sts] 104 times, join. (832)
    attach: { to: Square, along: all }
