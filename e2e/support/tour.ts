import { expect } from '@playwright/test';

import type { Rider } from './rider';

type Stop = (name: string) => Promise<void>;
type Leg = (rider: Rider, stop: Stop) => Promise<void>;

async function visit(rider: Rider, path: string, landmark: string) {
  await rider.page.goto(path);
  await expect(rider.text(landmark).first()).toBeVisible();
}

const firstRide: Leg = async (rider, stop) => {
  const { t, page } = rider;
  await rider.set({ permission: 'unasked', answer: 'whileUsing', accuracyM: 0 });
  await visit(rider, '/history', t('home.empty'));
  await stop('history-empty');
  await rider.openTab(t('tabs.home'));
  await stop('home-empty');
  await rider.tap(t('home.start'));
  await stop('activity');
  await rider.tap(t('start.start'));
  for (const permission of ['refused', 'blocked', 'approximate', 'servicesOff', 'unasked'] as const) {
    await rider.set({ permission });
    await expect(rider.text(t(`permissions.${permission}.title`))).toBeVisible();
    await stop(`permission-${permission}`);
  }
  await rider.tap(t('common.continue'));
  await expect(page.getByRole('timer')).toBeVisible();
  await stop('countdown-warning');
  await rider.set({ permission: 'always' });
  await rider.stand(2);
  await stop('countdown-searching');
  await rider.stand(9);
  await expect(rider.button(t('ride.pause'))).toBeVisible();
  await stop('recording-no-gps');
  await rider.holdToStop();
  await stop('summary-no-points');
  await rider.tap(t('summary.save'));
  await stop('summary-very-short');
  await rider.tap(t('summary.veryShort.action'));
  await rider.press(rider.rows);
  await stop('detail-no-points');
};

const recording: Leg = async (rider, stop) => {
  const { t, page } = rider;
  await rider.tap(t('home.start'));
  await rider.pressStart();
  await rider.stand(7);
  await stop('countdown-ready');
  await rider.stand(3);
  await rider.rideOn(560);
  await expect(rider.button(t('ride.pause'))).toBeVisible();
  await stop('recording');
  await rider.lock();
  await stop('lock-screen');
  await rider.tap('Unlock');
  await rider.set({ storage: 'full' });
  await rider.tap(t('ride.pause'));
  await stop('paused-storage-full');
  await rider.set({ storage: 'fine', permission: 'servicesOff' });
  await rider.stand(7);
  await stop('paused-location-off');
  await rider.set({ permission: 'always' });
  await page.reload();
  await expect(rider.text(t('recovery.title'))).toBeVisible();
  await stop('recovery');
  await rider.tap(t('recovery.finish'));
  await stop('summary');
  await rider.tap(t('summary.discardShort'));
  await stop('summary-discard');
};

const racing: Leg = async (rider, stop) => {
  const { t } = rider;
  await rider.addRides('season');
  await rider.set({ approachM: 160, paceKmh: 24 });
  await rider.openRide('River run');
  await rider.tap(t('detail.follow'));
  await stop('follow-setup');
  await rider.getCountedIn();
  await rider.rideOn(40);
  await stop('follow-approaching');
  await rider.rideOn(520);
  await stop('follow-timed');
  await rider.set({ strayM: 50 });
  await rider.rideOn(40);
  await stop('follow-off-route');
  await rider.set({ strayM: 0 });
  await rider.rideOn();
  await stop('follow-finished');
  await rider.holdToStop();
  await stop('summary-best');
  await rider.tap(t('summary.save'));

  await rider.set({ strayM: 50, approachM: 0, direction: 'backward' });
  await rider.openRide('River run');
  await rider.tap(t('detail.follow'));
  await rider.choose(t('follow.justFollow'));
  await rider.getCountedIn();
  await rider.rideOn(200);
  await rider.set({ strayM: 0 });
  await rider.rideOn(250);
  await stop('follow-untimed');
  await rider.holdToStop();
  await stop('summary-incomplete');
};

const library: Leg = async (rider, stop) => {
  const { t } = rider;
  await rider.addRides('season');
  await expect(rider.rows).toHaveCount(3);
  await stop('home');
  await rider.openTab(t('tabs.history'));
  await stop('history');
  await rider.tap(t('history.facets.activity'));
  await stop('history-choice');
  await rider.tap(/^Longboard, \d/);
  await rider.field(t('history.search')).fill('tunnel');
  await expect(rider.text(t('history.noMatch'))).toBeVisible();
  await stop('history-no-match');
  await visit(rider, '/ride/river', t('detail.overview'));
  await stop('detail');
  await rider.openTab(t('detail.runs', { runs: 4 }));
  await stop('runs');
  await rider.tap(t('detail.rename'));
  await stop('rename');
  await rider.tap(t('common.cancel'), t('detail.delete'));
  await stop('delete-original');
  await rider.tap(t('common.cancel'), new RegExp(`^${t('runs.incomplete')}`));
  await rider.set({ navigationApp: false });
  await expect(rider.figure(t('figures.ridden'))).toBeVisible();
  await rider.tap(t('detail.navigate'));
  await stop('detail-incomplete-run');
};

const settingsAndFaults: Leg = async (rider, stop) => {
  const { t } = rider;
  await rider.openTab(t('tabs.settings'));
  await stop('settings');
  await rider.tap(new RegExp(`^${t('settings.displayName')}`));
  await stop('settings-name');
  await rider.tap(t('common.cancel'), new RegExp(`^${t('settings.defaultActivity')}`));
  await stop('settings-activity');
  await rider.choose(t('activities.mountainboard'));
  await rider.set({ permission: 'whileUsing' });
  await rider.text(t('settings.mapCredits')).scrollIntoViewIfNeeded();
  await stop('settings-foot');
  await rider.tap(new RegExp(`^${t('settings.deleteAll.label')}`));
  await stop('delete-all');
  await rider.tap(t('common.cancel'));
  await rider.set({ storage: 'stalled' });
  await rider.openTab(t('tabs.history'));
  await stop('history-loading');
  await rider.set({ storage: 'unreadable' });
  await expect(rider.text(t('common.loadFailed'))).toBeVisible();
  await stop('history-failed');
  for (const storage of ['unreadable', 'newer'] as const) {
    await rider.set({ storage });
    await visit(rider, '/', t(`storage.${storage}.title`));
    await stop(`storage-${storage}`);
  }
  await rider.set({ storage: 'fine' });
  await visit(rider, '/ride/deleted', t('missing.ride.title'));
  await stop('missing-ride');
  await visit(rider, '/no/such/page', t('missing.page.title'));
  await stop('missing-page');
};

/** Together these pass every screen, sheet and state, and call `stop` at each. */
export const TOUR = { firstRide, recording, racing, library, settingsAndFaults };

export const TOUR_CONTROLS = { course: 'river', natural: true, paceKmh: 22 } as const;
