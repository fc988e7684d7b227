title: Lighthouse Stacking Cups
description: Four soft cups that nest inside one another, or turn over and stack into a striped lighthouse. Each is one piece in single crochet, and there is nothing to stuff or sew together.
difficulty: beginner
access: pro
published: 2026-07-06
yarn: { weight: 5, fiber: cotton }
hookMm: 4.5
colors: { A: denim, B: red, C: white, D: sunflower }
notes:
  - The hook is small for the yarn on purpose, because tight stitches let the cups stand.
  - The top of each stitch is a V. Working only into its back loop, the half that is further from you, makes the fabric turn a sharp corner.
pieces:
  - name: Sea cup
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 4, inc] x 6 (36)
      Rnd 7: [sc 5, inc] x 6 (42)
      Rnd 8: [sc 6, inc] x 6 (48)
      Rnd 9: sc in back loop only of each st around (48)
      Rnds 10-13: sc in each st around (48)
      Rnd 14: With C, sc in each st around (48)
      Rnd 15: With A, sl st in each st around (48)
    shape: firm
    direction: up
  - name: Door cup
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 4, inc] x 6 (36)
      Rnd 7: sc in back loop only of each st around (36)
      Rnds 8-9: sc in each st around (36)
      Rnds 10-14: With C, sc in each st around (36)
      Rnd 15: sl st in each st around (36)
    shape: firm
    direction: up
    attach: { to: Sea cup, at: { round: 1 }, by: end, worked: true, sink: -0.5 }
    details:
      - { kind: embroidery, name: door, shape: eye, size: 2, color: A, at: { round: 13, side: front } }
  - name: Window cup
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 5, inc] x 4 (28)
      Rnd 6: sc in back loop only of each st around (28)
      Rnds 7-8: sc in each st around (28)
      Rnds 9-13: With C, sc in each st around (28)
      Rnd 14: sl st in each st around (28)
    shape: firm
    direction: up
    attach: { to: Door cup, at: { round: 1 }, by: end, worked: true, sink: -0.5 }
    details:
      - { kind: embroidery, name: window, shape: oval, size: 1.4, color: A, at: { round: 11, side: front } }
  - name: Lantern cup
    rows: |
      This cup starts with a pointed roof instead of a flat circle.
      Rnd 1: With B, 4 sc in a magic ring (4)
      Rnd 2: inc x 4 (8)
      Rnd 3: [sc, inc] x 4 (12)
      Rnd 4: [sc 2, inc] x 4 (16)
      Rnd 5: [sc 2, inc] x 5, sc (21)
      Rnd 6: With D, sc in back loop only of each st around (21)
      Rnds 7-9: sc in each st around (21)
      Rnd 10: With A, sc in each st around (21)
    shape: firm
    direction: up
    attach: { to: Window cup, at: { round: 1 }, by: end, worked: true, sink: -0.5 }
    details:
      - { kind: embroidery, name: glazing bars, shape: bar, size: 2.5, color: A, at: { round: 8, around: 7 } }
finishing:
  - Stack the cups upside down, largest first. Check them before each use, and keep them out of the cot.
view: { background: butter, elevation: 14 }
