import type { SmsService, TextMessage } from '@lodgepole/mobile/lib/platform/sms';
import { createStore, type StoreApi } from 'zustand';

export const COMPOSER_OUTCOMES = ['sent', 'canceled', 'unavailable'] as const;

interface SmsState {
  outcome: (typeof COMPOSER_OUTCOMES)[number];
  /** Oldest first. */
  sentMessages: TextMessage[];
}

export interface FakeSms extends SmsService {
  store: StoreApi<SmsState>;
}

export function createFakeSms(): FakeSms {
  const store = createStore<SmsState>(() => ({ outcome: 'sent', sentMessages: [] }));
  return {
    store,

    async composeMessage(message) {
      const { outcome, sentMessages } = store.getState();
      if (outcome === 'unavailable') throw new Error('SMS is unavailable');
      if (outcome === 'sent') store.setState({ sentMessages: [...sentMessages, message] });
      return { isCanceled: outcome === 'canceled' };
    },
  };
}
