import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { SERVER_ENVIRONMENT } from './environment';

const REPLICA_PATH = path.resolve(import.meta.dirname, '../../dev/commands/startReplica.ts');

/** Another server process, which has only the database and the storage in common with the first. */
export async function startReplica() {
  const child = fork(REPLICA_PATH, ['--sample'], {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, ...SERVER_ENVIRONMENT },
  });
  const [url] = await once(child, 'message');
  return { url: url as string, stop: () => child.kill() };
}

export function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

/** Needs an open contact list. */
export async function addContact(page: Page, name: string, phone: string) {
  await page.getByRole('button', { name: 'Add a contact' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('textbox', { name: 'Phone number' }).fill(phone);
  await pressButton(page, 'Save contact');
}

function readLastText(page: Page) {
  return page.evaluate(() => window.preview.services.sms.store.getState().sentMessages.at(-1));
}

/** Submits the open start sheet, and returns the link as a contact receives it. */
export async function submitShare(page: Page) {
  await pressButton(page, 'Start and text the link');
  await page.getByRole('heading', { name: 'Who gets your link?' }).waitFor({ state: 'detached' });
  const { body } = await readLastText(page);
  return new URL(/http\S+/.exec(body)[0]);
}

/** Presses SOS and leaves the finger down. */
export async function pressSos(page: Page) {
  await page.getByRole('button', { name: 'SOS. Hold for 2 seconds' }).hover();
  await page.mouse.down();
}

export async function holdSos(page: Page) {
  await pressSos(page);
  await page.getByRole('button', { name: 'Cancel SOS' }).waitFor();
  await page.mouse.up();
}

export function waitForWatcherMap(page: Page) {
  return page.locator('[aria-busy=false] canvas').waitFor({ timeout: 90_000 });
}
