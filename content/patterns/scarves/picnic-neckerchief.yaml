title: Picnic Neckerchief
description: A small cotton triangle that grows from its point, with sailor stripes across the middle. Two chain ties fasten it at the throat or over your hair, and a tassel weights the point.
difficulty: beginner
access: free
published: 2026-05-25
yarn: { weight: 3, fiber: cotton }
hookMm: 4
colors: { A: red, B: white }
notes:
  - The ch 3 at the start of a row counts as a dc throughout. Skip the stitch at its base unless told otherwise, and work the last stitch of each row into the top of the ch 3 below. In Row 1, the chains that you pass over count as the first dc.
  - Every row gains four stitches, two at each edge. "Same st" means the stitch at the base of the ch 3, which you would usually skip.
  - To change colour, work the last stitch until one yarn over remains, and finish it with the new yarn. Cut the old yarn, leaving a 15 cm tail.
pieces:
  - name: Neckerchief
    rows: |
      With A, ch 4.
      Row 1: 4 dc in 4th ch from hook, turn. (5)
      Row 2: Ch 3, 2 dc in same st, dc in each st to last st, 3 dc in last st, turn. (9)
      Rows 3-8: Repeat Row 2. (33)
      Row 9: With B, repeat Row 2. (37)
      Rows 10-11: With A, repeat Row 2. (45)
      Rows 12-26: Repeat Rows 9-11. (105)
      Rows 27-33: With A, repeat Row 2. (133)
      Row 34: With B, ch 1, sc in each st across. (133)
    details:
      - {
          kind: cord,
          name: ties,
          color: B,
          lengthCm: 20,
          tip: knot,
          at: { row: 34, side: sides },
          direction: [-0.5, 1, 0],
        }
      - { kind: tassel, color: B, lengthCm: 7, at: start, note: It hangs from the point. }
view: { pose: lying, azimuth: 12, zoom: 1.08, background: sky }
