import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { TEXT_LIMITS } from '../../constants/limits';
import { space, target } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useWording } from '../../hooks/useWording';
import { filterChanged } from '../../store/filter';
import { useSurfaces } from '../common/Card';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Input } from '../common/Input';
import { layout } from '../common/layout';

export function SearchField(): ReactElement {
  const dispatch = useDispatch();
  const surfaces = useSurfaces();
  const { t } = useWording();
  const text = useAppSelector((state) => state.filter.search);
  const [focused, setFocused] = useState(false);
  const searchFor = (search: string): unknown => dispatch(filterChanged({ search }));
  return (
    <View style={[surfaces.pill, layout.row, styles.field, focused && surfaces.focused]}>
      <Icon name="magnify" color="softInk" />
      <Input
        label={t('history.search')}
        placeholder={t('history.search')}
        limit={TEXT_LIMITS.search}
        value={text}
        onChangeText={searchFor}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[layout.fill, styles.input]}
      />
      {text !== '' && (
        <IconButton label={t('history.clearSearch')} icon="close" color="softInk" onPress={() => searchFor('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: space.lg, paddingRight: space.xs },
  input: { minHeight: target.least },
});
