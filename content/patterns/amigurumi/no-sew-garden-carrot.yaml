title: No-Sew Garden Carrot
description: A chubby carrot worked from its tip, with three curly fronds crocheted onto the top. It is one slow cone, which makes it a gentle first toy.
difficulty: beginner
access: free
published: 2026-03-30
yarn: { weight: 4, fiber: cotton }
hookMm: 3.5
colors: { A: orange, B: green, C: rust }
notes:
  - The number in brackets at the end of a round is how many stitches you should have. Inc means 2 sc in one stitch, and dec joins the next two stitches into one. Repeat whatever is in square brackets the number of times shown.
  - If a magic ring is new to you, ch 2 instead and work all of Rnd 1 into the first chain.
  - The first rounds are small and like to curl inside out. The side that faces you as you work should be on the outside.
pieces:
  - name: Carrot
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: sc in each st around (6)
      Rnd 3: [sc, inc] x 3 (9)
      Rnd 4: sc in each st around (9)
      Rnd 5: [sc 2, inc] x 3 (12)
      Rnd 6: sc in each st around (12)
      Rnd 7: [sc 3, inc] x 3 (15)
      Rnd 8: sc in each st around (15)
      Rnd 9: [sc 4, inc] x 3 (18)
      Rnd 10: sc in each st around (18)
      Rnd 11: [sc 5, inc] x 3 (21)
      Rnd 12: sc in each st around (21)
      Rnd 13: [sc 6, inc] x 3 (24)
      Rnd 14: sc in each st around (24)
      Rnd 15: [sc 7, inc] x 3 (27)
      Rnd 16: [sc 8, inc] x 3 (30)
      Rnds 17-21: sc in each st around (30)
      Rnd 22: [sc 3, dec] x 6 (24)
      Rnd 23: [sc 2, dec] x 6 (18)
      Rnd 24: [sc, dec] x 6 (12)
      Rnd 25: dec x 6 (6)
    direction: [-0.35, -1, 0]
    details:
      - { kind: safetyEyes, sizeMm: 8, at: { round: 18, side: front, apart: 5 } }
      - { kind: embroidery, shape: smile, size: 2, at: { round: 17, side: front } }
      - { kind: blush, at: { round: 17, side: front, apart: 8 } }
      - {
          kind: embroidery,
          name: creases,
          shape: dash,
          size: 2.5,
          color: C,
          at:
            [
              { round: 6, side: front, offset: 1 },
              { round: 10, side: front, offset: -1 },
              { round: 13, side: front, offset: 2 },
            ],
        }
  - name: Frond
    rows: |
      Join B around a stitch of Rnd 24, spacing the three fronds evenly. Two stitches in every chain make the frond twist by itself.
      With B, ch 14.
      Row 1: 2 sc in 2nd ch from hook and in each ch across. (26)
      Slip stitch into the carrot where you began.
    attach: { to: Carrot, at: { round: 24, around: 3 }, worked: true }
    shape: coil
    direction: [0.35, 1, 0.45]
view: { elevation: 8, background: lilac }
