import { expect, it } from 'vitest';

import { formatSection } from './formatPattern';
import { importSectionText } from './importSectionText';
import { createIdSequence } from './testing/createIdSequence';

const importText = (text) => importSectionText(text, { createId: createIdSequence() });

it.each([
  '',
  'Sew the arms to the body and\nthe ears to the head',
  'Row 1: 9 sc\n★ sc in next st, repeat from ★\n<sc, inc> again\n½ fill it',
  'Pin the fins over Rnds 10-15: one on each side.',
  'Strap: ch 5.\nRow 1: sc across\nSl st in next st\nRep last row twice.\nRows 1-3 (WS): sc across',
])('reads %j so that formatSection writes it again', (text) => {
  expect(formatSection({ id: 'section', name: '', copyCount: 1, ...importText(text) })).toBe(text);
});

it('numbers instructions that have no labels', () => {
  expect(importText('6 sc in ring\n6 inc').rows).toMatchObject([{ index: 1 }, { index: 2 }]);
});

it('reads the step that stands for an open range as an open repeat', () => {
  expect(importText('Row 1: 9 sc\nRepeat the last row as needed.').rowRepeats).toMatchObject([{ rowCount: null }]);
});
