title: Tall Tilly the Giraffe
description: A standing giraffe with long legs, a longer neck and a brush of a mane. Her patches are crocheted in, in staggered blocks that are easy to count.
difficulty: intermediate
access: pro
published: 2026-06-22
yarn: { weight: 3, fiber: cotton }
hookMm: 3
colors: { A: butter, B: toffee, C: cream }
notes:
  - Change colour in the last yarn over of the stitch before the new colour, and carry the unused yarn loosely inside.
pieces:
  - name: Body
    rows: |
      The body is worked from the chest to the rump.
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 2, inc, sc 2] x 6 (36)
      Rnds 7-8: [sc 3 in B, sc 3 in A] x 6 (36)
      Rnd 9: With A, sc in each st around (36)
      Rnds 10-12: [sc 3 in A, sc 3 in B] x 6 (36)
      Rnd 13: With A, sc in each st around (36)
      Rnds 14-16: [sc 3 in B, sc 3 in A] x 6 (36)
      Rnd 17: With A, sc in each st around (36)
      Rnd 18: [sc 2, dec, sc 2] x 6 (30)
      Rnd 19: [sc in A, dec in A, sc 2 in B] x 6 (24)
      Rnd 20: With A, [sc 2, dec] x 6 (18)
      Rnd 21: [sc, dec] x 6 (12)
      Rnd 22: dec x 6 (6)
    direction: front
    details:
      - {
          kind: cord,
          name: tail,
          color: B,
          lengthCm: 3,
          tip: knot,
          at: { round: 20, side: top },
          direction: [0, -0.6, -1],
        }
  - name: Neck
    rows: |
      With A, ch 20, join with sl st to form a ring.
      Rnd 1: sc in each ch around (20)
      Rnd 2: sc in each st around (20)
      Rnds 3-4: [sc 3 in B, sc 2 in A] x 4 (20)
      Rnd 5: With A, sc in each st around (20)
      Rnds 6-7: [sc in B, sc 2 in A, sc 2 in B] x 4 (20)
      Rnd 8: With A, [sc 4, dec, sc 4] x 2 (18)
      Rnds 9-10: [sc 3 in B, sc 3 in A] x 3 (18)
      Rnd 11: With A, sc in each st around (18)
      Rnds 12-13: [sc 3 in A, sc 3 in B] x 3 (18)
      Rnd 14: With A, [sc 2, dec, sc 2] x 3 (15)
      Rnds 15-16: [sc 3 in B, sc 2 in A] x 3 (15)
      Rnd 17: With A, sc in each st around (15)
      Rnd 18: [sc in B, sc 2 in A, sc 2 in B] x 3 (15)
    attach: { to: Body, at: { round: [4, 10], side: top }, by: start, sink: 1 }
    shape: stuffed
    direction: [0, 1, 0.25]
    details:
      - {
          kind: tuft,
          name: mane,
          color: B,
          lengthCm: 1,
          at:
            [
              { round: 5, side: back },
              { round: 7, side: back },
              { round: 9, side: back },
              { round: 11, side: back },
              { round: 13, side: back },
              { round: 15, side: back },
            ],
        }
  - name: Head
    rows: |
      The head is worked from the muzzle, with the increases of Rnd 8 on top.
      Rnd 1: With C, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnds 5-6: sc in each st around (24)
      Rnd 7: With A, sc in each st around (24)
      Rnd 8: sc 5, [sc, inc] x 6, sc 7 (30)
      Rnd 9: [sc 9, inc] x 3 (33)
      Rnds 10-13: sc in each st around (33)
      Rnd 14: [sc 9, dec] x 3 (30)
      Rnd 15: [sc 3, dec] x 6 (24)
      Rnd 16: [sc 2, dec] x 6 (18)
      Rnd 17: [sc, dec] x 6 (12)
      Rnd 18: dec x 6 (6)
    attach: { to: Neck, by: side, ownRound: 11 }
    direction: [0.45, -0.15, 1]
    details:
      - { kind: safetyEyes, sizeMm: 8, at: { round: 9, side: top, apart: 10 } }
      - { kind: embroidery, shape: knot, name: nostrils, at: { round: 3, side: top, apart: 4 } }
  - name: Horn
    rows: |
      Rnd 1: With B, 4 sc in a magic ring (4)
      Rnd 2: inc x 4 (8)
      Rnd 3: sc in each st around (8)
      Rnd 4: With A, dec x 3, sc 2 (5)
      Rnds 5-6: sc in each st around (5)
    attach: { to: Head, at: { round: [12, 13], side: top, apart: 4 } }
    direction: [0.15, 1, 0]
  - name: Ear
    rows: |
      Rnd 1: With A, 4 sc in a magic ring (4)
      Rnd 2: inc x 3, sc (7)
      Rnd 3: sc, [inc, sc] x 3 (10)
      Rnds 4-5: sc in each st around (10)
      Rnd 6: dec x 4, sc 2 (6)
    attach: { to: Head, at: { round: [13, 14], side: top, apart: 12 }, sink: -0.7 }
    shape: flattened
    cup: 0.6
    direction: [1, 0.45, 0]
  - name: Leg
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: sc in back loop only of each st around (12)
      Rnd 4: sc in each st around (12)
      Rnd 5: With A, [sc 2, dec, sc 2] x 2 (10)
      Rnds 6-12: sc in each st around (10)
      Rnd 13: [sc 2, inc, sc 2] x 2 (12)
      Rnd 14: sc in each st around (12)
    attach:
      {
        to: Body,
        at: [{ round: [6, 8], side: bottom, apart: 7 }, { round: [15, 17], side: bottom, apart: 7 }],
        note: 'She is top-heavy, so splay them a little and check her balance before you fasten the yarn.',
      }
    direction: [0.1, -1, 0]
view: { background: sky, azimuth: 50, elevation: 8 }
