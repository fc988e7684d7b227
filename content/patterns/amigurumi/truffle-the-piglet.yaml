title: Truffle the Round Piglet
description: A barrel of a piglet whose head and body are one simple ball. A flat snout, four trotters and a corkscrew tail turn it into a pig.
difficulty: beginner
access: free
published: 2026-02-23
yarn: { weight: 4, fiber: cotton }
hookMm: 3.5
colors: { A: pink, B: rose }
notes:
  - The number in brackets at the end of a round is how many stitches you should have. Inc means 2 sc in one stitch, and dec joins the next two stitches into one. Repeat whatever is in square brackets the number of times shown.
  - If a magic ring is new to you, ch 2 instead and work all of Rnd 1 into the first chain.
  - To start a new colour, use it for the last yarn over of the round before.
pieces:
  - name: Body
    rows: |
      Start at the face. The snout will cover the first rounds.
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 2, inc, sc 2] x 6 (36)
      Rnd 7: [sc 5, inc] x 6 (42)
      Rnd 8: [sc 3, inc, sc 3] x 6 (48)
      Rnd 9: sc in each st around (48)
      Rnd 10: [sc 7, inc] x 6 (54)
      Rnds 11-19: sc in each st around (54)
      Rnd 20: [sc 7, dec] x 6 (48)
      Rnd 21: sc in each st around (48)
      Rnd 22: [sc 3, dec, sc 3] x 6 (42)
      Rnd 23: [sc 5, dec] x 6 (36)
      Rnd 24: [sc 2, dec, sc 2] x 6 (30)
      Rnd 25: [sc 3, dec] x 6 (24)
      Rnd 26: [sc 2, dec] x 6 (18)
      Rnd 27: [sc, dec] x 6 (12)
      Rnd 28: dec x 6 (6)
    direction: front
    details:
      - { kind: safetyEyes, sizeMm: 9, at: { round: 6, side: top, apart: 9 } }
      - { kind: blush, at: { round: 7, side: top, apart: 19 } }
  - name: Snout
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Work the next round into only the loop that is further from you. It makes a sharp edge.
      Rnd 4: sc in back loop only of each st around (18)
      Rnd 5: sc in each st around (18)
    attach: { to: Body, at: start }
    details:
      - { kind: embroidery, shape: bar, name: nostrils, size: 1.4, at: { landmark: start, apart: 2 } }
  - name: Ear
    rows: |
      Rnd 1: With B, 4 sc in a magic ring (4)
      Rnd 2: inc x 4 (8)
      Rnd 3: [sc, inc] x 4 (12)
      Rnd 4: [sc 5, inc] x 2 (14)
      Rnds 5-6: sc in each st around (14)
    attach: { to: Body, at: { round: [9, 11], side: top, apart: 13 } }
    shape: flattened
    cup: 0.4
    direction: [0.6, 1, 0.3]
    bend: { degrees: 60, toward: front }
  - name: Leg
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: sc in back loop only of each st around (12)
      Rnds 4-6: With A, sc in each st around (12)
    attach: { to: Body, at: [{ round: [9, 12], side: bottom, apart: 9 }, { round: [17, 20], side: bottom, apart: 9 }] }
    direction: down
  - name: Tail
    rows: |
      With B, ch 9.
      Row 1: 2 sc in 2nd ch from hook and in each ch across. (16)
    attach: { to: Body, at: { round: 23, side: top } }
    shape: coil
    direction: [0.3, 1, -0.7]
view: { background: sage, azimuth: 28, elevation: 10 }
