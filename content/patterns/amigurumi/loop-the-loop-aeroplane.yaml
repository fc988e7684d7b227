title: Loop-the-Loop Aeroplane
description: A chubby propeller plane with striped wing tips, a bubble cockpit and two little wheels. Every part is soft, so it survives a crash landing.
difficulty: easy
access: pro
published: 2026-03-16
yarn: { weight: 4, fiber: cotton }
hookMm: 3.5
colors: { A: sunflower, B: teal, C: red, D: ice, E: charcoal }
pieces:
  - name: Fuselage
    rows: |
      Start at the nose.
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnds 6-7: sc in each st around (30)
      Rnd 8: With A, sc in back loop only of each st around (30)
      Rnds 9-15: sc in each st around (30)
      Rnd 16: [sc 8, dec] x 3 (27)
      Rnds 17-18: sc in each st around (27)
      Rnd 19: [sc 7, dec] x 3 (24)
      Rnd 20: sc in each st around (24)
      Rnd 21: [sc 6, dec] x 3 (21)
      Rnd 22: sc in each st around (21)
      Rnd 23: [sc 5, dec] x 3 (18)
      Rnd 24: sc in each st around (18)
      Rnd 25: [sc 4, dec] x 3 (15)
      Rnd 26: sc in each st around (15)
      Rnd 27: [sc 3, dec] x 3 (12)
      Rnd 28: sc in each st around (12)
      Rnd 29: dec x 6 (6)
    direction: front
  - name: Wing
    rows: |
      Rnd 1: With C, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc 2, inc] x 4 (16)
      Rnd 4: With A, sc in each st around (16)
      Rnd 5: With C, [sc 7, inc] x 2 (18)
      Rnds 6-8: With B, sc in each st around (18)
      Rnd 9: [sc 8, inc] x 2 (20)
      Rnds 10-14: sc in each st around (20)
    attach: { to: Fuselage, at: { round: [9, 17], side: sides } }
    shape: flattened
    direction: [1, 0.08, 0]
    facing: up
  - name: Tail fin
    rows: |
      Rnd 1: With C, 6 sc in a magic ring (6)
      Rnd 2: inc x 4, sc 2 (10)
      Rnd 3: With B, [sc 4, inc] x 2 (12)
      Rnds 4-6: sc in each st around (12)
    attach: { to: Fuselage, at: [{ round: [23, 28], side: sides }] }
    shape: flattened
    facing: up
    direction: [1, 0, -0.15]
  - name: Rudder
    rows: |
      Rnd 1: With C, 6 sc in a magic ring (6)
      Rnd 2: [sc, inc] x 3 (9)
      Rnd 3: sc in each st around (9)
      Rnd 4: [sc 2, inc] x 3 (12)
      Rnds 5-6: sc in each st around (12)
      Rnd 7: [sc 5, inc] x 2 (14)
      Rnd 8: sc in each st around (14)
    attach: { to: Fuselage, at: { round: [23, 28], side: top } }
    shape: flattened
    facing: right
    direction: [0, 1, -0.2]
  - name: Cockpit
    rows: |
      Rnd 1: With D, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: sc in each st around (18)
      Rnd 5: With B, sc in each st around (18)
    attach: { to: Fuselage, at: { round: [10, 16], side: top }, sink: -0.5 }
  - name: Spinner
    rows: |
      Rnd 1: With C, 5 sc in a magic ring (5)
      Rnd 2: inc x 3, sc 2 (8)
      Rnd 3: [sc 3, inc] x 2 (10)
    attach: { to: Fuselage, at: start, sink: -0.4 }
  - name: Propeller blade
    rows: |
      Rnd 1: With E, 6 sc in a magic ring (6)
      Rnd 2: [sc 2, inc] x 2 (8)
      Rnds 3-4: sc in each st around (8)
      Rnd 5: [sc 2, dec] x 2 (6)
      Rnd 6: [sc, dec] x 2 (4)
    attach: { to: Spinner, at: { round: 3, side: top, around: 3 } }
    shape: flattened
  - name: Wheel
    rows: |
      Rnd 1: With D, 6 sc in a magic ring (6)
      Rnd 2: With E, inc x 6 (12)
      Rnd 3: sc in each st around (12)
      Rnd 4: dec x 6 (6)
    attach: { to: Fuselage, at: { round: 10, side: bottom, apart: 6 }, by: side }
    direction: right
view: { azimuth: 38, elevation: 24, background: sky }
