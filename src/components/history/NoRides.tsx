import type { ReactElement } from 'react';
import { Image } from 'react-native';

import { useCompact } from '../../hooks/useCompact';
import { useScheme } from '../../hooks/useTheme';
import { useWording } from '../../hooks/useWording';
import type { ButtonProps } from '../common/Button';
import { Message } from '../common/Message';

const MARKS = {
  light: require('../../../assets/mark-light.png') as number,
  dark: require('../../../assets/mark-dark.png') as number,
};

export function NoRides({ action }: { action?: ButtonProps }): ReactElement {
  const { t } = useWording();
  const mark = <Image aria-hidden source={MARKS[useScheme()]} style={{ width: 112, height: 112 }} />;
  return <Message picture={!useCompact() && mark} title={t('home.empty')} body={t('home.emptyBody')} action={action} />;
}
