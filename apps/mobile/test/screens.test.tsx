import { AppError } from '@drumbun/shared/errors/app-error';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { DANA, VASILE } from './support/MemoryApi';
import { aPhone, tap, type, wait } from './support/phone';
import { anOrder, aRoute, DEPOT, party } from './support/routes';

// The first test compiles the whole app.
jest.setTimeout(300_000);

const PAST_UNDO = 6;

const shows = (text) => expect(screen.getAllByText(text)).not.toHaveLength(0);
const lacks = (text) => expect(screen.queryByText(text)).toBeNull();

async function openedAt(...plan) {
  const phone = aPhone(aRoute(plan));
  await phone.open();
  return phone;
}

test('a depot is loaded in one tap, less what is unticked, and a wrong tap is undone', async () => {
  const orders = ['B1', 'B2', 'B3'].map((awb) => anOrder(awb));
  const { api } = await openedAt(...orders.map((order) => ['load', order]));

  await tap('Loaded');
  shows('Every stop is done');
  await tap('Undo', /B2/, 'Loaded');
  await wait(PAST_UNDO);

  const [first, , third] = api.routes[0].stops;
  expect(api.accepted.map(({ request }) => request.params.id)).toEqual([first.id, third.id]);
  shows(/B2/);
});

test('without the camera a pickup stays blocked, and the driver is led to settings', async () => {
  const { camera, openSettings, api } = await openedAt(['pickup', anOrder('B1')]);
  camera.capture.mockRejectedValue(new AppError('CAMERA_DENIED'));

  await tap('Picked up', 'Take a photo', 'Open settings', 'Save');
  await wait(PAST_UNDO);

  expect(openSettings).toHaveBeenCalled();
  expect(api.accepted).toEqual([]);
});

test('a photo survives the app being killed while the camera is open', async () => {
  const { camera, open, api } = await openedAt(['pickup', anOrder('B1')]);
  camera.capture.mockReturnValue(new Promise(() => undefined));
  await tap('Picked up', 'Take a photo');

  screen.unmount();
  camera.recover.mockResolvedValue(new Uint8Array([7]));
  await open();
  await tap('Picked up', 'Save');
  await wait(PAST_UNDO);

  expect(api.accepted.map(({ kind }) => kind)).toEqual(['photo', 'action']);
});

test('the van is followed from Start to Finish, and at no other time', async () => {
  const { open, locator, api } = aPhone(aRoute([['delivery', anOrder('B1')]], 'assigned'));
  await open();
  expect(locator.start).not.toHaveBeenCalled();

  locator.isAllowed.mockResolvedValueOnce(false);
  await tap('Start route');
  shows('Live tracking off');
  await tap('Turn on');
  const fix = { lat: 47.7, lon: 26.2, at: new Date().toISOString() };
  await locator.start.mock.lastCall[0]([fix]);
  expect(api.bodiesOf('fixes')).toEqual([{ routeId: api.routes[0].id, fixes: [fix] }]);

  locator.stop.mockClear();
  await tap('Finish route');
  shows(/1 stop is still open/);
  await tap('Finish route');
  expect(locator.stop).toHaveBeenCalled();
});

test('a finished route stays on show until the driver picks the next one', async () => {
  const next = { ...aRoute([['pickup', anOrder('B2')]], 'assigned'), number: 8 };
  await aPhone(next, aRoute([['delivery', anOrder('B1')]])).open();

  await tap('Delivered', 'Save', 'Finish route', 'Finish route');
  shows(/Hand in the cash/);
  lacks('Start route');

  await tap(/Route 8/);
  shows('Start route');
});

test('offline, a new weight changes what is due, and the bag counts payments less expenses', async () => {
  const order = anOrder('B1', { price: 150, tariff: { perKg: 5, minimum: 50 } });
  const { api } = await openedAt(['pickup', order]);
  api.isOnline = false;

  await tap('Correct weight');
  await type(/Preserves, kg/, '40,5');
  await tap('Save');
  shows('202.50 RON');

  await tap('Record payment');
  await type('Amount', '210');
  await tap('Save');
  shows('That is more than the 202.50 RON owed.');
  await tap('Confirm');
  shows('Nothing to collect');

  await tap('Log an expense', 'RON');
  await type('Amount', '60');
  await tap('Save', 'Finish route');
  shows('150 RON');

  api.isOnline = true;
  await wait(60);
  expect(api.accepted.map(({ kind }) => kind)).toEqual(['weight', 'payment', 'expense']);
  expect(api.bodiesOf('payment')).toMatchObject([
    { amount: 210, owedSeen: 202.5, confirmed: true },
  ]);
});

test('opened offline, My cash adds a closed route’s cash to what is not sent yet', async () => {
  const { api, open } = aPhone(aRoute([['delivery', anOrder('B1', { codAmount: 90 })]]));
  const held = [{ currency: 'RON', collected: 500, expenses: 100, expected: 400 }];
  api.bags = [{ routeId: 'closed', routeNumber: 6, routeName: 'Siret', routeClosed: true, held }];
  await open();
  api.isOnline = false;
  await tap('Delivered', 'Save');

  screen.unmount();
  await open();
  await act(() => router.navigate('/my-cash'));
  await wait();

  for (const sum of ['490 RON', '400 RON', '90 RON']) shows(sum);
});

test('a stop found by search fails out of turn, and its parcel is left at a depot', async () => {
  const later = anOrder('B2', { recipient: party('Ștefan Rusu', 'Str. Putnei 40') });
  const { api, navigateTo } = await openedAt(
    ['load', later],
    ['delivery', anOrder('B1')],
    ['delivery', later],
  );
  await tap('Loaded', 'Stops');
  await type('Name, address, phone or waybill', 'stefan putnei');
  await tap(/Ștefan Rusu/, 'Navigate');
  expect(navigateTo).toHaveBeenCalledWith('Str. Putnei 40, Putna, RO');

  await tap('Failed', 'Save');
  shows('Required');
  await tap('Nobody home', 'Save');
  shows('Ion Pop');
  await tap('Leave at a depot', /Suceava yard/);
  lacks('Still on the van');

  await wait(PAST_UNDO);
  expect(api.bodiesOf('action').slice(1)).toMatchObject([
    { action: 'failed', reason: 'nobody_home' },
    { action: 'depot', depotId: DEPOT.id },
  ]);
});

test('only a precise position is saved as the address', async () => {
  const { locator, navigateTo } = await openedAt(['delivery', anOrder('B1')]);
  locator.here.mockResolvedValue({ lat: 47.8712, lon: 25.6034, accuracyMetres: 8 });
  locator.here.mockResolvedValueOnce({ lat: 47.9, lon: 25.6, accuracyMetres: 900 });

  await tap('Save this spot', 'Save');
  shows(/only known to 900 m/);
  await tap('Save', 'Navigate');

  expect(navigateTo).toHaveBeenCalledWith('47.8712,25.6034');
});

test('a full disk is reported, and the stop is not shown as done', async () => {
  const { disk } = await openedAt(['delivery', anOrder('B1')]);
  disk.isFull = true;

  await tap('Delivered', 'Save');

  shows(/out of space/);
  lacks('Every stop is done');
});

test('a refused item says why, and does not hold up what follows', async () => {
  const { api } = await openedAt(['delivery', anOrder('B1', { codAmount: 90 })]);
  api.refusals.payment = 'FORBIDDEN';

  await tap('Delivered', 'Save');
  await wait(PAST_UNDO);
  expect(api.bodiesOf('action')).toMatchObject([{ receiverName: 'Ion Pop' }]);

  await tap('See why');
  shows('Payment · 90 RON');
  shows('Your role does not allow this.');
  await tap('Dismiss', 'Dismiss');
  shows('Everything is sent');
});

test('refused items are dismissed together, and what still waits is kept', async () => {
  const { api } = await openedAt(['load', anOrder('B1')], ['load', anOrder('B2')]);
  api.refusals.action = 'FORBIDDEN';
  await tap('Loaded');
  await wait(PAST_UNDO);
  api.isOnline = false;
  await tap('Loaded');

  await tap('See why', 'Dismiss all that were refused', 'Dismiss');

  lacks('Refused');
  expect(screen.getAllByText('Picked up')).toHaveLength(2);
});

test("a driver's unsent work waits through a sign-out, and goes only in their name", async () => {
  const { api, disk } = await openedAt(['delivery', anOrder('B1')]);
  async function switchTo({ email }) {
    await act(() => api.signOut());
    await wait();
    api.isOnline = true;
    await type('Email', email);
    await type('Password', 'long enough to pass');
    await tap('Sign in');
    await wait(60);
  }
  api.isOnline = false;
  await tap('Delivered', 'Save');

  await switchTo(DANA);
  shows('No orders yet – add your first');
  expect(api.accepted).toEqual([]);
  expect([...disk.files.keys()]).toEqual([]);

  await switchTo(VASILE);
  expect(api.accepted).toMatchObject([{ kind: 'action', by: VASILE.id }]);
  shows('Every stop is done');
});
