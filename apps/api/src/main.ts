import { Config, SetupError } from './common/config.ts';
import { Jobs } from './common/jobs.ts';
import { Log } from './common/log.ts';
import { createServer } from './create-server.ts';
import { realPorts } from './real-ports.ts';
import { reportCrashes } from './report-crashes.ts';
import { serveApiDocs } from './serve-api-docs.ts';
import { serveConsole } from './serve-console.ts';
import { warmUp } from './warm-up.ts';

try {
  const config = new Config(process.env);
  const { PORT, LISTEN_ADDRESS = '', SENTRY_DSN } = config.env;
  const app = await createServer(config, realPorts(config));
  const log = app.get(Log);

  const flushReports = SENTRY_DSN ? await reportCrashes(SENTRY_DSN, log) : undefined;
  process.on('uncaughtException', async (error) => {
    log.fault('crash', error);
    await flushReports?.();
    process.exit(1);
  });
  // The queue does not await marking a job as done, which fails while the database restarts.
  process.on('unhandledRejection', (error) => log.fault('unhandled rejection', error));

  serveConsole(app);
  serveApiDocs(app);
  app.enableShutdownHooks(['SIGINT', 'SIGTERM'], { useProcessExit: true });
  await app.init();
  await app.get(Jobs).start();
  await app.listen(PORT, LISTEN_ADDRESS);
  log.pino.info(`Drumbun is listening on port ${PORT}`);
  warmUp(app);
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  process.stderr.write(`${error.message}\n`);
  process.exitCode = 1;
}
