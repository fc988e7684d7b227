title: Flora the Flamingo
description: A leggy flamingo with a curving neck, a black-tipped bill and one knee tucked up. Her legs are soft, so she hangs from a loop or sits on the edge of a shelf.
difficulty: intermediate
access: pro
published: 2026-07-20
yarn: { weight: 3, fiber: cotton }
hookMm: 3
colors: { A: pink, B: raspberry, C: black, D: cream }
pieces:
  - name: Body
    rows: |
      The body is worked from the breast to the tail.
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 2, inc, sc 2] x 6 (36)
      Rnd 7: [sc 5, inc] x 6 (42)
      Rnds 8-14: sc in each st around (42)
      Rnd 15: [sc 5, dec] x 6 (36)
      Rnd 16: [sc 7, dec] x 4 (32)
      Rnd 17: [sc 3, dec, sc 3] x 4 (28)
      Rnd 18: [sc 5, dec] x 4 (24)
      Rnd 19: [sc 2, dec, sc 2] x 4 (20)
      Rnd 20: [sc 3, dec] x 4 (16)
      Rnd 21: [sc 2, dec] x 4 (12)
      Rnd 22: [sc, dec] x 4 (8)
      Rnd 23: dec x 4 (4)
    direction: front
    details:
      - { kind: loop, name: hanger, color: A, lengthCm: 4, at: { round: 11, side: top } }
  - name: Neck
    rows: |
      With A, ch 14, join with sl st to form a ring.
      Rnd 1: sc in each ch around (14)
      Rnd 2: [sc 5, dec] x 2 (12)
      Rnds 3-4: sc in each st around (12)
      Rnd 5: [sc 2, dec, sc 2] x 2 (10)
      Rnds 6-14: sc in each st around (10)
    attach: { to: Body, at: { round: [3, 5], side: top }, by: start, sink: 0.5 }
    shape: stuffed
    direction: [0, 0.75, 1]
    bend: { degrees: 75, toward: [0, 1, -1] }
  - name: Head
    rows: |
      The head is worked from the face to the back.
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 7, inc] x 3 (27)
      Rnds 6-9: sc in each st around (27)
      Rnd 10: [sc 7, dec] x 3 (24)
      Rnd 11: [sc 2, dec] x 6 (18)
      Rnd 12: [sc, dec] x 6 (12)
      Rnd 13: dec x 6 (6)
    attach: { to: Neck, by: side, ownRound: 8 }
    direction: [0.2, -0.1, 1]
    details:
      - { kind: safetyEyes, sizeMm: 7, at: { round: 5, side: top, apart: 10 } }
  - name: Bill
    rows: |
      Rnd 1: With C, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnd 3: [sc 2, inc] x 2 (8)
      Rnd 4: sc in each st around (8)
      Rnd 5: With D, [sc 3, inc] x 2 (10)
      Rnds 6-8: sc in each st around (10)
      Rnd 9: [sc 2, inc, sc 2] x 2 (12)
    attach: { to: Head, at: start }
    bend: { degrees: 70, toward: down }
  - name: Wing
    rows: |
      Rnd 1: With B, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnd 3: [sc, inc] x 3 (9)
      Rnd 4: [sc 2, inc] x 3 (12)
      Rnd 5: [sc 3, inc] x 3 (15)
      Rnd 6: [sc 2, inc, sc 2] x 3 (18)
      Rnds 7-9: sc in each st around (18)
      Rnd 10: [sc, dec] x 6 (12)
      Rnd 11: dec x 6 (6)
    attach: { to: Body, at: { round: [9, 14], side: sides }, by: side, sink: -0.3 }
    shape: flattened
    direction: [0.1, 0.2, -1]
    facing: right
  - name: Straight leg
    rows: |
      Rnd 1: With B, 5 sc in a magic ring (5)
      Rnd 2: inc x 5 (10)
      Rnd 3: dec x 5 (5)
      Rnds 4-8: sc in each st around (5)
      Rnd 9: sc, inc, sc, inc, sc (7)
      Rnd 10: sc, dec, sc, dec, sc (5)
      Rnds 11-16: sc in each st around (5)
    attach: { to: Body, at: { round: [10, 11], side: bottom, offset: -2 } }
    direction: down
    shape: firm
  - name: Tucked leg
    rows: |
      Rnd 1: With B, 5 sc in a magic ring (5)
      Rnd 2: inc x 5 (10)
      Rnd 3: dec x 5 (5)
      Rnds 4-8: sc in each st around (5)
      Rnd 9: sc, inc, sc, inc, sc (7)
      Rnd 10: sc, dec, sc, dec, sc (5)
      Rnds 11-15: sc in each st around (5)
    attach: { to: Body, at: { round: [12, 13], side: bottom, offset: 2 } }
    direction: [0, -0.35, -1]
    shape: firm
    bend: { degrees: 140, toward: [0, -1, 0.35] }
view: { background: sky, azimuth: 68, elevation: 6 }
