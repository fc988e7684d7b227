title: No-Sew Pocket Penguin
description: A round little penguin worked in one piece from head to toe. A puff and four bobbles make its beak, flippers and feet as you go, so it is finished when the last round closes.
difficulty: easy
access: free
published: 2026-11-30
yarn: { weight: 5, fiber: acrylic }
hookMm: 4.5
colors: { A: denim, B: white, C: sunflower }
notes:
  - Change colour in the last yarn over of the stitch before the new colour, and carry the unused yarn loosely inside.
  - Spiral rounds drift a little to one side. If the markings stop lining up, work one extra sc and count the round from there.
pieces:
  - name: Penguin
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 4, inc] x 6 (36)
      Rnd 7: [sc 11, inc] x 3 (39)
      Rnd 8: sc 15 in A, sc 3 in B, sc 3 in A, sc 3 in B, sc 15 in A (39)
      Rnds 9-10: sc 14 in A, sc 5 in B, sc in A, sc 5 in B, sc 14 in A (39)
      Rnd 11: sc 14 in A, sc 5 in B, puff in C, sc 5 in B, sc 14 in A (39)
      Rnd 12: sc 14 in A, sc 11 in B, sc 14 in A (39)
      Rnd 13: With A, [sc 3, inc] x 3, sc 2; with B, sc 11; with A, sc 2, [inc, sc 3] x 3 (45)
      Rnd 14: With A, sc 12, bobble, sc 3; with B, sc 13; with A, sc 3, bobble, sc 12 (45)
      Rnds 15-18: sc 16 in A, sc 13 in B, sc 16 in A (45)
      Rnd 19: With A, [sc 3, dec] x 3, sc 2; with B, sc 11; with A, sc 2, [dec, sc 3] x 3 (39)
      Rnd 20: sc 16 in A, bobble in C, sc 5 in B, bobble in C, sc 16 in A (39)
      Rnd 21: With A, [sc 11, dec] x 3 (36)
      Rnd 22: [sc 2, dec] x 9 (27)
      Rnd 23: [sc, dec] x 9 (18)
      Rnd 24: dec x 9 (9)
    details:
      - { kind: safetyEyes, sizeMm: 10, at: { round: 9, apart: 6 } }
      - { kind: blush, at: { round: 11, side: front, apart: 8 } }
      - { kind: tuft, color: A, lengthCm: 2, at: start }
view: { background: sky, azimuth: -8, elevation: 10 }
