import type { Route } from '@playwright/test';

import { expect, test } from './support/test';

test('acceptance 4: pause excludes distance and time', async ({ rider }) => {
  await rider.startRide();
  await rider.rideOn(400);
  await rider.tap('Pause');
  await rider.rideOn(200);
  await rider.sees('Duration', '00:00:40');
  await rider.tap('Resume');
  await rider.stand(1);
  await rider.rideOn(400);
  await rider.sees('Distance', '0.80 km');
  await rider.sees('Duration', '00:01:21');
  await rider.sees('Speed', '36.0 km/h');
});

test('acceptance 5: screen-off recording', async ({ rider, page }) => {
  const lockScreen = page.getByRole('region', { name: 'Lock screen' });
  const press = (name: string) => lockScreen.getByRole('button', { name }).click();
  await rider.startRide();
  await rider.lock();
  await rider.rideOn(1200);
  await expect(lockScreen).toContainText('Recording00:02:00Distance1.20 km');
  await press('Pause');
  await rider.rideOn(100);
  await expect(lockScreen).toContainText('Paused00:02:00Distance1.20 km');
  for (const name of ['Resume', 'Stop', 'Unlock']) await press(name);
  await expect(rider.text('Ride summary')).toBeVisible();
  expect(await rider.phone()).toMatchObject({ locating: false, lockScreen: null });
  await rider.tap('Continue ride');
  await rider.rideOn(110);
  await rider.sees('Distance', '1.30 km');
});

test('acceptance 6: offline recording', async ({ rider, page, context }) => {
  await context.route('**/tiles/**', (route) => route.abort('internetdisconnected'));
  await rider.startRide();
  await page.evaluate(() => dispatchEvent(new Event('offline')));
  await rider.rideOn(500);
  await rider.seesOnMap(/trail/);
  await expect(page.getByRole('alert')).toHaveCount(0);
  await rider.stopAndSave();
  await page.reload();
  await rider.sees('This year', '0.5 km');
  await rider.tap(/^Longboard, \d+ \w+ 20\d\d,/);
  await rider.sees('Distance', '0.50 km');
  await rider.sees('Duration', '00:00:50');
  await rider.sees('Average', '36.0 km/h');
  await rider.sees('Top speed', '36.0 km/h');
});

const BAD_TILE_HOSTS = {
  'never answers': () => undefined,
  refuses: (route: Route) => route.fulfill({ status: 403, body: 'Forbidden' }),
  'has a style but no tiles': (route: Route) =>
    route.request().url().includes('styles')
      ? route.fulfill({
          json: {
            version: 8,
            sources: { planet: { type: 'vector', url: '/tiles/planet' } },
            layers: [{ id: 'water', type: 'fill', source: 'planet', 'source-layer': 'water' }],
          },
        })
      : route.abort(),
};

for (const [fault, answer] of Object.entries(BAD_TILE_HOSTS)) {
  test(`the trail draws, and nothing complains, when the tile host ${fault}`, async ({ rider, page, context }) => {
    await context.route('**/tiles/**', answer);
    await rider.startRide();
    await rider.rideOn(100);
    await rider.seesOnMap(/trail/);
    await expect(page.getByRole('alert')).toHaveCount(0);
  });
}

test('a tap does not stop a ride, and a very short one asks before it is saved or discarded', async ({ rider }) => {
  await rider.startRide();
  await rider.tap('Hold to stop');
  await rider.rideOn(40);
  await rider.holdToStop();
  await rider.tap('Save ride');
  await expect(rider.text('Very short ride, save anyway?')).toBeVisible();
  await rider.tap('Cancel', 'Discard', 'Cancel');
  await rider.sees('Distance', '0.04 km');
  await rider.tap('Discard', 'Discard ride');
  await expect(rider.text('No rides yet, start your first ride.')).toBeVisible();
});

test('the camera lets go when the rider pans, until they recenter', async ({ rider, page }) => {
  await rider.startRide();
  await rider.rideOn(50);
  await rider.seesOnMap(/published-land/);
  await page.mouse.move(100, 400);
  await page.mouse.down();
  await page.mouse.move(200, 500, { steps: 5 });
  await rider.button('Recenter the map').waitFor();
  await page.mouse.up();
  await rider.tap('Recenter the map');
  await expect(rider.button('Recenter the map')).toBeHidden();
});

test('neither a restart nor a link loses or hides a ride', async ({ rider }) => {
  await rider.startRide();
  await rider.rideOn(300);
  await rider.relaunch('/settings');
  await expect(rider.text('Resume or finish?')).toBeVisible();
  await rider.sees('Distance', '0.30 km');
  await rider.tap('Resume ride');
  await rider.rideOn(210);
  await rider.relaunch('/no/such/page');
  await rider.tap('Finish ride');
  await expect(rider.text('Ride summary')).toBeVisible();
  await rider.relaunch('/');
  await rider.tap('Save ride');
  await rider.sees('This year', '0.5 km');
});

test('a full disk is shown, and costs neither the ride nor its title', async ({ rider, page }) => {
  await rider.startRide();
  await rider.set({ storage: 'full' });
  await rider.rideOn(300);
  await expect(page.getByRole('alert')).toContainText('Can’t write to storage');
  await rider.holdToStop();
  await rider.field('Title').fill('Kept');
  await rider.tap('Save ride');
  await expect(page.getByRole('alert')).toContainText('could not be saved');
  await rider.set({ storage: 'fine' });
  await rider.tap('Save ride');
  await expect(rider.rows).toHaveAccessibleName(/^Kept, .* 0\.30 km in 30 seconds/);
});
