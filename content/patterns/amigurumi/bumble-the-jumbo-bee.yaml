title: Bumble the Jumbo Bee
description: A cushion-sized bee with bold stripes and two round wings. In jumbo yarn the whole body takes fewer than twenty rounds.
difficulty: beginner
access: free
published: 2026-05-04
yarn: { weight: 7, fiber: chenille }
hookMm: 12
colors: { A: sunflower, B: black, C: white }
notes:
  - The number in brackets at the end of a round is how many stitches you should have. Inc means 2 sc in one stitch, and dec joins the next two stitches into one. Repeat whatever is in square brackets the number of times shown.
  - If a magic ring is new to you, ch 2 instead and work all of Rnd 1 into the first chain.
  - To change colour, work the last stitch of the round until two loops are on the hook, then pull the new colour through both.
  - Big stitches can show the stuffing. Put it inside the leg of an old pair of tights first.
notions:
  - A leg cut from old tights, to hold the stuffing
pieces:
  - name: Body
    rows: |
      Start at the face.
      Rnd 1: With A, 8 sc in a magic ring (8)
      Rnd 2: inc x 8 (16)
      Rnd 3: [sc, inc] x 8 (24)
      Rnd 4: [sc 5, inc] x 4 (28)
      Rnd 5: [sc 6, inc] x 4 (32)
      Rnds 6-7: sc in each st around (32)
      Rnds 8-9: With B, sc in each st around (32)
      Rnds 10-12: With A, sc in each st around (32)
      Rnds 13-14: With B, sc in each st around (32)
      Rnds 15-16: With A, sc in each st around (32)
      Rnd 17: With B, [sc 2, dec] x 8 (24)
      Rnd 18: [sc, dec] x 8 (16)
      Rnd 19: dec x 8 (8)
    direction: front
    details:
      - { kind: embroidery, shape: eye, size: 1.1, color: B, at: { landmark: start, apart: 5, rise: 1 } }
      - { kind: embroidery, shape: smile, color: B, at: { landmark: start, rise: -1 } }
      - { kind: blush, at: { landmark: start, apart: 8, rise: -0.7 } }
      - { kind: cord, name: antennae, color: B, lengthCm: 7, tip: knot, at: { round: 5, side: top, apart: 4 } }
  - name: Wing
    rows: |
      Rnd 1: With C, 7 sc in a magic ring (7)
      Rnd 2: inc x 7 (14)
      Rnd 3: [sc 2, inc] x 4, sc 2 (18)
      Rnds 4-6: sc in each st around (18)
      Rnd 7: [sc, dec] x 6 (12)
      Rnd 8: [sc, dec] x 4 (8)
    attach: { to: Body, at: { round: [10, 12], side: top, apart: 4 } }
    shape: flattened
    direction: [0.6, 1, -0.15]
    facing: right
view: { azimuth: 38, elevation: 16, background: sage }
