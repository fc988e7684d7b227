title: Scalloped Bedside Rug
description: A round rug in jumbo yarn, with two rings of eyelets and a scalloped edge. The stitches are so large that it grows to full size in an afternoon.
difficulty: beginner
access: pro
published: 2026-03-30
yarn: { weight: 7, fiber: recycled T-shirt }
hookMm: 12
colors: { A: oatmeal, B: sage, C: forest }
notions: [Non-slip rug underlay]
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - Lay the rug on the floor after each round. If it cups, loosen your stitches; if it ripples, tighten them.
  - To make a magic ring, wrap the yarn around two fingers, pull a loop up through the circle and work the first stitches over both the circle and the tail. Pull the tail to close the hole.
pieces:
  - name: Rug
    rows: |
      Rnd 1: With C, ch 2, 12 dc in a magic ring, join. (12)
      Rnd 2: Ch 2, 2 dc in each st around, join. (24)
      Rnd 3: With A, ch 2, [dc, 2 dc in next st] 12 times, join. (36)
      Rnd 4: Ch 2, [dc in next st, ch 2, skip 1 st] 18 times, join. (18 dc)
      Work the next round into the spaces under the chains, not into the stitches.
      Rnd 5: With B, ch 2, 3 dc in each ch-2 sp around, join. (54)
      Rnd 6: Ch 2, [dc 2, 2 dc in next st] 18 times, join. (72)
      Rnd 7: With A, ch 2, [dc 5, 2 dc in next st] 12 times, join. (84)
      Rnd 8: Ch 2, [dc 2, ch 2, skip 1 st] 28 times, join. (56 dc)
      Rnd 9: With B, ch 2, 4 dc in each ch-2 sp around, join. (112)
      Rnd 10: With A, ch 2, [dc 13, 2 dc in next st] 8 times, join. (120)
      Rnd 11: Ch 2, [dc 9, 2 dc in next st] 12 times, join. (132)
      Rnd 12: With C, ch 1, [sc in next st, skip 2 sts, 7 dc in next st, skip 2 sts] 22 times, join. (176)
finishing:
  - Cut the underlay a little smaller than the rug, and always use it on a hard floor.
view: { pose: lying, elevation: 48, background: blush }
