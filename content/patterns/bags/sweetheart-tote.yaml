title: Sweetheart Tapestry Tote
description: A roomy tote on an oval base, with a band of tapestry hearts all the way round. The dense cotton fabric holds its shape without a lining.
difficulty: intermediate
access: pro
published: 2026-10-19
yarn: { weight: 4, fiber: cotton }
hookMm: 4.5
colors: { A: sage, B: cream, C: rust, D: mustard }
notes:
  - The ch 1 at the start of a round or row does not count as a stitch. Join each round with a slip stitch in its first stitch.
  - In the heart rounds, work over the unused yarn, and change colour in the last yarn over of the stitch before.
pieces:
  - name: Bag
    rows: |
      With A, ch 35.
      Rnd 1: Sc in 2nd ch from hook, sc in next 32 ch, 3 sc in last ch, working along the other side of the chain, sc in next 32 ch, 2 sc in last ch, join. (70)
      Rnd 2: Ch 1, inc, sc 32, inc 3 times, sc 32, inc twice, join. (76)
      Rnd 3: Ch 1, sc, inc, sc 32, [sc, inc] 3 times, sc 32, [sc, inc] twice, join. (82)
      Rnd 4: Ch 1, sc 2, inc, sc 32, [sc 2, inc] 3 times, sc 32, [sc 2, inc] twice, join. (88)
      Rnd 5: Ch 1, sc 3, inc, sc 32, [sc 3, inc] 3 times, sc 32, [sc 3, inc] twice, join. (94)
      Rnd 6: Ch 1, sc 4, inc, sc 32, [sc 4, inc] 3 times, sc 32, [sc 4, inc] twice, join. (100)
      Rnd 7: Ch 1, sc in back loop only of each st around, join. (100)
      Rnds 8-18: Ch 1, sc in each st around, join. (100)
      Rnd 19: With B, ch 1, sc in each st around, join. (100)
      Rnd 20: With A, ch 1, sc in each st around, join. (100)
      Rnds 21-23: With B, ch 1, sc in each st around, join. (100)
      Rnd 24: Ch 1, [sc 4 in B, sc in C, sc 5 in B] 10 times, join. (100)
      Rnd 25: Ch 1, [sc 3 in B, sc 3 in C, sc 4 in B] 10 times, join. (100)
      Rnd 26: Ch 1, [sc 2 in B, sc 5 in C, sc 3 in B] 10 times, join. (100)
      Rnd 27: Ch 1, [sc in B, sc 7 in C, sc 2 in B] 10 times, join. (100)
      Rnd 28: Ch 1, [sc in B, sc 7 in C, sc 2 in B] 10 times, join. (100)
      Rnd 29: Ch 1, [sc in B, sc 7 in C, sc 2 in B] 10 times, join. (100)
      Rnd 30: Ch 1, [sc 2 in B, sc 2 in C, sc in B, sc 2 in C, sc 3 in B] 10 times, join. (100)
      Rnds 31-34: With B, ch 1, sc in each st around, join. (100)
      Rnd 35: With D, ch 1, sc in each st around, join. (100)
      Rnd 36: With B, ch 1, sc in each st around, join. (100)
      Rnds 37-46: With A, ch 1, sc in each st around, join. (100)
  - name: Handle
    rows: |
      With A, ch 61.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (60)
      Rows 2-3: Ch 1, sc in each st across, turn. (60)
    attach:
      to: Bag
      by: ends
      at: [{ round: 43, side: front, apart: 18 }, { round: 43, side: back, apart: 18 }]
view: { azimuth: -20 }
