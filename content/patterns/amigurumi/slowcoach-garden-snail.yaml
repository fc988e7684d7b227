title: Slowcoach the Garden Snail
description: A contented snail with a lifted head, two feelers and a fat round shell. The spiral on each side is embroidered over the rounds.
difficulty: easy
access: pro
published: 2026-04-20
yarn: { weight: 3, fiber: cotton }
hookMm: 3
colors: { A: butter, B: terracotta, C: cream }
pieces:
  - name: Foot
    rows: |
      Start at the tip of the tail.
      Rnd 1: With A, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnd 3: [sc, inc] x 3 (9)
      Rnd 4: [sc 2, inc] x 3 (12)
      Rnd 5: [sc 3, inc] x 3 (15)
      Rnd 6: [sc 4, inc] x 3 (18)
      Rnds 7-8: sc in each st around (18)
      Rnd 9: [sc 5, inc] x 3 (21)
      Rnds 10-23: sc in each st around (21)
    direction: back
  - name: Head
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnds 6-10: sc in each st around (30)
      Rnd 11: [sc 8, dec] x 3 (27)
      Rnd 12: [sc 7, dec] x 3 (24)
      Rnd 13: [sc 6, dec] x 3 (21)
      Stuff the head firmly, and the neck more lightly as it grows.
      Rnds 14-20: sc in each st around (21)
    attach:
      {
        to: Foot,
        note: Weave the yarn up the back of the neck and pull until it curves enough to hold the head upright.,
      }
    bend: { degrees: 88, toward: up }
    details:
      - { kind: safetyEyes, sizeMm: 7, at: { round: 7, side: front, apart: 6 } }
      - { kind: embroidery, shape: smile, at: { round: 9, side: front } }
      - { kind: blush, at: { round: 9, side: front, apart: 9 } }
  - name: Feeler
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: sc in each st around (6)
      Rnd 3: With A, [sc, dec] x 2 (4)
      Rnds 4-6: sc in each st around (4)
      Do not stuff.
    attach: { to: Head, at: { round: 3, side: sides } }
    direction: [0.35, 1, 0]
  - name: Shell
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 4, inc] x 6 (36)
      Rnd 7: [sc 5, inc] x 6 (42)
      Rnd 8: [sc 6, inc] x 6 (48)
      Rnds 9-13: sc in each st around (48)
      Rnd 14: [sc 6, dec] x 6 (42)
      Rnd 15: [sc 5, dec] x 6 (36)
      Rnd 16: [sc 4, dec] x 6 (30)
      Rnd 17: [sc 3, dec] x 6 (24)
      Rnd 18: [sc 2, dec] x 6 (18)
      Rnd 19: [sc, dec] x 6 (12)
      Rnd 20: dec x 6 (6)
    attach: { to: Foot, at: { round: [14, 18], side: top }, by: side }
    direction: right
    details:
      - {
          kind: embroidery,
          name: spiral,
          color: C,
          shape:
            [
              [
                [0, 0],
                [0.6, 0.4],
                [0.3, 1.1],
                [-0.7, 1.2],
                [-1.6, 0.3],
                [-1.5, -1.2],
                [-0.2, -2.2],
                [1.6, -2],
                [2.8, -0.4],
                [2.5, 1.9],
                [0.5, 3.4],
                [-2.2, 3],
                [-4, 0.6],
                [-3.5, -2.5],
                [-0.7, -4.6],
                [2.9, -4],
                [5.2, -0.8],
                [4.5, 3.2],
                [0.9, 5.8],
                [-3.5, 5],
                [-6.3, 1],
              ],
            ],
          at: [{ landmark: start }, { landmark: end }],
          note: Start at the centre and wind outwards two and a half times.,
        }
view: { azimuth: 48, elevation: 10, background: sage }
