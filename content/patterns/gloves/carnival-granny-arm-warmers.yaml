title: Carnival Granny Stripe Arm Warmers
description: Long arm warmers in rounds of three-stitch granny groups, with a new colour on every round. They use up oddments and finish with a short ribbed thumb.
difficulty: easy
access: free
published: 2026-04-27
yarn: { weight: 3, fiber: acrylic }
hookMm: 4
colors: { A: navy, B: coral, C: sunflower, D: turquoise, E: pink }
fit: hand woman L
pair: true
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - Fasten off after each striped round, and join the next colour in the first ch-1 sp. Work over the tails as you go.
pieces:
  - name: Arm warmer
    rows: |
      With A, ch 36 loosely, join with sl st to form a ring.
      Rnd 1: Ch 2, dc in each ch around, join. (36)
      Rnds 2-3: Ch 2, [FPdc around next st, BPdc around next st] 18 times, join. (36)
      Rnd 4: With B, ch 2, [3 dc in next st, ch 1, skip 3 sts] 9 times, join. (27 dc)
      Rnd 5: With C, ch 2, (3 dc, ch 1) in each ch-1 sp around, join. (27 dc)
      Rnd 6: With D, repeat Rnd 5. (27 dc)
      Rnd 7: With E, repeat Rnd 5. (27 dc)
      Rnd 8: With A, repeat Rnd 5. (27 dc)
      Rnd 9: With B, repeat Rnd 5. (27 dc)
      Rnds 10-19: Repeat Rnds 5-9. (27 dc)
      Rnds 20-22: Repeat Rnds 5-7. (27 dc)
      Rnd 23: With A, ch 1, sc in each st and ch around, join. (36)
      Rnd 24: Ch 2, dc 14, ch 4, skip 8 sts, dc 14, join. (28 dc, 4 ch)
      Rnd 25: Ch 2, dc in each st and ch around, join. (32)
      Rnds 26-27: Ch 2, [FPdc around next st, BPdc around next st] 16 times, join. (32)
    depth: 0.4
  - name: Thumb
    rows: |
      Join A to the first skipped stitch of the opening.
      Rnd 1: Ch 1, sc in each of the 8 skipped sts, work 6 sc evenly along the chain, join. (14)
      Rnd 2: Ch 2, dc in each st around, join. (14)
      Rnds 3-4: Ch 2, [FPdc around next st, BPdc around next st] 7 times, join. (14)
    attach: { to: Arm warmer, at: opening, worked: true }
    direction: [-1, 0.9, 0]
view: { background: cream }
