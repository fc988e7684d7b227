title: Fairy Ring Toadstool Hat
description: A wide red toadstool cap with sewn-on spots, for dressing up or autumn walks. Ribbed cream gills underneath draw in to a band that fits the head.
difficulty: easy
access: pro
published: 2026-09-14
yarn: { weight: 5, fiber: chenille }
hookMm: 6
fit: head child
colors: { A: red, B: cream }
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - Chenille hides its stitches, so feel for them with your fingertips and count every round.
pieces:
  - name: Cap
    rows: |
      Rnd 1: With A, ch 1, 8 hdc in a magic ring, join. (8)
      Rnd 2: Ch 1, 2 hdc in each st around, join. (16)
      Rnd 3: Ch 1, [hdc, 2 hdc in next st] 8 times, join. (24)
      Rnd 4: Ch 1, [hdc, 2 hdc in next st, hdc] 8 times, join. (32)
      Rnd 5: Ch 1, [hdc 3, 2 hdc in next st] 8 times, join. (40)
      Rnd 6: Ch 1, [hdc 2, 2 hdc in next st, hdc 2] 8 times, join. (48)
      Rnd 7: Ch 1, [hdc 7, 2 hdc in next st] 6 times, join. (54)
      Rnd 8: Ch 1, [hdc 4, 2 hdc in next st, hdc 4] 6 times, join. (60)
      Rnd 9: Ch 1, [hdc 9, 2 hdc in next st] 6 times, join. (66)
      Rnd 10: Ch 1, [hdc 5, 2 hdc in next st, hdc 5] 6 times, join. (72)
      Rnd 11: Ch 1, hdc in each st around, join. (72)
      Rnd 12: Ch 1, [hdc 11, 2 hdc in next st] 6 times, join. (78)
      Rnd 13: Ch 1, [hdc 6, 2 hdc in next st, hdc 6] 6 times, join. (84)
      Rnd 14: Ch 1, hdc in each st around, join. (84)
      Rnd 15: Ch 1, [hdc 13, 2 hdc in next st] 6 times, join. (90)
      Rnd 16: Ch 1, hdc in each st around, join. (90)
      Rnd 17: With B, ch 1, working in back loops only, hdc in each st around, join. (90)
      Rnd 18: Ch 2, [FPdc around next st, dc, dc2tog, dc] 18 times, join. (72)
      Rnd 19: Ch 2, [FPdc around next st, dc2tog, dc] 18 times, join. (54)
      Rnds 20-22: Ch 2, [FPdc around next st, dc 2] 18 times, join. (54)
    shape: soft
  - name: Large spot
    rows: |
      Rnd 1: With B, ch 1, 9 hdc in a magic ring, join. (9)
      Rnd 2: Ch 1, 2 hdc in each st around, join. (18)
    attach: { to: Cap, at: { round: 11, around: 5 } }
  - name: Small spot
    rows: |
      Rnd 1: With B, ch 1, 10 hdc in a magic ring, join. (10)
    attach:
      {
        to: Cap,
        at: [{ round: 5, around: 4, offset: 4 }, { round: 14, around: 5, offset: 8 }],
        note: The lower five go between the large spots.,
      }
view: { background: sage, elevation: 6, azimuth: 15 }
