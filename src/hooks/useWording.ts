import { useTranslation } from 'react-i18next';

import type { Language } from '../constants/languages';
import { i18n } from '../i18n';
import { type Wording, wordingIn } from '../lib/format/wording';

export function useWording(): Wording {
  return wordingIn(useTranslation(undefined, { i18n }).i18n.language as Language);
}
