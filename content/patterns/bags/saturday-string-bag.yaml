title: Saturday Market String Bag
description: A classic net shopper that rolls up into a coat pocket and stretches around a week's fruit. The solid round base keeps small things from falling through.
difficulty: easy
access: free
published: 2026-05-04
yarn: { weight: 3, fiber: cotton }
hookMm: 4.5
colors: { A: cream, B: terracotta }
notes:
  - The chains at the start of a round or row do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - Work into the space under each chain loop, not into the chains. The net grows longer when it is full.
pieces:
  - name: Bag
    rows: |
      Rnd 1: With A, ch 2, 12 dc in a magic ring, join. (12)
      Rnd 2: Ch 2, 2 dc in each st around, join. (24)
      Rnd 3: Ch 2, [dc, 2 dc in next st] 12 times, join. (36)
      Rnd 4: Ch 2, [dc, 2 dc in next st, dc] 12 times, join. (48)
      Rnd 5: Ch 2, [dc 3, 2 dc in next st] 12 times, join. (60)
      Rnd 6: Ch 2, [dc 2, 2 dc in next st, dc 2] 12 times, join. (72)
      Rnd 7: Ch 2, [dc 5, 2 dc in next st] 12 times, join. (84)
      Rnd 8: Ch 2, [dc 3, 2 dc in next st, dc 3] 12 times, join. (96)
      Rnd 9: Ch 2, [dc 7, 2 dc in next st] 12 times, join. (108)
      Rnd 10: Ch 2, dc in each st around, join. (108)
      Rnd 11: With B, ch 1, [sc in next st, ch 5, skip 3 sts] 27 times, join. (27 sc)
      Rnds 12-38: Sl st to centre of next ch-5 sp, ch 1, sc in same sp, ch 5, [sc in next ch-5 sp, ch 5] 26 times, join. (27 sc)
      Rnd 39: With A, sl st in next ch-5 sp, ch 1, 3 sc in each ch-5 sp around, join. (81)
      Rnds 40-43: Ch 1, sc in each st around, join. (81)
    depth: 0.6
  - name: Handle
    rows: |
      With A, ch 67.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (66)
      Row 2: Ch 1, sc in each st across, turn. (66)
      Row 3: Ch 1, sc in each st across. (66)
    attach: { to: Bag, by: ends, at: [{ round: 41, side: front, apart: 18 }, { round: 41, side: back, apart: 18 }] }
view: { azimuth: 18, background: sky }
