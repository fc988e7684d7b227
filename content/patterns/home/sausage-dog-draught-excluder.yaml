title: Sausage Dog Draught Excluder
description: A very long dachshund who lies along the foot of a door, dressed as a hot dog. A zigzag of mustard is worked into his back, and half a bun is sewn to each side.
difficulty: intermediate
access: pro
week: 9
yarn: { weight: 6, fiber: acrylic }
hookMm: 7
colors: { A: rust, B: chocolate, C: sunflower, D: sand }
notes:
  - For extra weight, fill a leg cut from old tights with clean gravel, knot it and bury it in the stuffing of the body. This is a furnishing, not a toy.
  - Spiral rounds drift a little to one side. If the markings stop lining up, work one extra sc and count the round from there.
pieces:
  - name: Body
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc, inc, sc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 2, inc, sc 2] x 6 (36)
      Rnds 7-14: sc in each st around (36)
      The zigzag runs along the top of the back. Carry C loosely inside, and change colour in the last yarn over of the stitch before.
      Rnd 15: sc 17 in A, sc 2 in C, sc 17 in A (36)
      Rnd 16: sc 18 in A, sc 2 in C, sc 16 in A (36)
      Rnd 17: sc 19 in A, sc 2 in C, sc 15 in A (36)
      Rnd 18: sc 20 in A, sc 2 in C, sc 14 in A (36)
      Rnd 19: sc 19 in A, sc 2 in C, sc 15 in A (36)
      Rnd 20: sc 18 in A, sc 2 in C, sc 16 in A (36)
      Rnd 21: sc 17 in A, sc 2 in C, sc 17 in A (36)
      Rnd 22: sc 16 in A, sc 2 in C, sc 18 in A (36)
      Rnd 23: sc 15 in A, sc 2 in C, sc 19 in A (36)
      Rnd 24: sc 14 in A, sc 2 in C, sc 20 in A (36)
      Rnd 25: sc 15 in A, sc 2 in C, sc 19 in A (36)
      Rnd 26: sc 16 in A, sc 2 in C, sc 18 in A (36)
      Rnds 27-62: Repeat Rnds 15-26. (36)
      Rnds 63-72: With A, sc in each st around (36)
      Rnd 73: [sc 4, dec] x 6 (30)
      Rnd 74: [sc 3, dec] x 6 (24)
      Rnd 75: [sc 2, dec] x 6 (18)
      Rnd 76: [sc, dec] x 6 (12)
      Rnd 77: dec x 6 (6)
    shape: stuffed
    direction: front
  - name: Head
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: [sc, inc] x 3 (9)
      Rnd 3: With A, [sc 2, inc] x 3 (12)
      Rnd 4: [sc 2, inc] x 4 (16)
      Rnds 5-6: sc in each st around (16)
      Rnd 7: [sc 3, inc] x 4 (20)
      Rnd 8: sc in each st around (20)
      Rnd 9: [sc 4, inc] x 4 (24)
      Rnd 10: [sc 3, inc] x 6 (30)
      Rnd 11: [sc 4, inc] x 6 (36)
      Rnds 12-17: sc in each st around (36)
      Rnd 18: [sc 4, dec] x 6 (30)
      Rnd 19: [sc 3, dec] x 6 (24)
      Rnd 20: [sc, dec] x 8 (16)
      Rnd 21: dec x 8 (8)
    shape: stuffed
    direction: [0.35, 0, 1]
    attach: { to: Body, by: side, ownRound: 16, at: { round: [6, 10], side: top } }
    details:
      - { kind: safetyEyes, sizeMm: 18, at: { round: 10, side: top, apart: 8 } }
  - name: Ear
    rows: |
      Rnd 1: With B, 7 sc in a magic ring (7)
      Rnd 2: inc x 7 (14)
      Rnds 3-7: sc in each st around (14)
      Rnd 8: [sc 5, dec] x 2 (12)
      Rnd 9: [sc 4, dec] x 2 (10)
      Rnds 10-12: sc in each st around (10)
    shape: flattened
    attach: { to: Head, at: { round: 15, side: top, apart: 13 } }
    direction: [0.42, -1, 0]
    facing: right
  - name: Bun half
    rows: |
      Rnd 1: With D, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc, inc, sc] x 6 (24)
      Rnds 5-47: sc in each st around (24)
      Rnd 48: [sc 2, dec] x 6 (18)
      Rnd 49: [sc, dec] x 6 (12)
      Rnd 50: dec x 6 (6)
    shape: stuffed
    depth: 0.55
    attach: { to: Body, by: side, at: { round: [16, 62], side: sides }, note: Sew each on along its whole length. }
    direction: front
    facing: right
  - name: Leg
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnds 3-7: sc in each st around (12)
    shape: stuffed
    attach:
      {
        to: Body,
        at: [{ round: [9, 12], side: bottom, apart: 12 }, { round: [66, 69], side: bottom, apart: 12 }],
        note: 'Splay the legs outwards, so that the belly rests on the floor.',
      }
    direction: [1, -0.25, 0.6]
  - name: Tail
    rows: |
      Rnd 1: With B, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnds 3-5: sc in each st around (6)
      Rnd 6: With A, [sc 2, inc] x 2 (8)
      Rnds 7-12: sc in each st around (8)
    shape: stuffed
    attach: { to: Body, at: { round: 74, side: top } }
    bend: { degrees: 50, toward: up }
view: { azimuth: 36, elevation: 26, zoom: 1.05, background: sky }
