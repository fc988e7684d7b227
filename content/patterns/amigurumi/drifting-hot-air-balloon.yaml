title: Drifting Hot-Air Balloon
description: A hanging balloon with twelve striped panels and a woven basket on four ropes. The stripes widen and narrow with the shaping, all in one piece.
difficulty: intermediate
access: pro
published: 2026-09-07
yarn: { weight: 2, fiber: cotton }
hookMm: 2.5
colors: { A: coral, B: cream, C: teal, D: toffee }
notes:
  - Change colour in the last yarn over of the stitch before, and crochet over the colour that is resting. Stripes worked in a spiral lean a little, which is normal.
  - Hang it well out of reach of small children.
pieces:
  - name: Balloon
    rows: |
      Rnd 1: With C, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [inc in A, inc in B] x 6 (24)
      Rnd 4: [sc in A, inc in A, sc in B, inc in B] x 6 (36)
      Rnd 5: [sc 3 in A, sc 3 in B] x 6 (36)
      Rnd 6: [sc 2 in A, inc in A, sc 2 in B, inc in B] x 6 (48)
      Rnds 7-8: [sc 4 in A, sc 4 in B] x 6 (48)
      Rnd 9: [sc 3 in A, inc in A, sc 3 in B, inc in B] x 6 (60)
      Rnds 10-17: [sc 5 in A, sc 5 in B] x 6 (60)
      Rnds 18-19: With C, sc in each st around (60)
      Rnd 20: [sc 3 in A, dec in A, sc 3 in B, dec in B] x 6 (48)
      Rnds 21-22: [sc 4 in A, sc 4 in B] x 6 (48)
      Rnd 23: [sc 2 in A, dec in A, sc 2 in B, dec in B] x 6 (36)
      Rnds 24-25: [sc 3 in A, sc 3 in B] x 6 (36)
      Rnd 26: [sc in A, dec in A, sc in B, dec in B] x 6 (24)
      Rnd 27: [sc 2 in A, sc 2 in B] x 6 (24)
      Rnds 28-29: With C, sc in each st around (24)
      Rnd 30: Working in back loops only, [sc, dec] x 8 (16)
      Rnd 31: dec x 8 (8)
    details:
      - { kind: loop, name: hanger, color: C, lengthCm: 4, at: start }
      - {
          kind: cord,
          name: ropes,
          color: D,
          lengthCm: 2.5,
          at: { round: 29, around: 4, offset: 3 },
          direction: down,
          note: 'Stitch the lower ends to the rim of the basket, 6 stitches apart, and check that it hangs level.',
        }
  - name: Basket
    rows: |
      The basket hangs below the balloon on four ropes, which are added at the end.
      Rnd 1: With D, 8 sc in a magic ring (8)
      Rnd 2: inc x 8 (16)
      Rnd 3: [sc, inc] x 8 (24)
      Rnd 4: sc in back loop only of each st around (24)
      Rnds 5-6: [FPsc 2, sc 2] x 6 (24)
      Rnds 7-8: [sc 2, FPsc 2] x 6 (24)
      Rnd 9: With C, sc in each st around (24)
    attach: { to: Balloon, at: end, sink: -5.2, by: end, worked: true }
    shape: firm
    direction: down
view: { elevation: 8, background: sky }
