title: Granny Stripe Project Bag
description: Rounds of granny clusters turn leftover yarn into a roomy sack for your work in progress. The drawstring runs through gaps that the stitch leaves by itself.
difficulty: beginner
access: free
published: 2026-01-05
yarn: { weight: 4, fiber: acrylic }
hookMm: 4.5
colors: { A: navy, B: coral, C: cream, D: mustard, E: aqua }
notes:
  - The chains at the start of a round or row do not count as a stitch, except where the instruction says that they do. Join each round with a slip stitch in its first stitch.
  - A granny cluster is 3 dc worked into one gap. From Rnd 10, put the hook under the chain between two clusters, not into a stitch.
  - Cut the yarn at each colour change and crochet over the tail for a few stitches.
pieces:
  - name: Bag
    rows: |
      Rnd 1: With A, ch 2, 12 dc in a magic ring, join. (12)
      Rnd 2: Ch 2, 2 dc in each st around, join. (24)
      Rnd 3: Ch 2, [dc, 2 dc in next st] 12 times, join. (36)
      Rnd 4: Ch 2, [dc, 2 dc in next st, dc] 12 times, join. (48)
      Rnd 5: Ch 2, [dc 3, 2 dc in next st] 12 times, join. (60)
      Rnd 6: Ch 2, [dc 2, 2 dc in next st, dc 2] 12 times, join. (72)
      Rnd 7: Ch 2, [dc 5, 2 dc in next st] 12 times, join. (84)
      Rnd 8: Ch 2, [dc 3, 2 dc in next st, dc 3] 12 times, join. (96)
      Rnd 9: Ch 2, [3 dc in next st, ch 1, skip 3 sts] 24 times, join. (72 dc)
      Rnd 10: Join B in any ch-1 sp, ch 3 (counts as dc), 2 dc in same sp, ch 1, [3 dc in next ch-1 sp, ch 1] 23 times, join. (72 dc)
      Rnd 11: Join C in any ch-1 sp, ch 3 (counts as dc), 2 dc in same sp, ch 1, [3 dc in next ch-1 sp, ch 1] 23 times, join. (72 dc)
      Rnd 12: Join D in any ch-1 sp, ch 3 (counts as dc), 2 dc in same sp, ch 1, [3 dc in next ch-1 sp, ch 1] 23 times, join. (72 dc)
      Rnd 13: Join E in any ch-1 sp, ch 3 (counts as dc), 2 dc in same sp, ch 1, [3 dc in next ch-1 sp, ch 1] 23 times, join. (72 dc)
      Rnd 14: Join A in any ch-1 sp, ch 3 (counts as dc), 2 dc in same sp, ch 1, [3 dc in next ch-1 sp, ch 1] 23 times, join. (72 dc)
      Rnds 15-29: Repeat Rnds 10-14. (72 dc)
      Rnd 30: Ch 2, dc in each st and ch around, join. (96)
      Rnd 31: Ch 2, dc in each st around, join. (96)
      Rnd 32: With B, ch 1, sc in each st around, join. (96)
    details:
      - { kind: drawstring, color: C, round: 29 }
view: { background: blush }
