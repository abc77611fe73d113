import { sendSMSAsync } from 'expo-sms';

import type { SmsService } from '../lib/platform/sms';

export const nativeSms: SmsService = {
  async composeMessage({ phones, body }) {
    const { result } = await sendSMSAsync(phones, body);
    return { isCanceled: result === 'cancelled' };
  },
};
