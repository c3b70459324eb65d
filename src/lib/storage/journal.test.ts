import { line, playRide, simulateRide } from '../../../dev/rides';
import { createNodeDatabase } from '../../../test/nodeDatabase';
import { createStorage } from '.';

const RIDE = { id: 'ride', activity: 'scooter', followedRideId: null } as const;

it('gives back a batch beyond the variable limit exactly, however often it was appended', async () => {
  const { journal } = createStorage(createNodeDatabase());
  const { stored } = playRide(simulateRide().ride(line(100)).pause().stand(5).resume().ride(line(25_000)).stop());
  for (let attempt = 0; attempt < 2; attempt++) {
    await journal.begin(RIDE, stored[0].ts);
    await journal.append('ride', 1, stored.slice(1));
  }
  expect(stored.length * 7).toBeGreaterThan(32_766);
  expect(await journal.events('ride')).toEqual(stored);
});

it('refuses a second unfinished ride', async () => {
  const { journal } = createStorage(createNodeDatabase());
  await journal.begin(RIDE, 1);
  await expect(journal.begin({ ...RIDE, id: 'second' }, 2)).rejects.toMatchObject({ code: 'SQLITE_CONSTRAINT_UNIQUE' });
  expect(await journal.unfinished()).toEqual(RIDE);
});
