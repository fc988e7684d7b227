title: Gumnut the Koala on a Branch
description: A drowsy koala who hugs a length of eucalyptus trunk with all four legs. His big round ears have pale centres, and two leaves sprout above him.
difficulty: intermediate
access: pro
published: 2026-02-02
yarn: { weight: 3, fiber: wool }
hookMm: 3
colors: { A: grey, B: white, C: charcoal, D: caramel, E: sage }
pieces:
  - name: Body
    rows: |
      The body is worked from the base up, and the head from the crown down.
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 2, inc, sc 2] x 6 (36)
      Rnds 7-12: sc in each st around (36)
      Rnd 13: [sc 2, dec, sc 2] x 6 (30)
      Rnds 14-16: sc in each st around (30)
      Rnd 17: [sc 3, dec] x 6 (24)
      Rnd 18: sc in each st around (24)
      Rnd 19: [sc 2, dec] x 6 (18)
  - name: Head
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 2, inc, sc 2] x 6 (36)
      Rnd 7: [sc 5, inc] x 6 (42)
      Rnds 8-10: sc in each st around (42)
      Rnd 11: [sc 9, inc x 2, sc 10] x 2 (46)
      Rnds 12-15: sc in each st around (46)
      Rnd 16: [sc 9, dec] x 4, sc 2 (42)
      Rnd 17: [sc 5, dec] x 6 (36)
      Rnd 18: [sc 2, dec, sc 2] x 6 (30)
      Rnd 19: [sc 3, dec] x 6 (24)
      Rnd 20: [sc 2, dec] x 6 (18)
    attach:
      {
        to: Body,
        note: 'First turn the head to look over one shoulder, with the cheek increases of Rnd 11 above the chest and the back.',
      }
    facing: [1, 0, 0.35]
    direction: [0, 1, -0.15]
    details:
      - { kind: embroidery, shape: sleepingEye, size: 2.2, at: { round: 12, apart: 10 } }
      - { kind: blush, at: { round: 14, apart: 13 } }
  - name: Nose
    rows: |
      Rnd 1: With C, 6 sc in a magic ring (6)
      Rnd 2: [sc, inc] x 3 (9)
      Rnd 3: [sc 2, inc] x 3 (12)
      Rnds 4-5: sc in each st around (12)
      Rnd 6: [sc, dec] x 4 (8)
    attach:
      { to: Head, at: { round: [11, 15] }, by: side, sink: 0.3, note: It stands upright in the centre of the face. }
    depth: 0.6
    facing: [1, 0, 0.35]
  - name: Ear
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: With A, [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
    attach:
      {
        to: Head,
        at: { round: [5, 10], apart: 21 },
        by: edge,
        sink: 1.8,
        note: 'Sew each on along about six stitches of its edge, so that it cups towards the face.',
      }
    shape: flat
    cup: 0.4
    facing: [1, 0, 0.35]
  - name: Trunk
    rows: |
      Rnd 1: With D, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: sc in back loop only of each st around (18)
      Rnds 5-32: sc in each st around (18)
      Rnd 33: Working in back loops only, [sc, dec] x 6 (12)
      Rnd 34: dec x 6 (6)
    attach: { to: Body, at: { round: [8, 12], side: front }, by: side, ownRound: 25, sink: -0.5 }
    direction: [0, 1, 0.28]
  - name: Arm
    rows: |
      Rnd 1: With A, 5 sc in a magic ring (5)
      Rnd 2: inc x 5 (10)
      Rnds 3-12: sc in each st around (10)
    attach: { to: Body, at: { round: [15, 17], side: sides }, sink: -0.5, note: Stitch the paws to the trunk. }
    direction: [0.25, 0, 1]
    bend: { degrees: 44, toward: left }
  - name: Leg
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnds 3-9: sc in each st around (12)
      Rnd 10: [sc 5, inc] x 2 (14)
      Rnd 11: sc in each st around (14)
    attach: { to: Body, at: { round: [6, 9], side: sides }, sink: -0.5, note: Stitch the feet to the trunk. }
    direction: [0.1, 0, 1]
    bend: { degrees: 44, toward: left }
  - name: Leaf
    rows: |
      Rnd 1: With E, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnd 3: [sc 2, inc] x 2 (8)
      Rnd 4: [sc 3, inc] x 2 (10)
      Rnds 5-6: sc in each st around (10)
      Rnd 7: [sc 3, dec] x 2 (8)
      Rnd 8: [sc 2, dec] x 2 (6)
      Rnd 9: [sc, dec] x 2 (4)
    attach: { to: Trunk, at: [{ round: 5, side: front }, { round: 10, side: front }] }
    shape: flattened
    direction: [0.2, 0.6, 1]
    facing: right
    plural: Leaves
view: { background: sky, azimuth: 72, elevation: 8 }
