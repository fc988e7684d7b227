title: Hector the Hammerhead
description: A streamlined shark with an eye at each end of his wide hammer. His white belly is worked in as you go, and he rests on two broad fins.
difficulty: intermediate
access: pro
week: 6
yarn: { weight: 4, fiber: cotton }
hookMm: 3.5
colors: { A: slate, B: white }
notes:
  - Change colour in the last yarn over of the stitch before, and carry the unused yarn inside. The white stitches are the underside.
  - Spiral rounds drift a little to one side. If the markings stop lining up, work one extra sc and count the round from there.
pieces:
  - name: Body
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnds 5-7: sc 4 in B, sc 16 in A, sc 4 in B (24)
      Rnd 8: With B, inc, sc 3; with A, [sc 3, inc] x 4; with B, sc 3, inc (30)
      Rnds 9-10: sc 5 in B, sc 20 in A, sc 5 in B (30)
      Rnd 11: With B, inc, sc 4; with A, [sc 4, inc] x 4; with B, sc 4, inc (36)
      Rnds 12-19: sc 7 in B, sc 22 in A, sc 7 in B (36)
      Rnd 20: With B, dec, sc 4; with A, [sc 4, dec] x 4; with B, sc 4, dec (30)
      Rnds 21-23: sc 4 in B, sc 22 in A, sc 4 in B (30)
      Rnd 24: With A, [sc 3, dec] x 6 (24)
      Rnds 25-26: sc in each st around (24)
      Rnd 27: [sc 2, dec] x 6 (18)
      Rnds 28-29: sc in each st around (18)
      Rnd 30: [sc, dec] x 6 (12)
      Rnds 31-32: sc in each st around (12)
      Rnd 33: dec x 6 (6)
    direction: front
    details:
      - {
          kind: embroidery,
          name: gills,
          shape: [[[-1, -1], [-1, 1]], [[0, -1], [0, 1]], [[1, -1], [1, 1]]],
          color: B,
          at: { round: 10, side: sides },
          note: Each side has three upright lines.,
        }
  - name: Hammer
    rows: |
      Work from one end to the other.
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc 5, inc] x 2 (14)
      Rnds 4-5: sc in each st around (14)
      Stuff as you go, and line the second eye up with the first.
      Rnds 6-22: sc in each st around (14)
      Rnd 23: [sc 5, dec] x 2 (12)
      Rnd 24: dec x 6 (6)
    attach:
      {
        to: Body,
        at: start,
        by: side,
        sink: 0.4,
        note: 'Sew it on firmly by its middle, with both eyes facing forwards.',
      }
    direction: right
    details:
      - { kind: embroidery, shape: smile, size: 5, color: B, at: { round: [12, 13], side: front } }
      - { kind: safetyEyes, sizeMm: 10, at: { round: 3, side: front } }
      - { kind: safetyEyes, sizeMm: 10, at: { round: 21, side: front } }
  - name: Large fin
    rows: |
      Rnd 1: With A, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnd 3: [sc 2, inc] x 2 (8)
      Rnd 4: [sc 3, inc] x 2 (10)
      Rnd 5: [sc 4, inc] x 2 (12)
      Rnd 6: [sc 5, inc] x 2 (14)
      Rnd 7: [sc 6, inc] x 2 (16)
      Rnd 8: [sc 7, inc] x 2 (18)
      Rnd 9: [sc 8, inc] x 2 (20)
    attach: { to: Body, at: { round: [11, 20], side: top }, sink: -0.8 }
    shape: flattened
    direction: [0, 1, -0.2]
    facing: right
    bend: { degrees: 25, toward: back }
  - name: Side fin
    rows: |
      Rnd 1: With A, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnd 3: [sc 2, inc] x 2 (8)
      Rnd 4: [sc 3, inc] x 2 (10)
      Rnd 5: [sc 4, inc] x 2 (12)
      Rnd 6: [sc 5, inc] x 2 (14)
      Rnds 7-10: sc in each st around (14)
    attach: { to: Body, at: { round: [12, 16], side: bottom, apart: 14 } }
    shape: flattened
    direction: [1, -0.35, -0.35]
    facing: up
  - name: Upper tail fin
    rows: |
      Rnd 1: With A, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnd 3: sc in each st around (6)
      Rnd 4: [sc 2, inc] x 2 (8)
      Rnd 5: sc in each st around (8)
      Rnd 6: [sc 3, inc] x 2 (10)
      Rnds 7-10: sc in each st around (10)
    attach: { to: Body, at: { round: [31, 32], side: top } }
    shape: flattened
    direction: [0, 1, -0.7]
    facing: right
  - name: Lower tail fin
    rows: |
      Rnd 1: With A, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnd 3: [sc 2, inc] x 2 (8)
      Rnd 4: [sc 3, inc] x 2 (10)
      Rnds 5-8: sc in each st around (10)
    attach: { to: Body, at: { round: [31, 32], side: bottom } }
    shape: flattened
    direction: [0, -1, -0.8]
    facing: right
view: { azimuth: 44, elevation: 24, background: butter }
