title: Coral Reef Clownfish
description: A bright reef fish worked from nose to tail, with three white bands edged in black. Each stripe is a whole round, so there is no yarn to carry.
difficulty: easy
access: pro
published: 2026-03-23
yarn: { weight: 3, fiber: cotton }
hookMm: 3
colors: { A: orange, B: white, C: black }
pieces:
  - name: Body
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc 3, inc] x 3 (15)
      Rnd 4: [sc 4, inc] x 3 (18)
      Rnd 5: [sc 2, inc] x 6 (24)
      Rnd 6: sc in each st around (24)
      Rnd 7: [sc 3, inc] x 6 (30)
      Rnd 8: sc in each st around (30)
      Rnd 9: With C, [sc 4, inc] x 6 (36)
      Stuff the head now, and add more every few rounds.
      Rnds 10-11: With B, sc in each st around (36)
      Rnd 12: With C, sc in each st around (36)
      Rnds 13-16: With A, sc in each st around (36)
      Rnd 17: With C, sc in each st around (36)
      Rnds 18-19: With B, sc in each st around (36)
      Rnd 20: With C, [sc 4, dec] x 6 (30)
      Rnd 21: With A, sc in each st around (30)
      Rnd 22: [sc 3, dec] x 6 (24)
      Rnd 23: sc in each st around (24)
      Rnd 24: With C, [sc 2, dec] x 6 (18)
      Rnd 25: With B, sc in each st around (18)
      Rnd 26: [sc, dec] x 6 (12)
    direction: front
    facing: right
    depth: 0.6
    details:
      - { kind: safetyEyes, sizeMm: 10, at: { round: 6, side: top, apart: 10 } }
      - { kind: embroidery, shape: smile, size: 3, at: { landmark: start, rise: -0.8 } }
  - name: Tail
    rows: |
      Start at the outer edge.
      With C, ch 9.
      Rnd 1: Sc in 2nd ch from hook, sc in next 6 ch, 3 sc in last ch, working along the other side of the chain, sc in next 6 ch, 2 sc in last ch (18)
      Rnd 2: inc, sc 6, inc x 3, sc 6, inc x 2 (24)
      Rnds 3-4: With A, sc in each st around (24)
      Rnd 5: [sc 4, dec] x 4 (20)
      Rnd 6: [sc 3, dec] x 4 (16)
      Rnd 7: [sc 2, dec] x 4 (12)
      Rnd 8: sc in each st around (12)
    attach: { to: Body, note: 'First turn the tail upright, in line with the top of the head.' }
    shape: flattened
    facing: right
  - name: Top fin
    rows: |
      With C, ch 9.
      Rnd 1: Sc in 2nd ch from hook, sc in next 6 ch, 3 sc in last ch, working along the other side of the chain, sc in next 6 ch, 2 sc in last ch (18)
      Rnd 2: With A, inc, sc 6, inc x 3, sc 6, inc x 2 (24)
      Rnds 3-5: sc in each st around (24)
    attach: { to: Body, at: { round: [11, 21], side: top }, sink: -1.3 }
    shape: flattened
    facing: right
  - name: Side fin
    rows: |
      Rnd 1: With C, 7 sc in a magic ring (7)
      Rnd 2: inc x 7 (14)
      Rnds 3-4: With A, sc in each st around (14)
      Rnd 5: [sc, dec] x 4, sc 2 (10)
      Rnd 6: [sc 3, dec] x 2 (8)
    attach: { to: Body, at: { round: 13, side: bottom, apart: 14 } }
    shape: flattened
    direction: [0.7, -0.4, -0.8]
    facing: right
  - name: Belly fin
    rows: |
      Rnd 1: With C, 6 sc in a magic ring (6)
      Rnd 2: With A, inc x 4, sc 2 (10)
      Rnds 3-4: sc in each st around (10)
    attach: { to: Body, at: { round: [19, 22], side: bottom }, sink: -0.6 }
    shape: flattened
    facing: right
view: { azimuth: 68, elevation: 8, background: sky }
