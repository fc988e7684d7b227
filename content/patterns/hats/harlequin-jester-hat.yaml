title: Harlequin Jester Hat
description: Three long, drooping points tipped with pompoms spring from a cap of harlequin diamonds. Each point is half one colour and half the other, shaped as the colours change.
difficulty: advanced
access: free
week: 1
yarn: { weight: 3, fiber: acrylic }
hookMm: 4
fit: head tween
colors: { A: violet, B: sunflower, C: teal, D: raspberry }
notes:
  - The ch 1 at the start of a round does not count as a stitch. Join each round with a slip stitch in its first stitch.
  - In rounds with two colours, work over the unused yarn and keep it slack enough to stretch. Change colour in the last yarn over of the stitch before.
  - The tip of a point is narrow, so push its stuffing in with the blunt end of your hook.
pieces:
  - name: Cap
    rows: |
      With D, ch 88 loosely, join with sl st to form a ring.
      Rnd 1: Ch 1, hdc in each ch around, join. (88)
      Rnd 2: Ch 1, [hdc 3, popcorn] 22 times, join. (88)
      Rnd 3: Ch 1, sc in each st around, join. (88)
      Rnds 4-5: Ch 1, [sc 3 in A, sc in B, sc 4 in A] 11 times, join. (88)
      Rnds 6-7: Ch 1, [sc 2 in A, sc 3 in B, sc 3 in A] 11 times, join. (88)
      Rnds 8-9: Ch 1, [sc in A, sc 5 in B, sc 2 in A] 11 times, join. (88)
      Rnds 10-11: Ch 1, [sc 7 in B, sc in A] 11 times, join. (88)
      Rnds 12-13: Ch 1, [sc in A, sc 5 in B, sc 2 in A] 11 times, join. (88)
      Rnds 14-15: Ch 1, [sc 2 in A, sc 3 in B, sc 3 in A] 11 times, join. (88)
      Rnds 16-17: Ch 1, [sc 3 in A, sc in B, sc 4 in A] 11 times, join. (88)
      Rnd 18: With D, ch 1, sc in each st around, join. (88)
      Rnds 19-25: With A, ch 1, sc in each st around, join. (88)
      Rnd 26: Ch 1, [sc 9, dec] 8 times, join. (80)
      Rnd 27: Ch 1, sc in each st around, join. (80)
      Rnd 28: Ch 1, [sc 4, dec, sc 4] 8 times, join. (72)
      Rnd 29: Ch 1, sc in each st around, join. (72)
      Rnd 30: Ch 1, [sc 7, dec] 8 times, join. (64)
      Rnd 31: Ch 1, [sc 3, dec, sc 3] 8 times, join. (56)
      Rnd 32: Ch 1, [sc 5, dec] 8 times, join. (48)
      Rnd 33: Ch 1, [sc 2, dec, sc 2] 8 times, join. (40)
      Rnd 34: Ch 1, [sc 3, dec] 8 times, join. (32)
      Rnd 35: Ch 1, [sc, dec, sc] 8 times, join. (24)
      Rnd 36: Ch 1, [sc, dec] 8 times, join. (16)
      Rnd 37: Ch 1, dec 8 times, join. (8)
  - name: Side point
    rows: |
      Rnd 1: With C, ch 1, 6 sc in a magic ring, join. (6)
      Rnds 2-3: Ch 1, sc 3 in C, sc 3 in D, join. (6)
      Rnd 4: Ch 1, sc in C, inc in C, sc in C, sc in D, inc in D, sc in D, join. (8)
      Rnds 5-7: Ch 1, sc 4 in C, sc 4 in D, join. (8)
      Rnd 8: Ch 1, sc in C, inc in C, sc 2 in C, sc in D, inc in D, sc 2 in D, join. (10)
      Rnds 9-10: Ch 1, sc 5 in C, sc 5 in D, join. (10)
      Rnd 11: Ch 1, sc 2 in C, inc in C, sc 2 in C, sc 2 in D, inc in D, sc 2 in D, join. (12)
      Rnds 12-13: Ch 1, sc 6 in C, sc 6 in D, join. (12)
      Rnd 14: Ch 1, inc in C, sc 4 in C, inc in C, inc in D, sc 4 in D, inc in D, join. (16)
      Rnds 15-17: Ch 1, sc 8 in C, sc 8 in D, join. (16)
      Rnd 18: Ch 1, inc in C, sc 6 in C, inc in C, inc in D, sc 6 in D, inc in D, join. (20)
      Rnds 19-21: Ch 1, sc 10 in C, sc 10 in D, join. (20)
      Rnd 22: Ch 1, inc in C, sc 8 in C, inc in C, inc in D, sc 8 in D, inc in D, join. (24)
      Rnds 23-24: Ch 1, sc 12 in C, sc 12 in D, join. (24)
      Rnd 25: Ch 1, inc in C, sc 10 in C, inc in C, inc in D, sc 10 in D, inc in D, join. (28)
      Rnds 26-27: Ch 1, sc 14 in C, sc 14 in D, join. (28)
      Rnd 28: Ch 1, inc in C, sc 12 in C, inc in C, inc in D, sc 12 in D, inc in D, join. (32)
      Rnds 29-30: Ch 1, sc 16 in C, sc 16 in D, join. (32)
      Rnd 31: Ch 1, inc in C, sc 14 in C, inc in C, inc in D, sc 14 in D, inc in D, join. (36)
      Rnds 32-34: Ch 1, sc 18 in C, sc 18 in D, join. (36)
    shape: stuffed
    attach: { to: Cap, at: { round: [23, 33], side: sides } }
    direction: [1, 0.9, 0]
    bend: { degrees: 120, toward: down }
    details:
      - { kind: pompom, color: B, sizeCm: 3.5, at: start }
  - name: Centre point
    rows: |
      Rnd 1: With C, ch 1, 6 sc in a magic ring, join. (6)
      Rnds 2-4: Ch 1, sc 3 in D, sc 3 in C, join. (6)
      Rnd 5: Ch 1, inc in D, sc in D, inc in D, inc in C, sc in C, inc in C, join. (10)
      Rnds 6-9: Ch 1, sc 5 in D, sc 5 in C, join. (10)
      Rnd 10: Ch 1, inc in D, sc 3 in D, inc in D, inc in C, sc 3 in C, inc in C, join. (14)
      Rnds 11-14: Ch 1, sc 7 in D, sc 7 in C, join. (14)
      Rnd 15: Ch 1, inc in D, sc 5 in D, inc in D, inc in C, sc 5 in C, inc in C, join. (18)
      Rnds 16-18: Ch 1, sc 9 in D, sc 9 in C, join. (18)
      Rnd 19: Ch 1, inc in D, sc 7 in D, inc in D, inc in C, sc 7 in C, inc in C, join. (22)
      Rnds 20-21: Ch 1, sc 11 in D, sc 11 in C, join. (22)
      Rnd 22: Ch 1, inc in D, sc 9 in D, inc in D, inc in C, sc 9 in C, inc in C, join. (26)
      Rnds 23-24: Ch 1, sc 13 in D, sc 13 in C, join. (26)
      Rnd 25: Ch 1, inc in D, sc 11 in D, inc in D, inc in C, sc 11 in C, inc in C, join. (30)
      Rnds 26-27: Ch 1, sc 15 in D, sc 15 in C, join. (30)
    shape: stuffed
    attach: { to: Cap, at: end }
    bend: { degrees: 70, toward: front }
    details:
      - { kind: pompom, color: B, sizeCm: 3.5, at: start }
view: { background: cream, azimuth: 15 }
