import { expect, it } from 'vitest';

import { arrangePhotoText } from './arrangePhotoText';

const FIRST_ROUND = 'Rnd 1: 6 sc in magic ring (6)';
const SECOND_ROUND = 'Rnd 2: inc in each st (12)';

function createPhoto(...texts) {
  return texts.map((text, index) => ({
    text,
    corners: [
      { x: 0, y: index * 20 },
      { x: 400, y: index * 20 },
      { x: 400, y: index * 20 + 20 },
      { x: 0, y: index * 20 + 20 },
    ],
  }));
}

it('keeps a running header only where it can be the title', () => {
  const { pageTexts } = arrangePhotoText([createPhoto('Clover', FIRST_ROUND), createPhoto('Clover', SECOND_ROUND)]);

  expect(pageTexts).toEqual([`Clover\n${FIRST_ROUND}`, SECOND_ROUND]);
});

it('separates a running footer, without its page number', () => {
  const photos = [createPhoto(FIRST_ROUND, 'Ada Example | Page 1'), createPhoto(SECOND_ROUND, 'Ada Example | Page 2')];

  expect(arrangePhotoText(photos)).toEqual({
    pageTexts: [FIRST_ROUND, SECOND_ROUND],
    runningTexts: ['Page footer: Ada Example'],
  });
});

it.each(['Fasten off.', 'Stuff firmly.', 'Leave a long tail for sewing.', 'for sewing.', '(6)'])(
  'keeps "%s" at the end of several photos',
  (lastLine) => {
    const photos = [createPhoto('Arm', FIRST_ROUND, lastLine), createPhoto('Leg', FIRST_ROUND, lastLine)];

    expect(arrangePhotoText(photos).runningTexts).toEqual([]);
  },
);
