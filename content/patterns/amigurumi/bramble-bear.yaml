title: Bramble the Bear in a Striped Jumper
description: A sitting teddy with a big round head, a cream muzzle and soles to match. His striped jumper is crocheted as part of the body and arms, so there are no clothes to make.
difficulty: easy
access: free
published: 2026-10-05
yarn: { weight: 4, fiber: cotton }
hookMm: 3.5
colors: { A: caramel, B: cream, C: teal }
notes:
  - Change colour in the last yarn over of the stitch before the new colour.
pieces:
  - name: Body
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 4, inc] x 6 (36)
      Rnd 7: [sc 5, inc] x 6 (42)
      Rnds 8-10: sc in each st around (42)
      Rnds 11-12: With C, sc in each st around (42)
      Rnd 13: With B, [sc 5, dec] x 6 (36)
      Rnds 14-15: With C, sc in each st around (36)
      Rnd 16: With B, [sc 4, dec] x 6 (30)
      Rnd 17: With C, sc in each st around (30)
      Rnd 18: [sc 3, dec] x 6 (24)
      Rnd 19: sc in each st around (24)
  - name: Head
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 4, inc] x 6 (36)
      Rnd 7: [sc 5, inc] x 6 (42)
      Rnd 8: [sc 6, inc] x 6 (48)
      Rnd 9: [sc 7, inc] x 6 (54)
      Rnds 10-18: sc in each st around (54)
      Rnd 19: [sc 7, dec] x 6 (48)
      Rnd 20: [sc 6, dec] x 6 (42)
      Rnd 21: [sc 5, dec] x 6 (36)
      Rnd 22: [sc 4, dec] x 6 (30)
      Rnd 23: [sc 3, dec] x 6 (24)
    attach: { to: Body }
    direction: [0.1, 1, 0]
    details:
      - { kind: safetyEyes, sizeMm: 10, at: { round: 13, apart: 9 } }
      - { kind: blush, at: { round: 16, apart: 13 } }
  - name: Muzzle
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: sc in each st around (18)
    attach: { to: Head, at: { round: [13, 18], side: front } }
    details:
      - { kind: embroidery, shape: noseAndMouth, at: { landmark: start, rise: 0.8 } }
  - name: Ear
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnds 4-6: sc in each st around (18)
      Rnd 7: [sc 4, dec] x 3 (15)
    shape: flattened
    cup: 0.6
    attach: { to: Head, at: { round: [5, 11], side: sides }, sink: 0.3 }
  - name: Arm
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc 5, inc] x 2 (14)
      Rnds 4-5: sc in each st around (14)
      Rnd 6: With B, sc in each st around (14)
      Rnd 7: With C, [sc 5, dec] x 2 (12)
      Rnds 8-11: sc in each st around (12)
      Rnd 12: [sc 4, dec] x 2 (10)
    attach: { to: Body, at: { round: [17, 18], side: sides } }
    direction: [0.62, -0.62, 0.5]
  - name: Leg
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: With A, working in back loops only, [sc 5, inc] x 3 (21)
      Rnds 5-6: sc in each st around (21)
      Rnd 7: sc 7, dec x 3, sc 8 (18)
      Rnd 8: sc 7, dec x 2, sc 7 (16)
      Rnds 9-12: sc in each st around (16)
    attach: { to: Body, at: { round: [6, 10], side: front, apart: 9 }, sink: 1 }
    direction: [0.5, 0.14, 0.85]
view: { azimuth: -12 }
