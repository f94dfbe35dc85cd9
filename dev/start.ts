import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { Clock } from '@drumbun/api/common/clock';
import { Config, SetupError } from '@drumbun/api/common/config';
import { Jobs } from '@drumbun/api/common/jobs';
import { createServer } from '@drumbun/api/create-server';
import { realPorts } from '@drumbun/api/real-ports';
import { serveApiDocs } from '@drumbun/api/serve-api-docs';
import { warmUp } from '@drumbun/api/warm-up';
import { execa } from 'execa';
import type { Request, Response } from 'express';
import { DATABASE_URL, ensureDatabase } from './database.ts';
import { DEMO_PASSWORD, LOGINS } from './demo/logins.ts';
import { seedOnce } from './demo/seed.ts';
import { outboxPage } from './outbox-page.ts';
import { MovableClock } from './stand-ins/movable-clock.ts';
import { Outbox } from './stand-ins/outbox.ts';
import { simulateVans } from './van-simulator.ts';

const { phone } = parseArgs({ options: { phone: { type: 'boolean' } } }).values;

const lanAddress = Object.values(networkInterfaces())
  .flat()
  .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
const host = (phone && lanAddress) || 'localhost';
const apiUrl = `http://${host}:${process.env.PORT ?? 3000}`;
const appPort = process.env.APP_PORT ?? '8081';
const appUrl = `http://${host}:${appPort}`;

async function startApi() {
  const variables = {
    AUTH_SECRET: 'for development only: it signs nothing real',
    SUPPORT_EMAIL: 'support@drumbun.test',
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL,
    PUBLIC_URL: apiUrl,
  };
  const config = new Config(variables);
  await ensureDatabase(DATABASE_URL);

  const clock = new MovableClock();
  const outbox = new Outbox();
  const app = await createServer(config, {
    ...realPorts(config),
    clock,
    sender: outbox,
  });
  app.enableCors({ origin: appUrl, credentials: true, maxAge: 600 });
  app.use('/app', (request: Request, response: Response) =>
    response.redirect(appUrl + request.url),
  );
  app.use('/outbox', outboxPage(outbox));
  serveApiDocs(app);
  await app.listen(config.env.PORT, phone ? '0.0.0.0' : 'localhost');
  warmUp(app);
  await seedOnce(app, apiUrl, clock);
  await app.get(Jobs).start();
  return app;
}

try {
  const api = await startApi();
  const parked = new AbortController();
  const vans = simulateVans(apiUrl, api.get(Clock), parked.signal);
  console.log(`
  Drumbun     ${phone ? 'scan the code below with a development build' : appUrl}
  Outbox      ${apiUrl}/outbox
  API         ${apiUrl}/docs

  Admin       ${LOGINS.admin.email}
  Dispatcher  ${LOGINS.dispatcher.email}
  Driver      ${LOGINS.driver.email}
  Password    ${DEMO_PASSWORD}
`);

  const metro = execa('expo', ['start', '--port', appPort], {
    cwd: phone ? 'apps/mobile' : 'dev/console',
    env: {
      API_URL: apiUrl,
      EXPO_PUBLIC_API_URL: apiUrl,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...(!phone && { EXPO_UNSTABLE_HEADLESS: '1' }),
    },
    preferLocal: true,
    stdio: 'inherit',
    reject: false,
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => metro.kill());
  await metro;
  parked.abort();
  await vans;
  await api.close();
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
