title: Snow Day Mittens
description: Warm mittens with a ribbed cuff, a shaped thumb and a snowflake embroidered on the back of each hand. Both are made alike, from the cuff up.
difficulty: easy
access: free
published: 2026-11-23
yarn: { weight: 4, fiber: wool }
hookMm: 4.5
colors: { A: cream, B: red }
fit: hand woman M
pair: true
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
pieces:
  - name: Mitten
    rows: |
      With A, ch 26 loosely, join with sl st to form a ring.
      Rnd 1: Ch 2, dc in each ch around, join. (26)
      Rnds 2-5: Ch 2, [FPdc around next st, BPdc around next st] 13 times, join. (26)
      Rnd 6: With B, ch 1, [sc 12, inc] twice, join. (28)
      Rnd 7: Ch 1, sc in each st around, join. (28)
      Rnd 8: Ch 1, sc 13, inc twice, sc 13, join. (30)
      Rnd 9: Ch 1, sc in each st around, join. (30)
      Rnd 10: Ch 1, sc 13, inc, sc 2, inc, sc 13, join. (32)
      Rnd 11: Ch 1, sc in each st around, join. (32)
      Rnd 12: Ch 1, sc 13, inc, sc 4, inc, sc 13, join. (34)
      Rnd 13: Ch 1, sc in each st around, join. (34)
      Rnd 14: Ch 1, sc 13, inc, sc 6, inc, sc 13, join. (36)
      Rnd 15: Ch 1, sc in each st around, join. (36)
      Rnd 16: Ch 1, sc 14, ch 2, skip 8 sts, sc 14, join. (28 sc, 2 ch)
      Rnd 17: Ch 1, sc in each st and ch around, join. (30)
      Rnds 18-32: Ch 1, sc in each st around, join. (30)
      Rnd 33: Ch 1, [sc 3, dec] 6 times, join. (24)
      Rnd 34: Ch 1, sc in each st around, join. (24)
      Rnd 35: Ch 1, [sc 2, dec] 6 times, join. (18)
      Rnd 36: Ch 1, [sc, dec] 6 times, join. (12)
      Rnd 37: Ch 1, dec 6 times, join. (6)
    depth: 0.35
    details:
      - kind: embroidery
        name: snowflake
        shape: star
        size: 7
        color: A
        at: { round: 24 }
        note: First lay the mittens with their thumbs facing each other, so that you get a left and a right.
  - name: Thumb
    rows: |
      Join B to the first skipped stitch of the opening.
      Rnd 1: Ch 1, sc in each of the 8 skipped sts, work 4 sc evenly along the chain, join. (12)
      Rnds 2-9: Ch 1, sc in each st around, join. (12)
      Rnd 10: Ch 1, dec 6 times, join. (6)
    attach: { to: Mitten, at: opening, worked: true }
view: { background: sky }
