import { isAndroid } from '../../test/native/os';
import { Phone } from '../../test/native/phone';
import type { SystemService } from '../services/system';

let phone: Phone<SystemService>;

beforeEach(() => {
  phone = new Phone(() => jest.requireActual('./system').system);
});

it('lists the known language codes in order', () => {
  phone.device.languageCodes = ['fr', null, 'de'];
  expect(phone.open().languageCodes()).toEqual(['fr', 'de']);
});

it('makes UUIDs', () => {
  expect(phone.open().newId()).toMatch(/^[\da-f-]{36}$/);
});

it('reports each return to the foreground until unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = phone.open().onForeground(listener);
  phone.lock();
  phone.open();
  unsubscribe();
  phone.open();
  expect(listener).toHaveBeenCalledTimes(1);
});

it('hands a destination to the navigation app in plain decimals', async () => {
  await phone.open().navigateTo({ lat: -33.5, lon: 1e-7 });
  const place = '-33.500000,0.000000';
  expect(phone.device.opened).toEqual([
    isAndroid ? `geo:${place}?q=${place}` : `https://maps.apple.com/?daddr=${place}`,
  ]);
});
