title: Chequerboard Bucket Hat
description: Bold lilac and green checks cover this bucket hat from the edge of the top to the rim. The squares widen on the brim, so the pattern flares without a break.
difficulty: intermediate
access: pro
published: 2026-07-13
yarn: { weight: 3, fiber: cotton }
hookMm: 4
fit: head tween
colors: { A: lilac, B: forest }
notes:
  - The ch 1 at the start of a round does not count as a stitch. Join each round with a slip stitch in its first stitch.
  - In rounds with two colours, work over the unused yarn and keep it slack enough to stretch. Change colour in the last yarn over of the stitch before.
  - An hdc inc is 2 hdc in one stitch, both in the colour that is named.
pieces:
  - name: Hat
    rows: |
      Rnd 1: With A, ch 1, 10 hdc in a magic ring, join. (10)
      Rnd 2: Ch 1, 2 hdc in each st around, join. (20)
      Rnd 3: Ch 1, [hdc, 2 hdc in next st] 10 times, join. (30)
      Rnd 4: Ch 1, [hdc, 2 hdc in next st, hdc] 10 times, join. (40)
      Rnd 5: Ch 1, [hdc 3, 2 hdc in next st] 10 times, join. (50)
      Rnd 6: Ch 1, [hdc 2, 2 hdc in next st, hdc 2] 10 times, join. (60)
      Rnd 7: Ch 1, [hdc 5, 2 hdc in next st] 10 times, join. (70)
      Rnd 8: Ch 1, [hdc 3, 2 hdc in next st, hdc 3] 10 times, join. (80)
      Rnd 9: Ch 1, [hdc 7, 2 hdc in next st] 10 times, join. (90)
      Rnd 10: Ch 1, hdc in each st around, join. (90)
      Rnd 11: Ch 1, working in back loops only, sc in each st around, join. (90)
      Rnd 12: Ch 1, hdc in each st around, join. (90)
      Rnds 13-15: Ch 1, [hdc 5 in A, hdc 5 in B] 9 times, join. (90)
      Rnds 16-18: Ch 1, [hdc 5 in B, hdc 5 in A] 9 times, join. (90)
      Rnds 19-21: Ch 1, [hdc 5 in A, hdc 5 in B] 9 times, join. (90)
      Rnd 22: Ch 1, [hdc 2 in B, hdc inc in B, hdc 2 in B, hdc 2 in A, hdc inc in A, hdc 2 in A] 9 times, join. (108)
      Rnds 23-24: Ch 1, [hdc 6 in B, hdc 6 in A] 9 times, join. (108)
      Rnd 25: Ch 1, [hdc 3 in A, hdc inc in A, hdc 2 in A, hdc 3 in B, hdc inc in B, hdc 2 in B] 9 times, join. (126)
      Rnd 26: Ch 1, [hdc 7 in A, hdc 7 in B] 9 times, join. (126)
      Rnd 27: Ch 1, [hdc 3 in A, hdc inc in A, hdc 3 in A, hdc 3 in B, hdc inc in B, hdc 3 in B] 9 times, join. (144)
      Rnd 28: With B, ch 1, sc in each st around, join. (144)
view: { background: butter, elevation: 18 }
