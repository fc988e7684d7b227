title: No-Sew Jumbo Bunny
description: A cushion-sized crouching bunny in jumbo chenille, with a sleepy face and a pompom tail. The long ears are crocheted straight onto the body, so there are no seams.
difficulty: beginner
access: pro
published: 2026-12-14
yarn: { weight: 7, fiber: chenille polyester }
hookMm: 12
colors: { A: linen, B: white, C: chocolate }
notes:
  - The number in brackets at the end of a round is how many stitches you should have. Inc means 2 sc in one stitch, and dec joins the next two stitches into one. Repeat whatever is in square brackets the number of times shown.
  - If a magic ring is new to you, ch 2 instead and work all of Rnd 1 into the first chain.
  - The pompom can shed strands, so leave it off for a child under three.
pieces:
  - name: Body
    rows: |
      Start at the nose. The increases in Rnd 10 round the back, so keep them on top.
      Rnd 1: With A, 6 sc in a magic ring (6)
      Rnd 2: inc x 6 (12)
      Rnd 3: [sc, inc] x 6 (18)
      Rnd 4: [sc 2, inc] x 6 (24)
      Rnd 5: [sc 7, inc] x 3 (27)
      Rnds 6-8: sc in each st around (27)
      Rnd 9: [sc 7, dec] x 3 (24)
      Rnd 10: sc 5, [sc, inc] x 6, sc 7 (30)
      Rnd 11: [sc 2, inc, sc 2] x 6 (36)
      Rnds 12-17: sc in each st around (36)
      Rnd 18: [sc 2, dec, sc 2] x 6 (30)
      Rnd 19: [sc 3, dec] x 6 (24)
      Rnd 20: [sc, dec] x 8 (16)
      Rnd 21: dec x 8 (8)
    direction: front
    details:
      - { kind: embroidery, shape: sleepingEye, size: 1.6, color: C, at: { round: 4, side: top, apart: 6 } }
      - { kind: embroidery, shape: noseAndMouth, size: 1.2, color: C, at: { landmark: start, rise: 0.3 } }
      - { kind: blush, at: { round: 4, side: top, apart: 12 } }
      - { kind: pompom, name: tail, color: B, sizeCm: 8, at: { round: [18, 20] }, note: It sits high on the rump. }
  - name: Ear
    rows: |
      Join A on top of the head between Rnds 7 and 8, two stitches to one side of the centre. Work Rnd 1 around the posts of the body stitches, in a small ring. Put the second ear on the other side.
      Rnd 1: With A, work 6 sc evenly in a ring (6)
      Rnd 2: [sc 2, inc] x 2 (8)
      Rnd 3: [sc 3, inc] x 2 (10)
      Rnds 4-7: sc in each st around (10)
      Rnd 8: [sc 3, dec] x 2 (8)
      Rnd 9: [sc 2, dec] x 2 (6)
      Rnd 10: [sc, dec] x 2 (4)
    attach: { to: Body, at: { round: [7, 8], side: top, apart: 4 }, worked: true }
    shape: flattened
    direction: [0.3, 1, -0.45]
    cup: 0.5
    facing: [0.6, 0, 1]
view: { background: blush, azimuth: 38, elevation: 12 }
