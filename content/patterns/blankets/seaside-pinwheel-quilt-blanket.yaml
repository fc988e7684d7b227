title: Seaside Pinwheel Quilt Blanket
description: Each square is worked from corner to corner in plain rows, with one change of colour across the middle. Turned in fours, the triangles spin into windmills.
difficulty: easy
access: pro
published: 2026-07-27
yarn: { weight: 5, fiber: cotton-acrylic }
hookMm: 7
colors: { A: coral, B: white, C: teal }
notes:
  - The ch 1 at the start of a row does not count as a stitch. Change to B on the last yarn over of Row 11.
  - Before it is turned, a square lies right side up with its coloured triangle at the bottom left.
pieces:
  - name: Square
    rows: |
      With A, ch 2.
      Row 1 (RS): 3 sc in 2nd ch from hook, turn. (3)
      Rows 2-6: Ch 1, 2 sc in first st, sc to last st, 2 sc in last st, turn. (13)
      Row 7: Ch 1, sc in each st across, turn. (13)
      Rows 8-11: Repeat Row 2. (21)
      Row 12: With B, ch 1, sc in each st across, turn. (21)
      Rows 13-16: Ch 1, sc2tog, sc to last 2 sts, sc2tog, turn. (13)
      Row 17: Ch 1, sc in each st across, turn. (13)
      Rows 18-22: Repeat Row 13. (3)
      Row 23: Ch 1, sc3tog. (1)
    motifs:
      columns: 8
      rows: 10
      variants:
        [
          {},
          { quarterTurns: 1 },
          { quarterTurns: 2 },
          { quarterTurns: 3 },
          { colors: [C, B] },
          { colors: [C, B], quarterTurns: 1 },
          { colors: [C, B], quarterTurns: 2 },
          { colors: [C, B], quarterTurns: 3 },
        ]
      tile: [[1, 2, 5, 6], [4, 3, 8, 7], [5, 6, 1, 2], [8, 7, 4, 3]]
view: { pose: lying, zoom: 1.05, azimuth: 12, background: butter }
