title: Bruno the Beginner's Brachiosaurus
description: A gentle long-necked dinosaur in chunky yarn, made from four simple shapes. It uses one colour throughout, with a few spots stitched on at the end.
difficulty: beginner
access: free
published: 2026-06-15
yarn: { weight: 5, fiber: acrylic }
hookMm: 4.5
colors: { A: aqua, B: petrol }
notes:
  - The number in brackets at the end of a round is how many stitches you should have. Inc means 2 sc in one stitch, and dec joins the next two stitches into one. Repeat whatever is in square brackets the number of times shown.
  - If a magic ring is new to you, ch 2 instead and work all of Rnd 1 into the first chain.
pieces:
  - name: Body
    rows: |
      Start at the chest. The end stays open for the tail.
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 2, inc, sc 2] x 6 (36)
      Rnds 7-14: sc in each st around (36)
      Rnd 15: [sc 2, dec, sc 2] x 6 (30)
      Rnd 16: [sc 3, dec] x 6 (24)
      Rnd 17: [sc 2, dec] x 6 (18)
    direction: front
    details:
      - {
          kind: embroidery,
          shape: oval,
          name: spots,
          size: 1.3,
          color: B,
          at: { round: [10, 16], side: top, scatter: 7 },
        }
  - name: Head and neck
    rows: |
      Start at the top of the head. The increases in Rnd 5 push out the nose, and the decreases in Rnds 9 and 10 make the chin.
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: sc 9, inc x 6, sc 9 (30)
      Rnds 6-8: sc in each st around (30)
      Rnd 9: sc 9, dec x 6, sc 9 (24)
      Rnd 10: sc 6, dec x 6, sc 6 (18)
      Rnd 11: [sc 2, dec, sc 2] x 3 (15)
      Rnds 12-17: sc in each st around (15)
      Rnd 18: [sc 2, inc, sc 2] x 3 (18)
      Rnds 19-21: sc in each st around (18)
      Rnd 22: [sc 5, inc] x 3 (21)
      Rnd 23: sc in each st around (21)
    attach: { to: Body, at: { round: [3, 8], side: top }, sink: 1.2, note: The nose points forwards. }
    direction: [0, 1, 0.3]
    details:
      - { kind: safetyEyes, sizeMm: 9, at: { round: 5, apart: 11 } }
      - { kind: embroidery, shape: smile, size: 3.5, at: { round: 7 } }
  - name: Tail
    rows: |
      Rnd 1: With A, 4 sc in a magic ring (4)
      Rnd 2: [sc, inc] x 2 (6)
      Rnd 3: sc in each st around (6)
      Rnd 4: [sc 2, inc] x 2 (8)
      Rnd 5: sc in each st around (8)
      Rnd 6: [sc 3, inc] x 2 (10)
      Rnd 7: [sc 2, inc, sc 2] x 2 (12)
      Rnd 8: sc in each st around (12)
      Rnd 9: [sc 3, inc] x 3 (15)
      Rnd 10: [sc 2, inc, sc 2] x 3 (18)
    attach: { to: Body }
    bend: { degrees: 40, toward: up }
  - name: Leg
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnds 3-7: sc in each st around (12)
    attach: { to: Body, at: [{ round: [5, 8], side: bottom, apart: 8 }, { round: [12, 15], side: bottom, apart: 8 }] }
    direction: down
view: { background: peach, azimuth: 55, elevation: 8 }
