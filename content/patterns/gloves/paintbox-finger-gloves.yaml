title: Paintbox Finger Gloves
description: Children’s gloves with a different colour for every finger and drips of spike stitch above the cuff. Each finger takes only a few metres, so they are a good use for sock yarn scraps.
difficulty: advanced
access: pro
published: 2026-03-09
yarn: { weight: 1, fiber: sock wool }
hookMm: 2.75
colors: { A: cream, B: cobalt, C: red, D: orange, E: sunflower, F: green }
fit: hand child 6-8 years
pair: true
notes:
  - The ch 1 at the start of a cuff round does not count as a stitch. Try the glove on before you close each finger, and add or leave out a round to suit.
pieces:
  - name: Hand
    rows: |
      With B, ch 40 loosely, join with sl st to form a ring.
      Rnd 1: Ch 1, hdc in each ch around, join. (40)
      Rnds 2-6: Ch 1, [FPhdc around next st, BPhdc around next st] 20 times, join. (40)
      Rnd 7: [sc 9, inc] x 4 (44)
      Rnds 8-9: sc in each st around (44)
      Rnd 10: With A, [sc, spike st] x 22 (44)
      Rnd 11: sc 21, inc x 2, sc 21 (46)
      Rnds 12-13: sc in each st around (46)
      Rnd 14: sc 21, inc, sc 2, inc, sc 21 (48)
      Rnds 15-16: sc in each st around (48)
      Rnd 17: sc 21, inc, sc 4, inc, sc 21 (50)
      Rnds 18-19: sc in each st around (50)
      Rnd 20: sc 21, inc, sc 6, inc, sc 21 (52)
      Rnd 21: sc 21, ch 2, skip 10 sts, sc 21 (42 sc, 2 ch)
      Rnd 22: sc in each st and ch around (44)
      Rnds 23-32: sc in each st around (44)
      Fasten off. Flatten the hand with the thumb opening at one edge. Clip the layers together with three markers, so that from the thumb edge the openings have 12, 12, 10 and 10 stitches. The first round of each finger puts its extra stitches in the gaps between the fingers.
    depth: 0.24
  - name: Index finger
    rows: |
      Join D to the opening next to the thumb.
      Rnd 1: work 14 sc evenly around the opening (14)
      Rnds 2-15: sc in each st around (14)
      Rnd 16: dec x 7 (7)
    attach: { to: Hand, at: { landmark: end, offset: -7 }, by: start, worked: true }
    direction: [-0.2, 1, 0]
  - name: Middle finger
    rows: |
      Join E to the second opening.
      Rnd 1: work 14 sc evenly around the opening (14)
      Rnds 2-18: sc in each st around (14)
      Rnd 19: dec x 7 (7)
    attach: { to: Hand, at: { landmark: end, offset: -2.3 }, by: start, worked: true }
    direction: [-0.05, 1, 0]
  - name: Ring finger
    rows: |
      Join F to the third opening.
      Rnd 1: work 14 sc evenly around the opening (14)
      Rnds 2-15: sc in each st around (14)
      Rnd 16: dec x 7 (7)
    attach: { to: Hand, at: { landmark: end, offset: 2.4 }, by: start, worked: true }
    direction: [0.12, 1, 0]
  - name: Little finger
    rows: |
      Join B to the last opening.
      Rnd 1: work 12 sc evenly around the opening (12)
      Rnds 2-12: sc in each st around (12)
      Rnd 13: dec x 6 (6)
    attach: { to: Hand, at: { landmark: end, offset: 7 }, by: start, worked: true }
    direction: [0.32, 1, 0]
  - name: Thumb
    rows: |
      Join C to the first skipped stitch of the thumb opening.
      Rnd 1: sc in each of the 10 skipped sts, work 5 sc evenly along the chain (15)
      Rnds 2-13: sc in each st around (15)
      Rnd 14: [sc, dec] x 5 (10)
      Rnd 15: dec x 5 (5)
    attach: { to: Hand, at: opening, worked: true }
    direction: [-1, 1, 0]
finishing:
  - Turn the gloves inside out, darn any gaps between the fingers with the tails, and weave in the ends.
view: { background: lilac }
