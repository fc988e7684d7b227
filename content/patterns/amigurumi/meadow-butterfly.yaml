title: Meadow Butterfly
description: A butterfly with four double-layered wings, banded in sunset colours and marked with eye spots. It lies flat enough to hang on a wall or stitch to a wreath.
difficulty: intermediate
access: pro
published: 2026-05-25
yarn: { weight: 2, fiber: cotton }
hookMm: 2.5
colors: { A: plum, B: apricot, C: lilac, D: cream }
notes:
  - Each wing is worked from its outer edge towards the body.
pieces:
  - name: Body
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnds 5-7: sc in each st around (24)
      Rnd 8: [sc 2, dec] x 6 (18)
      Rnd 9: [sc, dec] x 6 (12)
      Rnd 10: [sc 3, inc] x 3 (15)
      Rnds 11-15: sc in each st around (15)
      Rnd 16: With C, sc in each st around (15)
      Rnds 17-18: With A, sc in each st around (15)
      Rnd 19: With C, sc in each st around (15)
      Rnd 20: With A, sc in each st around (15)
      Rnd 21: [sc 3, dec] x 3 (12)
      Rnd 22: With C, sc in each st around (12)
      Rnd 23: With A, [sc 2, dec] x 3 (9)
      Rnd 24: sc in each st around (9)
      Rnd 25: [sc, dec] x 3 (6)
    details:
      - { kind: embroidery, shape: happyEye, size: 1.5, color: D, at: { round: 5, side: front, apart: 3.5 } }
      - { kind: embroidery, shape: smile, size: 1.8, color: D, at: { round: 7, side: front } }
      - {
          kind: cord,
          name: antennae,
          color: A,
          lengthCm: 2.5,
          tip: knot,
          at: { round: 2, side: sides },
          direction: [0.4, 1, 0],
        }
  - name: Upper wing
    rows: |
      Rnd 1: With A, 8 sc in a magic ring (8)
      Rnd 2: inc x 8 (16)
      Rnd 3: [sc, inc] x 8 (24)
      Rnd 4: [sc 2, inc] x 8 (32)
      Rnd 5: [sc 2 in A, sc 2 in D] x 8 (32)
      Rnd 6: With A, [sc 7, inc] x 4 (36)
      Rnd 7: With B, [sc 2, spike st] x 12 (36)
      Rnds 8-10: sc in each st around (36)
      Rnd 11: [sc 7, dec] x 4 (32)
      Rnd 12: [sc 6, dec] x 4 (28)
      Rnd 13: [sc 5, dec] x 4 (24)
      Rnd 14: With C, [sc 4, dec] x 4 (20)
      Rnd 15: [sc 3, dec] x 4 (16)
      Rnd 16: [sc 2, dec] x 4 (12)
      Rnd 17: [sc, dec] x 4 (8)
    attach: { to: Body, at: { round: [11, 13], side: sides } }
    shape: flattened
    direction: [1, 0.55, -0.05]
  - name: Lower wing
    rows: |
      Rnd 1: With A, 7 sc in a magic ring (7)
      Rnd 2: inc x 7 (14)
      Rnd 3: [sc, inc] x 7 (21)
      Rnd 4: [sc 2, inc] x 7 (28)
      Rnd 5: With C, [sc 3, spike st] x 7 (28)
      Rnds 6-8: sc in each st around (28)
      Rnd 9: [sc 5, dec] x 4 (24)
      Rnd 10: [sc 4, dec] x 4 (20)
      Rnd 11: With B, [sc 3, dec] x 4 (16)
      Rnd 12: [sc 2, dec] x 4 (12)
      Rnd 13: [sc, dec] x 4 (8)
    attach: { to: Body, at: { round: [15, 17], side: sides } }
    shape: flattened
    direction: [1, -0.85, 0.1]
    details:
      - { kind: embroidery, name: spot, shape: oval, size: 2.2, color: D, at: { round: 7, side: front } }
  - name: Eye spot
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: With D, inc x 6 (12)
    attach: { to: Upper wing, by: face, at: { round: 10, side: front } }
view: { elevation: 10, background: sage }
