title: Gliding Swan
description: A white swan with an arched neck and both wings lifted over her back. Post stitches ridge the wings like long feathers.
difficulty: intermediate
access: pro
week: 5
yarn: { weight: 3, fiber: cotton }
hookMm: 3
colors: { A: white, B: orange, C: black }
pieces:
  - name: Body
    rows: |
      The body is worked from the breast to the tail. The decreases from Rnd 19 go underneath.
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 2, inc, sc 2] x 6 (36)
      Rnd 7: [sc 5, inc] x 6 (42)
      Rnds 8-18: sc in each st around (42)
      Rnd 19: [dec, sc] x 3, sc 24, [sc, dec] x 3 (36)
      Rnd 20: sc in each st around (36)
      Rnd 21: [dec, sc] x 3, sc 18, [sc, dec] x 3 (30)
      Rnd 22: [dec, sc] x 3, sc 12, [sc, dec] x 3 (24)
      Rnd 23: [dec, sc] x 3, sc 6, [sc, dec] x 3 (18)
      Rnd 24: dec x 3, sc 6, dec x 3 (12)
      Rnd 25: [sc, dec] x 4 (8)
      Rnd 26: dec x 4 (4)
    direction: front
    depth: 0.8
  - name: Neck
    rows: |
      With A, ch 18, join with sl st to form a ring.
      Rnd 1: sc in each ch around (18)
      Rnd 2: sc in each st around (18)
      Rnd 3: [sc 2, dec, sc 2] x 3 (15)
      Rnds 4-5: sc in each st around (15)
      Rnd 6: [sc 3, dec] x 3 (12)
      Rnds 7-17: sc in each st around (12)
    attach: { to: Body, at: { round: [3, 6], side: top }, by: start, sink: 1 }
    shape: stuffed
    direction: [0, 1, 0.9]
    bend: { degrees: 75, toward: back }
  - name: Head
    rows: |
      The head is worked from the tip of the bill.
      Rnd 1: With B, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnds 3-4: sc in each st around (6)
      Rnd 5: [sc 2, inc] x 2 (8)
      Rnd 6: With C, [sc 3, inc] x 2 (10)
      Rnd 7: With A, [sc, inc] x 5 (15)
      Rnd 8: [sc 2, inc] x 5 (20)
      Rnd 9: [sc 2, inc, sc 2] x 4 (24)
      Rnds 10-12: sc in each st around (24)
      Rnd 13: [sc 2, dec] x 6 (18)
      Rnd 14: [sc, dec] x 6 (12)
      Rnd 15: dec x 6 (6)
    attach: { to: Neck, by: side, ownRound: 11, sink: 0.5 }
    direction: [0.1, -0.45, 1]
    details:
      - { kind: safetyEyes, sizeMm: 6, at: { round: 8, side: top, apart: 8 } }
  - name: Wing
    rows: |
      Rnd 1: With A, 4 sc in a magic ring (4)
      Rnd 2: inc x 4 (8)
      Rnd 3: [sc, inc] x 4 (12)
      Rnd 4: [sc 2, inc] x 4 (16)
      Rnd 5: [sc 3, inc] x 4 (20)
      Rnd 6: [sc 2, inc, sc 2] x 4 (24)
      Rnds 7-11: [FPdc around next st, hdc 2] x 8 (24)
      Rnd 12: [sc 2, dec] x 6 (18)
      Rnd 13: [sc, dec] x 6 (12)
      Rnd 14: dec x 6 (6)
    attach: { to: Body, at: { round: [11, 17], side: top, apart: 16 }, by: side, ownRound: 10, sink: 0.3 }
    shape: flattened
    direction: [0.1, 0.65, -1]
    facing: [1, 0.2, 0]
view: { background: sky, azimuth: 68, elevation: 10 }
