import type { Language } from '../constants/languages';

/** Callers never wait for speech: any of these may reject or stay pending. */
export interface SpeechService {
  /** Warms the engine and keeps the audio session open, with music ducked, until `release` or `silence`. */
  hold(): Promise<void>;
  /** Outside a hold, music ducks for this one sentence. */
  say(text: string, language: Language): Promise<void>;
  /** Ends the hold and lets the current sentence finish. */
  release(): Promise<void>;
  /** Ends the hold and drops whatever is being spoken or waiting. */
  silence(): Promise<void>;
}
