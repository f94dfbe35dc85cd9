import { fileURLToPath } from 'node:url';
import type { NestExpressApplication } from '@nestjs/platform-express';
import express, { Router } from 'express';

const root = fileURLToPath(new URL('../../web/dist', import.meta.url));

/** Serves the built console at /app; every address under it that is no file is the same page. */
export function serveConsole(app: NestExpressApplication) {
  const router = Router();
  for (const hashed of ['/_expo', '/assets']) {
    router.use(
      hashed,
      express.static(root + hashed, { immutable: true, maxAge: '1y', fallthrough: false }),
    );
  }
  router.use(express.static(root));
  router.get('/{*screen}', (_request, response) => response.sendFile('index.html', { root }));
  app.use('/app', router);
}
