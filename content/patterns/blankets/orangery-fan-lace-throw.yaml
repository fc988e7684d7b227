title: Orangery Fan Lace Throw
description: Small fans are scattered over an airy trellis of chains, like fruit trained against a wall. In fine cotton it makes a summer cover for a chair or the foot of a bed.
difficulty: intermediate
access: pro
published: 2026-07-20
yarn: { weight: 1, fiber: mercerised cotton }
hookMm: 3.25
colors: { A: peach }
stitchMultiple: { multiple: 12, offset: 2 }
notes:
  - The ch 3 at the start of a row counts as a dc throughout; the ch 1 does not count.
  - Each group of 5 dc is a fan. The lace looks crumpled until it is blocked, so block your swatch before you measure it.
pieces:
  - name: Throw
    rows: |
      With A, ch 242.
      Row 1 (RS): Sc in 2nd ch from hook, [ch 5, skip 3 ch, sc in next ch, skip 1 ch, 5 dc in next ch, skip 1 ch, sc in next ch, ch 5, skip 3 ch, sc in next ch] 20 times, turn. (100 dc, 61 sc)
      Row 2: Ch 3, 2 dc in same st, [sc in next ch-5 sp, ch 5, skip 1 sc, skip 2 dc, sc in next dc, ch 5, sc in next ch-5 sp, 5 dc in next sc] 19 times, sc in next ch-5 sp, ch 5, skip 1 sc, skip 2 dc, sc in next dc, ch 5, sc in next ch-5 sp, 3 dc in last st, turn. (101 dc, 60 sc)
      Row 3: Ch 1, sc in first st, [ch 5, sc in next ch-5 sp, 5 dc in next sc, sc in next ch-5 sp, ch 5, skip 1 sc, skip 2 dc, sc in next dc] 20 times, turn. (100 dc, 61 sc)
      Rows 4-171: Repeat Rows 2-3. (100 dc, 61 sc)
finishing:
  - Soak the throw, pin it out to a rectangle so that the trellis opens, and leave it to dry.
view: { pose: draped, elevation: 70, zoom: 1.15, background: sage }
