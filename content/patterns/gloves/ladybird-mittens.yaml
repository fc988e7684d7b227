title: Ladybird Mittens
description: Small red mittens with a black tip for the head and round spots sewn on the back. They are worked in plain single crochet from a ridged cuff.
difficulty: beginner
access: free
published: 2026-10-12
yarn: { weight: 3, fiber: superwash wool }
hookMm: 3.5
colors: { A: black, B: red, C: white }
fit: hand child 2-4 years
pair: true
notes:
  - To change colour, finish the last stitch of the old colour by pulling the new yarn through.
pieces:
  - name: Mitten
    rows: |
      With A, ch 26 loosely, join with sl st to form a ring.
      Rnd 1: sc in each ch around (26)
      Rnds 2-7: sc in back loop only of each st around (26)
      Rnd 8: With B, [sc 12, inc] x 2 (28)
      Rnds 9-11: sc in each st around (28)
      Rnd 12: sc 12, inc x 4, sc 12 (32)
      Rnds 13-14: sc in each st around (32)
      Rnd 15: sc 12, ch 4, skip 8 sts, sc 12 (24 sc, 4 ch)
      Rnd 16: sc in each st and ch around (28)
      Rnds 17-26: sc in each st around (28)
      Rnds 27-29: With A, sc in each st around (28)
      Rnd 30: [sc 5, dec] x 4 (24)
      Rnd 31: [sc 2, dec] x 6 (18)
      Rnd 32: [sc, dec] x 6 (12)
      Rnd 33: dec x 6 (6)
    depth: 0.35
    details:
      - { kind: embroidery, name: eyes, shape: oval, size: 1.5, color: C, at: { round: 29, apart: 4.5 } }
      - {
          kind: embroidery,
          name: line between the wings,
          shape: [[[0, -7.5], [0, -3], [0, 0], [0, 3], [0, 8]]],
          color: A,
          at: { round: 17 },
          note: It runs between the spots from the cuff to the head.,
        }
  - name: Thumb
    rows: |
      Join B to the first skipped stitch of the opening.
      Rnd 1: sc in each of the 8 skipped sts, work 4 sc evenly along the chain (12)
      Rnd 2: sc 8, dec x 2 (10)
      Rnds 3-8: sc in each st around (10)
      Rnd 9: dec x 5 (5)
    attach: { to: Mitten, at: opening, worked: true }
    direction: [-1, 1, 0]
  - name: Spot
    rows: |
      Rnd 1: With A, 6 sc in a magic ring, join. (6)
    attach:
      {
        to: Mitten,
        by: face,
        at: [{ round: 11, apart: 6 }, { round: 17, apart: 8 }, { round: 23, apart: 6 }],
        note: 'First lay the pair with their thumbs facing each other, so that you get a left and a right. Sew each to the back of the hand around its edge, through one layer only.',
      }
view: { background: butter }
