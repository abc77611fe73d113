import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';

import { PACK_FORMAT_VERSION } from '@lodgepole/core/regions/packFormat';
import { onTestFinished } from 'vitest';

import { CHUNK_SIZE_BYTES } from '../../fetchChunk';

export const BBOX = [-120.3, 38.8, -120, 39];
export const BASEMAP_SIZE_BYTES = 5 * CHUNK_SIZE_BYTES;

type ChunkHandler = (response: ServerResponse, chunk: Buffer) => void;

export function buildPack(dataVersion: string, fillText = dataVersion) {
  const bytesByName = {
    basemap: Buffer.alloc(BASEMAP_SIZE_BYTES, `basemap ${fillText};`),
    terrain: Buffer.from(`terrain ${fillText}`),
    catalog: Buffer.from(`catalog ${fillText}`),
    land: Buffer.from(`land ${fillText}`),
  };
  const files = Object.entries(bytesByName).map(([name, bytes]) => ({
    name,
    sizeBytes: bytes.length,
    md5: createHash('md5').update(bytes).digest('hex'),
  }));
  return { id: randomUUID(), dataVersion, files, bytesByName };
}

/** The region routes on a loopback port, until the test ends. Tests change the returned state. */
export async function startPackServer() {
  const state = {
    url: '',
    pack: buildPack('v1'),
    hasLand: false,
    responseOverrides: {},
    /** Each entry is `<file>@<offset>`. */
    chunkRequests: [] as string[],
    /** Each handler replaces one response for the basemap chunk at its offset. */
    faultsByOffset: new Map<number, ChunkHandler>(),
  };

  function sendPack(response: ServerResponse) {
    const { id, dataVersion, files } = state.pack;
    response.end(
      JSON.stringify({
        id,
        dataVersion,
        status: 'ready',
        progress: 1,
        formatVersion: PACK_FORMAT_VERSION,
        bounds: BBOX,
        sizeBytes: BASEMAP_SIZE_BYTES,
        files: files.filter(({ name }) => state.hasLand || name !== 'land'),
        ...state.responseOverrides,
      }),
    );
  }

  function sendChunk(response: ServerResponse, name: string, range: string) {
    const [start, end] = range.match(/\d+/g).map(Number);
    const bytes = state.pack.bytesByName[name];
    const chunk = bytes.subarray(start, end + 1);
    state.chunkRequests.push(`${name}@${start}`);
    response.statusCode = 206;
    response.setHeader('Content-Range', `bytes ${start}-${end}/${bytes.length}`);
    const sendFault = state.faultsByOffset.get(start);
    state.faultsByOffset.delete(start);
    if (sendFault) sendFault(response, chunk);
    else response.end(chunk);
  }

  const server = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url, state.url);
    if (request.method === 'GET' && !pathname.includes(state.pack.id)) {
      const error = { code: 'not_found', message: 'The pack was evicted' };
      return response.writeHead(404).end(JSON.stringify({ error }));
    }
    if (!pathname.endsWith('/pack')) return sendPack(response);
    return sendChunk(response, searchParams.get('file'), request.headers.range);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  state.url = `http://127.0.0.1:${server.address().port}`;
  return state;
}
