title: High Peaks Tapestry Cowl
description: Snow-capped mountains rise from a line of pines into a dawn sky, all the way around this neck warmer. The yarn carried inside the stitches makes it especially warm.
difficulty: intermediate
access: pro
published: 2026-11-23
yarn: { weight: 3, fiber: wool }
hookMm: 4.5
colors: { A: forest, B: slate, C: white, D: apricot, E: sky }
stitchMultiple: { multiple: 20, offset: 0 }
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - Change colour on the last yarn over of the stitch before. Lay the resting yarn along the top of the stitches below and crochet over it, loosely enough that the fabric does not pucker.
  - Carry only the colours that a round names, and cut each one when its part of the picture is done.
pieces:
  - name: Cowl
    rows: |
      With A, ch 100, join with sl st to form a ring.
      Rnd 1: Ch 1, hdc in each ch around, join. (100)
      Rnds 2-3: With A, ch 1, sc in each st around, join. (100)
      Rnd 4: Ch 1, [sc 1 in B, sc 3 in A, sc 2 in B, sc 3 in A, sc 2 in B, sc 3 in A, sc 2 in B, sc 3 in A, sc 1 in B] 5 times, join. (100)
      Rnd 5: Ch 1, [sc 2 in B, sc 1 in A, sc 4 in B, sc 1 in A, sc 4 in B, sc 1 in A, sc 4 in B, sc 1 in A, sc 2 in B] 5 times, join. (100)
      Rnds 6-7: With B, ch 1, sc in each st around, join. (100)
      Rnds 8-9: Ch 1, [sc 19 in B, sc 1 in D] 5 times, join. (100)
      Rnds 10-11: Ch 1, [sc 1 in D, sc 17 in B, sc 2 in D] 5 times, join. (100)
      Rnds 12-13: Ch 1, [sc 2 in D, sc 15 in B, sc 3 in D] 5 times, join. (100)
      Rnd 14: Ch 1, [sc 3 in D, sc 13 in B, sc 4 in D] 5 times, join. (100)
      Rnd 15: Ch 1, [sc 3 in E, sc 13 in B, sc 4 in E] 5 times, join. (100)
      Rnd 16: Ch 1, [sc 4 in E, sc 11 in B, sc 5 in E] 5 times, join. (100)
      Rnd 17: Ch 1, [sc 4 in E, sc 2 in B, sc 1 in C, sc 2 in B, sc 1 in C, sc 2 in B, sc 1 in C, sc 2 in B, sc 5 in E] 5 times, join. (100)
      Rnd 18: Ch 1, [sc 5 in E, sc 1 in B, sc 2 in C, sc 1 in B, sc 2 in C, sc 1 in B, sc 2 in C, sc 6 in E] 5 times, join. (100)
      Rnd 19: Ch 1, [sc 5 in E, sc 9 in C, sc 6 in E] 5 times, join. (100)
      Rnds 20-21: Ch 1, [sc 6 in E, sc 7 in C, sc 7 in E] 5 times, join. (100)
      Rnds 22-23: Ch 1, [sc 7 in E, sc 5 in C, sc 8 in E] 5 times, join. (100)
      Rnds 24-25: Ch 1, [sc 8 in E, sc 3 in C, sc 9 in E] 5 times, join. (100)
      Rnd 26: Ch 1, [sc 9 in E, sc 1 in C, sc 10 in E] 5 times, join. (100)
      Rnds 27-30: With E, ch 1, sc in each st around, join. (100)
      Rnd 31: With A, ch 1, hdc in each st around, join. (100)
view: { elevation: 20, background: butter }
