import { MS_PER_DAY } from '@lodgepole/core/units/time';
import { afterAll, describe, expect, it } from 'vitest';

import { createShareApi } from './shareApi';

const { startShare, advanceTime, close } = await createShareApi();
afterAll(close);

const RAISE = { isActive: true, sequence: 1 };
const CANCEL = { isActive: false, sequence: 2 };

describe('SOS', () => {
  it('stays canceled when the raise is retried late', async () => {
    const share = await startShare();
    await share.post('sos', RAISE);
    await share.post('sos', CANCEL);

    const response = await share.post('sos', RAISE);

    expect(response.json()).toEqual(CANCEL);
    expect(await share.getState()).toMatchObject({ state: 'active', phase: 'sos_canceled' });
  });

  it('stays raised when an earlier cancel is retried late', async () => {
    const share = await startShare();
    await share.post('sos', { isActive: true, sequence: 3 });

    await share.post('sos', CANCEL);

    expect((await share.getState()).state).toBe('sos');
  });

  it('is dated when the hiker raised it, not when it arrived', async () => {
    const share = await startShare();

    await share.post('sos', { ...RAISE, cause: 'check_in', delayS: 90 });

    expect((await share.getState()).sos).toEqual({
      isActive: true,
      cause: 'check_in',
      changedAt: '2027-07-17T10:04:00.000Z',
    });
  });

  it('outranks silence and a passed return time', async () => {
    const share = await startShare({ expectedReturnAt: '2027-07-17T11:00:00Z' });
    await share.post('sos', RAISE);

    advanceTime(MS_PER_DAY);

    expect(await share.getState()).toMatchObject({ phase: 'sos', isOverdue: true, isSilent: true });
  });
});
