title: Sweetshop Granny Cushion
description: Small three-round granny squares in sugary colours, sewn into a patchwork cushion. Each square is soon finished, so it is a good way to learn the motif.
difficulty: beginner
access: free
published: 2026-11-23
yarn: { weight: 4, fiber: cotton-blend }
hookMm: 4.5
colors: { A: sunflower, B: raspberry, C: cream, D: turquoise, E: violet, F: coral }
notions: [Plain fabric cushion liner to hold the stuffing]
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - Fasten off after each round. Join the next colour in a ch-2 corner space, and work the first corner of the round there.
  - To make a magic ring, wrap the yarn around two fingers, pull a loop up through the circle and work the first stitches over both the circle and the tail. Pull the tail to close the hole.
pieces:
  - name: Square
    rows: |
      Rnd 1: With A, ch 2, [3 dc, ch 2] 4 times in a magic ring, join. (12)
      Rnd 2: With B, ch 2, [(3 dc, ch 2, 3 dc) in next ch-2 sp, ch 1] 4 times, join. (24)
      Rnd 3: With C, ch 2, [(3 dc, ch 2, 3 dc) in next ch-2 sp, ch 1, 3 dc in next ch-1 sp, ch 1] 4 times, join. (36)
    shape: pillow
    note: First fill the liner with the stuffing and close it, so that nothing can work out through the holes. Sew the two panels together along three sides, right sides out. Put the liner in and close the last side.
    motifs:
      columns: 4
      rows: 4
      variants: [{}, { colors: [F, D, C] }, { colors: [B, A, C] }, { colors: [D, E, C] }, { colors: [E, F, C] }]
      tile: [[1, 2, 3, 4], [3, 4, 5, 1], [5, 1, 2, 3], [2, 3, 4, 5]]
view: { azimuth: -18, elevation: 16, background: lilac }
