title: Carnival Granny Stripe Snood
description: Groups of three double crochets nestle between each other in a new colour every round. The snood is deep enough to fall in soft folds, and a good home for leftovers.
difficulty: beginner
access: free
published: 2026-03-02
yarn: { weight: 3, fiber: wool-blend }
hookMm: 4.5
colors: { A: plum, B: raspberry, C: orange, D: sunflower, E: teal, F: blush }
stitchMultiple: { multiple: 4, offset: 0 }
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - Lay the starting chain flat before you join it, so that it is not twisted.
  - From Rnd 3, work into the gaps under the chains, not into the tops of the stitches. The totals count only the dc.
  - Cut the yarn whenever the colour changes. To join the next colour, pull a loop of it through any gap and make the starting chains.
pieces:
  - name: Snood
    rows: |
      With A, ch 108, join with sl st to form a ring.
      Rnd 1: Ch 1, hdc in each ch around, join. (108)
      Rnd 2: Ch 2, [3 dc in next st, ch 1, skip 3 sts] 27 times, join. (81 dc)
      Rnd 3: Join B in any ch-1 sp, ch 2, 3 dc in same sp, ch 1, [3 dc in next ch-1 sp, ch 1] 26 times, join. (81 dc)
      Rnd 4: Join C in any ch-1 sp, ch 2, 3 dc in same sp, ch 1, [3 dc in next ch-1 sp, ch 1] 26 times, join. (81 dc)
      Rnd 5: Join D in any ch-1 sp, ch 2, 3 dc in same sp, ch 1, [3 dc in next ch-1 sp, ch 1] 26 times, join. (81 dc)
      Rnd 6: Join E in any ch-1 sp, ch 2, 3 dc in same sp, ch 1, [3 dc in next ch-1 sp, ch 1] 26 times, join. (81 dc)
      Rnd 7: Join F in any ch-1 sp, ch 2, 3 dc in same sp, ch 1, [3 dc in next ch-1 sp, ch 1] 26 times, join. (81 dc)
      Rnd 8: Join A in any ch-1 sp, ch 2, 3 dc in same sp, ch 1, [3 dc in next ch-1 sp, ch 1] 26 times, join. (81 dc)
      Rnds 9-26: Repeat Rnds 3-8. (81 dc)
      Rnd 27: Ch 1, [hdc in next 3 sts, hdc in next ch-1 sp] 27 times, join. (108)
view: { background: cream }
