title: City Gloves with Dipped Fingertips
description: Close-fitting five-finger gloves in fine wool, with bright fingertips and cuffs to match. Each finger is worked straight onto the hand, so you can try them on as you go.
difficulty: advanced
access: pro
published: 2027-01-04
yarn: { weight: 1, fiber: merino wool }
hookMm: 3
colors: { A: slate, B: sunflower }
fit: hand woman M
pair: true
notes:
  - The chains at the start of a round do not count as a stitch. Try the glove on before you change colour on each finger, and add or leave out a round to suit.
pieces:
  - name: Hand
    rows: |
      With B, ch 42 loosely, join with sl st to form a ring.
      Rnd 1: Ch 2, dc in each ch around, join. (42)
      Rnds 2-6: Ch 2, [FPdc around next st, BPdc around next st] 21 times, join. (42)
      Rnd 7: With A, [sc 20, inc] x 2 (44)
      Rnds 8-9: sc in each st around (44)
      Rnd 10: sc 20, inc x 4, sc 20 (48)
      Rnds 11-13: sc in each st around (48)
      Rnd 14: sc 20, [inc, sc] x 4, sc 20 (52)
      Rnds 15-17: sc in each st around (52)
      Rnd 18: sc 20, [sc, inc, sc] x 4, sc 20 (56)
      Rnds 19-22: sc in each st around (56)
      Rnd 23: sc 22, ch 2, skip 12 sts, sc 22 (44 sc, 2 ch)
      Rnd 24: sc in each st and ch around (46)
      Rnds 25-35: sc in each st around (46)
      Fasten off. Lay the hand flat with the thumb opening at one edge. Clip the front to the back with three markers, so that from the thumb edge the four openings have 12, 12, 12 and 10 stitches. The first round of each finger uses those stitches, and puts its two extra ones in the gaps between the fingers.
    depth: 0.24
  - name: Index finger
    rows: |
      Join A to the opening next to the thumb.
      Rnd 1: work 14 sc evenly around the opening (14)
      Rnds 2-15: sc in each st around (14)
      Rnds 16-18: With B, sc in each st around (14)
      Rnd 19: dec x 7 (7)
    attach: { to: Hand, at: { landmark: end, offset: -7.2 }, worked: true }
    direction: [-0.1, 1, 0]
  - name: Middle finger
    rows: |
      Join A to the second opening.
      Rnd 1: work 14 sc evenly around the opening (14)
      Rnds 2-17: sc in each st around (14)
      Rnds 18-20: With B, sc in each st around (14)
      Rnd 21: dec x 7 (7)
    attach: { to: Hand, at: { landmark: end, offset: -2.4 }, worked: true }
    direction: [-0.02, 1, 0]
  - name: Ring finger
    rows: |
      Join A to the third opening.
      Rnd 1: work 14 sc evenly around the opening (14)
      Rnds 2-15: sc in each st around (14)
      Rnds 16-18: With B, sc in each st around (14)
      Rnd 19: dec x 7 (7)
    attach: { to: Hand, at: { landmark: end, offset: 2.5 }, worked: true }
    direction: [0.06, 1, 0]
  - name: Little finger
    rows: |
      Join A to the last opening.
      Rnd 1: work 12 sc evenly around the opening (12)
      Rnds 2-11: sc in each st around (12)
      Rnds 12-14: With B, sc in each st around (12)
      Rnd 15: dec x 6 (6)
    attach: { to: Hand, at: { landmark: end, offset: 7.3 }, worked: true }
    direction: [0.16, 1, 0]
  - name: Thumb
    rows: |
      Join A to the first skipped stitch of the thumb opening.
      Rnd 1: sc in each of the 12 skipped sts, work 4 sc evenly along the chain (16)
      Rnds 2-12: sc in each st around (16)
      Rnds 13-15: With B, sc in each st around (16)
      Rnd 16: dec x 8 (8)
    attach: { to: Hand, at: opening, worked: true }
finishing:
  - Close any small gaps between the fingers with the yarn tails, then weave in the ends.
view: { background: blush }
