import notifee, {
  AndroidImportance,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { ApiClient } from '../api/ApiClient';
import { PolledPushGateway } from '../PolledPushGateway';
import type { Notice, Notifier, PushServices, PushTarget } from '../push';

const CHANNEL = {
  id: 'dispatch',
  name: 'Drumbun',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

const notificationOf = ({ tag, title, body, kind, routeId, orderId }: Notice): Notification => ({
  id: tag,
  title: asPlainText(title),
  body: asPlainText(body),
  data: { target: JSON.stringify({ kind, routeId, orderId }) },
  android: { channelId: CHANNEL.id, onlyAlertOnce: true, pressAction: { id: 'default' } },
  ios: { sound: 'default' },
});

// On Android, Notifee reads titles and bodies as HTML.
const asPlainText = (text: string) =>
  Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;

function notifeeNotifier(): Notifier {
  let listener: ((target: PushTarget) => void) | undefined;
  const open = (notification?: Notification) => {
    const target = notification?.data?.target;
    if (typeof target === 'string') listener?.(JSON.parse(target) as PushTarget);
  };
  const hear = async ({ type, detail }: Event) => {
    if (type === EventType.PRESS) open(detail.notification);
  };
  notifee.onBackgroundEvent(hear);

  return {
    askPermission: async () => void (await notifee.requestPermission()),
    async show(notice) {
      await notifee.createChannel(CHANNEL);
      await notifee.displayNotification(notificationOf(notice));
    },
    async schedule(notices) {
      await notifee.createChannel(CHANNEL);
      await notifee.cancelTriggerNotifications();
      for (const notice of notices) {
        const trigger = { type: TriggerType.TIMESTAMP, timestamp: Date.parse(notice.at) } as const;
        // Notifee throws on a time that has passed.
        if (trigger.timestamp > Date.now())
          await notifee.createTriggerNotification(notificationOf(notice), trigger);
      }
    },
    onTap(onTarget) {
      listener = onTarget;
      void notifee.getInitialNotification().then((initial) => open(initial?.notification));
      const stop = notifee.onForegroundEvent(hear);
      return () => {
        listener = undefined;
        stop();
      };
    },
  };
}

export function pushServices(api: ApiClient): PushServices {
  const notifier = notifeeNotifier();
  return { notifier, push: new PolledPushGateway(api, notifier) };
}
