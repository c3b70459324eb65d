import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useDuring } from '../../hooks/useAppSelector';
import { useCompact } from '../../hooks/useCompact';
import { useWording } from '../../hooks/useWording';
import type { FollowStage } from '../../lib/following/types';
import { shortDuration, signedDuration } from '../../lib/format/durations';
import { Card } from '../common/Card';
import { Figure } from '../common/Figure';
import { layout } from '../common/layout';
import { ProgressBar } from '../common/ProgressBar';
import { FinishCard } from './FinishCard';
import { StageNote } from './StageNote';

const STANDING_COLORS = { ahead: 'accent', level: 'ink', behind: 'warning' } as const;

function standingAt(gapMs: number): keyof typeof STANDING_COLORS {
  if (Math.abs(gapMs) < 1000) return 'level';
  return gapMs < 0 ? 'ahead' : 'behind';
}

function StageFigures({ follow }: { follow: Exclude<FollowStage, { stage: 'finished' }> }): ReactElement {
  const { t, km, range } = useWording();
  const variant = useCompact() ? 'figure' : 'figureMedium';
  const title = t(`follow.stages.${follow.stage}`);

  if (follow.stage === 'approaching') {
    return (
      <>
        <StageNote icon="map-marker-radius-outline" color="route" title={title} hint={t('follow.approachHint')} />
        {follow.toStartM !== null && (
          <Figure variant={variant} label={t('figures.toStart')} {...range(follow.toStartM)} />
        )}
      </>
    );
  }
  return (
    <>
      {follow.stage === 'untimed' ? (
        <StageNote icon="timer-off-outline" color="warning" title={title} hint={t('follow.untimedHint')} />
      ) : (
        <Figure variant={variant} label={t('figures.routeTime')} value={shortDuration(follow.routeTimeMs)} />
      )}
      {follow.stage === 'timed' && follow.gapMs !== null && (
        <Figure
          variant={variant}
          color={STANDING_COLORS[standingAt(follow.gapMs)]}
          label={t(`figures.${standingAt(follow.gapMs)}`)}
          value={signedDuration(follow.gapMs)}
        />
      )}
      <Figure variant={variant} label={t('figures.remaining')} value={km(follow.remainingM)} unit="km" />
    </>
  );
}

/** The stage of a followed ride, at one height so that the map above it stays put. */
export function FollowPanel(): ReactElement | null {
  const follow = useDuring('riding', ({ live }) => live.follow);
  const size = { minHeight: useCompact() ? 88 : 98 };
  if (!follow) return null;
  if (follow.stage === 'finished') return <FinishCard finish={follow} direction={follow.direction} style={size} />;
  return (
    <Card style={[layout.tightStack, styles.panel, size]}>
      <View style={layout.spread}>
        <StageFigures follow={follow} />
      </View>
      {follow.stage !== 'approaching' && (
        <ProgressBar share={follow.progress} color={follow.stage === 'timed' ? 'route' : 'softInk'} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ panel: { justifyContent: 'center' } });
