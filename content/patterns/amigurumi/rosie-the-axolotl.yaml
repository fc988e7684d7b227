title: Rosie the Axolotl
description: A pale pink axolotl lying on her tummy, with a wide smile and six feathery gills. Her body tapers into a flat paddle of a tail.
difficulty: easy
access: pro
published: 2026-06-01
yarn: { weight: 5, fiber: chenille polyester }
hookMm: 4.5
colors: { A: blush, B: raspberry, C: pink }
pieces:
  - name: Head
    rows: |
      The head is worked from the crown down. The face goes on one long side.
      With A, ch 6.
      Rnd 1: Sc in 2nd ch from hook, sc in next 3 ch, 3 sc in last ch, working along the other side of the chain, sc in next 3 ch, 2 sc in last ch (12)
      Rnd 2: inc, sc 3, inc x 3, sc 3, inc x 2 (18)
      Rnd 3: sc, inc, sc 3, [sc, inc] x 3, sc 3, [sc, inc] x 2 (24)
      Rnd 4: sc 2, inc, sc 3, [sc 2, inc] x 3, sc 3, [sc 2, inc] x 2 (30)
      Rnd 5: sc 3, inc, sc 3, [sc 3, inc] x 3, sc 3, [sc 3, inc] x 2 (36)
      Rnd 6: sc 4, inc, sc 3, [sc 4, inc] x 3, sc 3, [sc 4, inc] x 2 (42)
      Rnds 7-13: sc in each st around (42)
      Rnd 14: [sc 5, dec] x 6 (36)
      Rnd 15: [sc 2, dec, sc 2] x 6 (30)
      Rnd 16: [sc 3, dec] x 6 (24)
      Rnd 17: [sc 2, dec] x 6 (18)
      Rnd 18: [sc, dec] x 6 (12)
      Rnd 19: dec x 6 (6)
    direction: up
    shape: stuffed
    details:
      - { kind: safetyEyes, sizeMm: 12, at: { round: 9, side: front, apart: 9 } }
      - { kind: embroidery, shape: smile, size: 3.5, at: { round: 11, side: front } }
      - { kind: blush, at: { round: 12, side: front, apart: 12 } }
  - name: Body
    rows: |
      The body is worked from the tail end to the neck.
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: [sc, inc] x 3 (9)
      Rnd 3: [sc 2, inc] x 3 (12)
      Rnd 4: [sc 3, inc] x 3 (15)
      Rnd 5: [sc 2, inc, sc 2] x 3 (18)
      Rnd 6: [sc 5, inc] x 3 (21)
      Rnd 7: [sc 3, inc, sc 3] x 3 (24)
      Rnd 8: [sc 7, inc] x 3 (27)
      Rnds 9-14: sc in each st around (27)
      Rnd 15: [sc 7, dec] x 3 (24)
    attach: { to: Head, at: { round: [8, 15], side: back, offset: 2 }, sink: -1.5 }
    direction: [0.45, -0.1, -1]
  - name: Gill
    rows: |
      Rnd 1: With B, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnd 3: [sc 2, picot] x 3 (6)
      Rnd 4: sc in each st around (6)
      Rnd 5: [sc 2, picot] x 3 (6)
      Rnd 6: sc in each st around (6)
    attach: { to: Head, at: [{ round: 4, side: sides }, { round: 7, side: sides }, { round: 10, side: sides }] }
    shape: flattened
  - name: Tail fin
    rows: |
      Rnd 1: With C, 4 sc in a magic ring (4)
      Rnd 2: inc x 4 (8)
      Rnd 3: [sc, inc] x 4 (12)
      Rnd 4: [sc 2, inc] x 4 (16)
      Rnds 5-8: sc in each st around (16)
      Rnd 9: [sc 2, dec] x 4 (12)
      Rnd 10: sc in each st around (12)
    attach: { to: Body, at: start, sink: 1.5 }
    shape: flattened
    facing: right
    direction: [0.6, 0.35, -1]
  - name: Leg
    rows: |
      Rnd 1: With A, 7 sc in a magic ring (7)
      Rnds 2-5: sc in each st around (7)
    attach: { to: Body, at: [{ round: [12, 13], side: bottom, apart: 9 }, { round: [6, 7], side: bottom, apart: 8 }] }
    direction: [1, -0.5, 0.3]
view: { background: sky, azimuth: 36, elevation: 32 }
