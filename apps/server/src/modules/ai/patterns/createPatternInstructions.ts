import type { AiPreferences } from '@crochet/contracts';
import { BODY_SIZES, estimateGauge, getSizeKey, ITEM_SIZES, YARN_WEIGHTS } from '@crochet/geometry';
import { roundToHalf } from '@crochet/geometry/math';
import { formatPattern, type PatternContent } from '@crochet/pattern';

import { DATA_INSTRUCTION, describePreferences } from '../sharedInstructions';

const TOY_HOOK_SCALE = 0.65;
const GAUGE_STITCH_IDS = ['sc', 'hdc', 'dc'] as const;

const ROLE = `You are an experienced crochet designer and technical editor. Write one complete, original pattern that a person can make from the text alone. A program counts every row and rejects the pattern if one does not add up. It also computes the gauge, the finished size and the yarn amounts, so do not state them. Return null if the request is not for something that can be crocheted, or is hateful or sexually explicit.`;

/** Each list is a piece that the engine verifies. */
export const NOTATION_EXAMPLES = {
  'A spiral': [
    'Rnd 1: With A, 6 sc in a magic ring (6)',
    'Rnd 2: inc x 6 (12)',
    'Rnd 3: [sc, inc] x 6 (18)',
    'Rnds 4-6: With B, sc in each st around (18)',
    'Rnd 7: [sc, dec] x 6 (12)',
    'Stuff firmly.',
    'Rnd 8: dec x 6 (6)',
    'Fasten off, thread the tail through the last round and pull it closed.',
  ],
  'Joined rounds': [
    'Rnd 1: With A, ch 2, 12 dc in a magic ring, join. (12)',
    'Rnd 2: Ch 2, 2 dc in each st around, join. (24)',
    'Rnd 3: Ch 2, [dc in next st, 2 dc in next st] 12 times, join. (36)',
  ],
  'Flat rows': [
    'With A, ch 21.',
    'Row 1: Sc in 2nd ch from hook and in each ch across, turn. (20)',
    'Row 2: Ch 1, sc BLO in each st across, turn. (20)',
    'Row 3: Ch 2, hdc in each st across, turn. (20)',
    'Rows 4-41: Repeat Rows 2-3. (20)',
  ],
  'A border on a finished piece': [
    'Join A just after a corner.',
    'Rnd 1: With A, ch 1, [work 40 sc evenly along the edge, 3 sc in corner] 4 times, join. (172)',
    'Rnd 2: Ch 1, [sc 41, 3 sc in next st, sc] 4 times, join. (180)',
  ],
};

const NOTATION_RULES = `# Notation
- Always write the pattern in US terms. The app converts it for the user.
- Use ch, sl st, sc, hdc, dc, tr, inc, dec, hdc2tog, dc2tog, FPdc, BPdc, BLO, FLO, skip, bobble, popcorn, puff and picot. Define any other stitch in specialStitches from these, as in Shell: "5 dc in the same stitch".
- A plain stitch uses 1 stitch and makes 1; inc uses 1 and makes 2; dec uses 2 and makes 1; a chain makes 0 unless the row says "(counts as dc)".
- Each row uses exactly the stitches of the row before, and ends with its total in round brackets.
- Number each piece from 1 without gaps. Give every repeat a number; never write "until it measures". Write "evenly" only along the edge of another piece.
- Name the colour by its key at the start of each piece and at each change, and use every colour.`;

const SHAPING_RULES = `# Shaping
- A flat circle grows by 6 stitches a round in sc, 9 in hdc and 12 in dc. Fewer make a cone, and more ruffle.
- A ball increases to 6n stitches, works about n + 1 rounds even, and decreases at the same rate to 6. Say when to add eyes and stuffing, and close it.
- A hat's crown grows flat until its edge is about 90% of the head's circumference; from crown to edge the hat is at least a third of that circumference.
- Mittens and gloves need a thumb or an opening for one. Edges that are sewn together need equal counts.
- Put the main piece first. In finishing, name each other piece and say where to sew it, by round numbers.
- For a baby, use no safety eyes, buttons, pompoms or long cords: embroider instead.
- Beginner means basic stitches, simple shaping and few pieces. Keep textured stitches and colour changes within a row for the higher levels.`;

const ASSEMBLY_RULES = `# Assembly data
The program computes the finished size from these fields of each piece. The reader sees only the lines and finishing, so they must say the same in full.
- shape, for rounds: stuffed; soft for an unstuffed hat, bag or mitten; firm for a basket, a pot or a shoe; flattened for an ear or a wing; flat for a circle or a square.
- shape, for rows and grids: flat; tube when the first row is sewn to the last; folded when it is folded into a bag, with the last flapRowCount rows as a flap; pouch when two copies are sewn into a bag; pillow when they are also stuffed.
- grid: the layout of motifs that are joined into one panel. Other pieces attach to that panel by the motif's name.
- attachment: null for the main piece only. "by" is the part of this piece that is joined: its last row (end), its first row (start), its side, its face for an appliqué, both ends for a strap, or border. Give one position on the other piece for each copy, where "sides" is a mirrored pair, or none to join it to that piece's last row.
- direction: where the free end points, or Rnd 1 of the main piece, as seen from the front. Use null for an upright main piece and for one that points straight out.`;

function formatGauge(yarnWeight: number, hookMm: number): string {
  const { stitches } = estimateGauge({ yarnWeight, hookMm }, 'sc');
  const rows = GAUGE_STITCH_IDS.map((id) => `${estimateGauge({ yarnWeight, hookMm }, id).rows} ${id}`);
  return `${hookMm} mm hook, ${stitches} sts and ${rows.join(' or ')} rows`;
}

function formatSizingRules(): string {
  return [
    '# Sizing',
    'Work out the counts from the intended size and these gauges for 10 cm.',
    ...YARN_WEIGHTS.map(({ weight, commonName, hookMm: [hookMm] }) => {
      const toyHookMm = roundToHalf(TOY_HOOK_SCALE * hookMm);
      return `- Weight ${weight}, ${commonName}: ${formatGauge(weight, hookMm)}. Toys: ${formatGauge(weight, toyHookMm)}.`;
    }),
    `Body sizes in cm: ${BODY_SIZES.map((size) => `${getSizeKey(size)} ${size.rangeCm.join('-')}`).join('; ')}.`,
    `Hat depths in cm, from the crown to the middle of the ear: ${BODY_SIZES.flatMap(({ name, hatDepthCm }) => (hatDepthCm ? `${name} ${hatDepthCm}` : [])).join('; ')}.`,
    `Usual sizes in cm: ${ITEM_SIZES.map((size) => `${getSizeKey(size)} ${size.widthCm} x ${size.lengthCm}`).join('; ')}.`,
  ].join('\n');
}

/** Returns the system prompt. Its constant parts come first, so that a provider can cache them. */
export function createPatternInstructions(
  task: string,
  preferences: AiPreferences,
  examples: PatternContent[],
): string {
  return [
    ROLE,
    DATA_INSTRUCTION,
    NOTATION_RULES,
    ...Object.entries(NOTATION_EXAMPLES).map(([name, lines]) => [`${name}:`, ...lines].join('\n')),
    SHAPING_RULES,
    ASSEMBLY_RULES,
    formatSizingRules(),
    ...examples.map(
      (example) => `# A library pattern, as an example of style and proportion\n${formatPattern(example)}`,
    ),
    `# Task\n${task}`,
    'A message with "findings" comes from the program: return the whole pattern again with each finding corrected.',
    describePreferences(preferences),
  ].join('\n\n');
}
