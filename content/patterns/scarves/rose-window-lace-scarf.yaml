title: Rose Window Lace Scarf
description: Each square of this fine scarf holds a wheel of trebles, a ring of cluster petals and a tracery of chain arches. Joined in pairs, they make an evening scarf that shows best over a dark coat.
difficulty: advanced
access: pro
published: 2026-10-05
yarn: { weight: 1, fiber: merino-silk }
hookMm: 3.5
colors: { A: rose }
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch. The totals leave out chains.
  - Keep the right side facing you. Where a round begins with a slip stitch into a space, draw it snug and do not count it.
  - Soak the squares and pin each one to the same size before joining, so that the arches open and the edges match.
pieces:
  - name: Square
    rows: |
      With A, ch 8, join with sl st to form a ring.
      Rnd 1: Ch 1, 16 sc in ring, join. (16)
      Rnd 2: Ch 3, [tr in next st, ch 1] 16 times, join. (16)
      Rnd 3: Sl st in next ch-1 sp, ch 2, cluster in same sp, ch 2, [cluster in next ch-1 sp, ch 2] 15 times, join. (16)
      Rnd 4: Sl st in next ch-2 sp, ch 3, tr in same sp, ch 3, [tr in next ch-2 sp, ch 3] 15 times, join. (16)
      Rnd 5: Sl st in next ch-3 sp, ch 3, (3 tr, ch 3, 3 tr) in same sp, ch 3, dc in next ch-3 sp, ch 3, sc in next ch-3 sp, ch 3, dc in next ch-3 sp, ch 3, [(3 tr, ch 3, 3 tr) in next ch-3 sp, ch 3, dc in next ch-3 sp, ch 3, sc in next ch-3 sp, ch 3, dc in next ch-3 sp, ch 3] 3 times, join. (36)
      Rnd 6: Ch 1, [sc in next 3 sts, 5 sc in next ch-3 sp, sc in next 3 sts, (3 sc in next ch-3 sp) 4 times] 4 times, join. (92)
    motifs:
      columns: 2
      rows: 15
view: { pose: rippled, zoom: 1.5, background: sage }
