title: Deckchair Filet Beach Tote
description: A wide beach bag in solid stripes and bands of square mesh that let the sand fall out. It is worked upwards from an oval base, so only the handles need sewing.
difficulty: beginner
access: free
published: 2026-06-15
yarn: { weight: 4, fiber: cotton }
hookMm: 5
colors: { A: cobalt, B: white, C: sunflower }
notes:
  - The chains at the start of a round or row do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - Rnd 1 goes along one side of the chain and back along the other. Mark the first stitch of every round.
  - In the mesh rounds each dc stands on the dc below, with one chain between them. Their totals count only the dc.
pieces:
  - name: Tote
    rows: |
      With A, ch 39.
      Rnd 1: Sc in 2nd ch from hook, sc in next 36 ch, 3 sc in last ch, working along the other side of the chain, sc in next 36 ch, 2 sc in last ch, join. (78)
      Rnd 2: Ch 1, inc, sc 36, inc 3 times, sc 36, inc twice, join. (84)
      Rnd 3: Ch 1, sc, inc, sc 36, [sc, inc] 3 times, sc 36, [sc, inc] twice, join. (90)
      Rnd 4: Ch 1, sc 2, inc, sc 36, [sc 2, inc] 3 times, sc 36, [sc 2, inc] twice, join. (96)
      Rnd 5: Ch 1, sc 3, inc, sc 36, [sc 3, inc] 3 times, sc 36, [sc 3, inc] twice, join. (102)
      Rnd 6: Ch 1, sc 4, inc, sc 36, [sc 4, inc] 3 times, sc 36, [sc 4, inc] twice, join. (108)
      Rnd 7: Ch 1, sc in back loop only of each st around, join. (108)
      Rnds 8-10: Ch 2, dc in each st around, join. (108)
      Rnd 11: With B, ch 2, [dc in next st, ch 1, skip 1 st] 54 times, join. (54 dc)
      Rnds 12-13: Ch 2, [dc in next dc, ch 1] 54 times, join. (54 dc)
      Rnd 14: With A, ch 2, dc in each st and ch around, join. (108)
      Rnd 15: Ch 2, dc in each st around, join. (108)
      Rnds 16-25: Repeat Rnds 11-15. (108)
      Rnds 26-29: With C, ch 1, sc in each st around, join. (108)
  - name: Handle
    rows: |
      With C, ch 73.
      Row 1: Hdc in 2nd ch from hook and in each ch across, turn. (72)
      Row 2: Ch 1, hdc in each st across. (72)
    attach: { to: Tote, by: ends, at: [{ round: 27, side: front, apart: 22 }, { round: 27, side: back, apart: 22 }] }
view: { azimuth: -16, background: peach }
