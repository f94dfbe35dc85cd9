import { startServer, type TestServer } from './server.ts';

/** One server for all the tests of a Jest file; each test signs up a company of its own. */
export function serverForFile(options?: Parameters<typeof startServer>[0]) {
  const server = {} as TestServer;
  beforeAll(async () => Object.assign(server, await startServer(options)));
  afterAll(() => server.stop());
  return server;
}
