title: Bao the Panda with Bamboo
description: A pear-shaped panda who sits back with a stick of bamboo against his tummy. His eye patches are small ovals, with the eyes embroidered on top.
difficulty: easy
access: pro
published: 2026-02-16
yarn: { weight: 4, fiber: cotton }
hookMm: 3.5
colors: { A: white, B: black, C: green }
notes:
  - To start a new colour, use it for the last yarn over of the round before.
pieces:
  - name: Body
    rows: |
      The body is worked from the base up, and the head from the crown down.
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 2, inc, sc 2] x 6 (36)
      Rnd 7: [sc 5, inc] x 6 (42)
      Rnd 8: [sc 3, inc, sc 3] x 6 (48)
      Rnds 9-13: sc in each st around (48)
      Rnd 14: [sc 3, dec, sc 3] x 6 (42)
      Rnds 15-16: sc in each st around (42)
      Rnd 17: [sc 5, dec] x 6 (36)
      Rnds 18-19: With B, sc in each st around (36)
      Rnd 20: [sc 2, dec, sc 2] x 6 (30)
      Rnd 21: [sc 3, dec] x 6 (24)
  - name: Head
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 2, inc, sc 2] x 6 (36)
      Rnd 7: [sc 5, inc] x 6 (42)
      Rnd 8: [sc 3, inc, sc 3] x 6 (48)
      Rnds 9-12: sc in each st around (48)
      Rnd 13: [sc 15, inc] x 3 (51)
      Rnds 14-16: sc in each st around (51)
      Rnd 17: [sc 15, dec] x 3 (48)
      Rnd 18: [sc 3, dec, sc 3] x 6 (42)
      Rnd 19: [sc 5, dec] x 6 (36)
      Rnd 20: [sc 2, dec, sc 2] x 6 (30)
      Rnd 21: [sc 3, dec] x 6 (24)
    attach: { to: Body }
    direction: [0.12, 1, 0]
    details:
      - { kind: embroidery, shape: noseAndMouth, size: 2.4, color: B, at: { round: 15, side: front } }
      - { kind: blush, at: { round: 16, apart: 16 } }
  - name: Eye patch
    rows: |
      With B, ch 3.
      Rnd 1: Sc in 2nd ch from hook, 3 sc in last ch, working along the other side of the chain, 2 sc in last ch (6)
      Rnd 2: inc x 6 (12)
    attach: { to: Head, at: { round: [11, 15], side: front, apart: 9 }, by: face, sink: -0.1 }
    shape: flat
    direction: [-0.5, 1, 0]
    plural: Eye patches
    details:
      - { kind: embroidery, shape: happyEye, size: 1.5, color: A, at: center }
  - name: Ear
    rows: |
      Rnd 1: With B, 7 sc in a magic ring (7)
      Rnd 2: inc x 7 (14)
      Rnds 3-4: sc in each st around (14)
      Rnd 5: [sc 5, dec] x 2 (12)
    attach: { to: Head, at: { round: [4, 8], side: sides } }
    shape: flattened
    cup: 0.4
  - name: Arm
    rows: |
      Rnd 1: With B, 7 sc in a magic ring (7)
      Rnd 2: inc x 7 (14)
      Rnds 3-9: sc in each st around (14)
      Rnd 10: [sc 5, dec] x 2 (12)
      Rnd 11: sc in each st around (12)
      Rnd 12: [sc, dec] x 4 (8)
    attach: { to: Body, at: { round: [17, 19], side: sides, offset: 1 } }
    direction: [0.4, -0.5, 1]
    bend: { degrees: 60, toward: left }
  - name: Leg
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnds 4-7: sc in each st around (18)
      Rnd 8: [sc 2, dec, sc 2] x 3 (15)
      Rnds 9-11: sc in each st around (15)
    attach: { to: Body, at: { round: [6, 10], side: front, apart: 13 } }
    direction: [0.6, 0.15, 0.9]
    details:
      - { kind: embroidery, shape: oval, name: pad, size: 2, color: A, at: { landmark: start, rise: -0.5 } }
  - name: Bamboo
    rows: |
      Rnd 1: With C, 6 sc in a magic ring (6)
      Rnd 2: sc in back loop only of each st around (6)
      Rnds 3-5: sc in each st around (6)
      Rnd 6: sc in back loop only of each st around (6)
      Rnds 7-9: sc in each st around (6)
      Rnd 10: sc in back loop only of each st around (6)
      Rnds 11-13: sc in each st around (6)
      Rnd 14: sc in back loop only of each st around (6)
      Rnds 15-17: sc in each st around (6)
    attach:
      { to: Body, at: { round: [12, 15], side: front, offset: -3 }, by: side, sink: -1, note: Stitch a paw to it. }
    direction: [-1, 0.85, 0.15]
    shape: firm
    closeEnd: gather
  - name: Leaf
    rows: |
      Rnd 1: With C, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnd 3: [sc 2, inc] x 2 (8)
      Rnd 4: sc in each st around (8)
      Rnd 5: [sc 2, dec] x 2 (6)
      Rnd 6: [sc, dec] x 2 (4)
    attach: { to: Bamboo, at: { round: 2, side: sides } }
    shape: flattened
    plural: Leaves
view: { background: peach, azimuth: -8, elevation: 10 }
