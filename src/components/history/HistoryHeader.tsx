import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { useAppSelector } from '../../hooks/useAppSelector';
import { useWording } from '../../hooks/useWording';
import { filterChanged } from '../../store/filter';
import { ScreenTitle } from '../common/Headings';
import { layout } from '../common/layout';
import { Chip } from './Chip';
import { FacetChip } from './FacetChip';
import { SearchField } from './SearchField';

export function HistoryHeader(): ReactElement {
  const dispatch = useDispatch();
  const { t } = useWording();
  const favorites = useAppSelector((state) => state.filter.favorites);
  return (
    <View style={layout.stack}>
      <ScreenTitle>{t('tabs.history')}</ScreenTitle>
      <SearchField />
      <View style={layout.buttons}>
        <FacetChip facet="year" />
        <FacetChip facet="month" />
        <FacetChip facet="activity" />
        <Chip
          role="checkbox"
          aria-checked={favorites}
          active={favorites}
          text={t('history.favorites')}
          icon={favorites ? 'star' : 'star-outline'}
          onPress={() => dispatch(filterChanged({ favorites: !favorites }))}
        />
        <FacetChip facet="route" />
      </View>
    </View>
  );
}
