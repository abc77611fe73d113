import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';

import { zipSync } from 'fflate';

export const ASSET_DIRECTORY_URL = new URL('../../core/assets/map/', import.meta.url);

/** A fixed time keeps an archive, and so its hash, the same while its files are the same. */
const MODIFICATION_TIME = new Date(2020, 0, 1);
const HASH_LENGTH = 8;

/** Writes `<name>.zip`, and records its hash, by which the app knows to extract it again. */
export async function writeArchive(name: string, files: Record<string, Uint8Array>): Promise<void> {
  const archive = zipSync(files, { level: 9, mtime: MODIFICATION_TIME });
  await writeFile(new URL(`${name}.zip`, ASSET_DIRECTORY_URL), archive);

  const hashesUrl = new URL('hashes.json', ASSET_DIRECTORY_URL);
  const hashes = JSON.parse(await readFile(hashesUrl, 'utf8')) as Record<string, string>;
  hashes[name] = createHash('sha256').update(archive).digest('hex').slice(0, HASH_LENGTH);
  await writeFile(hashesUrl, `${JSON.stringify(hashes, null, 2)}\n`);
  console.log(`Wrote ${name}.zip (${archive.length} bytes)`);
}
