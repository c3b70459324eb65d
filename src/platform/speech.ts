import { stop } from 'expo-speech';

import type { SpeechService } from '../services/speech';
import { closeAudioSession, openAudioSession } from './audioSession';
import { clock } from './clock';
import { orNullAfter } from './orNullAfter';
import { speakToTheEnd, warmVoice } from './voice';

/** How long words may wait for a cold engine. During a hold they are the count, and true for one second only. */
const PATIENCE_MS = { held: 600, alone: 5000 };

const HOLD = Symbol('hold');

/** The hold and each unfinished sentence. The audio session is open while there is one. */
const claims = new Set<symbol>();
let sessionOpen = Promise.resolve();

async function claimVoice(claim: symbol): Promise<void> {
  if (claims.size === 0) sessionOpen = openAudioSession();
  claims.add(claim);
  await Promise.all([sessionOpen, warmVoice()]);
}

async function dropClaim(claim: symbol): Promise<void> {
  if (claims.delete(claim) && claims.size === 0) await closeAudioSession();
}

export const speech: SpeechService = {
  hold: () => claimVoice(HOLD),
  async say(text, language) {
    const sentence = Symbol(text);
    const patienceMs = claims.has(HOLD) ? PATIENCE_MS.held : PATIENCE_MS.alone;
    const dueBy = clock.steady() + patienceMs;
    try {
      // Sentences wait here, because those that Android queues for a cold engine cannot be taken back.
      const gaveUp = (await orNullAfter(patienceMs, claimVoice(sentence))) === null;
      // Frozen timers give up late.
      const overdue = gaveUp || clock.steady() > dueBy;
      if (claims.has(sentence) && !overdue) await speakToTheEnd(text, language);
    } finally {
      await dropClaim(sentence);
    }
  },
  release: () => dropClaim(HOLD),
  async silence() {
    if (claims.size === 0) return;
    claims.clear();
    try {
      await stop();
    } finally {
      if (claims.size === 0) await closeAudioSession();
    }
  },
};
