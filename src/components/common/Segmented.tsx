import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, space, target } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  /** Switches between views rather than setting something. */
  tabs?: boolean;
}

export function Segmented<Value>({ label, options, value, onChange, tabs }: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role={tabs ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            label={option.label}
            {...(tabs ? { role: 'tab', 'aria-selected': chosen } : { role: 'radio', 'aria-checked': chosen })}
            onPress={() => onChange(option.value)}
            style={[layout.center, styles.segment, chosen && styles.chosen]}
          >
            <Text variant="chip" color={chosen ? 'onAccent' : 'softInk'} centered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    borderRadius: radius.sheet,
    backgroundColor: colors.raised,
  },
  segment: {
    flexGrow: 1,
    minHeight: target.least,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
  },
  chosen: { backgroundColor: colors.accent },
}));
