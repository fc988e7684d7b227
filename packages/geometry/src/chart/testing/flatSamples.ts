/** Patterns in turned rows, one for each construction that the layout distinguishes. */
export const FLAT_SAMPLES = {
  swatch: `Ch 13.
Row 1: Sc in 2nd ch from hook and in each ch across, turn. (12)
Rows 2-4: Ch 1, sc in each st across, turn. (12)
Rows 5-6: Ch 2 (does not count as a st), hdc in each st across, turn. (12)
Rows 7-8: Ch 3 (counts as dc), dc in each st across, turn. (12)`,

  turningChainLast: `Ch 11.
Row 1: Sc in 2nd ch from hook and in each ch across, ch 1, turn. (10)
Rows 2-5: Sc in back loop only of each st across, ch 1, turn. (10)`,

  diamond: `Ch 4.
Row 1: Sc in 2nd ch from hook and in each ch across, turn. (3)
Rows 2-6: Ch 1, 2 sc in first st, sc in each st to last st, 2 sc in last st, turn.
Rows 7-11: Ch 1, sc2tog, sc in each st to last 2 sts, sc2tog, turn.`,

  oneSidedTriangle: `Ch 7.
Row 1: Dc in 4th ch from hook and in each ch across, turn. (5)
Row 2: Ch 3 (counts as dc), dc in each st to last st, 2 dc in last st, turn.
Row 3: Ch 3 (counts as dc), dc in same st, dc in each st across, turn.
Rows 4-7: Repeat rows 2-3.`,

  chevron: `Ch 28.
Row 1: Sc in 2nd ch from hook and in each ch across, turn. (27)
Rows 2-8: Ch 1, [sc2tog, sc in next 2 sts, 3 sc in next st, sc in next 2 sts, sc2tog] 3 times, turn. (27)`,

  ripple: `Ch 40.
Row 1: Dc in 4th ch from hook, *dc in next 4 ch, dc3tog, dc in next 4 ch, 3 dc in next ch; rep from * once more, dc in next 4 ch, dc3tog, dc in next 4 ch, 2 dc in last ch, turn. (37)
Rows 2-5: Ch 3 (counts as dc), dc in same st, [dc in next 4 sts, dc3tog, dc in next 4 sts, 3 dc in next st] twice, dc in next 4 sts, dc3tog, dc in next 4 sts, 2 dc in last st, turn. (37)`,

  miteredSquare: `Ch 18.
Row 1: Sc in 2nd ch from hook and in each ch across, turn. (17)
Row 2: Ch 1, sc 7, sc3tog, sc 7, turn. (15)
Row 3: Ch 1, sc 6, sc3tog, sc 6, turn. (13)
Row 4: Ch 1, sc 5, sc3tog, sc 5, turn. (11)
Row 5: Ch 1, sc 4, sc3tog, sc 4, turn. (9)
Row 6: Ch 1, sc 3, sc3tog, sc 3, turn. (7)
Row 7: Ch 1, sc 2, sc3tog, sc 2, turn. (5)
Row 8: Ch 1, sc, sc3tog, sc, turn. (3)`,

  shells: `Ch 20.
Row 1: Sc in 2nd ch from hook, *skip 2 ch, 5 dc in next ch, skip 2 ch, sc in next ch; rep from * across, turn.
Row 2: Ch 3 (counts as dc), 2 dc in same st, skip 2 sts, sc in next st, [skip 2 sts, 5 dc in next st, skip 2 sts, sc in next st] twice, skip 2 sts, 3 dc in last st, turn.
Row 3: Ch 1, sc in first st, *skip 2 sts, 5 dc in next st, skip 2 sts, sc in next st; rep from * across, turn.
Rows 4-7: Repeat rows 2-3.`,

  filet: `Ch 18.
Row 1: Dc in 4th ch from hook and in each ch across, turn. (16)
Row 2: Ch 5 (counts as dc and ch 2), skip 2 sts, dc in next st, *ch 2, skip 2 sts, dc in next st; rep from * across, turn.
Row 3: Ch 3 (counts as dc), *2 dc in next ch-2 sp, dc in next dc; rep from * across, turn. (16)
Rows 4-5: Repeat rows 2-3.`,

  mesh: `Ch 18.
Row 1: Sc in 2nd ch from hook, *ch 5, skip 3 ch, sc in next ch; rep from * across, turn.
Row 2: Ch 5 (counts as dc and ch 2), sc in next ch-5 sp, [ch 5, sc in next ch-5 sp] 3 times, ch 2, dc in last sc, turn.
Row 3: Ch 1, sc in first st, [ch 5, sc in next ch-5 sp] 3 times, ch 5, sc in last st, turn.
Rows 4-7: Repeat rows 2-3.`,

  moss: `Ch 14.
Row 1: Sc in 2nd ch from hook, *ch 1, skip 1 ch, sc in next ch; rep from * across, turn.
Row 2: Ch 1, sc in first st, sc in next ch-1 sp, [ch 1, sc in next ch-1 sp] 5 times, sc in last st, turn.
Row 3: Ch 1, sc in first st, [ch 1, sc in next ch-1 sp] 5 times, ch 1, skip 1 st, sc in last st, turn.
Rows 4-7: Repeat rows 2-3.`,

  openFans: `Ch 21.
Row 1: Dc in 4th ch from hook and in each ch across, turn. (19)
Row 2: Ch 3 (counts as dc), *skip 2 sts, (3 dc, ch 1, 3 dc) in next st, skip 2 sts, dc in next st; rep from * across, turn.
Rows 3-5: Ch 3 (counts as dc), [(3 dc, ch 1, 3 dc) in next ch-1 sp, skip 3 dc, dc in next dc] 3 times, turn.`,

  textured: `Ch 17.
Row 1: Dc in 4th ch from hook and in each ch across, turn. (15)
Rows 2-3: Ch 3 (counts as dc), *FPdc around next st, BPdc around next st; rep from * across, turn. (15)
Row 4: Ch 1, sc in each st across, turn. (15)
Row 5: Ch 1, sc 3, [bobble in next st, sc 3] 3 times, turn. (15)
Row 6: Ch 3 (counts as dc), *popcorn in next st, dc in next st; rep from * across, turn. (15)
Row 7: Ch 1, sc 3, [picot, sc 3] 4 times. (15)`,

  waves: `Ch 22.
Row 1: With teal, sc in 2nd ch from hook and in each ch across, turn. (21)
Row 2: With yellow, ch 1, sc, [sc, hdc, dc, tr 3, dc, hdc, sc 2] twice, turn. (21)
Row 3: With teal, ch 1, sc in each st across, turn. (21)
Row 4: With pink, ch 4 (counts as tr), [tr, dc, hdc, sc 3, hdc, dc, tr 2] twice, turn. (21)
Row 5: With teal, ch 1, sc in each st across. (21)`,

  triangleShawl: `Row 1: Ch 3 (counts as dc), 2 dc, ch 2, 3 dc in magic ring, turn. (6)
Row 2: Ch 3 (counts as dc), 2 dc in same st, dc in next 2 sts, (2 dc, ch 2, 2 dc) in ch-2 sp, dc in next 2 sts, 3 dc in last st, turn. (14)
Row 3: Ch 3 (counts as dc), 2 dc in same st, dc in next 6 sts, (2 dc, ch 2, 2 dc) in ch-2 sp, dc in next 6 sts, 3 dc in last st, turn. (22)
Row 4: Ch 3 (counts as dc), 2 dc in same st, dc in next 10 sts, (2 dc, ch 2, 2 dc) in ch-2 sp, dc in next 10 sts, 3 dc in last st, turn. (30)
Row 5: Ch 3 (counts as dc), 2 dc in same st, dc in next 14 sts, (2 dc, ch 2, 2 dc) in ch-2 sp, dc in next 14 sts, 3 dc in last st, turn. (38)`,

  halfCircle: `Row 1: Ch 3 (counts as dc), 6 dc in magic ring, turn. (7)
Row 2: Ch 3 (counts as dc), dc in same st, 2 dc in each st across, turn. (14)
Row 3: Ch 3 (counts as dc), 2 dc in next st, [dc in next st, 2 dc in next st] 6 times, turn. (21)
Row 4: Ch 3 (counts as dc), dc in next st, 2 dc in next st, [dc in next 2 sts, 2 dc in next st] 6 times, turn. (28)`,

  ruffle: `Ch 13.
Row 1: Sc in 2nd ch from hook and in each ch across, turn. (12)
Row 2: Ch 1, sc in each st across, turn. (12)
Row 3: Ch 3 (counts as dc), dc in same st, 2 dc in each st across. (24)`,

  unreadableRow: `Ch 11.
Row 1: Sc in 2nd ch from hook and in each ch across, turn. (10)
Row 2: Ch 1, work the zigzag wobble along the row, turn.
Row 3: Ch 1, sc 10, turn. (10)`,

  grannyTriangle: `Ch 4, join with sl st to form a ring.
Row 1: Ch 3 (counts as dc), 2 dc in ring, ch 2, 3 dc in ring, turn.
Row 2: Ch 3, 2 dc in same st, ch 1, (3 dc, ch 2, 3 dc) in ch-2 sp, ch 1, 3 dc in last st, turn.
Row 3: Ch 3, 2 dc in same st, ch 1, 3 dc in next ch-1 sp, ch 1, (3 dc, ch 2, 3 dc) in ch-2 sp, ch 1, 3 dc in next ch-1 sp, ch 1, 3 dc in last st, turn.
Row 4: Ch 3, 2 dc in same st, ch 1, (3 dc in next ch-1 sp, ch 1) twice, (3 dc, ch 2, 3 dc) in ch-2 sp, ch 1, (3 dc in next ch-1 sp, ch 1) twice, 3 dc in last st, turn.
Row 5: Ch 3, 2 dc in same st, ch 1, (3 dc in next ch-1 sp, ch 1) 3 times, (3 dc, ch 2, 3 dc) in ch-2 sp, ch 1, (3 dc in next ch-1 sp, ch 1) 3 times, 3 dc in last st, turn.`,

  grannyStripe: `Ch 20.
Row 1: Sc in 2nd ch from hook and in each ch across, turn. (19)
Row 2: Ch 3 (counts as dc), dc in same st, *skip 2 sts, 3 dc in next st; rep from * to last 3 sts, skip 2 sts, 2 dc in last st, turn. (19)
Row 3: Ch 3, [3 dc in sp between groups] 6 times, dc in last st, turn. (20)
Row 4: Ch 3, dc in same st, [3 dc in sp between groups] 5 times, 2 dc in last st, turn. (19)
Rows 5-8: Repeat rows 3-4.`,

  vStitches: `Ch 22.
Row 1: (dc, ch 1, dc) in 5th ch from hook, *skip 2 ch, (dc, ch 1, dc) in next ch; rep from * to last 2 ch, skip 1 ch, dc in last ch, turn.
Rows 2-5: Ch 3 (counts as dc), V-st in each ch-1 sp across, dc in top of turning ch, turn.
Row 6: Ch 3, (dc3tog, ch 2) in each ch-1 sp across, dc in last st.`,

  featherAndFan: `Ch 35.
Row 1: Sc in 2nd ch from hook and in each ch across, turn. (34)
Row 2: Ch 2 (does not count as a st), [dc2tog 3 times, 2 dc in next 2 sts, 3 dc in next st, 2 dc in next 2 sts, dc2tog 3 times] twice, turn. (34)
Row 3: Ch 1, sc in each st across, turn. (34)
Rows 4-9: Repeat rows 2-3.`,

  shortRows: `Ch 17.
Row 1: Hdc in 3rd ch from hook and in each ch across, turn. (15)
Row 2: Ch 1, sl st in back loop only of next 4 sts, sc in next 3 sts, hdc in next 8 sts, turn. (15)
Row 3: Ch 2, hdc 8, sc 3, sl st 4, turn. (15)
Rows 4-7: Repeat rows 2-3.
Row 8: Sl st in first 3 sts, ch 1, sc in next 8 sts, turn, leaving rem sts unworked. (8)
Row 9: Ch 6, sc in 2nd ch from hook, sc in next 4 ch, sc in next 8 sts, turn. (13)
Row 10: Ch 1, sc in each st across. (13)`,
};
