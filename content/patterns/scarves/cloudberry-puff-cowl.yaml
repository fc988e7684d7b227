title: Cloudberry Puff Cowl
description: A deep, squashy cowl with bands of puff stitches between lacy shells. It is worked in rounds, so there is no seam.
difficulty: easy
access: free
published: 2026-12-28
yarn: { weight: 4, fiber: merino wool }
hookMm: 6
colors: { A: apricot, B: cream }
stitchMultiple: { multiple: 6, offset: 0 }
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - Lay the starting chain flat before you join it, so that it is not twisted.
  - Each group of 5 dc is a shell. In Rnd 6, it goes into the middle dc of the shell below.
pieces:
  - name: Cowl
    rows: |
      With A, ch 78, join with sl st to form a ring.
      Rnd 1: Ch 1, hdc in each ch around, join. (78)
      Rnd 2: With A, ch 1, hdc in each st around, join. (78)
      Rnd 3: With B, ch 2, [puff in next st, hdc in next st] 39 times, join. (78)
      Rnd 4: With A, ch 1, hdc in each st around, join. (78)
      Rnd 5: Ch 2, [dc in next st, skip 2 sts, 5 dc in next st, skip 2 sts] 13 times, join. (78)
      Rnd 6: Ch 2, [dc in next st, skip 2 sts, 5 dc in next st, skip 2 sts] 13 times, join. (78)
      Rnds 7-16: Repeat Rnds 2-6. (78)
      Rnds 17-19: Repeat Rnds 2-4. (78)
      Rnd 20: Ch 1, sc in each st around, join. (78)
view: { background: sage }
