import type { AudioMode } from 'expo-audio';

import type { AppProcess, Host } from './appProcess';
import { isAndroid } from './os';

const SENTENCE_MS = 400;

/** expo-speech's engine and expo-audio's session. */
export class FakeSound {
  readonly spoken: { text: string; language: string; overDuckedMusic: boolean }[] = [];
  mode: Partial<AudioMode> = {};
  engineStartMs = 0;
  /** Android shuts the engine down with the activity. It then neither speaks nor answers. */
  engineShutDown = false;
  inPhoneCall = false;
  private sessionActive = false;
  private clipPlaying = false;
  private readonly speaking = new Set<string>();

  constructor(private readonly host: Host) {}

  /** On Android an active session alone asks for no audio focus. */
  get musicDucked(): boolean {
    return this.sessionActive && this.mode.interruptionMode === 'duckOthers' && (!isAndroid || this.clipPlaying);
  }

  get isSpeaking(): boolean {
    return this.speaking.size > 0;
  }

  install(app: AppProcess): void {
    const end = (id: string, event: string): void => {
      if (this.speaking.delete(id)) app.emit('ExpoSpeech', `Exponent.${event}`, { id });
    };
    app.provide('ExpoSpeech', {
      getVoices: () => new Promise((resolve) => this.host.after(this.engineStartMs, () => resolve([]))),
      speak: (id: string, text: string, { language }: { language: string }) => {
        if (this.engineShutDown) return;
        this.spoken.push({ text, language, overDuckedMusic: this.musicDucked });
        this.speaking.add(id);
        this.host.after(SENTENCE_MS * this.speaking.size, () => end(id, 'speakingDone'));
      },
      stop: () => this.speaking.forEach((id) => end(id, 'speakingStopped')),
    });

    const AudioPlayer = jest.fn(() => ({ play: () => (this.clipPlaying = this.sessionActive) }));
    const session = {
      setAudioModeAsync: (mode: AudioMode): void => void (this.mode = mode),
      setIsAudioActiveAsync: (active: boolean): void => {
        if (this.inPhoneCall) throw new Error('Session activation failed');
        this.sessionActive = active;
        this.clipPlaying &&= active;
      },
    };
    app.provide('ExpoAudio', session, { AudioPlayer, AudioRecorder: jest.fn() });
    app.onDeath(() => (this.sessionActive = false));
  }
}
