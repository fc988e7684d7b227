title: Orangery Fan Lace Throw
description: Small fans are scattered over an airy trellis of chains, like fruit trained against a wall. Bands of orange, blossom and leaf green run between two fringed ends.
difficulty: intermediate
access: pro
published: 2026-07-20
yarn: { weight: 3, fiber: cotton }
hookMm: 4.5
colors: { A: orange, B: cream, C: moss, D: apricot }
stitchMultiple: { multiple: 12, offset: 2 }
notes:
  - The ch 3 at the start of a row counts as a dc throughout; the ch 1 does not count.
  - Each group of 5 dc is a fan. The lace looks crumpled until it is blocked, so block your swatch before you measure it.
  - Change colour on the last yarn over of the row before, and cut the old yarn.
pieces:
  - name: Throw
    rows: |
      With A, ch 194.
      Row 1 (RS): Sc in 2nd ch from hook, [ch 5, skip 3 ch, sc in next ch, skip 1 ch, 5 dc in next ch, skip 1 ch, sc in next ch, ch 5, skip 3 ch, sc in next ch] 16 times, turn. (80 dc, 49 sc)
      Row 2: Ch 3, 2 dc in same st, [sc in next ch-5 sp, ch 5, skip 1 sc, skip 2 dc, sc in next dc, ch 5, sc in next ch-5 sp, 5 dc in next sc] 15 times, sc in next ch-5 sp, ch 5, skip 1 sc, skip 2 dc, sc in next dc, ch 5, sc in next ch-5 sp, 3 dc in last st, turn. (81 dc, 48 sc)
      Row 3: Ch 1, sc in first st, [ch 5, sc in next ch-5 sp, 5 dc in next sc, sc in next ch-5 sp, ch 5, skip 1 sc, skip 2 dc, sc in next dc] 16 times, turn. (80 dc, 49 sc)
      Rows 4-11: With A, repeat Rows 2-3. (80 dc, 49 sc)
      Rows 12-17: With D, repeat Rows 2-3. (80 dc, 49 sc)
      Rows 18-21: With B, repeat Rows 2-3. (80 dc, 49 sc)
      Rows 22-27: With C, repeat Rows 2-3. (80 dc, 49 sc)
      Rows 28-31: With B, repeat Rows 2-3. (80 dc, 49 sc)
      Rows 32-143: Repeat Rows 4-31. (80 dc, 49 sc)
      Rows 144-153: With A, repeat Rows 2-3. (80 dc, 49 sc)
    details:
      - { kind: fringe, color: B, lengthCm: 10, along: ends }
finishing:
  - Soak the throw, pin it out to a rectangle so that the trellis opens, and leave it to dry.
view: { pose: draped, zoom: 0.7, background: sky }
