import { rawFix } from './native/location';
import { isAndroid } from './native/os';
import { PhoneApp } from './native/phoneApp';

let phone: PhoneApp;

const heard = () => phone.sound.spoken.map(({ text }) => text);

function expectOnScreen(...texts: (string | RegExp)[]) {
  for (const text of texts) expect(phone.screen.getAllByText(text)).not.toHaveLength(0);
}

function expectNothingLeftRunning() {
  expect(phone.location.task).toBeNull();
  expect(phone.lockScreen.shown).toEqual([]);
  expect(phone.tasks.open.size).toBe(0);
  expect(phone.sound.musicDucked).toBe(false);
}

async function startFirstRideAndLock() {
  await phone.showScreens();
  for (const button of ['Start ride', 'Start', 'Continue']) await phone.tap(button);
  phone.lock();
}

beforeEach(() => {
  phone = new PhoneApp();
  phone.location.status = 'undetermined';
});

it('records in a pocket through a pause, the death of the process and a launch without screens', async () => {
  await startFirstRideAndLock();
  await phone.roll(10);
  expect(heard()).toEqual(['five', 'four', 'three', 'two', 'one']);
  expect(phone.device.vibrations).toHaveLength(6);

  await phone.roll(50);
  expect(phone.lockScreen.texts.join(' ')).toMatch(/Longboard Recording.*18\.0 km\/h/);
  const lateBatch = await phone.rollUnreported(10);
  await phone.pressOnLockScreen('Pause');
  await phone.deliver(lateBatch);
  await phone.roll(20);
  expect(phone.lockScreen.buttons).toEqual(['Resume', 'Stop']);

  phone.kill();
  await phone.roll(20);
  await phone.pressOnLockScreen('Resume');
  await phone.roll(41);
  expect(phone.lockScreen.buttons).toEqual(['Pause', 'Stop']);
  await phone.pressOnLockScreen('Stop');
  await phone.wait(1000);
  expectNothingLeftRunning();

  phone.kill();
  await phone.showScreens();
  expectOnScreen('Ride summary', 'Continue ride', /^0\.50/, '00:01:41');
  await phone.tap('Save ride');
  await phone.wait(1000);
  expectOnScreen('Latest rides', /^0\.50/);
  expect(phone.fetch.mock.calls.filter(([url]) => !url.startsWith('https://tiles.openfreemap.org/'))).toEqual([]);
});

it('starts at the deadline when no fix comes to keep the timers running', async () => {
  await startFirstRideAndLock();
  await phone.wait(40_000);
  await phone.roll(5);
  await phone.showScreens();
  expectOnScreen('00:00:35');
  expect(heard()).toHaveLength(isAndroid ? 0 : 5);
});

it('leaves nothing behind after Cancel on the lock screen', async () => {
  await startFirstRideAndLock();
  await phone.roll(6);
  await phone.pressOnLockScreen('Cancel');
  await phone.roll(10);
  expect(heard()).toEqual(['five', 'four']);
  expectNothingLeftRunning();
  phone.kill();
  await phone.showScreens();
  await phone.wait(1000);
  expectOnScreen('No rides yet, start your first ride.');
});

it('takes a recording up again when a fix relaunches the app, and counts the gap as a pause', async () => {
  await startFirstRideAndLock();
  await phone.roll(10 + 20);
  phone.kill();
  await phone.rollUnreported(120);
  await phone.roll(1 + 20);
  await phone.showScreens();
  expectOnScreen('Resume or finish?');
  await phone.tap('Finish ride');
  await phone.wait(1000);
  expectOnScreen('Ride summary', /^0\.20/, '00:00:40');
  expectNothingLeftRunning();
});

it('tells a pocketed rider who just follows about leaving the route, and cleans up after a crash', async () => {
  await startFirstRideAndLock();
  await phone.roll(10 + 60);
  await phone.pressOnLockScreen('Stop');
  await phone.showScreens();
  for (const button of ['Save ride', /^Longboard/, 'Follow this route']) {
    await phone.tap(button);
    await phone.wait(1000);
  }
  await phone.tap('Just follow');
  await phone.tap('Start');
  phone.lock();
  phone.northM = 0;
  await phone.roll(10 + 20);
  for (let eastward = 1; eastward <= 10; eastward++) {
    await phone.wait(1000);
    await phone.deliver([rawFix(Date.now(), phone.northM, { longitude: 13.4 + eastward * 0.0001 })]);
  }
  expect(heard()).toContain('Off route.');
  expect(phone.lockScreen.texts.join()).toContain('Off route');
  expect(phone.notifications.shown).toMatchObject([{ request: { content: { sound: !isAndroid } } }]);

  phone.kill();
  await phone.roll(2);
  expectNothingLeftRunning();
});

it("opens wherever the ride is when the Live Activity's link launches the app", async () => {
  async function relaunchByLink() {
    phone.kill();
    phone.device.launchLink = 'rollspur://ride/live';
    await phone.showScreens();
    await phone.wait(1000);
  }
  await startFirstRideAndLock();
  await phone.roll(10 + 20);
  await relaunchByLink();
  await phone.tap('Finish ride');
  await relaunchByLink();
  await phone.tap('Save ride');
  await relaunchByLink();
  expectOnScreen('Latest rides');
});

it('tells a screen reader the numbers that the voice leaves out, and lets it stop without holding', async () => {
  await phone.showScreens();
  const announce = jest.spyOn(jest.requireActual('react-native').AccessibilityInfo, 'announceForAccessibility');
  for (const button of ['Start ride', 'Start', 'Continue']) await phone.tap(button);
  await phone.roll(12);
  expect([...announce.mock.calls.flat(), ...heard()].join(' ')).toBe('10 9 8 7 6 five four three two one');
  await phone.activateByScreenReader('Hold to stop');
  expectOnScreen('Ride summary');
});

if (isAndroid) {
  it('lets the back button cancel a countdown, but neither end nor hide a ride', async () => {
    await phone.showScreens();
    const listen = jest.spyOn(jest.requireActual('react-native').BackHandler, 'addEventListener');
    const pressBack = () => phone.settle(() => expect((listen.mock.lastCall?.[1] as () => boolean)()).toBe(true));
    for (const button of ['Start ride', 'Start', 'Continue']) await phone.tap(button);
    await pressBack();
    await phone.wait(1000);
    expectNothingLeftRunning();
    for (const button of ['Start ride', 'Start']) await phone.tap(button);
    await phone.roll(12);
    await pressBack();
    await phone.roll(1);
    expectOnScreen('Recording', '00:00:03');
  });
}
