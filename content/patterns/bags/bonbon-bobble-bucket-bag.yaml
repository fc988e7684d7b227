title: Bonbon Bobble Bucket Bag
description: Rings of sweet-shop bobbles stand out from a cream bucket with a flat round base. A drawstring closes the top, and a single handle loops over the arm.
difficulty: easy
access: pro
published: 2026-04-06
yarn: { weight: 4, fiber: cotton }
hookMm: 4
colors: { A: cream, B: raspberry, C: apricot, D: turquoise }
notes:
  - The chains at the start of a round or row do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - In the bobble rounds, work over the unused yarn and close each bobble with A. Push the bobbles to the outside.
pieces:
  - name: Bag
    rows: |
      Rnd 1: With B, ch 1, 9 hdc in a magic ring, join. (9)
      Rnd 2: Ch 1, 2 hdc in each st around, join. (18)
      Rnd 3: Ch 1, [hdc, 2 hdc in next st] 9 times, join. (27)
      Rnd 4: Ch 1, [hdc, 2 hdc in next st, hdc] 9 times, join. (36)
      Rnd 5: Ch 1, [hdc 3, 2 hdc in next st] 9 times, join. (45)
      Rnd 6: Ch 1, [hdc 2, 2 hdc in next st, hdc 2] 9 times, join. (54)
      Rnd 7: Ch 1, [hdc 5, 2 hdc in next st] 9 times, join. (63)
      Rnd 8: Ch 1, [hdc 3, 2 hdc in next st, hdc 3] 9 times, join. (72)
      Rnd 9: Ch 1, [hdc 7, 2 hdc in next st] 9 times, join. (81)
      Rnd 10: Ch 1, [hdc 4, 2 hdc in next st, hdc 4] 9 times, join. (90)
      Rnd 11: Ch 1, sc in back loop only of each st around, join. (90)
      Rnds 12-14: Ch 1, sc in each st around, join. (90)
      Rnds 15-16: With A, ch 1, hdc in each st around, join. (90)
      Rnd 17: Ch 1, [sc 2 in A, bobble in D, sc 3 in A] 15 times, join. (90)
      Rnds 18-19: With A, ch 1, hdc in each st around, join. (90)
      Rnd 20: Ch 1, [sc 5 in A, bobble in C] 15 times, join. (90)
      Rnds 21-22: With A, ch 1, hdc in each st around, join. (90)
      Rnd 23: Ch 1, [sc 2 in A, bobble in B, sc 3 in A] 15 times, join. (90)
      Rnds 24-25: With A, ch 1, hdc in each st around, join. (90)
      Rnd 26: Ch 1, [sc 5 in A, bobble in D] 15 times, join. (90)
      Rnds 27-32: With A, ch 1, hdc in each st around, join. (90)
      Rnd 33: Ch 1, [hdc 4, ch 1, skip 1 st] 18 times, join. (72 hdc, 18 ch)
      Rnd 34: Ch 1, hdc in each st and ch around, join. (90)
      Rnds 35-36: With B, ch 1, sc in each st around, join. (90)
    details:
      - { kind: drawstring, color: D, round: 33 }
  - name: Handle
    rows: |
      With B, ch 71.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (70)
      Row 2: Ch 1, sc in each st across, turn. (70)
      Row 3: Ch 1, sc in each st across. (70)
    attach: { to: Bag, by: ends, at: { round: 29, side: sides } }
view: { azimuth: 12, background: lilac }
