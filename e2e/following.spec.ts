import type { Rider } from './support/rider';
import { expect, test } from './support/test';

/** A route of 500 m takes 50 s from circle to circle, plus the time spent standing halfway. */
async function runRouteA(rider: Rider, title: string, standingSeconds = 0) {
  await rider.follow('A');
  await rider.rideOn(300);
  await rider.stand(standingSeconds);
  await rider.rideOn();
  await rider.stopAndSave(title);
}

test('a ride is recorded, and after a restart is raced with an approach and beaten', async ({
  rider,
  page,
  baseURL,
}) => {
  const requests: string[] = [];
  page.on('request', (request) => requests.push(`${request.method()} ${request.url().replace(baseURL!, '')}`));
  await rider.set({ paceKmh: 45 });
  await rider.record('A', 1000);
  await page.reload();
  await rider.follow('A', { approachM: 310, paceKmh: 72 });
  await expect(rider.text('Ride to the start')).toBeVisible();
  await rider.sees('To the start', '310 m');
  await rider.seesOnMap(/route-circles/);
  await rider.rideOn(800);
  await rider.sees('Route time', '0:25');
  await rider.sees('Ahead of best', '−0:14');
  await rider.sees('Remaining', '0.51 km');
  await expect(rider.text('Forward')).toBeVisible();
  await rider.rideOn();
  await rider.sees('New best · Forward', '0:50, 0:29 faster');
  await rider.holdToStop();
  await rider.sees('New best · Forward', '0:50, 0:29 faster');
  await rider.tap('Save ride');
  await expect(rider.rows.first()).toContainText('Best 0:50');
  expect((await rider.log('spoken')).slice(5)).toEqual(['Route clock started.', 'Finish. 50 seconds. New best!']);

  const beyondTheAppItself = requests.filter(
    (request) => !/^GET \/($|_expo\/|assets\/|favicon|map-worker)/.test(request),
  );
  expect(new Set(beyondTheAppItself)).toEqual(new Set(['GET /tiles/styles/positron']));
});

test('acceptance 7: backward follow with approach excluded', async ({ rider }) => {
  await rider.record('A', 500);
  await rider.follow('A', { direction: 'backward', approachM: 300, paceKmh: 45 });
  await rider.rideOn(500);
  await expect(rider.text('Backward')).toBeVisible();
  await rider.rideOn();
  await rider.stopAndSave('Way back');
  await rider.openRide('Way back');
  await rider.sees('Duration', '00:01:05');
  await rider.tap('A, 0:40, Followed route');
  await rider.sees('Duration', '00:00:50');
});

test('acceptance 8: off-route notice', async ({ rider, page }) => {
  const banner = page.getByRole('alert');
  await rider.record('A', 500);
  await rider.follow('A');
  await rider.rideOn(200);
  await rider.set({ strayM: 50 });
  // The first second takes the rider only 25 m aside.
  await rider.rideOn(30);
  await expect(banner).toBeHidden();
  await rider.rideOn(10);
  await expect(banner).toContainText('Off route · 50 m away');
  await rider.set({ strayM: 25 });
  await rider.rideOn(30);
  await expect(banner).toContainText('25 m away');
  await rider.set({ strayM: 15 });
  await rider.rideOn(10);
  await expect(banner).toBeHidden();
  expect((await rider.log('felt')).filter((pulse) => pulse === 'offRoute')).toHaveLength(1);
});

test('acceptance 9: best time', async ({ rider }) => {
  await rider.set({ paceKmh: 5 });
  await rider.record('A', 500);
  await rider.set({ paceKmh: 36 });
  await runRouteA(rider, 'Slower', 260);
  await runRouteA(rider, 'Faster', 240);
  await rider.openRide('A');
  await rider.openTab('Runs (3)');
  const runs = rider.button(/^Place/);
  await expect(runs).toHaveText([/^14:50.*Best/, /^25:10\+0:20/, /^3.*Original/]);

  await runs.first().click();
  await rider.tap('Delete', 'Delete ride');
  await expect(runs).toHaveText([/^15:10.*Best/, /^2.*Original/]);
});

test('acceptance 10: search and followed-route filter', async ({ rider }) => {
  await rider.record('A', 500);
  await runRouteA(rider, 'Repeat');
  await rider.record('Errand', 200);
  await rider.openRide('Errand');
  await rider.field('Notes').fill('harbor');
  await rider.tap('Back');
  await rider.openTab('History');
  await expect(rider.rows).toHaveCount(3);
  await rider.field('Search').fill('HARBOR');
  await expect(rider.rows).toHaveText([/Errand/]);
  await rider.tap('Followed route', 'A, 1 ride');
  await expect(rider.text('No rides match')).toBeVisible();
  await rider.tap('Clear the search');
  await expect(rider.rows).toHaveText([/Repeat/]);
});

test('acceptance 12: delete an original ride', async ({ rider, page }) => {
  await rider.record('A', 500);
  await runRouteA(rider, 'First');
  await runRouteA(rider, 'Second');
  await rider.openRide('A');
  await rider.tap('Delete');
  await expect(page.getByRole('alert')).toContainText('2 runs follow this route');
  await rider.tap('Delete ride');
  await expect(rider.rows).toHaveText([/Second/, /First/]);
  await rider.openRide('First');
  await expect(page.getByRole('tab', { name: 'Runs (1)' })).toBeVisible();
  await expect(rider.text('Followed route')).toBeHidden();
});

test('Just follow times the run, silently if asked to, and stores nothing', async ({ rider }) => {
  await rider.record('A', 500);
  await rider.toggleSetting('Route voice');
  await rider.openRide('A');
  await rider.tap('Follow this route');
  await rider.sees('Length', '0.50 km');
  await rider.tap('Activity, Longboard');
  await rider.choose('Bike');
  await rider.choose('Just follow');
  await rider.getCountedIn();
  expect((await rider.phone()).lockScreen?.title).toBe('Bike · A');
  await rider.rideOn();
  await rider.holdToStop();
  await expect(rider.figure('Route time · Forward')).toContainText('0:50');
  await rider.tap('Done');
  await expect(rider.rows).toHaveCount(1);
  expect((await rider.log('spoken')).at(-1)).toBe('one');
});

test('a run that is given up says why it is incomplete, and is not ranked', async ({ rider }) => {
  await rider.record('A', 500);
  await rider.follow('A');
  await rider.rideOn(390);
  await rider.holdToStop();
  await expect(rider.text('You did not reach the 20 m circle at the finish.')).toBeVisible();
  await rider.tap('Save ride', /^A, .*Incomplete/);
  await rider.openTab('Runs (2)');
  await expect(rider.button(/Forward/)).toHaveText([/^1.*Original/, /^–Incomplete.*6\d% of the route/]);
});
