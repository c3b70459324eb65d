import type { ReactElement } from 'react';
import { useDispatch } from 'react-redux';

import { ActivityGrid } from '../src/components/common/ActivityGrid';
import { StartSheet } from '../src/components/start/StartSheet';
import { useAppSelector } from '../src/hooks/useAppSelector';
import { useWording } from '../src/hooks/useWording';
import { profileChanged } from '../src/store/profile';

export default function ActivitySheet(): ReactElement {
  const dispatch = useDispatch();
  const { t } = useWording();
  const activity = useAppSelector(({ profile }) => profile.lastActivity ?? profile.defaultActivity);
  return (
    <StartSheet title={t('start.question')} request={{ activity, routeId: null, record: true }}>
      <ActivityGrid value={activity} onChange={(lastActivity) => dispatch(profileChanged({ lastActivity }))} />
    </StartSheet>
  );
}
