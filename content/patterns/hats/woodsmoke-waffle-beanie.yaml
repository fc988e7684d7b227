title: Woodsmoke Waffle Beanie
description: A thick beanie in waffle stitch, whose deep square pockets hold the warmth. Raised spokes on the crown run straight down into the grid.
difficulty: easy
access: pro
published: 2026-01-26
yarn: { weight: 4, fiber: wool }
hookMm: 5
fit: head man
colors: { A: ochre, B: charcoal }
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - After a post stitch, leave the top of the stitch behind it unworked.
pieces:
  - name: Hat
    rows: |
      Rnd 1: With A, ch 2, 13 dc in a magic ring, join. (13)
      Rnd 2: Ch 2, 2 dc in each st around, join. (26)
      Rnd 3: Ch 2, [FPdc around next st, 2 dc in next st] 13 times, join. (39)
      Rnd 4: Ch 2, [FPdc around next st, dc, 2 dc in next st] 13 times, join. (52)
      Rnd 5: Ch 2, [FPdc around next st, dc 3] 13 times, join. (52)
      Rnd 6: Ch 2, [FPdc around next st, dc, 2 dc in next st, dc] 13 times, join. (65)
      Rnd 7: Ch 2, [FPdc around next st, dc 4] 13 times, join. (65)
      Rnd 8: Ch 2, [FPdc around next st, dc 2, FPdc around next st, 2 dc in next st] 13 times, join. (78)
      Rnd 9: Ch 2, [FPdc around next st, BPdc around next 2 sts] 26 times, join. (78)
      Rnd 10: Ch 2, [FPdc around next st, dc 2] 26 times, join. (78)
      Rnds 11-16: Repeat Rnds 9-10. (78)
      Rnds 17-19: With B, ch 1, sc in each st around, join. (78)
    depth: 0.8
view: { background: sky }
