import { isAndroid } from '../../test/native/os';
import { Phone } from '../../test/native/phone';
import type { SpeechService } from '../services/speech';

let phone: Phone<SpeechService>;
let speech: SpeechService;

beforeEach(() => {
  phone = new Phone(() => jest.requireActual('./speech').speech);
  speech = phone.open();
});

async function sayAndWait(text: string, ms: number) {
  void speech.say(text, 'de');
  await phone.pass(ms);
}

const heard = () => phone.sound.spoken.map(({ text }) => text);

it('ducks music for one sentence, through the silent switch and a locked screen', async () => {
  await sayAndWait('Route verlassen', 1000);
  expect(phone.sound.spoken).toEqual([
    { text: 'Route verlassen', language: isAndroid ? 'de' : 'de-DE', overDuckedMusic: true },
  ]);
  expect(phone.sound.mode).toMatchObject({ playsInSilentMode: true, shouldPlayInBackground: true });
  expect(phone.sound.musicDucked).toBe(false);
});

it('keeps music ducked through a hold, and until its last sentence has ended', async () => {
  void speech.hold();
  await sayAndWait('zwei', 1000);
  expect(phone.sound.musicDucked).toBe(true);
  await sayAndWait('eins', 100);
  await speech.release();
  expect(phone.sound).toMatchObject({ musicDucked: true, isSpeaking: true });
  await phone.pass(500);
  expect(phone.sound.musicDucked).toBe(false);
});

it('falls silent at once, and ducks again for a hold that follows', async () => {
  void speech.hold();
  await sayAndWait('fünf', 100);
  await speech.silence();
  expect(phone.sound).toMatchObject({ musicDucked: false, isSpeaking: false });
  void speech.hold();
  void speech.silence();
  void speech.hold();
  await phone.pass(0);
  expect(phone.sound.musicDucked).toBe(true);
});

it('skips the numbers that a slow engine has missed', async () => {
  phone.sound.engineStartMs = 2200;
  void speech.hold();
  for (const number of ['fünf', 'vier', 'drei', 'zwei']) await sayAndWait(number, 1000);
  expect(heard()).toEqual(['drei', 'zwei']);
});

it('lets a lone sentence wait for the engine, unless it is silenced first', async () => {
  phone.sound.engineStartMs = 2000;
  await sayAndWait('Route verlassen', 100);
  await speech.silence();
  await sayAndWait('Neue Bestzeit', 3000);
  expect(heard()).toEqual(['Neue Bestzeit']);
});

it('brings the music back when the engine never reports an end', async () => {
  phone.sound.engineShutDown = true;
  await sayAndWait('Route verlassen', 1000);
  expect(phone.sound.musicDucked).toBe(true);
  await phone.pass(8000);
  expect(phone.sound.musicDucked).toBe(false);
});

it('brings the music back when the engine never starts', async () => {
  phone.sound.engineStartMs = 3_600_000;
  await sayAndWait('Route verlassen', 6000);
  expect(phone.sound).toMatchObject({ musicDucked: false, spoken: [] });
});

it('speaks even when the audio session is refused', async () => {
  phone.sound.inPhoneCall = true;
  await sayAndWait('eins', 1000);
  expect(heard()).toEqual(['eins']);
});
