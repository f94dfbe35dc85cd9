import { Config, SetupError } from './common/config.ts';
import { Jobs } from './common/jobs.ts';
import { Log } from './common/log.ts';
import { createServer } from './create-server.ts';
import { realPorts } from './real-ports.ts';
import { serveConsole } from './serve-console.ts';

try {
  const config = new Config(process.env);
  const app = await createServer(config, realPorts(config, process.env));
  serveConsole(app);
  app.enableShutdownHooks();
  await app.listen(config.env.PORT);
  await app.get(Jobs).start();
  app.get(Log).pino.info(`Drumbun is listening on port ${config.env.PORT}`);
} catch (error) {
  if (!(error instanceof SetupError)) throw error;
  process.stderr.write(`${error.message}\n`);
  process.exitCode = 1;
}
