title: African Flower Hexagon Blanket
description: Six rounded petals are outlined in a dark thread, with a long stitch dipping between each pair. The jewel-coloured flowers are framed in cream and joined edge to edge.
difficulty: intermediate
access: free
published: 2026-04-27
yarn: { weight: 3, fiber: cotton }
hookMm: 4.5
colors: { A: sunflower, B: coral, C: plum, D: cream, E: turquoise, F: lavender }
specialStitches:
  Spike st: Insert the hook between the two groups of Rnd 2 below the chain space, pull up a loop to the height of the current round and finish as an sc, enclosing the chain.
notes:
  - The ch 3 at the start of a round counts as a dc throughout; the ch 1 does not count. Join each round with a slip stitch in its first stitch.
  - Keep the right side facing you. In Rnd 5, each corner of 3 hdc sits above the middle of a petal.
pieces:
  - name: Hexagon
    rows: |
      With A, ch 5, join with sl st to form a ring.
      Rnd 1: Ch 3, dc in ring, ch 1, [2 dc in ring, ch 1] 5 times, join. (12 dc)
      Rnd 2: Join B in any ch-1 sp, ch 3, (dc, ch 1, 2 dc) in same sp, [(2 dc, ch 1, 2 dc) in next ch-1 sp] 5 times, join. (24 dc)
      Rnd 3: Sl st to next ch-1 sp, ch 3, 6 dc in same sp, ch 1, [7 dc in next ch-1 sp, ch 1] 5 times, join. (42 dc)
      Rnd 4: With C, ch 1, [sc in next 7 sts, spike st in next ch-1 sp] 6 times, join. (48)
      Rnd 5: With D, ch 3, hdc 2, 3 hdc in next st, [hdc 2, dc 3, hdc 2, 3 hdc in next st] 5 times, hdc 2, dc 2, join. (60)
      Rnd 6: Ch 1, [sc 4, 3 sc in next st, sc 5] 6 times, join. (72)
    motifs:
      grid: hexagon
      columns: 9
      rows: 13
      variants: [{}, { colors: [A, E, C, D] }, { colors: [A, F, C, D] }]
      tile: [[1, 2, 3], [3, 1, 2]]
view: { pose: draped, background: lilac }
