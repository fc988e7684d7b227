title: Patch the Guinea Pig
description: A plump guinea pig made in one piece from nose to rump, in bands of ginger, white and brown. Only the petal ears and four tiny feet are sewn on.
difficulty: beginner
access: free
published: 2026-02-09
yarn: { weight: 5, fiber: acrylic }
hookMm: 4.5
colors: { A: white, B: ochre, C: chocolate, D: blush }
notes:
  - The number in brackets at the end of a round is how many stitches you should have. Inc means 2 sc in one stitch, and dec joins the next two stitches into one. Repeat whatever is in square brackets the number of times shown.
  - If a magic ring is new to you, ch 2 instead and work all of Rnd 1 into the first chain.
  - To start a new colour, use it for the last yarn over of the round before.
pieces:
  - name: Body
    rows: |
      Start at the nose. The increases in Rnd 5 make the forehead, so keep that side on top.
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: sc in each st around (18)
      Rnd 5: With B, sc 2, [sc, inc] x 6, sc 4 (24)
      Rnd 6: [sc 3, inc] x 6 (30)
      Rnd 7: sc in each st around (30)
      Rnd 8: [sc 2, inc, sc 2] x 6 (36)
      Rnds 9-11: sc in each st around (36)
      Rnds 12-13: With A, sc in each st around (36)
      Rnd 14: [sc 5, inc] x 6 (42)
      Rnds 15-17: sc in each st around (42)
      Rnds 18-22: With C, sc in each st around (42)
      Rnd 23: [sc 5, dec] x 6 (36)
      Rnd 24: [sc 2, dec, sc 2] x 6 (30)
      Rnd 25: [sc 3, dec] x 6 (24)
      Rnd 26: [sc 2, dec] x 6 (18)
      Rnd 27: [sc, dec] x 6 (12)
      Rnd 28: dec x 6 (6)
    direction: front
    details:
      - { kind: safetyEyes, sizeMm: 10, at: { round: 6, side: top, apart: 9 } }
      - { kind: embroidery, shape: noseAndMouth, size: 1.5, at: { landmark: start, rise: 0.5 } }
  - name: Ear
    rows: |
      Rnd 1: With C, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: sc in each st around (12)
      Rnd 4: [sc, dec] x 4 (8)
    attach: { to: Body, at: { round: [9, 10], side: top, apart: 11 }, sink: -0.4 }
    shape: flattened
    cup: 0.5
    direction: [1, 0.7, 0.1]
  - name: Foot
    rows: |
      Rnd 1: With D, 6 sc in a magic ring (6)
      Rnd 2: [sc 2, inc] x 2 (8)
      Rnds 3-4: sc in each st around (8)
    attach: { to: Body, at: [{ round: [9, 10], side: bottom, apart: 7 }, { round: [19, 20], side: bottom, apart: 12 }] }
    direction: [0.4, -0.6, 0.8]
    plural: Feet
view: { background: sage, azimuth: 30, elevation: 10, zoom: 0.92 }
