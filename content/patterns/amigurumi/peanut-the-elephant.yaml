title: Peanut the Trumpeting Elephant
description: A stout elephant who stands on four pillar legs with his trunk raised. His huge pink-lined ears are simple flat circles.
difficulty: beginner
access: free
published: 2026-04-27
yarn: { weight: 4, fiber: cotton }
hookMm: 3.5
colors: { A: cornflower, B: blush, C: cream }
notes:
  - The number in brackets at the end of a round is how many stitches you should have. Inc means 2 sc in one stitch, and dec joins the next two stitches into one. Repeat whatever is in square brackets the number of times shown.
  - If a magic ring is new to you, ch 2 instead and work all of Rnd 1 into the first chain.
  - To start a new colour, use it for the last yarn over of the round before.
pieces:
  - name: Body
    rows: |
      The body is worked from the chest to the rump.
      Rnd 1: With A, 7 sc in a magic ring (7)
      Rnd 2: inc x 7 (14)
      Rnd 3: [sc, inc] x 7 (21)
      Rnd 4: [sc 2, inc] x 7 (28)
      Rnd 5: [sc 3, inc] x 7 (35)
      Rnd 6: [sc 2, inc, sc 2] x 7 (42)
      Rnds 7-16: sc in each st around (42)
      Rnd 17: [sc 2, dec, sc 2] x 7 (35)
      Rnd 18: [sc 3, dec] x 7 (28)
      Rnd 19: [sc 2, dec] x 7 (21)
      Rnd 20: [sc, dec] x 7 (14)
      Rnd 21: dec x 7 (7)
    direction: front
    details:
      - {
          kind: cord,
          name: tail,
          color: A,
          lengthCm: 3,
          tip: knot,
          at: { round: 19, side: top },
          direction: [0, -0.7, -1],
        }
  - name: Head
    rows: |
      The head is worked from the crown down.
      Rnd 1: With A, 7 sc in a magic ring (7)
      Rnd 2: inc x 7 (14)
      Rnd 3: [sc, inc] x 7 (21)
      Rnd 4: [sc 2, inc] x 7 (28)
      Rnd 5: [sc 3, inc] x 7 (35)
      Rnd 6: [sc 2, inc, sc 2] x 7 (42)
      Rnds 7-13: sc in each st around (42)
      Rnd 14: [sc 2, dec, sc 2] x 7 (35)
      Rnd 15: [sc 3, dec] x 7 (28)
      Rnd 16: [sc 2, dec] x 7 (21)
      Rnd 17: [sc, dec] x 7 (14)
      Rnd 18: dec x 7 (7)
    attach: { to: Body, at: { round: [2, 5], side: top }, by: side, sink: 0.8 }
    facing: [0.2, 0, 1]
    details:
      - { kind: safetyEyes, sizeMm: 9, at: { round: 8, apart: 9 } }
      - { kind: blush, at: { round: 11, apart: 13 } }
  - name: Trunk
    rows: |
      Rnd 1: With B, 8 sc in a magic ring (8)
      Work the next round into only the loop that is further from you. It makes a sharp edge.
      Rnd 2: With A, sc in back loop only of each st around (8)
      Rnds 3-7: sc in each st around (8)
      Rnd 8: [sc 3, inc] x 2 (10)
      Rnds 9-12: sc in each st around (10)
      Rnd 13: [sc 2, inc, sc 2] x 2 (12)
      Rnds 14-15: sc in each st around (12)
      Rnd 16: [sc 5, inc] x 2 (14)
      Rnd 17: [sc 3, inc, sc 3] x 2 (16)
    attach: { to: Head, at: { round: [9, 13], side: front } }
    direction: [-0.15, -0.7, 1]
    bend: { degrees: 105, toward: [-0.3, 1, 0.5] }
  - name: Ear
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: With A, [sc 2, inc, sc 2] x 6 (36)
      Rnd 7: [sc 5, inc] x 6 (42)
    attach:
      {
        to: Head,
        at: { round: [6, 12], side: sides },
        by: edge,
        sink: 2.2,
        note: 'Sew each on along about eight stitches of its edge, with the right side facing forwards.',
      }
    shape: flat
    cup: 0.3
    direction: [1, 0.2, -0.35]
  - name: Leg
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: sc in back loop only of each st around (18)
      Rnd 5: sc in each st around (18)
      Rnd 6: [sc 7, dec] x 2 (16)
      Rnds 7-10: sc in each st around (16)
    attach: { to: Body, at: [{ round: [5, 9], side: bottom, apart: 9 }, { round: [13, 17], side: bottom, apart: 9 }] }
    direction: down
    details:
      - {
          kind: embroidery,
          shape: oval,
          name: toenails,
          size: 1.1,
          color: C,
          at: [{ round: 5, side: front }, { round: 5, side: front, apart: 4 }],
        }
view: { background: butter, azimuth: 42, elevation: 8 }
