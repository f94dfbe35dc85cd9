import type { ApiClient } from '@drumbun/mobile/src/services/api/ApiClient';
import { PolledPushGateway } from '@drumbun/mobile/src/services/PolledPushGateway';
import type { Notifier, PushServices, PushTarget } from '@drumbun/mobile/src/services/push';

// Safari on an iPhone has no notifications outside an installed page.
const permission = () => ('Notification' in window ? Notification.permission : 'denied');

function browserNotifier(): Notifier {
  let listener: ((target: PushTarget) => void) | undefined;
  return {
    async askPermission() {
      // Browsers put the question only in answer to a click.
      if (permission() === 'default')
        addEventListener('click', () => void Notification.requestPermission(), {
          once: true,
          capture: true,
        });
    },
    async show(notice) {
      if (permission() !== 'granted') return;
      const shown = new Notification(notice.title, { body: notice.body, tag: notice.tag });
      shown.onclick = () => {
        window.focus();
        shown.close();
        listener?.(notice);
      };
    },
    // A closed page can show nothing, and an open one gets the server's own reminder.
    schedule: () => Promise.resolve(),
    onTap(onTarget) {
      listener = onTarget;
      return () => (listener = undefined);
    },
  };
}

export function pushServices(api: ApiClient): PushServices {
  const notifier = browserNotifier();
  return { notifier, push: new PolledPushGateway(api, notifier) };
}
