title: Seven-Spot Ladybird
description: A domed ladybird with a flat underside, six stubby legs and seven sewn-on spots. Each spot is one small round, which is good practice for the magic ring.
difficulty: beginner
access: pro
published: 2026-05-18
yarn: { weight: 4, fiber: cotton }
hookMm: 3.5
colors: { A: red, B: black, C: white }
notes:
  - The number in brackets at the end of a round is how many stitches you should have. Inc means 2 sc in one stitch, and dec joins the next two stitches into one. Repeat whatever is in square brackets the number of times shown.
  - If a magic ring is new to you, ch 2 instead and work all of Rnd 1 into the first chain.
  - Each stitch has two loops on top. The back loop is the one further from you, and working into it alone makes the sharp edge of the shell.
pieces:
  - name: Shell
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 4, inc] x 6 (36)
      Rnd 7: [sc 5, inc] x 6 (42)
      Rnd 8: sc in each st around (42)
      Rnd 9: [sc 6, inc] x 6 (48)
      Rnd 10: sc in each st around (48)
      Rnd 11: [sc 5, inc] x 8 (56)
      Rnds 12-16: sc in each st around (56)
      Rnd 17: With B, working in back loops only, [sc 5, dec] x 8 (48)
      Rnd 18: [sc 4, dec] x 8 (40)
      Rnd 19: [sc 3, dec] x 8 (32)
      Rnd 20: [sc 2, dec] x 8 (24)
      Rnd 21: [sc, dec] x 8 (16)
      Rnd 22: dec x 8 (8)
    details:
      - {
          kind: embroidery,
          name: line between the wings,
          shape: [[[0, -10], [0, -8], [0, -6], [0, -4], [0, -2], [0, 0], [0, 2], [0, 4], [0, 6], [0, 8], [0, 10]]],
          color: B,
          at: start,
          note: Run it from the head to the tail.,
        }
  - name: Head
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnds 5-7: sc in each st around (24)
    attach: { to: Shell, at: { round: [10, 16], side: front }, sink: -1 }
    direction: front
    details:
      - { kind: embroidery, shape: happyEye, size: 1.6, color: C, at: { landmark: start, apart: 3, rise: 1 } }
      - { kind: embroidery, shape: smile, color: C, at: { landmark: start, rise: -1.3 } }
      - { kind: cord, name: antennae, color: B, lengthCm: 2.5, tip: knot, at: { round: 5, side: top, apart: 4 } }
  - name: Spot
    rows: |
      Rnd 1: With B, 7 sc in a magic ring, join. (7)
    attach:
      {
        to: Shell,
        by: face,
        at: [{ round: 6, side: front }, { round: 6, side: sides }, { round: 12, side: sides, apart: 8 }],
      }
    shape: flat
  - name: Leg
    rows: |
      Rnd 1: With B, 5 sc in a magic ring (5)
      Rnds 2-4: sc in each st around (5)
    attach:
      {
        to: Shell,
        at: [{ round: 16, side: sides, offset: 6 }, { round: 16, side: sides }, { round: 16, side: sides, offset: -6 }],
      }
    direction: [1, -0.6, 0]
view: { azimuth: 30, elevation: 28, background: sage }
