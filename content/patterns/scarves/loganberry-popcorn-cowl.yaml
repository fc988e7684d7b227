title: Loganberry Popcorn Diamond Cowl
description: Plump popcorns outline a ring of diamonds, each with one berry at its centre. Raised ridges frame the band, and a single colour lets the texture show.
difficulty: intermediate
access: free
published: 2026-09-07
yarn: { weight: 4, fiber: merino wool }
hookMm: 5.5
colors: { A: raspberry }
stitchMultiple: { multiple: 12, offset: 0 }
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - Lay the starting chain flat before you join it, so that it is not twisted.
  - Push each popcorn to the outside as you close it. In the next round, work just one stitch into its top.
pieces:
  - name: Cowl
    rows: |
      With A, ch 84, join with sl st to form a ring.
      Rnd 1: Ch 2, dc in each ch around, join. (84)
      Rnds 2-3: Ch 2, BPdc around each st around, join. (84)
      Rnd 4: Ch 2, dc in each st around, join. (84)
      Rnd 5: Ch 2, [dc in next 6 sts, popcorn in next st, dc in next 5 sts] 7 times, join. (84)
      Rnd 6: Ch 2, [dc in next 5 sts, popcorn in next st, dc in next st, popcorn in next st, dc in next 4 sts] 7 times, join. (84)
      Rnd 7: Ch 2, [dc in next 4 sts, popcorn in next st, dc in next 3 sts, popcorn in next st, dc in next 3 sts] 7 times, join. (84)
      Rnd 8: Ch 2, [dc in next 3 sts, popcorn in next st, dc in next 5 sts, popcorn in next st, dc in next 2 sts] 7 times, join. (84)
      Rnd 9: Ch 2, [dc in next 2 sts, popcorn in next st, dc in next 3 sts, popcorn in next st, dc in next 3 sts, popcorn in next st, dc in next st] 7 times, join. (84)
      Rnd 10: Ch 2, [dc in next 3 sts, popcorn in next st, dc in next 5 sts, popcorn in next st, dc in next 2 sts] 7 times, join. (84)
      Rnd 11: Ch 2, [dc in next 4 sts, popcorn in next st, dc in next 3 sts, popcorn in next st, dc in next 3 sts] 7 times, join. (84)
      Rnd 12: Ch 2, [dc in next 5 sts, popcorn in next st, dc in next st, popcorn in next st, dc in next 4 sts] 7 times, join. (84)
      Rnd 13: Ch 2, [dc in next 6 sts, popcorn in next st, dc in next 5 sts] 7 times, join. (84)
      Rnd 14: Repeat Rnd 4. (84)
      Rnds 15-16: Repeat Rnd 2. (84)
      Rnd 17: Ch 1, sc in each st around, join. (84)
view: { background: cream }
