import { INSTALL_ID_HEADER } from '@lodgepole/core/api/installId';

import { getInstallId } from '../installId/installId';
import type { Services } from '../services';

/** Paid tiles need the install ID. It is a credential, so only the API's tile URLs receive it. */
export async function authorizeTileRequests(services: Services): Promise<void> {
  services.mapView.setRequestHeader({
    urlPrefix: `${services.apiBaseUrl}/tiles/`,
    name: INSTALL_ID_HEADER,
    value: await getInstallId(services),
  });
}
