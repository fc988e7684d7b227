title: Frankie the Dachshund in a Roll-Neck
description: A very long dog on very short legs, with drooping ears and a tail held high. His banded jumper is part of the body, so it never rides up.
difficulty: easy
access: pro
published: 2026-04-13
yarn: { weight: 3, fiber: wool }
hookMm: 3
colors: { A: toffee, B: chocolate, C: teal, D: cream }
notes:
  - To start a new colour, use it for the last yarn over of the round before.
pieces:
  - name: Body
    rows: |
      The body is worked from the rump to the chest.
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnds 6-10: sc in each st around (30)
      Rnd 11: With C, sc in back loop only of each st around (30)
      Rnds 12-13: sc in each st around (30)
      Rnd 14: With D, sc in each st around (30)
      Rnds 15-17: With C, sc in each st around (30)
      Rnd 18: With D, sc in each st around (30)
      Rnds 19-21: With C, sc in each st around (30)
      Rnd 22: With D, sc in each st around (30)
      Rnds 23-25: With C, sc in each st around (30)
      Rnd 26: With D, sc in each st around (30)
      Rnds 27-32: With C, sc in each st around (30)
      Rnd 33: [sc 3, dec] x 6 (24)
      Rnd 34: [sc 2, dec] x 6 (18)
      Rnd 35: [sc, dec] x 6 (12)
      Rnd 36: dec x 6 (6)
    direction: back
  - name: Neck
    rows: |
      With C, ch 18, join with sl st to form a ring.
      Rnd 1: sc in each ch around (18)
      Rnd 2: sc in each st around (18)
      Rnds 3-4: With D, sc in each st around (18)
    attach: { to: Body, at: { round: [29, 34], side: top }, by: start }
    shape: stuffed
    direction: [0, 1, 0.45]
  - name: Head
    rows: |
      The head is worked from the nose. The increases in Rnds 9 and 10 form the forehead.
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: [sc, inc] x 3 (9)
      Rnd 3: With A, [sc 2, inc] x 3 (12)
      Rnd 4: sc in each st around (12)
      Rnd 5: [sc 3, inc] x 3 (15)
      Rnds 6-7: sc in each st around (15)
      Rnd 8: [sc 2, inc, sc 2] x 3 (18)
      Rnd 9: sc 2, [sc, inc] x 6, sc 4 (24)
      Rnd 10: sc 5, [sc, inc] x 6, sc 7 (30)
      Rnd 11: [sc 2, inc, sc 2] x 6 (36)
      Rnds 12-16: sc in each st around (36)
      Rnd 17: [sc 2, dec, sc 2] x 6 (30)
      Rnd 18: [sc 3, dec] x 6 (24)
      Rnd 19: [sc 2, dec] x 6 (18)
      Rnd 20: [sc, dec] x 6 (12)
      Rnd 21: dec x 6 (6)
    attach: { to: Neck, by: side, ownRound: 14 }
    direction: [0.2, -0.1, 1]
    details:
      - { kind: safetyEyes, sizeMm: 8, at: { round: 10, side: top, apart: 9 } }
  - name: Ear
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnds 4-6: sc in each st around (18)
      Rnd 7: [sc 2, dec, sc 2] x 3 (15)
      Rnds 8-9: sc in each st around (15)
      Rnd 10: [sc 3, dec] x 3 (12)
      Rnd 11: sc in each st around (12)
      Rnd 12: [sc 2, dec] x 3 (9)
    attach: { to: Head, at: { round: [13, 16], side: top, apart: 13 }, sink: -0.8 }
    shape: flattened
    direction: [0.55, -1, 0]
    facing: right
    bend: { degrees: 35, toward: left }
  - name: Leg
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: sc in each st around (12)
      Rnd 4: sc 4, dec x 2, sc 4 (10)
      Rnds 5-7: sc in each st around (10)
    attach:
      {
        to: Body,
        at: [{ round: [6, 9], side: bottom, apart: 7 }, { round: [27, 30], side: bottom, apart: 7 }],
        note: 'Sew each on by the open end, with the toes turned to the front.',
      }
    direction: down
  - name: Tail
    rows: |
      Rnd 1: With A, 4 sc in a magic ring (4)
      Rnd 2: sc in each st around (4)
      Rnd 3: [sc, inc] x 2 (6)
      Rnds 4-6: sc in each st around (6)
      Rnd 7: [sc 2, inc] x 2 (8)
      Rnds 8-10: sc in each st around (8)
    attach: { to: Body, at: { round: [2, 4], side: top } }
    direction: [0, 0.5, -1]
    bend: { degrees: 55, toward: up }
view: { background: butter, azimuth: 58, elevation: 12 }
