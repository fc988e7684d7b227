import { parseArgs } from 'node:util';

import { GUIDE_IDS } from '@crochet/pattern';
import { z } from 'zod';

import { renderVideos } from './renderVideos';
import { writeMotionSheet } from './writeMotionSheet';

const { values, positionals } = parseArgs({ allowPositionals: true, options: { sheet: { type: 'boolean' } } });
const { data: ids } = z.array(z.enum(GUIDE_IDS)).min(1).safeParse(positionals);
if (!ids) {
  console.error(`Usage: npm run videos:render -- [--sheet] ID...\nAn ID is one of: ${GUIDE_IDS.join(', ')}`);
  process.exitCode = 2;
} else if (values.sheet) {
  await Promise.all(ids.map(writeMotionSheet));
} else {
  await renderVideos(ids);
}
