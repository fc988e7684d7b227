title: Dapple the Resting Fawn
description: A fawn lying with her legs folded and her head turned to watch you. Large lined ears and a scatter of embroidered spots give her away.
difficulty: intermediate
access: pro
published: 2026-05-11
yarn: { weight: 2, fiber: merino wool }
hookMm: 2.5
colors: { A: caramel, B: cream, C: chocolate }
notes:
  - Change colour in the last yarn over of the stitch before the new colour, and carry the unused yarn loosely inside.
pieces:
  - name: Body
    rows: |
      The body is worked from the chest to the rump.
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 9, inc] x 3 (33)
      Rnd 7: [sc 5, inc, sc 5] x 3 (36)
      Rnds 8-13: sc in each st around (36)
      Rnd 14: [sc 11, inc] x 3 (39)
      Rnd 15: [sc 6, inc, sc 6] x 3 (42)
      Rnds 16-20: sc in each st around (42)
      Rnd 21: [sc 2, dec, sc 2] x 7 (35)
      Rnd 22: [sc 3, dec] x 7 (28)
      Rnd 23: [sc 2, dec] x 7 (21)
      Rnd 24: [sc, dec] x 7 (14)
      Rnd 25: dec x 7 (7)
    direction: front
    details:
      - {
          kind: embroidery,
          shape: oval,
          name: spots,
          size: 1.2,
          color: B,
          at: { round: [11, 21], side: top, scatter: 14 },
        }
  - name: Neck
    rows: |
      With A, ch 18, join with sl st to form a ring.
      Rnd 1: sc in each ch around (18)
      Rnd 2: sc 6 in A, sc 6 in B, sc 6 in A (18)
      Rnd 3: With A, dec, sc 4; with B, sc 5; with A, sc 2, dec, sc, dec (15)
      Rnds 4-6: sc 5 in A, sc 5 in B, sc 5 in A (15)
    attach:
      { to: Body, at: { round: [3, 8], side: top }, by: start, sink: 0.5, note: The cream stripe goes at the front. }
    shape: stuffed
    direction: [0, 1, 0.25]
  - name: Head
    rows: |
      The head is worked from the nose, with the increases of Rnds 5 and 6 on top.
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc 3, inc] x 3 (15)
      Rnd 4: With A, [sc 2, inc, sc 2] x 3 (18)
      Rnd 5: sc 2, [sc, inc] x 6, sc 4 (24)
      Rnd 6: sc 5, [sc, inc] x 6, sc 7 (30)
      Rnd 7: [sc 2, inc, sc 2] x 6 (36)
      Rnd 8: [sc 11, inc] x 3 (39)
      Rnds 9-13: sc in each st around (39)
      Rnd 14: [sc 11, dec] x 3 (36)
      Rnd 15: [sc 2, dec, sc 2] x 6 (30)
      Rnd 16: [sc 3, dec] x 6 (24)
      Rnd 17: [sc 2, dec] x 6 (18)
      Rnd 18: [sc, dec] x 6 (12)
      Rnd 19: dec x 6 (6)
    attach: { to: Neck, by: side, ownRound: 11 }
    direction: [0.8, -0.15, 0.8]
    details:
      - { kind: safetyEyes, sizeMm: 8, at: { round: 7, side: top, apart: 11 } }
      - { kind: embroidery, shape: nose, size: 2, at: { landmark: start, rise: 0.4 } }
  - name: Ear
    rows: |
      Rnd 1: With A, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnd 3: [sc, inc] x 3 (9)
      Rnd 4: With A, sc, inc, sc 2; with B, inc; with A, sc 2, inc, sc (12)
      Rnd 5: With A, sc, inc, sc 3; with B, inc, sc; with A, sc 2, inc, sc 2 (15)
      Rnds 6-8: sc 5 in A, sc 5 in B, sc 5 in A (15)
      Rnd 9: With A, sc, dec, sc 3; with B, dec, sc; with A, sc 2, dec, sc 2 (12)
      Rnd 10: With A, [sc, dec] x 4 (8)
    attach: { to: Head, at: { round: [11, 13], side: top, apart: 12 }, note: The cream side faces the nose. }
    shape: flattened
    cup: 0.6
    facing: [0.7, 0, 0.7]
  - name: Front leg
    rows: |
      Rnd 1: With C, 4 sc in a magic ring (4)
      Rnd 2: inc x 4 (8)
      Rnd 3: sc in each st around (8)
      Rnds 4-11: With A, sc in each st around (8)
    attach: { to: Body, at: { round: [5, 8], side: bottom, apart: 9 } }
    direction: [0.15, -0.12, 1]
    bend: { degrees: 50, toward: left }
  - name: Back leg
    rows: |
      This piece is narrow, so stuff it a little at a time as you go.
      Rnd 1: With C, 4 sc in a magic ring (4)
      Rnd 2: inc x 4 (8)
      Rnd 3: sc in each st around (8)
      Rnds 4-7: With A, sc in each st around (8)
      Rnd 8: [sc, inc] x 4 (12)
      Rnd 9: [sc 2, inc] x 4 (16)
      Rnd 10: [sc 3, inc] x 4 (20)
      Rnds 11-12: sc in each st around (20)
      Rnd 13: [sc 2, dec] x 5 (15)
      Rnd 14: [sc, dec] x 5 (10)
      Rnd 15: dec x 5 (5)
    attach: { to: Body, at: { round: [16, 20], side: bottom, apart: 16 }, by: side, ownRound: 11, sink: 0.8 }
    direction: [0.2, -0.25, 1]
  - name: Tail
    rows: |
      Rnd 1: With B, 4 sc in a magic ring (4)
      Rnd 2: inc x 4 (8)
      Rnd 3: With A, [sc 3, inc] x 2 (10)
      Rnd 4: sc in each st around (10)
      Rnd 5: [sc 3, dec] x 2 (8)
    attach: { to: Body, at: { round: [21, 23], side: top } }
    direction: [0, 1, -0.8]
view: { background: sage, azimuth: 62, elevation: 14 }
