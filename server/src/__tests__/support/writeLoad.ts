import { randomUUID } from 'node:crypto';

import { delay } from 'es-toolkit';
import { onTestFinished, vi } from 'vitest';

const MAX_ROUND_COUNT = 5000;
const ROUND_INTERVAL_MS = 20;
const REQUEST_TIMEOUT_MS = 15_000;
const PROGRESS_WRITE_COUNT = 20;

/** Sends reports, ratings, fixes and SOS changes to each URL in turn, and lists those acknowledged. */
export function startWriteLoad(
  serverUrls: string[],
  trailId: string,
  share: { id: string; headers: object },
) {
  const acknowledged = { reportIds: [], ratingInstallIds: [], fixTimes: [], sosSequences: [] };
  const startMs = Date.now();
  let isRunning = true;

  async function sendRound(sequence: number) {
    async function sendWrite(path, headers, body, onAcknowledged) {
      const response = await fetch(serverUrls[sequence % serverUrls.length] + path, {
        method: 'POST',
        headers: { ...headers, 'content-type': 'application/json' },
        body: JSON.stringify(body),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      await response.arrayBuffer();
      if (response.ok) onAcknowledged();
    }

    const id = randomUUID();
    const headers = { 'x-install-id': id };
    const time = new Date(startMs + sequence);
    const fix = { t: time, lat: 38, lon: -120, accuracyM: 5 };
    await Promise.allSettled([
      sendWrite('/reports', headers, { id, trailId, tags: ['mud'], createdAt: time }, () =>
        acknowledged.reportIds.push(id),
      ),
      sendWrite('/ratings', headers, { trailId, stars: 4 }, () =>
        acknowledged.ratingInstallIds.push(id),
      ),
      sendWrite(`/share/${share.id}/fix`, share.headers, { fixes: [fix] }, () =>
        acknowledged.fixTimes.push(time),
      ),
      sendWrite(`/share/${share.id}/sos`, share.headers, { isActive: true, sequence }, () =>
        acknowledged.sosSequences.push(sequence),
      ),
    ]);
  }

  async function sendRounds() {
    const rounds = [];
    for (let sequence = 0; isRunning && sequence < MAX_ROUND_COUNT; sequence++) {
      rounds.push(sendRound(sequence));
      await delay(ROUND_INTERVAL_MS);
    }
    await Promise.all(rounds);
  }

  const completion = sendRounds();
  async function stopLoad() {
    isRunning = false;
    await completion;
    return acknowledged;
  }
  onTestFinished(stopLoad);

  return {
    stopLoad,
    waitForProgress() {
      const expectedCount = acknowledged.fixTimes.length + PROGRESS_WRITE_COUNT;
      return vi.waitUntil(() => acknowledged.fixTimes.length >= expectedCount, { timeout: 60_000 });
    },
  };
}
