title: No-Sew Chubby-Cheeked Hamster
description: A golden hamster with full cheeks and a white tummy, worked in one piece from the top down. Popcorns and puffs make the ears and paws along the way.
difficulty: easy
access: pro
published: 2026-05-04
yarn: { weight: 4, fiber: cotton }
hookMm: 3.5
colors: { A: ochre, B: white, C: pink }
notes:
  - Change colour in the last yarn over of the stitch before the new colour, and carry the unused yarn loosely inside.
  - Spiral rounds drift a little to one side. If the markings stop lining up, work one extra sc and count the round from there.
pieces:
  - name: Hamster
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: sc 8 in A, popcorn in C, sc 12 in A, popcorn in C, sc 8 in A (30)
      Rnd 7: With A, [sc 9, inc] x 3 (33)
      Rnds 8-9: sc in each st around (33)
      Rnd 10: sc 15 in A, sc 3 in B, sc 15 in A (33)
      Rnd 11: With A, sc 7, inc x 3; with B, sc 13; with A, inc x 3, sc 7 (39)
      Rnds 12-13: sc 9 in A, sc 21 in B, sc 9 in A (39)
      Rnd 14: With A, sc 7, dec x 3; with B, sc 13; with A, dec x 3, sc 7 (33)
      Rnd 15: With A, sc 5, inc, sc 6; with B, sc 4, inc, sc 4; with A, sc 6, inc, sc 5 (36)
      Rnd 16: sc 13 in A, sc in B, puff in C, sc 6 in B, puff in C, sc in B, sc 13 in A (36)
      Rnd 17: With A, sc 2, inc, sc 5, inc, sc 4; with B, sc, inc, sc 5, inc, sc 2; with A, sc 3, inc, sc 5, inc, sc 3 (42)
      Rnds 18-20: sc 14 in A, sc 14 in B, sc 14 in A (42)
      Rnd 21: With A, [sc 2, dec, sc 3] x 2; with B, [sc 2, dec, sc 3] x 2; with A, [sc 2, dec, sc 3] x 2 (36)
      Rnd 22: sc 13 in A, bobble in C, sc 8 in A, bobble in C, sc 13 in A (36)
      Rnd 23: With A, [sc 2, dec] x 9 (27)
      Rnd 24: [sc, dec] x 9 (18)
      Rnd 25: dec x 9 (9)
    details:
      - { kind: safetyEyes, sizeMm: 8, at: { round: 9, apart: 7 } }
      - { kind: embroidery, shape: noseAndMouth, size: 1.3, at: { round: 11, side: front } }
      - { kind: blush, at: { round: 12, apart: 11 } }
view: { background: sky, azimuth: -6, elevation: 10 }
