title: Snowberry Bobble Mittens
description: Deep green mittens dotted all over with raised white bobbles. Two small pompoms sit on each ribbed cuff.
difficulty: intermediate
access: pro
published: 2026-04-13
yarn: { weight: 3, fiber: merino wool }
hookMm: 4
colors: { A: forest, B: white }
fit: hand woman M
pair: true
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - On bobble rounds, work over the unused colour and close each bobble with A. Push the bobbles to the outside as you go.
pieces:
  - name: Mitten
    rows: |
      With A, ch 30 loosely, join with sl st to form a ring.
      Rnd 1: Ch 2, dc in each ch around, join. (30)
      Rnds 2-5: Ch 2, [FPdc around next 2 sts, BPdc around next st] 10 times, join. (30)
      Rnd 6: Ch 1, [sc 4, inc] 6 times, join. (36)
      Rnd 7: Ch 1, hdc in each st around, join. (36)
      Rnd 8: Ch 1, [sc in A, bobble in B, sc 4 in A] 6 times, join. (36)
      Rnd 9: With A, ch 1, hdc 17, 2 hdc in each of next 2 sts, hdc 17, join. (38)
      Rnd 10: Ch 1, hdc 17, 2 hdc in each of next 4 sts, hdc 17, join. (42)
      Rnd 11: Ch 1, [sc 4 in A, bobble in B, sc in A] 7 times, join. (42)
      Rnds 12-13: With A, ch 1, hdc in each st around, join. (42)
      Rnd 14: Ch 1, [sc in A, bobble in B, sc 4 in A] 7 times, join. (42)
      Rnd 15: With A, ch 1, hdc 17, ch 2, skip 8 sts, hdc 17, join. (34 hdc, 2 ch)
      Rnd 16: Ch 1, hdc in each st and ch around, join. (36)
      Rnd 17: Ch 1, [sc 4 in A, bobble in B, sc in A] 6 times, join. (36)
      Rnds 18-19: With A, ch 1, hdc in each st around, join. (36)
      Rnd 20: Repeat Rnd 8. (36)
      Rnds 21-22: With A, ch 1, hdc in each st around, join. (36)
      Rnds 23-28: Repeat Rnds 17-22. (36)
      Rnd 29: Ch 1, [hdc 4, hdc2tog] 6 times, join. (30)
      Rnd 30: Ch 1, [hdc 3, hdc2tog] 6 times, join. (24)
      Rnd 31: Ch 1, [hdc, hdc2tog] 8 times, join. (16)
      Rnd 32: Ch 1, dec 8 times, join. (8)
    depth: 0.35
    details:
      - {
          kind: pompom,
          color: B,
          sizeCm: 2.5,
          at: { round: 4, apart: 4 },
          note: 'First lay the pair with their thumbs facing each other, so that you get a left and a right.',
        }
  - name: Thumb
    rows: |
      Join A to the first skipped stitch of the opening.
      Rnd 1: Ch 1, sc in each of the 8 skipped sts, work 5 sc evenly along the chain, join. (13)
      Rnds 2-8: Ch 1, hdc in each st around, join. (13)
      Rnd 9: Ch 1, sc, dec 6 times, join. (7)
    attach: { to: Mitten, at: opening, worked: true }
view: { background: blush }
