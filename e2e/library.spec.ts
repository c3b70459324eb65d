import { expect, test } from './support/test';

test('acceptance 1: empty install', async ({ rider }) => {
  for (const period of ['Today', 'This week', 'This year']) await rider.sees(period, '0.0 km');
  await expect(rider.text('No rides yet, start your first ride.')).toBeVisible();
});

test('Home turns over at midnight on New Year’s Eve', async ({ rider, page }) => {
  await page.clock.setSystemTime('2098-12-31T23:58:00+01:00');
  await page.reload();
  await rider.record('Last of the year', 500);
  await rider.sees('Today', '0.5 km');
  await rider.stand(90);
  await rider.sees('Today', '0.0 km');
  await rider.sees('This year', '0.0 km');
  await rider.sees('This week', '0.5 km');
  await expect(rider.rows).toContainText('Yesterday, 23:58');
});

test('a ride of one point has a map and a way to its start, but nothing to follow', async ({ rider, page }) => {
  await rider.startRide();
  await rider.holdToStop();
  await rider.tap('Save ride', 'Save anyway', /^Longboard/);
  await expect(page.getByRole('img', { name: 'Map of the ride' })).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('Too short to follow');
  await rider.tap('Navigate to start');
  expect(await rider.log('opened')).toEqual(['navigation to 47.2550, 11.3900']);
  await rider.set({ navigationApp: false });
  await rider.tap('Navigate to start');
  await expect(rider.text(/^No navigation app/)).toBeVisible();
});

test.describe('with sample rides', () => {
  test.beforeEach(({ rider }) => rider.addRides('season'));

  test('chips combine, and Reset clears them', async ({ rider, page }) => {
    await rider.tap('See all');
    await page.getByRole('checkbox', { name: 'Favorites' }).click();
    await expect(rider.rows).toHaveCount(2);
    await rider.tap('Activity');
    await expect(rider.button(/, 1 ride$/)).toHaveCount(2);
    await rider.tap('Inline skates, 1 ride');
    await expect(rider.rows).toHaveText([/Park loop/]);
    await rider.field('Search').pressSequentially(' river ');
    await rider.tap('Reset');
    await expect(rider.button(/^Switchbacks/)).toBeVisible();
    await expect(rider.field('Search')).toBeEmpty();
  });

  test('History keeps its place, and shows the changes, after a visit to a ride', async ({ rider, page }) => {
    await rider.openTab('History');
    await rider.rows.first().hover();
    await page.mouse.wheel(0, 5000);
    await expect(rider.button(/^First time on quads/)).toBeInViewport();
    await rider.openRide('First time on quads');
    await rider.tap('Add to favorites', 'Rename');
    await rider.field('Title').fill(`  Quads'); DROP TABLE rides;--  `);
    await rider.tap('Save', 'Back');
    await expect(rider.button(/^Quads'\); DROP TABLE rides;--, .*Favorite$/)).toBeInViewport();
  });

  test('notes survive a restart in mid-sentence, and limits hold without splitting an emoji', async ({
    rider,
    page,
  }) => {
    await rider.openRide('Park loop');
    await rider.field('Notes').fill('x'.repeat(1999) + '🛹🛹');
    await expect(rider.text('2000 / 2000')).toBeVisible();
    await rider.relaunch();
    await expect(rider.field('Notes')).toHaveValue('x'.repeat(1999) + '🛹');
    await rider.tap('Rename');
    await rider.field('Title').fill('x'.repeat(79) + '👍🏽');
    await expect(rider.field('Title')).toHaveValue('x'.repeat(79));
    await rider.field('Title').fill('   ');
    await rider.tap('Save');
    await expect(page.getByRole('heading', { name: /^Inline skates, \d+ \w+ 20\d\d$/ })).toBeVisible();
  });

  test('a ride reached twice through its runs is in the stack once', async ({ rider, page }) => {
    await page.goto('/ride/river');
    await rider.field('Notes').fill('first');
    await rider.openTab('Runs (4)');
    await rider.tap(/^Place 1/, /Followed route$/);
    await rider.openTab('Overview');
    await expect(rider.field('Notes')).toHaveValue('first');
    await rider.tap('Back', 'Back');
    await expect(rider.button('Start ride')).toBeVisible();
  });

  test('Delete all data needs the word, and leaves a fresh install', async ({ rider, page }) => {
    await rider.openTab('Settings');
    await rider.tap(/^Display name/);
    await rider.field('Display name').fill('  Wheels  ');
    await rider.tap('Save');
    await rider.openTab('Home');
    await expect(rider.text('Hi, Wheels')).toBeVisible();
    await rider.openTab('Settings');
    await rider.tap(/^Delete all data/);
    await rider.field('Type DELETE to confirm').fill('DELET');
    await expect(rider.button('Delete everything')).toBeDisabled();
    await rider.field('Type DELETE to confirm').fill('DELETE ');
    await rider.tap('Delete everything');
    await expect(rider.text('No rides yet, start your first ride.')).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Rollspur' })).toBeVisible();
    expect(await page.evaluate(() => Object.keys(localStorage).filter((key) => !key.startsWith('simulator.')))).toEqual(
      [],
    );
    await page.goto('/ride/river');
    await expect(rider.text('This ride is gone')).toBeVisible();
    await rider.tap('Go to Home');
    await rider.sees('This year', '0.0 km');
  });
});

test('a wide window shows a phone beside the simulator, which a narrow one folds away', async ({ rider, page }) => {
  const panel = page.getByRole('region', { name: 'Simulator' });
  await expect(panel).toBeHidden();
  await page.setViewportSize({ width: 1280, height: 900 });
  await panel.getByRole('button', { name: 'Load sample rides' }).click();
  await expect(rider.rows).toHaveCount(3);
  expect(await page.locator('#root').boundingBox()).toMatchObject({ width: 390, height: 844 });
});
