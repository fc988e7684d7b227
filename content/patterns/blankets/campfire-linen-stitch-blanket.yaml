title: Campfire Linen Stitch Blanket
description: Single crochet and chains lock together into a flat fabric that looks woven. Bands of ember colours cross each end of a pine green ground, above a long fringe.
difficulty: beginner
access: pro
published: 2026-08-17
yarn: { weight: 6, fiber: wool }
hookMm: 10
colors: { A: forest, B: cream, C: mustard, D: rust }
stitchMultiple: { multiple: 2, offset: 1 }
notes:
  - The ch 1 at the start of a row does not count as a stitch. Keep the other chains loose, because the next row goes into the gaps under them.
  - Every row ends with two sc side by side, one in the last space and one in the last stitch.
  - Change colour on the last yarn over of a row, and cut the old yarn.
pieces:
  - name: Blanket
    rows: |
      With A, ch 85.
      Row 1 (RS): Sc in 2nd ch from hook and in each ch across, turn. (84)
      Row 2: Ch 1, sc in first st, [ch 1, skip 1 st, sc in next st] 41 times, sc in last st, turn. (43 sc)
      Rows 3-8: Ch 1, sc in first st, [ch 1, sc in next ch-1 sp] 41 times, sc in last st, turn. (43 sc)
      Row 9: With B, repeat Row 3. (43 sc)
      Rows 10-11: With A, repeat Row 3. (43 sc)
      Rows 12-15: With B, repeat Row 3. (43 sc)
      Rows 16-19: With C, repeat Row 3. (43 sc)
      Rows 20-25: With D, repeat Row 3. (43 sc)
      Rows 26-29: With C, repeat Row 3. (43 sc)
      Rows 30-33: With B, repeat Row 3. (43 sc)
      Rows 34-35: With A, repeat Row 3. (43 sc)
      Row 36: With B, repeat Row 3. (43 sc)
      Rows 37-96: With A, repeat Row 3. (43 sc)
      Rows 97-124: Repeat Rows 9-36. (43 sc)
      Rows 125-131: With A, repeat Row 3. (43 sc)
      Row 132: Ch 1, sc in each st and ch across. (84)
    details:
      - { kind: fringe, color: B, lengthCm: 12, along: ends }
view: { pose: draped, background: peach }
