import type { BillingPeriod } from '@crochet/contracts';
import { formatCount } from '@crochet/pattern';

import type { Plan } from '../../services/Billing';

const PLAN_NAMES: Record<BillingPeriod, string> = { month: 'Monthly', year: 'Yearly' };

interface PlanDescription {
  name: string;
  price: string;
  trial: string | null;
  /** What the user agrees to by pressing `action`. */
  terms: string;
  action: string;
}

export function describePlan(plan: Plan): PlanDescription {
  const name = PLAN_NAMES[plan.period];
  const price = `${plan.displayPrice} a ${plan.period}`;
  if (plan.trial === null) {
    return { name, price, trial: null, terms: `${price} until you cancel`, action: 'Subscribe' };
  }
  const trial = `${formatCount(plan.trial.count, plan.trial.unit)} free`;
  return { name, price, trial, terms: `${trial}, then ${price} until you cancel`, action: 'Start free trial' };
}
