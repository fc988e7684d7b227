title: Meander Ski Band
description: A Greek key pattern runs unbroken around this ear warmer, between two bright edges. The carried yarn makes the fabric dense enough to keep out the wind.
difficulty: easy
access: pro
published: 2026-01-05
yarn: { weight: 3, fiber: merino wool }
hookMm: 4
fit: head man
colors: { A: charcoal, B: cream, C: orange }
stitchMultiple: { multiple: 8, offset: 0 }
notes:
  - The ch 1 at the start of a round does not count as a stitch. Join each round with a slip stitch in its first stitch.
  - In rounds with two colours, work over the unused yarn and keep it slack enough to stretch. Change colour in the last yarn over of the stitch before.
pieces:
  - name: Band
    rows: |
      With C, ch 96 loosely, join with sl st to form a ring.
      Rnd 1: Ch 1, hdc in each ch around, join. (96)
      Rnds 2-3: With A, ch 1, sc in each st around, join. (96)
      Rnd 4: With B, ch 1, sc in each st around, join. (96)
      Rnds 5-6: Ch 1, [sc in B, sc 7 in A] 12 times, join. (96)
      Rnd 7: Ch 1, [sc in B, sc 2 in A, sc 4 in B, sc in A] 12 times, join. (96)
      Rnd 8: Ch 1, [sc in B, sc 2 in A, sc in B, sc 2 in A, sc in B, sc in A] 12 times, join. (96)
      Rnds 9-10: Ch 1, [sc in B, sc 5 in A, sc in B, sc in A] 12 times, join. (96)
      Rnd 11: Ch 1, [sc 7 in B, sc in A] 12 times, join. (96)
      Rnds 12-13: With A, ch 1, sc in each st around, join. (96)
      Rnd 14: With C, ch 1, hdc in each st around, join. (96)
view: { background: sky, elevation: 20 }
