title: Sprinkle Doughnut
description: A fat ring doughnut with pink icing and three colours of sprinkles. It is one piece, worked outwards from the hole and back again, with no magic ring to learn.
difficulty: beginner
access: free
published: 2026-02-09
yarn: { weight: 5, fiber: acrylic }
hookMm: 4.5
colors: { A: caramel, B: rose, C: white, D: aqua, E: lemon }
notes:
  - The number in brackets at the end of a round is how many stitches you should have. Inc means 2 sc in one stitch, and dec joins the next two stitches into one. Repeat whatever is in square brackets the number of times shown.
  - Lay the starting chain flat before you join it, so that it is not twisted.
  - The piece looks like a tyre until the last step. Pinch the last round and the starting chain together around the hole, and sew them stitch for stitch.
pieces:
  - name: Doughnut
    rows: |
      With B, ch 20, join with sl st to form a ring.
      Rnd 1: sc in each ch around (20)
      Rnd 2: [sc 3, inc] x 5 (25)
      Rnd 3: [sc 4, inc] x 5 (30)
      Rnd 4: [sc 2, inc] x 10 (40)
      Rnd 5: [sc 3, inc] x 10 (50)
      Rnd 6: [sc 9, inc] x 5 (55)
      Rnd 7: [sc 10, inc] x 5 (60)
      Rnds 8-12: With A, sc in each st around (60)
      Rnd 13: [sc 10, dec] x 5 (55)
      Rnd 14: [sc 9, dec] x 5 (50)
      Rnd 15: [sc 3, dec] x 10 (40)
      Rnd 16: [sc 2, dec] x 10 (30)
      Rnd 17: [sc 4, dec] x 5 (25)
      Rnd 18: [sc 3, dec] x 5 (20)
    shape: ring
    direction: up
    details:
      - {
          kind: embroidery,
          name: white sprinkles,
          shape: dash,
          size: 1.2,
          color: C,
          at: { round: [3, 7], scatter: 11 },
        }
      - { kind: embroidery, name: blue sprinkles, shape: bar, size: 1.2, color: D, at: { round: 4, around: 7 } }
      - {
          kind: embroidery,
          name: yellow sprinkles,
          shape: bar,
          size: 1.2,
          color: E,
          at: { round: 6, around: 8, offset: 2 },
        }
view: { elevation: 42, background: sky }
