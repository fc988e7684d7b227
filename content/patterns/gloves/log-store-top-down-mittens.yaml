title: Log Store Top-Down Mittens
description: Thick mittens that start at the fingertips and end in a ridged cuff. Super chunky wool and two basic stitches make a pair in one evening.
difficulty: beginner
access: free
published: 2026-08-03
yarn: { weight: 6, fiber: wool }
hookMm: 7
colors: { A: mustard, B: charcoal }
fit: hand woman L
pair: true
notes:
  - The ch 1 at the start of a round does not count as a stitch. To join, work a slip stitch in the first stitch of the round.
  - An inc is 2 sc in the same stitch, and a dec works two stitches together. Try the mitten on after Rnd 13, when it should reach the fork of your thumb.
pieces:
  - name: Mitten
    rows: |
      Rnd 1: With A, ch 1, 6 sc in a magic ring, join. (6)
      Rnd 2: Ch 1, inc 6 times, join. (12)
      Rnd 3: Ch 1, [sc, inc] 6 times, join. (18)
      Rnd 4: Ch 1, [sc 8, inc] twice, join. (20)
      Rnds 5-13: Ch 1, sc in each st around, join. (20)
      The chains and skipped stitches of the next round leave an opening for the thumb.
      Rnd 14: Ch 1, sc 8, ch 4, skip 5 sts, sc 7, join. (15 sc, 4 ch)
      Rnd 15: Ch 1, sc in each st and ch around, join. (19)
      Rnds 16-18: Ch 1, sc in each st around, join. (19)
      Rnd 19: Ch 1, sc 9, dec, sc 8, join. (18)
      Rnd 20: Ch 1, sc in each st around, join. (18)
      Rnds 21-24: With B, ch 1, hdc in back loop only of each st around, join. (18)
    depth: 0.4
    direction: up
  - name: Thumb
    rows: |
      Join A to the first skipped stitch of the opening.
      Rnd 1: Ch 1, sc in each of the 5 skipped sts, work 4 sc evenly along the chain, join. (9)
      Rnds 2-6: Ch 1, sc in each st around, join. (9)
      Rnd 7: Ch 1, [sc, dec] 3 times, join. (6)
    attach: { to: Mitten, at: opening, worked: true, sink: -0.5 }
    direction: [0.9, 1, 0]
view: { background: sky }
