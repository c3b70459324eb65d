import { execFileSync } from 'node:child_process';

// Each zone's Sunday of 23 hours and its Sunday of 25, with the Mondays after them.
it.each([
  ['Europe/Berlin', '+01:00', ['2026-03-29', '2026-03-30'], ['2026-10-25', '2026-10-26']],
  ['America/Los_Angeles', '-08:00', ['2026-03-08', '2026-03-09'], ['2026-11-01', '2026-11-02']],
  ['Pacific/Auckland', '+13:00', ['2026-04-05', '2026-04-06'], ['2026-09-27', '2026-09-28']],
])(
  'sums and filters by the local day in %s, across both clock changes and New Year',
  (zone, offset, [sunday, monday], [laterSunday, laterMonday]) => {
    const questions = {
      rides: {
        [`${sunday}T00:05`]: 1,
        [`${sunday}T23:55`]: 2,
        [`${monday}T00:05`]: 4,
        [`${laterSunday}T00:05`]: 8,
        [`${laterSunday}T23:55`]: 16,
        [`${laterMonday}T00:05`]: 32,
        '2026-12-31T23:55': 64,
        '2027-01-01T00:05': 128,
      },
      totalsAt: [
        `${sunday}T23:59`,
        `${monday}T00:10`,
        `${laterSunday}T23:59`,
        `${laterMonday}T00:10`,
        '2026-12-31T23:59',
        '2027-01-01T00:10',
      ],
      filters: [{ year: '2027' }, { month: '12' }, { year: '2026', month: laterSunday.slice(5, 7) }],
    };
    const answers = execFileSync(
      process.execPath,
      ['--import', 'tsx', 'test/calendarProbe.ts', JSON.stringify(questions)],
      {
        env: { ...process.env, TZ: zone },
        encoding: 'utf8',
      },
    );
    expect(JSON.parse(answers)).toEqual({
      offset,
      totals: [
        { todayM: 3, weekM: 3, yearM: 3 },
        { todayM: 4, weekM: 4, yearM: 7 },
        { todayM: 24, weekM: 24, yearM: 31 },
        { todayM: 32, weekM: 32, yearM: 63 },
        { todayM: 64, weekM: 64, yearM: 127 },
        { todayM: 128, weekM: 192, yearM: 128 },
      ],
      months: [{ '2027-01': 128 }, { '2026-12': 64 }, { [laterSunday.slice(0, 7)]: 56 }],
    });
  },
  60_000,
);
