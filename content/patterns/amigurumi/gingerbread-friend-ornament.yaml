title: Gingerbread Friend Ornament
description: A flat little gingerbread figure with icing at the wrists and ankles, and a loop for the tree. The legs join into the body and carry on up to the head without a seam.
difficulty: easy
access: pro
published: 2026-11-30
yarn: { weight: 2, fiber: cotton }
hookMm: 2.5
colors: { A: toffee, B: white, C: red, D: green }
notes:
  - Stuff lightly and press the piece flat between your palms, so that it looks like a biscuit.
pieces:
  - name: Leg
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc 5, inc] x 2 (14)
      Rnd 4: sc in each st around (14)
      Rnd 5: With B, sc in each st around (14)
      Rnds 6-9: With A, sc in each st around (14)
      Stuff lightly.
    attach: { to: Body, at: { landmark: start, apart: 6 }, by: end, worked: true }
    depth: 0.55
    direction: [0.25, -1, 0]
  - name: Body
    rows: |
      Hold the legs side by side and join A at the inner edge of the first leg.
      Rnd 1: With A, sc 14 around the first leg, sc 14 around the second leg (28)
      Rnds 2-7: sc in each st around (28)
      Rnd 8: [sc 5, dec] x 4 (24)
      Rnd 9: sc in each st around (24)
      Rnd 10: [sc 2, dec] x 6 (18)
      Stitch any gap between the legs closed, and stuff the body lightly.
      Rnd 11: [sc 2, inc] x 6 (24)
      Rnd 12: [sc 5, inc] x 4 (28)
      Rnd 13: [sc 6, inc] x 4 (32)
      Rnds 14-19: sc in each st around (32)
      Rnd 20: [sc 6, dec] x 4 (28)
      Rnd 21: [sc 5, dec] x 4 (24)
      Rnd 22: [sc 2, dec] x 6 (18)
      Stuff the head lightly.
      Rnd 23: [sc, dec] x 6 (12)
      Rnd 24: dec x 6 (6)
    shape: stuffed
    depth: 0.55
    direction: down
    details:
      - { kind: safetyEyes, sizeMm: 6, at: { round: 16, side: front, apart: 5 } }
      - { kind: embroidery, shape: smile, size: 4, color: B, at: { round: 14, side: front } }
      - { kind: blush, at: { round: 15, side: front, apart: 9 } }
      - {
          kind: embroidery,
          name: bow tie,
          shape: [[[0, 0], [-2, 1], [-2, -1], [2, 1], [2, -1], [0, 0]]],
          color: C,
          at: { round: 9, side: front },
          note: It is two triangles that meet at their points.,
        }
      - {
          kind: embroidery,
          name: sweet buttons,
          shape: oval,
          size: 1.4,
          color: D,
          at: [{ round: 6, side: front }, { round: 3, side: front }],
        }
      - { kind: loop, name: hanger, color: C, lengthCm: 5, at: end, note: That is the top of the head. }
  - name: Arm
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: sc in each st around (12)
      Rnd 4: With B, sc in each st around (12)
      Rnds 5-9: With A, sc in each st around (12)
    attach: { to: Body, at: { round: [6, 9], side: sides } }
    depth: 0.55
    direction: [1, 0.25, 0]
view: { elevation: 8, azimuth: 6, background: sage }
