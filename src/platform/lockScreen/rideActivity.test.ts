import { COUNTING, PAUSED, RECORDING } from '../../../test/native/lockScreenContent';
import { Phone } from '../../../test/native/phone';
import { nodesOf } from '../../../test/native/widgetRuntime';
import type { LockScreenService } from '../../services/lockScreen';

const onCommand = jest.fn();
let phone: Phone<LockScreenService>;
let activity: LockScreenService;

function tickingClocks() {
  const nodes = nodesOf(phone.liveActivities.rendered[0]?.banner);
  return nodes.map(({ props }) => props).filter((props) => props.timerInterval ?? props.date);
}

beforeEach(() => {
  phone = new Phone(() => {
    const created = jest.requireActual('./rideActivity').createRideActivity();
    created.onCommand(onCommand.mockClear());
    return created;
  });
  activity = phone.open();
});

it('shows the figures, a clock that ticks by itself, and a way into the app', async () => {
  await activity.show(RECORDING);
  expect(phone.liveActivities).toMatchObject({
    texts: ['Longboard', 'Recording', '0.87 km', 'Distance', '23.4 km/h', 'Speed'],
    buttons: ['Pause', 'Stop'],
    shown: [{ url: 'rollspur://ride/live' }],
  });
  expect(tickingClocks()).toMatchObject([{ timerInterval: { lower: Date.now() - 161_000 }, countsDown: false }]);
});

it('counts down to the deadline', async () => {
  await activity.show(COUNTING);
  expect(tickingClocks()).toMatchObject([{ date: Date.now() + 8000, dateStyle: 'timer' }]);
  expect(phone.liveActivities.buttons).toEqual(['Cancel']);
});

it('holds the clock through a pause of any length', async () => {
  await activity.show(RECORDING);
  await activity.show(PAUSED);
  await phone.pass(3_600_000);
  expect(tickingClocks()).toEqual([]);
  expect(phone.liveActivities.texts).toEqual(expect.arrayContaining(['Paused', '00:02:41']));
  expect(phone.liveActivities.buttons).toEqual(['Resume', 'Stop']);
});

it('stops claiming to record once the app has died', async () => {
  await activity.show(RECORDING);
  phone.kill();
  await phone.pass(60_000);
  expect(tickingClocks()).toEqual([]);
  expect(phone.liveActivities.texts).not.toContain('Recording');
});

it.each([COUNTING, RECORDING, PAUSED])(
  'fills the Dynamic Island with views that the extension knows: $phase',
  async (content) => {
    await activity.show(content);
    const sections = phone.liveActivities.rendered[0]!;
    expect(Object.keys(sections)).toEqual(
      expect.arrayContaining(['minimal', 'compactLeading', 'compactTrailing', 'expandedBottom']),
    );
    const types = Object.values(sections)
      .flatMap(nodesOf)
      .map(({ type }) => type);
    expect(new Set(types)).toEqual(
      new Set(['VStackView', 'HStackView', 'SpacerView', 'TextView', 'ImageView', 'Button']),
    );
  },
);

it('fits the size limit with the longest of titles', async () => {
  await activity.show({ ...RECORDING, title: '👨‍👩‍👧‍👦'.repeat(200) });
  expect(phone.liveActivities.shown).toHaveLength(1);
});

it('is taken over by a new process, buttons included', async () => {
  await activity.show(RECORDING);
  phone.kill();
  phone.wakeApp();
  phone.liveActivities.press('Pause');
  expect(onCommand.mock.calls).toEqual([['pause', 'ride-1']]);
  await phone.loaded.show(PAUSED);
  expect(phone.liveActivities.buttons).toEqual(['Resume', 'Stop']);
  await phone.loaded.hide();
  expect(phone.liveActivities.shown).toEqual([]);
});

it('does without while iOS refuses, and starts as soon as it may', async () => {
  phone.liveActivities.enabled = false;
  await activity.show(RECORDING);
  phone.liveActivities.enabled = true;
  phone.lock();
  await activity.show(RECORDING);
  expect(phone.liveActivities.shown).toEqual([]);
  await phone.open().show(RECORDING);
  expect(phone.liveActivities.shown).toHaveLength(1);
});

it('sounds an alert on a locked phone only, and takes it away with the ride', async () => {
  const notice = { title: 'Off route', body: 'Head back to the line' };
  await activity.alert(notice);
  await phone.pass(100);
  expect(phone.notifications.shown).toEqual([]);
  phone.lock();
  await activity.alert(notice);
  await phone.pass(100);
  expect(phone.notifications.shown).toMatchObject([{ request: { content: { ...notice, sound: true } } }]);
  await activity.hide();
  expect(phone.notifications.shown).toEqual([]);
});
