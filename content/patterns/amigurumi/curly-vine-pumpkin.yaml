title: Pumpkin with a Curly Vine
description: A big squashy pumpkin with a crooked stalk, a leaf and a curly vine. It starts as a plain ball, and a length of yarn pulls it into eight segments.
difficulty: beginner
access: free
published: 2026-10-05
yarn: { weight: 6, fiber: wool blend }
hookMm: 6.5
colors: { A: orange, B: toffee, C: olive }
notes:
  - The number in brackets at the end of a round is how many stitches you should have. Inc means 2 sc in one stitch, and dec joins the next two stitches into one. Repeat whatever is in square brackets the number of times shown.
  - If a magic ring is new to you, ch 2 instead and work all of Rnd 1 into the first chain.
  - Stuff the ball a little less than feels right. A soft ball takes deeper grooves.
pieces:
  - name: Pumpkin
    rows: |
      Rnd 1: With A, 8 sc in a magic ring (8)
      Rnd 2: inc x 8 (16)
      Rnd 3: [sc, inc] x 8 (24)
      Rnd 4: [sc 2, inc] x 8 (32)
      Rnd 5: [sc 3, inc] x 8 (40)
      Rnd 6: [sc 4, inc] x 8 (48)
      Rnd 7: [sc 5, inc] x 8 (56)
      Rnd 8: sc in each st around (56)
      Rnd 9: [sc 6, inc] x 8 (64)
      Rnds 10-18: sc in each st around (64)
      Rnd 19: [sc 6, dec] x 8 (56)
      Rnd 20: sc in each st around (56)
      Rnd 21: [sc 5, dec] x 8 (48)
      Rnd 22: [sc 4, dec] x 8 (40)
      Rnd 23: [sc 3, dec] x 8 (32)
      Rnd 24: [sc 2, dec] x 8 (24)
      Rnd 25: [sc, dec] x 8 (16)
      Rnd 26: dec x 8 (8)
    lobes: 8
  - name: Stalk
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: sc in back loop only of each st around (6)
      Rnds 3-4: sc in each st around (6)
      Rnd 5: [sc 2, inc] x 2 (8)
      Rnd 6: [sc, inc] x 4 (12)
    attach: { to: Pumpkin, at: start }
    bend: { degrees: 35, toward: right }
  - name: Leaf
    rows: |
      Rnd 1: With C, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnd 3: [sc, inc] x 3 (9)
      Rnd 4: [sc 2, inc] x 3 (12)
      Rnd 5: [sc 3, inc] x 3 (15)
      Rnd 6: sc in each st around (15)
      Rnd 7: [sc, dec] x 5 (10)
      Rnd 8: dec x 5 (5)
    attach: { to: Pumpkin, at: { round: 3, side: front, offset: -2 }, sink: -1 }
    shape: flattened
    direction: [-1, 0.55, 0.4]
    facing: [0, 1, 1]
  - name: Vine
    rows: |
      With C, ch 13.
      Row 1: 3 sc in 2nd ch from hook and in each ch across. (36)
    attach: { to: Pumpkin, at: { round: 3, side: right } }
    shape: coil
    direction: [1, 0.15, 0.5]
view: { elevation: 24, background: sage }
