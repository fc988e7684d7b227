title: Compass Rose Tam
description: An eight-petalled rose spreads over the top of this four-colour tam, inside rings of small border patterns. The increases are worked within the colourwork, so no two rounds of the top are alike.
difficulty: advanced
access: pro
published: 2026-10-19
yarn: { weight: 3, fiber: Shetland wool }
hookMm: 4
fit: head woman
colors: { A: navy, B: cream, C: mustard, D: rust }
notes:
  - The ch 1 at the start of a round does not count as a stitch. Join each round with a slip stitch in its first stitch.
  - In rounds with two colours, work over the unused yarn and keep it slack enough to stretch. Change colour in the last yarn over of the stitch before.
  - Work both stitches of an inc in the colour that is named. A marker after each of the eight repeats helps you keep your place.
pieces:
  - name: Tam
    rows: |
      Rnd 1: With C, ch 1, 8 sc in a magic ring, join. (8)
      Rnd 2: With C, ch 1, inc 8 times, join. (16)
      Rnd 3: With D, ch 1, sc in each st around, join. (16)
      Rnd 4: Ch 1, [inc in B, sc in A] 8 times, join. (24)
      Rnd 5: Ch 1, [inc in B, sc in B, sc in A] 8 times, join. (32)
      Rnd 6: Ch 1, [sc in B, inc in B, sc in B, sc in A] 8 times, join. (40)
      Rnd 7: Ch 1, [sc 4 in B, sc in A] 8 times, join. (40)
      Rnd 8: Ch 1, [sc in B, inc in B, sc 2 in B, sc in A] 8 times, join. (48)
      Rnd 9: Ch 1, [sc 2 in B, inc in B, sc 2 in B, sc in A] 8 times, join. (56)
      Rnd 10: Ch 1, [sc 2 in B, inc in B, sc 3 in B, sc in A] 8 times, join. (64)
      Rnd 11: Ch 1, [sc 7 in B, sc in A] 8 times, join. (64)
      Rnd 12: Ch 1, [sc 7 in B, inc in A] 8 times, join. (72)
      Rnd 13: Ch 1, [sc in A, sc 5 in B, sc in A, inc in A, sc in A] 8 times, join. (80)
      Rnd 14: Ch 1, [sc in A, sc 5 in B, sc 2 in A, inc in A, sc in A] 8 times, join. (88)
      Rnd 15: Ch 1, [sc 2 in A, sc 3 in B, sc 6 in A] 8 times, join. (88)
      Rnd 16: Ch 1, [sc 2 in A, sc 3 in B, sc 3 in A, inc in A, sc 2 in A] 8 times, join. (96)
      Rnd 17: Ch 1, [sc 3 in A, sc in B, sc 4 in A, inc in A, sc 3 in A] 8 times, join. (104)
      Rnd 18: Ch 1, [sc 9 in A, inc in C, sc 3 in A] 8 times, join. (112)
      Rnd 19: With A, ch 1, sc in each st around, join. (112)
      Rnd 20: With C, ch 1, [sc 6, inc, sc 7] 8 times, join. (120)
      Rnd 21: With B, ch 1, [sc 14, inc] 8 times, join. (128)
      Rnd 22: Ch 1, [sc in D, sc 3 in B] 32 times, join. (128)
      Rnd 23: Ch 1, [sc 2 in D, sc in B, sc in D] 32 times, join. (128)
      Rnd 24: With D, ch 1, [sc 7, inc] 16 times, join. (144)
      Rnd 25: Ch 1, [sc 2 in C, sc in D] 48 times, join. (144)
      Rnd 26: Ch 1, [sc 2 in D, sc in C] 48 times, join. (144)
      Rnds 27-29: With A, ch 1, sc in each st around, join. (144)
      Rnd 30: With A, ch 1, [sc 7, dec] 16 times, join. (128)
      Rnd 31: Ch 1, [sc 2 in A, sc 2 in B] 32 times, join. (128)
      Rnd 32: With A, ch 1, [sc 6, dec] 16 times, join. (112)
      Rnd 33: With D, ch 1, [sc 12, dec] 8 times, join. (104)
      Rnd 34: Ch 1, [sc in C, sc in D] 52 times, join. (104)
      Rnd 35: With A, ch 1, [sc 11, dec] 8 times, join. (96)
      Rnd 36: With A, ch 1, [sc 10, dec] 8 times, join. (88)
      Rnd 37: Ch 1, hdc in each st around, join. (88)
      Rnds 38-41: Ch 1, [FPhdc around next st, BPhdc around next st] 44 times, join. (88)
    shape: soft
    direction: [-0.2, 1, 0]
finishing:
  - Soak the tam and dry it over a dinner plate, without stretching the ribbing.
view: { background: stone, elevation: 27 }
