import { expect, test } from './support/test';

for (const locale of ['en', 'de']) {
  test.describe(locale, () => {
    test.use({ locale, controls: { course: 'loop' } });

    test('a loop is raced three times, with a wrong turn and a restart on the way', async ({ rider }) => {
      const { t } = rider;
      await rider.record('Loop', 1600);

      await rider.follow('Loop', { paceKmh: 45 });
      await rider.rideOn(400);
      await rider.set({ strayM: 50 });
      await rider.rideOn(50);
      await rider.set({ strayM: 0 });
      await rider.rideOn();
      expect(await rider.log('spoken')).toContain(t('voice.offRoute'));
      await rider.stopAndSave('Wrong turn');

      await rider.follow('Wrong turn', { paceKmh: 60 });
      await rider.rideOn(600);
      await rider.relaunch();
      await rider.tap(t('recovery.resume'));
      await rider.rideOn();
      await rider.stopAndSave('Restart');

      await rider.follow('Restart', { paceKmh: 54, direction: 'backward' });
      await rider.rideOn();
      await rider.stopAndSave('Other way');

      await rider.openRide('Other way');
      await rider.openTab(t('detail.runs', { runs: 4 }));
      await expect(rider.button(/^Pla(ce|tz) /)).toContainText([
        t('runs.best'),
        t('runs.bestOf.backward'),
        t('directions.forward'),
        t('runs.original'),
      ]);
    });
  });
}
