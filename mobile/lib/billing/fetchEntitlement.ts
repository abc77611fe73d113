import { type Entitlement, entitlementSchema } from '@lodgepole/core/api/entitlement';

import { type ApiServices, requestApi } from '../api/apiClient';

export function fetchEntitlement(services: ApiServices): Promise<Entitlement> {
  return requestApi(services, { path: '/entitlement', responseSchema: entitlementSchema });
}
