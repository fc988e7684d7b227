/** The entries of the stitch guide, in teaching order. An id is also the name of the entry's video. */
export const GUIDE_GROUPS = [
  {
    title: 'Starting and finishing',
    ids: [
      'slip-knot',
      'chain',
      'magic-ring',
      'working-into-chain',
      'turning',
      'joining-round',
      'changing-color',
      'fastening-off',
    ],
  },
  {
    title: 'Basic stitches',
    ids: ['slip-stitch', 'single-crochet', 'half-double-crochet', 'double-crochet', 'treble', 'double-treble'],
  },
  { title: 'Shaping', ids: ['increase', 'dc-increase', 'decrease', 'invisible-decrease', 'hdc2tog', 'dc2tog'] },
  { title: 'Texture', ids: ['back-loop', 'front-loop', 'front-post', 'back-post', 'puff', 'bobble', 'popcorn'] },
  { title: 'Lace', ids: ['shell', 'v-stitch', 'picot', 'granny-cluster'] },
] as const;

export type GuideId = (typeof GUIDE_GROUPS)[number]['ids'][number];

export const GUIDE_IDS: GuideId[] = GUIDE_GROUPS.flatMap(({ ids }) => [...ids]);
