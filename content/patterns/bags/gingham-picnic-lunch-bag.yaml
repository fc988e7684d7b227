title: Gingham Picnic Lunch Bag
description: Two greens and white make a gingham check on this boxy lunch bag. Its square base keeps a sandwich tin level, and a picot edge trims the top.
difficulty: intermediate
access: pro
published: 2026-08-03
yarn: { weight: 4, fiber: cotton }
hookMm: 4
colors: { A: forest, B: { name: Fern, hex: '#8db58a' }, C: white, D: toffee }
notes:
  - The chains at the start of a round or row do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - Work over the unused yarn, and change colour in the last yarn over of the stitch before. B is in every checked round, while A and C take turns to wait on the inside.
pieces:
  - name: Bag
    rows: |
      Rnd 1: With A, ch 2, 16 dc in a magic ring, join. (16)
      Rnd 2: Ch 2, [dc 2, 5 dc in next st, dc] 4 times, join. (32)
      Rnd 3: Ch 2, [dc 4, 5 dc in next st, dc 3] 4 times, join. (48)
      Rnd 4: Ch 2, [dc 6, 5 dc in next st, dc 5] 4 times, join. (64)
      Rnd 5: Ch 2, [dc 8, 5 dc in next st, dc 7] 4 times, join. (80)
      Rnd 6: Ch 2, [dc 10, 5 dc in next st, dc 9] 4 times, join. (96)
      Rnd 7: Ch 2, [dc 12, 5 dc in next st, dc 11] 4 times, join. (112)
      Rnd 8: Ch 1, sc in back loop only of each st around, join. (112)
      Rnds 9-10: Ch 2, [dc 4 in A, dc 4 in B] 14 times, join. (112)
      Rnds 11-12: Ch 2, [dc 4 in B, dc 4 in C] 14 times, join. (112)
      Rnds 13-24: Repeat Rnds 9-12. (112)
      Rnds 25-26: Repeat Rnd 9. (112)
      Rnd 27: With C, ch 1, sc in each st around, join. (112)
      Rnd 28: Ch 1, [sc 4, picot] 28 times, join. (112)
    shape: firm
  - name: Handle
    rows: |
      With D, ch 55.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (54)
      Row 2: Ch 1, sc in each st across, turn. (54)
      Row 3: Ch 1, sc in each st across. (54)
    attach: { to: Bag, by: ends, at: [{ round: 25, side: front, apart: 15 }, { round: 25, side: back, apart: 15 }] }
view: { azimuth: 32, background: peach }
