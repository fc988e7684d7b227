title: Marigold Square Bucket Hat
description: Six flower squares are joined in a ring to make the sides of this bucket hat. The striped top and brim are crocheted straight onto their edges.
difficulty: intermediate
access: pro
published: 2026-06-08
yarn: { weight: 3, fiber: cotton }
hookMm: 3.75
fit: head woman
colors: { A: chocolate, B: orange, C: cream, D: sunflower, E: olive }
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - Rnd 3 of a square starts in the space that you slip stitch into. Pin the squares out to the same size and steam them before you join them.
pieces:
  - name: Square
    rows: |
      Rnd 1: With A, ch 1, 8 hdc in a magic ring, join. (8)
      Rnd 2: With B, ch 2, (cluster, ch 2) in each st around, join. (8 clusters)
      Rnd 3: Sl st in next ch-2 sp, with C, ch 2, [3 dc in next ch-2 sp, (3 dc, ch 2, 3 dc) in next ch-2 sp] 4 times, join. (36)
      Rnd 4: With E, ch 2, dc in next 6 sts, (2 dc, ch 2, 2 dc) in next ch-2 sp, [dc in next 9 sts, (2 dc, ch 2, 2 dc) in next ch-2 sp] 3 times, dc in last 3 sts, join. (52)
      Rnd 5: Ch 1, sc in next 8 sts, 3 sc in next ch-2 sp, [sc in next 13 sts, 3 sc in next ch-2 sp] 3 times, sc in last 5 sts, join. (64)
    shape: tube
    motifs: { columns: 6, rows: 1, variants: [{}, { colors: [A, D, C, E] }] }
  - name: Top
    rows: |
      With the right side facing you, join E to the top edge of the ring of squares at a seam.
      Rnd 1: With E, ch 1, work 96 sc evenly around the edge, join. (96)
      Rnd 2: Ch 1, [hdc 10, hdc2tog] 8 times, join. (88)
      Rnd 3: Ch 1, [hdc 9, hdc2tog] 8 times, join. (80)
      Rnd 4: With C, ch 1, [hdc 8, hdc2tog] 8 times, join. (72)
      Rnd 5: With D, ch 1, [hdc 7, hdc2tog] 8 times, join. (64)
      Rnd 6: With B, ch 1, [hdc 6, hdc2tog] 8 times, join. (56)
      Rnd 7: With C, ch 1, [hdc 5, hdc2tog] 8 times, join. (48)
      Rnd 8: With E, ch 1, [hdc 4, hdc2tog] 8 times, join. (40)
      Rnd 9: Ch 1, [hdc 3, hdc2tog] 8 times, join. (32)
      Rnd 10: Ch 1, [hdc 2, hdc2tog] 8 times, join. (24)
      Rnd 11: Ch 1, [hdc, hdc2tog] 8 times, join. (16)
      Rnd 12: Ch 1, hdc2tog 8 times, join. (8)
    attach: { to: Square, worked: true }
  - name: Brim
    rows: |
      Turn the hat upside down and, with the right side facing you, join E to the free edge of the squares at a seam.
      Rnd 1: With E, ch 1, work 96 sc evenly around the edge, join. (96)
      Rnd 2: Ch 1, [hdc 15, 2 hdc in next st] 6 times, join. (102)
      Rnd 3: Ch 1, [hdc 16, 2 hdc in next st] 6 times, join. (108)
      Rnd 4: With C, ch 1, [hdc 17, 2 hdc in next st] 6 times, join. (114)
      Rnd 5: With D, ch 1, [hdc 18, 2 hdc in next st] 6 times, join. (120)
      Rnd 6: With B, ch 1, [hdc 19, 2 hdc in next st] 6 times, join. (126)
      Rnd 7: With C, ch 1, [hdc 20, 2 hdc in next st] 6 times, join. (132)
      Rnd 8: With E, ch 1, [hdc 21, 2 hdc in next st] 6 times, join. (138)
      Rnd 9: Ch 1, [hdc 22, 2 hdc in next st] 6 times, join. (144)
    attach: { to: Square, at: start, worked: true }
view: { background: sky, elevation: 18 }
