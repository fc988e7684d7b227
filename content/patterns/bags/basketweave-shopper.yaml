title: Two-Tone Basketweave Shopper
description: Blocks of front and back post stitches give this chunky shopper the look of woven willow. A smooth cream cuff and dark handles finish the top.
difficulty: intermediate
access: pro
published: 2026-09-14
yarn: { weight: 5, fiber: recycled cotton }
hookMm: 6
colors: { A: caramel, B: cream, C: chocolate }
notes:
  - The chains at the start of a round or row do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - Post stitches go around the stem of the stitch below, from the front for FPdc and from the back for BPdc. The blocks swap over every third round.
pieces:
  - name: Shopper
    rows: |
      With A, ch 25.
      Rnd 1: Sc in 2nd ch from hook, sc in next 22 ch, 3 sc in last ch, working along the other side of the chain, sc in next 22 ch, 2 sc in last ch, join. (50)
      Rnd 2: Ch 1, inc, sc 22, inc 3 times, sc 22, inc twice, join. (56)
      Rnd 3: Ch 1, sc, inc, sc 22, [sc, inc] 3 times, sc 22, [sc, inc] twice, join. (62)
      Rnd 4: Ch 1, sc 2, inc, sc 22, [sc 2, inc] 3 times, sc 22, [sc 2, inc] twice, join. (68)
      Rnd 5: Ch 1, sc 3, inc, sc 22, [sc 3, inc] 3 times, sc 22, [sc 3, inc] twice, join. (74)
      Rnd 6: Ch 1, sc 4, inc, sc 22, [sc 4, inc] 3 times, sc 22, [sc 4, inc] twice, join. (80)
      Rnd 7: Ch 2, dc in back loop only of each st around, join. (80)
      Rnds 8-10: Ch 2, [FPdc around next 4 sts, BPdc around next 4 sts] 10 times, join. (80)
      Rnds 11-13: Ch 2, [BPdc around next 4 sts, FPdc around next 4 sts] 10 times, join. (80)
      Rnds 14-25: Repeat Rnds 8-13. (80)
      Rnds 26-28: Repeat Rnd 8. (80)
      Rnds 29-33: With B, ch 1, sc in each st around, join. (80)
      Rnd 34: Sl st in each st around. (80)
  - name: Handle
    rows: |
      With C, ch 51.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (50)
      Row 2: Ch 1, sc in each st across. (50)
    attach: { to: Shopper, by: ends, at: [{ round: 31, side: front, apart: 16 }, { round: 31, side: back, apart: 16 }] }
view: { azimuth: 24, background: sky }
