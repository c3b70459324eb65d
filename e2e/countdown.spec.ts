import { expect, test } from './support/test';

test.describe('in real time', () => {
  test.use({ controls: { timeLapse: 1, natural: true, course: 'river' } });

  test('a newcomer who only presses Start is counted in and rolls', async ({ rider, page }) => {
    await rider.tap('Start ride');
    await rider.pressStart();
    const drainingArc = page.locator('[role=timer] path[stroke-dashoffset]');
    const offsets = new Set<string | null>();
    await expect
      .poll(async () => offsets.add(await drainingArc.getAttribute('stroke-dashoffset')).size, { intervals: [50] })
      .toBeGreaterThan(3);
    await expect(rider.figure('Distance')).toHaveAccessibleName(/0\.0[2-9] km/);
    await rider.seesOnMap(/trail/);
  });
});

test('acceptance 2: countdown and GPS badge', async ({ rider, page }) => {
  await rider.set({ accuracyM: 50 });
  await rider.tap('Start ride');
  await rider.pressStart();
  const words = ['five', 'four', 'three', 'two', 'one'];
  for (let number = 10; number > 0; number--) {
    await expect(page.getByRole('timer')).toHaveText(String(number));
    await expect(rider.text('GPS Searching')).toBeVisible();
    expect(await rider.log('spoken')).toEqual(words.slice(0, Math.max(0, 6 - number)));
    await rider.stand(1);
  }
  await expect(rider.text('Recording')).toBeVisible();
  await expect(rider.text('GPS Searching')).toBeVisible();
  expect(await rider.log('felt')).toEqual(['count', 'count', 'count', 'count', 'count', 'go']);
  await rider.set({ accuracyM: 6 });
  await rider.stand(1);
  await expect(rider.text('GPS Searching')).toBeHidden();
});

test('acceptance 3: countdown off', async ({ rider }) => {
  await rider.toggleSetting('Countdown');
  await rider.tap('Start ride', 'Start');
  await expect(rider.text('Recording')).toBeVisible();
  expect(await rider.log('spoken')).toEqual([]);
});

test('acceptance 11: language and theme switch', async ({ rider, page }) => {
  await rider.openTab('Settings');
  await expect(rider.text('Theme')).toHaveCSS('color', 'rgb(20, 23, 21)');
  await rider.choose('Deutsch');
  await rider.choose('Dunkel');
  await expect(page.getByRole('heading', { name: 'Einstellungen' })).toHaveCSS('color', 'rgb(247, 246, 241)');
  rider.language = 'de';
  await rider.openTab('Start');
  await rider.sees('Diese Woche', '0,0 km');
  await rider.startRide();
  expect(await rider.log('spoken')).toEqual(['fünf', 'vier', 'drei', 'zwei', 'eins']);
});

test('Cancel returns to Home, and the chosen activity is remembered', async ({ rider, page }) => {
  await rider.tap('Start ride');
  await expect(page.getByRole('radio')).toHaveCount(10);
  await rider.choose('Scooter');
  await rider.pressStart();
  await rider.stand(6);
  await expect(rider.text('GPS Ready · ±6 m')).toBeVisible();
  await rider.tap('Cancel');
  await expect(rider.button('Start ride')).toBeVisible();
  expect(await rider.phone()).toMatchObject({ locating: false, lockScreen: null });
  await page.reload();
  await rider.tap('Start ride');
  await expect(page.getByRole('radio', { name: 'Scooter' })).toBeChecked();
});

test('the second tap of a double tap on Start does not land on Cancel', async ({ rider }) => {
  await rider.tap('Start ride');
  await rider.button('Start').evaluate(async (start: HTMLElement) => {
    start.click();
    let cancel: HTMLElement | null;
    while (!(cancel = document.querySelector('[aria-label=Cancel]')))
      await new Promise((resolve) => setTimeout(resolve));
    cancel.click();
  });
  await rider.stand(10);
  await expect(rider.text('Recording')).toBeVisible();
});

test('Reduce Motion stills the ring', async ({ rider, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.reload();
  await rider.tap('Start ride');
  await rider.pressStart();
  await expect(page.locator('[role=timer] path')).toHaveCount(10);
  await expect(page.locator('[role=timer] path[stroke-dashoffset]')).toHaveCount(0);
});
