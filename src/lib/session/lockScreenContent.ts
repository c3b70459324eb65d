import type { LockScreenContent } from '../../services/lockScreen';
import { longDuration, shortDuration } from '../format/durations';
import type { Wording } from '../format/wording';
import type { LiveView } from '../tracking/types';
import type { CountingIn, Riding } from './types';

/** The one thing that the rider most needs to know. */
export function lockScreenStatus(state: CountingIn | Riding, { t }: Wording): string {
  if (state.phase === 'countdown') return t('lockScreen.countdown');
  const { status, follow } = state.live;
  if (state.storageFailing) return t('lockScreen.storageFailing');
  if (status === 'paused') return t('ride.paused');
  if (!follow) return t('ride.recording');
  if (follow.offRouteM !== null) return t('follow.offRoute');
  return t(`follow.stages.${follow.stage}`);
}

function figuresOf(live: LiveView, { t, km, kmh }: Wording): LockScreenContent['figures'] {
  const { follow } = live;
  const distance = { label: t('figures.distance'), value: `${km(live.distanceM)} ${t('units.km')}` };
  const speed = { label: t('figures.speed'), value: `${kmh(live.speedMps)} ${t('units.kmh')}` };
  if (follow?.stage === 'finished') {
    return [distance, speed, { label: t('figures.routeTime'), value: shortDuration(follow.routeTimeMs) }];
  }
  if (follow && 'remainingM' in follow) {
    return [distance, speed, { label: t('figures.remaining'), value: `${km(follow.remainingM)} ${t('units.km')}` }];
  }
  return [distance, speed, { label: t('figures.topSpeed'), value: `${kmh(live.maxSpeedMps)} ${t('units.kmh')}` }];
}

export function lockScreenPhase(state: CountingIn | Riding): LockScreenContent['phase'] {
  if (state.phase === 'countdown') return 'countdown';
  return state.live.status === 'recording' ? 'recording' : 'paused';
}

export function lockScreenContent(state: CountingIn | Riding, wording: Wording): LockScreenContent {
  const { t } = wording;
  const { id, activity, route } = state.plan;
  const counting = state.phase === 'countdown';
  return {
    rideId: id,
    phase: lockScreenPhase(state),
    title: [t(`activities.${activity}`), route?.title].filter(Boolean).join(' · '),
    status: lockScreenStatus(state, wording),
    clockMs: counting ? -state.remainingMs : state.live.movingMs,
    clockText: longDuration(counting ? 0 : state.live.movingMs),
    figures: counting ? [] : figuresOf(state.live, wording),
    labels: {
      pause: t('ride.pause'),
      resume: t('ride.resume'),
      stop: t(counting ? 'common.cancel' : 'ride.stop'),
      channel: t('lockScreen.channel'),
    },
  };
}
