title: Lotus Pond Mandala
description: A table mandala that changes stitch and colour on almost every round, from puffs and popcorns to V-stitches, spikes and post stitches. Picot-tipped petals of trebles make the edge.
difficulty: advanced
access: free
published: 2026-01-19
yarn: { weight: 3, fiber: mercerised cotton }
hookMm: 3.5
colors: { A: sunflower, B: raspberry, C: pink, D: cream, E: turquoise, F: petrol }
notes:
  - The chains at the start of a round do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - Fasten off each colour when it ends. Where a round is worked into chain spaces, join the new colour in a space and begin there.
pieces:
  - name: Mandala
    rows: |
      Rnd 1: With A, ch 2, 12 dc in a magic ring, join. (12)
      Rnd 2: Ch 2, (puff, ch 1) in each st around, join. (12 puffs)
      Rnd 3: With B, ch 2, 3 dc in each ch-1 sp around, join. (36)
      Rnd 4: With C, ch 2, [skip 1 st, (2 dc, ch 1, 2 dc) in next st, skip 1 st] 12 times, join. (48 dc)
      Rnd 5: With D, ch 1, sc in each st and ch around, join. (60)
      Rnd 6: With F, ch 2, [dc 4, 2 dc in next st] 12 times, join. (72)
      Rnd 7: With A, ch 2, [popcorn in next st, ch 3, skip 2 sts] 24 times, join. (24 popcorns)
      Rnd 8: With E, ch 2, 4 dc in each ch-3 sp around, join. (96)
      Rnd 9: With D, ch 1, BPsc around each st around, join. (96)
      Rnd 10: Ch 2, [skip 1 st, (dc, ch 2, dc) in next st, skip 1 st] 32 times, join. (64 dc)
      Rnd 11: With F, ch 2, 4 dc in each ch-2 sp around, join. (128)
      Rnd 12: Ch 1, sc in each st around, join. (128)
      Rnd 13: With A, ch 1, [sc 3, spike st] 32 times, join. (128)
      Rnd 14: With E, ch 2, [dc 7, 2 dc in next st] 16 times, join. (144)
      Rnd 15: With D, ch 1, [hdc 8, 2 hdc in next st] 16 times, join. (160)
      Rnd 16: With C, ch 1, [sc in next st, skip 3 sts, 9 tr in next st, skip 3 sts] 20 times, join. (200)
      Rnd 17: With B, [sl st in next st, sc 4, (sc, picot, sc) in next st, sc 4] 20 times, join. (220)
finishing:
  - Dampen the mandala, pin out every picot and leave it to dry.
view: { pose: lying, background: cream }
