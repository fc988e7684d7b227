title: Quacking Duck Bath Mitt
description: A cotton wash mitt for a grown-up's hand that doubles as a duck puppet at a baby's bath time. Nothing is stuffed, so it wrings out and dries quickly.
difficulty: easy
access: pro
published: 2026-04-27
yarn: { weight: 4, fiber: cotton }
hookMm: 4.5
colors: { A: lemon, B: orange, C: turquoise, D: white }
notes:
  - The chains at the start of a round do not count as a stitch. Where a round says join, sl st in its first stitch.
pieces:
  - name: Mitt
    rows: |
      With C, ch 36 loosely, join with sl st to form a ring.
      Rnd 1: Ch 2, dc in each ch around, join. (36)
      Rnds 2-3: Ch 2, [FPdc around next 2 sts, BPdc around next st] 12 times, join. (36)
      The next round makes the bubbles.
      Rnd 4: With D, ch 1, [puff in next st, sc] 18 times, join. (36)
      Rnd 5: With A, ch 1, [sc 8, inc] 4 times, join. (40)
      Rnds 6-14: Ch 1, sc in each st around, join. (40)
      Rnd 15: Ch 1, [sc 8, dec] 4 times, join. (36)
      Rnds 16-25: Ch 1, sc in each st around, join. (36)
      Rnd 26: Ch 1, [sc 7, dec twice, sc 7] twice, join. (32)
      Rnd 27: Ch 1, [sc 6, dec twice, sc 6] twice, join. (28)
      Rnd 28: Ch 1, [sc 5, dec twice, sc 5] twice, join. (24)
      Rnd 29: Ch 1, [sc, dec] 8 times, join. (16)
      Rnd 30: Ch 1, dec 8 times, join. (8)
    depth: 0.4
    details:
      - { kind: embroidery, shape: eye, at: { round: 23, side: front, apart: 7 } }
  - name: Bill
    rows: |
      With B, ch 5.
      Rnd 1: Sc in 2nd ch from hook, sc in next 2 ch, 3 sc in last ch, working along the other side of the chain, sc in next 2 ch, 2 sc in last ch (10)
      Rnd 2: [inc, sc 2, inc, sc] x 2 (14)
      Rnds 3-4: sc in each st around (14)
    shape: flattened
    attach:
      { to: Mitt, at: { round: 20, side: front }, note: Keep a hand inside so that you sew through the front only. }
    direction: [0, -0.5, 1]
  - name: Wing
    rows: |
      Rnd 1: With A, 5 sc in a magic ring (5)
      Rnd 2: inc x 5 (10)
      Rnd 3: sc in each st around (10)
      Rnd 4: [sc 4, inc] x 2 (12)
      Rnds 5-7: sc in each st around (12)
    shape: flattened
    attach: { to: Mitt, at: { round: [9, 14], side: sides } }
    direction: [1, 0.45, 0]
finishing:
  - Rinse and dry the mitt after every bath, and check that the bill and wings are secure.
view: { pose: standing, background: sky, azimuth: 12, elevation: 16 }
