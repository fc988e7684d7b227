title: Lambkin Loop Stitch Cowl
description: Rounds of loops make a thick fleece like a sheepskin collar, between two smooth tan bands. It gives the look of fur with ordinary yarn.
difficulty: easy
access: pro
published: 2026-12-07
yarn: { weight: 5, fiber: alpaca-blend }
hookMm: 6.5
colors: { A: toffee, B: cream }
stitchMultiple: { multiple: 1, offset: 0 }
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - Wrap the yarn over one finger for each loop, so that they are all about 2.5 cm long. The loops form on the side facing away from you, so turn the finished cowl loop side out.
pieces:
  - name: Cowl
    rows: |
      With A, ch 68, join with sl st to form a ring.
      Rnd 1: Ch 1, hdc in each ch around, join. (68)
      Rnds 2-4: Ch 1, hdc in each st around, join. (68)
      Rnd 5: With B, ch 1, sc in each st around, join. (68)
      Rnds 6-19: Ch 1, loop st in each st around, join. (68)
      Rnds 20-21: With A, repeat Rnd 2. (68)
view: { background: sky }
