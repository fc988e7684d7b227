title: Panda Nursery Toy Tub
description: A roomy floor basket with a panda's face on the front and two round ears on the rim. Jumbo yarn makes walls that stand by themselves and have no hard edge for a crawler to bump.
difficulty: easy
access: pro
published: 2026-10-05
yarn: { weight: 7, fiber: cotton tube }
hookMm: 12
colors: { A: white, B: charcoal, C: pink }
notes:
  - Work tightly, and rest your hands often. The tub is for storing toys and bedding, and is not a place for a baby to sit or sleep.
pieces:
  - name: Tub
    rows: |
      Rnd 1: With B, 7 sc in a magic ring (7)
      Rnd 2: inc x 7 (14)
      Rnd 3: [sc, inc] x 7 (21)
      Rnd 4: [sc, inc, sc] x 7 (28)
      Rnd 5: [sc 3, inc] x 7 (35)
      Rnd 6: [sc 2, inc, sc 2] x 7 (42)
      Rnd 7: [sc 5, inc] x 7 (49)
      Rnd 8: [sc 3, inc, sc 3] x 7 (56)
      Rnd 9: sc in back loop only of each st around (56)
      Rnd 10: [sc 7, inc] x 7 (63)
      Rnds 11-23: With A, sc in each st around (63)
      Rnd 24: [sc 19, dec] x 3 (60)
      Rnd 25: sl st in each st around (60)
    shape: firm
    details:
      - { kind: embroidery, shape: noseAndMouth, size: 2.6, color: B, at: { round: 15, side: front } }
      - { kind: embroidery, name: cheeks, shape: oval, color: C, at: { round: 14, side: front, apart: 14 } }
  - name: Eye patch
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: [inc, 3 hdc in next st, inc] x 2 (14)
    plural: Eye patches
    shape: flat
    attach: { to: Tub, by: face, at: { round: [17, 20], side: front, apart: 9 } }
    details:
      - { kind: embroidery, shape: sleepingEye, size: 2.2, color: A, at: center }
  - name: Ear
    rows: |
      Rnd 1: With B, 7 sc in a magic ring (7)
      Rnd 2: inc x 7 (14)
      Rnds 3-5: sc in each st around (14)
      Rnd 6: [sc 5, dec] x 2 (12)
    shape: flattened
    attach: { to: Tub, at: { round: 25, side: front, apart: 15 }, sink: -0.6 }
    direction: [0.15, 1, 0]
view: { elevation: 16, background: sage }
