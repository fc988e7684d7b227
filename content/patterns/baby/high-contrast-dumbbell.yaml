title: High-Contrast Baby Dumbbell
description: A soft dumbbell in the bold black and white that newborns see best, striped at one end and chequered at the other. It is worked in one piece, with a slim red grip and no seams.
difficulty: easy
access: free
published: 2026-01-19
yarn: { weight: 3, fiber: cotton }
hookMm: 2.75
colors: { A: black, B: white, C: red }
notes:
  - In the chequered rounds, work over the unused yarn and change colour in the last yarn over of the stitch before.
pieces:
  - name: Dumbbell
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: With B, [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: With A, [sc 3, inc] x 6 (30)
      Rnd 6: [sc 4, inc] x 6 (36)
      Rnds 7-8: With B, sc in each st around (36)
      Rnds 9-10: With A, sc in each st around (36)
      Rnds 11-12: With B, sc in each st around (36)
      Rnd 13: With A, [sc 4, dec] x 6 (30)
      Rnd 14: [sc 3, dec] x 6 (24)
      Rnd 15: With B, [sc 2, dec] x 6 (18)
      Stuff the first ball. Stuff the grip very firmly every few rounds, so that it does not flop.
      Rnd 16: With C, [sc 4, dec] x 3 (15)
      Rnds 17-26: sc in each st around (15)
      Rnd 27: [sc 4, inc] x 3 (18)
      Rnd 28: With B, [sc 2, inc] x 6 (24)
      Rnd 29: [sc 3, inc] x 6 (30)
      Rnd 30: [sc 4, inc] x 6 (36)
      Rnds 31-33: [sc 3 in A, sc 3 in B] 6 times (36)
      Rnds 34-36: [sc 3 in B, sc 3 in A] 6 times (36)
      Rnd 37: With B, [sc 4, dec] x 6 (30)
      Rnd 38: [sc 3, dec] x 6 (24)
      Stuff the second ball, and add more as the opening gets smaller.
      Rnd 39: With A, [sc 2, dec] x 6 (18)
      Rnd 40: [sc, dec] x 6 (12)
      Rnd 41: dec x 6 (6)
    shape: stuffed
    direction: [1, 0.9, 0]
finishing:
  - Wash a scrap of the black and the red first, to be sure that they do not run. Check the toy before each use, and keep it out of the cot.
view: { pose: lying, background: butter }
