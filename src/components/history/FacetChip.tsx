import { type ReactElement, useState } from 'react';
import { useDispatch } from 'react-redux';

import type { Activity } from '../../constants/activities';
import { target } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useFacetValues, useRideTitle } from '../../hooks/useRideQueries';
import { useWording } from '../../hooks/useWording';
import type { Wording } from '../../lib/format/wording';
import type { Facet } from '../../lib/storage/historyFilter';
import { filterChanged } from '../../store/filter';
import { Loading } from '../common/Loading';
import { LoadFailure } from '../common/Message';
import { Row, RowGroup } from '../common/Row';
import { Prompt } from '../common/Sheet';
import { Text } from '../common/Text';
import { Chip } from './Chip';

function nameOf(facet: Facet, value: string, { t, date }: Wording): string {
  if (facet === 'activity') return t(`activities.${value as Activity}`);
  if (facet === 'month') return date(`2000-${value}`, 'month');
  return facet === 'year' ? value : t('history.facets.route');
}

function FacetValues({ facet, onChoose }: { facet: Facet; onChoose(value: string): void }): ReactElement {
  const wording = useWording();
  const filter = useAppSelector((state) => state.filter);
  const { data, isError, refetch } = useFacetValues(facet, filter);
  if (isError) return <LoadFailure onRetry={refetch} />;
  if (!data) return <Loading heights={[target.control]} />;
  if (data.length === 0)
    return <Text color="softInk">{wording.t(facet === 'route' ? 'history.noRoutes' : 'history.noValues')}</Text>;
  return (
    <RowGroup>
      {data.map(({ value, title, rides }) => (
        <Row
          key={value}
          label={title ?? nameOf(facet, value, wording)}
          value={wording.t('history.rides', { count: rides })}
          onPress={() => onChoose(value)}
        />
      ))}
    </RowGroup>
  );
}

/** Opens the values that exist, then shows the chosen one until it is tapped away. */
export function FacetChip({ facet }: { facet: Facet }): ReactElement {
  const dispatch = useDispatch();
  const wording = useWording();
  const chosen = useAppSelector((state) => state.filter[facet]);
  const routeTitle = useRideTitle(facet === 'route' ? chosen : null);
  const [choosing, setChoosing] = useState(false);
  const name = wording.t(`history.facets.${facet}`);

  function choose(value: string | null): void {
    setChoosing(false);
    dispatch(filterChanged({ [facet]: value }));
  }

  if (chosen !== null) {
    const text = routeTitle ?? nameOf(facet, chosen, wording);
    return (
      <Chip
        active
        text={text}
        label={wording.t('history.removeFilter', { name: text })}
        icon="close"
        onPress={() => choose(null)}
      />
    );
  }
  return (
    <>
      <Chip active={false} text={name} icon="chevron-down" onPress={() => setChoosing(true)} />
      {choosing && (
        <Prompt title={name} onClose={() => setChoosing(false)}>
          <FacetValues facet={facet} onChoose={choose} />
        </Prompt>
      )}
    </>
  );
}
