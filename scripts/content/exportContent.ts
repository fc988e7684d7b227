import { parseArgs } from 'node:util';

import { estimateWorkingMinutes } from '@crochet/geometry';
import { formatPattern, type Pattern } from '@crochet/pattern';

import { forEachPattern } from './patternFiles';

function formatAsText(pattern: Pattern): string {
  const dimensions = Object.entries(pattern.finishedSize ?? {}).map(([name, sizeCm]) => `${name.replace('Cm', '')} ${sizeCm} cm`);
  const hours = (estimateWorkingMinutes(pattern) / 60).toFixed(1);
  return `${formatPattern(pattern)}\nFinished size: ${dimensions.join(', ')}. About ${hours} hours.\n`;
}

const { values, positionals } = parseArgs({ allowPositionals: true, options: { text: { type: 'boolean' } } });
await forEachPattern(positionals, ({ pattern }) => console.log(values.text ? formatAsText(pattern) : JSON.stringify(pattern)));
