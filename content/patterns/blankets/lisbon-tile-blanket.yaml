title: Lisbon Tile Blanket
description: A blue four-petalled flower is worked into each white square in tapestry rounds. Where four tiles meet, their corners form a second, golden-centred pattern.
difficulty: intermediate
access: pro
week: 11
yarn: { weight: 4, fiber: cotton }
hookMm: 6
colors: { A: white, B: cobalt, C: sunflower }
notes:
  - The ch 1 at the start of a round does not count as a stitch. Join each round with a slip stitch in its first stitch, which lies in the middle of a side.
  - Change colour on the last yarn over of the stitch before, and work over the resting yarn. Cut C after Rnd 2 and join it again for Rnd 11.
pieces:
  - name: Tile
    rows: |
      Rnd 1: With C, ch 1, 8 sc in a magic ring, join. (8)
      Rnd 2: Ch 1, [sc 1, 3 sc in next st] 4 times, join. (16)
      Rnd 3: With B, ch 1, [sc 2 in B, 3 sc in next st in A, sc 1 in B] 4 times, join. (24)
      Rnd 4: With B, ch 1, [sc 2 in B, sc 1 in A, 3 sc in next st in A, sc 1 in A, sc 1 in B] 4 times, join. (32)
      Rnd 5: With B, ch 1, [sc 3 in B, sc 1 in A, 3 sc in next st in A, sc 1 in A, sc 2 in B] 4 times, join. (40)
      Rnd 6: With B, ch 1, [sc 3 in B, sc 2 in A, 3 sc in next st in A, sc 2 in A, sc 2 in B] 4 times, join. (48)
      Rnd 7: With B, ch 1, [sc 2 in B, sc 4 in A, 3 sc in next st in A, sc 4 in A, sc 1 in B] 4 times, join. (56)
      Rnd 8: With B, ch 1, [sc 1 in B, sc 6 in A, 3 sc in next st in B, sc 6 in A] 4 times, join. (64)
      Rnd 9: With A, ch 1, [sc 7 in A, sc 1 in B, 3 sc in next st in B, sc 1 in B, sc 6 in A] 4 times, join. (72)
      Rnd 10: With A, ch 1, [sc 6 in A, sc 2 in B, sc 1 in A, 3 sc in next st in A, sc 1 in A, sc 2 in B, sc 5 in A] 4 times, join. (80)
      Rnd 11: With C, ch 1, [sc 1 in C, sc 5 in A, sc 1 in B, sc 2 in A, sc 1 in C, 3 sc in next st in C, sc 1 in C, sc 2 in A, sc 1 in B, sc 5 in A] 4 times, join. (88)
    motifs: { columns: 6, rows: 8, joinColor: A }
  - name: Border
    rows: |
      With the right side facing, join B just after a corner, at the start of the top edge.
      Rnd 1: Ch 1, [work 126 sc evenly along the edge, 3 sc in corner, work 168 sc evenly along the edge, 3 sc in corner] twice, join. (600)
      Rnd 2: Ch 1, [hdc 127, 3 hdc in next st, hdc 170, 3 hdc in next st, hdc 1] twice, join. (608)
    attach: { to: Tile, along: all }
view: { pose: draped, background: peach }
