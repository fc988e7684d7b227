title: Sleepyhead Plant Pot Cover
description: A round cover with a dozing face, two small ears and a striped jumper. Drop in a potted fern or a trailing plant to give it hair.
difficulty: beginner
access: free
published: 2026-12-21
yarn: { weight: 4, fiber: cotton }
hookMm: 4
colors: { A: teal, B: cream, C: sand }
notes:
  - An inc is 2 sc in the same stitch. Working Rnd 11 in the back loops makes the corner between the base and the side.
  - Stand the plant in a saucer inside the cover, and lift it out for watering.
  - To make a magic ring, wrap the yarn around two fingers, pull a loop up through the circle and work the first stitches over both the circle and the tail. Pull the tail to close the hole.
  - The cover takes a pot up to about 11 cm across its base.
pieces:
  - name: Cover
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc, inc, sc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 2, inc, sc 2] x 6 (36)
      Rnd 7: [sc 5, inc] x 6 (42)
      Rnd 8: [sc 3, inc, sc 3] x 6 (48)
      Rnd 9: [sc 7, inc] x 6 (54)
      Rnd 10: [sc 4, inc, sc 4] x 6 (60)
      Rnd 11: sc in back loop only of each st around (60)
      Rnd 12: sc in each st around (60)
      Rnd 13: With B, sc in each st around (60)
      Rnd 14: With A, sc in each st around (60)
      Rnds 15-16: Repeat Rnds 13-14. (60)
      Rnd 17: [sc 19, inc] x 3 (63)
      Rnds 18-22: With C, sc in each st around (63)
      Rnd 23: [sc 20, inc] x 3 (66)
      Rnds 24-31: sc in each st around (66)
      Rnd 32: sl st in each st around (66)
    shape: firm
    details:
      - { kind: embroidery, shape: sleepingEye, size: 3.5, at: { round: 26, apart: 9 } }
      - { kind: embroidery, shape: smile, size: 3, at: { round: 22, side: front } }
      - { kind: blush, at: { round: 23, apart: 13 } }
  - name: Ear
    rows: |
      Rnd 1: With C, 5 sc in a magic ring (5)
      Rnd 2: inc x 5 (10)
      Rnd 3: sc in each st around (10)
    shape: flattened
    attach: { to: Cover, at: { round: [23, 27], side: sides } }
view: { elevation: 20, azimuth: 8, background: sage }
