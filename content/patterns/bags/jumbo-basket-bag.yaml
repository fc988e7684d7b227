title: One-Evening Jumbo Basket Bag
description: A sturdy bag in giant tube yarn that flares from a narrow base, like a French market basket. It needs only single crochet, and the big stitches are easy to see and count.
difficulty: beginner
access: free
published: 2026-01-12
yarn: { weight: 7, fiber: cotton tube }
hookMm: 12
colors: { A: mustard, B: cream }
notes:
  - The chains at the start of a round or row do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - The first round goes along one side of the chain and back along the other. An inc is 2 sc in the same stitch.
  - This yarn is too thick for most needles, so sew on the handles and hide the ends by pulling the tails through with a hook.
pieces:
  - name: Bag
    rows: |
      With A, ch 10.
      Rnd 1: Sc in 2nd ch from hook, sc in next 7 ch, 3 sc in last ch, working along the other side of the chain, sc in next 7 ch, 2 sc in last ch, join. (20)
      Rnd 2: Ch 1, inc, sc 7, inc 3 times, sc 7, inc twice, join. (26)
      Rnd 3: Ch 1, sc, inc, sc 7, [sc, inc] 3 times, sc 7, [sc, inc] twice, join. (32)
      Working in the back loops turns the corner from the base to the sides.
      Rnd 4: Ch 1, sc in back loop only of each st around, join. (32)
      Rnds 5-6: Ch 1, sc in each st around, join. (32)
      Rnd 7: Ch 1, [inc, sc 11, inc, sc 3] twice, join. (36)
      Rnds 8-9: Ch 1, sc in each st around, join. (36)
      Rnd 10: Ch 1, [inc, sc 13, inc, sc 3] twice, join. (40)
      Rnd 11: Ch 1, sc in each st around, join. (40)
      Rnd 12: With B, ch 1, sc in each st around, join. (40)
      Rnd 13: Ch 1, [inc, sc 15, inc, sc 3] twice, join. (44)
      Rnds 14-16: Ch 1, sc in each st around, join. (44)
  - name: Handle
    rows: |
      With A, ch 23.
      Row 1: Sc in 2nd ch from hook and in each ch across. (22)
    attach: { to: Bag, by: ends, at: [{ round: 15, side: front, apart: 8 }, { round: 15, side: back, apart: 8 }] }
view: { azimuth: 14, background: sky }
