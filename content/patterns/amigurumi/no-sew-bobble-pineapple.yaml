title: No-Sew Bobble Pineapple
description: A knobbly pineapple with offset rounds of bobbles and a smooth patch for its face. The spiky leaves are crocheted straight onto the top, one chain at a time.
difficulty: easy
access: pro
published: 2026-07-27
yarn: { weight: 3, fiber: cotton }
hookMm: 3
colors: { A: sunflower, B: green }
notes:
  - Push each bobble to the outside, and pull the next stitch snug to hold it there.
pieces:
  - name: Fruit
    rows: |
      Rnd 1: With B, 5 sc in a magic ring (5)
      Rnd 2: inc x 5 (10)
      Rnd 3: With A, inc x 10 (20)
      Rnd 4: [sc, inc] x 10 (30)
      Rnd 5: [sc 4, inc] x 6 (36)
      Rnd 6: [bobble, sc 2] x 12 (36)
      Rnd 7: [sc 5, inc] x 6 (42)
      Rnd 8: [sc, bobble, sc] x 14 (42)
      Rnd 9: sc in each st around (42)
      Rnd 10: [sc 2, bobble] x 14 (42)
      Rnd 11: sc in each st around (42)
      Rnd 12: [sc, bobble, sc] x 5, sc 12, [sc, bobble, sc] x 5 (42)
      Rnd 13: sc in each st around (42)
      Rnd 14: [bobble, sc 2] x 5, sc 12, [sc 2, bobble] x 5 (42)
      Rnd 15: sc in each st around (42)
      Rnd 16: [sc, bobble, sc] x 5, sc 12, [sc, bobble, sc] x 5 (42)
      Rnd 17: sc in each st around (42)
      Rnd 18: [sc 2, bobble] x 14 (42)
      Rnd 19: [sc 5, dec] x 6 (36)
      Rnd 20: [sc, bobble, sc] x 12 (36)
      Rnd 21: [sc 2, dec] x 9 (27)
      Rnd 22: [sc, dec] x 9 (18)
      Rnd 23: dec x 9 (9)
    details:
      - { kind: safetyEyes, sizeMm: 8, at: { round: 13, side: front, apart: 6 } }
      - { kind: embroidery, shape: smile, at: { round: 15, side: front } }
      - { kind: blush, at: { round: 15, side: front, apart: 9 } }
  - name: Outer leaf
    rows: |
      Join B around a stitch of Rnd 3. Space the seven outer leaves evenly around that round.
      With B, ch 9.
      Row 1: Sl st in 2nd ch from hook, sc in next ch, hdc in next ch, dc in next 2 ch, hdc in next ch, sc in next ch, sl st in last ch. (8)
      Slip stitch around the next stitch of the fruit to anchor the leaf.
    attach: { to: Fruit, at: { round: 3, around: 7 }, by: edge, worked: true }
    direction: [0, 1, 0.4]
    bend: { degrees: 70, toward: front }
  - name: Inner leaf
    rows: |
      Join B around a stitch of Rnd 1. Work one inner leaf on each of its five stitches.
      With B, ch 13.
      Row 1: Sl st in 2nd ch from hook, sc in next 2 ch, hdc in next 2 ch, dc in next 2 ch, hdc in next 2 ch, sc in next 2 ch, sl st in last ch. (12)
      Slip stitch around the same stitch of the fruit to anchor the leaf.
    attach: { to: Fruit, at: { round: 1, around: 5 }, by: edge, worked: true }
    direction: [0, 1, 0.1]
    bend: { degrees: 50, toward: front }
view: { elevation: 10, background: blush }
