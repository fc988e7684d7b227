title: Sleepy Bunny Grab Ring
description: A soft striped ring for small hands, topped with a sleeping bunny with tall ears. The face is embroidered and everything is washable.
difficulty: easy
access: pro
published: 2026-11-16
yarn: { weight: 3, fiber: cotton }
hookMm: 2.75
colors: { A: cream, B: rose, C: blush }
pieces:
  - name: Ring
    rows: |
      With B, ch 30, join with sl st to form a ring.
      Rnd 1: sc in each ch around (30)
      Rnd 2: [sc 4, inc] x 6 (36)
      Rnd 3: [sc 5, inc] x 6 (42)
      Rnd 4: With C, [sc 6, inc] x 6 (48)
      Rnd 5: With B, [sc 7, inc] x 6 (54)
      Rnds 6-9: sc in each st around (54)
      Rnd 10: With C, [sc 7, dec] x 6 (48)
      Rnd 11: With B, [sc 6, dec] x 6 (42)
      Rnd 12: [sc 5, dec] x 6 (36)
      Rnd 13: [sc 4, dec] x 6 (30)
    shape: ring
    direction: front
  - name: Head
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 4, inc] x 6 (36)
      Rnd 7: [sc 5, inc] x 6 (42)
      Rnds 8-11: sc in each st around (42)
      Rnd 12: [sc 6, inc] x 6 (48)
      Rnds 13-15: sc in each st around (48)
      Rnd 16: [sc 4, dec] x 8 (40)
      Rnd 17: [sc 3, dec] x 8 (32)
      Rnd 18: [sc 2, dec] x 8 (24)
      Rnd 19: [sc, dec] x 8 (16)
    shape: stuffed
    attach: { to: Ring, at: { round: [5, 9], side: top } }
    direction: up
    details:
      - { kind: embroidery, shape: sleepingEye, at: { round: 11, side: front, apart: 7 } }
      - { kind: embroidery, shape: nose, size: 1.5, color: B, at: { round: 13, side: front } }
      - { kind: embroidery, name: cheeks, shape: oval, color: C, at: { round: 13, side: front, apart: 11 } }
  - name: Ear
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: [sc, inc] x 3 (9)
      Rnd 3: [sc 2, inc] x 3 (12)
      Rnd 4: [sc 3, inc] x 3 (15)
      Rnds 5-9: sc in each st around (15)
      Rnd 10: [sc 3, dec] x 3 (12)
      Rnd 11: sc in each st around (12)
      Rnd 12: [sc 2, dec] x 3 (9)
    shape: flattened
    cup: 0.7
    attach: { to: Head, at: { round: [3, 5], side: sides } }
    direction: [0.2, 1, 0]
    bend: { degrees: 25, toward: right }
finishing:
  - Go over every seam a second time and bury the ends deep inside. Check the toy before each use, and keep it out of the cot.
view: { background: sage, azimuth: 10 }
