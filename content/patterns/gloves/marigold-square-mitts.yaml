title: Marigold Square Mitts
description: Six small flower squares with popcorn petals are joined to wrap each hand. A ribbed cuff is worked down from them, and the thumb comes through a gap in the seam.
difficulty: intermediate
access: pro
published: 2026-03-30
yarn: { weight: 3, fiber: merino wool }
hookMm: 3.75
colors: { A: chocolate, B: orange, C: teal, D: sunflower }
fit: hand woman M
pair: true
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - On each square, join C in a ch-2 sp, and work the first three hdc of Rnd 3 in that space.
pieces:
  - name: Square
    rows: |
      Rnd 1: With A, ch 1, 8 hdc in a magic ring, join. (8)
      Rnd 2: With B, ch 2, (popcorn, ch 2) in each st around, join. (8 popcorns)
      Rnd 3: With C, ch 2, [3 hdc in next ch-2 sp, 5 dc in next ch-2 sp] 4 times, join. (32)
      Rnd 4: Ch 1, [sc 5, 3 sc in next st, sc 2] 4 times, join. (40)
    motifs: { columns: 3, rows: 2, variants: [{}, { colors: [A, D, C] }] }
    shape: tube
    seam: sides
    depth: 0.35
    note: Leave a 4 cm gap in this seam for the thumb, starting 4 cm below the top edge.
  - name: Cuff
    rows: |
      Join C to the lower edge of the joined squares, at a seam.
      Rnd 1: Ch 1, work 36 sc evenly around the edge, join. (36)
      Rnd 2: Ch 2, dc in each st around, join. (36)
      Rnds 3-5: Ch 2, [FPdc around next 2 sts, BPdc around next 2 sts] 9 times, join. (36)
      Rnd 6: With B, ch 1, sc in each st around, join. (36)
    depth: 0.35
    attach: { to: Square, at: start, by: start, worked: true }
  - name: Thumb
    rows: |
      Join C at the bottom of the gap in the seam.
      Rnd 1: Ch 1, work 15 sc evenly around the opening, join. (15)
      Rnds 2-3: Ch 1, hdc in each st around, join. (15)
      Rnd 4: With B, ch 1, sc in each st around, join. (15)
    attach: { to: Square, at: { landmark: end, side: left, rise: -11 }, by: start, worked: true }
    direction: [-1, 0.9, 0]
view: { background: peach }
