title: Breton Stripe Bucket Hat
description: A flat-topped cotton bucket hat with sailor stripes and a plain sloping brim. Single crochet on a small hook keeps it firm without any wire.
difficulty: beginner
access: free
published: 2026-05-25
yarn: { weight: 4, fiber: cotton }
hookMm: 4
fit: head man
colors: { A: white, B: cobalt }
notes:
  - The ch 1 at the start of a round does not count as a stitch. Join each round with a slip stitch in its first stitch.
  - An inc is 2 sc in one stitch. The back loop is the half of a stitch's top V further from you, and the front loop is the nearer half. Using only one makes the fabric turn a corner.
  - Do not cut the yarn between stripes. Leave it hanging inside at the join and pick it up when you need it.
pieces:
  - name: Hat
    rows: |
      Rnd 1: With B, ch 1, 6 sc in a magic ring, join. (6)
      Rnd 2: Ch 1, 2 sc in each st around, join. (12)
      Rnd 3: Ch 1, [sc, inc] 6 times, join. (18)
      Rnd 4: Ch 1, [sc, inc, sc] 6 times, join. (24)
      Rnd 5: Ch 1, [sc 3, inc] 6 times, join. (30)
      Rnd 6: Ch 1, [sc 2, inc, sc 2] 6 times, join. (36)
      Rnd 7: Ch 1, [sc 5, inc] 6 times, join. (42)
      Rnd 8: Ch 1, [sc 3, inc, sc 3] 6 times, join. (48)
      Rnd 9: Ch 1, [sc 7, inc] 6 times, join. (54)
      Rnd 10: Ch 1, [sc 4, inc, sc 4] 6 times, join. (60)
      Rnd 11: Ch 1, [sc 9, inc] 6 times, join. (66)
      Rnd 12: Ch 1, [sc 5, inc, sc 5] 6 times, join. (72)
      Rnd 13: Ch 1, [sc 11, inc] 6 times, join. (78)
      Rnd 14: Ch 1, [sc 6, inc, sc 6] 6 times, join. (84)
      Rnd 15: Ch 1, working in back loops only, sc in each st around, join. (84)
      Rnds 16-17: With A, ch 1, sc in each st around, join. (84)
      Rnd 18: With B, ch 1, [sc 10, inc, sc 10] 4 times, join. (88)
      Rnds 19-20: With A, ch 1, sc in each st around, join. (88)
      Rnd 21: With B, ch 1, sc in each st around, join. (88)
      Rnds 22-23: With A, ch 1, sc in each st around, join. (88)
      Rnd 24: With B, ch 1, [sc 21, inc] 4 times, join. (92)
      Rnds 25-26: With A, ch 1, sc in each st around, join. (92)
      Rnd 27: With B, ch 1, sc in each st around, join. (92)
      Rnds 28-29: With A, ch 1, sc in each st around, join. (92)
      Rnd 30: With B, ch 1, [sc 11, inc, sc 11] 4 times, join. (96)
      Rnds 31-32: With A, ch 1, sc in each st around, join. (96)
      Rnd 33: With B, ch 1, working in front loops only, [sc 11, inc] 8 times, join. (104)
      Rnd 34: Ch 1, sc in each st around, join. (104)
      Rnd 35: Ch 1, [sc 6, inc, sc 6] 8 times, join. (112)
      Rnd 36: Ch 1, [sc 13, inc] 8 times, join. (120)
      Rnd 37: Ch 1, sc in each st around, join. (120)
      Rnd 38: Ch 1, [sc 7, inc, sc 7] 8 times, join. (128)
      Rnd 39: Ch 1, [sc 15, inc] 8 times, join. (136)
      Rnd 40: Ch 1, sc in each st around, join. (136)
      Rnd 41: Ch 1, [sc 8, inc, sc 8] 8 times, join. (144)
      Rnd 42: Ch 1, sc in each st around, join. (144)
view: { background: peach, elevation: 20 }
