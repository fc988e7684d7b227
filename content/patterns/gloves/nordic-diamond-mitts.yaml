title: Nordic Diamond Fingerless Mitts
description: Fingerless mitts with a band of colourwork diamonds around the wrist and a short thumb. A picot edge frames the knuckles and leaves the fingers free.
difficulty: intermediate
access: pro
published: 2026-12-07
yarn: { weight: 2, fiber: wool }
hookMm: 3.5
colors: { A: denim, B: cream, C: mustard }
fit: hand woman M
pair: true
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch. In two-colour rounds, work over the unused yarn.
pieces:
  - name: Mitt
    rows: |
      With A, ch 36 loosely, join with sl st to form a ring.
      Rnd 1: Ch 2, dc in each ch around, join. (36)
      Rnds 2-3: Ch 2, [FPdc around next 2 sts, BPdc around next st] 12 times, join. (36)
      Rnd 4: With C, ch 1, sc in each st around, join. (36)
      Rnd 5: With B, ch 1, sc in each st around, join. (36)
      Rnd 6: Ch 1, [sc 2 in B, sc in A, sc 3 in B] 6 times, join. (36)
      Rnd 7: Ch 1, [sc in B, sc 3 in A, sc 2 in B] 6 times, join. (36)
      Rnd 8: Ch 1, [sc 5 in A, sc in B] 6 times, join. (36)
      Rnd 9: Repeat Rnd 7. (36)
      Rnd 10: Repeat Rnd 6. (36)
      Rnd 11: With B, ch 1, sc in each st around, join. (36)
      Rnd 12: With C, ch 1, sc in each st around, join. (36)
      Rnds 13-15: With A, ch 1, sc in each st around, join. (36)
      Rnd 16: Ch 1, sc 17, inc twice, sc 17, join. (38)
      Rnd 17: Ch 1, sc in each st around, join. (38)
      Rnd 18: Ch 1, sc 17, inc, sc 2, inc, sc 17, join. (40)
      Rnd 19: Ch 1, sc in each st around, join. (40)
      Rnd 20: Ch 1, sc 17, inc, sc 4, inc, sc 17, join. (42)
      Rnd 21: Ch 1, sc in each st around, join. (42)
      Rnd 22: Ch 1, sc 17, inc, sc 6, inc, sc 17, join. (44)
      Rnds 23-24: Ch 1, sc in each st around, join. (44)
      Rnd 25: Ch 1, sc 17, ch 2, skip 10 sts, sc 17, join. (34 sc, 2 ch)
      Rnd 26: Ch 1, sc in each st and ch around, join. (36)
      Rnds 27-29: Ch 1, sc in each st around, join. (36)
      Rnd 30: Ch 1, [sc 2 in A, sc in B] 12 times, join. (36)
      Rnds 31-32: With A, ch 1, sc in each st around, join. (36)
      Rnd 33: With C, ch 1, [sc 3, picot] 12 times, join. (36)
    depth: 0.4
  - name: Thumb
    rows: |
      Join A to the first skipped stitch of the opening.
      Rnd 1: Ch 1, sc in each of the 10 skipped sts, work 4 sc evenly along the chain, join. (14)
      Rnds 2-4: Ch 1, sc in each st around, join. (14)
      Rnd 5: With C, ch 1, sc in each st around, join. (14)
    attach: { to: Mitt, at: opening, worked: true }
