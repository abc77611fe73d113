import type { Page } from '@playwright/test';

import type { StandInSettings } from '../../dev/server/ai/standInSettings';
import { API_URL } from './environment';
import type { App } from './fixtures';

/** Shapes on a canvas of 400 by 300, from back to front. */
type Drawing = [fillColor: string, svgPath: string][];

function buildSpotPath([x, y]: number[]) {
  return `M${x} ${y}a7 5 0 1 0 0.1 0Z`;
}

export const MUSHROOM_DRAWING: Drawing = [
  ['#35502f', 'M0 0H400V300H0Z'],
  ['#3b2c20', 'M0 205Q200 175 400 210V300H0Z'],
  ['#f1e8d4', 'M186 150H214L222 222Q200 232 178 222Z'],
  ['#cf2f23', 'M120 160C130 75 270 75 280 160Q200 176 120 160Z'],
  [
    '#fff8ea',
    [
      [155, 138],
      [185, 112],
      [200, 142],
      [222, 116],
      [248, 140],
    ]
      .map(buildSpotPath)
      .join(''),
  ],
];

export const SKYLINE_DRAWING: Drawing = [
  ['#a9cdec', 'M0 0H400V300H0Z'],
  ['#8493a6', 'M0 190L60 160L110 180L190 150L250 178L320 158L400 188V300H0Z'],
  ['#44634a', 'M0 225Q110 195 210 235T400 220V300H0Z'],
];

/** Draws a PNG of 2,000 by 1,500 px, and gives it to the picker that `buttonName` opens. */
export async function pickPhoto(page: Page, drawing: Drawing, buttonName = 'Take a photo') {
  const base64 = await page.evaluate((shapes) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 2000, height: 1500 });
    const context = canvas.getContext('2d');
    if (!context) throw new Error('The canvas has no 2d context');
    context.scale(5, 5);
    for (const [fillColor, svgPath] of shapes) {
      context.fillStyle = fillColor;
      context.fill(new Path2D(svgPath));
    }
    return canvas.toDataURL().replace(/^data:[^,]*,/, '');
  }, drawing);

  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  const file = { name: 'photo.png', mimeType: 'image/png', buffer: Buffer.from(base64, 'base64') };
  await (await chooser).setFiles(file);
}

export async function identifyMushroom(page: Page) {
  await page.getByRole('button', { name: 'Identify', exact: true }).click();
  await pickPhoto(page, MUSHROOM_DRAWING);
}

/** Leaves the button held. `page.mouse.up()` releases it. */
export async function holdAskButton(page: Page) {
  await page.getByRole('button', { name: 'Hold to ask' }).hover();
  await page.mouse.down();
}

export async function chooseRegion(page: Page, name: string) {
  await page.getByRole('button', { name: /Choose a region/ }).click();
  await page.getByRole('textbox', { name: 'Region' }).fill(name);
  await page.getByRole('dialog').getByRole('button', { name }).first().click();
}

export async function configureStandIn(page: Page, app: App, data: Partial<StandInSettings>) {
  await page.request.put(`${API_URL}/dev/ai`, { headers: app.apiHeaders, data });
}

/** The returned array grows with each `/ai/` request. */
export function recordAiRequests(page: Page) {
  const urls: string[] = [];
  page.on('request', (request) => {
    if (request.url().startsWith(`${API_URL}/ai/`)) urls.push(request.url());
  });
  return urls;
}
