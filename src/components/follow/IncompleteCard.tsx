import type { ReactElement } from 'react';

import { useWording } from '../../hooks/useWording';
import type { IncompleteReason } from '../../lib/following/types';
import { Card } from '../common/Card';
import { Figure } from '../common/Figure';
import { layout } from '../common/layout';
import { StageNote } from './StageNote';

export function IncompleteCard({ reason, coverage }: { reason: IncompleteReason; coverage: number }): ReactElement {
  const { t, percent } = useWording();
  return (
    <Card style={layout.spread}>
      <StageNote icon="timer-off-outline" color="warning" title={t('runs.incomplete')} hint={t(`runs.why.${reason}`)} />
      <Figure label={t('figures.ridden')} value={percent(coverage)} />
    </Card>
  );
}
