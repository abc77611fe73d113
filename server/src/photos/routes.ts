import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { ApiError } from '@lodgepole/core/api/errors';
import { z } from 'zod';

import type { ServerDependencies } from '../dependencies';
import { getErrorCode } from '../errors';
import type { ApiServer } from '../http/apiServer';
import { getPhotoDirectory } from './photoIndex';

/** The file name is a hash of the content, so a photo never changes. */
const CACHE_CONTROL = 'public, max-age=31536000, immutable';

const photoParametersSchema = z.object({
  dataVersion: z.string().regex(/^\w{1,32}$/),
  fileName: z.string().regex(/^[0-9a-f]{64}\.webp$/),
});

async function readPhoto(filePath: string): Promise<Buffer> {
  try {
    return await readFile(filePath);
  } catch (error) {
    if (getErrorCode(error) !== 'ENOENT') throw error;
    throw new ApiError('not_found', `No photo has fileName ${path.basename(filePath)}`);
  }
}

export function registerPhotoRoutes(server: ApiServer, { catalogs }: ServerDependencies): void {
  server.get(
    '/photos/:dataVersion/:fileName',
    { schema: { summary: 'A trail photo', params: photoParametersSchema } },
    async ({ params }, reply) => {
      const catalog = await catalogs.getByVersion(params.dataVersion);
      const photo = await readPhoto(path.join(getPhotoDirectory(catalog), params.fileName));
      return reply.type('image/webp').header('cache-control', CACHE_CONTROL).send(photo);
    },
  );
}
