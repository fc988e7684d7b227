title: Touch and Feel Baby Ball
description: A light ball with a different texture in every band, from bobbles and ribs to ridges and puffs. The bumps make it easy to grip and stop it rolling far.
difficulty: easy
access: pro
published: 2026-06-01
yarn: { weight: 4, fiber: cotton }
hookMm: 3.5
colors: { A: sunflower, B: coral, C: cream, D: turquoise, E: denim }
notes:
  - Push each bobble and puff to the outside as you finish it. The stuffing goes inside a piece of fine tights, so that none can work out between the taller stitches.
notions: [A piece of clean fine tights for a lining]
specialStitches:
  FPhdc: Yarn over, insert the hook from front to back to front around the post of the stitch below, and finish as an hdc.
pieces:
  - name: Ball
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [puff, sc 2, inc] x 6 (30)
      Rnd 6: [sc 4, inc] x 6 (36)
      Rnd 7: With C, [sc 5, inc] x 6 (42)
      Rnd 8: With B, [sc 6, inc] x 6 (48)
      Rnd 9: [bobble, sc 2] x 16 (48)
      Rnd 10: [sc 7, inc] x 6 (54)
      Rnd 11: With C, [sc 8, inc] x 6 (60)
      Rnd 12: With D, hdc in each st around (60)
      Rnds 13-15: [FPhdc around next st, hdc] x 30 (60)
      Rnd 16: With C, sc in each st around (60)
      Rnds 17-18: With A, sc in back loop only of each st around (60)
      Rnd 19: With C, [sc 8, dec] x 6 (54)
      Rnd 20: With E, sc in each st around (54)
      Rnd 21: [puff, sc 2] x 18 (54)
      Rnd 22: [sc 7, dec] x 6 (48)
      Rnd 23: With B, [sc 6, dec] x 6 (42)
      Rnd 24: [sc 5, dec] x 6 (36)
      Rnd 25: [sc 4, dec] x 6 (30)
      Push the tights inside, stuff them and knot them shut while the opening is still wide.
      Rnd 26: [sc 3, dec] x 6 (24)
      Rnd 27: [sc 2, dec] x 6 (18)
      Rnd 28: [sc, dec] x 6 (12)
      Rnd 29: dec x 6 (6)
    shape: stuffed
    direction: [0.35, 1, 0.1]
finishing:
  - Bury the ends deep inside. Check the ball before each use, and keep it out of the cot.
view: { background: lilac, elevation: 14 }
