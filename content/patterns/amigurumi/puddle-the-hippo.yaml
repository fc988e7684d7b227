title: Puddle the Chunky Hippo
description: A big soft hippo with a muzzle as wide as her head and four stubby legs. Thick chenille makes her cuddle-sized in very few rounds.
difficulty: beginner
access: pro
published: 2026-07-27
yarn: { weight: 6, fiber: chenille polyester }
hookMm: 6.5
colors: { A: lavender, B: lilac, C: chocolate }
notes:
  - The number in brackets at the end of a round is how many stitches you should have. Inc means 2 sc in one stitch, and dec joins the next two stitches into one. Repeat whatever is in square brackets the number of times shown.
  - If a magic ring is new to you, ch 2 instead and work all of Rnd 1 into the first chain.
  - To start a new colour, use it for the last yarn over of the round before.
pieces:
  - name: Body
    rows: |
      Start at the chest and work towards the rump.
      Rnd 1: With A, 8 sc in a magic ring (8)
      Rnd 2: inc x 8 (16)
      Rnd 3: [sc, inc] x 8 (24)
      Rnd 4: [sc 2, inc] x 8 (32)
      Rnd 5: [sc 3, inc] x 8 (40)
      Rnds 6-14: sc in each st around (40)
      Rnd 15: [sc 3, dec] x 8 (32)
      Rnd 16: [sc 2, dec] x 8 (24)
      Rnd 17: [sc, dec] x 8 (16)
      Rnd 18: dec x 8 (8)
    direction: front
  - name: Head
    rows: |
      Start at the front of the muzzle. The head narrows after it and then widens again for the eyes.
      Rnd 1: With B, 8 sc in a magic ring (8)
      Rnd 2: inc x 8 (16)
      Rnd 3: [sc, inc] x 8 (24)
      Rnd 4: [sc 2, inc] x 8 (32)
      Rnds 5-8: sc in each st around (32)
      Rnd 9: With A, [sc 3, dec] x 6, sc 2 (26)
      Rnd 10: sc in each st around (26)
      Rnd 11: sc 8, [sc, inc] x 4, sc 10 (30)
      Rnds 12-14: sc in each st around (30)
      Rnd 15: [sc 3, dec] x 6 (24)
      Rnd 16: [sc, dec] x 8 (16)
      Rnd 17: dec x 8 (8)
    attach:
      {
        to: Body,
        at: { round: [2, 3], side: top },
        by: side,
        ownRound: 12,
        sink: 0.5,
        note: Keep the increases of Rnd 11 on top.,
      }
    direction: [0.25, -0.4, 1]
    details:
      - { kind: safetyEyes, sizeMm: 14, at: { round: 10, side: top, apart: 6 } }
      - { kind: embroidery, shape: oval, name: nostrils, size: 0.9, color: C, at: { round: 4, side: top, apart: 5 } }
      - { kind: embroidery, shape: smile, size: 4, color: C, at: { landmark: start, rise: -0.2 } }
  - name: Ear
    rows: |
      Rnd 1: With A, 4 sc in a magic ring (4)
      Rnd 2: inc x 4 (8)
      Rnd 3: [sc 2, dec] x 2 (6)
    attach: { to: Head, at: { round: [13, 14], side: top, apart: 8 }, sink: -0.6 }
    shape: flattened
    cup: 0.6
  - name: Leg
    rows: |
      Rnd 1: With B, 7 sc in a magic ring (7)
      Rnd 2: inc x 7 (14)
      Rnds 3-6: With A, sc in each st around (14)
    attach: { to: Body, at: [{ round: [4, 7], side: bottom, apart: 9 }, { round: [12, 15], side: bottom, apart: 9 }] }
    direction: down
view: { background: butter, azimuth: 40, elevation: 14 }
