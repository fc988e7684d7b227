title: Ember Spike Stitch Cowl
description: Long stitches reach down into the stripe below, so each glowing colour flickers into the next. The dense single crochet keeps out a cold wind.
difficulty: easy
access: pro
published: 2026-11-09
yarn: { weight: 5, fiber: wool }
hookMm: 7
colors: { A: burgundy, B: red, C: orange, D: sunflower, E: cream }
stitchMultiple: { multiple: 4, offset: 0 }
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - Lay the starting chain flat before you join it, so that it is not twisted.
  - Draw each spike up to the height of the round you are working, or it will pucker the fabric. Leave the stitch that it covers unworked.
pieces:
  - name: Cowl
    rows: |
      With A, ch 64, join with sl st to form a ring.
      Rnd 1: Ch 1, sc in each ch around, join. (64)
      Rnds 2-6: Ch 1, sc in each st around, join. (64)
      Rnd 7: With B, ch 1, [spike st in next st, sc in next 3 sts] 16 times, join. (64)
      Rnds 8-11: Repeat Rnd 2. (64)
      Rnd 12: With C, ch 1, [sc in next 2 sts, spike st in next st, sc in next st] 16 times, join. (64)
      Rnds 13-16: Repeat Rnd 2. (64)
      Rnd 17: With D, ch 1, [spike st in next st, sc in next 3 sts] 16 times, join. (64)
      Rnds 18-21: Repeat Rnd 2. (64)
      Rnd 22: With E, ch 1, [sc in next 2 sts, spike st in next st, sc in next st] 16 times, join. (64)
      Rnds 23-25: Repeat Rnd 2. (64)
      Rnd 26: With A, ch 1, [spike st in next st, sc in next st] 32 times, join. (64)
view: { background: stone }
