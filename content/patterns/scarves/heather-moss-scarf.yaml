title: Heather Moss Stitch Scarf
description: A soft fringed scarf in moss stitch, with narrow stripes in moorland colours. The stitch looks woven, drapes well and is the same on both sides.
difficulty: beginner
access: pro
published: 2026-11-02
yarn: { weight: 4, fiber: alpaca-blend }
hookMm: 6
colors: { A: mauve, B: oatmeal, C: plum }
stitchMultiple: { multiple: 2, offset: 0 }
notes:
  - Work into the gap under each chain, not into the chain itself. The totals count only the single crochets.
  - The ch 1 at the start of a row does not count as a stitch. Keep the other chains loose, so that the gaps are easy to find.
  - To change colour, work the last stitch until one yarn over remains, and finish it with the new yarn. Cut the old yarn, leaving a 15 cm tail.
pieces:
  - name: Scarf
    rows: |
      With A, ch 26.
      Row 1: Sc in 2nd ch from hook, [ch 1, skip 1 ch, sc in next ch] 12 times, turn. (13 sc)
      Row 2: Ch 1, sc in first st, sc in next ch-1 sp, [ch 1, sc in next ch-1 sp] 11 times, sc in last st, turn. (14 sc)
      Row 3: Ch 1, sc in first st, [ch 1, sc in next ch-1 sp] 11 times, ch 1, skip 1 st, sc in last st, turn. (13 sc)
      Rows 4-11: With A, repeat Rows 2-3. (13 sc)
      Rows 12-15: With B, repeat Rows 2-3. (13 sc)
      Rows 16-17: With C, repeat Rows 2-3. (13 sc)
      Rows 18-21: With B, repeat Rows 2-3. (13 sc)
      Rows 22-219: Repeat Rows 4-21. (13 sc)
      Rows 220-229: With A, repeat Rows 2-3. (13 sc)
    details:
      - { kind: fringe, color: C, along: ends, lengthCm: 9 }
view: { pose: folded }
