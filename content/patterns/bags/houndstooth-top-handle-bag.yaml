title: Houndstooth Top-Handle Bag
description: Short and tall stitches in alternating rounds of black and cream make a small houndstooth check, with only one colour in use at a time. A red buttoned flap and handle give the bag its tailored look.
difficulty: easy
access: pro
published: 2026-11-02
yarn: { weight: 3, fiber: cotton }
hookMm: 3.5
colors: { A: black, B: cream, C: cherry }
notes:
  - The chains at the start of a round or row do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - In the check, every sc goes into a dc and every dc into an sc. Leave the unused colour hanging inside at the join.
pieces:
  - name: Bag
    rows: |
      With A, ch 31.
      Rnd 1: Sc in 2nd ch from hook, sc in next 28 ch, 3 sc in last ch, working along the other side of the chain, sc in next 28 ch, 2 sc in last ch, join. (62)
      Rnd 2: Ch 1, inc, sc 28, inc 3 times, sc 28, inc twice, join. (68)
      Rnd 3: Ch 1, sc, inc, sc 28, [sc, inc] 3 times, sc 28, [sc, inc] twice, join. (74)
      Rnd 4: Ch 1, sc 2, inc, sc 28, [sc 2, inc] 3 times, sc 28, [sc 2, inc] twice, join. (80)
      Rnd 5: Ch 1, sc 3, inc, sc 28, [sc 3, inc] 3 times, sc 28, [sc 3, inc] twice, join. (86)
      Rnd 6: Ch 1, sc 4, inc, sc 28, [sc 4, inc] 3 times, sc 28, [sc 4, inc] twice, join. (92)
      Rnd 7: Ch 1, sc 5, inc, sc 28, [sc 5, inc] 3 times, sc 28, [sc 5, inc] twice, join. (98)
      Rnd 8: Ch 1, sc in back loop only of each st around, join. (98)
      Rnd 9: With B, ch 1, [sc in next st, dc in next st] 49 times, join. (98)
      Rnd 10: With A, ch 2, [dc in next st, sc in next st] 49 times, join. (98)
      Rnds 11-30: Repeat Rnds 9-10. (98)
      Rnd 31: Ch 1, [sc 5, dec] 14 times, join. (84)
      Rnd 32: Ch 1, sc in each st around, join. (84)
    details:
      - {
          kind: button,
          sizeMm: 22,
          at: { round: 23, side: front },
          note: First check where the buttonhole falls when the bag is closed.,
        }
  - name: Flap
    rows: |
      With C, ch 39.
      Row 1: Hdc in 2nd ch from hook and in each ch across, turn. (38)
      Rows 2-8: Ch 1, hdc in each st across, turn. (38)
      Rows 9-12: Ch 1, sc3tog, sc in each st to last 3 sts, sc3tog, turn. (22)
      Row 13: Ch 1, sc3tog, sc 6, ch 4, skip 4 sts, sc 6, sc3tog, turn. (14 sc, 4 ch)
      Row 14: Ch 1, sc3tog, sc 4, 4 sc in next ch-4 sp, sc 4, sc3tog, turn. (14)
      Row 15: Ch 1, sc3tog, sc 8, sc3tog. (10)
    attach: { to: Bag, by: flap }
  - name: Handle
    rows: |
      With C, ch 55.
      Row 1: Hdc in 2nd ch from hook and in each ch across, turn. (54)
      Row 2: Ch 1, hdc in each st across. (54)
    attach: { to: Bag, by: ends, at: { round: 32, side: back, apart: 24 } }
view: { azimuth: 22, background: stone }
