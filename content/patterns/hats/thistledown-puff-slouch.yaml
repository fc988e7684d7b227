title: Thistledown Puff Slouch
description: A roomy hat covered in staggered puff stitches, long enough to fall softly at the back. A close ribbed band holds it on, and a pompom weighs down the gathered top.
difficulty: intermediate
access: pro
published: 2026-10-05
yarn: { weight: 4, fiber: alpaca blend }
hookMm: 5
fit: head woman
colors: { A: mauve, B: linen }
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - Pull every loop of a puff to the height of a dc. The ch 1 after it makes the space for the next round, which starts in the space that you slip stitch into.
pieces:
  - name: Hat
    rows: |
      With A, ch 72 loosely, join with sl st to form a ring.
      Rnd 1: Ch 1, hdc in each ch around, join. (72)
      Rnds 2-5: Ch 1, [FPhdc around next st, BPhdc around next st] 36 times, join. (72)
      Rnd 6: Ch 1, [hdc 5, 2 hdc in next st] 12 times, join. (84)
      Rnd 7: Ch 2, [puff in next st, ch 1, skip 1 st] 42 times, join. (42 puffs)
      Rnds 8-22: Sl st in next ch-1 sp, ch 2, (puff, ch 1) in each ch-1 sp around, join. (42 puffs)
      Rnd 23: Sl st in next ch-1 sp, ch 2, [2 dc in next ch-1 sp, dc in next ch-1 sp] 21 times, join. (63)
      Rnd 24: Ch 2, [dc, dc2tog] 21 times, join. (42)
      Rnd 25: Ch 2, [dc, dc2tog] 14 times, join. (28)
      Rnd 26: Ch 2, dc2tog 14 times, join. (14)
    closeEnd: gather
    direction: [0, -1, 0.7]
    bend: { degrees: 75, toward: back }
    details:
      - { kind: pompom, color: B, sizeCm: 8, at: end }
view: { background: sage, azimuth: 70 }
