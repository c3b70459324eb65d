import type { ReactElement } from 'react';
import { useDispatch } from 'react-redux';

import { TEXT_LIMITS } from '../../constants/limits';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useWording } from '../../hooks/useWording';
import { dayOf } from '../../lib/calendar';
import type { Stopped } from '../../lib/session/types';
import { titleTyped } from '../../store/titleDraft';
import { Banner } from '../common/Banner';
import { FigureGrid } from '../common/FigureGrid';
import { ScreenTitle } from '../common/Headings';
import { Screen } from '../common/Screen';
import { TextField } from '../common/TextField';
import { TrackMap } from '../map/TrackMap';
import { RunOutcome } from './RunOutcome';
import { SummaryActions } from './SummaryActions';

export function Summary({ ride }: { ride: Stopped }): ReactElement {
  const { plan, result } = ride;
  const dispatch = useDispatch();
  const { t, rideTitle } = useWording();
  const typed = useAppSelector((state) => state.titleDraft) ?? plan.route?.title ?? '';
  const titleFor = (text: string): string => rideTitle(text, plan.activity, dayOf(result.startedAt));

  return (
    <Screen footer={<SummaryActions ride={ride} title={titleFor(typed)} />}>
      <ScreenTitle>{t('summary.title')}</ScreenTitle>
      {result.run && plan.route && <RunOutcome run={result.run} route={plan.route} />}
      <TrackMap lines={result.lines} bbox={result.bbox} />
      {plan.record ? (
        <TextField
          label={t('detail.title')}
          placeholder={titleFor('')}
          limit={TEXT_LIMITS.title}
          value={typed}
          onChangeText={(text) => dispatch(titleTyped(text))}
          returnKeyType="done"
        />
      ) : (
        <Banner tone="route" icon="information-outline" text={t('summary.notStored')} />
      )}
      <FigureGrid ride={result} />
    </Screen>
  );
}
