import { COUNTING, PAUSED, RECORDING } from '../../../test/native/lockScreenContent';
import { Phone } from '../../../test/native/phone';
import type { LockScreenContent, LockScreenService } from '../../services/lockScreen';

let phone: Phone<LockScreenService>;
let commands: string[][];

async function show(content: LockScreenContent) {
  await phone.loaded.show(content);
  await phone.pass(1000);
}

async function press(label: string) {
  const delivered = phone.notifications.press(label);
  await phone.pass(0);
  return delivered;
}

beforeEach(() => {
  commands = [];
  phone = new Phone(() => {
    const notification = jest.requireActual('./rideNotification').createRideNotification(phone.storage.keyValue);
    notification.onCommand(async (...command: string[]) => void commands.push(command));
    return notification;
  });
  phone.open();
});

it('is one ongoing, muted notification that a lock screen may show in full', async () => {
  await show(RECORDING);
  await show(RECORDING);
  expect(phone.notifications.texts).toEqual([
    'Longboard',
    'Recording · 00:02:41',
    'Distance 0.87 km · Speed 23.4 km/h',
  ]);
  expect(phone.notifications.shown).toMatchObject([
    { request: { content: { sticky: true, autoDismiss: false, sound: false }, trigger: { channelId: 'ride' } } },
  ]);
  expect(phone.notifications.channels.get('ride')).toMatchObject({
    sound: null,
    enableVibrate: false,
    lockscreenVisibility: 1,
  });
});

it('shows no clock during the countdown', async () => {
  await show(COUNTING);
  expect(phone.notifications).toMatchObject({ texts: ['Longboard', 'Get ready'], buttons: ['Cancel'] });
});

it('changes its buttons with the phase and the language', async () => {
  await show(RECORDING);
  expect(phone.notifications.buttons).toEqual(['Pause', 'Stop']);
  await show(PAUSED);
  expect(phone.notifications.buttons).toEqual(['Resume', 'Stop']);
  await show({ ...PAUSED, labels: { pause: 'Pause', resume: 'Weiter', stop: 'Stopp', channel: 'Fahrt steuern' } });
  expect(phone.notifications.buttons).toEqual(['Weiter', 'Stopp']);
  expect(phone.notifications.channels.get('ride')?.name).toBe('Fahrt steuern');
});

it.each(['open', 'lock', 'kill'] as const)('acts once on a press after %s', async (before) => {
  await show(RECORDING);
  phone[before]();
  await press('Pause');
  expect(commands).toEqual([['pause', 'ride-1']]);
});

it('acts on every new press, also with a full disk', async () => {
  phone.storage.diskFull = true;
  phone.lock();
  for (const [content, label] of [
    [RECORDING, 'Pause'],
    [PAUSED, 'Resume'],
    [RECORDING, 'Pause'],
  ] as const) {
    await show(content);
    await press(label);
  }
  expect(commands.map(([command]) => command)).toEqual(['pause', 'resume', 'pause']);
});

it('ignores a handled press that comes again at a later launch', async () => {
  await show(RECORDING);
  phone.kill();
  const queued = await press('Pause');
  await show(PAUSED);
  await press('Resume');
  phone.kill();
  phone.open();
  phone.notifications.tellListeners(queued);
  await phone.pass(0);
  expect(commands.map(([command]) => command)).toEqual(['pause', 'resume']);
});

it('takes a tap on the notification itself for no command', async () => {
  await show(RECORDING);
  const notification = phone.notifications.shown[0]!;
  phone.notifications.tellListeners({ actionIdentifier: 'expo.modules.notifications.actions.DEFAULT', notification });
  await phone.pass(0);
  expect(commands).toEqual([]);
});

it.each(['open', 'lock'] as const)('does not linger when hidden while still being posted, after %s', async (before) => {
  phone[before]();
  await phone.loaded.show(RECORDING);
  const hidden = phone.loaded.hide();
  await phone.pass(100);
  phone.open();
  await phone.pass(1000);
  await hidden;
  expect(phone.notifications.shown).toEqual([]);
});

it('removes what a crashed process left behind', async () => {
  await show(RECORDING);
  phone.kill();
  await phone.open().hide();
  expect(phone.notifications.shown).toEqual([]);
});
