title: Snowdrift Colourwork Baby Boots
description: Tall pram boots in fine wool, with a band of snow diamonds around the leg and a deep bobble cuff. A raised welt and a gathered toe give them the shape of a moccasin.
difficulty: advanced
access: free
published: 2026-11-30
yarn: { weight: 1, fiber: merino wool }
hookMm: 2.75
colors: { A: toffee, B: petrol, C: cream, D: coral }
fit: foot 3-6 months
pair: true
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - In the colourwork rounds, work over the unused yarns so that no strand inside can catch a toe. Stretch the leg after each round to keep them slack.
  - These are for babies who are not yet walking, as the soles have no grip.
pieces:
  - name: Boot
    rows: |
      With A, ch 17.
      Rnd 1: Hdc in 2nd ch from hook, hdc in next 14 ch, 4 hdc in last ch, working along the other side of the chain, hdc in next 14 ch, 3 hdc in last ch, join. (36)
      Rnd 2: Ch 1, 2 hdc in next st, hdc 14, 2 hdc in each of next 4 sts, hdc 14, 2 hdc in each of next 3 sts, join. (44)
      Rnd 3: Ch 1, hdc, 2 hdc in next st, hdc 14, [hdc, 2 hdc in next st] 4 times, hdc 14, [hdc, 2 hdc in next st] 3 times, join. (52)
      Rnd 4: Ch 1, hdc 2, 2 hdc in next st, hdc 14, [hdc 2, 2 hdc in next st] 4 times, hdc 14, [hdc 2, 2 hdc in next st] 3 times, join. (60)
      Rnd 5: Ch 1, sc 3, inc, sc 14, [sc 3, inc] 4 times, sc 14, [sc 3, inc] 3 times, join. (68)
      Rnd 6: Ch 2, BPdc around each st around, join. (68)
      Rnds 7-9: With B, ch 1, sc in each st around, join. (68)
      Rnd 10: Ch 1, [sc in C, sc in B] 34 times, join. (68)
      Rnd 11: With B, ch 1, sc 17, [hdc2tog, hdc] 8 times, sc 27, join. (60)
      Rnd 12: Ch 1, sc 15, dc2tog 10 times, sc 25, join. (50)
      Rnd 13: Ch 1, sc 12, hdc2tog, dc3tog 4 times, hdc2tog, sc 22, join. (40)
      Rnd 14: Ch 1, sc 11, hdc 8, sc 21, join. (40)
      Rnd 15: With D, ch 1, [sc 19, inc] twice, join. (42)
      Rnd 16: With B, ch 1, sc in each st around, join. (42)
      Rnd 17: Ch 1, [sc 2 in B, sc in C, sc 3 in B] 7 times, join. (42)
      Rnd 18: Ch 1, [sc in B, sc 3 in C, sc 2 in B] 7 times, join. (42)
      Rnd 19: Ch 1, [sc 2 in C, sc in D, sc 2 in C, sc in B] 7 times, join. (42)
      Rnd 20: Repeat Rnd 18. (42)
      Rnd 21: Repeat Rnd 17. (42)
      Rnd 22: With B, ch 1, sc in each st around, join. (42)
      Rnd 23: With D, ch 1, [sc 20, inc] twice, join. (44)
      Rnd 24: With C, ch 1, sc in each st around, join. (44)
      Rnd 25: Ch 1, [bobble, sc] 22 times, join. (44)
      Rnd 26: Ch 1, sc in each st around, join. (44)
      Rnd 27: Ch 1, [sc, bobble] 22 times, join. (44)
      Rnd 28: Ch 1, sc in each st around, join. (44)
view: { azimuth: 48, elevation: 16, background: peach }
