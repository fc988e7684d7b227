title: Toadflax Pixie Hat
description: A pointed woodland hat that starts at the tip and widens a few stitches at a time. It has a turned-back edge and a five-petalled flower sewn to one side.
difficulty: beginner
access: pro
published: 2026-04-06
yarn: { weight: 5, fiber: wool }
hookMm: 6
fit: head child
colors: { A: moss, B: oatmeal, C: mustard }
notes:
  - The chains at the start of a round or row do not count as a stitch. Where a round says join, sl st in its first stitch.
  - The first rounds are small and fiddly. Mark the first stitch of each, and push the tip outwards so that you work on the outside of the cone.
pieces:
  - name: Hat
    rows: |
      Rnd 1: With A, ch 1, 4 hdc in a magic ring, join. (4)
      Rnd 2: Ch 1, [hdc, 2 hdc in next st] twice, join. (6)
      Rnd 3: Ch 1, hdc in each st around, join. (6)
      Rnd 4: Ch 1, [hdc 2, 2 hdc in next st] twice, join. (8)
      Rnd 5: Ch 1, [hdc 3, 2 hdc in next st] twice, join. (10)
      Rnd 6: Ch 1, [hdc 4, 2 hdc in next st] twice, join. (12)
      Rnd 7: Ch 1, [hdc 3, 2 hdc in next st] 3 times, join. (15)
      Rnd 8: Ch 1, [hdc 4, 2 hdc in next st] 3 times, join. (18)
      Rnd 9: Ch 1, [hdc 2, 2 hdc in next st] 6 times, join. (24)
      Rnd 10: Ch 1, [hdc 3, 2 hdc in next st] 6 times, join. (30)
      Rnd 11: Ch 1, [hdc 4, 2 hdc in next st] 6 times, join. (36)
      Rnd 12: Ch 1, [hdc 5, 2 hdc in next st] 6 times, join. (42)
      Rnd 13: Ch 1, [hdc 6, 2 hdc in next st] 6 times, join. (48)
      Rnd 14: Ch 1, [hdc 11, 2 hdc in next st] 4 times, join. (52)
      Rnds 15-21: Ch 1, hdc in each st around, join. (52)
      Rnds 22-27: With B, ch 1, sc in each st around, join. (52)
    cuffCm: 3.5
    direction: [-0.3, 1, 0]
    bend: { degrees: 34, toward: left }
  - name: Flower
    rows: |
      Rnd 1: With C, ch 1, 10 hdc in a magic ring, join. (10)
      Rnd 2: With B, ch 1, [sc in next st, 5 dc in next st] 5 times, join. (30)
    shape: flat
    attach: { to: Hat, at: { round: 16, side: front, offset: 4 } }
view: { background: peach }
