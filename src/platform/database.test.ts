import { Phone } from '../../test/native/phone';
import type { DatabaseService } from '../services/database';

it('keeps rows across launches, on a connection of its own', async () => {
  const phone = new Phone<DatabaseService>(() => jest.requireActual('./database').database);
  const first = await phone.open().open();
  await first.exec('CREATE TABLE notes (text TEXT)');
  await first.run('INSERT INTO notes VALUES (?), (?)', ['Brücke', 'Hafen']);
  phone.kill();

  const second = await phone.open().open();
  expect(await second.all('SELECT text FROM notes WHERE text < ?', ['C'])).toEqual([{ text: 'Brücke' }]);
  expect(phone.storage.openedWith).toEqual([{ useNewConnection: true }, { useNewConnection: true }]);
});
