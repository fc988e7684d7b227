title: Market Trader Half-Finger Gloves
description: Men’s gloves with four short open fingers and a twin-striped cuff. They keep the knuckles covered and leave the fingertips free for coins, keys and screens.
difficulty: intermediate
access: free
published: 2026-05-11
yarn: { weight: 3, fiber: tweed wool }
hookMm: 3.75
colors: { A: olive, B: rust }
fit: hand man M
pair: true
notes:
  - The chains at the start of a round do not count as a stitch. The hand is worked in joined rounds, and the fingers in a spiral.
pieces:
  - name: Hand
    rows: |
      With A, ch 36 loosely, join with sl st to form a ring.
      Rnd 1: Ch 2, dc in each ch around, join. (36)
      Rnd 2: Ch 2, [FPdc around next 2 sts, BPdc around next 2 sts] 9 times, join. (36)
      Rnd 3: With B, repeat Rnd 2. (36)
      Rnd 4: With A, repeat Rnd 2. (36)
      Rnds 5-6: Repeat Rnds 3-4. (36)
      Rnd 7: Ch 1, [hdc 8, 2 hdc in next st] 4 times, join. (40)
      Rnd 8: Ch 1, hdc 19, 2 hdc in each of next 2 sts, hdc 19, join. (42)
      Rnd 9: Ch 1, hdc 19, 2 hdc in next st, hdc 2, 2 hdc in next st, hdc 19, join. (44)
      Rnd 10: Ch 1, hdc 19, 2 hdc in next st, hdc 4, 2 hdc in next st, hdc 19, join. (46)
      Rnd 11: Ch 1, hdc 19, 2 hdc in next st, hdc 6, 2 hdc in next st, hdc 19, join. (48)
      Rnds 12-14: Ch 1, hdc in each st around, join. (48)
      Rnd 15: Ch 1, hdc 19, ch 2, skip 10 sts, hdc 19, join. (38 hdc, 2 ch)
      Rnd 16: Ch 1, hdc in each st and ch around, join. (40)
      Rnds 17-20: Ch 1, hdc in each st around, join. (40)
      Fasten off. Lay the hand flat with the thumb opening at one edge. Clip the back to the palm with three markers to make four openings of 10 stitches. The first round of each finger uses those stitches, and puts its extra ones in the gaps between the fingers.
    depth: 0.25
  - name: Index finger
    rows: |
      Join A to the opening next to the thumb.
      Rnd 1: work 13 sc evenly around the opening (13)
      Rnds 2-5: sc in each st around (13)
      Rnd 6: With B, sc in each st around, join. (13)
    attach: { to: Hand, at: { landmark: end, offset: -6.4 }, by: start, worked: true }
    direction: [-0.15, 1, 0]
  - name: Middle finger
    rows: |
      Join A to the second opening.
      Rnd 1: work 13 sc evenly around the opening (13)
      Rnds 2-6: sc in each st around (13)
      Rnd 7: With B, sc in each st around, join. (13)
    attach: { to: Hand, at: { landmark: end, offset: -2.1 }, by: start, worked: true }
    direction: [-0.04, 1, 0]
  - name: Ring finger
    rows: |
      Join A to the third opening.
      Rnd 1: work 13 sc evenly around the opening (13)
      Rnds 2-5: sc in each st around (13)
      Rnd 6: With B, sc in each st around, join. (13)
    attach: { to: Hand, at: { landmark: end, offset: 2.2 }, by: start, worked: true }
    direction: [0.07, 1, 0]
  - name: Little finger
    rows: |
      Join A to the last opening.
      Rnd 1: work 12 sc evenly around the opening (12)
      Rnds 2-4: sc in each st around (12)
      Rnd 5: With B, sc in each st around, join. (12)
    attach: { to: Hand, at: { landmark: end, offset: 6.4 }, by: start, worked: true }
    direction: [0.2, 1, 0]
  - name: Thumb
    rows: |
      Join A to the first skipped stitch of the thumb opening.
      Rnd 1: sc in each of the 10 skipped sts, work 5 sc evenly along the chain (15)
      Rnds 2-6: sc in each st around (15)
      Rnd 7: With B, sc in each st around, join. (15)
    attach: { to: Hand, at: opening, worked: true }
    direction: [-1, 1, 0]
finishing:
  - Close any gaps at the base of the fingers with the yarn tails, then weave in the ends.
view: { background: stone }
