title: Snake Plant in a Square Pot
description: Five sword-shaped leaves with yellow edges rise from a square pink planter. The leaves are flattened tubes, so they stand up without wire.
difficulty: intermediate
access: pro
published: 2026-01-19
yarn: { weight: 4, fiber: cotton }
hookMm: 3.5
colors: { A: blush, B: chocolate, C: forest, D: lemon, E: sage }
notes:
  - In the leaves, crochet over the colour that is resting. The extra strand stiffens them. Press each leaf flat with the yellow stitches on the folds.
notions:
  - Square of stiff card for the base
  - About 15 g of polyester stuffing for the planter
pieces:
  - name: Planter
    rows: |
      Rnd 1: With A, 8 sc in a magic ring (8)
      Rnd 2: [sc, 3 sc in next st] x 4 (16)
      Rnd 3: [sc 2, 3 sc in next st, sc] x 4 (24)
      Rnd 4: [sc 3, 3 sc in next st, sc 2] x 4 (32)
      Rnd 5: [sc 4, 3 sc in next st, sc 3] x 4 (40)
      Rnd 6: [sc 5, 3 sc in next st, sc 4] x 4 (48)
      Rnd 7: sc in back loop only of each st around (48)
      Rnds 8-17: sc in each st around (48)
    shape: firm
  - name: Soil
    rows: |
      Rnd 1: With B, 8 sc in a magic ring (8)
      Rnd 2: [sc, 3 sc in next st] x 4 (16)
      Rnd 3: [sc 2, 3 sc in next st, sc] x 4 (24)
      Rnd 4: [sc 3, 3 sc in next st, sc 2] x 4 (32)
      Rnd 5: [sc 4, 3 sc in next st, sc 3] x 4 (40)
      Rnd 6: [sc 5, 3 sc in next st, sc 4] x 4 (48)
    attach:
      {
        to: Planter,
        at: { round: 16 },
        note: 'First put the card in the base of the planter and stuff the planter. The soil sits inside the rim, corner to corner; add more stuffing before you close the seam.',
      }
    shape: firm
  - name: Tall leaf
    rows: |
      Rnd 1: With D, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnd 3: [sc 2, inc] x 2 (8)
      Rnds 4-5: [sc in C, sc 2 in D, sc in C] x 2 (8)
      Rnd 6: [inc in C, sc 2 in D, inc in C] x 2 (12)
      Rnds 7-9: [sc 2 in C, sc 2 in D, sc 2 in C] x 2 (12)
      Rnd 10: [sc in C, inc in C, sc 2 in D, sc 2 in C] x 2 (14)
      Rnds 11-22: [sc 3 in C, sc 2 in D, sc 2 in C] x 2 (14)
      Rnd 23: With C, [sc, dec] x 4, sc 2 (10)
      Rnds 24-26: sc in each st around (10)
    attach: { to: Soil, at: { round: 2, side: back } }
    shape: flattened
    direction: up
    details:
      - {
          kind: embroidery,
          name: markings,
          shape: vee,
          size: 1.8,
          color: E,
          at: [{ round: 8, side: front }, { round: 11, side: front }, { round: 14, side: front }],
        }
  - name: Middle leaf
    rows: |
      Rnd 1: With D, 4 sc in a magic ring (4)
      Rnd 2: inc x 4 (8)
      Rnds 3-4: [sc in C, sc 2 in D, sc in C] x 2 (8)
      Rnd 5: [inc in C, sc 2 in D, inc in C] x 2 (12)
      Rnds 6-17: [sc 2 in C, sc 2 in D, sc 2 in C] x 2 (12)
      Rnd 18: With C, [sc, dec] x 4 (8)
      Rnds 19-20: sc in each st around (8)
    attach: { to: Soil, at: { round: 3, side: sides } }
    shape: flattened
    direction: [0.3, 1, 0]
    details:
      - {
          kind: embroidery,
          name: markings,
          shape: vee,
          size: 1.6,
          color: E,
          at: [{ round: 7, side: front }, { round: 10, side: front }, { round: 13, side: front }],
        }
  - name: Short leaf
    rows: |
      Rnd 1: With D, 4 sc in a magic ring (4)
      Rnd 2: inc x 4 (8)
      Rnd 3: [sc in C, sc 2 in D, sc in C] x 2 (8)
      Rnd 4: [inc in C, sc 2 in D, inc in C] x 2 (12)
      Rnds 5-10: [sc 2 in C, sc 2 in D, sc 2 in C] x 2 (12)
      Rnd 11: With C, [sc, dec] x 4 (8)
    attach: { to: Soil, at: { round: 3, side: front, apart: 3 } }
    shape: flattened
    direction: [0.25, 1, 0.3]
    details:
      - {
          kind: embroidery,
          name: markings,
          shape: vee,
          size: 1.6,
          color: E,
          at: [{ round: 6, side: front }, { round: 9, side: front }],
        }
view: { elevation: 16, azimuth: 20, background: stone }
