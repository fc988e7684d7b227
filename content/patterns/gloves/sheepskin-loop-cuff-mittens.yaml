title: Sheepskin Loop-Cuff Mittens
description: Toffee-coloured mittens with a shaggy cream cuff of loop stitch, like a pair cut from sheepskin. The cuff is wide enough to pull over a jumper sleeve.
difficulty: easy
access: pro
published: 2026-08-17
yarn: { weight: 5, fiber: wool and alpaca }
hookMm: 6
colors: { A: cream, B: toffee }
fit: hand woman M
pair: true
notes:
  - Loops form on the side that faces away from you. Bring each one to the outside of the cuff before you finish its stitch.
pieces:
  - name: Mitten
    rows: |
      With A, ch 25 loosely, join with sl st to form a ring.
      Rnd 1: sc in each ch around (25)
      Rnds 2-7: loop st in each st around (25)
      Rnd 8: With B, [sc 6, dec] x 3, sc (22)
      Rnds 9-10: sc in each st around (22)
      Rnd 11: sc 10, inc x 2, sc 10 (24)
      Rnd 12: sc 11, inc x 2, sc 11 (26)
      Rnd 13: sc 12, inc x 2, sc 12 (28)
      Rnds 14-15: sc in each st around (28)
      Rnd 16: sc 11, ch 2, skip 6 sts, sc 11 (22 sc, 2 ch)
      Rnd 17: sc in each st and ch around (24)
      Rnds 18-28: sc in each st around (24)
      Rnd 29: [sc 4, dec] x 4 (20)
      Rnd 30: [sc 3, dec] x 4 (16)
      Rnd 31: [sc 2, dec] x 4 (12)
      Rnd 32: dec x 6 (6)
    depth: 0.38
    details:
      - {
          kind: embroidery,
          name: three lines,
          shape: [[[0, -2], [0, 0], [0, 2.4]], [[-1.3, -2], [-1.6, 0], [-1.9, 2]], [[1.3, -2], [1.6, 0], [1.9, 2]]],
          color: A,
          at: { round: 21 },
          note: 'First lay the pair with their thumbs facing each other, so that you get a left and a right.',
        }
  - name: Thumb
    rows: |
      Join B to the first skipped stitch of the opening.
      Rnd 1: sc in each of the 6 skipped sts, work 4 sc evenly along the chain (10)
      Rnds 2-7: sc in each st around (10)
      Rnd 8: dec x 5 (5)
    attach: { to: Mitten, at: opening, worked: true }
view: { background: sage }
