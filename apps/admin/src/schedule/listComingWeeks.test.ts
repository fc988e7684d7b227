import { expect, it } from 'vitest';

import { listComingWeeks } from './listComingWeeks';

it('assigns patterns to weeks that start on Monday in local time', () => {
  const dates = [null, '2027-01-03T23:59', '2027-01-04T00:00', '2027-01-10T23:59', '2027-01-18T00:00'];

  const weeks = listComingWeeks(
    dates.map((publishedAt) => ({ publishedAt })),
    new Date('2027-01-08T12:00'),
  );

  expect(weeks.slice(0, 4).map(({ patterns }) => patterns.length)).toEqual([2, 0, 1, 0]);
});
