import type { Fix } from '@lodgepole/core/track/fix';

import type { Services } from '../services';
import { sampleFixes } from './fixQueue';
import { syncShare } from './shareSync';

export async function shareFixes(services: Services, fixes: Fix[]): Promise<void> {
  sampleFixes(services, fixes);
  await syncShare(services);
}
