title: Midwinter Bauble Trio
description: A zigzag globe, a bobbled globe and a striped drop make three unbreakable tree decorations. They take only scraps of fine cotton.
difficulty: intermediate
access: pro
published: 2026-10-05
yarn: { weight: 1, fiber: cotton }
hookMm: 2.25
colors: { A: red, B: white, C: forest, D: ochre }
notes:
  - In two-colour rounds, work over the unused yarn. Change colour on the last pull-through of the stitch before.
pieces:
  - name: Zigzag globe
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc, inc, sc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 2, inc, sc 2] x 6 (36)
      Rnd 7: [sc 5, inc] x 6 (42)
      Rnd 8: [sc 3, inc, sc 3] x 6 (48)
      Rnds 9-11: sc in each st around (48)
      Rnd 12: [sc 2 in A, sc in B, sc 3 in A] x 8 (48)
      Rnd 13: [sc in A, sc 3 in B, sc 2 in A] x 8 (48)
      Rnd 14: [sc 2 in B, sc in A, sc 2 in B, sc in A] x 8 (48)
      Rnd 15: [sc in B, sc 3 in A, sc 2 in B] x 8 (48)
      Rnd 16: [sc 5 in A, sc in B] x 8 (48)
      Rnds 17-19: With A, sc in each st around (48)
      Rnd 20: [sc 6, dec] x 6 (42)
      Rnd 21: [sc 5, dec] x 6 (36)
      Rnd 22: [sc 2, dec, sc 2] x 6 (30)
      Rnd 23: [sc 3, dec] x 6 (24)
      Rnd 24: [sc, dec] x 8 (16)
      Rnd 25: dec x 8 (8)
    shape: stuffed
    details:
      - { kind: loop, name: hanging loop, color: D, lengthCm: 7, at: start }
  - name: Striped drop
    rows: |
      Rnd 1: With D, 6 sc in a magic ring (6)
      Rnds 2-3: sc in each st around (6)
      Rnd 4: With B, inc x 6 (12)
      Rnd 5: [sc, inc] x 6 (18)
      Rnd 6: [sc 2, inc] x 6 (24)
      Rnd 7: sc in each st around (24)
      Rnd 8: With A, [sc 3, inc] x 6 (30)
      Rnd 9: sc in each st around (30)
      Rnd 10: With B, [sc 4, inc] x 6 (36)
      Rnd 11: sc in each st around (36)
      Rnds 12-14: With C, sc in each st around (36)
      Rnd 15: With B, sc in each st around (36)
      Rnd 16: [sc 7, dec] x 4 (32)
      Rnd 17: With A, [sc 6, dec] x 4 (28)
      Rnd 18: [sc 5, dec] x 4 (24)
      Rnd 19: With B, [sc 6, dec] x 3 (21)
      Rnd 20: [sc 5, dec] x 3 (18)
      Rnd 21: [sc 4, dec] x 3 (15)
      Rnd 22: [sc 3, dec] x 3 (12)
      Rnd 23: With A, sc in each st around (12)
      Rnd 24: [sc 2, dec] x 3 (9)
      Rnd 25: [sc, dec] x 3 (6)
    shape: stuffed
    separate: 1
    details:
      - { kind: loop, name: hanging loop, color: D, lengthCm: 7, at: start }
  - name: Bobbled globe
    rows: |
      Rnd 1: With C, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc, inc, sc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 2, inc, sc 2] x 6 (36)
      Rnd 7: [sc 5, inc] x 6 (42)
      Rnd 8: sc in each st around (42)
      Rnd 9: [sc 5 in C, bobble in B] x 7 (42)
      Rnds 10-11: With C, sc in each st around (42)
      Rnd 12: [sc 2 in C, bobble in A, sc 3 in C] x 7 (42)
      Rnds 13-14: With C, sc in each st around (42)
      Rnd 15: Repeat Rnd 9. (42)
      Rnd 16: With C, sc in each st around (42)
      Rnd 17: [sc 4, dec] x 7 (35)
      Rnd 18: [sc 3, dec] x 7 (28)
      Rnd 19: [sc 2, dec] x 7 (21)
      Rnd 20: [sc, dec] x 7 (14)
      Rnd 21: dec x 7 (7)
    shape: stuffed
    separate: 1
    details:
      - { kind: loop, name: hanging loop, color: D, lengthCm: 7, at: start }
view: { elevation: 16, background: sky }
