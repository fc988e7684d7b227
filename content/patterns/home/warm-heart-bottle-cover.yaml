title: Warm Heart Hot-Water Bottle Cover
description: A seamless cover with a big heart between two dotted bands, and a ribbed polo neck. Roll the empty bottle lengthways to slip it in through the neck.
difficulty: intermediate
access: pro
published: 2026-08-24
yarn: { weight: 4, fiber: wool }
hookMm: 5
colors: { A: cherry, B: cream }
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - It is sized for a standard two-litre bottle. Work over the unused colour. Change colour on the last pull-through of the stitch before.
pieces:
  - name: Cover
    rows: |
      With A, ch 24.
      Rnd 1: Sc in 2nd ch from hook, sc in next 21 ch, 3 sc in last ch, working along the other side of the chain, sc in next 21 ch, 2 sc in last ch, join. (48)
      Rnd 2: Ch 1, inc, sc 21, inc 3 times, sc 21, inc twice, join. (54)
      Rnd 3: Ch 1, sc, inc, sc 21, [sc, inc] 3 times, sc 21, [sc, inc] twice, join. (60)
      Rnds 4-7: With A, ch 1, sc in each st around, join. (60)
      Rnd 8: With B, ch 1, sc in each st around, join. (60)
      Rnd 9: Ch 1, [sc 2 in B, sc in A] 20 times, join. (60)
      Rnd 10: With B, ch 1, sc in each st around, join. (60)
      Rnds 11-14: With A, ch 1, sc in each st around, join. (60)
      Rnd 15: Ch 1, [sc 14 in A, sc in B, sc 15 in A] twice, join. (60)
      Rnd 16: Ch 1, [sc 13 in A, sc 3 in B, sc 14 in A] twice, join. (60)
      Rnd 17: Ch 1, [sc 12 in A, sc 5 in B, sc 13 in A] twice, join. (60)
      Rnd 18: Ch 1, [sc 11 in A, sc 7 in B, sc 12 in A] twice, join. (60)
      Rnd 19: Ch 1, [sc 10 in A, sc 9 in B, sc 11 in A] twice, join. (60)
      Rnd 20: Ch 1, [sc 9 in A, sc 11 in B, sc 10 in A] twice, join. (60)
      Rnd 21: Ch 1, [sc 8 in A, sc 13 in B, sc 9 in A] twice, join. (60)
      Rnds 22-23: Ch 1, [sc 7 in A, sc 15 in B, sc 8 in A] twice, join. (60)
      Rnds 24-26: Ch 1, [sc 6 in A, sc 17 in B, sc 7 in A] twice, join. (60)
      Rnd 27: Ch 1, [sc 6 in A, sc 8 in B, sc in A, sc 8 in B, sc 7 in A] twice, join. (60)
      Rnd 28: Ch 1, [sc 7 in A, sc 6 in B, sc 3 in A, sc 6 in B, sc 8 in A] twice, join. (60)
      Rnd 29: Ch 1, [sc 8 in A, sc 4 in B, sc 5 in A, sc 4 in B, sc 9 in A] twice, join. (60)
      Rnds 30-33: With A, ch 1, sc in each st around, join. (60)
      Rnd 34: With B, ch 1, sc in each st around, join. (60)
      Rnd 35: Ch 1, [sc 2 in B, sc in A] 20 times, join. (60)
      Rnd 36: With B, ch 1, sc in each st around, join. (60)
      Rnds 37-41: With A, ch 1, sc in each st around, join. (60)
      Rnd 42: Ch 1, [dec, sc 26, dec] twice, join. (56)
      Rnd 43: Ch 1, [dec twice, sc 20, dec twice] twice, join. (48)
      Rnd 44: Ch 1, [dec twice, sc 16, dec twice] twice, join. (40)
      Rnd 45: Ch 1, [dec twice, sc 12, dec twice] twice, join. (32)
      Rnd 46: Ch 2, dc in each st around, join. (32)
      Rnds 47-51: Ch 2, [FPdc around next st, BPdc around next st] 16 times, join. (32)
      Rnd 52: With B, ch 1, sc in each st around, join. (32)
    depth: 0.25
finishing:
  - Fold the neck down out of the way when you fill the bottle.
  - Use hot water, never boiling, and take the cover off now and then to check the bottle for wear.
view: { background: stone }
