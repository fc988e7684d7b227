import { describe, expect, it } from 'vitest';

import { toAppStorePlan, toGooglePlayPlan } from './storePlans';

describe('toAppStorePlan', () => {
  function createProduct(paymentMode) {
    const offer = { type: 'introductory', paymentMode, period: { unit: 'week', value: 2 }, periodCount: 1 };
    return { displayPrice: '3,99 €', subscriptionOffers: [offer] };
  }

  it('offers the free trial to an eligible user', () => {
    expect(toAppStorePlan(createProduct('free-trial'), 'month', true)).toEqual({
      period: 'month',
      displayPrice: '3,99 €',
      trial: { count: 2, unit: 'week' },
    });
  });

  it('offers no trial to an ineligible user', () => {
    expect(toAppStorePlan(createProduct('free-trial'), 'month', false).trial).toBeNull();
  });

  it('does not present a paid introductory offer as a trial', () => {
    expect(toAppStorePlan(createProduct('pay-up-front'), 'month', true).trial).toBeNull();
  });
});

describe('toGooglePlayPlan', () => {
  const freePhase = { formattedPrice: 'Free', priceAmountMicros: '0', billingPeriod: 'P1W', billingCycleCount: 1 };
  const discountPhase = { ...freePhase, formattedPrice: '£0.99', priceAmountMicros: '990000' };
  const renewalPhase = { formattedPrice: '£29.99', priceAmountMicros: '29990000', billingPeriod: 'P1Y' };

  function createOffer(offerTokenAndroid, ...introductoryPhases) {
    return { offerTokenAndroid, pricingPhasesAndroid: { pricingPhaseList: [...introductoryPhases, renewalPhase] } };
  }

  it('selects the free trial, with the price that follows it', () => {
    const subscriptionOffers = [createOffer('base'), createOffer('trial', freePhase)];

    expect(toGooglePlayPlan({ subscriptionOffers }, 'year')).toEqual({
      period: 'year',
      displayPrice: '£29.99',
      trial: { count: 7, unit: 'day' },
      offerToken: 'trial',
    });
  });

  it('counts a trial of weeks and days in days', () => {
    const subscriptionOffers = [createOffer('trial', { ...freePhase, billingPeriod: 'P4W2D' })];

    expect(toGooglePlayPlan({ subscriptionOffers }, 'year').trial).toEqual({ count: 30, unit: 'day' });
  });

  it('selects the base plan over an offer with a paid introductory phase', () => {
    const subscriptionOffers = [createOffer('discount', freePhase, discountPhase), createOffer('base')];

    expect(toGooglePlayPlan({ subscriptionOffers }, 'year')).toMatchObject({ trial: null, offerToken: 'base' });
  });
});
