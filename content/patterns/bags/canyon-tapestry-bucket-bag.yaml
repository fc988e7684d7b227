title: Canyon Tapestry Bucket Bag
description: Nested diamonds between two saw-tooth borders cover this firm bag on a flat, round base. It has a long striped strap and a pair of tassels, and some rounds carry four colours at once.
difficulty: advanced
access: pro
published: 2026-08-17
yarn: { weight: 2, fiber: mercerised cotton }
hookMm: 3
colors: { A: navy, B: cream, C: rust, D: mustard, E: turquoise }
notes:
  - The chains at the start of a round or row do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - Work over the unused yarn, and change colour in the last yarn over of the stitch before. Give the carried strands a gentle tug after each repeat so that they do not show.
pieces:
  - name: Bag
    rows: |
      Rnd 1: With A, ch 1, 7 sc in a magic ring, join. (7)
      Rnd 2: Ch 1, 2 sc in each st around, join. (14)
      Rnd 3: Ch 1, [sc, 2 sc in next st] 7 times, join. (21)
      Rnd 4: Ch 1, [sc, 2 sc in next st, sc] 7 times, join. (28)
      Rnd 5: Ch 1, [sc 3, 2 sc in next st] 7 times, join. (35)
      Rnd 6: Ch 1, [sc 2, 2 sc in next st, sc 2] 7 times, join. (42)
      Rnd 7: Ch 1, [sc 5, 2 sc in next st] 7 times, join. (49)
      Rnd 8: Ch 1, [sc 3, 2 sc in next st, sc 3] 7 times, join. (56)
      Rnd 9: Ch 1, [sc 7, 2 sc in next st] 7 times, join. (63)
      Rnd 10: Ch 1, [sc 4, 2 sc in next st, sc 4] 7 times, join. (70)
      Rnd 11: Ch 1, [sc 9, 2 sc in next st] 7 times, join. (77)
      Rnd 12: Ch 1, [sc 5, 2 sc in next st, sc 5] 7 times, join. (84)
      Rnd 13: Ch 1, [sc 11, 2 sc in next st] 7 times, join. (91)
      Rnd 14: Ch 1, [sc 6, 2 sc in next st, sc 6] 7 times, join. (98)
      Rnd 15: Ch 1, [sc 13, 2 sc in next st] 7 times, join. (105)
      Rnd 16: Ch 1, [sc 7, 2 sc in next st, sc 7] 7 times, join. (112)
      Rnd 17: Ch 1, [sc 15, 2 sc in next st] 7 times, join. (119)
      Rnd 18: Ch 1, [sc 8, 2 sc in next st, sc 8] 7 times, join. (126)
      Rnd 19: Ch 1, sc in back loop only of each st around, join. (126)
      Rnds 20-22: Ch 1, sc in each st around, join. (126)
      Rnd 23: Ch 1, [sc 5 in A, sc in D] 21 times, join. (126)
      Rnd 24: Ch 1, [sc in D, sc 3 in A, sc 2 in D] 21 times, join. (126)
      Rnd 25: Ch 1, [sc 2 in D, sc in A, sc 3 in D] 21 times, join. (126)
      Rnd 26: With D, ch 1, sc in each st around, join. (126)
      Rnd 27: With E, ch 1, sc in each st around, join. (126)
      Rnd 28: With B, ch 1, sc in each st around, join. (126)
      Rnd 29: Ch 1, [sc 6 in B, sc in C, sc 7 in B] 9 times, join. (126)
      Rnd 30: Ch 1, [sc 5 in B, sc 3 in C, sc 5 in B, sc in A] 9 times, join. (126)
      Rnd 31: Ch 1, [sc 4 in B, sc 5 in C, sc 5 in B] 9 times, join. (126)
      Rnd 32: Ch 1, [sc 3 in B, sc 3 in C, sc in D, sc 3 in C, sc 4 in B] 9 times, join. (126)
      Rnd 33: Ch 1, [sc 2 in B, sc 3 in C, sc 3 in D, sc 3 in C, sc 3 in B] 9 times, join. (126)
      Rnd 34: Ch 1, [sc in B, sc 3 in C, sc 2 in D, sc in A, sc 2 in D, sc 3 in C, sc 2 in B] 9 times, join. (126)
      Rnd 35: Ch 1, [sc 3 in C, sc 2 in D, sc 3 in A, sc 2 in D, sc 3 in C, sc in B] 9 times, join. (126)
      Rnd 36: Ch 1, [sc 2 in C, sc 2 in D, sc 2 in A, sc in E, sc 2 in A, sc 2 in D, sc 3 in C] 9 times, join. (126)
      Rnd 37: Ch 1, [sc in C, sc 2 in D, sc 2 in A, sc 3 in E, sc 2 in A, sc 2 in D, sc 2 in C] 9 times, join. (126)
      Rnd 38: Ch 1, [sc 2 in C, sc 2 in D, sc 2 in A, sc in E, sc 2 in A, sc 2 in D, sc 3 in C] 9 times, join. (126)
      Rnd 39: Ch 1, [sc 3 in C, sc 2 in D, sc 3 in A, sc 2 in D, sc 3 in C, sc in B] 9 times, join. (126)
      Rnd 40: Ch 1, [sc in B, sc 3 in C, sc 2 in D, sc in A, sc 2 in D, sc 3 in C, sc 2 in B] 9 times, join. (126)
      Rnd 41: Ch 1, [sc 2 in B, sc 3 in C, sc 3 in D, sc 3 in C, sc 3 in B] 9 times, join. (126)
      Rnd 42: Ch 1, [sc 3 in B, sc 3 in C, sc in D, sc 3 in C, sc 4 in B] 9 times, join. (126)
      Rnd 43: Ch 1, [sc 4 in B, sc 5 in C, sc 5 in B] 9 times, join. (126)
      Rnd 44: Ch 1, [sc 5 in B, sc 3 in C, sc 5 in B, sc in A] 9 times, join. (126)
      Rnd 45: Ch 1, [sc 6 in B, sc in C, sc 7 in B] 9 times, join. (126)
      Rnd 46: With B, ch 1, sc in each st around, join. (126)
      Rnd 47: With E, ch 1, sc in each st around, join. (126)
      Rnd 48: With D, ch 1, sc in each st around, join. (126)
      Rnd 49: Ch 1, [sc 2 in D, sc in A, sc 3 in D] 21 times, join. (126)
      Rnd 50: Ch 1, [sc in D, sc 3 in A, sc 2 in D] 21 times, join. (126)
      Rnd 51: Ch 1, [sc 5 in A, sc in D] 21 times, join. (126)
      Rnds 52-54: With A, ch 1, sc in each st around, join. (126)
      Rnd 55: Ch 1, [sc 2 in A, sc in E, sc 3 in A] 21 times, join. (126)
      Rnd 56: Ch 1, [sc in A, sc 3 in E, sc 2 in A] 21 times, join. (126)
      Rnd 57: Ch 1, [sc 2 in E, sc in A, sc 2 in E, sc in A] 21 times, join. (126)
      Rnd 58: Ch 1, [sc in E, sc 3 in A, sc 2 in E] 21 times, join. (126)
      Rnd 59: Ch 1, [sc 5 in A, sc in E] 21 times, join. (126)
      Rnds 60-62: With A, ch 1, sc in each st around, join. (126)
      Rnds 63-66: With C, ch 1, sc in each st around, join. (126)
    details:
      - { kind: tassel, color: D, lengthCm: 6, at: { round: 65, side: front, apart: 5 } }
  - name: Strap
    rows: |
      With C, ch 201.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (200)
      Row 2: Ch 1, sc in each st across, turn. (200)
      Rows 3-5: Ch 1, [sc 2 in A, sc 4 in B, sc 2 in A] 25 times, turn. (200)
      Rows 6-7: With C, ch 1, sc in each st across, turn. (200)
    attach: { to: Bag, by: ends, at: { round: 63, side: sides } }
view: { azimuth: 22, background: peach }
