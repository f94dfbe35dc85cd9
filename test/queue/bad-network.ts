import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

const refusal = (code) => JSON.stringify({ success: false, error: { code } });

/** Each gives the status and body that the phone hears, or nothing for a dead connection. */
const FAULTS = {
  none: (forward) => forward(),
  noSignal: () => null,
  lostReply: (forward) => forward().then(() => null),
  duplicate: async (forward) => (await Promise.all([forward(), forward()]))[1],
  serverError: () => [500, refusal('INTERNAL')],
  badGateway: (forward) => forward().then(() => [502, '<h1>Bad Gateway</h1>']),
  timeout: () => [408, ''],
  throttled: () => [429, refusal('THROTTLED')],
  wifiLogin: () => [200, '<h1>Welcome aboard! Log in to continue.</h1>'],
  wifiRefusal: () => [401, '{"error":"Voucher expired"}'],
};
export const FAULT_NAMES = Object.keys(FAULTS);

/** A proxy that meets each request with the next of its faults, and then behaves. */
export async function badNetwork(serverUrl: string) {
  const ahead: string[] = [];
  let line = 0;

  const proxy = createServer(async (request, response) => {
    const [, caller, path] = /^\/(\d+)(.*)/.exec(request.url);
    const { method, headers } = request;
    const body = method === 'GET' ? undefined : await buffer(request);
    async function forward() {
      const { authorization = '', 'content-type': type = '' } = headers;
      const init = { method, body, headers: { authorization, 'content-type': type } };
      const answer = await fetch(serverUrl + path, init);
      return [answer.status, Buffer.from(await answer.arrayBuffer())];
    }

    const isAlive = () => Number(caller) === line;
    const heard = isAlive() && (await FAULTS[ahead.shift() ?? 'none'](forward));
    if (heard && isAlive()) response.writeHead(heard[0]).end(heard[1]);
    else response.destroy();
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    suffer: (faults: string[]) => ahead.push(...faults),
    /** An address for a newly started app. The one that it replaces hears nothing more. */
    connect: () => `http://127.0.0.1:${proxy.address().port}/${++line}`,
    close: () => proxy.close().closeAllConnections(),
  };
}
