title: Jewel the Peacock
description: A peacock in full display, with a fan of long feathers that each have a three-colour eye crocheted in. A slender neck, a knotted crest and folded wings finish him.
difficulty: advanced
access: pro
published: 2027-01-04
yarn: { weight: 2, fiber: mercerised cotton }
hookMm: 2.5
colors: { A: cobalt, B: teal, C: sunflower, D: turquoise, E: navy, F: green }
finishing: [Catch each feather to the next with a few stitches at the back so that the fan stands up.]
notes:
  - Change colour in the last yarn over of the stitch before the new colour, and carry the unused yarn loosely inside.
  - Spiral rounds drift a little to one side. If the markings stop lining up, work one extra sc and count the round from there.
pieces:
  - name: Body
    rows: |
      Start at the top of the head. The face goes opposite your stitch marker, above the breast that Rnd 18 forms.
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 7, inc] x 3 (27)
      Rnds 6-9: sc in each st around (27)
      Rnd 10: [sc 7, dec] x 3 (24)
      Rnd 11: [sc 2, dec] x 6 (18)
      Stuff the head firmly, then the neck and body as they grow.
      Rnd 12: [sc 2, dec, sc 2] x 3 (15)
      Rnds 13-16: sc in each st around (15)
      Rnd 17: [sc 2, inc, sc 2] x 3 (18)
      Rnd 18: sc 2, [sc, inc] x 6, sc 4 (24)
      Rnd 19: [sc 3, inc] x 6 (30)
      Rnd 20: [sc 2, inc, sc 2] x 6 (36)
      Rnd 21: [sc 11, inc] x 3 (39)
      Rnds 22-27: sc in each st around (39)
      Rnd 28: [sc 11, dec] x 3 (36)
      Rnd 29: [sc 2, dec, sc 2] x 6 (30)
      Rnd 30: [sc 3, dec] x 6 (24)
      Rnd 31: [sc 2, dec] x 6 (18)
      Rnd 32: [sc, dec] x 6 (12)
      Rnd 33: dec x 6 (6)
    details:
      - { kind: safetyEyes, sizeMm: 6, at: { round: 7, apart: 7 } }
      - { kind: embroidery, shape: dash, name: eye stripes, size: 1.8, color: D, at: { round: 9, apart: 8 } }
      - {
          kind: cord,
          name: crest,
          color: D,
          lengthCm: 2,
          tip: knot,
          at: [{ landmark: start }, { round: 2, side: sides }],
        }
  - name: Fan
    rows: |
      Rnd 1: With F, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 2, inc, sc 2] x 6 (36)
      Rnd 7: [sc 5, inc] x 6 (42)
      Rnd 8: [sc 3, inc, sc 3] x 6 (48)
      Rnd 9: [sc 7, inc] x 6 (54)
      Rnd 10: [sc 4, inc, sc 4] x 6 (60)
    attach: { to: Body, at: { round: [18, 22], side: back }, by: side }
    shape: flat
    facing: front
  - name: Feather
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: With B, sc, inc, sc 2, inc; with C, sc 2, inc; with B, sc 2, inc, sc (16)
      Rnd 4: With B, sc 3, inc, sc; with C, sc; with D, sc 3; with C, sc; with B, sc, inc, sc 4 (18)
      Rnds 5-6: sc 5 in B, sc in C, sc in D, sc 3 in E, sc in D, sc in C, sc 6 in B (18)
      Rnd 7: sc 6 in B, sc in C, sc 3 in D, sc in C, sc 7 in B (18)
      Rnd 8: With B, sc 3, dec, sc 3; with C, sc 2; with B, sc 2, dec, sc 4 (16)
      Rnd 9: With B, sc in each st around (16)
      Rnd 10: [sc 3, dec, sc 3] x 2 (14)
      Rnd 11: sc in each st around (14)
      Rnd 12: [sc 5, dec] x 2 (12)
      Rnd 13: sc in each st around (12)
      Rnd 14: [sc 2, dec, sc 2] x 2 (10)
    attach:
      {
        to: Fan,
        at:
          [
            { round: 10, side: top },
            { round: 10, side: top, apart: 9 },
            { round: 10, side: top, apart: 18 },
            { round: 10, side: top, apart: 27 },
            { round: 10, side: top, apart: 36 },
          ],
        sink: 1,
        note: Start with the top one and work down each side. They overlap like a fan and every eye faces forwards.,
      }
    shape: flattened
    facing: front
  - name: Beak
    rows: |
      Rnd 1: With C, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnd 3: sc in each st around (6)
    attach: { to: Body, at: { round: [8, 9], side: front } }
  - name: Wing
    rows: |
      Rnd 1: With D, 4 sc in a magic ring (4)
      Rnd 2: inc x 4 (8)
      Rnd 3: [sc, inc] x 4 (12)
      Rnd 4: [sc in D, sc in E] x 6 (12)
      Rnd 5: With D, [sc 2, inc] x 4 (16)
      Rnd 6: [sc in D, sc in E] x 8 (16)
      Rnd 7: With D, sc in each st around (16)
      Rnd 8: [sc 2, dec] x 4 (12)
      Rnd 9: dec x 6 (6)
    attach: { to: Body, at: { round: [21, 26], side: sides }, by: side, sink: -0.3 }
    shape: flattened
    direction: [0.35, -1, -0.2]
    facing: [1, 0, 0.4]
  - name: Foot
    rows: |
      Rnd 1: With C, 4 sc in a magic ring (4)
      Rnd 2: inc x 4 (8)
      Rnds 3-4: sc in each st around (8)
      Rnd 5: [sc 2, dec] x 2 (6)
    attach: { to: Body, at: { round: [30, 31], side: front, apart: 5 }, sink: -0.6 }
    shape: flattened
    direction: [0.3, -0.2, 1]
    plural: Feet
view: { background: cream, azimuth: 10, elevation: 8 }
