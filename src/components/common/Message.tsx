import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, type Tone } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';
import { useWording } from '../../hooks/useWording';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';
import { Text } from './Text';

export function Emblem({
  icon,
  tone = 'accent',
  size = 72,
}: {
  icon: IconName;
  tone?: Tone;
  size?: number;
}): ReactElement {
  const disc = { width: size, height: size, borderRadius: radius.pill, backgroundColor: useColors()[`${tone}Tint`] };
  return (
    <View style={[layout.center, disc]}>
      <Icon name={icon} color={tone} size={size / 2} />
    </View>
  );
}

interface Props {
  picture: ReactNode;
  title: string;
  body: string;
  action?: ButtonProps;
}

/** Stands in for content that is not there, and says what to do next. */
export function Message({ picture, title, body, action }: Props): ReactElement {
  return (
    <View style={[layout.center, layout.stack, styles.message]}>
      {picture}
      <Text variant="heading" role="heading" centered>
        {title}
      </Text>
      <Text color="softInk" centered>
        {body}
      </Text>
      {action && <Button kind="secondary" style={styles.action} {...action} />}
    </View>
  );
}

export function LoadFailure({ onRetry }: { onRetry(): unknown }): ReactElement {
  const { t } = useWording();
  return (
    <Message
      picture={<Emblem icon="alert-outline" tone="danger" />}
      title={t('common.loadFailed')}
      body={t('common.loadFailedBody')}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, padding: space.lg },
  action: { marginTop: space.xs, paddingHorizontal: space.xl },
});
