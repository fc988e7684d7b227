import { ApiError, getConfigEndpoint } from '@crochet/contracts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApi } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';
import { BillingError, type Plan } from '../../services/Billing';
import { STORE_DETAILS } from './storeDetails';

/** Loads the store's plans. Fails if the server could not validate a purchase, so that nobody pays for nothing. */
export function usePlans(): UseQueryResult<Plan[]> {
  const api = useApi();
  const { billing } = useServices();
  return useQuery({
    queryKey: ['plans'],
    queryFn: async ({ signal }) => {
      const { feature } = STORE_DETAILS[billing.store];
      const { features } = await api.request(getConfigEndpoint, { signal });
      if (!features[feature]) {
        throw new ApiError('feature_unavailable', `The server reports ${feature} as false`);
      }
      const plans = await billing.listPlans();
      if (plans.length === 0) {
        throw new BillingError('store_unavailable');
      }
      return plans;
    },
    // Trial eligibility changes with a purchase, so a later paywall never shows these plans.
    gcTime: 0,
  });
}
