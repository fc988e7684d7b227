import { expect, it } from 'vitest';

import { arrangeAddedPages } from './arrangeAddedPages';

function createPage(heading) {
  return ['Ada Example Designs', heading].map((text, y) => ({
    text,
    corners: [
      { x: 0, y },
      { x: 20, y },
      { x: 20, y: y + 1 },
      { x: 0, y: y + 1 },
    ],
  }));
}

it('omits the running header of the earlier pages', () => {
  expect(arrangeAddedPages([createPage('Head'), createPage('Body')], [createPage('Tail')])).toEqual({
    pageTexts: ['Tail'],
    runningTexts: [],
  });
});
