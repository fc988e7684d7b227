title: Midnight Witch Hat
description: A tall pointed hat with a wide brim, an orange band and a scattering of embroidered stars. Chunky yarn on a small hook lets the cone stand up with a slight lean.
difficulty: easy
access: free
published: 2026-11-02
yarn: { weight: 5, fiber: acrylic }
hookMm: 5.5
fit: head tween
colors: { A: plum, B: orange, C: sunflower }
notes:
  - If the cone sags more than you like, push a handful of toy stuffing into the tip.
pieces:
  - name: Hat
    rows: |
      Rnd 1: With A, 4 sc in a magic ring. (4)
      Rnd 2: [sc, inc] twice. (6)
      Rnd 3: Sc in each st around. (6)
      Rnd 4: [sc, inc] 3 times. (9)
      Rnd 5: Sc in each st around. (9)
      Rnd 6: [sc, inc, sc] 3 times. (12)
      Rnd 7: Sc in each st around. (12)
      Rnd 8: [sc 3, inc] 3 times. (15)
      Rnd 9: Sc in each st around. (15)
      Rnd 10: [sc 2, inc, sc 2] 3 times. (18)
      Rnd 11: Sc in each st around. (18)
      Rnd 12: [sc 5, inc] 3 times. (21)
      Rnd 13: Sc in each st around. (21)
      Rnd 14: [sc 3, inc, sc 3] 3 times. (24)
      Rnd 15: Sc in each st around. (24)
      Rnd 16: [sc 5, inc] 4 times. (28)
      Rnd 17: Sc in each st around. (28)
      Rnd 18: [sc 3, inc, sc 3] 4 times. (32)
      Rnd 19: Sc in each st around. (32)
      Rnd 20: [sc 7, inc] 4 times. (36)
      Rnd 21: Sc in each st around. (36)
      Rnd 22: [sc 4, inc, sc 4] 4 times. (40)
      Rnd 23: Sc in each st around. (40)
      Rnd 24: [sc 9, inc] 4 times. (44)
      Rnd 25: Sc in each st around. (44)
      Rnd 26: [sc 5, inc, sc 5] 4 times. (48)
      Rnd 27: Sc in each st around. (48)
      Rnd 28: [sc 11, inc] 4 times. (52)
      Rnd 29: Sc in each st around. (52)
      Rnd 30: [sc 6, inc, sc 6] 4 times. (56)
      Rnd 31: Sc in each st around. (56)
      Rnd 32: [sc 13, inc] 4 times. (60)
      Rnd 33: Sc in each st around. (60)
      Rnd 34: With B, [sc 19, inc] 3 times. (63)
      Rnds 35-38: Sc in each st around. (63)
      Rnd 39: With A, working in front loops only, [sc 4, inc, sc 4] 7 times. (70)
      Rnd 40: [sc 9, inc] 7 times. (77)
      Rnd 41: [sc 5, inc, sc 5] 7 times. (84)
      Rnd 42: [sc 11, inc] 7 times. (91)
      Rnd 43: [sc 6, inc, sc 6] 7 times. (98)
      Rnd 44: [sc 13, inc] 7 times. (105)
      Rnd 45: [sc 7, inc, sc 7] 7 times. (112)
      Rnd 46: [sc 15, inc] 7 times. (119)
      Rnd 47: [sc 8, inc, sc 8] 7 times. (126)
      Rnd 48: Sc in each st around. (126)
    direction: [0.12, 1, 0]
    bend: { degrees: 14, toward: right }
    details:
      - { kind: embroidery, name: stars, shape: star, size: 2.4, color: C, at: { round: [12, 31], scatter: 11 } }
  - name: Buckle
    rows: |
      Rnd 1: With B, 8 sc in a magic ring. (8)
      Rnd 2: [sc, 3 sc in next st] 4 times. (16)
      Rnd 3: With C, [sc 2, 3 sc in next st, sc] 4 times. (24)
    attach: { to: Hat, at: { round: [33, 38], side: front } }
view: { background: butter, azimuth: 5, elevation: 16 }
