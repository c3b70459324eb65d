import { readFileSync } from 'node:fs';

import { addSeason } from '../../dev/samples/season';
import { createNodeDatabase } from '../../test/nodeDatabase';
import { Rig } from '../../test/rig';
import { scratchFile } from '../../test/scratchFile';
import { i18n } from '../i18n';
import { defaultActivityChosen, profileChanged } from './profile';
import { settingsChanged } from './settings';

it('takes the first language it knows from the system, until the rider chooses', async () => {
  const rig = new Rig();
  rig.languageCodes = ['fr', 'de', 'en'];
  await rig.launch();
  expect(i18n.language).toBe('de');
  rig.app.store.dispatch(settingsChanged({ language: 'en' }));
  await rig.wait(0);
  await rig.launch();
  expect(i18n.language).toBe('en');
});

it('remembers the last activity until the default is changed', async () => {
  const { store } = (await new Rig().launch()).app;
  store.dispatch(profileChanged({ lastActivity: 'scooter' }));
  store.dispatch(defaultActivityChosen('bike'));
  expect(store.getState().profile).toMatchObject({ defaultActivity: 'bike', lastActivity: null });
});

it('keeps the sound settings among stored ones that make no sense', async () => {
  const rig = new Rig();
  rig.preferences.set('persist:settings', JSON.stringify({ theme: '"sepia"', countdownEnabled: 'false' }));
  await rig.launch();
  expect(rig.app.store.getState().settings).toMatchObject({
    theme: 'system',
    countdownEnabled: false,
    routeVoiceEnabled: true,
  });
});

it('notes a setting that could not be written', async () => {
  const rig = await new Rig().launch();
  rig.app.services.keyValue.setItem = () => Promise.reject(new Error('disk full'));
  rig.app.store.dispatch(settingsChanged({ theme: 'dark' }));
  await rig.wait(0);
  expect(rig.app.store.getState().unsaved['persist:settings']).toBe(true);
});

it('leaves nothing after deleting all data, not even in free pages of the file', async () => {
  const file = scratchFile();
  const rig = await new Rig(createNodeDatabase(file)).launch();
  const fresh = rig.app.store.getState();
  const onDisk = () => readFileSync(file, 'latin1') + readFileSync(`${file}-wal`, 'latin1');
  await addSeason(rig.app.storage, rig.clock.now());
  rig.app.store.dispatch(profileChanged({ displayName: 'Rider' }));
  rig.app.store.dispatch(settingsChanged({ theme: 'dark', language: 'de' }));
  expect(onDisk().includes('cobbles')).toBe(true);

  await rig.app.deleteAllData(async () => expect(rig.tilesCached).toBe(true));
  expect(/cobbles|river/i.test(onDisk())).toBe(false);
  expect(['rides', 'points', 'presses', 'shapes'].map((table) => rig.count(table))).toEqual([0, 0, 0, 0]);
  expect(rig.database.sqlite.pragma('freelist_count', { simple: true })).toBe(0);
  expect([rig.preferences.size, rig.tilesCached]).toEqual([0, false]);
  expect(rig.app.store.getState()).toMatchObject({ settings: fresh.settings, profile: fresh.profile });
});
