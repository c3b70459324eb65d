import { copyFileSync } from 'node:fs';
import { join } from 'node:path';

import { NO_FILTER } from '../src/lib/storage/historyFilter';
import preferences from './fixtures/1.0.0/preferences.json';
import { createNodeDatabase } from './nodeDatabase';
import { Rig } from './rig';
import { scratchFile } from './scratchFile';

describe('what release 1.0.0 stored', () => {
  let rig: Rig;

  beforeAll(async () => {
    const file = scratchFile();
    copyFileSync(join(__dirname, 'fixtures/1.0.0/rollspur.db'), file);
    rig = new Rig(createNodeDatabase(file));
    Object.entries(preferences).forEach(([key, value]) => rig.preferences.set(key, value));
    await rig.launch();
  });

  it('has its rides, with their links and times', async () => {
    expect(await rig.app.storage.rides.runsOf('original')).toMatchObject([
      {
        id: 'run',
        title: 'Way back',
        activity: 'inlineSkates',
        followedRideId: 'original',
        followDirection: 'backward',
        routeTimeMs: 23_000,
        isBest: true,
      },
      {
        id: 'original',
        title: 'Über die Brücke 🛹',
        notes: 'Seestraße\nis wet',
        favorite: true,
        startedAt: '2026-06-01T18:00:00+02:00',
        endedAt: '2026-06-01T18:01:16+02:00',
        movingMs: 46_000,
        distanceM: expect.closeTo(200, -1),
        maxSpeedMps: expect.closeTo(4.5),
        avgSpeedMps: expect.closeTo(4.3, 0),
        routeTimeMs: 41_000,
        bbox: [9.99, 53.55, 9.993, 53.55].map((degrees) => expect.closeTo(degrees, 3)),
      },
      { id: 'given-up', routeTimeMs: null, incompleteReason: 'missedFinish', routeCoverage: expect.closeTo(0.6, 1) },
    ]);
  });

  it('has their points, presses and lines, and finds them by search', async () => {
    const { journal, rides, history } = rig.app.storage;
    const events = await journal.events('original');
    expect(events.flatMap((event) => ('press' in event ? event.press : []))).toEqual([
      'start',
      'pause',
      'resume',
      'stop',
    ]);
    expect(events).toHaveLength(4 + 47);
    expect(await rides.lines('original')).toHaveLength(2);
    expect((await history.page({ ...NO_FILTER, search: 'BRÜCKE strasse' }, 0)).rides).toMatchObject([
      { id: 'original' },
    ]);
  });

  it('has its unfinished ride', () => {
    expect(rig.in('riding')).toMatchObject({
      plan: { activity: 'walk' },
      live: { status: 'paused', movingMs: 10_000, distanceM: expect.closeTo(50, 0) },
    });
  });

  it('has its settings and profile', () => {
    expect(rig.app.store.getState()).toMatchObject({
      settings: { countdownEnabled: false, routeVoiceEnabled: false, theme: 'dark', language: 'de', extrasAsked: true },
      profile: { displayName: 'Wheels', defaultActivity: 'scooter', lastActivity: 'walk' },
    });
  });
});
