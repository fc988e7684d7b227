title: Conker the Hedgehog
description: A snuffling hedgehog with a pointed nose and a coat of short yarn prickles. The prickles are knotted into the finished body in tufts and then trimmed.
difficulty: easy
access: free
published: 2026-10-05
yarn: { weight: 4, fiber: wool }
hookMm: 3.5
colors: { A: sand, B: chestnut, C: chocolate }
notes:
  - To start a new colour, use it for the last yarn over of the round before.
pieces:
  - name: Body
    rows: |
      The body is worked from the nose. The increases in Rnds 6 and 7 form the forehead.
      Rnd 1: With C, 6 sc in a magic ring (6)
      Rnd 2: [sc 2, inc] x 2 (8)
      Rnd 3: With A, [sc 3, inc] x 2 (10)
      Rnd 4: [sc 2, inc, sc 2] x 2 (12)
      Rnd 5: [sc 3, inc] x 3 (15)
      Rnd 6: sc, [sc, inc] x 6, sc 2 (21)
      Rnd 7: sc 4, [sc, inc] x 6, sc 5 (27)
      Rnd 8: sc 3, [inc, sc 3] x 6 (33)
      Rnd 9: [sc 5, inc, sc 5] x 3 (36)
      Rnd 10: With B, [sc 5, inc] x 6 (42)
      Rnd 11: [sc 3, inc, sc 3] x 6 (48)
      Rnds 12-20: sc in each st around (48)
      Rnd 21: [sc 2, dec, sc 2] x 8 (40)
      Rnd 22: [sc 3, dec] x 8 (32)
      Rnd 23: [sc 2, dec] x 8 (24)
      Rnd 24: [sc, dec] x 8 (16)
      Rnd 25: dec x 8 (8)
    direction: front
    details:
      - { kind: safetyEyes, sizeMm: 8, at: { round: 7, side: top, apart: 7 } }
      - { kind: blush, at: { round: 8, side: top, apart: 14 } }
      - { kind: tuft, name: dark prickles, color: C, lengthCm: 1.5, at: { round: [11, 23], side: top, scatter: 36 } }
      - {
          kind: tuft,
          name: side prickles,
          color: C,
          lengthCm: 1.5,
          at:
            [
              { round: 11, side: sides },
              { round: 14, side: sides },
              { round: 17, side: sides },
              { round: 20, side: sides },
            ],
        }
      - { kind: tuft, name: light prickles, color: B, lengthCm: 2, at: { round: [11, 22], side: top, scatter: 45 } }
  - name: Ear
    rows: |
      Rnd 1: With A, 5 sc in a magic ring (5)
      Rnd 2: inc x 5 (10)
      Rnd 3: [sc 3, dec] x 2 (8)
    attach: { to: Body, at: { round: 9, side: top, apart: 12 }, sink: -0.5 }
    shape: flattened
    cup: 0.6
    direction: [0.7, 0.8, 0.6]
  - name: Foot
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: [sc, inc] x 3 (9)
      Rnd 3: sc in each st around (9)
      Rnd 4: sc 2, dec, sc 2, dec, sc (7)
    attach:
      {
        to: Body,
        at: [{ round: [11, 12], side: bottom, apart: 9 }, { round: [18, 19], side: bottom, apart: 11 }],
        sink: -0.7,
      }
    direction: [0.3, -1, 0.5]
    plural: Feet
view: { background: butter, azimuth: 48, elevation: 12 }
