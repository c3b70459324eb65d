import type { ReactElement } from 'react';

import { useDuring } from '../../hooks/useAppSelector';
import { useCompact } from '../../hooks/useCompact';
import { useWording } from '../../hooks/useWording';
import { longDuration } from '../../lib/format/durations';
import type { LiveView } from '../../lib/tracking/types';
import { Card } from '../common/Card';
import { Figure, type FigureProps } from '../common/Figure';
import { layout } from '../common/layout';

/** Re-renders only when its own text changes. */
function LiveFigure({ read, ...figure }: Omit<FigureProps, 'value'> & { read(live: LiveView): string }): ReactElement {
  return <Figure value={useDuring('riding', ({ live }) => read(live)) ?? ''} {...figure} />;
}

export function LiveSpeed(): ReactElement {
  const { t, kmh } = useWording();
  const variant = useCompact() ? 'figureLarge' : 'figureHero';
  return <LiveFigure variant={variant} label={t('figures.speed')} unit="kmh" read={(live) => kmh(live.speedMps)} />;
}

export function LiveFigures(): ReactElement {
  const { t, km, kmh } = useWording();
  const variant = useCompact() ? 'figureSmall' : 'figure';
  return (
    <Card style={layout.spread}>
      <LiveFigure variant={variant} label={t('figures.distance')} unit="km" read={(live) => km(live.distanceM)} />
      <LiveFigure variant={variant} label={t('figures.duration')} read={(live) => longDuration(live.movingMs)} />
      <LiveFigure variant={variant} label={t('figures.topSpeed')} unit="kmh" read={(live) => kmh(live.maxSpeedMps)} />
    </Card>
  );
}
