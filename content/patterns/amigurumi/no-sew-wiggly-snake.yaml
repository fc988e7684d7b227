title: No-Sew Wiggly Snake
description: A striped snake worked in one piece from nose to tail. Increasing on one side while decreasing on the other makes the body wind from side to side by itself.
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
  - Put the eyes either side of the middle of the round, opposite your stitch marker, so that the body winds from side to side.
  - Safety eyes are small parts. For a child under three, embroider the eyes instead.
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
      Rnd 12: sc 3, inc x 3, sc 4, dec x 3, sc 2 (18)
      Rnd 13: sc 2, inc x 3, sc 5, dec x 3, sc 2 (18)
      Rnd 14: With B, sc 3, inc x 3, sc 4, dec x 3, sc 2 (18)
      Rnd 15: sc 2, inc x 3, sc 5, dec x 3, sc 2 (18)
      Rnds 16-18: With A, sc in each st around (18)
      Rnd 19: sc 2, dec x 3, sc 4, inc x 3, sc 3 (18)
      Rnd 20: With B, sc 2, dec x 3, sc 5, inc x 3, sc 2 (18)
      Rnd 21: sc 2, dec x 3, sc 4, inc x 3, sc 3 (18)
      Rnd 22: With A, sc 2, dec x 3, sc 5, inc x 3, sc 2 (18)
      Rnd 23: sc 2, dec x 3, sc 4, inc x 3, sc 3 (18)
      Rnd 24: sc 2, dec x 3, sc 5, inc x 3, sc 2 (18)
      Rnd 25: sc 2, dec x 3, sc 4, inc x 3, sc 3 (18)
      Rnds 26-27: With B, sc in each st around (18)
      Rnd 28: With A, sc in each st around (18)
      Rnd 29: sc 3, inc x 3, sc 4, dec x 3, sc 2 (18)
      Rnd 30: sc 2, inc x 3, sc 5, dec x 3, sc 2 (18)
      Rnd 31: sc 3, inc x 3, sc 4, dec x 3, sc 2 (18)
      Rnd 32: With B, sc 2, inc x 3, sc 5, dec x 3, sc 2 (18)
      Rnd 33: sc 3, inc x 3, sc 4, dec x 3, sc 2 (18)
      Rnd 34: With A, [sc 2, dec, sc 2] x 3 (15)
      Rnd 35: sc in each st around (15)
      Rnd 36: [sc 3, dec] x 3 (12)
      Rnd 37: sc, dec x 2, sc 3, inc x 2, sc 2 (12)
      Rnd 38: With B, sc 2, dec x 2, sc 3, inc x 2, sc (12)
      Rnd 39: sc, dec x 2, sc 3, inc x 2, sc 2 (12)
      Rnd 40: With A, [sc 2, dec, sc 2] x 2 (10)
      Rnd 41: sc in each st around (10)
      Rnd 42: sc 3, dec, sc 3, dec (8)
      Rnd 43: sc in each st around (8)
      Rnd 44: With B, sc 2, dec, sc 2, dec (6)
      Rnd 45: sc in each st around (6)
      Rnd 46: sc, dec, sc, dec (4)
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
view: { background: peach, azimuth: 28, elevation: 42 }
