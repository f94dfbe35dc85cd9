import { serveConsole } from '@drumbun/api/serve-console';
import { test as base, expect, type Page } from '@playwright/test';
import getPort from 'get-port';
import type { Person } from '../../../dev/person.ts';
import { PASSWORD, signUpCompany, type TestCompany } from '../../support/company.ts';
import { startServer, type TestServer } from '../../support/server.ts';

/** The built console on the built server, with a new company for each test. */
export const test = base.extend<{ company: TestCompany }, { server: TestServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it
    async ({}, use) => {
      const port = String(await getPort());
      const server = await startServer({
        env: { PORT: port, PUBLIC_URL: `http://127.0.0.1:${port}` },
        beforeListen: serveConsole,
      });
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: async ({ server }, use) => {
    await use(server.url);
    server.clock.set(Date.now());
  },
  company: async ({ server }, use) => use(await signUpCompany(server)),
  context: async ({ context }, use) => {
    const errors: string[] = [];
    context.on('weberror', (event) => errors.push(String(event.error().stack)));
    context.on('console', (message) => {
      // The browser logs each refused or offline request by itself.
      if (message.type() === 'error' && !message.text().startsWith('Failed to load resource'))
        errors.push(message.text());
    });
    await use(context);
    expect(errors).toEqual([]);
  },
});

// Runs in the page, but is type-checked with the benchmarks, which know no browser.
declare const localStorage: { setItem(key: string, value: string): void };

/** Opens a screen as this person, skipping the sign-in form. */
export async function openAs(page: Page, { user, url }: Person, path = '/') {
  await page.request.post(`${url}/auth/login`, {
    data: { email: user.email, password: PASSWORD, useCookie: true },
  });
  await page.goto(`${url}/health`);
  await page.evaluate(
    (stored) => localStorage.setItem('drumbun.user', stored),
    JSON.stringify(user),
  );
  await page.goto(`${url}/app${path}`);
}

export { expect };
