title: Kip the Kiwi
description: A round brown kiwi with a long thin bill and big flat feet. With no wings or tail to make, it is a good first bird.
difficulty: beginner
access: pro
published: 2026-08-17
yarn: { weight: 5, fiber: brushed alpaca }
hookMm: 4.5
colors: { A: toffee, B: sand }
notes:
  - The number in brackets at the end of a round is how many stitches you should have. Inc means 2 sc in one stitch, and dec joins the next two stitches into one. Repeat whatever is in square brackets the number of times shown.
  - If a magic ring is new to you, ch 2 instead and work all of Rnd 1 into the first chain.
pieces:
  - name: Body
    rows: |
      Start at the rump and work towards the neck.
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 3, inc] x 6 (30)
      Rnd 6: [sc 2, inc, sc 2] x 6 (36)
      Rnd 7: [sc 5, inc] x 6 (42)
      Rnds 8-13: sc in each st around (42)
      Rnd 14: [sc 5, dec] x 6 (36)
      Rnd 15: sc in each st around (36)
      Rnd 16: [sc 2, dec, sc 2] x 6 (30)
      Rnd 17: [sc 3, dec] x 6 (24)
      Rnd 18: [sc 2, dec] x 6 (18)
    direction: [0, -0.5, -1]
    details:
      - {
          kind: embroidery,
          shape: vee,
          name: feathers,
          size: 1.2,
          color: B,
          at: [{ round: [7, 15], side: left, scatter: 6 }, { round: [7, 15], side: right, scatter: 6 }],
        }
  - name: Head
    rows: |
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnds 5-8: sc in each st around (24)
      Rnd 9: [sc 2, dec] x 6 (18)
    attach: { to: Body }
    details:
      - { kind: safetyEyes, sizeMm: 10, at: { round: 3, side: top, apart: 7 } }
  - name: Bill
    rows: |
      Rnd 1: With B, 4 sc in a magic ring (4)
      Rnds 2-6: sc in each st around (4)
      Rnd 7: sc 3, inc (5)
      Rnds 8-10: sc in each st around (5)
      Rnd 11: sc 2, inc, sc 2 (6)
      Rnd 12: sc in each st around (6)
    attach: { to: Head, at: { round: 2, side: bottom }, note: 'Sew it on by the open end, centred below the eyes.' }
    direction: [0, -0.4, 1]
    shape: firm
  - name: Leg
    rows: |
      Rnd 1: With B, 8 sc in a magic ring (8)
      Rnds 2-4: sc in each st around (8)
      Rnd 5: [sc 3, inc] x 2 (10)
    attach:
      {
        to: Body,
        at: { round: [9, 11], side: bottom, apart: 8 },
        note: 'Set them under the point where the bird balances, so that it does not tip onto its bill.',
      }
    direction: down
  - name: Foot
    rows: |
      Rnd 1: With B, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnds 3-4: sc in each st around (12)
      Rnd 5: [sc, dec] x 4 (8)
      Rnd 6: dec x 4 (4)
    attach:
      { to: Leg, at: start, by: side, ownRound: 4, note: 'Sew each on flat under its leg, with the wide end in front.' }
    shape: flattened
    direction: [0.2, 0, 1]
    plural: Feet
view: { background: sage, azimuth: 48, elevation: 8 }
