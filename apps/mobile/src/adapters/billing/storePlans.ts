import type { BillingPeriod } from '@crochet/contracts';
import type {
  PricingPhaseAndroid,
  ProductSubscriptionAndroid,
  ProductSubscriptionIOS,
  SubscriptionOffer,
} from 'expo-iap';

import type { Plan, TrialDuration } from '../../services/Billing';

/** Google Play writes 30 days as `P4W2D`. */
const ISO_PERIOD = /^P(?:(\d+)Y)?(?:(\d+)M)?(?:(\d+)W)?(?:(\d+)D)?$/;
const DAYS_PER_WEEK = 7;

/** The App Store lists an introductory offer to everyone, so eligibility is a separate input. */
export function toAppStorePlan(product: ProductSubscriptionIOS, period: BillingPeriod, isEligible: boolean): Plan {
  const offer = product.subscriptionOffers?.find(
    ({ type, paymentMode }) => type === 'introductory' && paymentMode === 'free-trial',
  );
  return { period, displayPrice: product.displayPrice, trial: offer && isEligible ? getOfferDuration(offer) : null };
}

/** Google Play lists only the offers that the user is eligible for. A free trial is preferred to the base plan. */
export function toGooglePlayPlan(product: ProductSubscriptionAndroid, period: BillingPeriod): Plan | undefined {
  const plans = product.subscriptionOffers.flatMap((offer) => toOfferPlan(offer, period) ?? []);
  return plans.find(({ trial }) => trial !== null) ?? plans[0];
}

function getOfferDuration({ period, periodCount }: SubscriptionOffer): TrialDuration | null {
  return period && period.unit !== 'unknown' ? { count: period.value * (periodCount ?? 1), unit: period.unit } : null;
}

/** Returns `undefined` for an offer with a paid introductory phase, whose price the paywall would not state. */
function toOfferPlan(offer: SubscriptionOffer, period: BillingPeriod): Plan | undefined {
  const phases = offer.pricingPhasesAndroid?.pricingPhaseList ?? [];
  const renewalPhase = phases.at(-1);
  const trial = phases[0] ? getFreePhaseDuration(phases[0]) : null;
  if (!renewalPhase || !offer.offerTokenAndroid || phases.length !== (trial ? 2 : 1)) {
    return undefined;
  }
  return { period, displayPrice: renewalPhase.formattedPrice, trial, offerToken: offer.offerTokenAndroid };
}

function getFreePhaseDuration({ priceAmountMicros, billingPeriod }: PricingPhaseAndroid): TrialDuration | null {
  const [, years = 0, months = 0, weeks = 0, days = 0] = ISO_PERIOD.exec(billingPeriod) ?? [];
  const durations: TrialDuration[] = [
    { count: Number(years), unit: 'year' },
    { count: Number(months), unit: 'month' },
    { count: Number(weeks) * DAYS_PER_WEEK + Number(days), unit: 'day' },
  ];
  return Number(priceAmountMicros) === 0 ? (durations.find(({ count }) => count > 0) ?? null) : null;
}
