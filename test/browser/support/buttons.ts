import type { Locator, Page } from '@playwright/test';

/** A text is the button's whole name; a pattern may match part of it. */
export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });

export const press = (within: Page | Locator, name: string | RegExp) =>
  button(within, name).click();
