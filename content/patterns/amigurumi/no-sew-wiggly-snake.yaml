title: No-Sew Wiggly Snake
description: A striped snake worked in one piece from nose to tail. The body is a plain tube, and one strand of yarn woven along its side draws it into a curl.
difficulty: beginner
access: free
published: 2026-03-02
yarn: { weight: 4, fiber: cotton }
hookMm: 3.5
colors: { A: green, B: lemon, C: red }
notes:
  - The number in brackets at the end of a round is how many stitches you should have. Inc means 2 sc in one stitch, and dec joins the next two stitches into one. Repeat whatever is in square brackets the number of times shown.
  - If a magic ring is new to you, ch 2 instead and work all of Rnd 1 into the first chain.
  - To start a new colour, use it for the last yarn over of the round before.
  - Put the eyes opposite your stitch marker, so that the colour changes run along the belly.
pieces:
  - name: Snake
    rows: |
      Start at the nose.
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnds 6-9: sc in each st around (30)
      Rnd 10: [sc 3, dec] x 6 (24)
      Rnd 11: [sc 2, dec] x 6 (18)
      Stuff the head. From here on, add a little stuffing every few rounds.
      Rnds 12-16: sc in each st around (18)
      Rnds 17-18: With B, sc in each st around (18)
      Rnds 19-23: With A, sc in each st around (18)
      Rnds 24-25: With B, sc in each st around (18)
      Rnds 26-30: With A, sc in each st around (18)
      Rnds 31-32: With B, sc in each st around (18)
      Rnds 33-37: With A, sc in each st around (18)
      Rnds 38-39: With B, sc in each st around (18)
      Rnds 40-44: With A, sc in each st around (18)
      Rnds 45-46: With B, sc in each st around (18)
      Rnd 47: With A, [sc 4, dec] x 3 (15)
      Rnds 48-50: sc in each st around (15)
      Rnds 51-52: With B, sc in each st around (15)
      Rnd 53: With A, [sc 3, dec] x 3 (12)
      Rnds 54-56: sc in each st around (12)
      Rnds 57-58: With B, sc in each st around (12)
      Rnd 59: With A, [sc 2, dec] x 3 (9)
      Rnds 60-62: sc in each st around (9)
      Rnds 63-64: With B, sc in each st around (9)
      Rnd 65: With A, [sc, dec] x 3 (6)
      Rnds 66-67: sc in each st around (6)
      Rnd 68: [sc, dec] x 2 (4)
    bend: { degrees: 290, toward: right }
    direction: front
    details:
      - { kind: safetyEyes, sizeMm: 8, at: { round: 5, side: top, apart: 7 } }
      - {
          kind: cord,
          name: tongue,
          color: C,
          lengthCm: 2,
          at: start,
          note: 'To do without a needle, join the yarn there with a slip stitch and work the chain from it.',
        }
view: { background: peach, azimuth: 100, elevation: 42 }
