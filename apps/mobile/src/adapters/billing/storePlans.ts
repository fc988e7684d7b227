import type { BillingPeriod } from '@crochet/contracts';
import type {
  PricingPhaseAndroid,
  ProductSubscriptionAndroid,
  ProductSubscriptionIOS,
  SubscriptionOffer,
} from 'expo-iap';

import type { Plan, TrialDuration } from '../../services/Billing';

const ISO_PERIOD = /^P(\d+)([DWMY])$/;
const UNIT_BY_DESIGNATOR: Record<string, TrialDuration['unit']> = { D: 'day', W: 'week', M: 'month', Y: 'year' };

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

function getFreePhaseDuration(phase: PricingPhaseAndroid): TrialDuration | null {
  const [, count, designator = ''] = ISO_PERIOD.exec(phase.billingPeriod) ?? [];
  const unit = UNIT_BY_DESIGNATOR[designator];
  const isFree = Number(phase.priceAmountMicros) === 0;
  return isFree && unit ? { count: Number(count) * Math.max(1, phase.billingCycleCount), unit } : null;
}
