title: North Star Colourwork Beanie
description: Eight-pointed stars circle this fine Nordic beanie between two red borders. The colourwork carries on through the decreases, where it forms a ring of diamonds under the pompom.
difficulty: advanced
access: pro
published: 2027-01-04
yarn: { weight: 2, fiber: wool }
hookMm: 3.25
fit: head woman
colors: { A: petrol, B: cream, C: cherry }
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - In rounds with two colours, work over the unused yarn and keep it slack enough to stretch. Change colour in the last yarn over of the stitch before.
  - Put a marker after every 16 stitches in Rnd 10, and check each star as you finish its repeat. Dampen the finished hat and dry it over a bowl to even out the stitches.
pieces:
  - name: Hat
    rows: |
      With A, ch 112 loosely, join with sl st to form a ring.
      Rnd 1: Ch 2, dc in each ch around, join. (112)
      Rnds 2-4: Ch 2, [FPdc around next 2 sts, BPdc around next 2 sts] 28 times, join. (112)
      Rnd 5: With C, ch 1, sc in each st around, join. (112)
      Rnd 6: Ch 1, [sc 3 in C, sc in B] 28 times, join. (112)
      Rnd 7: Ch 1, [sc in B, sc in C, sc 2 in B] 28 times, join. (112)
      Rnd 8: With B, ch 1, sc in each st around, join. (112)
      Rnd 9: With A, ch 1, sc in each st around, join. (112)
      Rnd 10: Ch 1, [sc 3 in A, sc in B, sc 5 in A, sc in B, sc 6 in A] 7 times, join. (112)
      Rnd 11: Ch 1, [sc 3 in A, sc 2 in B, sc 3 in A, sc 2 in B, sc 4 in A, sc in B, sc in A] 7 times, join. (112)
      Rnd 12: Ch 1, [sc 3 in A, sc 3 in B, sc in A, sc 3 in B, sc 6 in A] 7 times, join. (112)
      Rnd 13: Ch 1, [sc 3 in B, sc in A, sc 2 in B, sc in A, sc 2 in B, sc in A, sc 3 in B, sc 3 in A] 7 times, join. (112)
      Rnd 14: Ch 1, [sc in A, sc 3 in B, sc in A, sc in B, sc in A, sc in B, sc in A, sc 3 in B, sc 4 in A] 7 times, join. (112)
      Rnd 15: Ch 1, [sc 2 in A, sc 3 in B, sc 3 in A, sc 3 in B, sc 3 in A, sc in B, sc in A] 7 times, join. (112)
      Rnd 16: Ch 1, [sc 6 in A, sc in B, sc 6 in A, sc 3 in B] 7 times, join. (112)
      Rnd 17: Ch 1, [sc 2 in A, sc 3 in B, sc 3 in A, sc 3 in B, sc 3 in A, sc in B, sc in A] 7 times, join. (112)
      Rnd 18: Ch 1, [sc in A, sc 3 in B, sc in A, sc in B, sc in A, sc in B, sc in A, sc 3 in B, sc 4 in A] 7 times, join. (112)
      Rnd 19: Ch 1, [sc 3 in B, sc in A, sc 2 in B, sc in A, sc 2 in B, sc in A, sc 3 in B, sc 3 in A] 7 times, join. (112)
      Rnd 20: Ch 1, [sc 3 in A, sc 3 in B, sc in A, sc 3 in B, sc 6 in A] 7 times, join. (112)
      Rnd 21: Ch 1, [sc 3 in A, sc 2 in B, sc 3 in A, sc 2 in B, sc 4 in A, sc in B, sc in A] 7 times, join. (112)
      Rnd 22: Ch 1, [sc 3 in A, sc in B, sc 5 in A, sc in B, sc 6 in A] 7 times, join. (112)
      Rnd 23: With A, ch 1, sc in each st around, join. (112)
      Rnd 24: With B, ch 1, sc in each st around, join. (112)
      Rnd 25: Ch 1, [sc in B, sc in C, sc 2 in B] 28 times, join. (112)
      Rnd 26: Ch 1, [sc 3 in C, sc in B] 28 times, join. (112)
      Rnd 27: With C, ch 1, sc in each st around, join. (112)
      Rnd 28: With A, ch 1, sc in each st around, join. (112)
      Rnd 29: Ch 1, [sc 2 in A, sc in B, sc in A] 28 times, join. (112)
      Rnd 30: With A, ch 1, sc in each st around, join. (112)
      Rnd 31: Ch 1, [sc 2 in A, sc in B, sc 3 in A, sc in B, sc 3 in A, sc in B, sc 3 in A, dec in A] 7 times, join. (105)
      Rnd 32: Ch 1, [sc 6 in A, sc in B, sc 8 in A] 7 times, join. (105)
      Rnd 33: Ch 1, [dec in A, sc 3 in A, sc 3 in B, sc 7 in A] 7 times, join. (98)
      Rnd 34: Ch 1, [sc 3 in A, sc 5 in B, sc 4 in A, dec in A] 7 times, join. (91)
      Rnd 35: Ch 1, [sc 2 in A, sc 3 in B, sc in A, sc 3 in B, sc 4 in A] 7 times, join. (91)
      Rnd 36: Ch 1, [dec in A, sc in A, sc 5 in B, sc 5 in A] 7 times, join. (84)
      Rnd 37: Ch 1, [sc 3 in A, sc 3 in B, sc 4 in A, dec in A] 7 times, join. (77)
      Rnd 38: Ch 1, [dec in A, sc 2 in A, sc in B, sc 6 in A] 7 times, join. (70)
      Rnd 39: Ch 1, [sc 3 in A, sc in B, sc 4 in A, dec in A] 7 times, join. (63)
      Rnd 40: Ch 1, [dec in A, sc in A, sc in B, sc 5 in A] 7 times, join. (56)
      Rnd 41: Ch 1, [sc 2 in A, sc in B, sc 3 in A, dec in A] 7 times, join. (49)
      Rnd 42: Ch 1, [dec in A, sc in B, sc 4 in A] 7 times, join. (42)
      Rnd 43: Ch 1, [sc in A, sc in B, sc 2 in A, dec in A] 7 times, join. (35)
      Rnd 44: Ch 1, [sc in A, sc in B, sc in A, dec in A] 7 times, join. (28)
      Rnd 45: Ch 1, [sc in A, sc in B, dec in A] 7 times, join. (21)
      Rnd 46: With B, ch 1, [sc, dec] 7 times, join. (14)
      Rnd 47: With B, ch 1, dec 7 times, join. (7)
    depth: 0.85
    details:
      - { kind: pompom, color: C, sizeCm: 7, at: end }
view: { background: cream }
