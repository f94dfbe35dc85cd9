import { pushesApi } from '@drumbun/shared/contracts/pushes';
import { reminderEvening, reminderFor } from '@drumbun/shared/rules/reminder';
import notifee, { EventType } from '@notifee/react-native';
import { screenFor } from '../src/features/messages/model/pushTargets';
import { pushServices } from '../src/services/phone/push';

jest.mock('@notifee/react-native', () => ({
  ...jest.requireActual('@notifee/react-native/dist/types/Notification'),
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  ...jest.requireActual('@notifee/react-native/dist/types/Trigger'),
  __esModule: true,
  default: new Proxy({}, { get: (calls, name) => (calls[name] ??= jest.fn(async () => null)) }),
}));

const settle = () => new Promise((resolve) => setTimeout(resolve));
const evening = reminderEvening('Europe/Bucharest', new Date(), 2);
const reminder = { ...reminderFor({ id: 'route', number: 7 }, evening, 'ro'), id: 'push' };

beforeEach(() => jest.clearAllMocks());

test('a push whose acknowledgement is lost still shows once, and a tap leads to its screen', async () => {
  const acknowledge = jest.fn().mockRejectedValueOnce(new Error('no signal'));
  const { push, notifier } = pushServices({
    call: async (contract, request) =>
      contract === pushesApi.poll ? [reminder] : acknowledge(request.body.ids),
  });
  const opened = [];
  notifier.onTap((target) => opened.push(screenFor(target, 'dispatcher')));

  const stop = push.onReceive(() => ({ onScreen: false }));
  push.check();
  await settle();
  stop();

  expect(acknowledge.mock.calls).toEqual([[['push']], [['push']]]);
  expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
  const [notification] = notifee.displayNotification.mock.lastCall;
  await notifee.onBackgroundEvent.mock.lastCall[0]({
    type: EventType.PRESS,
    detail: { notification },
  });
  expect(opened).toEqual(['/routes/route/history']);
});

test("a reminder is scheduled under the id of the server's own, and never in the past", async () => {
  await pushServices({}).notifier.schedule([
    { ...reminder, at: '2020-01-01T18:00:00Z' },
    { ...reminder, at: evening.at },
  ]);

  expect(notifee.cancelTriggerNotifications).toHaveBeenCalled();
  expect(notifee.createTriggerNotification.mock.calls).toMatchObject([
    [{ id: `reminder:route:${evening.day}` }, { timestamp: Date.parse(evening.at) }],
  ]);
});
