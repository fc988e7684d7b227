title: Left Bank Beret
description: A plain French beret with a little stalk, made entirely in single crochet. It grows as a flat circle and then draws in to a neat band.
difficulty: beginner
access: free
published: 2026-03-23
yarn: { weight: 4, fiber: wool }
hookMm: 5
fit: head woman
colors: { A: cherry }
notes:
  - An inc is 2 sc in one stitch, and a dec joins two stitches into one. They move along on alternate rounds, which keeps the beret round.
pieces:
  - name: Beret
    rows: |
      Rnd 1: With A, 6 sc in a magic ring. (6)
      Rnd 2: 2 sc in each st around. (12)
      Rnd 3: [sc, inc] 6 times. (18)
      Rnd 4: [sc, inc, sc] 6 times. (24)
      Rnd 5: [sc 3, inc] 6 times. (30)
      Rnd 6: [sc 2, inc, sc 2] 6 times. (36)
      Rnd 7: [sc 5, inc] 6 times. (42)
      Rnd 8: [sc 3, inc, sc 3] 6 times. (48)
      Rnd 9: [sc 7, inc] 6 times. (54)
      Rnd 10: [sc 4, inc, sc 4] 6 times. (60)
      Rnd 11: [sc 9, inc] 6 times. (66)
      Rnd 12: [sc 5, inc, sc 5] 6 times. (72)
      Rnd 13: [sc 11, inc] 6 times. (78)
      Rnd 14: [sc 6, inc, sc 6] 6 times. (84)
      Rnd 15: [sc 13, inc] 6 times. (90)
      Rnd 16: [sc 7, inc, sc 7] 6 times. (96)
      Rnd 17: [sc 15, inc] 6 times. (102)
      Rnd 18: [sc 8, inc, sc 8] 6 times. (108)
      Rnd 19: [sc 17, inc] 6 times. (114)
      Rnd 20: [sc 9, inc, sc 9] 6 times. (120)
      Rnds 21-23: Sc in each st around. (120)
      Rnd 24: [sc 9, dec, sc 9] 6 times. (114)
      Rnd 25: [sc 17, dec] 6 times. (108)
      Rnd 26: [sc 8, dec, sc 8] 6 times. (102)
      Rnd 27: [sc 15, dec] 6 times. (96)
      Rnd 28: [sc 7, dec, sc 7] 6 times. (90)
      Rnd 29: [sc 13, dec] 6 times. (84)
      Rnd 30: [sc 6, dec, sc 6] 6 times. (78)
      Rnd 31: [sc 11, dec] 6 times. (72)
      Rnds 32-35: Sc in each st around. (72)
    shape: soft
    direction: [0.18, 1, 0.05]
  - name: Stalk
    rows: |
      Rnd 1: With A, 4 sc in a magic ring. (4)
      Rnds 2-4: Sc in each st around. (4)
    shape: firm
    attach: { to: Beret, at: start }
finishing:
  - Dampen the beret, ease a dinner plate inside and leave it to dry. This sets the fold at the edge.
view: { background: cream, elevation: 14 }
