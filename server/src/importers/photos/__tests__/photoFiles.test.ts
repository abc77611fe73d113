import { mkdir, mkdtemp, realpath, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, expect, it } from 'vitest';

import { resolvePhotoPath } from '../photoFiles';

const rootDirectory = await realpath(await mkdtemp(path.join(tmpdir(), 'lodgepole-photos-')));
const csvPath = path.join(rootDirectory, 'data/photos.csv');
const insidePath = path.join(rootDirectory, 'data/2026/lake.jpg');
const outsidePath = path.join(rootDirectory, 'data-outside.jpg');

beforeAll(async () => {
  await mkdir(path.dirname(insidePath), { recursive: true });
  await writeFile(insidePath, '');
  await writeFile(outsidePath, '');
  await symlink(outsidePath, path.join(rootDirectory, 'data/link.jpg'));
});

afterAll(() => rm(rootDirectory, { recursive: true }));

it.each(['2026/lake.jpg', '2026\\lake.jpg'])('resolves %s against the CSV', async (file) => {
  expect(await resolvePhotoPath(csvPath, file)).toBe(insidePath);
});

it.each([
  ['a relative path', '../data-outside.jpg'],
  ['an absolute path', outsidePath],
  ['a symbolic link', 'link.jpg'],
])('refuses %s that leaves the directory', async (_name, file) => {
  await expect(resolvePhotoPath(csvPath, file)).rejects.toThrow('the path is outside');
});
