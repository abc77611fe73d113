import { noop } from 'es-toolkit';

import type { ApiServices } from '../lib/api/apiClient';
import { fetchEntitlement } from '../lib/billing/fetchEntitlement';
import type { BillingService } from '../lib/platform/billing';

/** Reads the tier that an operator has granted. With no billing vendor, nothing can be bought. */
export function createServerBilling(services: ApiServices): BillingService {
  return {
    getEntitlement: () => fetchEntitlement(services),
    restore: () => fetchEntitlement(services),
    purchase: async () => ({ status: 'unavailable' }),
    // The server cannot push a change. The app asks again each time it enters the foreground.
    onChange: () => noop,
  };
}
