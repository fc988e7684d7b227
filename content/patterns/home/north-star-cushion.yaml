title: North Star Cushion
description: A plump five-pointed cushion worked outwards from the centre. Groups of stitches push out the points while skipped stitches draw in the valleys between them.
difficulty: easy
access: pro
published: 2026-10-12
yarn: { weight: 6, fiber: chenille }
hookMm: 6.5
colors: { A: sunflower, B: cream }
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - Stitches are hard to see in chenille. Mark the middle stitch of each group of five, which is where the next group goes.
pieces:
  - name: Star
    rows: |
      Rnd 1: With A, ch 1, 5 sc in a magic ring, join. (5)
      Rnd 2: Ch 1, 3 sc in each st around, join. (15)
      Rnd 3: Ch 1, [sc, 3 sc in next st, sc] 5 times, join. (25)
      Rnd 4: Ch 1, [skip 1 st, sc, 5 sc in next st, sc, skip 1 st] 5 times, join. (35)
      Rnd 5: Ch 1, [skip 1 st, sc 2, 5 sc in next st, sc 2, skip 1 st] 5 times, join. (45)
      Rnd 6: Ch 1, [skip 1 st, sc 3, 5 sc in next st, sc 3, skip 1 st] 5 times, join. (55)
      Rnd 7: Ch 1, [skip 1 st, sc 4, 5 sc in next st, sc 4, skip 1 st] 5 times, join. (65)
      Rnd 8: Ch 1, [skip 1 st, sc 5, 5 sc in next st, sc 5, skip 1 st] 5 times, join. (75)
      Rnd 9: Ch 1, [skip 1 st, sc 6, 5 sc in next st, sc 6, skip 1 st] 5 times, join. (85)
      Rnd 10: Ch 1, [skip 1 st, sc 7, 5 sc in next st, sc 7, skip 1 st] 5 times, join. (95)
      Rnd 11: Ch 1, [skip 1 st, sc 8, 5 sc in next st, sc 8, skip 1 st] 5 times, join. (105)
      Rnd 12: Ch 1, [skip 1 st, sc 9, 5 sc in next st, sc 9, skip 1 st] 5 times, join. (115)
      Rnd 13: With B, ch 1, [skip 1 st, sc 10, 5 sc in next st, sc 10, skip 1 st] 5 times, join. (125)
      Rnd 14: With A, ch 1, [skip 1 st, sc 11, 5 sc in next st, sc 11, skip 1 st] 5 times, join. (135)
      Rnd 15: Ch 1, [skip 1 st, sc 12, 5 sc in next st, sc 12, skip 1 st] 5 times, join. (145)
      Rnd 16: Ch 1, [skip 1 st, sc 13, 5 sc in next st, sc 13, skip 1 st] 5 times, join. (155)
    shape: pillow
view: { azimuth: 12, elevation: 12, background: lilac }
