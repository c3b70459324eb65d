import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';

import type { Language } from '../../constants/languages';
import { wallTimeOf } from '../calendar';

const ENGLISH = {
  today: "'Today'",
  yesterday: "'Yesterday'",
  weekday: 'EEE',
  dayAndMonth: 'd MMM',
  date: 'd MMM yyyy',
  longDay: 'EEEE, d MMMM',
  month: 'LLLL',
  monthAndYear: 'LLLL yyyy',
  time: 'HH:mm',
};

type DateStyle = keyof typeof ENGLISH;

const PATTERNS: Record<Language, Record<DateStyle, string>> = {
  en: ENGLISH,
  de: {
    ...ENGLISH,
    today: "'Heute'",
    yesterday: "'Gestern'",
    dayAndMonth: 'd. MMM',
    date: 'd. MMM yyyy',
    longDay: 'EEEE, d. MMMM',
  },
};

const LOCALES = { en: enGB, de };

export interface DateFormats {
  date(iso: string, style: DateStyle): string;
  /** As short as it can be said on `today`: "Today", "Tue", "6 Jun" or "6 Jun 2025". */
  recentDay(iso: string, today: string): string;
  recentDayAndTime(iso: string, today: string): string;
}

function shortestStyle(day: Date, today: Date): DateStyle {
  const daysAgo = differenceInCalendarDays(today, day);
  if (daysAgo === 0) return 'today';
  if (daysAgo === 1) return 'yesterday';
  if (daysAgo > 1 && daysAgo < 7) return 'weekday';
  return isSameYear(day, today) ? 'dayAndMonth' : 'date';
}

export function createDateFormats(language: Language): DateFormats {
  const date: DateFormats['date'] = (iso, style) =>
    format(wallTimeOf(iso), PATTERNS[language][style], { locale: LOCALES[language] });
  const recentDay: DateFormats['recentDay'] = (iso, today) =>
    date(iso, shortestStyle(wallTimeOf(iso), wallTimeOf(today)));
  return { date, recentDay, recentDayAndTime: (iso, today) => `${recentDay(iso, today)}, ${date(iso, 'time')}` };
}
