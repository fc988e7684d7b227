import type { PatternProposal } from '@crochet/server/modules/ai/outputSchemas';

const SAMPLE_NOTE = 'This is a fixed sample from the development server, not an answer from a model.';

export const SAMPLE_PROPOSAL: PatternProposal = {
  title: 'Sample Clementine',
  description: `A round little clementine with one green leaf. ${SAMPLE_NOTE}`,
  category: 'amigurumi',
  difficulty: 'easy',
  yarnWeight: 4,
  fiber: 'cotton',
  hookMm: 3.5,
  colors: [
    { key: 'A', name: 'Orange', hex: '#e8873c' },
    { key: 'B', name: 'Green', hex: '#62a058' },
  ],
  notions: [],
  notes: ['Work in a continuous spiral, and mark the first stitch of each round.'],
  specialStitches: [],
  pieces: [
    {
      name: 'Fruit',
      copyCount: 1,
      lines: [
        'Rnd 1: With A, 6 sc in a magic ring (6)',
        'Rnd 2: inc x 6 (12)',
        'Rnd 3: [sc, inc] x 6 (18)',
        'Rnd 4: [sc 2, inc] x 6 (24)',
        'Rnd 5: [sc 3, inc] x 6 (30)',
        'Rnds 6-10: sc in each st around (30)',
        'Rnd 11: [sc 3, dec] x 6 (24)',
        'Rnd 12: [sc 2, dec] x 6 (18)',
        'Rnd 13: [sc, dec] x 6 (12)',
        'Stuff firmly.',
        'Rnd 14: dec x 6 (6)',
        'Fasten off, thread the tail through the last round and pull it closed.',
      ],
      shape: 'stuffed',
      direction: null,
      flapRowCount: 0,
      grid: null,
      attachment: null,
    },
    {
      name: 'Leaf',
      copyCount: 1,
      lines: [
        'Rnd 1: With B, 4 sc in a magic ring (4)',
        'Rnd 2: [sc, inc] x 2 (6)',
        'Rnd 3: [sc, inc] x 3 (9)',
        'Rnd 4: sc in each st around (9)',
        'Rnd 5: [sc, dec] x 3 (6)',
        'Do not stuff. Flatten it and fasten off, leaving a long tail.',
      ],
      shape: 'flattened',
      direction: null,
      flapRowCount: 0,
      grid: null,
      attachment: { to: 'Fruit', by: 'end', positions: [{ row: 1, side: 'right' }] },
    },
  ],
  finishing: ['Sew the leaf to Rnd 1 of the fruit, and weave in the ends.'],
};

const REFINED_PIECES = SAMPLE_PROPOSAL.pieces.map((piece) => ({
  ...piece,
  lines: piece.lines.map((line) => line.replace('6-10: sc in', '6-10: sc BLO in')),
}));

/** Differs from the first sample in one range of rounds. */
export const SAMPLE_REFINED_OUTPUT = { pattern: { ...SAMPLE_PROPOSAL, pieces: REFINED_PIECES } };

export const SAMPLE_OUTPUTS = {
  pattern: { pattern: SAMPLE_PROPOSAL },
  photoAnalysis: {
    item: {
      description: SAMPLE_PROPOSAL.description,
      category: 'amigurumi',
      constructionType: 'spiral',
      stitches: [
        { name: 'invisible decrease', confidence: 0.55 },
        { name: 'single crochet', confidence: 0.95 },
      ],
    },
  },
  tokenDefinitions: {
    definitions: [
      { token: 'twig st', meaning: `Work 3 sc in the next stitch. ${SAMPLE_NOTE}`, consumedCount: 1, producedCount: 3 },
    ],
  },
  yarn: {
    yarn: {
      weight: 4,
      fibers: [{ name: 'cotton', percentage: 100 }],
      skeinGrams: 50,
      skeinMeters: 85,
      texture: 'smooth (sample)',
      gauge: { kind: 'knit', stitches: 18 },
    },
  },
  chatAnswer: {
    answer: `Count the Vs along the top of the row, and leave out the loop on your hook.\n\n${SAMPLE_NOTE}`,
  },
};

export const SAMPLE_TRANSCRIPT = 'This is a sample transcript. How do I count my stitches?';

export const SAMPLE_IMAGE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="640">
  <rect width="640" height="640" fill="#f1e7da"/>
  <ellipse cx="320" cy="330" rx="165" ry="150" fill="#e8873c"/>
  <path d="M320 190q30-100 140-75q-30 100-140 75" fill="#62a058"/>
  <text x="320" y="550" text-anchor="middle" font-family="sans-serif" font-size="30" fill="#6b5f57">Sample picture</text>
</svg>`;
