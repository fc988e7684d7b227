title: Hazel the Red Squirrel
description: An upright squirrel who clutches an acorn under a great curling tail. She has tufted ears, round haunches and a cream front.
difficulty: intermediate
access: pro
published: 2026-10-12
yarn: { weight: 3, fiber: wool }
hookMm: 3
colors: { A: rust, B: cream, C: caramel, D: chocolate }
notes:
  - Change colour in the last yarn over of the stitch before the new colour, and carry the unused yarn loosely inside.
  - Spiral rounds drift a little to one side. If the markings stop lining up, work one extra sc and count the round from there.
pieces:
  - name: Body
    rows: |
      The body is worked from the base up. The cream patch marks the front.
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 9, inc] x 3 (33)
      Rnd 7: sc in each st around (33)
      Rnds 8-12: sc 12 in A, sc 9 in B, sc 12 in A (33)
      Rnd 13: With A, dec, sc 9; with B, sc 9; with A, sc 8, dec, sc, dec (30)
      Rnd 14: sc 11 in A, sc 8 in B, sc 11 in A (30)
      Rnd 15: With A, dec, sc 8; with B, sc 9; with A, sc 6, dec, sc, dec (27)
      Rnd 16: With A, dec, sc 7; with B, sc 8; with A, sc 5, dec, sc, dec (24)
      Rnd 17: sc 8 in A, sc 8 in B, sc 8 in A (24)
      Rnd 18: With A, dec, sc, dec, sc, dec; with B, sc 8; with A, dec, sc, dec, sc, dec (18)
  - name: Head
    rows: |
      The head is worked from the nose, with the increases of Rnd 5 on top.
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: With A, [sc 3, inc] x 3 (15)
      Rnd 4: [sc 2, inc, sc 2] x 3 (18)
      Rnd 5: sc 2, [sc, inc] x 6, sc 4 (24)
      Rnd 6: [sc 3, inc] x 6 (30)
      Rnd 7: [sc 2, inc, sc 2] x 6 (36)
      Rnds 8-13: sc in each st around (36)
      Rnd 14: [sc 2, dec, sc 2] x 6 (30)
      Rnd 15: [sc 3, dec] x 6 (24)
      Rnd 16: [sc 2, dec] x 6 (18)
      Rnd 17: [sc, dec] x 6 (12)
      Rnd 18: dec x 6 (6)
    attach: { to: Body, by: side, ownRound: 10 }
    direction: [0.3, 0, 1]
    details:
      - { kind: safetyEyes, sizeMm: 8, at: { round: 6, side: top, apart: 10 } }
      - { kind: embroidery, shape: nose, size: 1.5, at: start }
  - name: Ear
    rows: |
      Rnd 1: With A, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnd 3: [sc 2, inc] x 2 (8)
      Rnd 4: [sc 3, inc] x 2 (10)
      Rnds 5-6: sc in each st around (10)
    attach: { to: Head, at: { round: [11, 12], side: top, apart: 8 } }
    shape: flattened
    cup: 0.6
    direction: [0.25, 1, 0]
    details:
      - { kind: tuft, color: A, lengthCm: 1, at: start }
  - name: Tail
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 7, inc] x 3 (27)
      Rnds 6-15: sc in each st around (27)
      Rnd 16: [sc 7, dec] x 3 (24)
      Rnds 17-19: sc in each st around (24)
      Rnd 20: [sc 3, dec, sc 3] x 3 (21)
      Rnds 21-22: sc in each st around (21)
      Rnd 23: [sc 5, dec] x 3 (18)
      Rnds 24-25: sc in each st around (18)
      Rnd 26: [sc 2, dec, sc 2] x 3 (15)
      Rnd 27: [sc 3, dec] x 3 (12)
      Rnd 28: sc in each st around (12)
    attach:
      {
        to: Body,
        at: { round: [5, 8], side: back },
        sink: -1,
        note: Catch it to the back with a few stitches so that it stands up.,
      }
    direction: [0, 1, -0.2]
    bend: { degrees: 70, toward: back }
  - name: Haunch
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: sc in each st around (18)
      Rnd 5: [sc 2, dec, sc 2] x 3 (15)
    attach: { to: Body, at: { round: [5, 10], side: sides }, sink: 1.2 }
    plural: Haunches
  - name: Foot
    rows: |
      Rnd 1: With A, 4 sc in a magic ring (4)
      Rnd 2: inc x 4 (8)
      Rnds 3-7: sc in each st around (8)
    attach: { to: Body, at: { round: [4, 5], side: front, apart: 8 } }
    direction: [0.2, -0.1, 1]
    plural: Feet
  - name: Arm
    rows: |
      Rnd 1: With A, 7 sc in a magic ring (7)
      Rnds 2-8: sc in each st around (7)
    attach: { to: Body, at: { round: [14, 15], side: front, apart: 10 } }
    direction: [0, -0.35, 1]
    bend: { degrees: 40, toward: left }
  - name: Acorn
    rows: |
      Rnd 1: With D, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc 3, inc] x 3 (15)
      Rnd 4: sc in each st around (15)
      Rnd 5: With C, working in back loops only, [sc 3, dec] x 3 (12)
      Rnds 6-8: sc in each st around (12)
      Rnd 9: [sc 2, dec] x 3 (9)
      Rnd 10: dec x 4, sc (5)
    attach:
      { to: Body, at: { round: [12, 14], side: front }, by: side, sink: -1.6, note: Stitch a paw to each side of it. }
view: { background: sage, azimuth: 52, elevation: 8 }
