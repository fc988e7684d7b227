import { parseArgs } from 'node:util';

import { formatPattern } from '@crochet/pattern';

import { formatSummary } from './formatSummary';
import { forEachPattern, listPatternFiles } from './patternFiles';

const { values, positionals } = parseArgs({ allowPositionals: true, options: { text: { type: 'boolean' } } });
await forEachPattern(listPatternFiles(positionals), ({ pattern }) =>
  console.log(values.text ? `${formatPattern(pattern)}\n${formatSummary(pattern)}\n` : JSON.stringify(pattern)),
);
