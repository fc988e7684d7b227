title: Lerwick Star Cowl
description: A band of eight-pointed stars lies between borders of peaks and diamonds, in the manner of a Fair Isle jumper. Fine yarn and up to three colours a round give it crisp detail.
difficulty: advanced
access: pro
published: 2026-12-14
yarn: { weight: 2, fiber: Shetland wool }
hookMm: 3.5
colors: { A: navy, B: cream, C: cherry, D: mustard }
stitchMultiple: { multiple: 60, offset: 0 }
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - Change colour on the last yarn over of the stitch before. Lay the resting yarn along the top of the stitches below and crochet over it, loosely enough that the fabric does not pucker.
  - Keep the yarns in the same order on your lap so that they do not tangle. After each repeat, stretch the stitches a little to keep the carried strands from tightening the cowl.
pieces:
  - name: Cowl
    rows: |
      With C, ch 120, join with sl st to form a ring.
      Rnd 1: Ch 2, dc in each ch around, join. (120)
      Rnds 2-3: Ch 2, [FPdc around next st, BPdc around next st] 60 times, join. (120)
      Rnd 4: With A, ch 1, sc in each st around, join. (120)
      Rnd 5: Ch 1, [sc 1 in B, sc 3 in A] 30 times, join. (120)
      Rnd 6: Ch 1, [sc 2 in B, sc 1 in A, sc 1 in B] 30 times, join. (120)
      Rnd 7: With B, ch 1, sc in each st around, join. (120)
      Rnd 8: Ch 1, [sc 2 in B, sc 1 in C, sc 3 in B] 20 times, join. (120)
      Rnd 9: Ch 1, [sc 1 in B, sc 1 in C, sc 1 in D, sc 1 in C, sc 2 in B] 20 times, join. (120)
      Rnd 10: Ch 1, [sc 1 in C, sc 3 in D, sc 1 in C, sc 1 in B] 20 times, join. (120)
      Rnd 11: Ch 1, [sc 1 in B, sc 1 in C, sc 1 in D, sc 1 in C, sc 2 in B] 20 times, join. (120)
      Rnd 12: Ch 1, [sc 2 in B, sc 1 in C, sc 3 in B] 20 times, join. (120)
      Rnd 13: With B, ch 1, sc in each st around, join. (120)
      Rnd 14: Ch 1, [sc 2 in B, sc 1 in A, sc 1 in B] 30 times, join. (120)
      Rnd 15: Ch 1, [sc 1 in B, sc 3 in A] 30 times, join. (120)
      Rnd 16: With A, ch 1, sc in each st around, join. (120)
      Rnd 17: Ch 1, [sc 7 in A, sc 1 in B, sc 7 in A] 8 times, join. (120)
      Rnd 18: Ch 1, [sc 4 in A, sc 1 in B, sc 5 in A, sc 1 in B, sc 4 in A] 8 times, join. (120)
      Rnd 19: Ch 1, [sc 4 in A, sc 2 in B, sc 3 in A, sc 2 in B, sc 4 in A] 8 times, join. (120)
      Rnd 20: Ch 1, [sc 4 in A, sc 3 in B, sc 1 in A, sc 3 in B, sc 4 in A] 8 times, join. (120)
      Rnd 21: Ch 1, [sc 1 in A, sc 3 in B, sc 1 in A, sc 2 in B, sc 1 in A, sc 2 in B, sc 1 in A, sc 3 in B, sc 1 in A] 8 times, join. (120)
      Rnd 22: Ch 1, [sc 2 in A, sc 3 in B, sc 1 in A, sc 1 in B, sc 1 in A, sc 1 in B, sc 1 in A, sc 3 in B, sc 2 in A] 8 times, join. (120)
      Rnd 23: Ch 1, [sc 3 in A, sc 3 in B, sc 3 in A, sc 3 in B, sc 3 in A] 8 times, join. (120)
      Rnd 24: Ch 1, [sc 1 in B, sc 6 in A, sc 1 in D, sc 6 in A, sc 1 in B] 8 times, join. (120)
      Rnd 25: Ch 1, [sc 3 in A, sc 3 in B, sc 3 in A, sc 3 in B, sc 3 in A] 8 times, join. (120)
      Rnd 26: Ch 1, [sc 2 in A, sc 3 in B, sc 1 in A, sc 1 in B, sc 1 in A, sc 1 in B, sc 1 in A, sc 3 in B, sc 2 in A] 8 times, join. (120)
      Rnd 27: Ch 1, [sc 1 in A, sc 3 in B, sc 1 in A, sc 2 in B, sc 1 in A, sc 2 in B, sc 1 in A, sc 3 in B, sc 1 in A] 8 times, join. (120)
      Rnd 28: Ch 1, [sc 4 in A, sc 3 in B, sc 1 in A, sc 3 in B, sc 4 in A] 8 times, join. (120)
      Rnd 29: Ch 1, [sc 4 in A, sc 2 in B, sc 3 in A, sc 2 in B, sc 4 in A] 8 times, join. (120)
      Rnd 30: Ch 1, [sc 4 in A, sc 1 in B, sc 5 in A, sc 1 in B, sc 4 in A] 8 times, join. (120)
      Rnd 31: Ch 1, [sc 7 in A, sc 1 in B, sc 7 in A] 8 times, join. (120)
      Rnd 32: With A, ch 1, sc in each st around, join. (120)
      Rnd 33: Ch 1, [sc 1 in B, sc 3 in A] 30 times, join. (120)
      Rnd 34: Ch 1, [sc 2 in B, sc 1 in A, sc 1 in B] 30 times, join. (120)
      Rnd 35: With B, ch 1, sc in each st around, join. (120)
      Rnd 36: Ch 1, [sc 2 in B, sc 1 in C, sc 3 in B] 20 times, join. (120)
      Rnd 37: Ch 1, [sc 1 in B, sc 1 in C, sc 1 in D, sc 1 in C, sc 2 in B] 20 times, join. (120)
      Rnd 38: Ch 1, [sc 1 in C, sc 3 in D, sc 1 in C, sc 1 in B] 20 times, join. (120)
      Rnd 39: Ch 1, [sc 1 in B, sc 1 in C, sc 1 in D, sc 1 in C, sc 2 in B] 20 times, join. (120)
      Rnd 40: Ch 1, [sc 2 in B, sc 1 in C, sc 3 in B] 20 times, join. (120)
      Rnd 41: With B, ch 1, sc in each st around, join. (120)
      Rnd 42: Ch 1, [sc 2 in B, sc 1 in A, sc 1 in B] 30 times, join. (120)
      Rnd 43: Ch 1, [sc 1 in B, sc 3 in A] 30 times, join. (120)
      Rnd 44: With A, ch 1, sc in each st around, join. (120)
      Rnd 45: With C, ch 2, dc in each st around, join. (120)
      Rnds 46-47: Repeat Rnd 2. (120)
    depth: 0.7
finishing:
  - Soak the cowl, ease the stars upright and dry it flat.
view: { pose: standing, elevation: 20, background: stone }
