title: Kitten Paw Mitts
description: Tabby-striped fingerless mitts with a white paw and pink pads on each palm. The pads are small circles, sewn on at the end.
difficulty: easy
access: pro
published: 2026-12-14
yarn: { weight: 3, fiber: brushed acrylic }
hookMm: 3.5
colors: { A: grey, B: charcoal, C: white, D: pink }
fit: hand woman S
pair: true
notes:
  - Carry the stripe colours up the inside of the mitt.
pieces:
  - name: Mitt
    rows: |
      With A, ch 34 loosely, join with sl st to form a ring.
      Rnd 1: sc in each ch around (34)
      Rnds 2-3: sc in each st around (34)
      Rnds 4-5: With B, sc in each st around (34)
      Rnds 6-8: With A, sc in each st around (34)
      Rnds 9-18: Repeat Rnds 4-8. (34)
      Rnd 19: With C, [spike st, sc] x 17 (34)
      Rnd 20: [sc 7, inc] x 4, sc 2 (38)
      Rnds 21-26: sc in each st around (38)
      Rnd 27: sc 16, ch 6, skip 6 sts, sc 16 (32 sc, 6 ch)
      Rnd 28: sc in each st and ch around (38)
      Rnds 29-37: sc in each st around (38)
      Rnd 38: [sc 17, dec] x 2 (36)
    depth: 0.35
  - name: Thumb
    rows: |
      Join C to the first skipped stitch of the opening.
      Rnd 1: sc in each of the 6 skipped sts, work 7 sc evenly along the chain (13)
      Rnds 2-7: sc in each st around (13)
    attach: { to: Mitt, at: opening, worked: true }
  - name: Palm pad
    rows: |
      Rnd 1: With D, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6, join. (24)
    attach:
      {
        to: Mitt,
        by: face,
        at: { round: 25, side: front },
        note: 'First lay the pair with their thumbs facing each other, so that you get a left and a right. Sew each in place around the edge, through one layer only. That side is the palm.',
      }
  - name: Toe pad
    rows: |
      Rnd 1: With D, 6 sc in a magic ring, join. (6)
    attach:
      {
        to: Mitt,
        by: face,
        at: [{ round: 30, apart: 10.5 }, { round: 33, apart: 4.2 }],
        note: 'Sew each to the palm around its edge, through one layer only.',
      }
view: { background: lilac }
