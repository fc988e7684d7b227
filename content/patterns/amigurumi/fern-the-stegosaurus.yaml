title: Fern the Stegosaurus
description: A sturdy little dinosaur who stands on four stumpy legs, with a line of sunny plates down her back. Her tail curls upwards and her flanks are dotted with embroidered spots.
difficulty: intermediate
access: pro
published: 2026-10-12
yarn: { weight: 3, fiber: cotton }
hookMm: 3
colors: { A: sage, B: mustard, C: cream }
pieces:
  - name: Body
    rows: |
      The body is worked from the chest to the rump.
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 4, inc] x 6 (36)
      Rnd 7: sc in each st around (36)
      Rnd 8: [sc 5, inc] x 6 (42)
      Rnd 9: sc in each st around (42)
      Rnd 10: [sc 6, inc] x 6 (48)
      Rnds 11-18: sc in each st around (48)
      Rnd 19: [sc 6, dec] x 6 (42)
      Rnd 20: sc in each st around (42)
      Rnd 21: [sc 5, dec] x 6 (36)
      Rnd 22: [sc 4, dec] x 6 (30)
      Rnd 23: [sc 3, dec] x 6 (24)
    direction: front
    details:
      - kind: embroidery
        name: spots
        shape: oval
        size: 1.3
        color: C
        at:
          [
            { round: [14, 15], side: top, apart: 13 },
            { round: 11, side: top, apart: 18 },
            { round: 18, side: top, apart: 18 },
          ]
  - name: Head
    rows: |
      The head is worked from the snout to the back.
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 7, inc] x 3 (27)
      Rnd 6: sc in each st around (27)
      Rnd 7: sc 8, [inc, sc] x 6, sc 7 (33)
      Rnd 8: sc 12, [inc, sc 3] x 3, sc 9 (36)
      Rnds 9-13: sc in each st around (36)
      Rnd 14: [sc 4, dec] x 6 (30)
      Rnd 15: [sc 3, dec] x 6 (24)
      Rnd 16: [sc 2, dec] x 6 (18)
      Rnd 17: [sc, dec] x 6 (12)
      Rnd 18: dec x 6 (6)
    attach: { to: Body, at: { round: [2, 5], side: top }, by: side, sink: 1 }
    direction: [0.45, -0.1, 1]
    details:
      - { kind: safetyEyes, sizeMm: 8, at: { round: 7, side: top, apart: 11 } }
      - { kind: blush, at: { round: 8, side: top, apart: 18 } }
      - { kind: embroidery, shape: smile, size: 4, at: { landmark: start, rise: -0.7 } }
  - name: Tail
    rows: |
      Rnd 1: With A, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnd 3: sc in each st around (6)
      Rnd 4: [sc, inc] x 3 (9)
      Rnd 5: sc in each st around (9)
      Rnd 6: [sc 2, inc] x 3 (12)
      Rnd 7: sc in each st around (12)
      Rnd 8: [sc 3, inc] x 3 (15)
      Rnd 9: sc in each st around (15)
      Rnd 10: [sc 4, inc] x 3 (18)
      Rnd 11: [sc 5, inc] x 3 (21)
      Rnd 12: [sc 6, inc] x 3 (24)
    attach: { to: Body }
    bend: { degrees: 65, toward: up }
  - name: Leg
    rows: |
      Rnd 1: With C, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc 3, inc] x 3 (15)
      Rnd 4: sc in back loop only of each st around (15)
      Rnds 5-9: With A, sc in each st around (15)
    attach:
      to: Body
      at: [{ round: [7, 11], side: bottom, apart: 11 }, { round: [16, 20], side: bottom, apart: 11 }]
      note: Check that she stands level before you fasten the yarn.
    direction: down
  - name: Large plate
    rows: |
      Rnd 1: With B, 4 sc in a magic ring (4)
      Rnd 2: inc x 4 (8)
      Rnd 3: [sc, inc] x 4 (12)
      Rnds 4-5: sc in each st around (12)
    shape: flattened
    attach:
      {
        to: Body,
        at: [{ round: [8, 11], side: top }, { round: [13, 16], side: top }, { round: [18, 21], side: top }],
        sink: -0.6,
      }
    facing: right
  - name: Small plate
    rows: |
      Rnd 1: With B, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnd 3: [sc 2, inc] x 2 (8)
    shape: flattened
    attach: { to: Tail, at: { round: [9, 11], side: top }, sink: -0.5 }
    facing: right
view: { azimuth: 52, background: peach }
