title: No-Sew Hatching Chick
description: A yellow chick who still sits in the bottom half of a cracked white egg. Chick and shell are one piece, and the beak and wings are embroidered.
difficulty: easy
access: free
published: 2026-03-30
yarn: { weight: 4, fiber: cotton }
hookMm: 3.5
colors: { A: lemon, B: white, C: orange }
notes:
  - Change colour in the last yarn over of the stitch before the new colour, and carry the unused yarn loosely inside.
pieces:
  - name: Chick
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 2, inc, sc 2] x 6 (36)
      Rnds 7-12: sc in each st around (36)
      Rnd 13: [sc 11, inc] x 3 (39)
      Rnd 14: [sc 6, inc, sc 6] x 3 (42)
      Rnd 15: [sc 5 in A, sc in B] x 7 (42)
      Rnd 16: [sc in B, sc 3 in A, sc 2 in B] x 7 (42)
      Rnd 17: [sc 2 in B, sc in A, sc 3 in B] x 7 (42)
      Rnds 18-21: With B, sc in each st around (42)
      Rnd 22: [sc 5, dec] x 6 (36)
      Rnd 23: [sc 2, dec, sc 2] x 6 (30)
      Rnd 24: [sc 3, dec] x 6 (24)
      Rnd 25: [sc 2, dec] x 6 (18)
      Rnd 26: [sc, dec] x 6 (12)
      Rnd 27: dec x 6 (6)
    details:
      - { kind: safetyEyes, sizeMm: 8, at: { round: 8, apart: 7 } }
      - { kind: embroidery, shape: nose, name: beak, size: 2, color: C, at: { round: 10, side: front } }
      - { kind: blush, at: { round: 10, apart: 10 } }
      - { kind: tuft, color: A, lengthCm: 1.5, at: start }
      - { kind: embroidery, shape: vee, name: wings, size: 1.8, color: C, at: { round: 13, apart: 15 } }
view: { background: lilac, azimuth: -8, elevation: 10 }
