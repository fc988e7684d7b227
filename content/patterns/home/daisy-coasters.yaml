title: Daisy Coasters
description: A set of four flower coasters with golden centres and twelve rounded petals. Each takes less than half an hour and lies flat under a mug.
difficulty: beginner
access: free
published: 2026-10-05
yarn: { weight: 3, fiber: cotton }
hookMm: 3.5
colors: { A: sunflower, B: white }
notes:
  - The chains at the start of a round only lift the hook, and do not count as a stitch.
  - To join, work a slip stitch in the first stitch of the round.
  - To make a magic ring, wrap the yarn around two fingers, pull a loop up through the circle and work the first stitches over both the circle and the tail. Pull the tail to close the hole.
  - To make a dc, yarn over, insert the hook and pull up a loop. Yarn over and pull through two loops, then yarn over and pull through the last two.
pieces:
  - name: Coaster
    rows: |
      Rnd 1: With A, ch 2, 12 dc in a magic ring, join. (12)
      Rnd 2: Ch 2, 2 dc in each st around, join. (24)
      Rnd 3: With B, ch 2, [dc in next st, 2 dc in next st] 12 times, join. (36)
      Rnd 4: Ch 2, [dc in next 2 sts, 2 dc in next st] 12 times, join. (48)
      Each group of five stitches in the last round fans out into a petal.
      Rnd 5: [Sl st in next st, skip 1 st, 5 dc in next st, skip 1 st] 12 times, join. (72)
    separate: 4
finishing:
  - Dampen each coaster, pin the petals out and leave it to dry flat.
view: { background: sage }
