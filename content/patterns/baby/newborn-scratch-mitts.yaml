title: Wide Awake Scratch Mitts
description: Thumbless cotton mitts that keep a newborn's nails away from their face, each with a small embroidered smile. The wrist narrows and then flares again, so they stay on with no ties or elastic.
difficulty: beginner
access: free
published: 2026-01-05
yarn: { weight: 2, fiber: cotton-bamboo }
hookMm: 3
colors: { A: butter, B: turquoise, C: coral }
fit: hand 0-3 months
pair: true
notes:
  - Both mitts are the same, and are worked from the fingertips to the cuff.
  - Turn the finished mitts inside out and look for loops or loose ends, which could wind around a finger. Check again after every wash.
pieces:
  - name: Mitt
    rows: |
      Rnd 1: With A, 7 sc in a magic ring (7)
      Rnd 2: inc x 7 (14)
      Rnd 3: [sc, inc] x 7 (21)
      Rnd 4: sc in each st around (21)
      Rnd 5: [sc 2, inc] x 7 (28)
      Rnds 6-18: sc in each st around (28)
      The next round narrows the wrist.
      Rnd 19: [sc 5, dec] x 4 (24)
      Rnd 20: With B, [sc 10, dec] x 2 (22)
      Rnds 21-24: sc in back loop only of each st around (22)
      Rnd 25: [sc 10, inc] x 2 (24)
      Rnd 26: [sc 5, inc] x 4 (28)
    direction: up
    depth: 0.45
    details:
      - { kind: embroidery, shape: eye, size: 1, at: { round: 10, side: front, apart: 5 } }
      - { kind: embroidery, shape: smile, size: 3, at: { round: 13, side: front } }
      - { kind: embroidery, name: cheeks, shape: oval, size: 1.5, color: C, at: { round: 12, side: front, apart: 8 } }
view: { background: lilac }
