title: Liquorice Block Stitch Blanket
description: Bright little blocks of double crochet are outlined by thin rows of black chains, like sweets in a tray. It looks like colourwork, but each row uses a single yarn.
difficulty: easy
access: pro
published: 2026-02-23
yarn: { weight: 4, fiber: acrylic }
hookMm: 5.5
colors: { A: black, B: pink, C: white, D: lemon, E: aqua }
stitchMultiple: { multiple: 4, offset: 2 }
notes:
  - The ch 3 at the start of a row counts as a dc throughout; the ch 1 does not count.
  - Cut the yarn after every row. Lay the tails along the edge and work the border over them.
pieces:
  - name: Blanket
    rows: |
      With A, ch 130.
      Row 1 (RS): Sc in 2nd ch from hook and in each ch across, turn. (129)
      Row 2: Ch 1, sc in first st, [ch 3, skip 3 sts, sc in next st] 32 times, turn. (33 sc)
      Row 3: With B, ch 3, [3 dc in next ch-3 sp, ch 1] 31 times, 3 dc in next ch-3 sp, dc in last st, turn. (98 dc)
      Row 4: With A, ch 1, sc in first st, [ch 3, sc in next ch-1 sp] 31 times, ch 3, skip 3 sts, sc in last st, turn. (33 sc)
      Row 5: With C, repeat Row 3. (98 dc)
      Row 6: With A, repeat Row 4. (33 sc)
      Row 7: With D, repeat Row 3. (98 dc)
      Row 8: With A, repeat Row 4. (33 sc)
      Row 9: With E, repeat Row 3. (98 dc)
      Row 10: With A, repeat Row 4. (33 sc)
      Rows 11-130: Repeat Rows 3-10. (33 sc)
  - name: Border
    rows: |
      With the right side facing, join A just after a corner, at the start of the top edge.
      Rnd 1: Ch 1, [work 127 sc evenly along the edge, 3 sc in corner, work 160 sc evenly along the edge, 3 sc in corner] twice, join. (586)
      Rnd 2: Ch 1, [hdc 128, 3 hdc in next st, hdc 162, 3 hdc in next st, hdc 1] twice, join. (594)
    attach: { to: Blanket, along: all }
view: { pose: draped, zoom: 1.2, background: blush }
