title: Calm Capybara with an Orange
description: A blunt-nosed capybara who stands quite still with a small orange balanced on her head. Her squared-off muzzle comes from one round in the back loops.
difficulty: easy
access: free
published: 2026-08-31
yarn: { weight: 4, fiber: acrylic }
hookMm: 3.5
colors: { A: caramel, B: chestnut, C: orange, D: green }
notes:
  - To start a new colour, use it for the last yarn over of the round before.
pieces:
  - name: Body
    rows: |
      The body is worked from the chest and widens towards the rump.
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 2, inc, sc 2] x 6 (36)
      Rnds 7-10: sc in each st around (36)
      Rnd 11: [sc 11, inc] x 3 (39)
      Rnds 12-13: sc in each st around (39)
      Rnd 14: [sc 6, inc, sc 6] x 3 (42)
      Rnds 15-19: sc in each st around (42)
      Rnd 20: [sc 5, dec] x 6 (36)
      Rnd 21: [sc 2, dec, sc 2] x 6 (30)
      Rnd 22: [sc 3, dec] x 6 (24)
      Rnd 23: [sc 2, dec] x 6 (18)
      Rnd 24: [sc, dec] x 6 (12)
      Rnd 25: dec x 6 (6)
    direction: front
  - name: Head
    rows: |
      The head is worked from the flat end of the muzzle.
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: sc in back loop only of each st around (24)
      Rnd 6: sc in each st around (24)
      Rnd 7: With A, [sc 7, inc] x 3 (27)
      Rnds 8-9: sc in each st around (27)
      Rnd 10: [sc 4, inc, sc 4] x 3 (30)
      Rnds 11-15: sc in each st around (30)
      Rnd 16: [sc 3, dec] x 6 (24)
      Rnd 17: [sc 2, dec] x 6 (18)
      Rnd 18: [sc, dec] x 6 (12)
      Rnd 19: dec x 6 (6)
    attach: { to: Body, at: { round: [3, 7], side: top }, by: side, ownRound: 13, sink: 1.2 }
    direction: [0.15, -0.05, 1]
    details:
      - { kind: embroidery, shape: dash, name: eyes, size: 1.8, at: { round: 10, side: top, apart: 10 } }
      - { kind: embroidery, shape: noseAndMouth, size: 2.4, at: { landmark: start, rise: 1 } }
  - name: Ear
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: [sc 2, inc] x 2 (8)
      Rnd 3: sc in each st around (8)
    attach: { to: Head, at: { round: [14, 15], side: top, apart: 8 }, sink: -0.4 }
    shape: flattened
    cup: 0.5
  - name: Leg
    rows: |
      Rnd 1: With B, 5 sc in a magic ring (5)
      Rnd 2: inc x 5 (10)
      Rnds 3-4: sc in each st around (10)
      Rnd 5: With A, [sc 2, inc, sc 2] x 2 (12)
      Rnd 6: sc in each st around (12)
    attach: { to: Body, at: [{ round: [6, 8], side: bottom, apart: 7 }, { round: [17, 19], side: bottom, apart: 8 }] }
    direction: down
  - name: Orange
    rows: |
      Rnd 1: With C, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnds 4-5: sc in each st around (18)
      Rnd 6: [sc, dec] x 6 (12)
      Rnd 7: dec x 6 (6)
    attach: { to: Head, at: { round: [10, 12], side: top }, by: side }
    details:
      - { kind: loop, name: leaf, color: D, lengthCm: 2.5, at: start }
view: { background: sky, azimuth: 52, elevation: 10 }
