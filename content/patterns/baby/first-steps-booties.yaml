title: Cuffed Newborn Booties
description: Soft booties with a contrasting sole and a turn-down cuff that helps them stay on. Each is worked in one piece from the sole up, with no seams to rub.
difficulty: easy
access: free
published: 2026-10-12
yarn: { weight: 2, fiber: merino wool }
hookMm: 3
colors: { A: cream, B: sky }
fit: foot 0-2 months
pair: true
notes:
  - The ch 1 at the start of a round does not count as a stitch. Join each round with a slip stitch in its first stitch.
  - These are for babies who are not yet walking, as the soles have no grip.
pieces:
  - name: Bootie
    rows: |
      With A, ch 13.
      Rnd 1: Hdc in 2nd ch from hook, hdc in next 10 ch, 5 hdc in last ch, working along the other side of the chain, hdc in next 10 ch, 4 hdc in last ch, join. (30)
      Rnd 2: Ch 1, 2 hdc in next st, hdc 10, 2 hdc in each of next 5 sts, hdc 10, 2 hdc in each of next 4 sts, join. (40)
      Rnd 3: Ch 1, hdc, 2 hdc in next st, hdc 10, [hdc, 2 hdc in next st] 5 times, hdc 10, [hdc, 2 hdc in next st] 4 times, join. (50)
      Rnd 4: Ch 1, sc in back loop only of each st around, join. (50)
      Rnds 5-7: With B, ch 1, sc in each st around, join. (50)
      Rnd 8: Ch 1, sc 12, [sc2tog, sc] 6 times, sc 20, join. (44)
      Rnd 9: Ch 1, sc 11, hdc2tog 6 times, sc 21, join. (38)
      Rnd 10: Ch 1, sc 10, hdc2tog 4 times, sc 20, join. (34)
      Rnd 11: Ch 1, sc 8, hdc2tog 4 times, sc 18, join. (30)
      Rnd 12: Ch 1, sc 8, sc2tog twice, sc 18, join. (28)
      Rnds 13-16: Ch 1, hdc in each st around, join. (28)
      Rnds 17-20: With A, ch 1, hdc in each st around, join. (28)
    cuffCm: 1.5
view: { azimuth: 32, elevation: 22, background: blush }
