import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { type ColorRole, space, type TextVariant } from '../../constants/theme';
import { useWording } from '../../hooks/useWording';
import { Text } from './Text';

interface AmountProps {
  value: string;
  unit?: 'm' | 'km' | 'kmh';
  variant?: Extract<TextVariant, `figure${string}`>;
  color?: ColorRole;
}

export function Amount({ value, unit, variant = 'figure', color }: AmountProps): ReactElement {
  const { t } = useWording();
  return (
    <View style={styles.amount}>
      <Text variant={variant} color={color}>
        {value}
      </Text>
      {unit && (
        <Text variant="chip" color="softInk">
          {t(`units.${unit}`)}
        </Text>
      )}
    </View>
  );
}

export interface FigureProps extends AmountProps {
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** An amount over its label, which a screen reader reads as one. */
export function Figure({ label, style, ...amount }: FigureProps): ReactElement {
  const { t } = useWording();
  const unit = amount.unit ? ` ${t(`units.${amount.unit}`)}` : '';
  return (
    <View accessible role="group" aria-label={`${label}: ${amount.value}${unit}`} style={[styles.figure, style]}>
      <Amount {...amount} />
      <Text variant="label" color="softInk">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { maxWidth: '100%' },
  amount: { flexDirection: 'row', alignItems: 'baseline', gap: space.xs },
});
