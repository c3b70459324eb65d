import { Mutex } from 'async-mutex';
import { type AudioPlayer, createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';

const switching = new Mutex();
let silentLoop: AudioPlayer | undefined;

/** The system refuses during a phone call, for one. Speech goes ahead regardless. */
function switchSession(change: () => Promise<void>): Promise<void> {
  return switching.runExclusive(change).catch(() => {});
}

/** Android ducks music for whoever holds the audio focus. Speech never asks for it, but a playing clip does. */
function takeAudioFocus(): void {
  silentLoop ??= createAudioPlayer(require('../../assets/silence.wav'));
  silentLoop.loop = true;
  silentLoop.play();
}

/** Ducks music, and lets speech through the iPhone's silent switch and locked screen. */
export function openAudioSession(): Promise<void> {
  return switchSession(async () => {
    await setAudioModeAsync({ playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'duckOthers' });
    await setIsAudioActiveAsync(true);
    if (Platform.OS === 'android') takeAudioFocus();
  });
}

/** Brings the music back. Deactivating also pauses the silent clip. */
export function closeAudioSession(): Promise<void> {
  return switchSession(() => setIsAudioActiveAsync(false));
}
