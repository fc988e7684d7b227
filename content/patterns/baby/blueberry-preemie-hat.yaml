title: Blueberry Preemie Hat
description: A very small, smooth hat for an early arrival, topped with a leafy cap and a stubby stalk. It has no seam, and the brim turns up or down as the baby grows.
difficulty: beginner
access: free
published: 2026-01-26
yarn: { weight: 2, fiber: cotton-bamboo }
hookMm: 3.5
colors: { A: cornflower, B: green, C: lavender }
fit: head preemie
notes:
  - The number in brackets at the end of a round is how many stitches you should have. Count them before you go on.
  - If the hat is for a neonatal unit, ask first which sizes and yarns it accepts, and follow the nurses' advice on when it is worn.
pieces:
  - name: Hat
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: With A, [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 2, inc, sc 2] x 6 (36)
      Rnd 7: [sc 5, inc] x 6 (42)
      Rnd 8: sc in each st around (42)
      Rnd 9: [sc 3, inc, sc 3] x 6 (48)
      Rnd 10: sc in each st around (48)
      Rnd 11: [sc 11, inc] x 4 (52)
      Rnds 12-21: sc in each st around (52)
      Rnds 22-28: With C, sc in each st around (52)
    cuffCm: 1.5
    depth: 0.9
  - name: Stalk
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnds 2-5: sc in each st around (6)
    shape: firm
    attach: { to: Hat, at: start, note: Sew around its open end twice. }
    bend: { degrees: 35, toward: right }
  - name: Leaf
    rows: |
      Rnd 1: With B, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnd 3: [sc, inc] x 3 (9)
      Rnds 4-6: sc in each st around (9)
      Rnd 7: [sc, dec] x 3 (6)
    plural: Leaves
    shape: flattened
    attach:
      {
        to: Hat,
        at: { round: 2, around: 5 },
        sink: -0.5,
        note: Curve each leaf over the hat and stitch it down all the way to its tip.,
      }
    direction: [0, 0.3, 1]
    bend: { degrees: 50, toward: down }
finishing:
  - Wash the hat in unscented detergent. At home, take it off before the baby sleeps.
view: { background: butter, elevation: 26 }
