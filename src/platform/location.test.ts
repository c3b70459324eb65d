import { rawFix } from '../../test/native/location';
import { isAndroid } from '../../test/native/os';
import { Phone } from '../../test/native/phone';
import type { LocationService } from '../services/location';

const NOTICE = { title: 'Rollspur', body: 'Recording your ride' };

function setUp() {
  const listener = jest.fn(async (_: unknown) => {});
  const phone = new Phone<LocationService>(() => {
    const { location } = jest.requireActual('./location');
    location.onFixes(listener);
    return location;
  });
  return { phone, listener, location: phone.open() };
}

it('asks for a sharp fix every second that never pauses by itself', async () => {
  const { phone, location } = setUp();
  await location.start(NOTICE);
  expect(phone.location.task?.options).toEqual({
    accuracy: 6,
    activityType: 3,
    timeInterval: 1000,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle: NOTICE.title, notificationBody: NOTICE.body },
  });
});

it('sorts a batch, rounds its times, and drops repeats and unknown values', async () => {
  const { phone, location, listener } = setUp();
  await location.start(NOTICE);
  phone.location.deliver([
    rawFix(3000.6, 10, { speed: -1 }),
    rawFix(1000.2, 0, { speed: 0 }),
    rawFix(1000.2, 0, { speed: 0 }),
    ...[0, -1, null, NaN].map((accuracy) => rawFix(2000, 5, { accuracy })),
  ]);
  expect(listener).toHaveBeenCalledWith([
    { ts: 1000, lat: 52.5, lon: 13.4, accuracyM: 5, speedMps: 0 },
    expect.objectContaining({ ts: 3001, speedMps: null }),
  ]);
});

it('reports a failure of the receiver as an empty batch', async () => {
  const { phone, location, listener } = setUp();
  await location.start(NOTICE);
  phone.location.fail();
  expect(listener).toHaveBeenCalledWith([]);
});

it('keeps the task open until the listener is done', async () => {
  const { phone, location, listener } = setUp();
  listener.mockImplementation(() => new Promise((resolve) => phone.after(300, resolve)));
  await location.start(NOTICE);
  phone.location.deliver([rawFix(1000, 0)]);
  await phone.pass(299);
  expect(phone.tasks.open.size).toBe(1);
  await phone.pass(1);
  expect(phone.tasks.open.size).toBe(0);
});

it('holds just one callback open to keep timers running behind a locked screen', async () => {
  const { phone, location, listener } = setUp();
  const tick = jest.fn();
  await location.start(NOTICE);
  location.keepTimersRunning(new Promise((resolve) => phone.after(5000, resolve)));
  phone.lock();
  setTimeout(tick, 3000);
  phone.location.deliver([rawFix(1000, 0)]);
  phone.location.deliver([rawFix(2000, 5)]);
  await phone.pass(3000);
  expect(tick).toHaveBeenCalled();
  expect(listener).toHaveBeenCalledTimes(2);
  expect(phone.tasks.open.size).toBe(1);
  await phone.pass(2000);
  expect(phone.tasks.open.size).toBe(0);
});

it('stops when nothing runs, and right behind a start', async () => {
  const { location } = setUp();
  await Promise.all([location.stop(), location.start(NOTICE), location.stop()]);
  expect(await location.isRunning()).toBe(false);
});

it('can be started again from the background, where Android refuses a first start', async () => {
  const { phone, location } = setUp();
  await location.start(NOTICE);
  phone.lock();
  await expect(location.start(NOTICE)).resolves.toBeUndefined();
  await location.stop();
  const [{ status }] = await Promise.allSettled([location.start(NOTICE)]);
  expect(status).toBe(isAndroid ? 'rejected' : 'fulfilled');
});

it('subscribes on a second start once location services are back on', async () => {
  const { phone, location } = setUp();
  phone.location.servicesOn = false;
  await Promise.allSettled([location.start(NOTICE)]);
  phone.location.servicesOn = true;
  await location.start(NOTICE);
  expect(phone.location.subscribed).toBe(true);
});

it('delivers to a process that the system launched for a fix', async () => {
  const { phone, location, listener } = setUp();
  await location.start(NOTICE);
  phone.kill();
  phone.location.deliver([rawFix(1000, 0)]);
  expect(listener).toHaveBeenCalledTimes(1);
  expect(await phone.loaded.isRunning()).toBe(true);
});
