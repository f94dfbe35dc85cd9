import 'reflect-metadata';
import { fileURLToPath } from 'node:url';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import cookieParser from 'cookie-parser';
import express from 'express';
import helmet from 'helmet';
import { AppModule } from './app.module.ts';
import { CommonModule, type Ports } from './common/common.module.ts';
import type { Config } from './common/config.ts';
import { openDatabase } from './common/database/open-database.ts';
import { QuickExpressAdapter } from './common/http/express-adapter.ts';
import { Log } from './common/log.ts';

const HELP_CLIPS = fileURLToPath(new URL('../assets/clips', import.meta.url));

/** The whole server on a migrated database, not yet listening or running jobs. */
export async function createServer(config: Config, ports: Ports): Promise<NestExpressApplication> {
  const pool = await openDatabase(config.env.DATABASE_URL);
  const app = await NestFactory.create<NestExpressApplication>(
    { module: AppModule, imports: [CommonModule.with(config, pool, ports)] },
    new QuickExpressAdapter(),
    { logger: ['error', 'warn'], bodyParser: false, rawBody: true, abortOnError: false },
  );
  const directives = {
    imgSrc: ["'self'", 'data:', 'blob:'],
    connectSrc: ["'self'", 'data:', 'blob:'],
    // The browser's barcode reader is WebAssembly.
    scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
    upgradeInsecureRequests: null,
  };
  app.set('trust proxy', config.env.PROXY_HOPS);
  app.use(app.get(Log).requests);
  app.use(helmet({ contentSecurityPolicy: { directives } }), compression(), cookieParser());
  app.use(
    '/clips',
    helmet.crossOriginResourcePolicy({ policy: 'cross-origin' }),
    express.static(HELP_CLIPS),
  );
  // WhatsApp's webhooks reach 3 MB.
  app.useBodyParser('json', { limit: '3mb' });
  return app;
}
