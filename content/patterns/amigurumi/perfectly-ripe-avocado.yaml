title: Perfectly Ripe Avocado
description: Half an avocado with a dark skin, a pale cut face and a round stone for a tummy. The three shades are worked together in the round, so the body has no seam.
difficulty: intermediate
access: free
published: 2026-01-26
yarn: { weight: 3, fiber: cotton }
hookMm: 3
colors: { A: forest, B: lime, C: butter, D: chestnut }
notes:
  - Change colour in the last yarn over of the stitch before. Carry the unused yarns loosely inside, and catch them under a stitch every 4 stitches.
  - Spiral rounds drift a little to one side. If the markings stop lining up, work one extra sc and count the round from there.
pieces:
  - name: Avocado
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 3, inc] x 4, sc 2 (22)
      Rnd 5: sc 8 in A, sc 6 in B, sc 8 in A (22)
      Rnd 6: With A, sc 3, inc, sc 3; with B, sc 2; with C, inc, sc 2, inc; with B, sc 2; with A, sc 3, inc, sc 3 (26)
      Rnd 7: With A, sc 8; with B, inc; with C, sc 8; with B, inc; with A, sc 8 (28)
      Rnd 8: With A, sc 4, inc, sc 3; with B, sc; with C, sc 10; with B, sc; with A, sc 3, inc, sc 4 (30)
      Rnds 9-11: sc 9 in A, sc in B, sc 10 in C, sc in B, sc 9 in A (30)
      Rnd 12: With A, sc 4, inc, sc 4; with B, sc; with C, inc, sc 8, inc; with B, sc; with A, sc 4, inc, sc 4 (34)
      Rnd 13: With A, sc 5, inc, sc 4; with B, inc; with C, sc 12; with B, inc; with A, sc 4, inc, sc 5 (38)
      Rnd 14: With A, sc 5, inc, sc 5; with B, sc 2; with C, inc, sc 10, inc; with B, sc 2; with A, sc 5, inc, sc 5 (42)
      Rnd 15: With A, [sc 5, inc] x 2; with B, sc 2; with C, sc 14; with B, sc 2; with A, [inc, sc 5] x 2 (46)
      Rnds 16-21: sc 14 in A, sc 2 in B, sc 14 in C, sc 2 in B, sc 14 in A (46)
      Rnd 22: With A, sc 6, dec, sc 6; with B, sc 2; with C, dec, sc 10, dec; with B, sc 2; with A, sc 6, dec, sc 6 (42)
      Rnd 23: With A, sc 6, dec, sc 5; with B, sc 3; with C, dec, sc 6, dec; with B, sc 3; with A, sc 5, dec, sc 6 (38)
      Rnd 24: With A, [sc 4, dec] x 2, sc; with B, dec, sc 8, dec; with A, sc, [dec, sc 4] x 2 (32)
      Rnd 25: With A, [sc 2, dec] x 8 (24)
      Rnd 26: [sc, dec] x 8 (16)
      Rnd 27: dec x 8 (8)
    depth: 0.55
    details:
      - { kind: safetyEyes, sizeMm: 7, at: { round: 9, side: front, apart: 5 } }
      - { kind: embroidery, shape: smile, size: 2, at: { round: 11, side: front } }
      - { kind: blush, at: { round: 11, side: front, apart: 7 } }
  - name: Stone
    rows: |
      Rnd 1: With D, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 5, inc] x 3 (21)
      Rnd 5: sc in each st around (21)
    attach: { to: Avocado, at: { round: [15, 21], side: front }, sink: -0.5 }
  - name: Foot
    rows: |
      Rnd 1: With D, 6 sc in a magic ring (6)
      Rnd 2: [sc 2, inc] x 2 (8)
      Rnd 3: sc in each st around (8)
      Rnd 4: [sc 2, dec] x 2 (6)
      Rnd 5: sc in each st around (6)
    attach: { to: Avocado, at: { round: 25, side: front, apart: 5 } }
    direction: [0.3, -0.5, 1]
view: { azimuth: 14, elevation: 8, background: blush }
