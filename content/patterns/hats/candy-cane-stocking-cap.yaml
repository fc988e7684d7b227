title: Candy Cane Stocking Cap
description: A long red and white stocking cap that tapers to a pompom and flops over one shoulder. It starts with a ribbed band and narrows a few stitches at a time.
difficulty: easy
access: free
published: 2026-12-14
yarn: { weight: 4, fiber: acrylic }
hookMm: 5
fit: head woman
colors: { A: white, B: red, C: forest }
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - Carry the resting colour up the inside at the join.
pieces:
  - name: Cap
    rows: |
      With C, ch 72 loosely, join with sl st to form a ring.
      Rnd 1: Ch 2, dc in each ch around, join. (72)
      Rnds 2-4: Ch 2, [FPdc around next 2 sts, BPdc around next 2 sts] 18 times, join. (72)
      Rnds 5-6: With B, ch 2, dc in each st around, join. (72)
      Rnds 7-8: With A, ch 2, dc in each st around, join. (72)
      Rnds 9-10: With B, ch 2, dc in each st around, join. (72)
      Rnd 11: With A, ch 2, [dc 10, dc2tog] 6 times, join. (66)
      Rnd 12: Ch 2, dc in each st around, join. (66)
      Rnd 13: With B, ch 2, [dc 9, dc2tog] 6 times, join. (60)
      Rnd 14: Ch 2, [dc 8, dc2tog] 6 times, join. (54)
  - name: Point
    rows: |
      With the outside facing you, join A in the first stitch of Rnd 14 of the cap. Rnd 1 puts one dc in each of its stitches.
      Rnd 1: With A, ch 2, work 54 dc evenly around the edge, join. (54)
      Rnd 2: Ch 2, [dc 7, dc2tog] 6 times, join. (48)
      Rnd 3: With B, ch 2, [dc 10, dc2tog] 4 times, join. (44)
      Rnd 4: Ch 2, [dc 9, dc2tog] 4 times, join. (40)
      Rnd 5: With A, ch 2, dc in each st around, join. (40)
      Rnd 6: Ch 2, [dc 8, dc2tog] 4 times, join. (36)
      Rnd 7: With B, ch 2, dc in each st around, join. (36)
      Rnd 8: Ch 2, [dc 7, dc2tog] 4 times, join. (32)
      Rnd 9: With A, ch 2, dc in each st around, join. (32)
      Rnd 10: Ch 2, [dc 6, dc2tog] 4 times, join. (28)
      Rnd 11: With B, ch 2, dc in each st around, join. (28)
      Rnd 12: Ch 2, [dc 5, dc2tog] 4 times, join. (24)
      Rnd 13: With A, ch 2, dc in each st around, join. (24)
      Rnd 14: Ch 2, [dc 4, dc2tog] 4 times, join. (20)
      Rnd 15: With B, ch 2, dc in each st around, join. (20)
      Rnd 16: Ch 2, [dc 3, dc2tog] 4 times, join. (16)
      Rnds 17-18: With A, ch 2, dc in each st around, join. (16)
      Rnd 19: With B, ch 2, [dc 2, dc2tog] 4 times, join. (12)
      Rnd 20: Ch 2, dc in each st around, join. (12)
      Rnd 21: With A, ch 2, [dc 2, dc2tog] 3 times, join. (9)
      Rnd 22: Ch 2, dc in each st around, join. (9)
      Rnd 23: With B, ch 2, dc in each st around, join. (9)
      Rnd 24: Ch 2, [dc, dc2tog] 3 times, join. (6)
    attach: { to: Cap, worked: true }
    bend: { degrees: 175, toward: right }
    details:
      - { kind: pompom, color: C, sizeCm: 7, at: end }
view: { background: sky, azimuth: 0 }
