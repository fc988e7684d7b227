title: Tulip Field Cowl
description: Rows of popcorn tulips grow out of green V-stitch leaves on a cream ground. Each row of flowers uses only a small ball of its colour.
difficulty: intermediate
access: pro
week: 12
yarn: { weight: 4, fiber: cotton-wool }
hookMm: 5
colors: { A: cream, B: green, C: raspberry, D: sunflower, E: lavender }
stitchMultiple: { multiple: 4, offset: 0 }
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - Lay the starting chain flat before you join it, so that it is not twisted.
  - Work each popcorn into the chain space in the middle of a pair of leaves. Start each round of flowers in the space nearest the join, so that you can carry A up the inside there. Cut the other colours after each round. The totals leave out chains.
pieces:
  - name: Cowl
    rows: |
      With A, ch 88, join with sl st to form a ring.
      Rnd 1: Ch 2, dc in each ch around, join. (88)
      Rnd 2: With A, ch 1, sc in each st around, join. (88)
      Rnd 3: With B, ch 2, [(2 dc, ch 1, 2 dc) in next st, skip 3 sts] 22 times, join. (88 dc)
      Rnd 4: Join C in any ch-1 sp, ch 2, popcorn in same sp, ch 3, [popcorn in next ch-1 sp, ch 3] 21 times, join. (22)
      Rnd 5: With A, ch 2, [4 dc in next ch-3 sp] 22 times, join. (88)
      Rnds 6-7: Repeat Rnds 2-3. (88 dc)
      Rnd 8: Join D in any ch-1 sp, ch 2, popcorn in same sp, ch 3, [popcorn in next ch-1 sp, ch 3] 21 times, join. (22)
      Rnd 9: Repeat Rnd 5. (88)
      Rnds 10-11: Repeat Rnds 2-3. (88 dc)
      Rnd 12: Join E in any ch-1 sp, ch 2, popcorn in same sp, ch 3, [popcorn in next ch-1 sp, ch 3] 21 times, join. (22)
      Rnd 13: Repeat Rnd 5. (88)
      Rnds 14-17: Repeat Rnds 2-5. (88)
      Rnd 18: With B, ch 1, sc in each st around, join. (88)
view: { background: sky }
