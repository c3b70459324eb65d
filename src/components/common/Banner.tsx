import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, target, type Tone } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import { useWording } from '../../hooks/useWording';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  text: string;
  tone?: Tone;
  icon?: IconName;
  /** Filled with its colour, to be read at a glance while riding. */
  loud?: boolean;
  action?: { label: string; onPress(): void };
}

export function Banner({ text, tone = 'warning', icon = 'alert-outline', loud, action }: Props): ReactElement {
  const style = [layout.row, styles.banner, { backgroundColor: useColors()[loud ? tone : (`${tone}Tint` as const)] }];
  const ink = loud ? 'onAccent' : tone;
  const content = (
    <>
      <Icon name={icon} color={ink} />
      <Text variant={loud ? 'strong' : 'chip'} color={ink} style={layout.fill}>
        {text}
        {action && ' '}
        {action && (
          <Text variant="chip" color={ink} style={styles.link}>
            {action.label}
          </Text>
        )}
      </Text>
    </>
  );
  return action ? (
    <Touchable label={`${text} ${action.label}`} onPress={action.onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View role="alert" accessible style={style}>
      {content}
    </View>
  );
}

export function WriteFailure(): ReactElement {
  return <Banner tone="danger" text={useWording().t('common.writeFailed')} />;
}

const styles = StyleSheet.create({
  banner: {
    minHeight: target.least,
    borderRadius: radius.inner,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  link: { textDecorationLine: 'underline' },
});
