import type { PackFile } from '@lodgepole/core/api/regions';
import { sum } from 'es-toolkit';

import type { Services } from '../services';
import { DownloadError } from './downloadError';
import { fetchChunk } from './fetchChunk';
import { getMissingSpaceBytes } from './freeSpace';
import { getPackFilePath, getPartialFilePath, isPackFileSaved } from './packFiles';
import { getTotalBytes } from './region';

interface Transfer {
  packId: string;
  files: PackFile[];
  signal: AbortSignal;
  onProgress: (downloadedBytes: number) => void;
}

async function getBytesOnDisk(services: Services, file: PackFile): Promise<number> {
  if (await isPackFileSaved(services, file)) return file.sizeBytes;
  return services.files.getSizeBytes(getPartialFilePath(file));
}

function assertFreeSpace(services: Services, remainingBytes: number): void {
  const missingBytes = getMissingSpaceBytes(services, remainingBytes);
  if (missingBytes > 0) {
    throw new DownloadError('storage', `free space is ${missingBytes} bytes below the minimum`);
  }
}

async function appendChunk({ files }: Services, file: PackFile, chunk: Uint8Array): Promise<void> {
  try {
    await files.appendFile(getPartialFilePath(file), chunk);
  } catch (error) {
    throw new DownloadError('storage', `append to ${file.name} failed`, { cause: error });
  }
}

async function verifyAndRenameFile({ files }: Services, file: PackFile): Promise<void> {
  const partialPath = getPartialFilePath(file);
  const md5 = await files.computeMd5(partialPath);
  if (md5 !== file.md5) {
    await files.deleteFile(partialPath);
    throw new DownloadError('checksum', `${file.name} has MD5 ${md5}, expected ${file.md5}`);
  }
  await files.moveFile(partialPath, getPackFilePath(file));
}

/** Continues from the bytes on disk. Resolves when every file is verified and at its final path. */
export async function transferFiles(
  services: Services,
  { packId, files, signal, onProgress }: Transfer,
): Promise<void> {
  let downloadedBytes = sum(await Promise.all(files.map((file) => getBytesOnDisk(services, file))));
  onProgress(downloadedBytes);

  for (const file of files) {
    if (await isPackFileSaved(services, file)) continue;
    let offset = await getBytesOnDisk(services, file);
    while (offset < file.sizeBytes) {
      assertFreeSpace(services, getTotalBytes(files) - downloadedBytes);
      const chunk = await fetchChunk(services, { packId, file, offset, signal });
      await appendChunk(services, file, chunk);
      offset += chunk.length;
      downloadedBytes += chunk.length;
      onProgress(downloadedBytes);
    }
    await verifyAndRenameFile(services, file);
  }
}
