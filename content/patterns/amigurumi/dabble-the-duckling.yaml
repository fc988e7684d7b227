title: Dabble the Duckling
description: A plump yellow duckling with a flat orange bill and a tail that tips up behind. It has no legs to fit, so it sits steadily on a shelf.
difficulty: beginner
access: free
published: 2026-04-13
yarn: { weight: 3, fiber: cotton }
hookMm: 3
colors: { A: sunflower, B: orange }
notes:
  - The number in brackets at the end of a round is how many stitches you should have. Inc means 2 sc in one stitch, and dec joins the next two stitches into one. Repeat whatever is in square brackets the number of times shown.
  - If a magic ring is new to you, ch 2 instead and work all of Rnd 1 into the first chain.
pieces:
  - name: Body
    rows: |
      Start at the breast. The decreases in Rnds 17 to 24 all fall on the underside, which lifts the tail.
      Rnd 1: With A, 8 sc in a magic ring (8)
      Rnd 2: inc x 8 (16)
      Rnd 3: [sc, inc] x 8 (24)
      Rnd 4: [sc 2, inc] x 8 (32)
      Rnd 5: [sc 3, inc] x 8 (40)
      Rnds 6-16: sc in each st around (40)
      Rnd 17: [dec, sc] x 3, sc 22, [sc, dec] x 3 (34)
      Rnd 18: sc in each st around (34)
      Rnd 19: [dec, sc] x 3, sc 16, [sc, dec] x 3 (28)
      Rnd 20: sc in each st around (28)
      Rnd 21: [dec, sc] x 3, sc 10, [sc, dec] x 3 (22)
      Rnd 22: [dec, sc] x 3, sc 4, [sc, dec] x 3 (16)
      Rnd 23: dec, sc, dec, sc 6, dec, sc, dec (12)
      Rnd 24: dec x 2, sc 4, dec x 2 (8)
      Rnd 25: dec x 4 (4)
    direction: front
  - name: Head
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 2, inc, sc 2] x 6 (36)
      Rnds 7-12: sc in each st around (36)
      Rnd 13: [sc 2, dec, sc 2] x 6 (30)
      Rnd 14: [sc 3, dec] x 6 (24)
      Rnd 15: [sc 2, dec] x 6 (18)
      Rnd 16: sc in each st around (18)
    attach:
      {
        to: Body,
        at: { round: [4, 9], side: top },
        sink: -0.3,
        note: 'Sew it on by the open end, with the face turned a little to the right.',
      }
    direction: [0, 1, 0.1]
    facing: [0.7, 0, 1]
    details:
      - { kind: safetyEyes, sizeMm: 8, at: { round: 8, apart: 8 } }
  - name: Bill
    rows: |
      Rnd 1: With B, 7 sc in a magic ring (7)
      Rnd 2: inc x 7 (14)
      Rnds 3-5: sc in each st around (14)
    attach:
      {
        to: Head,
        at: { round: [10, 11] },
        note: 'Sew it on through both layers of the last round, level and centred between the eyes.',
      }
    shape: flattened
    facing: up
  - name: Wing
    rows: |
      Rnd 1: With A, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnd 3: [sc, inc] x 3 (9)
      Rnd 4: [sc 2, inc] x 3 (12)
      Rnd 5: [sc 3, inc] x 3 (15)
      Rnd 6: [sc 2, inc, sc 2] x 3 (18)
      Rnds 7-8: sc in each st around (18)
      Rnd 9: [sc, dec] x 6 (12)
      Rnd 10: dec x 6 (6)
    attach: { to: Body, at: { round: [8, 13], side: sides }, by: side, sink: -0.4 }
    shape: flattened
    direction: [0.25, 0.3, -1]
    facing: right
view: { background: sky, azimuth: 62, elevation: 12 }
