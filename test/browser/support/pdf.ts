import type { Page } from '@playwright/test';
import { extractText } from 'unpdf';

/** The text of the real PDF that Chromium makes of the page that the console sent to print. */
export async function printedText(page: Page) {
  const frame = page.locator('iframe#print');
  const html = await frame.getAttribute('srcdoc');
  await frame.evaluate((element) => element.remove());

  const sheet = await page.context().newPage();
  await sheet.setContent(html ?? '');
  const pdf = await sheet.pdf({ preferCSSPageSize: true });
  await sheet.close();

  const { text } = await extractText(new Uint8Array(pdf), { mergePages: true });
  return text.replace(/\s+/g, ' ');
}
