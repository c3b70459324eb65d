import { de as german } from '../../i18n/de';
import { en as english } from '../../i18n/en';
import { longDuration, shortDuration, shownGapMs, signedDuration } from './durations';
import { wordingIn } from './wording';

const [en, de] = [wordingIn('en'), wordingIn('de')];

it('writes durations as riders read them', () => {
  expect([0, 59_999, 290_000, 600_000, 3_605_000, 36_000_000].map(shortDuration)).toEqual([
    '0:00',
    '0:59',
    '4:50',
    '10:00',
    '1:00:05',
    '10:00:00',
  ]);
  expect(longDuration(100 * 3_600_000 + 61_000)).toBe('100:01:01');
  expect([-12_000, 400, shownGapMs(310_100, 290_900)].map(signedDuration)).toEqual(['−0:12', '±0:00', '+0:20']);
});

it('uses each language’s own numbers', () => {
  expect([en.km(1_234_567), de.km(1_234_567), de.kmh(6.5), en.percent(0.899)]).toEqual([
    '1,234.57',
    '1.234,57',
    '23,4',
    '89%',
  ]);
  expect([de.range(999.4), de.range(999.6)]).toEqual([
    { value: '999', unit: 'm' },
    { value: '1,0', unit: 'km' },
  ]);
});

it.each([
  ['2026-06-11T00:04:00+12:00', 'Today, 00:04', 'Heute, 00:04'],
  ['2026-06-10T23:59:00-07:00', 'Yesterday, 23:59', 'Gestern, 23:59'],
  ['2026-06-05T07:40:00Z', 'Fri, 07:40', 'Fr., 07:40'],
  ['2026-06-04T07:40:00+02:00', '4 Jun, 07:40', '4. Juni, 07:40'],
  ['2025-12-31T18:00:00+01:00', '31 Dec 2025, 18:00', '31. Dez. 2025, 18:00'],
])('dates %s by the clocks where it was ridden', (iso, ...texts) => {
  expect([en, de].map((wording) => wording.recentDayAndTime(iso, '2026-06-11'))).toEqual(texts);
});

it('gives a blank title the activity and the date', () => {
  expect(en.rideTitle('  ', 'inlineSkates', '2026-05-24')).toBe('Inline skates, 24 May 2026');
  expect(de.rideTitle('', 'rollerSkates', '2026-05-24')).toBe('Rollschuhe, 24. Mai 2026');
});

it.each(['Tom & <Jo>', '$t(tabs.home)', '{{name}}', "$& $' $1"])('keeps the name %s as text', (name) => {
  expect(en.t('home.greeting', { name })).toBe(`Hi, ${name}`);
});

it('fills the same blanks in both languages', () => {
  const blanksOf = (texts: object) =>
    JSON.stringify(texts, (_, text) =>
      typeof text === 'string' ? String(text.match(/{{(?!count)\w+}}/g)?.sort()) : text,
    );
  expect(JSON.parse(blanksOf(german))).toEqual(JSON.parse(blanksOf(english)));
});
