title: Sundown Ripple Shoulder Bag
description: Zigzag stripes climb from plum to apricot and leave a wavy edge around the top of this soft bag. One broad strap lets it slouch on the shoulder.
difficulty: easy
access: pro
published: 2026-07-20
yarn: { weight: 4, fiber: cotton }
hookMm: 4.5
colors: { A: plum, B: raspberry, C: coral, D: apricot, E: cream }
notes:
  - The chains at the start of a round or row do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - The increases stack up to make the peaks, and the decreases to make the valleys. If they drift, count back to the last peak.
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
      Rnd 10: Ch 2, [dc 4, 2 dc in next st, dc 4] 12 times, join. (120)
      Rnd 11: Ch 2, dc in each st around, join. (120)
      The next round makes the first low waves.
      Rnd 12: Ch 1, [sc 2, hdc, dc 2, tr 2, dc 2, hdc, sc 2] 10 times, join. (120)
      Rnds 13-14: With B, ch 2, [dc2tog, dc 3, 2 dc in each of next 2 sts, dc 3, dc2tog] 10 times, join. (120)
      Rnds 15-16: With C, repeat Rnd 13. (120)
      Rnds 17-18: With D, repeat Rnd 13. (120)
      Rnd 19: With E, repeat Rnd 13. (120)
      Rnds 20-21: With A, repeat Rnd 13. (120)
      Rnds 22-30: Repeat Rnds 13-21. (120)
    depth: 0.5
  - name: Strap
    rows: |
      With A, ch 97.
      Row 1: Hdc in 2nd ch from hook and in each ch across, turn. (96)
      Rows 2-3: Ch 1, hdc in each st across, turn. (96)
      Row 4: Ch 1, hdc in each st across. (96)
    attach: { to: Bag, by: ends, at: { round: 29, side: sides } }
view: { azimuth: 12, background: cream }
