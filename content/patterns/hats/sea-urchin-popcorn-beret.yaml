title: Sea Urchin Popcorn Beret
description: Twelve raised ribs and lines of popcorns radiate from the centre of this full beret, like the shell of a sea urchin. The ribs carry on underneath to a firm band.
difficulty: intermediate
access: pro
week: 6
yarn: { weight: 3, fiber: merino wool }
hookMm: 4
fit: head woman
colors: { A: aqua, B: teal }
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - Each FPdc goes around the one below it, so use the ribs to check your place. Leave the top of the stitch behind a post stitch unworked.
pieces:
  - name: Beret
    rows: |
      Rnd 1: With A, ch 2, 12 dc in a magic ring, join. (12)
      Rnd 2: Ch 2, 2 dc in each st around, join. (24)
      Rnd 3: Ch 2, [FPdc, 2 dc in next st] 12 times, join. (36)
      Rnd 4: Ch 2, [FPdc, dc, 2 dc in next st] 12 times, join. (48)
      Rnd 5: Ch 2, [FPdc, dc, popcorn, 2 dc in next st] 12 times, join. (60)
      Rnd 6: Ch 2, [FPdc, 2 dc in next st, dc 3] 12 times, join. (72)
      Rnd 7: Ch 2, [FPdc, dc 2, popcorn, dc, 2 dc in next st] 12 times, join. (84)
      Rnd 8: Ch 2, [FPdc, 2 dc in next st, dc 5] 12 times, join. (96)
      Rnd 9: Ch 2, [FPdc, dc 3, popcorn, dc 2, 2 dc in next st] 12 times, join. (108)
      Rnd 10: Ch 2, [FPdc, 2 dc in next st, dc 7] 12 times, join. (120)
      Rnd 11: Ch 2, [FPdc, dc 4, popcorn, dc 3, 2 dc in next st] 12 times, join. (132)
      Rnd 12: Ch 2, [FPdc, 2 dc in next st, dc 9] 12 times, join. (144)
      Rnd 13: Ch 2, [FPdc, dc 5, popcorn, dc 5] 12 times, join. (144)
      Rnd 14: Ch 2, [FPdc, dc 11] 12 times, join. (144)
      Rnd 15: Ch 2, [FPdc, dc 5, popcorn, dc 3, dc2tog] 12 times, join. (132)
      Rnd 16: Ch 2, [FPdc, dc2tog, dc 8] 12 times, join. (120)
      Rnd 17: Ch 2, [FPdc, dc 7, dc2tog] 12 times, join. (108)
      Rnd 18: Ch 2, [FPdc, dc2tog, dc 6] 12 times, join. (96)
      Rnd 19: With B, ch 1, [sc 14, dec] 6 times, join. (90)
      Rnds 20-24: Ch 1, sc in each st around, join. (90)
    shape: soft
view: { background: blush, elevation: 22 }
