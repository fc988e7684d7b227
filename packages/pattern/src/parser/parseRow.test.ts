import { expect, it } from 'vitest';

import { parseRow } from './parseRow';

function listTotals(text) {
  return parseRow(text).totals.map(({ quantity, unit }) => `${quantity.values} ${unit}`);
}

it('gives each node the span of its text', () => {
  const text = 'With B, ch 1, (sc, inc) x 6, join (18)';

  expect(parseRow(text).nodes.map(({ kind, start, end }) => [kind, text.slice(start, end)])).toEqual([
    ['color', 'With B'],
    ['chain', 'ch 1'],
    ['repeat', '(sc, inc) x 6'],
    ['join', 'join'],
  ]);
});

it.each([
  ['in each of next 6 sts', { position: 'next', count: { values: [6] }, target: { kind: 'stitch' } }],
  ['in 2nd ch from hook', { position: 'fromHook', count: { values: [2] } }],
  ['in each corner ch-2 sp', { position: 'each', target: { kind: 'space', chainLength: 2, isCorner: true } }],
  ['in next 2-ch sp', { count: null, target: { kind: 'space', chainLength: 2 } }],
  ['in 3rd ch of turning ch', { target: { kind: 'turningChain' } }],
  ['in center dc of next shell', { target: { kind: 'group', isCenter: true } }],
  ['across to last 3 sts', { position: 'each', extent: { kind: 'toLast', count: { values: [3] } } }],
])('parses the placement "%s"', (text, placement) => {
  expect(parseRow(`dc ${text}`).nodes).toMatchObject([{ placements: [placement] }]);
});

it.each([
  ['(sc, inc) 6', 'total'],
  ['*sc, inc; rep from * 5 times more', 'more'],
  ['*sc, inc; rep from * 5 times', 'ambiguous'],
  ['sc, inc, repeat to end', 'open'],
  ['*sc, inc*', 'unstated'],
])('parses the count of "%s" as %s', (text, kind) => {
  expect(parseRow(text).nodes).toMatchObject([{ kind: 'repeat', count: { kind }, children: [{}, {}] }]);
});

it('parses brackets before a placement as a group', () => {
  expect(parseRow('(2 dc, ch 1, 2 dc) in next st').nodes).toMatchObject([{ kind: 'group', children: [{}, {}, {}] }]);
});

it('records where the last pass ends', () => {
  expect(parseRow('*sc, dc**, inc; rep from * across, ending last rep at **').nodes[0].lastPassLength).toBe(2);
});

it.each([
  ['sc around [24]', ['24 stitch']],
  ['(24) sc around', ['24 stitch']],
  ['sc around. Join. 24 sc. Turn.', ['24 stitch']],
  ['sc around; join in top of beginning ch-24 dc', ['24 stitch']],
  ['sc around – you will have 24 sts', ['24 stitch']],
  ['sc around—18 dc and 6 ch-2 sps', ['18 stitch', '6 space']],
  ['sc around (24). Put the eyes 6 sts apart.', ['24 stitch']],
  ['3 sc, inc, 24 sc', []],
  ['24 sc (4 rounds)', []],
])('finds the totals of "%s"', (text, expected) => {
  expect(listTotals(text)).toEqual(expected);
});

it('continues after an unknown word', () => {
  expect(parseRow('sc 3, zorp, inc').nodes.map(({ kind }) => kind)).toEqual(['stitch', 'unknown', 'stitch']);
});

it('applies a color that follows a stitch to that stitch', () => {
  expect(parseRow('6 sc (tan)').nodes).toMatchObject([{ kind: 'color', colorKey: 'tan' }, { kind: 'stitch' }]);
});
