title: Puff Flower Face Rounds
description: Six washable cotton pads with two rings of soft puff stitches, to use in place of cotton wool. They make a quick present, tied in a stack with a bar of soap.
difficulty: easy
access: pro
published: 2026-05-04
yarn: { weight: 3, fiber: organic cotton }
hookMm: 3.5
colors: { A: butter, B: lilac, C: violet }
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - Before Rnds 3 and 4, slip stitch into the first chain space.
pieces:
  - name: Pad
    rows: |
      Rnd 1: With A, ch 1, 8 hdc in a magic ring, join. (8)
      Rnd 2: With B, ch 2, (puff, ch 2) in each st around, join. (8 puffs)
      Rnd 3: Ch 2, (puff, ch 1, puff, ch 1) in each ch-2 sp around, join. (16 puffs)
      Rnd 4: With C, ch 1, (sc, hdc, sc) in each ch-1 sp around, join. (48)
    separate: 6
finishing:
  - Wash the pads in a mesh bag and dry them flat.
view: { background: sage }
