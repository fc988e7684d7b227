title: Little Aviator Hat with Goggles
description: A child's flying helmet with a fleecy-looking edge and rounded ear flaps. A pair of crocheted goggles is sewn above the brow, on a strap that is worked as a stripe.
difficulty: intermediate
access: pro
published: 2026-03-02
yarn: { weight: 4, fiber: wool }
hookMm: 5
fit: head child
colors: { A: toffee, B: cream, C: charcoal, D: sky }
notes:
  - The chains at the start of a round or row do not count as a stitch. Where a round says join, sl st in its first stitch.
pieces:
  - name: Helmet
    rows: |
      Rnd 1: With A, ch 1, 9 hdc in a magic ring, join. (9)
      Rnd 2: Ch 1, 2 hdc in each st around, join. (18)
      Rnd 3: Ch 1, [hdc, 2 hdc in next st] 9 times, join. (27)
      Rnd 4: Ch 1, [hdc 2, 2 hdc in next st] 9 times, join. (36)
      Rnd 5: Ch 1, [hdc 3, 2 hdc in next st] 9 times, join. (45)
      Rnd 6: Ch 1, [hdc 4, 2 hdc in next st] 9 times, join. (54)
      Rnd 7: Ch 1, [hdc 8, 2 hdc in next st] 6 times, join. (60)
      Rnd 8: Ch 1, hdc in each st around, join. (60)
      Rnd 9: Ch 1, [hdc 9, 2 hdc in next st] 6 times, join. (66)
      Rnds 10-11: Ch 1, hdc in each st around, join. (66)
      Rnds 12-13: With C, ch 1, hdc in each st around, join. (66)
      Rnds 14-16: With A, ch 1, hdc in each st around, join. (66)
      Rnd 17: With B, ch 1, hdc in each st around, join. (66)
      Rnd 18: Ch 1, [puff in next st, hdc in next st] 33 times, join. (66)
      Rnd 19: Ch 1, sc in each st around, join. (66)
    depth: 0.9
  - name: Ear flap
    rows: |
      With the outside facing you, join A to Rnd 19, in the 10th stitch for the first flap and the 46th for the second. Start Row 1 in the stitch where you joined.
      Row 1: With A, ch 1, sc in next 12 sts, turn. (12)
      Rows 2-5: Ch 1, hdc in each st across, turn. (12)
      Row 6: Ch 1, hdc2tog, hdc 8, hdc2tog, turn. (10)
      Row 7: Ch 1, hdc2tog, hdc 6, hdc2tog, turn. (8)
      Row 8: Ch 1, dec, hdc 4, dec. (6)
    attach: { to: Helmet, at: { landmark: end, side: sides }, worked: true }
    details:
      - { kind: button, sizeMm: 18, at: { row: 5 } }
  - name: Goggle lens
    rows: |
      Rnd 1: With D, ch 1, 7 sc in a magic ring, join. (7)
      Rnd 2: Ch 1, 2 sc in each st around, join. (14)
      Rnd 3: Ch 1, [sc, inc] 7 times, join. (21)
      Rnd 4: With C, ch 1, [sc 2, inc] 7 times, join. (28)
    plural: Goggle lenses
    attach: { to: Helmet, at: { round: 12, side: front, apart: 9 } }
view: { background: sage, azimuth: 22 }
