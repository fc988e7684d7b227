title: No-Sew Little Ghost
description: A shy ghost with two bobble hands and a rippling hem. The hem is crocheted onto loops left free in the body, so there is nothing to sew on.
difficulty: easy
access: free
published: 2026-10-19
yarn: { weight: 5, fiber: acrylic }
hookMm: 4.5
colors: { A: white, B: black }
pieces:
  - name: Ghost
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 5, inc] x 4 (28)
      Rnd 6: [sc 6, inc] x 4 (32)
      Rnd 7: sc in each st around (32)
      Rnd 8: [sc 7, inc] x 4 (36)
      Rnds 9-13: sc in each st around (36)
      Rnd 14: sc 10, bobble, sc 14, bobble, sc 10 (36)
      Rnd 15: sc in each st around (36)
      Rnd 16: [sc 8, inc] x 4 (40)
      Rnds 17-19: sc in each st around (40)
      Rnd 20: Working in back loops only, [sc 3, dec] x 8 (32)
      Rnd 21: [sc 2, dec] x 8 (24)
      Rnd 22: [sc, dec] x 8 (16)
      Rnd 23: dec x 8 (8)
    details:
      - { kind: safetyEyes, sizeMm: 12, at: { round: 9, side: front, apart: 5 } }
      - { kind: embroidery, name: mouth, shape: eye, size: 1.2, color: B, at: { round: 12, side: front } }
      - { kind: blush, at: { round: 11, side: front, apart: 8 } }
  - name: Hem
    rows: |
      Hold the ghost upside down and join A to a free loop at the back.
      Rnd 1: Working in the front loops of Rnd 19, ch 1, [sc 3, inc] x 10, join. (50)
      Rnd 2: Ch 1, [sc, hdc, 5 dc in next st, hdc, sc] x 10, join. (90)
    attach: { to: Ghost, at: { round: 20 }, worked: true }
view: { elevation: 10, azimuth: -10, background: lilac }
