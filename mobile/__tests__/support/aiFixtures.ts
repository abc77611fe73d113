import type { IdentifyResponse } from '@lodgepole/core/api/ai';

import { cacheEntitlement } from '../../lib/billing/entitlementStore';
import type { PickedPhoto } from '../../lib/platform/camera';
import type { Services } from '../../lib/services';

export const PHOTO: PickedPhoto = { base64: btoa('jpeg'), aspectRatio: 4 / 3, focalLengthMm: null };

export const MUSHROOM_RESULT: IdentifyResponse = {
  kind: 'mushroom',
  label: 'Fly agaric',
  scientificName: 'Amanita muscaria',
  confidence: 0.87,
  warning: '',
  isSample: false,
};

export const UNAVAILABLE_RESPONSE = {
  status: 503,
  data: { error: { code: 'unavailable', message: 'The model refused' } },
};

export async function unlockAiTier(services: Services) {
  await cacheEntitlement(services, { tier: 'pro_ai', activeUntil: '2100-01-01T00:00:00Z' });
}
