title: Watermelon Slice Mitts
description: Children’s fingerless mitts with a green rind for the cuff and a pink hand sprinkled with stitched seeds. Quick double crochet rounds make them a good first try at working in a tube.
difficulty: beginner
access: free
published: 2026-08-10
yarn: { weight: 3, fiber: cotton-blend }
hookMm: 3.75
colors: { A: forest, B: lime, C: white, D: coral, E: black }
fit: hand child 6-8 years
pair: true
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - To change colour, make the joining sl st with the new yarn, and cut the old one leaving a 10 cm tail.
pieces:
  - name: Mitt
    rows: |
      With A, ch 30 loosely, join with sl st to form a ring.
      Rnd 1: Ch 2, dc in each ch around, join. (30)
      Rnd 2: Ch 2, dc in each st around, join. (30)
      Rnd 3: With B, ch 2, dc in each st around, join. (30)
      Rnd 4: With C, ch 1, sc in each st around, join. (30)
      Rnds 5-6: With D, ch 2, dc in each st around, join. (30)
      Rnd 7: Ch 2, dc 14, 2 dc in each of next 2 sts, dc 14, join. (32)
      Rnd 8: Ch 2, dc 15, 2 dc in each of next 2 sts, dc 15, join. (34)
      Rnd 9: Ch 2, dc in each st around, join. (34)
      The skipped stitches of the next round go around the thumb.
      Rnd 10: Ch 2, dc 13, ch 3, skip 8 sts, dc 13, join. (26 dc, 3 ch)
      Rnd 11: Ch 2, dc in each st and ch around, join. (29)
      Rnds 12-13: Ch 1, sc in each st around, join. (29)
    depth: 0.4
    details:
      - { kind: embroidery, name: seeds, shape: oval, size: 0.8, color: E, at: { round: [6, 11], scatter: 18 } }
  - name: Thumb
    rows: |
      Join D to the first skipped stitch of the opening.
      Rnd 1: Ch 1, sc in each of the 8 skipped sts, work 5 sc evenly along the chain, join. (13)
      Rnds 2-3: Ch 2, dc in each st around, join. (13)
    attach: { to: Mitt, at: opening, worked: true }
    direction: [-1, 0.8, 0]
view: { background: sky }
