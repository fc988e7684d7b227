title: Pebble Path Moss Stitch Mitts
description: Flat pieces of moss stitch that fade from plum to blush through speckled single-row stripes. One side seam, with a gap for the thumb, turns each into a mitt.
difficulty: beginner
access: pro
published: 2026-01-26
yarn: { weight: 3, fiber: alpaca-blend }
hookMm: 4
colors: { A: plum, B: rose, C: blush }
fit: hand woman M
pair: true
stitchMultiple: { multiple: 2, offset: 0 }
notes:
  - Moss stitch alternates one sc with one chain. Put the hook into the space under a chain, not into the chain itself.
  - The ch 1 at the start of a row does not count as a stitch. Row 1 is the wrist edge.
  - A stripe of one row leaves its yarn at the far edge. Cut it at each change, and work over the tails as you go.
pieces:
  - name: Mitt
    rows: |
      With A, ch 34.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (33)
      Row 2: Ch 1, sc in first st, [ch 1, skip 1 st, sc in next st] 16 times, turn. (17 sc)
      Row 3: Ch 1, sc in first st, sc in next ch-1 sp, [ch 1, sc in next ch-1 sp] 15 times, sc in last st, turn. (18 sc)
      Row 4: Ch 1, sc in first st, [ch 1, sc in next ch-1 sp] 15 times, ch 1, sc in last st, turn. (17 sc)
      Rows 5-10: Repeat Rows 3-4. (17 sc)
      Row 11: With B, repeat Row 3. (18 sc)
      Row 12: With A, repeat Row 4. (17 sc)
      Rows 13-16: Repeat Rows 11-12. (17 sc)
      Row 17: With B, repeat Row 3. (18 sc)
      Row 18: With B, repeat Row 4. (17 sc)
      Rows 19-22: Repeat Rows 17-18. (17 sc)
      Row 23: With C, repeat Row 3. (18 sc)
      Row 24: With B, repeat Row 4. (17 sc)
      Rows 25-28: Repeat Rows 23-24. (17 sc)
      Row 29: With C, repeat Row 3. (18 sc)
      Row 30: With C, repeat Row 4. (17 sc)
      Rows 31-36: Repeat Rows 29-30. (17 sc)
      Row 37: With A, ch 1, sc in each st and ch across. (33)
    shape: tube
    seam: sides
    depth: 0.4
    note: Leave the seam open beside Rows 22-29 for the thumb.
  - name: Thumb
    rows: |
      Join C at the bottom of the gap in the seam. In the first round, put one stitch in the end of each of the eight rows on both sides.
      Rnd 1: Ch 1, work 16 sc evenly around the opening, join. (16)
      Rnd 2: Ch 1, dec, sc 12, dec, join. (14)
      Rnds 3-4: Ch 1, sc in each st around, join. (14)
      Rnd 5: With A, ch 1, sc in each st around, join. (14)
    attach: { to: Mitt, at: { landmark: end, side: left, rise: -11 }, by: start, worked: true }
    direction: [-1, 0.9, 0]
view: { background: sage }
