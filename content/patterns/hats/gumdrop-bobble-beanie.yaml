title: Gumdrop Bobble Beanie
description: Five rings of sweet-shop bobbles stand out from this child's cream beanie. It is worked upwards from a ribbed edge, and each bright colour takes only a scrap.
difficulty: easy
access: pro
published: 2026-02-16
yarn: { weight: 3, fiber: merino wool }
hookMm: 4
fit: head child
colors: { A: cream, B: raspberry, C: apricot, D: sunflower, E: turquoise, F: violet }
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - In a bobble round, work over the unused yarn. Close each bobble with A, so that the next stitch starts in the right colour.
pieces:
  - name: Hat
    rows: |
      With E, ch 80 loosely, join with sl st to form a ring.
      Rnd 1: Ch 2, dc in each ch around, join. (80)
      Rnds 2-3: Ch 2, [FPdc around next st, BPdc around next st] 40 times, join. (80)
      Rnds 4-5: With A, ch 1, sc in each st around, join. (80)
      Rnd 6: Ch 1, [sc 4 in A, bobble in B] 16 times, join. (80)
      Rnds 7-9: With A, ch 1, sc in each st around, join. (80)
      Rnd 10: Ch 1, [sc 2 in A, bobble in C, sc 2 in A] 16 times, join. (80)
      Rnds 11-13: With A, ch 1, sc in each st around, join. (80)
      Rnd 14: Ch 1, [sc 4 in A, bobble in D] 16 times, join. (80)
      Rnds 15-17: With A, ch 1, sc in each st around, join. (80)
      Rnd 18: Ch 1, [sc 2 in A, bobble in E, sc 2 in A] 16 times, join. (80)
      Rnd 19: With A, ch 1, sc in each st around, join. (80)
      Rnd 20: Ch 1, [sc 14, dec] 5 times, join. (75)
      Rnd 21: Ch 1, [sc 13, dec] 5 times, join. (70)
      Rnd 22: Ch 1, [sc 4 in A, bobble in F] 14 times, join. (70)
      Rnd 23: With A, ch 1, sc in each st around, join. (70)
      Rnd 24: Ch 1, [sc 8, dec] 7 times, join. (63)
      Rnd 25: Ch 1, [sc 7, dec] 7 times, join. (56)
      Rnd 26: Ch 1, sc in each st around, join. (56)
      Rnd 27: Ch 1, [sc 6, dec] 7 times, join. (49)
      Rnd 28: Ch 1, [sc 5, dec] 7 times, join. (42)
      Rnd 29: Ch 1, [sc 4, dec] 7 times, join. (35)
      Rnd 30: Ch 1, [sc 3, dec] 7 times, join. (28)
      Rnd 31: Ch 1, [sc 2, dec] 7 times, join. (21)
      Rnd 32: Ch 1, [sc, dec] 7 times, join. (14)
      Rnd 33: Ch 1, dec 7 times, join. (7)
    depth: 0.85
    details:
      - { kind: pompom, color: B, sizeCm: 6, at: end }
view: { background: lilac }
