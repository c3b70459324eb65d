import type { HapticsService } from '../../src/services/haptics';
import type { SpeechService } from '../../src/services/speech';
import { log } from '../simulator/controls';

export const speech: SpeechService = {
  hold: async () => void speechSynthesis.getVoices(),
  async say(text, lang) {
    log('spoken', text);
    speechSynthesis.speak(Object.assign(new SpeechSynthesisUtterance(text), { lang }));
  },
  // A browser has no audio session to hand back.
  release: async () => undefined,
  silence: async () => speechSynthesis.cancel(),
};

export const haptics: HapticsService = {
  pulse: async (kind) => log('felt', kind),
};
