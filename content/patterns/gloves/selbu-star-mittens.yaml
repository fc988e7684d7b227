title: Selbu Star Mittens
description: Norwegian-style mittens with an eight-pointed star on each side, a zigzag cuff and a tapered tip. The speckled thumb gusset is shaped while you carry two colours.
difficulty: advanced
access: pro
published: 2027-01-04
yarn: { weight: 1, fiber: wool }
hookMm: 3
colors: { A: charcoal, B: cream, C: red }
fit: hand woman M
pair: true
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - Work over the unused colour, and change colour on the last pull-through of the stitch before. Back and palm match, so either mitten fits either hand.
pieces:
  - name: Mitten
    rows: |
      With A, ch 48 loosely, join with sl st to form a ring.
      Rnd 1: Ch 2, dc in each ch around, join. (48)
      Rnds 2-3: Ch 2, [FPdc around next st, BPdc around next st] 24 times, join. (48)
      Rnd 4: With B, ch 1, sc in each st around, join. (48)
      Rnd 5: Ch 1, [sc in C, sc 7 in B] 6 times, join. (48)
      Rnd 6: Ch 1, [sc 2 in C, sc 5 in B, sc in C] 6 times, join. (48)
      Rnd 7: Ch 1, [sc in B, sc 2 in C, sc 3 in B, sc 2 in C] 6 times, join. (48)
      Rnd 8: Ch 1, [sc 2 in B, sc 2 in C, sc in B, sc 2 in C, sc in B] 6 times, join. (48)
      Rnd 9: Ch 1, [sc 3 in B, sc 3 in C, sc 2 in B] 6 times, join. (48)
      Rnd 10: Ch 1, [sc 4 in B, sc in C, sc 3 in B] 6 times, join. (48)
      Rnd 11: With B, ch 1, sc in each st around, join. (48)
      Rnds 12-13: With A, ch 1, sc in each st around, join. (48)
      Rnd 14: With B, ch 1, sc in each st around, join. (48)
      Rnd 15: Ch 1, [sc in A, sc 3 in B] 12 times, join. (48)
      Rnd 16: With B, ch 1, sc 22, inc 4 times, sc 22, join. (52)
      Rnd 17: With B, ch 1, sc in each st around, join. (52)
      Rnd 18: Ch 1, [sc 2 in B, sc in A, sc in B] 13 times, join. (52)
      Rnd 19: With B, ch 1, sc 22, [inc, sc] 4 times, sc 22, join. (56)
      Rnd 20: With B, ch 1, sc in each st around, join. (56)
      Rnd 21: Ch 1, [sc in A, sc 3 in B] 14 times, join. (56)
      Rnd 22: With B, ch 1, sc 22, [sc, inc, sc] 4 times, sc 22, join. (60)
      Rnd 23: With B, ch 1, sc in each st around, join. (60)
      Rnd 24: Ch 1, [sc 2 in B, sc in A, sc in B] 15 times, join. (60)
      Rnds 25-26: With B, ch 1, sc in each st around, join. (60)
      Rnd 27: Ch 1, [sc in A, sc 3 in B] 15 times, join. (60)
      Rnd 28: With B, ch 1, sc 23, ch 4, skip 14 sts, sc 23, join. (46 sc, 4 ch)
      Rnd 29: With A, ch 1, sc in each st and ch around, join. (50)
      Rnds 30-32: Ch 1, [sc in A, sc 23 in B, sc in A] twice, join. (50)
      Rnd 33: Ch 1, [sc in A, sc 8 in B, sc in A, sc 5 in B, sc in A, sc 8 in B, sc in A] twice, join. (50)
      Rnd 34: Ch 1, [sc in A, sc 8 in B, sc 2 in A, sc 3 in B, sc 2 in A, sc 8 in B, sc in A] twice, join. (50)
      Rnds 35-37: Ch 1, [sc in A, sc 8 in B, sc 3 in A, sc in B, sc 3 in A, sc 8 in B, sc in A] twice, join. (50)
      Rnd 38: Ch 1, [sc in A, sc 3 in B, sc 5 in A, sc in B, sc 2 in A, sc in B, sc 2 in A, sc in B, sc 5 in A, sc 3 in B, sc in A] twice, join. (50)
      Rnd 39: Ch 1, [sc in A, sc 4 in B, sc 5 in A, sc in B, sc in A, sc in B, sc in A, sc in B, sc 5 in A, sc 4 in B, sc in A] twice, join. (50)
      Rnd 40: Ch 1, [sc in A, sc 5 in B, sc 5 in A, sc 3 in B, sc 5 in A, sc 5 in B, sc in A] twice, join. (50)
      Rnd 41: Ch 1, [sc in A, sc 11 in B, sc in A, sc 11 in B, sc in A] twice, join. (50)
      Rnd 42: Ch 1, [sc in A, sc 5 in B, sc 5 in A, sc 3 in B, sc 5 in A, sc 5 in B, sc in A] twice, join. (50)
      Rnd 43: Ch 1, [sc in A, sc 4 in B, sc 5 in A, sc in B, sc in A, sc in B, sc in A, sc in B, sc 5 in A, sc 4 in B, sc in A] twice, join. (50)
      Rnd 44: Ch 1, [sc in A, sc 3 in B, sc 5 in A, sc in B, sc 2 in A, sc in B, sc 2 in A, sc in B, sc 5 in A, sc 3 in B, sc in A] twice, join. (50)
      Rnds 45-47: Ch 1, [sc in A, sc 8 in B, sc 3 in A, sc in B, sc 3 in A, sc 8 in B, sc in A] twice, join. (50)
      Rnd 48: Ch 1, [sc in A, sc 8 in B, sc 2 in A, sc 3 in B, sc 2 in A, sc 8 in B, sc in A] twice, join. (50)
      Rnd 49: Ch 1, [sc in A, sc 8 in B, sc in A, sc 5 in B, sc in A, sc 8 in B, sc in A] twice, join. (50)
      Rnds 50-52: Ch 1, [sc in A, sc 23 in B, sc in A] twice, join. (50)
      Rnd 53: With A, ch 1, sc in each st around, join. (50)
      Rnd 54: With B, ch 1, [dec, sc 21, dec] twice, join. (46)
      Rnd 55: Ch 1, [dec in A, [sc 3 in B, sc in A] 4 times, sc 3 in B, dec in A] twice, join. (42)
      Rnd 56: Ch 1, [dec in A, sc 17 in B, dec in A] twice, join. (38)
      Rnd 57: Ch 1, [dec in A, [sc 3 in B, sc in A] 3 times, sc 3 in B, dec in A] twice, join. (34)
      Rnd 58: Ch 1, [dec in A, sc 13 in B, dec in A] twice, join. (30)
      Rnd 59: Ch 1, [dec in A, [sc 3 in B, sc in A] twice, sc 3 in B, dec in A] twice, join. (26)
      Rnd 60: Ch 1, [dec in A, sc 9 in B, dec in A] twice, join. (22)
      Rnd 61: Ch 1, [dec in A, sc 3 in B, sc in A, sc 3 in B, dec in A] twice, join. (18)
      Rnd 62: Ch 1, [dec in A, sc 5 in B, dec in A] twice, join. (14)
      Rnd 63: Ch 1, [dec in A, sc 3 in B, dec in A] twice, join. (10)
      Rnd 64: With A, ch 1, [dec, sc, dec] twice, join. (6)
    depth: 0.28
  - name: Thumb
    rows: |
      Join B to the first skipped stitch of the opening.
      Rnd 1: Ch 1, sc in each of the 14 skipped sts, work 6 sc evenly along the chain, join. (20)
      Rnd 2: With B, ch 1, sc in each st around, join. (20)
      Rnd 3: Ch 1, [sc 2 in B, sc in A, sc in B] 5 times, join. (20)
      Rnds 4-5: With B, ch 1, sc in each st around, join. (20)
      Rnd 6: Ch 1, [sc in A, sc 3 in B] 5 times, join. (20)
      Rnd 7: With B, ch 1, sc in each st around, join. (20)
      Rnds 8-13: Repeat Rnds 2-7. (20)
      Rnd 14: With A, ch 1, [sc 2, dec] 5 times, join. (15)
      Rnd 15: Ch 1, [sc, dec] 5 times, join. (10)
      Rnd 16: Ch 1, dec 5 times, join. (5)
    attach: { to: Mitten, at: opening, worked: true }
    direction: [-0.9, 1, 0]
view: { background: sky }
