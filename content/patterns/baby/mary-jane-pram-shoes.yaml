title: Mary Jane Pram Shoes
description: Low, round-toed shoes with a cream edging and golden petals embroidered around each toe. The strap is sewn down at both ends and stretches over the foot, so there is no fastening.
difficulty: intermediate
access: free
published: 2026-04-06
yarn: { weight: 1, fiber: cotton }
hookMm: 2.5
colors: { A: cream, B: raspberry, C: sunflower }
fit: foot 0-2 months
pair: true
notes:
  - The chains at the start of a round or row do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - These are for babies who are not yet walking, as the soles have no grip.
pieces:
  - name: Shoe
    rows: |
      With A, ch 15.
      Rnd 1: Dc in 3rd ch from hook, dc in next 11 ch, 6 dc in last ch, working along the other side of the chain, dc in next 11 ch, 5 dc in last ch, join. (34)
      Rnd 2: Ch 2, 2 dc in next st, dc 11, 2 dc in each of next 6 sts, dc 11, 2 dc in each of next 5 sts, join. (46)
      Rnd 3: Ch 2, dc, 2 dc in next st, dc 11, [dc, 2 dc in next st] 6 times, dc 11, [dc, 2 dc in next st] 5 times, join. (58)
      Rnd 4: Ch 1, sc 14, [sc 2, inc, sc 3] 3 times, sc 11, [sc 2, inc, sc 2] 3 times, join. (64)
      Rnd 5: Ch 1, sc in back loop only of each st around, join. (64)
      Rnds 6-8: With B, ch 1, sc in each st around, join. (64)
      Rnd 9: Ch 1, sc 12, [hdc2tog, hdc] 8 times, sc 28, join. (56)
      Rnd 10: Ch 1, sc 12, dc2tog 8 times, sc 28, join. (48)
      Rnd 11: Ch 1, sc 12, sc2tog 4 times, sc 28, join. (44)
      Rnd 12: With A, ch 1, sc 34, sc2tog twice, sc 6, join. (42)
    details:
      - {
          kind: embroidery,
          name: petals,
          shape: oval,
          size: 1,
          color: C,
          at: [{ round: 9, side: front }, { round: 9, side: front, apart: 8 }, { round: 9, side: front, apart: 16 }],
        }
  - name: Strap
    rows: |
      With B, ch 17.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (16)
      Row 2: Ch 1, hdc in each st across. (16)
    attach: { to: Shoe, by: ends, at: { round: 11, side: sides, offset: 1 } }
view: { azimuth: 28, elevation: 36, background: sage }
