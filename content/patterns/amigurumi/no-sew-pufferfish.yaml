title: No-Sew Pufferfish
description: A fully inflated pufferfish covered in popcorn-stitch spines. Its fins and tail are crocheted straight onto the ball, so nothing is sewn on.
difficulty: easy
access: free
published: 2026-04-13
yarn: { weight: 4, fiber: acrylic }
hookMm: 3.5
colors: { A: sunflower, B: cream, C: teal, D: toffee }
notes:
  - Change to D in the last yarn over before each dark popcorn, and push the popcorn to the outside as you close it.
pieces:
  - name: Body
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [popcorn in D, sc in A, inc in A] x 6 (24)
      Rnd 5: With A, [sc 3, inc] x 6 (30)
      Rnd 6: [sc 4, inc] x 6 (36)
      Rnd 7: [sc 2 in A, popcorn in D, sc in A] x 9 (36)
      Rnd 8: With A, [sc 5, inc] x 6 (42)
      Rnd 9: [sc 6, inc] x 6 (48)
      Rnd 10: [popcorn in D, sc 3 in A] x 12 (48)
      Rnds 11-13: With A, sc in each st around (48)
      Rnd 14: [sc in A, popcorn in D, sc 2 in A] x 2, sc 32 in A, [sc 2 in A, popcorn in D, sc in A] x 2 (48)
      Rnds 15-17: With B, sc in each st around (48)
      Rnd 18: [sc 2, popcorn, sc] x 12 (48)
      Rnd 19: [sc 6, dec] x 6 (42)
      Rnd 20: [sc 5, dec] x 6 (36)
      Rnd 21: [sc, popcorn, sc 2] x 9 (36)
      Rnd 22: [sc 2, dec] x 9 (27)
      Rnd 23: [sc, dec] x 9 (18)
      Rnd 24: dec x 9 (9)
    details:
      - { kind: safetyEyes, sizeMm: 14, at: { round: 12, side: front, apart: 8 } }
      - { kind: embroidery, shape: smile, at: { round: 15, side: front } }
      - { kind: blush, at: { round: 14, side: front, apart: 12 } }
  - name: Fin
    rows: |
      Join C around a stitch of Rnd 14 at one side of the body, 8 stitches behind the eye. Row 1 takes one stitch on each of Rnds 14 to 16. Work the second fin on the other side.
      Row 1: With C, ch 1, work 3 sc evenly down the body, turn. (3)
      Row 2: Ch 1, inc, sc, inc, turn. (5)
      Row 3: Ch 1, inc, sc 3, inc, turn. (7)
      Row 4: Ch 1, sl st, sc, hdc, 3 dc in next st, hdc, sc, sl st. (9)
    attach: { to: Body, at: { round: [14, 16], side: sides }, worked: true }
    direction: [1, 0.1, 0]
  - name: Tail
    rows: |
      Join C around a stitch of Rnd 12 at the centre back.
      Row 1: With C, ch 1, work 4 sc evenly down the body, turn. (4)
      Rows 2-3: Ch 1, inc, sc to last st, inc, turn. (8)
      Row 4: Ch 2 (does not count as a st), 2 dc in next st, dc, sc 4, dc, 2 dc in next st. (10)
    attach: { to: Body, at: { round: [12, 15], side: back }, worked: true }
    direction: back
    facing: right
view: { azimuth: 12, elevation: 8, background: sky }
