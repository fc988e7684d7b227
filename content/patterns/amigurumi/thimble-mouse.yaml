title: Thimble the Little Mouse
description: A teardrop-shaped mouse with big pink ears and a long curling tail. It uses only scraps of fine yarn and teaches increasing and decreasing on one small body.
difficulty: beginner
access: free
published: 2026-01-19
yarn: { weight: 2, fiber: cotton }
hookMm: 2.5
colors: { A: grey, B: pink }
notes:
  - The number in brackets at the end of a round is how many stitches you should have. Inc means 2 sc in one stitch, and dec joins the next two stitches into one. Repeat whatever is in square brackets the number of times shown.
  - If a magic ring is new to you, ch 2 instead and work all of Rnd 1 into the first chain.
  - To start a new colour, use it for the last yarn over of the round before.
pieces:
  - name: Body
    rows: |
      Start at the tip of the nose.
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: With A, sc in each st around (6)
      Rnd 3: [sc, inc] x 3 (9)
      Rnd 4: sc in each st around (9)
      Rnd 5: [sc 2, inc] x 3 (12)
      Rnd 6: [sc 3, inc] x 3 (15)
      Rnd 7: [sc 2, inc, sc 2] x 3 (18)
      Rnd 8: [sc 5, inc] x 3 (21)
      Rnd 9: [sc 3, inc, sc 3] x 3 (24)
      Rnd 10: [sc 7, inc] x 3 (27)
      Rnd 11: [sc 4, inc, sc 4] x 3 (30)
      Rnd 12: [sc 9, inc] x 3 (33)
      Rnd 13: [sc 5, inc, sc 5] x 3 (36)
      Rnds 14-19: sc in each st around (36)
      Rnd 20: [sc 2, dec, sc 2] x 6 (30)
      Rnd 21: [sc 3, dec] x 6 (24)
      Rnd 22: [sc 2, dec] x 6 (18)
      Rnd 23: [sc, dec] x 6 (12)
      Rnd 24: dec x 6 (6)
    direction: front
    details:
      - { kind: safetyEyes, sizeMm: 6, at: { round: 7, side: top, apart: 6 } }
      - { kind: embroidery, shape: whiskers, size: 2, at: { round: 4, side: sides } }
  - name: Ear
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: With A, [sc 2, inc] x 6 (24)
    attach: { to: Body, at: { round: 11, side: top, apart: 8 }, by: edge, sink: 0.6 }
    shape: flat
    cup: 0.5
    direction: [0.6, 1, 0]
    facing: [0.3, 0, 1]
  - name: Tail
    rows: |
      Rnd 1: With B, 5 sc in a magic ring (5)
      Rnds 2-17: sc in each st around (5)
    attach: { to: Body, at: { round: 21, side: bottom } }
    shape: firm
    direction: [0.7, 0, -1]
    bend: { degrees: 120, toward: up }
view: { background: butter, azimuth: 30, elevation: 16 }
