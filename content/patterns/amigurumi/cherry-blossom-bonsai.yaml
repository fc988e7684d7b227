title: Cherry Blossom Bonsai
description: A leaning bonsai with ridged bark and three clouds of popcorn-stitch blossom. It grows from a shallow oval dish of moss on a hidden wire frame.
difficulty: advanced
access: pro
published: 2026-04-06
yarn: { weight: 2, fiber: cotton }
hookMm: 2.5
colors: { A: petrol, B: moss, C: chestnut, D: pink, E: blush }
notes:
  - Make the frame first. Cut the wire into three, twist the lower halves together and bend their ends into a flat foot. This is an ornament and not a toy.
notions:
  - Aluminium wire, 2 mm thick, 50 cm
  - Flat bag of weighting pellets for the dish
pieces:
  - name: Dish
    rows: |
      With A, ch 12.
      Rnd 1: Sc in 2nd ch from hook, sc in next 9 ch, 3 sc in last ch, working along the other side of the chain, sc in next 9 ch, 2 sc in last ch (24)
      Rnd 2: inc, sc 9, inc x 3, sc 9, inc x 2 (30)
      Rnd 3: sc, inc, sc 9, [sc, inc] x 3, sc 9, [sc, inc] x 2 (36)
      Rnd 4: sc 2, inc, sc 9, [sc 2, inc] x 3, sc 9, [sc 2, inc] x 2 (42)
      Rnd 5: sc 3, inc, sc 9, [sc 3, inc] x 3, sc 9, [sc 3, inc] x 2 (48)
      Rnd 6: sc 4, inc, sc 9, [sc 4, inc] x 3, sc 9, [sc 4, inc] x 2 (54)
      Rnd 7: sc 5, inc, sc 9, [sc 5, inc] x 3, sc 9, [sc 5, inc] x 2 (60)
      Rnd 8: sc in back loop only of each st around (60)
      Rnds 9-11: sc in each st around (60)
      Rnd 12: BPsc in each st around (60)
      Stand the frame in the dish, a little left of centre, and lay the pellets on its foot. Stuff lightly as the moss closes around the wire.
      Rnd 13: With B, working in back loops only, sc 5, dec, sc 9, [sc 5, dec] x 3, sc 9, [sc 5, dec] x 2 (54)
      Rnd 14: sc 4, dec, sc 9, [sc 4, dec] x 3, sc 9, [sc 4, dec] x 2 (48)
      Rnd 15: sc 3, dec, sc 9, [sc 3, dec] x 3, sc 9, [sc 3, dec] x 2 (42)
      Rnd 16: sc 2, dec, sc 9, [sc 2, dec] x 3, sc 9, [sc 2, dec] x 2 (36)
      Rnd 17: sc, dec, sc 9, [sc, dec] x 3, sc 9, [sc, dec] x 2 (30)
      Rnd 18: dec, sc 9, dec x 3, sc 9, dec x 2 (24)
    closeEnd: seam
  - name: Trunk
    rows: |
      Start at the top.
      Rnd 1: With C, 6 sc in a magic ring (6)
      Rnd 2: inc x 4, sc 2 (10)
      Rnds 3-10: [sc, FPsc] x 5 (10)
      Rnd 11: [inc, FPsc] x 5 (15)
      Rnds 12-21: [sc 2, FPsc] x 5 (15)
      Rnd 22: [sc, inc, FPsc] x 5 (20)
      Rnds 23-24: [sc 3, FPsc] x 5 (20)
    attach:
      {
        to: Dish,
        at: { landmark: end, offset: -3 },
        sink: 2,
        note: 'First slide the trunk over the frame, leading one wire out at Rnd 11 and another on the opposite side at Rnd 15, and trimming the third to fit.',
      }
    direction: [0.55, 1, 0]
    bend: { degrees: 60, toward: left }
  - name: Low branch
    rows: |
      Rnd 1: With C, 6 sc in a magic ring (6)
      Rnds 2-6: sc in each st around (6)
      Rnd 7: [sc 2, inc] x 2 (8)
      Rnds 8-12: sc in each st around (8)
    attach:
      {
        to: Trunk,
        at: { round: 11, side: right },
        note: 'First trim the Rnd 11 wire to fit, fold over the end and slide the branch on.',
      }
    direction: [1, -0.1, 0.2]
    bend: { degrees: 40, toward: up }
  - name: High branch
    rows: |
      Rnd 1: With C, 6 sc in a magic ring (6)
      Rnds 2-9: sc in each st around (6)
      Rnd 10: [sc 2, inc] x 2 (8)
      Rnds 11-15: sc in each st around (8)
    attach:
      {
        to: Trunk,
        at: { round: 15, side: left },
        note: 'First trim the Rnd 15 wire to fit, fold over the end and slide the branch on.',
      }
    direction: [-1, 0.1, 0.1]
    bend: { degrees: 35, toward: up }
  - name: Crown
    rows: |
      Rnd 1: With D, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [popcorn in E, inc in D] x 6 (18)
      Rnd 4: With D, [sc 2, inc] x 6 (24)
      Rnd 5: [sc, popcorn, inc] x 8 (32)
      Rnd 6: [sc 3, inc] x 8 (40)
      Rnd 7: [popcorn in E, sc 3 in D] x 10 (40)
      Rnd 8: With D, [sc 4, inc] x 8 (48)
      Rnd 9: [sc 2, popcorn] x 16 (48)
      Rnd 10: [sc 4, dec] x 8 (40)
      Rnd 11: [sc 3, dec] x 8 (32)
      Rnd 12: [sc 2, dec] x 8 (24)
      Rnd 13: [sc, dec] x 8 (16)
      Rnd 14: dec x 8 (8)
    attach: { to: Trunk, at: start, by: side }
  - name: Low blossom
    rows: |
      Rnd 1: With D, 8 sc in a magic ring (8)
      Rnd 2: inc x 8 (16)
      Rnd 3: [popcorn in E, inc in D] x 8 (24)
      Rnd 4: With D, [sc 2, inc] x 8 (32)
      Rnd 5: [sc, popcorn, sc 2] x 8 (32)
      Rnd 6: [sc 3 in D, popcorn in E] x 8 (32)
      Rnd 7: With D, [sc 2, dec] x 8 (24)
      Rnd 8: [sc, dec] x 8 (16)
      Rnd 9: dec x 8 (8)
    attach: { to: Low branch, at: { round: 2, side: top }, by: side }
  - name: High blossom
    rows: |
      Rnd 1: With D, 7 sc in a magic ring (7)
      Rnd 2: inc x 7 (14)
      Rnd 3: [popcorn in E, inc in D] x 7 (21)
      Rnd 4: With D, [sc 2, inc] x 7 (28)
      Rnd 5: [sc, popcorn, sc 2] x 7 (28)
      Rnd 6: [sc 3 in D, popcorn in E] x 7 (28)
      Rnd 7: With D, [sc 2, dec] x 7 (21)
      Rnd 8: [sc, dec] x 7 (14)
      Rnd 9: dec x 7 (7)
    attach: { to: High branch, at: { round: 2, side: top }, by: side }
view: { elevation: 14, background: cream }
