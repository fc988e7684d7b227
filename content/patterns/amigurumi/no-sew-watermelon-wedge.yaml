title: No-Sew Watermelon Wedge
description: A juicy triangle of watermelon worked in one piece from the tip down to the rind. There is nothing to attach, and the pips are single straight stitches.
difficulty: beginner
access: free
published: 2026-07-06
yarn: { weight: 4, fiber: cotton }
hookMm: 3.5
colors: { A: coral, B: white, C: lime, D: forest, E: black }
notes:
  - The number in brackets at the end of a round is how many stitches you should have. Inc means 2 sc in one stitch, and dec joins the next two stitches into one. Repeat whatever is in square brackets the number of times shown.
  - If a magic ring is new to you, ch 2 instead and work all of Rnd 1 into the first chain.
  - The increases sit at the two side edges, which keeps the wedge wide and flat. Stuff it lightly and press it between your palms as you go.
pieces:
  - name: Wedge
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: [sc, inc, sc] x 2 (8)
      Rnd 3: [sc, inc x 2, sc] x 2 (12)
      Rnd 4: [sc 2, inc x 2, sc 2] x 2 (16)
      Rnd 5: sc in each st around (16)
      Rnd 6: [sc 3, inc x 2, sc 3] x 2 (20)
      Rnd 7: [sc 4, inc x 2, sc 4] x 2 (24)
      Rnd 8: sc in each st around (24)
      Rnd 9: [sc 5, inc x 2, sc 5] x 2 (28)
      Rnd 10: [sc 6, inc x 2, sc 6] x 2 (32)
      Rnd 11: sc in each st around (32)
      Rnd 12: [sc 7, inc x 2, sc 7] x 2 (36)
      Rnd 13: [sc 8, inc x 2, sc 8] x 2 (40)
      Rnd 14: sc in each st around (40)
      Rnd 15: [sc 9, inc x 2, sc 9] x 2 (44)
      Rnd 16: With B, sc in each st around (44)
      Rnd 17: With C, [sc 10, inc x 2, sc 10] x 2 (48)
      Rnds 18-19: With D, sc in each st around (48)
      Stuff lightly. Slip stitch along to the nearest side edge, press the opening flat and slip stitch through both layers to the far corner. Fasten off.
    depth: 0.3
    closeEnd: seam
    direction: up
    details:
      - { kind: safetyEyes, sizeMm: 8, at: { round: 10, side: front, apart: 5 } }
      - { kind: embroidery, shape: smile, size: 2, color: E, at: { round: 12, side: front } }
      - {
          kind: embroidery,
          name: pips,
          shape: bar,
          size: 0.9,
          color: E,
          at:
            [
              { round: 5, side: front },
              { round: 7, side: front, apart: 4 },
              { round: 13, side: front, apart: 12 },
              { round: 14, side: front, apart: 6 },
            ],
        }
view: { azimuth: 14, elevation: 8, background: butter }
