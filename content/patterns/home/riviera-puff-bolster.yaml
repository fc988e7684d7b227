title: Riviera Puff Stitch Bolster
description: A round bolster with broad stripes, raised rings of puff stitches and a tassel at each end. It is made in one piece from end to end and stuffed as you go.
difficulty: easy
access: pro
published: 2026-04-13
yarn: { weight: 5, fiber: cotton }
hookMm: 5.5
colors: { A: petrol, B: cream, C: coral }
notes:
  - Push each puff to the outside as you make it.
pieces:
  - name: Bolster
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
      Rnd 10: sc in back loop only of each st around (54)
      Rnds 11-16: sc in each st around (54)
      Rnds 17-19: With B, sc in each st around (54)
      Rnd 20: With C, [puff, sc] x 27 (54)
      Rnds 21-23: With B, sc in each st around (54)
      Rnds 24-30: With A, sc in each st around (54)
      Rnds 31-58: Repeat Rnds 17-30. (54)
      Rnd 59: Working in back loops only, [sc 7, dec] x 6 (48)
      Rnd 60: [sc 3, dec, sc 3] x 6 (42)
      Rnd 61: [sc 5, dec] x 6 (36)
      Rnd 62: [sc 2, dec, sc 2] x 6 (30)
      Rnd 63: [sc 3, dec] x 6 (24)
      Rnd 64: [sc, dec, sc] x 6 (18)
      Rnd 65: [sc, dec] x 6 (12)
      Rnd 66: dec x 6 (6)
    shape: stuffed
    direction: right
    details:
      - { kind: tassel, color: C, lengthCm: 7, at: [{ landmark: start }, { landmark: end }] }
view: { azimuth: 35, elevation: 22, background: peach }
