title: Nordic Heirloom Bauble
description: A drop-shaped bauble in fine thread, with a band of tapestry diamonds between two dotted borders. The stitches are tiny and the colour changes constant, so it rewards good light.
difficulty: advanced
access: pro
published: 2026-11-16
yarn: { weight: 0, fiber: mercerised cotton }
hookMm: 1.25
colors: { A: cherry, B: white, C: mustard }
notes:
  - Change colour in the last yarn over of the stitch before, and crochet over the resting thread. Tug it gently after each repeat so that it does not show.
pieces:
  - name: Bauble
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 4, inc] x 6 (36)
      Rnd 7: [sc 2 in A, sc in B, sc 2 in A, inc in A] x 6 (42)
      Rnd 8: With A, [sc 6, inc] x 6 (48)
      Rnd 9: sc in each st around (48)
      Rnd 10: [sc 7, inc] x 6 (54)
      Rnd 11: With B, [sc 8, inc] x 6 (60)
      Rnd 12: [sc in A, sc in B] x 30 (60)
      Rnd 13: With A, sc in each st around (60)
      Rnd 14: [sc 5 in A, sc in B, sc 4 in A] x 6 (60)
      Rnd 15: [sc 4 in A, sc 3 in B, sc 3 in A] x 6 (60)
      Rnd 16: [sc 3 in A, sc 2 in B, sc in A, sc 2 in B, sc 2 in A] x 6 (60)
      Rnd 17: [sc in B, sc in A, sc 2 in B, sc 3 in A, sc 2 in B, sc in A] x 6 (60)
      Rnd 18: [sc 3 in A, sc 2 in B, sc in A, sc 2 in B, sc 2 in A] x 6 (60)
      Rnd 19: [sc 4 in A, sc 3 in B, sc 3 in A] x 6 (60)
      Rnd 20: [sc 5 in A, sc in B, sc 4 in A] x 6 (60)
      Rnd 21: With A, sc in each st around (60)
      Rnd 22: [sc in A, sc in B] x 30 (60)
      Rnd 23: With B, [sc 8, dec] x 6 (54)
      Rnd 24: With A, [sc 7, dec] x 6 (48)
      Rnd 25: [sc 6, dec] x 6 (42)
      Rnd 26: [sc 2 in A, sc in B, sc 2 in A, dec in A] x 6 (36)
      Rnd 27: With A, [sc 4, dec] x 6 (30)
      Rnd 28: sc in each st around (30)
      Rnd 29: [sc 3, dec] x 6 (24)
      Rnd 30: sc in each st around (24)
      Rnd 31: [sc 2, dec] x 6 (18)
      Rnd 32: sc in each st around (18)
      Rnd 33: With B, [sc, dec] x 6 (12)
      Rnds 34-35: With A, sc in each st around (12)
      Rnd 36: With C, [sc 2, dec] x 3 (9)
      Rnds 37-38: sc in each st around (9)
      Rnd 39: [sc, dec] x 3 (6)
      Rnd 40: sc in each st around (6)
      Rnd 41: [sc, dec] x 2 (4)
  - name: Cap
    rows: |
      Rnd 1: With C, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: sc in back loop only of each st around (12)
      Rnds 4-5: [sc, FPsc] x 6 (12)
    attach: { to: Bauble, at: start }
    details:
      - { kind: loop, name: hanger, color: C, lengthCm: 4, at: start }
view: { elevation: 8, background: sage }
