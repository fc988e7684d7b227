title: Marina the Jellyfish
description: A smiling jellyfish with a frilled skirt and seven springy tentacles that curl by themselves. A loop on top lets her hang from a shelf or a bag.
difficulty: beginner
access: free
published: 2026-10-19
yarn: { weight: 3, fiber: cotton }
hookMm: 3
colors: { A: lilac, B: pink, C: aqua }
notes:
  - The number in brackets at the end of a round is how many stitches you should have. Inc means 2 sc in one stitch, and dec joins the next two stitches into one. Repeat whatever is in square brackets the number of times shown.
  - If a magic ring is new to you, ch 2 instead and work all of Rnd 1 into the first chain.
pieces:
  - name: Bell
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 4, inc] x 6 (36)
      Rnd 7: [sc 5, inc] x 6 (42)
      Rnd 8: [sc 6, inc] x 6 (48)
      Rnd 9: sc in each st around (48)
      Rnd 10: [sc 7, inc] x 6 (54)
      Rnds 11-17: sc in each st around (54)
      The next round uses only the loop that is further from you. The other loop stays free for the frill.
      Rnd 18: Working in back loops only, [sc 7, dec] x 6 (48)
      Rnd 19: [sc 4, dec] x 8 (40)
      Rnd 20: [sc 3, dec] x 8 (32)
      Rnd 21: [sc 2, dec] x 8 (24)
      Rnd 22: [sc, dec] x 8 (16)
      Rnd 23: dec x 8 (8)
    details:
      - { kind: safetyEyes, sizeMm: 9, at: { round: 13, apart: 8 } }
      - { kind: embroidery, shape: smile, at: { round: 15, side: front } }
      - { kind: blush, at: { round: 15, side: front, apart: 12 } }
      - { kind: loop, name: hanger, color: A, lengthCm: 6, at: start }
  - name: Frill
    rows: |
      Hold the bell upside down and join B to any free loop.
      Rnd 1: Working in the front loops of Rnd 17, ch 1, 2 hdc in each st around, join. (108)
      Rnd 2: Ch 1, hdc in each st around, join. (108)
    attach: { to: Bell, at: { round: 18 }, worked: true }
  - name: Long tentacle
    rows: |
      With C, ch 23.
      Row 1: 2 sc in 2nd ch from hook and in each ch across. (44)
    shape: coil
    attach: { to: Bell, at: { round: 22, around: 3 } }
    direction: [0, -1, 0.08]
  - name: Short tentacle
    rows: |
      With B, ch 18.
      Row 1: 2 sc in 2nd ch from hook and in each ch across. (34)
    shape: coil
    attach: { to: Bell, at: { round: 20, around: 4, offset: 4 } }
    direction: [0, -1, 0.4]
view: { background: sky, elevation: 8 }
