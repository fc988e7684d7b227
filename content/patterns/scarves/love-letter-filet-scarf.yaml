title: Love Letter Filet Scarf
description: A line of solid hearts floats on open mesh along this filet crochet scarf. It is made of chains and trebles, and rewards careful counting.
difficulty: intermediate
access: pro
published: 2026-02-09
yarn: { weight: 2, fiber: mercerised cotton }
hookMm: 3.5
colors: { A: cherry }
stitchMultiple: { multiple: 33, offset: 2 }
notes:
  - The ch 4 at the start of a row counts as a tr throughout, and the ch 2 after it is the first space, so you make six chains together. Work the last stitch of each row into the fourth of those chains.
  - An open square is a ch 2 and a tr, and a filled square is 3 tr. For "ch 2, tr in next tr", pass over the space below. The totals leave out the chain spaces.
pieces:
  - name: Scarf
    rows: |
      With A, ch 35.
      Row 1: Sc in 2nd ch from hook and in each ch across, turn. (34)
      Row 2: Ch 4, [ch 2, skip 2 sts, tr in next st] 11 times, turn. (12 tr)
      Row 3: Ch 4, [ch 2, tr in next tr] 5 times, 2 tr in next ch-2 sp, tr in next tr, [ch 2, tr in next tr] 5 times, turn. (14 tr)
      Row 4: Ch 4, [ch 2, tr in next tr] 4 times, 2 tr in next ch-2 sp, tr in next tr, tr in next 3 sts, 2 tr in next ch-2 sp, tr in next tr, [ch 2, tr in next tr] 4 times, turn. (18 tr)
      Row 5: Ch 4, [ch 2, tr in next tr] 3 times, 2 tr in next ch-2 sp, tr in next tr, tr in next 9 sts, 2 tr in next ch-2 sp, tr in next tr, [ch 2, tr in next tr] 3 times, turn. (22 tr)
      Row 6: Ch 4, [ch 2, tr in next tr] twice, 2 tr in next ch-2 sp, tr in next tr, tr in next 15 sts, 2 tr in next ch-2 sp, tr in next tr, [ch 2, tr in next tr] twice, turn. (26 tr)
      Row 7: Ch 4, ch 2, tr in next tr, 2 tr in next ch-2 sp, tr in next tr, tr in next 21 sts, 2 tr in next ch-2 sp, tr in next tr, ch 2, tr in next tr, turn. (30 tr)
      Row 8: Ch 4, ch 2, tr in next tr, tr in next 27 sts, ch 2, tr in next tr, turn. (30 tr)
      Row 9: Ch 4, ch 2, tr in next tr, tr in next 12 sts, ch 2, skip 2 sts, tr in next st, tr in next 12 sts, ch 2, tr in next tr, turn. (28 tr)
      Row 10: Ch 4, ch 2, tr in next tr, ch 2, skip 2 sts, tr in next st, tr in next 6 sts, ch 2, skip 2 sts, tr in next st, ch 2, tr in next tr, ch 2, skip 2 sts, tr in next st, tr in next 6 sts, ch 2, skip 2 sts, tr in next st, ch 2, tr in next tr, turn. (20 tr)
      Row 11: Ch 4, [ch 2, tr in next tr] twice, [ch 2, skip 2 sts, tr in next st] twice, [ch 2, tr in next tr] 3 times, [ch 2, skip 2 sts, tr in next st] twice, [ch 2, tr in next tr] twice, turn. (12 tr)
      Row 12: Ch 4, [ch 2, tr in next tr] 11 times, turn. (12 tr)
      Rows 13-122: Repeat Rows 3-12. (12 tr)
      Row 123: Ch 1, sc in first st, [2 sc in next ch-2 sp, sc in next tr] 11 times. (34)
finishing:
  - Soak the scarf and pin it out so that the mesh is square. Leave it until it is quite dry.
view: { pose: rolled, elevation: 50, background: cream }
