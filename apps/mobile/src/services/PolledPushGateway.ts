import { pushesApi } from '@drumbun/shared/contracts/pushes';
import type { ApiClient } from './api/ApiClient';
import type { Notifier, PushGateway } from './push';

const POLL_MS = 15_000;

type Listener = Parameters<PushGateway['onReceive']>[0];

/** The server queues pushes; this fetches them while the app runs, and has the device show them. */
export class PolledPushGateway implements PushGateway {
  private listener?: Listener;
  private polling = false;
  private pollAgain = false;
  /** Shown, though the server may not have heard so yet. */
  private readonly unacknowledged = new Set<string>();

  constructor(
    private readonly api: Pick<ApiClient, 'call'>,
    private readonly notifier: Notifier,
  ) {}

  register() {
    return this.notifier.askPermission();
  }

  async send(userId: string, title: string, body: string) {
    await this.api.call(pushesApi.send, { body: { userId, title, body } });
  }

  onReceive(listener: Listener) {
    this.listener = listener;
    this.check();
    const timer = setInterval(() => this.check(), POLL_MS);
    return () => {
      this.listener = undefined;
      clearInterval(timer);
    };
  }

  check() {
    this.pollAgain = this.polling;
    if (this.polling || !this.listener) return;
    this.polling = true;
    void this.poll(this.listener)
      // With no signal, the pushes wait on the server for the next poll.
      .catch(() => undefined)
      .finally(() => {
        this.polling = false;
        if (this.pollAgain) this.check();
      });
  }

  private async poll(listener: Listener) {
    const pushes = await this.api.call(pushesApi.poll, {});
    if (pushes.length === 0 || listener !== this.listener) return;
    for (const push of pushes.filter(({ id }) => !this.unacknowledged.has(id))) {
      this.unacknowledged.add(push.id);
      // A device that refuses to show one must not hold up the rest; the app itself has shown it.
      if (!listener(push).onScreen) await this.notifier.show(push).catch(() => undefined);
    }
    await this.api.call(pushesApi.acknowledge, { body: { ids: pushes.map(({ id }) => id) } });
    this.unacknowledged.clear();
  }
}
