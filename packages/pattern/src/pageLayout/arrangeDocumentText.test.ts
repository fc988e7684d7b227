import { expect, it } from 'vitest';

import { arrangeDocumentText } from './arrangeDocumentText';

const BODY = 'Sew the ears to the head.';

function createPage({ header = '', footer = '', fontSize = 10 }) {
  const createFragment = (text, baseline, size) => ({ text, left: 50, right: 200, baseline, fontSize: size });
  return {
    height: 800,
    fragments: [
      createFragment(header, 30, fontSize),
      createFragment(BODY, 300, 10),
      createFragment('Stuff.', 314, 10),
      createFragment(footer, 780, fontSize),
    ],
  };
}

it('removes a running header from each page', () => {
  const { pageTexts } = arrangeDocumentText([createPage({ header: 'Clover' }), createPage({ header: 'Clover' })]);

  expect(pageTexts).toEqual([`${BODY}\nStuff.`, `${BODY}\nStuff.`]);
});

it('keeps a running footer once, without its page number', () => {
  const pages = [1, 2].map((pageNumber) => createPage({ footer: `© Ada Example | Page ${pageNumber} of 2` }));

  expect(arrangeDocumentText(pages).runningTexts).toEqual(['Page footer: © Ada Example']);
});

it('drops a page number', () => {
  const pages = [1, 2].map((pageNumber) => createPage({ footer: `- ${pageNumber} -` }));

  expect(arrangeDocumentText(pages)).toEqual({ pageTexts: [`${BODY}\nStuff.`, `${BODY}\nStuff.`], runningTexts: [] });
});

it('separates a header in a smaller font from a single page', () => {
  expect(arrangeDocumentText([createPage({ header: 'Clover', fontSize: 8 })]).runningTexts).toEqual([
    'Page header: Clover',
  ]);
});

it.each([
  ['rows', { header: 'Row 1: work as charted' }, { header: 'Row 41: work as charted' }],
  ['wrapped totals', { footer: '(18)' }, { footer: '(24)' }],
  ['headings', { header: 'Square 1', fontSize: 14 }, { header: 'Square 2', fontSize: 14 }],
])('does not take %s in a narrow margin for running text', (_name, ...pages) => {
  expect(arrangeDocumentText(pages.map(createPage)).pageTexts[1]).toContain(pages[1].header ?? pages[1].footer);
});
