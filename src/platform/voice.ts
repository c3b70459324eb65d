import { getAvailableVoicesAsync, speak } from 'expo-speech';
import { Platform } from 'react-native';

import type { Language } from '../constants/languages';
import { orNullAfter } from './orNullAfter';

const IOS_TAGS: Record<Language, string> = { en: 'en-US', de: 'de-DE' };

/** An engine that Android has shut down never reports the end of a sentence. */
const LONGEST_SENTENCE_MS = 8000;

let engineStart: Promise<unknown> | undefined;

/** Android starts its engine on first use, and lists the voices once it is ready. */
export function warmVoice(): Promise<unknown> {
  engineStart ??= getAvailableVoicesAsync().catch(() => {});
  return engineStart;
}

export async function speakToTheEnd(text: string, language: Language): Promise<void> {
  const ended = new Promise<void>((resolve) =>
    speak(text, {
      // Android would read a whole tag as the name of a language, and fall back to the system's.
      language: Platform.OS === 'ios' ? IOS_TAGS[language] : language,
      onDone: resolve,
      onStopped: resolve,
      onError: () => resolve(),
    }),
  );
  await orNullAfter(LONGEST_SENTENCE_MS, ended);
}
