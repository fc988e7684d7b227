import { describe, expect, it } from 'vitest';

import { checkLines } from './testing/checkLines';

describe.each([
  {
    precedingLines: [
      'Row 1: Sc across, turn (30)',
      'Row 2: Sc in first 10 sts, turn. Fasten off.',
      'With RS facing, skip next 9 sts. Join A with sl st to next st.',
    ],
    rows: [['Row 3: Ch 1. 1 sc in same sp as sl st. 1 sc in each st to end of row.', 11]],
  },
  {
    precedingLines: [
      'Row 1: Ch 6, dc in 4th ch from hook and in next 2 ch, turn.',
      'Row 2: Ch 6, dc in 4th ch from hook and in next 2 ch, (sl st, ch 3, 3 dc) in next ch-3 sp, turn.',
    ],
    rows: [['Row 3: Ch 6, dc in 4th ch from hook and in next 2 ch, (sl st, ch 3, 3 dc) in each ch-3 sp across.', 12]],
  },
  {
    precedingLines: [
      'Ch 22.',
      'Row 1: Sc in 4th ch from hook, *ch 1, skip 1 ch, sc in next ch; rep from * across, turn.',
    ],
    rows: [['Rows 2-200: Ch 2, *sc in next ch-1 sp, ch 1; rep from * across, sc in ch-2 sp, turn.', 10]],
  },
  {
    precedingLines: [
      'Ch 5; join with slip st in first ch to form a ring.',
      'Round 1: Ch 4 (counts as dc, ch 1), [dc in ring, ch 1] 11 times; join with slip st in 3rd ch of beginning ch—12 dc and 12 ch-1 spaces.',
    ],
    rows: [
      [
        'Round 2: (Slip st, ch 3, dc) in first ch-1 space, ch 1, *2 dc in next ch-1 space, ch 1; repeat from * around; join with slip st in top of beginning ch.',
        24,
      ],
    ],
  },
  {
    precedingLines: [
      'Ch 5; join with slip st in first ch to form a ring.',
      'Round 1: Ch 4 (counts as dc, ch 1), [dc in ring, ch 1] 11 times; join with slip st in 3rd ch of beginning ch—12 dc and 12 ch-1 spaces. Fasten off.',
    ],
    rows: [
      [
        'Round 2: With right side facing, join B with sc in any ch-1 space, ch 3, *sc in next ch-1 space, ch 3; repeat from * around; join with slip st in first sc.',
        12,
      ],
    ],
  },
  {
    precedingLines: [
      'Ch 5; join with slip st in first ch to form a ring.',
      'Round 1: Ch 4 (counts as dc, ch 1), [dc in ring, ch 1] 11 times; join with slip st in 3rd ch of beginning ch.',
    ],
    rows: [
      [
        'Round 2: Ch 1, sc in same st as join, 2 sc in next ch-1 space, *sc in next dc, 2 sc in next ch-1 space; repeat from * around; join.',
        36,
      ],
      ['Round 2: Ch 1, sc in each dc and 2 sc in each ch-1 space around; join.', 36],
      ['Round 2: Ch 3, dc in each dc and ch-1 space around; join.', 24],
      ['Round 2: Slip st in next ch-1 space, ch 3, 2 dc in same space, 3 dc in each ch-1 space around; join.', 36],
      [
        'Round 2: Slip st in next ch-1 space, beg cluster in same space, ch 2, (cluster, ch 2) in each ch-1 space around; join.',
        12,
      ],
      [
        'Round 2: Slip st in next ch-1 space, ch 2, dc2tog in same space, ch 2, *dc3tog in next ch-1 space, ch 2; rep from * around; join.',
        12,
      ],
    ],
  },
  {
    precedingLines: [
      'Ch 4.',
      '1st rnd: 2 dc in 4th ch from hook. Ch 2. (3 dc in same ch. Ch 2) 3 times. Join with sl st to top of ch 3.',
    ],
    rows: [
      [
        '2nd rnd: Sl st in each of next 2 dc and next ch-2 sp. Ch 3. (2 dc. Ch 2. 3 dc) in same sp. *Ch 1. (3 dc. Ch 2. 3 dc) in next ch-2 sp. Rep from * twice more. Ch 1. Join.',
        24,
      ],
      [
        '2nd rnd: Ch 3. *1 dc in each dc to next ch-2 sp. (2 dc. Ch 2. 2 dc) in next ch-2 sp. Rep from * around. Join.',
        28,
      ],
      ['2nd rnd: Ch 1. 1 sc in each dc around, working 3 sc in each corner ch-2 sp. Join.', 24],
      ['2nd rnd: Ch 1. Work 1 sc in each dc around, having 3 sc in corners. Join.', 24],
    ],
  },
  {
    precedingLines: [
      'Ch 4.',
      '1st rnd: 2 dc in 4th ch from hook. Ch 2. (3 dc in same ch. Ch 2) 3 times. Join with sl st to top of ch 3.',
      '2nd rnd: Ch 3. *1 dc in each dc to next ch-2 sp. (2 dc. Ch 2. 2 dc) in next ch-2 sp. Rep from * around. Join.',
    ],
    rows: [
      [
        '3rd rnd: Ch 3. *1 dc in each dc to next corner ch-2 sp. (2 dc. Ch 2. 2 dc) in corner ch-2 sp. Rep from * 3 times more. 1 dc in each dc to end of rnd. Join.',
        44,
      ],
      [
        '3rd rnd: Ch 3. *1 dc in each dc to next ch-2 sp. (2 dc. Ch 2. 2 dc) in next ch-2 sp. Rep from * around. Join.',
        44,
      ],
    ],
  },
  {
    precedingLines: [
      'Ch 4.',
      '1st rnd: 2 dc in 4th ch from hook. Ch 2. (3 dc in same ch. Ch 2) 3 times. Join.',
      '2nd rnd: Sl st to next ch-2 sp. Ch 3. (2 dc. Ch 2. 3 dc) in same sp. (3 dc. Ch 2. 3 dc) in each ch-2 sp around. Join.',
    ],
    rows: [
      [
        '3rd rnd: Sl st to next ch-2 sp. Ch 3. (2 dc. Ch 2. 3 dc) in same sp. *3 dc in sp between next 2 groups of 3-dc.** (3 dc. Ch 2. 3 dc) in next ch-2 sp. Rep from * around, ending at **. Join.',
        36,
      ],
    ],
  },
  {
    precedingLines: ['Rnd 1: 8 sc in ring', 'Rnd 2: [3 sc in next st, sc in next st] 4 times (16)'],
    rows: [
      ['Rnd 3: Sc in each sc around, working 3 sc in center sc of each 3-sc corner.', 24],
      ['Rnd 3: *Sc in each sc to next corner, 3 sc in corner sc; rep from * 3 more times, sc in each sc to end.', 24],
    ],
  },
  {
    precedingLines: [
      'Ch 20.',
      'Row 1: Sc in 2nd ch from hook, *skip 2 ch, 5 dc in next ch (shell made), skip 2 ch, sc in next ch; rep from * across, turn.',
    ],
    rows: [
      [
        'Row 2: Ch 3, 2 dc in first sc, sc in center dc of next shell, *shell in next sc, sc in center dc of next shell; rep from * to last sc, 3 dc in last sc, turn.',
        19,
      ],
      [
        'Row 2: Ch 3, 2 dc in first sc, *skip 2 dc, sc in next dc, skip 2 dc, 5 dc in next sc; rep from * across, ending with 3 dc in last sc, turn.',
        19,
      ],
      [
        'Row 2: Ch 3, 2 dc in first sc, *skip 2 dc, sc in next dc, 5 dc in next sc; rep from * once, skip 2 dc, sc in next dc, 3 dc in last sc, turn.',
        19,
      ],
    ],
  },
  {
    precedingLines: [
      'Ch 18.',
      'Row 1: (Dc, ch 1, dc) in 5th ch from hook (V-st made), *skip 2 ch, V-st in next ch; rep from * to last 4 ch, skip 2 ch, dc in last 2 ch, turn.',
    ],
    rows: [
      ['Row 2: Ch 3, V-st in each V-st across, dc in top of turning ch, turn.', 10],
      ['Row 2: Ch 3, 3 dc in ch-1 sp of each V-st across, dc in top of turning ch, turn.', 14],
    ],
  },
  {
    precedingLines: [
      'Special Stitches',
      'Shell: (2 dc, ch 1, 2 dc) in indicated st or space.',
      'Scarf',
      'Row 1: Sc across, turn (13)',
    ],
    rows: [['Row 2: Ch 1, sc in first st, *skip 2, shell in next st, skip 2, sc in next st; rep from * across', 11]],
  },
  {
    precedingLines: [
      'Special Stitches',
      'X-st (crossed stitch): Skip next st, dc in next st, dc in skipped st.',
      'Scarf',
      'Row 1: Sc across, turn (14)',
    ],
    rows: [
      ['Row 2: Ch 3, *X-st; rep from * to last st, dc in last st', 14],
      ['Row 2: Ch 3, X-st across to last st, dc in last st', 14],
    ],
  },
  {
    precedingLines: [
      'Special Stitches',
      'Berry = Yarn over, insert hook in next st, pull up a loop, yarn over, pull through 1 loop, yarn over, insert hook in same st, pull up a loop, yarn over and pull through all.',
      'Scarf',
      'Row 1: Sc across, turn (14)',
    ],
    rows: [['Row 2: Ch 1, *berry in next st, sc in next st; rep from * across', 14]],
  },
  {
    precedingLines: [
      'Row 1: Sc across, turn (40)',
      'Row 2: Ch 1, sc in first 14 sts, sc2tog; leave remaining sts unworked, turn—15 sts.',
      'Row 3: Ch 1, sc across. Fasten off.',
      'Second Shoulder',
    ],
    rows: [
      [
        'Row 1: With right side facing, skip next 8 unworked sts, join yarn with slip st in next st, ch 1, sc2tog, sc in each st across, turn.',
        15,
      ],
    ],
  },
  {
    precedingLines: ['Row 1: Sc across, turn (40)', 'Row 2: Ch 1, sc across. Fasten off.', 'Shape Armholes'],
    rows: [
      [
        '1st row: (WS). Skip first 5 sts. Join A with sl st to next st. Ch 2. 1 hdc in same st as join. 1 hdc in each st to last 5 sts. Turn. Leave rem sts unworked.',
        30,
      ],
    ],
  },
  {
    precedingLines: [
      'Rnd 1: sc around (30)',
      'Rnd 2: Ch 1, sc in first 10 sts, ch 3, skip next 8 sts, sc in each st around; join—22 sc and 3 ch.',
    ],
    rows: [['Rnd 3: Ch 1, sc in each sc and ch around; join.', 25]],
  },
  {
    precedingLines: [
      'Rnd 1: sc around (30)',
      'Rnd 2: Ch 1, sc in first 10 sts, ch 3, skip next 8 sts, sc in each st around; join.',
    ],
    rows: [
      ['Rnd 3: Ch 1, sc in first 10 sc, sc in next 3 ch, sc in last 12 sc; join.', 25],
      ['Rnd 3: Ch 1, sc in each st around, working 3 sc in ch-3 space; join.', 25],
      ['Rnd 3: Ch 1, sc in each sc to ch-3, sc in each ch, sc in each sc to end; join.', 25],
    ],
  },
  {
    precedingLines: ['Row 1: Sc across, turn (20)', 'Row 2: Ch 1, sc across, ch 11, turn.'],
    rows: [['Row 3: Sc in 2nd ch from hook and in each ch, sc in each sc across, turn.', 30]],
  },
  {
    precedingLines: [
      'Ch 28.',
      'Row 1: 2 sc in 2nd ch from hook, *sc in next 5 ch, skip 2 ch, sc in next 5 ch**, 3 sc in next ch; rep from * across, ending last rep at **, 2 sc in last ch, turn.',
    ],
    rows: [
      [
        'Row 2: Ch 1, working in back loops only, 2 sc in first sc, *sc in next 5 sc, skip next 2 sc, sc in next 5 sc, 3 sc in next sc; rep from * across, ending last rep with 2 sc in last sc, turn.',
        27,
      ],
    ],
  },
  {
    precedingLines: [
      'Rnd 1: 6 sc in ring (6)',
      'Rnd 2: inc around (12)',
      'Rnd 3: in BLO, (sc, inc) x6 (18)',
      'Fasten off.',
      'Brim',
    ],
    rows: [['Rnd 1: Working in unused front loops of Rnd 2, join B with sc in any st, sc in each st around', 12]],
  },
  {
    precedingLines: ['Row 1: Sc across, turn—20 (24, 28) sc.'],
    rows: [['Row 2: Ch 1, sc in first 2 (4, 0) sts, [sc2tog, sc in next 4 (3, 5) sts] 3 (4, 4) times, turn', 17]],
  },
  {
    precedingLines: ['Row 1: Sc across, turn. 20 (24-28) sc.'],
    rows: [['2nd row: Ch 1. (Sc2tog) twice (twice-3 times). 1 sc in each sc to end of row. Turn.', 18]],
  },
])('after $precedingLines.0', ({ precedingLines, rows }) => {
  it.each(rows)('counts "%s"', (line, producedCount) => {
    const result = checkLines([...precedingLines, line]);

    expect(result.rows.at(-1).producedCount).toBe(producedCount);
    expect(result.issues).toEqual([]);
  });
});
