title: Lagoon Sea Turtle
description: A swimming turtle with long swept-back flippers and a domed shell set with seven sandy plates. A rim is crocheted onto the edge of the shell.
difficulty: intermediate
access: pro
published: 2026-07-13
yarn: { weight: 3, fiber: cotton }
hookMm: 3
colors: { A: teal, B: pistachio, C: sand }
pieces:
  - name: Shell
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 4, inc] x 6 (36)
      Rnd 7: [sc 5, inc] x 6 (42)
      Rnd 8: sc in each st around (42)
      Rnd 9: [sc 6, inc] x 6 (48)
      Rnd 10: sc in each st around (48)
      Rnd 11: [sc 7, inc] x 6 (54)
      Rnd 12: sc in each st around (54)
      Rnd 13: [sc 8, inc] x 6 (60)
      Rnds 14-15: sc in each st around (60)
      Rnd 16: With C, working in back loops only, [sc 8, dec] x 6 (54)
      Rnd 17: [sc 7, dec] x 6 (48)
      Rnd 18: [sc 4, dec] x 8 (40)
      Rnd 19: [sc 3, dec] x 8 (32)
      Rnd 20: [sc 2, dec] x 8 (24)
      Rnd 21: [sc, dec] x 8 (16)
      Rnd 22: dec x 8 (8)
  - name: Rim
    rows: |
      Hold the shell upside down and join C to any free loop of Rnd 15.
      Rnd 1: Working in the front loops of Rnd 15, ch 1, [hdc 4, 2 hdc in next st] x 12, join. (72)
    attach: { to: Shell, at: { round: 16 }, worked: true }
  - name: Plate
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: With C, 3 sc in each st around (18)
    attach: { to: Shell, by: face, at: [{ landmark: start }, { round: 8, around: 6 }] }
    shape: flat
  - name: Head
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 9, inc] x 3 (33)
      Rnds 7-10: sc in each st around (33)
      Rnd 11: [sc 4, dec, sc 3, dec] x 3 (27)
      Rnd 12: [sc 3, dec, sc 2, dec] x 3 (21)
      Rnd 13: [sc 5, dec] x 3 (18)
      Rnds 14-16: sc in each st around (18)
    attach: { to: Shell, at: { round: [12, 15], side: front } }
    direction: [0, 0.25, 1]
    details:
      - { kind: safetyEyes, sizeMm: 8, at: { round: 5, side: top, apart: 10 } }
      - { kind: embroidery, shape: smile, size: 3.5, at: { landmark: start, rise: -0.8 } }
  - name: Front flipper
    rows: |
      Rnd 1: With B, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnd 3: [sc 2, inc] x 2 (8)
      Rnd 4: [sc 3, inc] x 2 (10)
      Rnd 5: [sc 4, inc] x 2 (12)
      Rnd 6: [sc 5, inc] x 2 (14)
      Rnd 7: [sc 6, inc] x 2 (16)
      Rnds 8-11: sc in each st around (16)
      Rnd 12: [sc 6, dec] x 2 (14)
      Rnd 13: [sc 5, dec] x 2 (12)
      Rnd 14: [sc 4, dec] x 2 (10)
    attach: { to: Shell, at: { round: 15, side: front, apart: 18 } }
    shape: flattened
    direction: [1, -0.1, 0.8]
    facing: up
    bend: { degrees: 65, toward: back }
  - name: Back flipper
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc 5, inc] x 2 (14)
      Rnds 4-6: sc in each st around (14)
      Rnd 7: [sc, dec] x 4, sc 2 (10)
    attach: { to: Shell, at: { round: 15, side: back, apart: 12 } }
    shape: flattened
    direction: [0.7, -0.1, -1]
    facing: up
view: { azimuth: 32, elevation: 32, background: peach }
