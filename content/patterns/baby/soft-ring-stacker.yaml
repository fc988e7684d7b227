title: Sunset Ring Stacker
description: Four plump rings in falling sizes slip over a stuffed post on a wide base. Every part is soft, which suits a baby who has only just learnt to sit.
difficulty: easy
access: free
published: 2026-09-07
yarn: { weight: 4, fiber: cotton }
hookMm: 3.5
colors: { A: cream, B: teal, C: rose, D: apricot, E: sunflower }
notes:
  - All four rings have the same hole. They stay loose, and are not sewn to the post.
pieces:
  - name: Post
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 4, inc] x 6 (36)
      Rnd 7: [sc 5, inc] x 6 (42)
      Rnd 8: [sc 6, inc] x 6 (48)
      Rnd 9: [sc 7, inc] x 6 (54)
      Rnd 10: [sc 8, inc] x 6 (60)
      Rnd 11: [sc 9, inc] x 6 (66)
      Rnd 12: [sc 10, inc] x 6 (72)
      Rnd 13: sc in back loop only of each st around (72)
      Rnd 14: sc in each st around (72)
      Rnd 15: Working in back loops only, [sc 6, dec] x 9 (63)
      Rnd 16: [sc 5, dec] x 9 (54)
      Rnd 17: [sc 7, dec] x 6 (48)
      Rnd 18: [sc 6, dec] x 6 (42)
      Rnd 19: [sc 5, dec] x 6 (36)
      Rnd 20: [sc 4, dec] x 6 (30)
      Rnd 21: [sc 3, dec] x 6 (24)
      Rnd 22: [sc 2, dec] x 6 (18)
      Stuff the base thinly so that it stays flat. Stuff the post very firmly as you go.
      Rnds 23-45: sc in each st around (18)
      Rnd 46: [sc, dec] x 6 (12)
      Rnd 47: dec x 6 (6)
    shape: stuffed
    direction: down
  - name: Large ring
    rows: |
      With B, ch 24, join with sl st to form a ring.
      Rnd 1: sc in each ch around (24)
      Rnd 2: [sc 2, inc] x 8 (32)
      Rnd 3: [sc 3, inc] x 8 (40)
      Rnd 4: [sc 4, inc] x 8 (48)
      Rnd 5: [sc 7, inc] x 6 (54)
      Rnd 6: [sc 8, inc] x 6 (60)
      Rnd 7: [sc 9, inc] x 6 (66)
      Rnds 8-11: sc in each st around (66)
      Rnd 12: [sc 9, dec] x 6 (60)
      Rnd 13: [sc 8, dec] x 6 (54)
      Rnd 14: [sc 7, dec] x 6 (48)
      Rnd 15: [sc 4, dec] x 8 (40)
      Rnd 16: [sc 3, dec] x 8 (32)
      Rnd 17: [sc 2, dec] x 8 (24)
      Fasten off, leaving a long tail for sewing.
    shape: ring
    attach: { to: Post, at: { round: 25 }, worked: true }
  - name: Medium ring
    rows: |
      With C, ch 24, join with sl st to form a ring.
      Rnd 1: sc in each ch around (24)
      Rnd 2: [sc 2, inc] x 8 (32)
      Rnd 3: [sc 3, inc] x 8 (40)
      Rnd 4: [sc 4, inc] x 8 (48)
      Rnd 5: [sc 5, inc] x 8 (56)
      Rnds 6-10: sc in each st around (56)
      Rnd 11: [sc 5, dec] x 8 (48)
      Rnd 12: [sc 4, dec] x 8 (40)
      Rnd 13: [sc 3, dec] x 8 (32)
      Rnd 14: [sc 2, dec] x 8 (24)
      Fasten off, leaving a long tail for sewing.
    shape: ring
    attach: { to: Post, at: { round: 30 }, worked: true }
  - name: Small ring
    rows: |
      With D, ch 24, join with sl st to form a ring.
      Rnd 1: sc in each ch around (24)
      Rnd 2: [sc 2, inc] x 8 (32)
      Rnd 3: [sc 3, inc] x 8 (40)
      Rnd 4: [sc 4, inc] x 8 (48)
      Rnds 5-9: sc in each st around (48)
      Rnd 10: [sc 4, dec] x 8 (40)
      Rnd 11: [sc 3, dec] x 8 (32)
      Rnd 12: [sc 2, dec] x 8 (24)
      Fasten off, leaving a long tail for sewing.
    shape: ring
    attach: { to: Post, at: { round: 35 }, worked: true }
  - name: Top ring
    rows: |
      With E, ch 24, join with sl st to form a ring.
      Rnd 1: sc in each ch around (24)
      Rnd 2: [sc 2, inc] x 8 (32)
      Rnd 3: [sc 3, inc] x 8 (40)
      Rnds 4-8: sc in each st around (40)
      Rnd 9: [sc 3, dec] x 8 (32)
      Rnd 10: [sc 2, dec] x 8 (24)
      Fasten off, leaving a long tail for sewing.
    shape: ring
    attach: { to: Post, at: { round: 39 }, worked: true }
finishing:
  - Slide the rings onto the post, largest first.
  - Go over every seam a second time and bury the ends deep inside. Check the toy before each use, and keep it out of the cot.
view: { background: sky, elevation: 16 }
