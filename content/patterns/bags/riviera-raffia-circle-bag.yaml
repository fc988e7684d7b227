title: Riviera Raffia Circle Bag
description: Two raffia discs with a ring of open spokes and a ring of puffs make a round summer bag. A slim strap runs from one end of the opening to the other.
difficulty: easy
access: pro
published: 2026-06-01
yarn: { weight: 4, fiber: raffia }
hookMm: 4.5
colors: { A: sand, B: chestnut, C: cream }
notes:
  - The chains at the start of a round or row do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - Raffia has no stretch, so keep your loops loose. Steam each disc flat under a cloth before you sew.
pieces:
  - name: Disc
    rows: |
      Rnd 1: With A, ch 2, 12 dc in a magic ring, join. (12)
      Rnd 2: Ch 2, 2 dc in each st around, join. (24)
      Rnd 3: Ch 2, [dc, 2 dc in next st] 12 times, join. (36)
      Rnd 4: Ch 2, [dc, 2 dc in next st, dc] 12 times, join. (48)
      Rnd 5: With C, ch 2, [puff in next st, dc in next st, puff in next st, 2 dc in next st] 12 times, join. (60)
      Rnd 6: With A, ch 2, [dc 2, 2 dc in next st, dc 2] 12 times, join. (72)
      Rnd 7: Ch 2, [dc 5, 2 dc in next st] 12 times, join. (84)
      Rnd 8: Ch 2, [dc, ch 1, skip 1 st, dc, ch 1, skip 1 st, dc, ch 1, skip 1 st, dc, ch 1] 12 times, join. (48 dc, 48 ch)
      Rnd 9: Ch 1, sc in each st and ch around, join. (96)
      Rnd 10: Ch 2, [dc 5, 2 dc in next st] 16 times, join. (112)
      Rnd 11: With C, ch 2, [dc 3, 2 dc in next st, dc 4] 14 times, join. (126)
      Rnd 12: With B, ch 1, [sc 20, inc] 6 times, join. (132)
    shape: pouch
  - name: Strap
    rows: |
      With B, ch 85.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (84)
      Row 2: Ch 1, sc in each st across. (84)
    attach:
      {
        to: Disc,
        by: ends,
        at: { landmark: center, apart: 36, rise: 10 },
        note: Each end lies at the top of a side seam; sew through both discs.,
      }
view: { pose: standing, azimuth: 14, background: sky }
