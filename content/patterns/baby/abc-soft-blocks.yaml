title: ABC Soft Blocks
description: Three squashy cubes to pile up and knock down, each with a letter crocheted into its front. One is plain, one has a cream top and one is edged with dots.
difficulty: intermediate
access: pro
published: 2026-08-17
yarn: { weight: 3, fiber: cotton }
hookMm: 3
colors: { A: coral, B: teal, C: mustard, D: cream }
notes:
  - The bases and tops are worked in spirals. The sides are worked in joined rounds, which keeps the letters upright; the ch 1 does not count as a stitch.
  - Work over the unused yarn across each letter, then drop D inside the block until the next round. Stuff lightly, so that the faces stay flat.
  - The letters are written for right-handed crochet. If you crochet left-handed, read the colour runs of Rnds 11-19 from last to first, or the B and the C will be mirrored.
pieces:
  - name: First block
    rows: |
      Rnd 1: With A, 8 sc in a magic ring (8)
      Rnd 2: [sc, 3 sc in next st] x 4 (16)
      Rnd 3: [sc 2, 3 sc in next st, sc] x 4 (24)
      Rnd 4: [sc 3, 3 sc in next st, sc 2] x 4 (32)
      Rnd 5: [sc 4, 3 sc in next st, sc 3] x 4 (40)
      Rnd 6: [sc 5, 3 sc in next st, sc 4] x 4 (48)
      Rnd 7: [sc 6, 3 sc in next st, sc 5] x 4 (56)
      Rnd 8: sc in back loop only of each st around, join. (56)
      Rnds 9-10: Ch 1, sc in each st around, join. (56)
      Rnd 11: Ch 1, sc 24 in A, sc 2 in D, sc 4 in A, sc 2 in D, sc 24 in A, join. (56)
      Rnd 12: Ch 1, sc 24 in A, sc 2 in D, sc 4 in A, sc 2 in D, sc 24 in A, join. (56)
      Rnd 13: Ch 1, sc 24 in A, sc 8 in D, sc 24 in A, join. (56)
      Rnd 14: Ch 1, sc 24 in A, sc 8 in D, sc 24 in A, join. (56)
      Rnd 15: Ch 1, sc 24 in A, sc 2 in D, sc 4 in A, sc 2 in D, sc 24 in A, join. (56)
      Rnd 16: Ch 1, sc 24 in A, sc 2 in D, sc 4 in A, sc 2 in D, sc 24 in A, join. (56)
      Rnd 17: Ch 1, sc 25 in A, sc 2 in D, sc 2 in A, sc 2 in D, sc 25 in A, join. (56)
      Rnd 18: Ch 1, sc 26 in A, sc 4 in D, sc 26 in A, join. (56)
      Rnd 19: Ch 1, sc 27 in A, sc 2 in D, sc 27 in A, join. (56)
      Rnds 20-22: With A, ch 1, sc in each st around, join. (56)
      Rnd 23: Working in back loops only, [sc 6, sc3tog, sc 5] x 4 (48)
      Rnd 24: [sc 5, sc3tog, sc 4] x 4 (40)
      Rnd 25: [sc 4, sc3tog, sc 3] x 4 (32)
      Rnd 26: [sc 3, sc3tog, sc 2] x 4 (24)
      Rnd 27: [sc 2, sc3tog, sc] x 4 (16)
      Rnd 28: [sc, sc3tog] x 4 (8)
    shape: stuffed
    direction: down
    separate: 1
  - name: Second block
    rows: |
      Rnd 1: With B, 8 sc in a magic ring (8)
      Rnd 2: [sc, 3 sc in next st] x 4 (16)
      Rnd 3: [sc 2, 3 sc in next st, sc] x 4 (24)
      Rnd 4: [sc 3, 3 sc in next st, sc 2] x 4 (32)
      Rnd 5: [sc 4, 3 sc in next st, sc 3] x 4 (40)
      Rnd 6: [sc 5, 3 sc in next st, sc 4] x 4 (48)
      Rnd 7: [sc 6, 3 sc in next st, sc 5] x 4 (56)
      Rnd 8: With D, sc in back loop only of each st around, join. (56)
      Rnds 9-10: With B, ch 1, sc in each st around, join. (56)
      Rnd 11: Ch 1, sc 26 in B, sc 6 in D, sc 24 in B, join. (56)
      Rnd 12: Ch 1, sc 25 in B, sc 2 in D, sc 3 in B, sc 2 in D, sc 24 in B, join. (56)
      Rnd 13: Ch 1, sc 25 in B, sc 2 in D, sc 3 in B, sc 2 in D, sc 24 in B, join. (56)
      Rnd 14: Ch 1, sc 26 in B, sc 2 in D, sc 2 in B, sc 2 in D, sc 24 in B, join. (56)
      Rnd 15: Ch 1, sc 27 in B, sc 5 in D, sc 24 in B, join. (56)
      Rnd 16: Ch 1, sc 26 in B, sc 2 in D, sc 2 in B, sc 2 in D, sc 24 in B, join. (56)
      Rnd 17: Ch 1, sc 25 in B, sc 2 in D, sc 3 in B, sc 2 in D, sc 24 in B, join. (56)
      Rnd 18: Ch 1, sc 25 in B, sc 2 in D, sc 3 in B, sc 2 in D, sc 24 in B, join. (56)
      Rnd 19: Ch 1, sc 26 in B, sc 6 in D, sc 24 in B, join. (56)
      Rnds 20-21: With B, ch 1, sc in each st around, join. (56)
      Rnd 22: With D, ch 1, sc in each st around, join. (56)
      Rnd 23: Working in back loops only, [sc 6, sc3tog, sc 5] x 4 (48)
      Rnd 24: [sc 5, sc3tog, sc 4] x 4 (40)
      Rnd 25: [sc 4, sc3tog, sc 3] x 4 (32)
      Rnd 26: [sc 3, sc3tog, sc 2] x 4 (24)
      Rnd 27: [sc 2, sc3tog, sc] x 4 (16)
      Rnd 28: [sc, sc3tog] x 4 (8)
    shape: stuffed
    direction: down
    separate: 1
  - name: Third block
    rows: |
      Rnd 1: With C, 8 sc in a magic ring (8)
      Rnd 2: [sc, 3 sc in next st] x 4 (16)
      Rnd 3: [sc 2, 3 sc in next st, sc] x 4 (24)
      Rnd 4: [sc 3, 3 sc in next st, sc 2] x 4 (32)
      Rnd 5: [sc 4, 3 sc in next st, sc 3] x 4 (40)
      Rnd 6: [sc 5, 3 sc in next st, sc 4] x 4 (48)
      Rnd 7: [sc 6, 3 sc in next st, sc 5] x 4 (56)
      Rnd 8: Working in back loops only, [sc in D, sc in C] 28 times, join. (56)
      Rnds 9-10: With C, ch 1, sc in each st around, join. (56)
      Rnd 11: Ch 1, sc 26 in C, sc 4 in D, sc 26 in C, join. (56)
      Rnd 12: Ch 1, sc 25 in C, sc 6 in D, sc 25 in C, join. (56)
      Rnd 13: Ch 1, sc 25 in C, sc 2 in D, sc 2 in C, sc 3 in D, sc 24 in C, join. (56)
      Rnd 14: Ch 1, sc 30 in C, sc 2 in D, sc 24 in C, join. (56)
      Rnd 15: Ch 1, sc 30 in C, sc 2 in D, sc 24 in C, join. (56)
      Rnd 16: Ch 1, sc 30 in C, sc 2 in D, sc 24 in C, join. (56)
      Rnd 17: Ch 1, sc 25 in C, sc 2 in D, sc 2 in C, sc 3 in D, sc 24 in C, join. (56)
      Rnd 18: Ch 1, sc 25 in C, sc 6 in D, sc 25 in C, join. (56)
      Rnd 19: Ch 1, sc 26 in C, sc 4 in D, sc 26 in C, join. (56)
      Rnds 20-21: With C, ch 1, sc in each st around, join. (56)
      Rnd 22: Ch 1, [sc in D, sc in C] 28 times, join. (56)
      Rnd 23: Working in back loops only, [sc 6, sc3tog, sc 5] x 4 (48)
      Rnd 24: [sc 5, sc3tog, sc 4] x 4 (40)
      Rnd 25: [sc 4, sc3tog, sc 3] x 4 (32)
      Rnd 26: [sc 3, sc3tog, sc 2] x 4 (24)
      Rnd 27: [sc 2, sc3tog, sc] x 4 (16)
      Rnd 28: [sc, sc3tog] x 4 (8)
    shape: stuffed
    direction: down
    separate: 1
finishing:
  - Bury the ends deep inside. Check the blocks before each use, and keep them out of the cot.
view: { azimuth: 16, elevation: 24, background: sky }
