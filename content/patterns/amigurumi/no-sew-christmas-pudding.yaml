title: No-Sew Christmas Pudding
description: A round pudding with brandy sauce dripping down its sides and a sprig of holly on top. The berries and drips are worked in as you go, and the leaves are crocheted straight onto it.
difficulty: easy
access: free
published: 2026-12-14
yarn: { weight: 3, fiber: wool blend }
hookMm: 3
colors: { A: toffee, B: cream, C: green, D: red, E: chocolate }
notes:
  - Change colour in the last yarn over of the stitch before, and crochet over the colour that is resting.
pieces:
  - name: Pudding
    rows: |
      Rnd 1: With D, 6 sc in a magic ring (6)
      Rnd 2: [bobble, inc] x 3 (9)
      Rnd 3: With B, inc x 9 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 4, inc] x 6 (36)
      Rnd 7: [sc 5, inc] x 6 (42)
      Rnd 8: sc in each st around (42)
      Rnd 9: [sc 6, inc] x 6 (48)
      Rnd 10: sc in each st around (48)
      Rnd 11: [sc 5 in B, sc 3 in A] x 6 (48)
      Rnd 12: [sc in A, sc 3 in B, sc 4 in A] x 6 (48)
      Rnd 13: [sc 9 in A, sc 3 in B, sc 4 in A] x 3 (48)
      Rnds 14-19: With A, sc in each st around (48)
      Rnd 20: [sc 6, dec] x 6 (42)
      Rnd 21: sc in each st around (42)
      Rnd 22: [sc 4, dec] x 7 (35)
      Rnd 23: [sc 3, dec] x 7 (28)
      Rnd 24: [sc 2, dec] x 7 (21)
      Rnd 25: [sc, dec] x 7 (14)
      Rnd 26: dec x 7 (7)
    details:
      - { kind: safetyEyes, sizeMm: 8, at: { round: 15, side: front, apart: 7 } }
      - { kind: embroidery, shape: smile, at: { round: 17, side: front } }
      - { kind: blush, at: { round: 17, side: front, apart: 10 } }
      - {
          kind: embroidery,
          name: currants,
          shape: knot,
          color: E,
          at:
            [
              { round: 15, side: front, apart: 15 },
              { round: 19, side: front, apart: 15 },
              { round: 16, side: back, apart: 8 },
            ],
        }
  - name: Holly leaf
    rows: |
      Join C around a stitch of Rnd 3, beside the berries. Work the second leaf on the opposite side.
      With C, ch 8.
      Rnd 1: Sc in 2nd ch from hook, hdc in next ch, picot, dc in next 2 ch, picot, hdc in next ch, sc in next ch, 3 sc in last ch, working along the other side of the chain, sc in next ch, hdc in next ch, picot, dc in next 2 ch, picot, hdc in next ch, sc in last ch (15)
    attach: { to: Pudding, at: { round: 3, side: sides }, by: edge, worked: true }
    shape: flat
    direction: [1, 0.6, 0]
    facing: [0, 0.4, 1]
view: { elevation: 20, background: sky }
