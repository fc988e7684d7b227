title: Mango the Waving Monkey
description: A long-limbed monkey who sits with one arm in the air and his tail curled beside him. The heart-shaped face is worked into the head.
difficulty: easy
access: pro
published: 2026-08-03
yarn: { weight: 3, fiber: cotton }
hookMm: 3
colors: { A: chestnut, B: peach }
notes:
  - Change colour in the last yarn over of the stitch before the new colour, and carry the unused yarn loosely inside.
  - Spiral rounds drift a little to one side. If the markings stop lining up, work one extra sc and count the round from there.
pieces:
  - name: Body
    rows: |
      The body is worked from the base up, and the head from the crown down.
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnds 6-12: sc in each st around (30)
      Rnd 13: [sc 4, dec, sc 4] x 3 (27)
      Rnds 14-15: sc in each st around (27)
      Rnd 16: [sc 7, dec] x 3 (24)
      Rnd 17: sc in each st around (24)
      Rnd 18: [sc 2, dec] x 6 (18)
      Rnd 19: sc in each st around (18)
    details:
      - { kind: embroidery, shape: cross, name: tummy button, size: 1.2, color: B, at: { round: 9, side: front } }
  - name: Head
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 2, inc, sc 2] x 6 (36)
      Rnd 7: [sc 5, inc] x 6 (42)
      Rnd 8: sc in each st around (42)
      Rnd 9: sc 16 in A, sc 4 in B, sc 2 in A, sc 4 in B, sc 16 in A (42)
      Rnd 10: sc 15 in A, sc 12 in B, sc 15 in A (42)
      Rnds 11-13: sc 14 in A, sc 14 in B, sc 14 in A (42)
      Rnds 14-15: sc 13 in A, sc 16 in B, sc 13 in A (42)
      Rnd 16: With A, [sc 2, dec, sc 3] x 2; with B, [sc 2, dec, sc 3] x 2; with A, [sc 2, dec, sc 3] x 2 (36)
      Rnd 17: With A, [sc 2, dec, sc 2] x 6 (30)
      Rnd 18: [sc 3, dec] x 6 (24)
      Rnd 19: [sc 2, dec] x 6 (18)
    attach: { to: Body }
    direction: [-0.12, 1, 0]
    details:
      - { kind: safetyEyes, sizeMm: 8, at: { round: 11, apart: 6 } }
  - name: Muzzle
    rows: |
      Rnd 1: With B, 8 sc in a magic ring (8)
      Rnd 2: inc x 8 (16)
      Rnd 3: [sc, inc] x 6, sc 4 (22)
      Rnd 4: sc in each st around (22)
    attach: { to: Head, at: { round: [13, 18], side: front }, sink: -0.2 }
    shape: stuffed
    details:
      - { kind: embroidery, shape: smile, size: 4, at: { landmark: start, rise: -0.3 } }
      - { kind: embroidery, shape: knot, name: nostrils, at: { landmark: start, rise: 1.3, apart: 2 } }
  - name: Ear
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: With A, [sc 3, inc] x 3 (15)
      Rnd 4: sc in each st around (15)
      Rnd 5: [sc, dec] x 5 (10)
    attach: { to: Head, at: { round: [10, 14], side: sides } }
    shape: flattened
    cup: 0.7
  - name: Raised arm
    rows: |
      Rnd 1: With B, 5 sc in a magic ring (5)
      Rnd 2: inc x 5 (10)
      Rnds 3-4: sc in each st around (10)
      Rnd 5: With A, [sc 3, dec] x 2 (8)
      Rnds 6-16: sc in each st around (8)
    attach: { to: Body, at: { round: [15, 17], side: right } }
    direction: [1, 0.15, 0.2]
    bend: { degrees: 75, toward: up }
  - name: Resting arm
    rows: |
      Rnd 1: With B, 5 sc in a magic ring (5)
      Rnd 2: inc x 5 (10)
      Rnds 3-4: sc in each st around (10)
      Rnd 5: With A, [sc 3, dec] x 2 (8)
      Rnds 6-15: sc in each st around (8)
    attach: { to: Body, at: { round: [15, 17], side: left } }
    direction: [-1, -0.6, 0.2]
    bend: { degrees: 44, toward: down }
  - name: Leg
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnds 3-4: sc in each st around (12)
      Rnd 5: With A, [sc 2, dec] x 3 (9)
      Rnds 6-14: sc in each st around (9)
    attach: { to: Body, at: { round: [5, 7], side: front, apart: 8 } }
    direction: [0.6, 0, 1]
  - name: Tail
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnds 2-25: sc in each st around (6)
    attach: { to: Body, at: { round: [5, 6], side: back, offset: -5 } }
    direction: [-1, -0.15, -0.1]
    bend: { degrees: 130, toward: up }
view: { background: sage, azimuth: 4, elevation: 12 }
