title: Tideline Chevron Beanie
description: Zigzag stripes in sea colours run around this light beanie and give it a pointed edge. The crown is plain, so the chevrons start only when the increases are done.
difficulty: easy
access: pro
published: 2026-03-16
yarn: { weight: 3, fiber: merino wool }
hookMm: 4
fit: head woman
colors: { A: navy, B: cream, C: turquoise, D: aqua }
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - The crown feels loose at Rnd 10. The zigzags draw it in again.
pieces:
  - name: Hat
    rows: |
      Rnd 1: With A, ch 2, 11 dc in a magic ring, join. (11)
      Rnd 2: Ch 2, 2 dc in each st around, join. (22)
      Rnd 3: Ch 2, [dc, 2 dc in next st] 11 times, join. (33)
      Rnd 4: Ch 2, [dc 2, 2 dc in next st] 11 times, join. (44)
      Rnd 5: Ch 2, [dc 3, 2 dc in next st] 11 times, join. (55)
      Rnd 6: Ch 2, [dc 4, 2 dc in next st] 11 times, join. (66)
      Rnd 7: Ch 2, [dc 10, 2 dc in next st] 6 times, join. (72)
      Rnd 8: Ch 2, [dc 8, 2 dc in next st] 8 times, join. (80)
      Rnd 9: Ch 2, [dc 9, 2 dc in next st] 8 times, join. (88)
      Rnd 10: Ch 2, [dc 10, 2 dc in next st] 8 times, join. (96)
      Rnd 11: With B, ch 2, [dc2tog, dc 3, 2 dc in each of next 2 sts, dc 3, dc2tog] 8 times, join. (96)
      Rnds 12-13: With C, repeat Rnd 11. (96)
      Rnd 14: With B, repeat Rnd 11. (96)
      Rnds 15-16: With D, repeat Rnd 11. (96)
      Rnd 17: With B, repeat Rnd 11. (96)
      Rnds 18-19: With A, repeat Rnd 11. (96)
    depth: 0.8
view: { background: butter }
