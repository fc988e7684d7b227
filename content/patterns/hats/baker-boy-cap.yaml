title: Eight-Panel Baker Boy Cap
description: Raised seams divide the full crown of this cap into eight panels that meet under a button. A short, firm peak is crocheted onto the band.
difficulty: intermediate
access: pro
published: 2026-09-21
yarn: { weight: 4, fiber: tweed wool }
hookMm: 4.5
fit: head woman
colors: { A: caramel, B: chocolate }
notes:
  - The chains at the start of a round or row do not count as a stitch. Where a round says join, sl st in its first stitch.
  - Leave the top of the stitch behind each post stitch unworked. Work the peak as tightly as you can.
pieces:
  - name: Cap
    rows: |
      Rnd 1: With A, ch 1, 8 hdc in a magic ring, join. (8)
      Rnd 2: Ch 1, 2 hdc in each st around, join. (16)
      Rnd 3: Ch 1, [FPdc, 2 hdc in next st] 8 times, join. (24)
      Rnd 4: Ch 1, [FPdc, hdc, 2 hdc in next st] 8 times, join. (32)
      Rnd 5: Ch 1, [FPdc, 2 hdc in next st, hdc 2] 8 times, join. (40)
      Rnd 6: Ch 1, [FPdc, hdc 3, 2 hdc in next st] 8 times, join. (48)
      Rnd 7: Ch 1, [FPdc, 2 hdc in next st, hdc 4] 8 times, join. (56)
      Rnd 8: Ch 1, [FPdc, hdc 5, 2 hdc in next st] 8 times, join. (64)
      Rnd 9: Ch 1, [FPdc, 2 hdc in next st, hdc 6] 8 times, join. (72)
      Rnd 10: Ch 1, [FPdc, hdc 7, 2 hdc in next st] 8 times, join. (80)
      Rnd 11: Ch 1, [FPdc, 2 hdc in next st, hdc 8] 8 times, join. (88)
      Rnd 12: Ch 1, [FPdc, hdc 9, 2 hdc in next st] 8 times, join. (96)
      Rnd 13: Ch 1, [FPdc, 2 hdc in next st, hdc 10] 8 times, join. (104)
      Rnds 14-19: Ch 1, [FPdc, hdc 12] 8 times, join. (104)
      Rnd 20: Ch 1, [FPdc, hdc2tog, hdc 10] 8 times, join. (96)
      Rnd 21: Ch 1, [FPdc, hdc 9, hdc2tog] 8 times, join. (88)
      Rnd 22: Ch 1, [FPdc, hdc2tog, hdc 8] 8 times, join. (80)
      Rnds 23-26: With B, ch 1, sc in each st around, join. (80)
    details:
      - { kind: button, sizeMm: 22, color: B, at: start }
  - name: Peak
    rows: |
      With the outside facing you, join B in the 28th stitch of Rnd 26. Start Row 1 in the stitch where you joined.
      Row 1: With B, ch 1, sc in next 26 sts, turn. (26)
      Row 2: Ch 1, dec, sc, [sc 2, inc, sc 2] 4 times, sc, dec, turn. (28)
      Row 3: Ch 1, dec, sc 24, dec, turn. (26)
      Rows 4-7: Repeat Rows 2-3. (26)
      Row 8: Ch 1, dec, sc 22, dec. (24)
    attach: { to: Cap, at: { landmark: end, side: front }, worked: true, sink: 3 }
    direction: [0, -0.2, 1]
view: { background: sky, azimuth: 35, elevation: 16 }
