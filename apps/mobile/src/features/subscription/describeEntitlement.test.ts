import { expect, it } from 'vitest';

import { describeEntitlement } from './describeEntitlement';

const LIMITS = { activeProjects: 1, aiUsesPerMonth: 3 };
const proExpiresAt = new Date('2027-03-01T12:00').toISOString();

it.each([
  ['trial', 'automatic', 'First payment on 1 March 2027'],
  ['pro', 'automatic', 'Renews on 1 March 2027'],
  ['pro', 'cancelled', 'Ends on 1 March 2027, and will not renew'],
  ['pro', 'paymentFailed', 'A payment failed. Update your payment details by 1 March 2027.'],
])('describes the tier %s with the renewal %s', (tier, renewal, expectedDescription) => {
  const entitlement = { tier, proExpiresAt, subscription: { renewal } };

  expect(describeEntitlement(entitlement, LIMITS, 0).description).toBe(expectedDescription);
});

it("states the date of an expiry and the server's limits", () => {
  expect(describeEntitlement({ tier: 'free', proExpiresAt }, LIMITS, Date.parse(proExpiresAt)).description).toBe(
    'Pro ended on 1 March 2027. You can have 1 active project, and 3 uses of each AI tool a month.',
  );
});

it('does not say that Pro ended while the store may still be billing', () => {
  const entitlement = { tier: 'free', proExpiresAt, subscription: { renewal: 'automatic' } };

  expect(describeEntitlement(entitlement, LIMITS, Date.parse(proExpiresAt)).description).toContain(
    'Pro was due to renew on 1 March 2027',
  );
});
