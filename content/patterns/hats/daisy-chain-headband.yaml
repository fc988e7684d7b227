title: Daisy Chain Headband
description: Small daisy squares with puffed petals are sewn into a ring for a light spring ear warmer. A few rounds along each edge keep it in shape.
difficulty: easy
access: pro
published: 2026-05-11
yarn: { weight: 1, fiber: merino wool }
hookMm: 3
fit: head woman
colors: { A: sunflower, B: white, C: denim }
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - Before you close the ring, hold the strip of squares around your head. It should meet with a gentle stretch.
pieces:
  - name: Square
    rows: |
      Rnd 1: With A, ch 2, 12 dc in a magic ring, join. (12)
      Rnd 2: With B, ch 2, (puff, ch 1) in each st around, join. (12 puffs)
      Cut B, and join C in any space between two petals.
      Rnd 3: With C, ch 1, [2 hdc in next ch-1 sp, 2 hdc in next ch-1 sp, (2 dc, ch 2, 2 dc) in next ch-1 sp] 4 times, join. (32)
      Rnd 4: Ch 1, sc in next 6 sts, 3 sc in next ch-2 sp, [sc in next 8 sts, 3 sc in next ch-2 sp] 3 times, sc in last 2 sts, join. (44)
    shape: tube
    motifs: { columns: 11, rows: 1 }
  - name: Upper edge
    rows: |
      With the right side facing you, join C to one edge of the ring at a seam.
      Rnd 1: With C, ch 1, work 126 sc evenly around the edge, join. (126)
      Rnd 2: Ch 1, sc in each st around, join. (126)
      Rnd 3: With B, ch 1, sc in each st around, join. (126)
    attach: { to: Square, worked: true }
  - name: Lower edge
    rows: |
      With the right side facing you, join C to the other edge at a seam.
      Rnd 1: With C, ch 1, work 126 sc evenly around the edge, join. (126)
      Rnd 2: Ch 1, sc in each st around, join. (126)
      Rnd 3: With B, ch 1, sc in each st around, join. (126)
    attach: { to: Square, at: start, worked: true }
view: { background: peach, elevation: 20 }
