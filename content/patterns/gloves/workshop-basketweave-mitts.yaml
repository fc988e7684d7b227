title: Workshop Basketweave Mitts
description: Dense fingerless mitts for men, in woven-looking blocks of front and back post stitches. The thick fabric pads the palm, and a short thumb keeps out draughts.
difficulty: easy
access: pro
published: 2026-07-13
yarn: { weight: 3, fiber: wool }
hookMm: 3.75
colors: { A: caramel, B: chocolate }
fit: hand man M
pair: true
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
pieces:
  - name: Mitt
    rows: |
      With B, ch 42 loosely, join with sl st to form a ring.
      Rnd 1: Ch 1, sc in each ch around, join. (42)
      Rnd 2: Ch 1, sc in each st around, join. (42)
      Rnd 3: With A, ch 2, dc in each st around, join. (42)
      Rnds 4-5: Ch 2, [FPdc around next 3 sts, BPdc around next 3 sts] 7 times, join. (42)
      Rnds 6-7: Ch 2, [BPdc around next 3 sts, FPdc around next 3 sts] 7 times, join. (42)
      Rnds 8-15: Repeat Rnds 4-7. (42)
      Rnds 16-17: Repeat Rnd 4. (42)
      Rnd 18: Ch 2, [BPdc around next 3 sts, FPdc around next 3 sts] 3 times, ch 3, skip 6 sts, [BPdc around next 3 sts, FPdc around next 3 sts] 3 times, join. (36 sts, 3 ch)
      Rnd 19: Ch 2, [BPdc around next 3 sts, FPdc around next 3 sts] 3 times, dc in next 3 ch, [BPdc around next 3 sts, FPdc around next 3 sts] 3 times, join. (39)
      Rnds 20-21: Ch 2, [FPdc around next 3 sts, BPdc around next 3 sts] 3 times, dc 3, [FPdc around next 3 sts, BPdc around next 3 sts] 3 times, join. (39)
      Rnds 22-23: With B, ch 1, sc in each st around, join. (39)
    depth: 0.4
  - name: Thumb
    rows: |
      Join B to the first skipped stitch of the opening. In Rnd 1, take in the post at each side of the opening as well as the chain.
      Rnd 1: Ch 1, work 13 sc evenly around the opening, join. (13)
      Rnd 2: Ch 1, inc, sc 5, inc, sc 6, join. (15)
      Rnds 3-7: Ch 1, sc in each st around, join. (15)
    attach: { to: Mitt, at: opening, worked: true }
    direction: [-1, 0.9, 0]
view: { background: sky }
