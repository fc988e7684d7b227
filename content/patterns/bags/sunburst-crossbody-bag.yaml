title: Sunburst Square Crossbody Bag
description: Eight sunburst squares make a small bag for a phone, a purse and keys. A plain top band steadies the opening and a long strap goes across the body.
difficulty: intermediate
access: pro
published: 2026-12-28
yarn: { weight: 3, fiber: cotton }
hookMm: 3.5
colors: { A: chestnut, B: sunflower, C: teal, D: coral }
notes:
  - The chains at the start of a round or row do not count as a stitch. Join each round with a slip stitch in its first stitch.
pieces:
  - name: Square
    rows: |
      Rnd 1: With A, ch 2, 12 dc in a magic ring, join. (12)
      Rnd 2: With B, ch 2, (puff, ch 1) in each st around, join. (12 puffs)
      Rnd 3: Sl st in next ch-1 sp, ch 2, 3 dc in each ch-1 sp around, join. (36)
      Rnd 4: With C, ch 1, [sc 4, hdc, dc, (2 dc, ch 2, 2 dc) in next st, dc, hdc] 4 times, join. (48)
      Rnd 5: Ch 1, hdc in next 8 sts, (2 hdc, ch 1, 2 hdc) in next ch-2 sp, [hdc in next 12 sts, (2 hdc, ch 1, 2 hdc) in next ch-2 sp] 3 times, hdc in last 4 sts, join. (64)
    shape: pouch
    motifs:
      columns: 2
      rows: 2
      variants: [{}, { colors: [A, D, C] }]
    details:
      - {
          kind: button,
          sizeMm: 18,
          at: { landmark: end, side: front, rise: -5 },
          note: First check where the buttonhole falls when the bag is closed.,
        }
  - name: Top band
    rows: |
      Join C to the top right corner of a panel.
      Row 1: Ch 1, work 34 sc evenly along the edge, turn. (34)
      Rows 2-4: Ch 1, sc in each st across, turn. (34)
    attach: { to: Square, along: top }
  - name: Tab
    rows: |
      With A, ch 6.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (5)
      Rows 2-9: Ch 1, sc in each st across, turn. (5)
      Row 10: Ch 1, sc, ch 3, skip 3 sts, sc, turn. (2 sc, 3 ch)
      Row 11: Ch 1, sc in each st and ch across, turn. (5)
      Row 12: Ch 1, sc2tog, sc, sc2tog. (3)
    attach: { to: Square, by: flap }
  - name: Strap
    rows: |
      With A, ch 201.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (200)
      Rows 2-3: Ch 1, sc in each st across, turn. (200)
    attach: { to: Square, by: ends, at: { landmark: end, side: sides, rise: -2 } }
view: { azimuth: 14, background: peach }
