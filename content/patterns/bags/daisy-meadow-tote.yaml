title: Daisy Meadow Square Tote
description: Eighteen squares, each with a raised popcorn daisy, make a flat shoulder tote in two shades of green. A firm band along the top carries the handles.
difficulty: intermediate
access: pro
published: 2027-01-04
yarn: { weight: 4, fiber: cotton }
hookMm: 4.5
colors: { A: sunflower, B: white, C: forest, D: sage }
notes:
  - The chains at the start of a round or row do not count as a stitch. Join each round with a slip stitch in its first stitch.
  - Push every popcorn to the right side as you close it. Line the bag with cotton fabric if you will carry pens or keys.
pieces:
  - name: Square
    rows: |
      Rnd 1: With A, ch 2, 12 dc in a magic ring, join. (12)
      Rnd 2: With B, ch 2, (popcorn, ch 2) in each st around, join. (12 popcorns)
      Rnd 3: With C, sl st in next ch-2 sp, ch 1, 3 hdc in each ch-2 sp around, join. (36)
      Rnd 4: Ch 2, [(dc, tr, dc) in next st, 2 dc in next st, hdc, sc 4, hdc, 2 dc in next st] 4 times, join. (52)
      Rnd 5: Ch 1, [sc, 3 sc in next st, sc 11] 4 times, join. (60)
    shape: pouch
    motifs: { columns: 3, rows: 3, variants: [{}, { colors: [A, B, D] }] }
  - name: Top band
    rows: |
      Join C to the top right corner of a panel.
      Row 1: Ch 1, work 46 sc evenly along the edge, turn. (46)
      Rows 2-4: Ch 1, sc in each st across, turn. (46)
    attach: { to: Square, along: top }
  - name: Handle
    rows: |
      With C, ch 77.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (76)
      Rows 2-3: Ch 1, sc in each st across, turn. (76)
      Row 4: Ch 1, sc in each st across. (76)
    attach:
      {
        to: Square,
        by: ends,
        at: [{ landmark: end, side: front, apart: 18, rise: -2 }, { landmark: end, side: back, apart: 18, rise: -2 }],
      }
view: { azimuth: 14, background: blush }
