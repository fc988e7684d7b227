title: Bonfire Catherine Wheel Scarf
description: Spoked wheels in flame colours lock together against a night-sky blue. Each wheel takes two rows, with a wide decrease for its lower half and a fan for its upper half.
difficulty: intermediate
access: pro
published: 2026-11-02
yarn: { weight: 3, fiber: merino wool }
hookMm: 4.5
colors: { A: navy, B: orange, C: sunflower, D: raspberry }
stitchMultiple: { multiple: 8, offset: 2 }
specialStitches:
  Tr7tog: In each of the next 7 stitches, work a tr up to its last yarn over, then yarn over and pull through all 8 loops. Work tr4tog in the same way over 4 stitches.
notes:
  - The chains at the start of a row do not count as a stitch. The totals leave out all chains.
  - Work each fan into the top of the decrease below it, so that all the spokes meet. Never work into the ch-3 spaces, which frame the wheels.
  - Carry A up the edge, and cut the other colours after their two rows.
pieces:
  - name: Scarf
    rows: |
      With A, ch 34.
      Row 1: Sc in 2nd ch from hook, [skip 3 ch, 7 tr in next ch, skip 3 ch, sc in next ch] 4 times, turn. (33)
      Row 2: With B, ch 3, tr4tog, [ch 3, sc in next st, ch 3, tr7tog] 3 times, ch 3, sc in next st, ch 3, tr4tog, turn. (9)
      Row 3: Ch 3, 4 tr in first st, [skip ch-3 sp, sc in next sc, skip ch-3 sp, 7 tr in next tr7tog] 3 times, skip ch-3 sp, sc in next sc, skip ch-3 sp, 4 tr in last st, turn. (33)
      Row 4: With A, ch 1, sc in first st, [ch 3, tr7tog, ch 3, sc in next st] 4 times, turn. (9)
      Row 5: Ch 1, sc in first st, [skip ch-3 sp, 7 tr in next tr7tog, skip ch-3 sp, sc in next sc] 4 times, turn. (33)
      Rows 6-7: With C, repeat Rows 2-3. (33)
      Rows 8-9: With A, repeat Rows 4-5. (33)
      Rows 10-11: With D, repeat Rows 2-3. (33)
      Rows 12-13: With A, repeat Rows 4-5. (33)
      Rows 14-133: Repeat Rows 2-13. (33)
      Row 134: With A, repeat Row 2. (9)
view: { pose: rolled, background: peach }
