title: Prism the Chameleon
description: A banded chameleon who grips a twig, with turret eyes, a crest and a tightly curled tail. The arched back is shaped on one side only, through zigzags of colourwork in fine cotton.
difficulty: advanced
access: pro
published: 2026-09-07
yarn: { weight: 1, fiber: cotton }
hookMm: 2.25
colors: { A: turquoise, B: lime, C: sunflower, D: coral, E: chestnut }
notes:
  - Change colour in the last yarn over of the stitch before the new colour, and carry the unused yarn loosely inside.
pieces:
  - name: Body
    rows: |
      The body is worked from the neck. The shaping in the middle of each round arches the back. 
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: sc 8, [sc, inc] x 6, sc 10 (36)
      Rnd 7: [sc 3 in A, sc in B] x 9 (36)
      Rnd 8: [sc in B, sc in A, sc 2 in B] x 9 (36)
      Rnd 9: With B, sc 11, [sc, inc] x 6, sc 13 (42)
      Rnd 10: sc 14, [sc, inc] x 6, sc 16 (48)
      Rnd 11: [sc 3 in B, sc in C] x 12 (48)
      Rnd 12: [sc in C, sc in B, sc 2 in C] x 12 (48)
      Rnd 13: With C, sc in each st around (48)
      Rnd 14: [sc 3 in C, sc in D] x 12 (48)
      Rnd 15: [sc in D, sc in C, sc 2 in D] x 12 (48)
      Rnd 16: With D, sc in each st around (48)
      Rnd 17: [sc 3 in D, sc in A] x 12 (48)
      Rnd 18: [sc in A, sc in D, sc 2 in A] x 12 (48)
      Rnd 19: With A, sc 14, [sc, dec] x 6, sc 16 (42)
      Rnd 20: sc 11, [sc, dec] x 6, sc 13 (36)
      Rnd 21: [sc 3 in A, sc in B] x 9 (36)
      Rnd 22: [sc in B, sc in A, sc 2 in B] x 9 (36)
      Rnd 23: With B, sc 8, [sc, dec] x 6, sc 10 (30)
      Rnd 24: sc 5, [sc, dec] x 6, sc 7 (24)
      Rnd 25: [sc 2, dec] x 6 (18)
      Rnd 26: With A, sc 2, [dec, sc 2] x 4 (14)
    direction: front
  - name: Head
    rows: |
      The head is worked from the nose, with the increases of Rnds 7 and 9 on top.
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc 3, inc] x 3 (15)
      Rnd 4: [sc 2, inc, sc 2] x 3 (18)
      Rnd 5: [sc 2, inc] x 6 (24)
      Rnd 6: sc in each st around (24)
      Rnd 7: sc 5, [sc, inc] x 6, sc 7 (30)
      Rnd 8: sc in each st around (30)
      Rnd 9: sc 8, [sc, inc] x 6, sc 10 (36)
      Rnds 10-12: sc in each st around (36)
      Rnd 13: [sc 2, dec, sc 2] x 6 (30)
      Rnd 14: [sc 3, dec] x 6 (24)
      Rnd 15: [sc 2, dec] x 6 (18)
      Rnd 16: [sc, dec] x 6 (12)
      Rnd 17: dec x 6 (6)
    attach: { to: Body, at: start, by: side, sink: 2 }
    direction: [0.15, 0.05, 1]
    details:
      - { kind: embroidery, shape: smile, size: 6, at: { landmark: start, rise: -0.8 } }
  - name: Eye turret
    rows: |
      Rnd 1: With C, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnds 3-4: With B, sc in each st around (12)
    attach: { to: Head, at: { round: [7, 10], side: top, apart: 13 } }
    details:
      - { kind: safetyEyes, sizeMm: 6, at: start }
  - name: Crest
    rows: |
      Rnd 1: With B, 4 sc in a magic ring (4)
      Rnd 2: inc x 4 (8)
      Rnd 3: [sc, inc] x 4 (12)
      Rnd 4: [sc 2, inc] x 4 (16)
      Rnd 5: sc in each st around (16)
    attach: { to: Head, at: { round: [9, 14], side: top }, sink: -0.8 }
    shape: flattened
    facing: right
    direction: [0, 1, -0.5]
  - name: Tail
    rows: |
      Rnd 1: With A, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnds 3-7: sc in each st around (6)
      Rnds 8-9: With B, sc in each st around (6)
      Rnd 10: With A, [sc 2, inc] x 2 (8)
      Rnds 11-13: sc in each st around (8)
      Rnds 14-15: With B, sc in each st around (8)
      Rnds 16-18: With A, sc in each st around (8)
      Rnd 19: [sc 3, inc] x 2 (10)
      Rnds 20-21: With B, sc in each st around (10)
      Rnds 22-25: With A, sc in each st around (10)
      Rnd 26: With B, [sc 2, inc, sc 2] x 2 (12)
      Rnd 27: sc in each st around (12)
      Rnds 28-31: With A, sc in each st around (12)
      Rnd 32: With B, sc in each st around (12)
      Rnd 33: [sc 5, inc] x 2 (14)
      Rnds 34-35: With A, sc in each st around (14)
    attach: { to: Body }
    direction: [0, 0.7, -1]
    bend: { degrees: 290, toward: down }
  - name: Leg
    rows: |
      Rnd 1: With B, 8 sc in a magic ring (8)
      Rnd 2: sc in each st around (8)
      Rnd 3: With A, sc 3, dec, sc 3 (7)
      Rnds 4-10: sc in each st around (7)
      Rnd 11: sc 2, inc, sc 2, inc, sc (9)
    attach: { to: Body, at: [{ round: [7, 8], side: bottom, apart: 9 }, { round: [18, 19], side: bottom, apart: 9 }] }
    direction: [0, -1, 0.15]
    bend: { degrees: 44, toward: left }
  - name: Twig
    rows: |
      Stuff the twig very firmly as you go, so that it stays straight.
      Rnd 1: With E, 5 sc in a magic ring (5)
      Rnd 2: inc x 5 (10)
      Rnd 3: sc in back loop only of each st around (10)
      Rnds 4-24: sc in each st around (10)
      Rnd 25: dec x 5 (5)
    attach:
      {
        to: Body,
        at: { round: [11, 13], side: bottom },
        by: side,
        ownRound: 15,
        sink: -5.2,
        worked: true,
        note: 'Hold the twig lengthways under the body, between the legs, and stitch all four feet to it.',
      }
    direction: front
view: { background: blush, azimuth: 78, elevation: 8 }
