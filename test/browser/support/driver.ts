import { expect, type Page } from '@playwright/test';
import { parcelPicture } from '../../support/photos.ts';
import { press } from './buttons.ts';

export async function takePhoto(page: Page) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Take a photo');
  const buffer = await parcelPicture(2000, 1500);
  await (await chooser).setFiles({ name: 'parcel.jpg', mimeType: 'image/jpeg', buffer });
}

/** Delivers the stop on show, paid in full. */
export async function deliver(page: Page) {
  await press(page, 'Delivered');
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
}
