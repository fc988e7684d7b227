title: Midnight Lace Evening Gauntlets
description: Five-finger evening gloves in fine thread, with an open mesh hand and a flared cuff of fans. A bracelet of pale popcorns draws them in at the wrist.
difficulty: advanced
access: pro
published: 2026-02-02
yarn: { weight: 0, fiber: mercerised cotton }
hookMm: 2
colors: { A: navy, B: cream }
fit: hand woman M
pair: true
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - Before a round that is worked only into chain spaces, slip stitch along to the first space. Rounds that also use the stitches start at the join.
  - Try the glove on before you close each finger, and add or leave out a round to suit.
pieces:
  - name: Gauntlet
    rows: |
      With B, ch 96 loosely, join with sl st to form a ring.
      Rnd 1: Ch 1, sc in each ch around, join. (96)
      Rnd 2: Ch 3, [skip 3 sts, (3 tr, ch 2, 3 tr) in next st, skip 4 sts] 12 times, join. (72 tr)
      Rnds 3-7: With A, ch 3, (3 tr, ch 2, 3 tr) in each ch-2 sp around, join. (72 tr)
      Rnds 8-14: Ch 3, (2 tr, ch 2, 2 tr) in each ch-2 sp around, join. (48 tr)
      Rnd 15: With B, ch 1, sc in each st and ch around, join. (72)
      Rnd 16: Ch 1, [sc 10, sc2tog] 6 times, join. (66)
      Rnd 17: Ch 2, [popcorn in next st, dc 2] 22 times, join. (66)
      Rnd 18: With A, ch 2, [dc 10, 2 dc in next st] 6 times, join. (72)
      Rnd 19: Ch 2, [dc in next st, ch 2, skip 2 sts] 24 times, join. (24 dc)
      Rnds 20-30: Ch 2, (dc, ch 2) in each ch-2 sp around, join. (24 dc)
      Rnd 31: Ch 1, 3 sc in each ch-2 sp around, join. (72)
      Rnd 32: Ch 1, sc 30, [inc, sc] 6 times, sc 30, join. (78)
      Rnd 33: Ch 1, sc 30, ch 6, skip 18 sts, sc 30, join. (60 sc, 6 ch)
      Rnd 34: Ch 1, sc in each st and ch around, join. (66)
      Rnd 35: Ch 2, [dc in next st, ch 2, skip 2 sts] 22 times, join. (22 dc)
      Rnds 36-42: Ch 2, (dc, ch 2) in each ch-2 sp around, join. (22 dc)
      Rnd 43: Ch 1, 3 sc in each ch-2 sp around, join. (66)
      Fasten off. Lay the hand flat with the thumb opening at one edge. Clip the front to the back with three markers, so that from the thumb edge the four openings have 18, 16, 16 and 16 stitches. The first round of each finger adds two stitches in each gap between fingers.
    depth: 0.24
  - name: Index finger
    rows: |
      Join A to the opening next to the thumb.
      Rnd 1: Ch 1, work 20 sc evenly around the opening, join. (20)
      Rnds 2-14: Ch 2, dc in each st around, join. (20)
      Rnd 15: Ch 2, dc2tog 10 times, join. (10)
    closeEnd: gather
    attach: { to: Gauntlet, at: { landmark: end, offset: -10.4 }, worked: true }
    direction: [-0.12, 1, 0]
  - name: Middle finger
    rows: |
      Join A to the second opening.
      Rnd 1: Ch 1, work 20 sc evenly around the opening, join. (20)
      Rnds 2-16: Ch 2, dc in each st around, join. (20)
      Rnd 17: Ch 2, dc2tog 10 times, join. (10)
    closeEnd: gather
    attach: { to: Gauntlet, at: { landmark: end, offset: -3.5 }, worked: true }
    direction: [-0.03, 1, 0]
  - name: Ring finger
    rows: |
      Join A to the third opening.
      Rnd 1: Ch 1, work 20 sc evenly around the opening, join. (20)
      Rnds 2-14: Ch 2, dc in each st around, join. (20)
      Rnd 15: Ch 2, dc2tog 10 times, join. (10)
    closeEnd: gather
    attach: { to: Gauntlet, at: { landmark: end, offset: 3.6 }, worked: true }
    direction: [0.07, 1, 0]
  - name: Little finger
    rows: |
      Join A to the last opening.
      Rnd 1: Ch 1, work 18 sc evenly around the opening, join. (18)
      Rnds 2-11: Ch 2, dc in each st around, join. (18)
      Rnd 12: Ch 2, dc2tog 9 times, join. (9)
    closeEnd: gather
    attach: { to: Gauntlet, at: { landmark: end, offset: 10.4 }, worked: true }
    direction: [0.2, 1, 0]
  - name: Thumb
    rows: |
      Join A to the first skipped stitch of the thumb opening.
      Rnd 1: Ch 1, sc in each of the 18 skipped sts, work 6 sc evenly along the chain, join. (24)
      Rnds 2-11: Ch 2, dc in each st around, join. (24)
      Rnd 12: Ch 2, dc2tog 12 times, join. (12)
    closeEnd: gather
    attach: { to: Gauntlet, at: opening, worked: true }
    direction: [-0.8, 1, 0]
finishing:
  - Close any small gaps between the fingers with a stitch of A. Dampen the gauntlets and dry them over a rolled towel to open the lace.
view: { background: blush }
