import { createNodeDatabase } from '../../../test/nodeDatabase';
import { createDatabase } from './database';

const FIRST = 'CREATE TABLE laps (n); INSERT INTO laps VALUES (1)';

const laps = (...setup: Parameters<typeof createDatabase>) =>
  createDatabase(...setup).withSql((sql) => sql.all('SELECT n FROM laps', []));

it('runs each migration once', async () => {
  const file = createNodeDatabase();
  await laps(file, [FIRST]);
  expect(await laps(file, [FIRST, 'INSERT INTO laps VALUES (2)'])).toEqual([{ n: 1 }, { n: 2 }]);
});

it('leaves the older format whole when a migration fails halfway', async () => {
  const file = createNodeDatabase();
  await expect(laps(file, [FIRST, 'DELETE FROM laps; SELECT missing FROM laps'])).rejects.toMatchObject({
    code: 'SQLITE_ERROR',
  });
  expect(await laps(file, [FIRST])).toEqual([{ n: 1 }]);
});

it('keeps a write out of a failing transaction that overlaps it', async () => {
  const file = createNodeDatabase();
  const { transact, withSql } = createDatabase(file, [FIRST]);
  await Promise.allSettled([
    transact(async (sql) => {
      await sql.run('DELETE FROM laps', []);
      throw new Error('disk full');
    }),
    withSql((sql) => sql.run('INSERT INTO laps VALUES (?)', [2])),
  ]);
  expect(await laps(file, [FIRST])).toEqual([{ n: 1 }, { n: 2 }]);
});
