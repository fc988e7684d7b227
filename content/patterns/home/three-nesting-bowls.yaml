title: Three Nesting Bowls
description: Three firm little bowls with contrasting rims, for keys, rings and stitch markers. Each has its own texture or stripe, and they stack inside one another when empty.
difficulty: beginner
access: pro
published: 2026-08-03
yarn: { weight: 5, fiber: cotton cord }
hookMm: 5
colors: { A: denim, B: ochre, C: coral, D: cream }
notes:
  - An inc is 2 sc in the same stitch. The back loop is the half of a stitch's top V that is further from you.
  - Keep the slip stitches of the last round loose, or the rim will pull in.
  - To make a magic ring, wrap the yarn around two fingers, pull a loop up through the circle and work the first stitches over both the circle and the tail. Pull the tail to close the hole.
pieces:
  - name: Large bowl
    rows: |
      Rnd 1: With A, 7 sc in a magic ring (7)
      Rnd 2: inc x 7 (14)
      Rnd 3: [sc, inc] x 7 (21)
      Rnd 4: [sc, inc, sc] x 7 (28)
      Rnd 5: [sc 3, inc] x 7 (35)
      Rnd 6: [sc 2, inc, sc 2] x 7 (42)
      Rnd 7: [sc 5, inc] x 7 (49)
      Rnd 8: [sc 3, inc, sc 3] x 7 (56)
      Rnds 9-16: sc in back loop only of each st around (56)
      Rnd 17: With D, sc in each st around (56)
      Rnd 18: sl st in each st around (56)
    shape: firm
  - name: Medium bowl
    rows: |
      Rnd 1: With B, 7 sc in a magic ring (7)
      Rnd 2: inc x 7 (14)
      Rnd 3: [sc, inc] x 7 (21)
      Rnd 4: [sc, inc, sc] x 7 (28)
      Rnd 5: [sc 3, inc] x 7 (35)
      Rnd 6: [sc 2, inc, sc 2] x 7 (42)
      Rnds 7-9: sc in each st around (42)
      Rnd 10: With D, sc in each st around (42)
      Rnds 11-12: With B, sc in each st around (42)
      Rnd 13: With D, sc in each st around (42)
      Rnd 14: sl st in each st around (42)
    shape: firm
    separate: 1
  - name: Small bowl
    rows: |
      Rnd 1: With C, 7 sc in a magic ring (7)
      Rnd 2: inc x 7 (14)
      Rnd 3: [sc, inc] x 7 (21)
      Rnd 4: [sc, inc, sc] x 7 (28)
      Rnds 5-7: hdc in each st around (28)
      Rnd 8: With D, sc in each st around (28)
      Rnd 9: sl st in each st around (28)
    shape: firm
    separate: 1
view: { elevation: 38, azimuth: 40, background: stone }
