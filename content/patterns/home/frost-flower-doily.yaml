title: Frost Flower Doily
description: A fine thread doily in which twelve pointed petals open into a chain trellis. A ring of fans with picot tips finishes the edge.
difficulty: advanced
access: pro
published: 2026-08-31
yarn: { weight: 0, fiber: cotton thread }
hookMm: 1.75
colors: { A: cornflower }
notions: [Rustproof pins, Spray starch]
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - When a round begins in a chain space, slip stitch to the middle of that space first.
pieces:
  - name: Doily
    rows: |
      Rnd 1: With A, ch 2, 12 dc in a magic ring, join. (12)
      Rnd 2: Ch 3, (tr, ch 2) in each st around, join. (12 tr)
      Rnd 3: Ch 2, 4 dc in each ch-2 sp around, join. (48)
      Rnd 4: Ch 3, [2 tr in next st, ch 3, skip 3 sts] 12 times, join. (24 tr)
      Rnd 5: Ch 3, [2 tr in each of next 2 tr, ch 3] 12 times, join. (48 tr)
      Rnd 6: Ch 3, [2 tr in next tr, tr in next 2 tr, 2 tr in next tr, ch 2] 12 times, join. (72 tr)
      Rnd 7: Ch 3, [tr in next 6 tr, ch 4] 12 times, join. (72 tr)
      Rnd 8: Ch 3, [tr2tog, tr in next 2 tr, tr2tog, ch 3, tr in next ch-4 sp, ch 3] 12 times, join. (60 sts)
      Rnd 9: Ch 3, [tr4tog, ch 4, tr in next ch-3 sp, ch 4, tr in next ch-3 sp, ch 4] 12 times, join. (36 sts)
      Rnd 10: Ch 2, (dc, ch 4) in each ch-4 sp around, join. (36 dc)
      Rnd 11: Ch 2, (dc, ch 4) in each ch-4 sp around, join. (36 dc)
      Rnd 12: Ch 2, 5 dc in each ch-4 sp around, join. (180)
      Rnd 13: Ch 3, [(2 tr, ch 2, 2 tr) in next st, ch 5, skip 9 sts] 18 times, join. (72 tr)
      Rnd 14: Ch 3, [(3 tr, ch 2, 3 tr) in next ch-2 sp, ch 3, dc in next ch-5 sp, ch 3] 18 times, join. (126 sts)
      Rnd 15: Ch 3, [(4 tr, ch 2, 4 tr) in next ch-2 sp, ch 5] 18 times, join. (144 tr)
      Rnd 16: Ch 2, [dc in next 4 tr, (2 tr, picot, 2 tr) in next ch-2 sp, dc in next 4 tr, ch 2, sc in next ch-5 sp, ch 2] 18 times, join. (234 sts)
finishing:
  - Wet the doily and pin it into a circle, starting with opposite picots. Starch it lightly and let it dry before you unpin it.
view: { pose: lying, background: cream }
