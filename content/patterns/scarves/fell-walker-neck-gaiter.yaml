title: Fell Walker Neck Gaiter
description: A close-fitting tube of post stitch ribbing, with no loose ends to flap in the wind. It widens at the bottom to cover the gap inside a coat collar.
difficulty: easy
access: free
published: 2026-02-02
yarn: { weight: 4, fiber: merino wool }
hookMm: 5
colors: { A: slate, B: orange }
stitchMultiple: { multiple: 4, offset: 0 }
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - The gaiter is worked from the top down. Make the starting chain loosely, and check that the joined ring slips over your head.
  - Work an FPdc around the upright post of the stitch below from the front, and a BPdc from the back.
pieces:
  - name: Gaiter
    rows: |
      With B, ch 80, join with sl st to form a ring.
      Rnd 1: Ch 2, dc in each ch around, join. (80)
      Rnd 2: Ch 2, [FPdc around next 2 sts, BPdc around next 2 sts] 20 times, join. (80)
      Rnd 3: With A, repeat Rnd 2. (80)
      Rnd 4: With B, repeat Rnd 2. (80)
      Rnds 5-22: With A, repeat Rnd 2. (80)
      Rnd 23: Ch 2, [FPdc around next 2 sts, 2 dc in next st, dc in next st] 20 times, join. (100)
      Rnds 24-25: Ch 2, [FPdc around next 2 sts, BPdc around next 3 sts] 20 times, join. (100)
      Rnd 26: Ch 2, [FPdc around next 2 sts, dc in next st, 2 dc in next st, dc in next st] 20 times, join. (120)
      Rnds 27-28: Ch 2, [FPdc around next 2 sts, BPdc around next 4 sts] 20 times, join. (120)
    direction: up
view: { pose: standing, elevation: 24, background: sage }
