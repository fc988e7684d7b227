title: Petal Brim Baby Hat
description: A cotton hat shaped like an upturned flower, with a green calyx, a curled stalk and a brim of flaring petals. Raised veins run down from the calyx between the petals.
difficulty: intermediate
access: pro
week: 12
yarn: { weight: 2, fiber: cotton }
hookMm: 3.75
colors: { A: moss, B: pink, C: rose }
fit: head baby
notes:
  - The chains at the start of a round do not count as a stitch. Where a round says join, sl st in its first stitch.
  - In the two-colour rounds, work over the unused yarn.
pieces:
  - name: Hat
    rows: |
      Rnd 1: With A, ch 1, 10 hdc in a magic ring, join. (10)
      Rnd 2: Ch 1, 2 hdc in each st around, join. (20)
      Rnd 3: Ch 1, [hdc, 2 hdc in next st] 10 times, join. (30)
      Rnd 4: Ch 2, [dc 2, 2 dc in next st] 10 times, join. (40)
      Rnd 5: Ch 2, [dc 3, 2 dc in next st] 10 times, join. (50)
      Rnd 6: Ch 2, [dc 4, 2 dc in next st] 10 times, join. (60)
      Rnd 7: Ch 2, [dc 5 in A, 2 dc in next st in B] 10 times, join. (70)
      Rnd 8: Ch 2, [dc in B, dc 3 in A, dc 3 in B] 10 times, join. (70)
      Rnd 9: Ch 2, [dc 2 in B, dc in A, dc 4 in B] 10 times, join. (70)
      Rnds 10-16: With B, ch 2, [dc 2, FPdc around next st, dc 4] 10 times, join. (70)
      Rnd 17: Ch 2, [2 dc in next st, dc, FPdc around next st, dc, 2 dc in next st, dc, 2 dc in next st] 10 times, join. (100)
      Rnd 18: With C, ch 2, [2 dc in next st, hdc, sc, sl st in next st, sc, hdc, 2 dc in next st, 2 tr in each of next 3 sts] 10 times, join. (150)
    shape: soft
  - name: Stalk
    rows: |
      Rnd 1: With A, 7 sc in a magic ring (7)
      Rnds 2-8: sc in each st around (7)
      Rnd 9: sc, [sc, inc] x 3 (10)
    shape: firm
    attach: { to: Hat, at: start, note: Sew around its open end twice. }
    bend: { degrees: 80, toward: left }
finishing:
  - Take the hat off before the baby sleeps, and as soon as you come indoors or get into a warm car.
view: { background: sky, elevation: 18 }
