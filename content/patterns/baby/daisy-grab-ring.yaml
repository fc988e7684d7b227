title: Daisy Petal Grab Ring
description: A golden ring with eight padded petals around it, so that there is something to hold whichever way it lands. The petals alternate between smooth and ridged for fingers and gums to explore.
difficulty: easy
access: pro
published: 2026-04-13
yarn: { weight: 3, fiber: organic cotton }
hookMm: 2.75
colors: { A: sunflower, B: white, C: pink }
pieces:
  - name: Ring
    rows: |
      With A, ch 32, join with sl st to form a ring.
      Rnd 1: sc in each ch around (32)
      Rnd 2: sc in each st around (32)
      Rnd 3: [sc 3, inc] x 8 (40)
      Rnd 4: [sc 2, inc, sc 2] x 8 (48)
      Rnd 5: [sc 5, inc] x 8 (56)
      Rnds 6-9: sc in each st around (56)
      Rnd 10: [sc 5, dec] x 8 (48)
      Rnd 11: [sc 2, dec, sc 2] x 8 (40)
      Rnd 12: [sc 3, dec] x 8 (32)
    shape: ring
    direction: front
  - name: Smooth petal
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnds 4-8: sc in each st around (18)
      Rnd 9: [sc 7, dec] x 2 (16)
      Rnd 10: [sc 2, dec] x 4 (12)
    shape: stuffed
    depth: 0.45
    attach: { to: Ring, at: { round: 7, around: 4 } }
  - name: Ridged petal
    rows: |
      Rnd 1: With C, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnds 4-5: sc in each st around (18)
      Rnds 6-8: sc in back loop only of each st around (18)
      Rnd 9: Working in back loops only, [sc 7, dec] x 2 (16)
      Rnd 10: [sc 2, dec] x 4 (12)
    shape: stuffed
    depth: 0.45
    attach:
      {
        to: Ring,
        at: { round: 7, around: 4, offset: 7 },
        note: 'Sew each on by its open end, halfway between two smooth petals.',
      }
finishing:
  - Go over every seam a second time and bury the ends deep inside. Check the toy before each use, and keep it out of the cot.
view: { azimuth: 14, background: sky }
