title: Mole in a Molehill
description: A short-sighted mole who has just popped up out of a heap of earth. Mole and hill are one piece, with a pink nose and two digging paws sewn on.
difficulty: beginner
access: pro
published: 2026-04-20
yarn: { weight: 4, fiber: acrylic }
hookMm: 3.5
colors: { A: slate, B: toffee, C: pink, D: green }
notes:
  - The number in brackets at the end of a round is how many stitches you should have. Inc means 2 sc in one stitch, and dec joins the next two stitches into one. Repeat whatever is in square brackets the number of times shown.
  - If a magic ring is new to you, ch 2 instead and work all of Rnd 1 into the first chain.
  - To start a new colour, use it for the last yarn over of the round before.
pieces:
  - name: Body
    rows: |
      Start at the top of the head.
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnds 6-8: sc in each st around (30)
      Rnd 9: [sc 9, inc] x 3 (33)
      Rnds 10-12: sc in each st around (33)
      Rnd 13: [sc 5, inc, sc 5] x 3 (36)
      Rnds 14-17: sc in each st around (36)
      The molehill begins here.
      Rnd 18: With B, [sc 5, inc] x 6 (42)
      Rnd 19: [sc 3, inc, sc 3] x 6 (48)
      Rnd 20: sc in each st around (48)
      Rnd 21: [sc 7, inc] x 6 (54)
      Rnd 22: sc in each st around (54)
      Rnd 23: [sc 4, inc, sc 4] x 6 (60)
      Rnd 24: [sc 9, inc] x 6 (66)
      Rnd 25: sc in each st around (66)
      Work the next round into only the loop that is further from you. It turns the corner for the flat base.
      Rnd 26: Working in back loops only, [sc 9, dec] x 6 (60)
      Rnd 27: [sc 2, dec, sc 2] x 10 (50)
      Rnd 28: [sc 3, dec] x 10 (40)
      Rnd 29: [sc 2, dec] x 10 (30)
      Rnd 30: [sc, dec] x 10 (20)
      Rnd 31: dec x 10 (10)
      Rnd 32: dec x 5 (5)
    details:
      - { kind: embroidery, shape: happyEye, size: 1.8, color: C, at: { round: 7, apart: 7 } }
      - { kind: tuft, name: grass, color: D, lengthCm: 2, at: { round: 23, around: 5, offset: 6 }, direction: up }
  - name: Nose
    rows: |
      Rnd 1: With C, 5 sc in a magic ring (5)
      Rnd 2: inc x 3, sc 2 (8)
      Rnd 3: With A, [sc 3, inc] x 2 (10)
      Rnd 4: [sc 2, inc, sc 2] x 2 (12)
    attach: { to: Body, at: { round: [8, 11], side: front }, sink: -0.3 }
    direction: [0, 0.2, 1]
  - name: Paw
    rows: |
      Rnd 1: With C, 7 sc in a magic ring (7)
      Rnd 2: inc x 7 (14)
      Rnds 3-4: sc in each st around (14)
      Rnd 5: [sc, dec] x 4, sc 2 (10)
      Rnds 6-7: With A, sc in each st around (10)
    attach: { to: Body, at: { round: [12, 14], side: front, apart: 12 } }
    shape: flattened
    direction: [0.35, -0.35, 1]
    facing: [0, 1, 0.5]
    details:
      - { kind: embroidery, shape: toes, size: 1.8, at: { round: 2, side: top } }
view: { background: butter, azimuth: 20, elevation: 18 }
