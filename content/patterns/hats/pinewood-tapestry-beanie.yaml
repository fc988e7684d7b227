title: Pinewood Tapestry Beanie
description: A ring of fir trees stands against a pale sky on this tapestry crochet beanie. It is worked from the crown down, so the trees grow from their tips to their trunks.
difficulty: intermediate
access: free
published: 2026-12-07
yarn: { weight: 3, fiber: wool }
hookMm: 4
fit: head man
colors: { A: oatmeal, B: forest }
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - In rounds with two colours, work over the unused yarn and keep it slack enough to stretch. Change colour in the last yarn over of the stitch before.
pieces:
  - name: Hat
    rows: |
      Rnd 1: With A, ch 1, 8 hdc in a magic ring, join. (8)
      Rnd 2: Ch 1, 2 hdc in each st around, join. (16)
      Rnd 3: Ch 1, [hdc, 2 hdc in next st] 8 times, join. (24)
      Rnd 4: Ch 1, [hdc 2, 2 hdc in next st] 8 times, join. (32)
      Rnd 5: Ch 1, [hdc 3, 2 hdc in next st] 8 times, join. (40)
      Rnd 6: Ch 1, [hdc 4, 2 hdc in next st] 8 times, join. (48)
      Rnd 7: Ch 1, [hdc 5, 2 hdc in next st] 8 times, join. (56)
      Rnd 8: Ch 1, [hdc 6, 2 hdc in next st] 8 times, join. (64)
      Rnd 9: Ch 1, hdc in each st around, join. (64)
      Rnd 10: Ch 1, [hdc 7, 2 hdc in next st] 8 times, join. (72)
      Rnd 11: Ch 1, [hdc 8, 2 hdc in next st] 8 times, join. (80)
      Rnd 12: Ch 1, hdc in each st around, join. (80)
      Rnd 13: Ch 1, [hdc 9, 2 hdc in next st] 8 times, join. (88)
      Rnd 14: Ch 1, [hdc 10, 2 hdc in next st] 8 times, join. (96)
      Rnd 15: With A, ch 1, sc in each st around, join. (96)
      Rnds 16-17: Ch 1, [sc 5 in A, sc in B, sc 6 in A] 8 times, join. (96)
      Rnd 18: Ch 1, [sc 4 in A, sc 3 in B, sc 5 in A] 8 times, join. (96)
      Rnd 19: Ch 1, [sc 3 in A, sc 5 in B, sc 4 in A] 8 times, join. (96)
      Rnd 20: Ch 1, [sc 4 in A, sc 3 in B, sc 5 in A] 8 times, join. (96)
      Rnd 21: Ch 1, [sc 3 in A, sc 5 in B, sc 4 in A] 8 times, join. (96)
      Rnd 22: Ch 1, [sc 2 in A, sc 7 in B, sc 3 in A] 8 times, join. (96)
      Rnd 23: Ch 1, [sc 3 in A, sc 5 in B, sc 4 in A] 8 times, join. (96)
      Rnd 24: Ch 1, [sc 2 in A, sc 7 in B, sc 3 in A] 8 times, join. (96)
      Rnd 25: Ch 1, [sc in A, sc 9 in B, sc 2 in A] 8 times, join. (96)
      Rnds 26-27: Ch 1, [sc 5 in A, sc in B, sc 6 in A] 8 times, join. (96)
      Rnd 28: With B, ch 1, sc in each st around, join. (96)
      Rnd 29: Ch 2, dc in each st around, join. (96)
      Rnds 30-33: Ch 2, [FPdc around next 2 sts, BPdc around next st] 32 times, join. (96)
    depth: 0.8
view: { background: sky }
