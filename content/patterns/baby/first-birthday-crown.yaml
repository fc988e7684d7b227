title: First Birthday Crown
description: A soft golden crown with seven points and a band of bobble jewels. It is light enough to wear through the cake, and then goes in the dressing-up box.
difficulty: easy
access: free
published: 2026-07-13
yarn: { weight: 4, fiber: cotton }
hookMm: 4
colors: { A: sunflower, B: cream, C: turquoise, D: raspberry }
fit: head toddler
notes:
  - The ch 1 at the start of a round or row does not count as a stitch. Join each round with a slip stitch in its first stitch.
  - In the jewel round, work over the unused yarns and push each bobble to the outside.
pieces:
  - name: Band
    rows: |
      With B, ch 70 loosely, join with sl st to form a ring.
      Rnd 1: Ch 1, sc in each ch around, join. (70)
      Rnd 2: Ch 1, [puff in next st, hdc] 35 times, join. (70)
      Rnds 3-5: With A, ch 1, sc in each st around, join. (70)
      Rnd 6: Ch 1, [sc 4 in A, bobble in D, sc 4 in A, bobble in C] 7 times, join. (70)
      Rnds 7-8: With A, ch 1, sc in each st around, join. (70)
    shape: firm
  - name: Point
    rows: |
      With the outside facing, join A to the next free stitch of Rnd 8 of the band. Each point uses 10 stitches. Start Row 1 in the stitch where you joined.
      Row 1: Ch 1, sc in next 10 sts, turn. (10)
      Row 2: Ch 1, dec, sc in each st across, turn. (9)
      Rows 3-9: Repeat Row 2. (2)
      Row 10: Ch 1, dec. (1)
    attach: { to: Band, at: { landmark: end, around: 7 }, worked: true }
finishing:
  - Steam the points flat so that they stand up. Stay with the child while the crown is worn, and take it off before a nap.
view: { background: lilac, elevation: 18 }
