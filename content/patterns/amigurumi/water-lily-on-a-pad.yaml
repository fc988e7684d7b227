title: Water Lily on a Pad
description: A water lily with two rings of cupped petals around a golden centre, resting on a flat round leaf. In fine cotton it is a small ornament for a shelf or a place setting.
difficulty: easy
access: pro
published: 2026-06-15
yarn: { weight: 1, fiber: mercerised cotton }
hookMm: 2.25
colors: { A: green, B: sunflower, C: blush, D: pink }
notes:
  - The ch 2 at the start of a round does not count as a stitch.
pieces:
  - name: Lily pad
    rows: |
      Rnd 1: With A, ch 2, 12 dc in a magic ring, join. (12)
      Rnd 2: Ch 2, 2 dc in each st around, join. (24)
      Rnd 3: Ch 2, [dc, 2 dc in next st] x 12, join. (36)
      Rnd 4: Ch 2, [dc 2, 2 dc in next st] x 12, join. (48)
      Rnd 5: Ch 2, [dc 3, 2 dc in next st] x 12, join. (60)
      Rnd 6: Ch 2, [dc 4, 2 dc in next st] x 12, join. (72)
      Rnd 7: Ch 2, [dc 5, 2 dc in next st] x 12, join. (84)
      Rnd 8: Ch 1, sc in back loop only of each st around, join. (84)
    direction: back
  - name: Seed head
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [puff, inc] x 6 (18)
      Rnds 4-6: sc in each st around (18)
      Rnd 7: With A, sc in each st around (18)
    attach: { to: Lily pad, at: start }
    details:
      - { kind: tuft, name: stamens, color: B, lengthCm: 1, at: start }
  - name: Inner petal
    rows: |
      Rnd 1: With C, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnd 3: [sc, inc] x 3 (9)
      Rnd 4: [sc 2, inc] x 3 (12)
      Rnds 5-7: sc in each st around (12)
      Rnd 8: [sc 2, dec] x 3 (9)
      Rnd 9: [sc, dec] x 3 (6)
    attach: { to: Seed head, at: { round: 5, around: 6 } }
    shape: flattened
    cup: -0.6
    direction: [0, 1, 0.7]
  - name: Outer petal
    rows: |
      Rnd 1: With D, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnd 3: [sc, inc] x 3 (9)
      Rnd 4: [sc 2, inc] x 3 (12)
      Rnd 5: [sc 5, inc] x 2 (14)
      Rnds 6-10: sc in each st around (14)
      Rnd 11: [sc 5, dec] x 2 (12)
      Rnd 12: [sc, dec] x 4 (8)
    attach: { to: Seed head, at: { round: 6, around: 8, offset: 1 } }
    shape: flattened
    cup: 0.5
    direction: [0, 0.35, 1]
view: { pose: standing, elevation: 36, background: sky }
