title: Square Shelf Basket
description: A stiff, square-cornered basket with a dipped base, a line of spike stitches and two handles. It is the right size for balls of yarn, toiletries or keys.
difficulty: easy
access: free
published: 2026-11-09
yarn: { weight: 5, fiber: cotton }
hookMm: 5
colors: { A: petrol, B: cream, C: toffee }
notes:
  - The hook is small for the yarn on purpose. Tight stitches let the sides stand up.
pieces:
  - name: Basket
    rows: |
      Rnd 1: With A, 8 sc in a magic ring (8)
      Rnd 2: [sc, 3 sc in next st] x 4 (16)
      Rnd 3: [sc 2, 3 sc in next st, sc] x 4 (24)
      Rnd 4: [sc 3, 3 sc in next st, sc 2] x 4 (32)
      Rnd 5: [sc 4, 3 sc in next st, sc 3] x 4 (40)
      Rnd 6: [sc 5, 3 sc in next st, sc 4] x 4 (48)
      Rnd 7: [sc 6, 3 sc in next st, sc 5] x 4 (56)
      Rnd 8: [sc 7, 3 sc in next st, sc 6] x 4 (64)
      Rnd 9: [sc 8, 3 sc in next st, sc 7] x 4 (72)
      Rnd 10: [sc 9, 3 sc in next st, sc 8] x 4 (80)
      Rnd 11: [sc 10, 3 sc in next st, sc 9] x 4 (88)
      Rnd 12: [sc 11, 3 sc in next st, sc 10] x 4 (96)
      Rnd 13: sc in back loop only of each st around (96)
      Rnds 14-20: sc in each st around (96)
      Rnd 21: With B, [sc 2, spike st] x 32 (96)
      Rnds 22-29: sc in each st around (96)
      Rnd 30: sl st in each st around (96)
    shape: firm
  - name: Handle
    rows: |
      With C, ch 23.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (22)
      Row 2: Ch 1, sc in each st across. (22)
    attach: { to: Basket, by: ends, at: { round: 27, side: sides, apart: 10 } }
view: { azimuth: 38 }
