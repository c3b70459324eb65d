import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { RideWithRuns } from '../../hooks/useRideQueries';
import { useWording } from '../../hooks/useWording';
import { shortDuration } from '../../lib/format/durations';
import { isTimed } from '../../lib/ranking';
import { ActivityRow } from '../common/ActivityRow';
import { Figure } from '../common/Figure';
import { layout } from '../common/layout';
import { RowGroup } from '../common/Row';
import { Segmented } from '../common/Segmented';
import { Text } from '../common/Text';
import { MapCredit } from '../map/MapCredit';
import { StaticMap } from '../map/StaticMap';
import { StartSheet } from './StartSheet';

export function FollowSetup({ original, runs }: RideWithRuns): ReactElement {
  const { t, km } = useWording();
  const [activity, setActivity] = useState(original.activity);
  const [record, setRecord] = useState(true);
  const best = runs.find(isTimed);
  const modes = [
    { value: true, label: t('follow.record') },
    { value: false, label: t('follow.justFollow') },
  ];
  return (
    <StartSheet title={original.title} request={{ activity, record, routeId: original.id }}>
      <View style={[layout.row, layout.stack]}>
        <StaticMap ride={original} />
        <View style={[layout.fill, layout.buttons]}>
          <Figure style={layout.share} label={t('figures.length')} value={km(original.distanceM)} unit="km" />
          {best && (
            <Figure
              style={layout.share}
              label={t('figures.bestTime')}
              value={shortDuration(best.routeTimeMs)}
              color="best"
            />
          )}
        </View>
      </View>
      <RowGroup>
        <ActivityRow label={t('start.activity')} value={activity} onChange={setActivity} />
      </RowGroup>
      <Segmented label={t('follow.mode')} options={modes} value={record} onChange={setRecord} />
      <Text color="softInk">{t(record ? 'follow.recordHint' : 'follow.justFollowHint')}</Text>
      <MapCredit />
    </StartSheet>
  );
}
