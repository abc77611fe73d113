import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

import { type ApiErrorCode, STATUS_BY_ERROR_CODE } from '@lodgepole/core/api/errors';
import { INSTALL_ID_HEADER } from '@lodgepole/core/api/installId';
import {
  courseRequestSchema,
  type FixUpload,
  fixUploadSchema,
  sosRequestSchema,
  startShareRequestSchema,
} from '@lodgepole/core/api/share';
import { onTestFinished } from 'vitest';
import { z } from 'zod';

export const SHARE_LINK = 'https://lodgepole.test/watcher/token';

const BODY_SCHEMAS = {
  share: startShareRequestSchema,
  fix: fixUploadSchema,
  course: courseRequestSchema,
  sos: sosRequestSchema,
  end: z.object({}),
};

interface ShareRequest {
  action: keyof typeof BODY_SCHEMAS;
  installId: string;
  body: Partial<FixUpload> & Record<string, unknown>;
}

/** `drop` is no signal, and `stall` a request that is never answered. */
type Outcome = 'accept' | 'drop' | 'stall' | ApiErrorCode;

/** A loopback server for the current test. It validates share requests and records accepted ones. */
export async function startShareServer() {
  const acceptedRequests: ShareRequest[] = [];
  const stalledRequests: ShareRequest[] = [];
  let selectOutcome = (_request: ShareRequest): Outcome => 'accept';

  const server = createServer(async (message, response) => {
    const action = message.url.split('/').at(-1) as ShareRequest['action'];
    if (!(action in BODY_SCHEMAS)) return void response.destroy();
    const body = BODY_SCHEMAS[action].parse(await json(message));
    const request = { action, body, installId: String(message.headers[INSTALL_ID_HEADER]) };
    const outcome = selectOutcome(request);
    if (outcome === 'drop') return void response.destroy();
    if (outcome === 'stall') return void stalledRequests.push(request);
    if (outcome !== 'accept') {
      response.statusCode = STATUS_BY_ERROR_CODE[outcome];
      return void response.end(JSON.stringify({ error: { code: outcome, message: 'Refused' } }));
    }
    acceptedRequests.push(request);
    const startedShare = { id: randomUUID(), token: 'token', link: SHARE_LINK };
    response.end(JSON.stringify({ ...body, ...startedShare, isAcknowledged: true }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    acceptedRequests,
    stalledRequests,
    listBodies: (action: ShareRequest['action']) =>
      acceptedRequests.filter((request) => request.action === action).map(({ body }) => body),
    setOutcome(select: typeof selectOutcome) {
      selectOutcome = select;
    },
  };
}
