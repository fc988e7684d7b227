title: Baker’s Oval Bread Basket
description: A low oval basket with sides of alternating post stitches that look like wickerwork. Line it with a napkin and pass it round by the handles at each end.
difficulty: easy
access: pro
published: 2026-06-29
yarn: { weight: 5, fiber: cotton cord }
hookMm: 5
colors: { A: caramel, B: cream, C: denim }
notes:
  - The base is a spiral. From Rnd 9 the rounds are joined, and their starting chains do not count as a stitch.
pieces:
  - name: Basket
    rows: |
      With A, ch 16.
      Rnd 1: Sc in 2nd ch from hook, sc in next 13 ch, 3 sc in last ch, working along the other side of the chain, sc in next 13 ch, 2 sc in last ch (32)
      Rnd 2: inc, sc 13, inc x 3, sc 13, inc x 2 (38)
      Rnd 3: sc, inc, sc 13, [sc, inc] x 3, sc 13, [sc, inc] x 2 (44)
      Rnd 4: sc 2, inc, sc 13, [sc 2, inc] x 3, sc 13, [sc 2, inc] x 2 (50)
      Rnd 5: sc 3, inc, sc 13, [sc 3, inc] x 3, sc 13, [sc 3, inc] x 2 (56)
      Rnd 6: sc 4, inc, sc 13, [sc 4, inc] x 3, sc 13, [sc 4, inc] x 2 (62)
      Rnd 7: sc 5, inc, sc 13, [sc 5, inc] x 3, sc 13, [sc 5, inc] x 2 (68)
      Rnd 8: sc 6, inc, sc 13, [sc 6, inc] x 3, sc 13, [sc 6, inc] x 2 (74)
      Rnd 9: sc 7, inc, sc 13, [sc 7, inc] x 3, sc 13, [sc 7, inc] x 2, join. (80)
      Rnd 10: Ch 2, dc in back loop only of each st around, join. (80)
      Rnd 11: Ch 2, [FPdc around next 2 sts, BPdc around next 2 sts] 20 times, join. (80)
      Rnd 12: Ch 2, [BPdc around next 2 sts, FPdc around next 2 sts] 20 times, join. (80)
      Rnd 13: Repeat Rnd 11. (80)
      Rnd 14: With B, ch 1, sc in each st around, join. (80)
      Rnd 15: With C, ch 1, sc in each st around, join. (80)
      Rnd 16: With B, ch 1, sc in each st around, join. (80)
    shape: firm
  - name: Handle
    rows: |
      With A, ch 15.
      Row 1: Hdc in 2nd ch from hook and in each ch across. (14)
    attach:
      {
        to: Basket,
        by: ends,
        at: { round: 15, side: sides, apart: 8 },
        note: 'Sew one firmly to each rounded end of the basket, checking that it is not twisted.',
      }
view: { azimuth: 25, elevation: 32, background: sky }
