title: Buttoned Envelope Clutch
description: A neat striped clutch with a pointed flap and one big wooden button. It is a single flat piece, folded and sewn up the sides.
difficulty: beginner
access: free
published: 2026-12-14
yarn: { weight: 4, fiber: cotton }
hookMm: 4.5
colors: { A: navy, B: cream, C: coral }
stitchMultiple: { multiple: 2, offset: 1 }
notes:
  - The ch 1 at the start of a row does not count as a stitch. Carry the unused colour up the side, where the seam will hide it.
  - If you change the width, repeat Row 60 until 6 stitches remain, and keep all the rows in C free for the flap.
pieces:
  - name: Clutch
    rows: |
      With A, ch 35.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (34)
      Row 2: Ch 1, sc in each st across, turn. (34)
      Rows 3-4: With B, ch 1, sc in each st across, turn. (34)
      Rows 5-6: With A, ch 1, sc in each st across, turn. (34)
      Rows 7-54: Repeat Rows 3-6. (34)
      Rows 55-59: With C, ch 1, sc in each st across, turn. (34)
      Rows 60-73: Ch 1, sc2tog, sc in each st to last 2 sts, sc2tog, turn. (6)
      The chains in the next row make the buttonhole.
      Row 74: Ch 1, sc, ch 3, skip 4 sts, sc, turn. (2 sc, 3 ch)
      Row 75: Ch 1, sc in each st and ch across. (5)
    shape: folded
    flapRows: 21
    details:
      - {
          kind: button,
          sizeMm: 25,
          at: { landmark: start, side: front, rise: 10 },
          note: First check where the buttonhole falls when the bag is closed.,
        }
view: { azimuth: -18, elevation: 18 }
