title: Frog on a Lily Pad
description: A squat, wide-mouthed frog who sits on a round leaf with his back legs folded. His eyes are two little domes on top of his head.
difficulty: easy
access: free
published: 2026-04-06
yarn: { weight: 3, fiber: cotton }
hookMm: 3
colors: { A: lime, B: butter, C: teal }
notes:
  - Change colour in the last yarn over of the stitch before the new colour, and carry the unused yarn loosely inside.
  - Spiral rounds drift a little to one side. If the markings stop lining up, work one extra sc and count the round from there.
pieces:
  - name: Body
    rows: |
      The body is worked from the top down. The pale tummy marks the front.
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 2, inc, sc 2] x 6 (36)
      Rnd 7: [sc 5, inc] x 6 (42)
      Rnds 8-11: sc in each st around (42)
      Rnd 12: sc 15 in A, sc 12 in B, sc 15 in A (42)
      Rnd 13: With A, sc 6, inc, sc 8; with B, sc 5, inc, sc 6; with A, sc 7, inc, sc 7 (45)
      Rnds 14-17: sc 15 in A, sc 15 in B, sc 15 in A (45)
      Rnd 18: With A, sc 6, dec, sc 8; with B, sc 5, dec, sc 6; with A, sc 7, dec, sc 7 (42)
      Rnd 19: With A, [sc 2, dec, sc 2] x 7 (35)
      Rnd 20: [sc 3, dec] x 7 (28)
      Rnd 21: [sc 2, dec] x 7 (21)
      Rnd 22: [sc, dec] x 7 (14)
      Rnd 23: dec x 7 (7)
    depth: 0.85
    details:
      - { kind: embroidery, shape: smile, size: 6, at: { round: 9, side: front } }
      - { kind: blush, at: { round: 9, apart: 12 } }
  - name: Eye dome
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc 3, inc] x 3 (15)
      Rnds 4-5: sc in each st around (15)
    attach: { to: Body, at: { round: [3, 6], side: front, apart: 10 } }
    direction: [0.2, 1, 0.1]
    details:
      - { kind: safetyEyes, sizeMm: 9, at: { round: 3, side: front } }
  - name: Back leg
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc 2, inc] x 4 (16)
      Rnds 4-7: sc in each st around (16)
      Rnd 8: [sc 2, dec] x 4 (12)
      Rnd 9: dec x 6 (6)
    attach: { to: Body, at: { round: [15, 18], side: sides }, by: side }
    direction: [0.45, 1, 0.2]
  - name: Foot
    rows: |
      With A, ch 5.
      Rnd 1: Sc in 2nd ch from hook, sc in next 2 ch, 3 sc in last ch, working along the other side of the chain, sc in next 2 ch, 2 sc in last ch (10)
      Rnds 2-3: sc in each st around (10)
      Rnd 4: [sc 3, dec] x 2 (8)
      Rnd 5: [sc 2, dec] x 2 (6)
    attach: { to: Body, at: { round: [19, 20], side: sides, offset: 1 }, sink: -1.5 }
    shape: flattened
    direction: [1, -0.15, 0.8]
    facing: up
    plural: Feet
  - name: Front leg
    rows: |
      Rnd 1: With A, 5 sc in a magic ring (5)
      Rnd 2: inc x 5 (10)
      Rnd 3: sc, [dec, sc] x 3 (7)
      Rnds 4-8: sc in each st around (7)
    attach: { to: Body, at: { round: [14, 15], side: front, apart: 11 } }
    direction: [0, -1, 0.4]
  - name: Lily pad
    rows: |
      Rnd 1: With C, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 2, inc, sc 2] x 6 (36)
      Rnd 7: [sc 5, inc] x 6 (42)
      Rnd 8: [sc 3, inc, sc 3] x 6 (48)
      Rnd 9: [sc 7, inc] x 6 (54)
      Rnd 10: [sc 4, inc, sc 4] x 6 (60)
      Rnd 11: [sc 9, inc] x 6 (66)
      Rnd 12: [sc 5, inc, sc 5] x 6 (72)
    attach: { to: Body, at: end, by: side, note: 'The pad lies flat, with the frog sitting in its centre.' }
    shape: flat
    facing: up
    direction: front
view: { background: blush, azimuth: 10, elevation: 20 }
