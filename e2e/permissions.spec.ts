import { expect, test } from './support/test';

test.use({ controls: { permission: 'unasked' } });

test('the first ride explains, then asks for location, background and notifications, once', async ({ rider, page }) => {
  await rider.tap('Start ride', 'Start');
  await expect(rider.text('Before your first ride')).toBeVisible();
  expect(await rider.log('asked')).toEqual([]);
  await rider.tap('Continue');
  await expect(page.getByRole('timer')).toHaveText('10');
  await rider.tap('Cancel');
  await rider.startRide();
  expect(await rider.log('asked')).toEqual(['location', 'background location', 'notifications']);
});

test('missing background permission warns and never blocks', async ({ rider, page }) => {
  await rider.set({ answer: 'whileUsing' });
  await rider.tap('Start ride', 'Start', 'Continue');
  await expect(page.getByRole('timer')).toBeVisible();
  await expect(rider.button(/recording may stop when the screen locks/)).toBeVisible();
  await rider.stand(10);
  await expect(rider.text('Recording')).toBeVisible();
});

test('each obstacle has its note and its way to settings, and goes once it is mended', async ({ rider }) => {
  await rider.set({ answer: 'refused' });
  await rider.tap('Start ride', 'Start', 'Continue');
  await expect(rider.text('Rollspur needs your location')).toBeVisible();
  await rider.tap('Allow location');
  await expect(rider.text('Location is not allowed')).toBeVisible();
  await rider.tap('Open system settings');
  await rider.set({ permission: 'approximate' });
  await expect(rider.text('Turn on precise location')).toBeVisible();
  await rider.set({ permission: 'servicesOff' });
  await expect(rider.text('Location is switched off')).toBeVisible();
  await rider.tap('Open system settings');
  expect(await rider.log('opened')).toEqual(['app settings', 'location settings']);
  expect((await rider.phone()).locating).toBe(false);
  await rider.set({ permission: 'always' });
  await rider.getCountedIn();
});

test('Settings shows the permission as it changes', async ({ rider }) => {
  await rider.openTab('Settings');
  await expect(rider.text('Not asked yet')).toBeVisible();
  await rider.set({ permission: 'always' });
  await expect(rider.text('Always allowed')).toBeVisible();
});
