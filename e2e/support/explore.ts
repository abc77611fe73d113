import { expect, type Locator, type Page } from '@playwright/test';

const LAYOUT_TIMEOUT_MS = 60_000;

/** Drags with the mouse from the middle of `element`. */
export async function dragBy(element: Locator, { x = 0, y = 0 }) {
  const box = await element.boundingBox();
  if (!box) throw new Error('element is not visible');
  const { mouse } = element.page();
  const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  await mouse.move(start.x, start.y);
  await mouse.down();
  await mouse.move(start.x + x, start.y + y, { steps: 6 });
  await mouse.up();
}

/** A browser gives a covered screen no size, so on return the sheet appears a frame late. */
export async function waitForCarousel(page: Page) {
  const carousel = page.getByTestId('trail-carousel');
  await expect(carousel).toBeInViewport({ ratio: 0.99, timeout: LAYOUT_TIMEOUT_MS });
  return carousel;
}

export async function swipeCarousel(page: Page) {
  await dragBy(await waitForCarousel(page), { x: -160 });
}

/** Opens Search from the Map and types `text`. */
export async function searchFromMap(page: Page, text: string) {
  await page.getByRole('button', { name: 'Search trails, towns, peaks' }).click();
  await page.getByRole('searchbox').fill(text);
}
