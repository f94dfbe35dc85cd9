import { TOPICS, type Topic } from '@drumbun/shared/contracts/endpoint';
import { HEARTBEAT_MS, systemApi } from '@drumbun/shared/contracts/system';
import EventSource from 'react-native-sse';

const RETRY_MS = 2000;

/** Keeps the server's event stream open, with a fresh token each time it has to reconnect. */
export function openChangeStream(
  url: string,
  freshToken: () => Promise<string>,
  onChange: (topics: readonly Topic[]) => void,
) {
  let source: EventSource | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  function reconnectIn(ms: number) {
    clearTimeout(timer);
    if (!stopped) timer = setTimeout(() => void connect().catch(() => reconnectIn(RETRY_MS)), ms);
  }

  function disconnect() {
    source?.removeAllEventListeners();
    source?.close();
  }

  async function connect() {
    disconnect();
    const headers = { Authorization: `Bearer ${await freshToken()}` };
    if (stopped) return;

    source = new EventSource(url + systemApi.changes.path, {
      headers,
      pollingInterval: RETRY_MS,
      timeoutBeforeConnection: 0,
      lineEndingCharacter: '\n',
    });
    // Anything may have changed while the stream was down.
    source.addEventListener('open', () => onChange(TOPICS));
    source.addEventListener('error', () => reconnectIn(RETRY_MS / 2));
    source.addEventListener('message', ({ data }) => {
      // A dead connection reports nothing, so missing heartbeats are the sign.
      reconnectIn(HEARTBEAT_MS * 2);
      onChange(JSON.parse(data ?? '[]') as Topic[]);
    });
    reconnectIn(HEARTBEAT_MS * 2);
  }

  reconnectIn(0);
  return () => {
    stopped = true;
    clearTimeout(timer);
    disconnect();
  };
}
