import type { Locator, Page } from '@playwright/test';
import { button } from './buttons.ts';

export const handles = (page: Page) => button(page, /^Reorder /);

/** The open stops as the Route builder numbers them, such as "1. Pickup: Maria Pop". */
export const openStops = (page: Page) =>
  handles(page).evaluateAll((all) => all.map((each) => each.ariaLabel?.replace('Reorder ', '')));

/** Drags by finger where the screen takes touch, and by mouse elsewhere. */
export async function dragBy(page: Page, target: Locator, by: { x: number; y: number }) {
  await target.hover();
  const box = await target.boundingBox();
  const path = Array.from({ length: 13 }, (_, step) => ({
    x: box.x + box.width / 2 + (by.x * step) / 12,
    y: box.y + box.height / 2 + (by.y * step) / 12,
  }));
  const hasTouch = await page.evaluate(() => navigator.maxTouchPoints > 0);
  const devtools = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    devtools.send('Input.dispatchTouchEvent', { type, touchPoints });

  await (hasTouch ? touch('touchStart', path[0]) : page.mouse.down());
  for (const point of path) {
    await (hasTouch ? touch('touchMove', point) : page.mouse.move(point.x, point.y));
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
  await (hasTouch ? touch('touchEnd') : page.mouse.up());
}
