title: Trailside V-Stitch Bottle Carrier
description: A stretchy sleeve of open V-stitches holds a water bottle on a long cross-body strap. The solid cup at the bottom takes the knocks.
difficulty: easy
access: free
published: 2026-07-06
yarn: { weight: 3, fiber: cotton }
hookMm: 3.5
colors: { A: teal, B: aqua, C: coral }
specialStitches: { V-st: '(dc, ch 1, dc) in the same stitch or space.' }
notes:
  - The chains at the start of a round or row do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - After Rnd 5, stand your bottle on the base. The base should be the same size or a little smaller, as the sleeve stretches.
pieces:
  - name: Carrier
    rows: |
      Rnd 1: With A, ch 1, 9 hdc in a magic ring, join. (9)
      Rnd 2: Ch 1, 2 hdc in each st around, join. (18)
      Rnd 3: Ch 1, [hdc, 2 hdc in next st] 9 times, join. (27)
      Rnd 4: Ch 1, [hdc, 2 hdc in next st, hdc] 9 times, join. (36)
      Rnd 5: Ch 1, [hdc 3, 2 hdc in next st] 9 times, join. (45)
      Rnd 6: Ch 1, hdc in back loop only of each st around, join. (45)
      Rnds 7-10: Ch 1, hdc in each st around, join. (45)
      Rnd 11: With B, ch 2, [skip 1 st, V-st in next st, skip 1 st] 15 times, join. (30 dc)
      Rnds 12-14: Sl st in next ch-1 sp, ch 2, V-st in each ch-1 sp around, join. (30 dc)
      Rnds 15-16: With C, repeat Rnd 12. (30 dc)
      Rnds 17-21: With B, repeat Rnd 12. (30 dc)
      Rnd 22: With A, ch 1, sc in each st and ch around, join. (45)
      Rnds 23-26: Ch 1, sc in each st around, join. (45)
    shape: firm
  - name: Strap
    rows: |
      With C, ch 211.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (210)
      Row 2: Ch 1, sc in each st across, turn. (210)
      Row 3: Ch 1, sc in each st across. (210)
    attach: { to: Carrier, by: ends, at: { round: 24, side: sides } }
view: { azimuth: 20, background: butter }
