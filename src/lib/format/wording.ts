import type { TFunction } from 'i18next';

import type { Activity } from '../../constants/activities';
import type { Language } from '../../constants/languages';
import { TEXT_LIMITS } from '../../constants/limits';
import { i18n } from '../../i18n';
import { tidyLine } from '../text/typedText';
import { createDateFormats, type DateFormats } from './dates';
import { clockParts } from './durations';
import { createNumberFormats, type NumberFormats } from './numbers';

/** Everything that turns values into one language's words. */
export interface Wording extends NumberFormats, DateFormats {
  language: Language;
  t: TFunction;
  /** "4 minutes 50 seconds" */
  spokenDuration(ms: number): string;
  /** What the rider typed, or the activity and date when that is blank. */
  rideTitle(typed: string, activity: Activity, startedAt: string): string;
}

function createWording(language: Language): Wording {
  const t = i18n.getFixedT(language);
  const dates = createDateFormats(language);
  return {
    language,
    t,
    ...dates,
    ...createNumberFormats(language),
    spokenDuration(ms) {
      const parts = clockParts(ms);
      const words = (['hours', 'minutes', 'seconds'] as const)
        .filter((unit) => parts[unit] > 0)
        .map((unit) => t(`units.${unit}`, { count: parts[unit] }));
      return words.join(' ') || t('units.seconds', { count: 0 });
    },
    rideTitle: (typed, activity, startedAt) =>
      tidyLine(typed, TEXT_LIMITS.title) || `${t(`activities.${activity}`)}, ${dates.date(startedAt, 'date')}`,
  };
}

const wordings: Partial<Record<Language, Wording>> = {};

export function wordingIn(language: Language): Wording {
  return (wordings[language] ??= createWording(language));
}
