import { expect, it } from 'vitest';

import { describePlan } from './describePlan';

it('mentions no trial to a user who is not eligible', () => {
  expect(describePlan({ period: 'month', displayPrice: '3,99 €', trial: null })).toEqual({
    name: 'Monthly',
    price: '3,99 € a month',
    trial: null,
    terms: '3,99 € a month until you cancel',
    action: 'Subscribe',
  });
});
