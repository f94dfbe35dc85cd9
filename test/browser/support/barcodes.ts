import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

const reader = new URL(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm'));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(await readFile(reader)).buffer } });

export const barcodesIn = async (picture: Buffer) =>
  (await readBarcodes(picture)).map(({ text }) => text);

/** A picture of each label, as coarse as a thermal printer's 203 dots an inch. */
export async function picturesOfLabels(page: Page, html: string) {
  const sheet = await page
    .context()
    .browser()
    .newPage({ deviceScaleFactor: 203 / 96 });
  await sheet.setContent(html);
  const pictures = [];
  for (const label of await sheet.locator('article:has(svg)').all())
    pictures.push(await label.screenshot());
  await sheet.close();
  return pictures;
}

/** A desk scanner types into whatever has the focus. */
export async function scan(page: Page, ...codes: string[]) {
  for (const code of codes) await page.keyboard.type(`${code}\n`);
}

/** Gives the page a camera that films a canvas. The returned function holds a picture up to it. */
export async function standInCamera(page: Page) {
  await page.context().grantPermissions(['camera']);
  const canvas = await page.evaluateHandle(() => {
    const view = Object.assign(document.createElement('canvas'), { width: 1280, height: 1280 });
    // A canvas that does not change sends no frames.
    setInterval(() => view.getContext('2d').fillRect(0, 0, 1, 1), 100);
    navigator.mediaDevices.getUserMedia = async () => view.captureStream();
    return view;
  });
  return (picture: Buffer) =>
    canvas.evaluate(async (view, base64) => {
      const image = Object.assign(new Image(), { src: `data:image/png;base64,${base64}` });
      await image.decode();
      view.getContext('2d').drawImage(image, 240, 0);
    }, picture.toString('base64'));
}
