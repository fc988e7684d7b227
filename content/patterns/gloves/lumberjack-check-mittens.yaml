title: Lumberjack Check Mittens
description: Roomy men’s mittens in a three-colour buffalo check, with a plain cuff, tip and thumb. The carried yarn doubles the fabric, and the thumb is added afterwards so that the checks run unbroken.
difficulty: intermediate
access: pro
published: 2026-12-28
yarn: { weight: 4, fiber: wool }
hookMm: 4.5
colors: { A: black, B: burgundy, C: red }
fit: hand man M
pair: true
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - B is used in every check round. Work over the second colour of the round, and leave the third hanging inside.
pieces:
  - name: Mitten
    rows: |
      With A, ch 30 loosely, join with sl st to form a ring.
      Rnd 1: Ch 2, dc in each ch around, join. (30)
      Rnds 2-5: Ch 2, [FPdc around next st, BPdc around next st] 15 times, join. (30)
      Rnd 6: Ch 1, [sc 4, inc] 6 times, join. (36)
      Rnds 7-8: Ch 1, [hdc 3 in B, hdc 3 in C] 6 times, join. (36)
      Rnds 9-10: Ch 1, [hdc 3 in A, hdc 3 in B] 6 times, join. (36)
      Rnds 11-13: Repeat Rnds 7-9. (36)
      Rnd 14: Ch 1, [hdc 3 in A, hdc 3 in B] twice, hdc 3 in A, ch 6, skip 6 sts, hdc 3 in B, [hdc 3 in A, hdc 3 in B] twice, join. (30 hdc, 6 ch)
      In the next round, work into each of the six chains as if it were a stitch.
      Rnds 15-16: Ch 1, [hdc 3 in B, hdc 3 in C] 6 times, join. (36)
      Rnds 17-24: Repeat Rnds 9-12. (36)
      Rnd 25: With A, ch 1, [hdc 4, hdc2tog] 6 times, join. (30)
      Rnd 26: Ch 1, [hdc 3, hdc2tog] 6 times, join. (24)
      Rnd 27: Ch 1, [hdc, hdc2tog] 8 times, join. (16)
      Rnd 28: Ch 1, hdc2tog 8 times, join. (8)
    depth: 0.35
  - name: Thumb
    rows: |
      Join A to the first skipped stitch of the opening.
      Rnd 1: Ch 1, sc in each of the 6 skipped sts, work 7 sc evenly along the chain, join. (13)
      Rnds 2-7: Ch 1, hdc in each st around, join. (13)
      Rnd 8: Ch 1, hdc, hdc2tog 6 times, join. (7)
    attach: { to: Mitten, at: opening, worked: true }
view: { background: cream }
