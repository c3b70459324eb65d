import { isAndroid } from '../../test/native/os';
import { Phone } from '../../test/native/phone';
import type { PermissionsService } from '../services/permissions';

let phone: Phone<PermissionsService>;
let permissions: PermissionsService;

beforeEach(() => {
  phone = new Phone(() => jest.requireActual('./permissions').permissions);
  permissions = phone.open();
});

it.each([
  [{ status: 'undetermined' }, { foreground: 'unasked' }],
  [{ status: 'denied' }, { foreground: 'refused' }],
  [{ status: 'denied', canAskAgain: false }, { foreground: 'blocked' }],
  [{ precise: false }, { foreground: 'granted', precise: false }],
  [{ servicesOn: false }, { servicesOn: false, background: false }],
])('reads %j as %j', async (native, state) => {
  Object.assign(phone.location, native);
  expect(await permissions.read()).toMatchObject(state);
});

it('asks for location, background location and notifications', async () => {
  phone.location.status = 'undetermined';
  await permissions.requestForeground();
  await permissions.requestBackground();
  await permissions.requestNotifications('Ride controls');
  expect(await permissions.read()).toEqual({
    foreground: 'granted',
    precise: true,
    background: true,
    servicesOn: true,
  });
  expect(phone.notifications.asked).toBe(true);
});

it('opens the nearest settings page that the platform allows', async () => {
  await permissions.openSettings('app');
  await permissions.openSettings('locationServices');
  expect(phone.device.opened).toEqual([
    'app settings',
    isAndroid ? 'android.settings.LOCATION_SOURCE_SETTINGS' : 'app settings',
  ]);
});
