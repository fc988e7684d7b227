title: No-Sew Caterpillar
description: A row of five squashy balls worked in one piece from nose to tail. The stitch count swells and shrinks to make each segment, and the feelers and feet are knotted-on tufts.
difficulty: beginner
access: free
published: 2026-03-09
yarn: { weight: 4, fiber: acrylic }
hookMm: 3.5
colors: { A: lime, B: green, C: teal, D: sunflower }
notes:
  - The number in brackets at the end of a round is how many stitches you should have. Inc means 2 sc in one stitch, and dec joins the next two stitches into one. Repeat whatever is in square brackets the number of times shown.
  - If a magic ring is new to you, ch 2 instead and work all of Rnd 1 into the first chain.
  - The narrow rounds are too tight to push stuffing through later, so fill each segment when the pattern says.
pieces:
  - name: Caterpillar
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 4, inc] x 6 (36)
      Rnds 7-10: sc in each st around (36)
      Rnd 11: [sc 4, dec] x 6 (30)
      Rnd 12: [sc 3, dec] x 6 (24)
      Rnd 13: [sc 2, dec] x 6 (18)
      Stuff the head firmly.
      Rnd 14: [sc, dec] x 6 (12)
      Rnd 15: With B, [sc, inc x 2] x 4 (20)
      Rnd 16: [sc 2, inc, sc, inc] x 4 (28)
      Rnds 17-19: sc in each st around (28)
      Rnd 20: [sc 2, dec, sc, dec] x 4 (20)
      Rnd 21: [sc, dec x 2] x 4 (12)
      Stuff this segment, and each of the next ones as it narrows.
      Rnd 22: With D, [sc, inc x 2] x 4 (20)
      Rnd 23: [sc 2, inc, sc, inc] x 4 (28)
      Rnds 24-26: sc in each st around (28)
      Rnd 27: [sc 2, dec, sc, dec] x 4 (20)
      Rnd 28: [sc, dec x 2] x 4 (12)
      Rnd 29: With C, [sc, inc] x 6 (18)
      Rnd 30: [sc 2, inc] x 6 (24)
      Rnds 31-33: sc in each st around (24)
      Rnd 34: [sc 2, dec] x 6 (18)
      Rnd 35: dec x 8, sc 2 (10)
      Rnd 36: With A, [sc, inc] x 5 (15)
      Rnd 37: [sc 2, inc] x 5 (20)
      Rnds 38-39: sc in each st around (20)
      Rnd 40: [sc 2, dec] x 5 (15)
      Rnd 41: [sc, dec] x 5 (10)
      Rnd 42: dec x 5 (5)
    direction: front
    details:
      - { kind: safetyEyes, sizeMm: 9, at: { landmark: start, apart: 5, rise: 1.2 } }
      - { kind: embroidery, shape: smile, size: 3, at: { landmark: start, rise: -1.2 } }
      - { kind: blush, at: { landmark: start, apart: 8, rise: -0.7 } }
      - { kind: tuft, name: feelers, color: C, lengthCm: 2.5, at: { round: 7, side: top, apart: 5 } }
      - {
          kind: tuft,
          name: feet,
          color: C,
          lengthCm: 1,
          at:
            [
              { round: 18, side: bottom, apart: 8 },
              { round: 25, side: bottom, apart: 8 },
              { round: 32, side: bottom, apart: 7 },
              { round: 38, side: bottom, apart: 6 },
            ],
        }
view: { azimuth: 40, elevation: 20, background: blush }
