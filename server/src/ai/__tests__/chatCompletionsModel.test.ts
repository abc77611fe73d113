import fastify, { type FastifyReply, type FastifyRequest } from 'fastify';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createChatCompletionsModel } from '../model/chatCompletionsModel';
import { createConfiguredModel } from '../model/configuredModel';
import type { ModelRequest } from '../model/languageModel';

const REQUEST: ModelRequest = {
  instructions: 'Name it.',
  task: { name: 'identify', data: { position: null }, photoJpeg: Buffer.from('jpeg') },
  outputJsonSchema: { type: 'object' },
};

function buildCompletion(message: object, finishReason = 'stop') {
  return { choices: [{ index: 0, message, finish_reason: finishReason }] };
}

const COMPLETION = buildCompletion({ content: '{"label":"Fir"}', refusal: null });

async function startModelServer(sendResponse: (reply: FastifyReply) => unknown) {
  const requests: FastifyRequest[] = [];
  const server = fastify({ forceCloseConnections: true });
  server.post('/v1/chat/completions', (request, reply) => {
    requests.push(request);
    sendResponse(reply);
  });
  const origin = await server.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => server.close());
  return { requests, options: { baseUrl: `${origin}/v1/`, modelName: 'test-model' } };
}

describe('createChatCompletionsModel', () => {
  it('returns the parsed content', async () => {
    const { options } = await startModelServer((reply) => reply.send(COMPLETION));

    expect(await createChatCompletionsModel(options).generateJson(REQUEST)).toEqual({
      label: 'Fir',
    });
  });

  it('sends the instructions, data, photo and schema', async () => {
    const { options, requests } = await startModelServer((reply) => reply.send(COMPLETION));

    await createChatCompletionsModel(options).generateJson(REQUEST);

    expect(requests[0]?.body).toMatchObject({
      model: 'test-model',
      messages: [
        { role: 'system', content: 'Name it.' },
        {
          role: 'user',
          content: [
            { type: 'text', text: '{"position":null}' },
            { type: 'image_url', image_url: { url: 'data:image/jpeg;base64,anBlZw==' } },
          ],
        },
      ],
      response_format: {
        type: 'json_schema',
        json_schema: { name: 'identify', strict: true, schema: { type: 'object' } },
      },
    });
  });

  it.each([
    ['test-key', 'Bearer test-key'],
    [undefined, undefined],
  ])('sends apiKey %s as Authorization %s', async (apiKey, expectedHeader) => {
    const { options, requests } = await startModelServer((reply) => reply.send(COMPLETION));

    await createChatCompletionsModel({ ...options, apiKey }).generateJson(REQUEST);

    expect(requests.map(({ headers }) => headers.authorization)).toEqual([expectedHeader]);
  });

  it.each([
    ['a refusal', 'refusal', 200, buildCompletion({ content: null, refusal: 'No.' })],
    ['filtered content', 'refusal', 200, buildCompletion({ content: '' }, 'content_filter')],
    ['status 429', 'busy', 429, { error: { message: 'Slow down' } }],
    ['status 500', 'failed', 500, 'Internal error'],
    ['an HTML body', 'invalid_output', 200, '<html>'],
    ['no choices', 'invalid_output', 200, { choices: [] }],
    ['content that is not JSON', 'invalid_output', 200, buildCompletion({ content: '{"label":' })],
    ['truncated output', 'invalid_output', 200, buildCompletion({ content: '{}' }, 'length')],
  ])('reports %s as %s', async (_description, reason, status, body) => {
    const { options } = await startModelServer((reply) => reply.status(status).send(body));

    const output = createChatCompletionsModel(options).generateJson(REQUEST);

    await expect(output).rejects.toMatchObject({ code: 'unavailable', details: { reason } });
  });

  it.each([
    ['the headers', () => {}],
    ['the end of the body', (reply: FastifyReply) => reply.raw.write('{"choices"')],
  ])('times out while waiting for %s', async (_description, sendResponse) => {
    const { options } = await startModelServer(sendResponse);

    const output = createChatCompletionsModel({ ...options, timeoutMs: 100 }).generateJson(REQUEST);

    await expect(output).rejects.toMatchObject({ details: { reason: 'timeout' } });
  });

  it('reports a closed connection as failed', async () => {
    const { options } = await startModelServer((reply) => reply.raw.destroy());

    const output = createChatCompletionsModel(options).generateJson(REQUEST);

    await expect(output).rejects.toMatchObject({ details: { reason: 'failed' } });
  });

  it('does not follow a redirect', async () => {
    const { options } = await startModelServer((reply) => reply.redirect('/v2', 307));

    const output = createChatCompletionsModel(options).generateJson(REQUEST);

    await expect(output).rejects.toThrow('Model server answered 307');
  });
});

describe('createConfiguredModel', () => {
  it('returns null when nothing is set', () => {
    expect(createConfiguredModel({})).toBeNull();
  });

  it('rejects AI_MODEL without AI_BASE_URL', () => {
    expect(() => createConfiguredModel({ AI_MODEL: 'test-model' })).toThrow('must be set together');
  });
});
