import { mkdir } from 'node:fs/promises';
import { serveConsole } from '@drumbun/api/serve-console';
import { usersApi } from '@drumbun/shared/contracts/users';
import { dayIn, momentAt } from '@drumbun/shared/rules/calendar';
import { chromium } from '@playwright/test';
import getPort from 'get-port';
import sharp from 'sharp';
import { startServer } from '../../test/support/server.ts';
import { chromiumPath } from '../chromium.ts';
import { LOGINS } from '../demo/logins.ts';
import { seedOnce } from '../demo/seed.ts';
import { Person } from '../person.ts';
import { simulateVans } from '../van-simulator.ts';
import { Film } from './film.ts';
import { SCENES } from './scenes.ts';

const PICTURES = 'docs/pictures';
const CLIPS = 'apps/api/assets/clips';
const ZONE = 'Europe/Bucharest';

const browser = await chromium.launch({ executablePath: chromiumPath() });
await Promise.all([PICTURES, CLIPS].map((folder) => mkdir(folder, { recursive: true })));

for (const language of ['en', 'ro'] as const) {
  const PORT = String(await getPort());
  const server = await startServer({
    env: { PORT, PUBLIC_URL: `http://127.0.0.1:${PORT}` },
    beforeListen: serveConsole,
  });
  const parked = new AbortController();
  let vans;
  try {
    // Mid-morning, whenever this is run, so that the vans are at work.
    server.clock.set(momentAt(ZONE, dayIn(ZONE, new Date()), '10:30'));
    await seedOnce(server.app, server.url, server.clock);
    await server.runJobs();
    vans = simulateVans(server.url, server.clock, parked.signal);

    for (const { role, viewport, play } of SCENES) {
      const person = await Person.signIn(server.url, LOGINS[role]);
      await person.call(usersApi.updateProfile, { body: { language } });

      const page = await browser.newPage({
        viewport,
        locale: 'en-GB',
        timezoneId: ZONE,
        permissions: ['geolocation', 'notifications'],
        geolocation: { latitude: 47.66, longitude: 26.27 },
        deviceScaleFactor: viewport.width < 500 ? 1.5 : 1,
      });
      await page.clock.setSystemTime(server.clock.now());
      await page.goto(`${server.url}/app`);
      await page.getByLabel('Email').fill(LOGINS[role].email);
      await page.getByLabel('Password', { exact: true }).fill(LOGINS[role].password);
      await page.keyboard.press('Enter');

      const film = new Film(page, language);
      const picture = async (name: string) =>
        language === 'en' &&
        sharp(await page.screenshot())
          .webp()
          .toFile(`${PICTURES}/${name}.webp`);
      await play({ page, film, picture });
      await film.save(`${CLIPS}/${role}-${language}.mp4`);
      await page.close();
    }
  } finally {
    parked.abort();
    await vans;
    await Promise.all(browser.contexts().map((context) => context.close()));
    await server.stop();
  }
}
await browser.close();
