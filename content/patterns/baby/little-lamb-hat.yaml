title: Little Lamb Baby Hat
description: A close-fitting hat covered in a fleece of bobbles, with two soft ears that droop at the sides. A ribbed edge holds it on without ties.
difficulty: intermediate
access: pro
published: 2026-03-16
yarn: { weight: 3, fiber: merino wool }
hookMm: 4
colors: { A: cream, B: taupe }
fit: head baby
notes:
  - The chains at the start of a round do not count as a stitch. Where a round says join, sl st in its first stitch.
  - Push each bobble to the outside as you finish it.
pieces:
  - name: Hat
    rows: |
      Rnd 1: With A, ch 1, 10 hdc in a magic ring, join. (10)
      Rnd 2: Ch 1, 2 hdc in each st around, join. (20)
      Rnd 3: Ch 1, [bobble, 2 hdc in next st] 10 times, join. (30)
      Rnd 4: Ch 1, [hdc 2, 2 hdc in next st] 10 times, join. (40)
      Rnd 5: Ch 1, [bobble, hdc 2, bobble, 2 hdc in next st] 8 times, join. (48)
      Rnd 6: Ch 1, [hdc 5, 2 hdc in next st] 8 times, join. (56)
      Rnd 7: Ch 1, [hdc 2, bobble, hdc 2, bobble, 2 hdc in next st, bobble] 7 times, join. (63)
      Rnd 8: Ch 1, hdc in each st around, join. (63)
      Rnd 9: Ch 1, [bobble, hdc 2] 21 times, join. (63)
      Rnd 10: Ch 1, hdc in each st around, join. (63)
      Rnd 11: Ch 1, [hdc 2, bobble] 21 times, join. (63)
      Rnds 12-15: Repeat Rnds 8-11. (63)
      Rnds 16-17: Repeat Rnds 8-9. (63)
      Rnd 18: With B, ch 2, [dc 19, dc2tog] 3 times, join. (60)
      Rnds 19-20: Ch 2, [FPdc around next st, BPdc around next st] 30 times, join. (60)
    depth: 0.85
  - name: Ear
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: [sc, inc] x 3 (9)
      Rnd 3: [sc 2, inc] x 3 (12)
      Rnd 4: [sc 2, inc] x 4 (16)
      Rnds 5-9: sc in each st around (16)
      Rnd 10: [sc 2, dec] x 4 (12)
      Rnd 11: [sc 4, dec] x 2 (10)
    shape: flattened
    cup: 0.7
    attach: { to: Hat, at: { round: [9, 10], side: sides } }
    direction: [1, -0.1, 0.15]
    bend: { degrees: 45, toward: down }
finishing:
  - Take the hat off before the baby sleeps, and as soon as you come indoors or get into a warm car.
view: { background: sage, elevation: 10 }
