import type { Services } from '../../services';
import type { Pulse } from '../../services/haptics';
import { bestEffort } from '../bestEffort';
import type { FollowCue } from '../following/types';
import type { Wording } from '../format/wording';
import { verdictOn } from '../ranking';
import type { SessionCue } from './types';

const PULSES: Partial<Record<SessionCue['cue'], Pulse>> = { count: 'count', go: 'go', offRoute: 'offRoute' };

function sentenceFor(cue: FollowCue, { t, spokenDuration }: Wording): string {
  if (cue.cue === 'shortOfFinish') return t('voice.shortOfFinish', { metres: Math.round(cue.metres) });
  if (cue.cue !== 'finished') return t(`voice.${cue.cue}`);
  const time = spokenDuration(cue.routeTimeMs);
  const { newBest, gapMs } = verdictOn(cue);
  if (newBest) return t('voice.newBest', { time });
  return gapMs === 0 ? t('voice.level', { time }) : t('voice.behind', { time, gap: spokenDuration(gapMs) });
}

/** Puts a cue into words and pulses. It waits for neither, so neither can delay the other. */
export function announce(
  cue: SessionCue,
  { speech, haptics, lockScreen }: Pick<Services, 'speech' | 'haptics' | 'lockScreen'>,
  wording: Wording,
  routeVoice: boolean,
): void {
  const { t, language } = wording;
  const pulse = PULSES[cue.cue];
  if (pulse) void bestEffort(() => haptics.pulse(pulse));
  if (cue.cue === 'offRoute') {
    void bestEffort(() => lockScreen.alert({ title: t('follow.offRoute'), body: t('follow.offRouteHint') }));
  }
  void bestEffort(async () => {
    switch (cue.cue) {
      case 'countdownBegan':
        return speech.hold();
      case 'count':
        return speech.say(t(`voice.count${cue.number}`), language);
      case 'go':
        return;
      case 'countdownEnded':
        return speech.release();
      case 'cancelled':
        return speech.silence();
      default:
        if (routeVoice) await speech.say(sentenceFor(cue, wording), language);
    }
  });
}
