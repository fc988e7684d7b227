const DISC = `Rnd 1: 6 sc in magic ring (6)
Rnd 2: inc in each st around (12)
Rnd 3: [sc, inc] x 6 (18)
Rnd 4: [sc 2, inc] x 6 (24)
Rnd 5: [sc 3, inc] x 6 (30)`;

/** Patterns in rounds, one for each construction that the layout distinguishes. */
export const ROUND_SAMPLES = {
  disc: DISC,

  ball: `${DISC}
Rnds 6-10: sc in each st around (30)
Rnd 11: [sc 3, dec] x 6 (24)
Rnd 12: [sc 2, dec] x 6 (18)
Rnd 13: [sc, invdec] x 6 (12)
Rnd 14: dec x 6 (6)`,

  foot: `Rnd 1: With brown, 6 sc in magic ring (6)
Rnd 2: inc x 6 (12)
Rnd 3: [sc, inc] x 6 (18)
Rnd 4: sc in back loop only of each st around (18)
Rnd 5: With cream, sc 5, dec x 4, sc 5 (14)
Rnd 6: sc 5, dec x 2, sc 5 (12)
Rnds 7-9: sc in each st around (12)`,

  cone: `Rnd 1: 4 sc in magic ring (4)
Rnd 2: [sc, inc] x 2 (6)
Rnd 3: [sc 2, inc] x 2 (8)
Rnd 4: [sc 3, inc] x 2 (10)
Rnd 5: [sc 4, inc] x 2 (12)
Rnd 6: [sc 5, inc] x 2 (14)`,

  hat: `Ch 4, join with sl st to form a ring.
Rnd 1: Ch 3 (counts as dc), 11 dc in ring, join with sl st to top of ch-3. (12)
Rnd 2: Ch 3, dc in same st, 2 dc in each st around, join. (24)
Rnd 3: Ch 3, 2 dc in next st, *dc in next st, 2 dc in next st; rep from * around, join. (36)
Rnds 4-6: Ch 3, dc in each st around, join. (36)
Rnd 7: Ch 1, sc in each st around, join. (36)`,

  oval: `Ch 9.
Rnd 1: Sc in 2nd ch from hook, sc in next 6 ch, 3 sc in last ch, working along the other side of the chain, sc in next 6 ch, 2 sc in last ch. (18)
Rnd 2: inc, sc 6, inc x 3, sc 6, inc x 2 (24)
Rnd 3: sc, inc, sc 6, [sc, inc] x 3, sc 6, [sc, inc] x 2 (30)
Rnd 4: sc 2, inc, sc 6, [sc 2, inc] x 3, sc 6, [sc 2, inc] x 2 (36)`,

  grannySquare: `Ch 4, join with sl st to form a ring.
Rnd 1: Ch 3 (counts as dc), 2 dc in ring, ch 2, [3 dc in ring, ch 2] 3 times, join with sl st to top of ch-3.
Rnd 2: Sl st in next 2 dc, sl st in next ch-2 sp, ch 3, (2 dc, ch 2, 3 dc) in same sp, ch 1, [(3 dc, ch 2, 3 dc) in next ch-2 sp, ch 1] 3 times, join.
Rnd 3: Sl st in next 2 dc, sl st in next ch-2 sp, ch 3, (2 dc, ch 2, 3 dc) in same sp, ch 1, 3 dc in next ch-1 sp, ch 1, [(3 dc, ch 2, 3 dc) in next ch-2 sp, ch 1, 3 dc in next ch-1 sp, ch 1] 3 times, join.
Rnd 4: Sl st in next 2 dc, sl st in next ch-2 sp, ch 3, (2 dc, ch 2, 3 dc) in same sp, ch 1, (3 dc in next ch-1 sp, ch 1) twice, [(3 dc, ch 2, 3 dc) in next ch-2 sp, ch 1, (3 dc in next ch-1 sp, ch 1) twice] 3 times, join.`,

  solidSquare: `Rnd 1: 8 sc in magic ring (8)
Rnd 2: [sc, 3 sc in next st] x 4 (16)
Rnd 3: [sc 2, 3 sc in next st, sc] x 4 (24)
Rnd 4: [sc 3, 3 sc in next st, sc 2] x 4 (32)
Rnd 5: [sc 4, 3 sc in next st, sc 3] x 4 (40)`,

  hexagon: `Ch 5, join with sl st to form a ring.
Rnd 1: Ch 3 (counts as dc), dc in ring, ch 1, [2 dc in ring, ch 1] 5 times, join with sl st to top of ch-3. (12)
Rnd 2: Ch 3, dc in next st, (dc, ch 1, dc) in next ch-1 sp, [dc in next 2 sts, (dc, ch 1, dc) in next ch-1 sp] 5 times, join. (24)
Rnd 3: Ch 3, dc in next 2 sts, (dc, ch 1, dc) in next ch-1 sp, [dc in next 4 sts, (dc, ch 1, dc) in next ch-1 sp] 5 times, dc in last st, join. (36)
Rnd 4: Ch 3, dc in next 3 sts, (dc, ch 1, dc) in next ch-1 sp, [dc in next 6 sts, (dc, ch 1, dc) in next ch-1 sp] 5 times, dc in last 2 sts, join. (48)`,

  circleInSquare: `Rnd 1: Ch 3 (counts as dc), 11 dc in magic ring, join with sl st to top of ch-3. (12)
Rnd 2: Ch 3, dc in same st, 2 dc in each st around, join. (24)
Rnd 3: Ch 1, [sc 3, hdc, (2 dc, ch 2, 2 dc) in next st, hdc] 4 times, join. (36)
Rnd 4: Ch 3, dc in next 5 sts, (2 dc, ch 2, 2 dc) in next ch-2 sp, [dc in next 9 sts, (2 dc, ch 2, 2 dc) in next ch-2 sp] 3 times, dc in last 3 sts, join. (52)`,

  flower: `Rnd 1: 10 sc in magic ring, join. (10)
Rnd 2: Ch 1, [sc in next st, ch 3, skip 1 st] 5 times, join.
Rnd 3: (sc, hdc, 3 dc, hdc, sc) in each ch-3 sp around, join.`,

  doily: `Ch 6, join with sl st to form a ring.
Rnd 1: Ch 3 (counts as dc), 11 dc in ring, join with sl st to top of ch-3. (12)
Rnd 2: Ch 5 (counts as dc and ch 2), [dc in next st, ch 2] 11 times, join.
Rnd 3: Sl st in next ch-2 sp, ch 3, 2 dc in same sp, ch 1, [3 dc in next ch-2 sp, ch 1] 11 times, join.
Rnd 4: Ch 1, [sc in next ch-1 sp, ch 5] 12 times, join.
Rnd 5: (sc, hdc, 3 dc, hdc, sc) in each ch-5 sp around, join.`,

  cowl: `Ch 24, join with sl st to form a ring.
Rnd 1: Ch 1, sc in each ch around, join. (24)
Rnds 2-3: Ch 3 (counts as dc), dc in each st around, join. (24)
Rnd 4: Ch 1, [sc in next st, skip 2 sts, 5 dc in next st, skip 2 sts] 4 times, join. (24)`,

  rectangularBag: `Ch 8.
Rnd 1: Sc in 2nd ch from hook, sc in next 5 ch, 3 sc in last ch, working along the other side of the chain, sc in next 5 ch, 2 sc in last ch. (16)
Rnd 2: [3 sc in next st, sc 5, 3 sc in next st, sc] twice (24)
Rnd 3: [sc, 3 sc in next st, sc 7, 3 sc in next st, sc 2] twice (32)
Rnd 4: [sc 2, 3 sc in next st, sc 9, 3 sc in next st, sc 3] twice (40)
Rnds 5-12: sc in each st around (40)`,

  sole: `Ch 10.
Rnd 1: 2 sc in 2nd ch from hook, sc in next 4 ch, hdc in next ch, dc in next 2 ch, 7 dc in last ch, working along the other side of the chain, dc in next 2 ch, hdc in next ch, sc in next 4 ch, 2 sc in last ch, join. (25)
Rnd 2: Ch 1, 2 hdc in each of next 2 sts, hdc in next 8 sts, 2 hdc in each of next 5 sts, hdc in next 8 sts, 2 hdc in each of next 2 sts, join. (34)
Rnd 3: Ch 1, sc in back loop only of each st around, join. (34)`,

  mitten: `Rnd 1: Fsc 20, join. (20)
Rnds 2-3: Ch 1, hdc in each st around, join. (20)
Rnd 4: Ch 1, 2 hdc in next 2 sts, hdc 18, join. (22)
Rnd 5: Ch 1, 2 hdc in next st, hdc 2, 2 hdc in next st, hdc 18, join. (24)
Rnd 6: Ch 1, hdc, ch 2, skip 5 sts, hdc 18, join. (19)
Rnd 7: Ch 1, hdc in each st and ch around, join. (21)
Rnd 8: Ch 1, [hdc, hdc2tog] x 7, join. (14)
Rnd 9: Ch 1, hdc2tog x 7, join. (7)`,
};

/** Writes a toy in which each round cycles through its list of sc, inc and dec until the round below is used up. */
export function createToyText(rounds) {
  let stitchCount = 6;
  const lines = rounds.map((cycle, roundIndex) => {
    const steps = [];
    for (let remainingCount = stitchCount; remainingCount > 0;) {
      const planned = cycle[steps.length % cycle.length];
      const step = planned === 'dec' && (remainingCount < 2 || stitchCount <= 4) ? 'sc' : planned;
      remainingCount -= step === 'dec' ? 2 : 1;
      stitchCount += { sc: 0, inc: 1, dec: -1 }[step];
      steps.push(step);
    }
    return `Rnd ${roundIndex + 2}: ${steps.join(', ')} (${stitchCount})`;
  });
  return ['Rnd 1: 6 sc in magic ring (6)', ...lines].join('\n');
}
