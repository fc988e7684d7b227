title: Longship Horned Helmet
description: A soft Viking helmet with a domed grey crown and a band of bobble rivets. Two stuffed horns curve upwards because the stitches on one side are taller.
difficulty: easy
access: pro
published: 2026-09-07
yarn: { weight: 4, fiber: acrylic }
hookMm: 5
fit: head tween
colors: { A: grey, B: chestnut, C: cream }
notes:
  - Join each round of the helmet with a slip stitch in its first stitch. The ch 1 does not count as a stitch.
  - In Rnd 19, work over the unused colour and close each bobble with B.
pieces:
  - name: Helmet
    rows: |
      Rnd 1: With A, ch 1, 8 hdc in a magic ring, join. (8)
      Rnd 2: Ch 1, 2 hdc in each st around, join. (16)
      Rnd 3: Ch 1, [FPdc, 2 hdc in next st, hdc, 2 hdc in next st] 4 times, join. (24)
      Rnd 4: Ch 1, [FPdc, hdc, 2 hdc in next st] 8 times, join. (32)
      Rnd 5: Ch 1, [FPdc, hdc, 2 hdc in next st, hdc] 8 times, join. (40)
      Rnd 6: Ch 1, [FPdc, hdc 2, 2 hdc in next st, hdc] 8 times, join. (48)
      Rnd 7: Ch 1, [FPdc, hdc 2, 2 hdc in next st, hdc 2] 8 times, join. (56)
      Rnd 8: Ch 1, [FPdc, hdc 6] 8 times, join. (56)
      Rnd 9: Ch 1, [FPdc, hdc 3, 2 hdc in next st, hdc 2] 8 times, join. (64)
      Rnd 10: Ch 1, [FPdc, hdc 7] 8 times, join. (64)
      Rnd 11: Ch 1, [FPdc, hdc 3, 2 hdc in next st, hdc 3] 8 times, join. (72)
      Rnds 12-17: Ch 1, [FPdc, hdc 8] 8 times, join. (72)
      Rnd 18: With B, ch 1, hdc in each st around, join. (72)
      Rnd 19: Ch 1, [sc 3 in B, bobble in A, sc 2 in B] 12 times, join. (72)
      Rnd 20: With B, ch 1, hdc in each st around, join. (72)
      Rnd 21: Ch 1, sc in each st around, join. (72)
  - name: Horn
    rows: |
      Rnd 1: With C, 4 sc in a magic ring. (4)
      Rnd 2: Inc, sc 3. (5)
      Rnd 3: Inc, sc 4. (6)
      Rnd 4: Sc 2, 2 hdc in each of next 2 sts, sc 2. (8)
      Rnd 5: Sc 2, hdc 4, sc 2. (8)
      Rnd 6: Inc, sc, hdc 4, sc, inc. (10)
      Rnd 7: Sc 3, 2 hdc in next st, hdc 2, 2 hdc in next st, sc 3. (12)
      Rnd 8: Sc 3, hdc 6, sc 3. (12)
      Rnd 9: Inc, sc 2, hdc 6, sc 2, inc. (14)
      Rnd 10: Sc 4, 2 hdc in next st, hdc 4, 2 hdc in next st, sc 4. (16)
      Rnds 11-14: Sc 4, hdc 8, sc 4. (16)
      Rnd 15: With B, [sc 3, inc] 4 times. (20)
      Rnd 16: Sc in each st around. (20)
    shape: stuffed
    attach:
      { to: Helmet, at: { round: [10, 14], side: sides }, note: The taller stitches go underneath and make the curve. }
    bend: { degrees: 75, toward: up }
view: { background: sky, azimuth: 10 }
