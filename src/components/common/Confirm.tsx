import type { ReactElement, ReactNode } from 'react';

import { useWording } from '../../hooks/useWording';
import { WriteFailure } from './Banner';
import { Button, type ButtonProps } from './Button';
import { Prompt } from './Sheet';
import { Text } from './Text';

interface Props {
  title: string;
  message?: string;
  children?: ReactNode;
  action: ButtonProps;
  /** The write that the action sets off. */
  progress?: { isPending: boolean; isError: boolean };
  onClose(): void;
  /** For leaving any other way than by Cancel, where that differs. */
  onDismiss?(): void;
}

export function Confirm({ title, message, children, action, progress, onClose, onDismiss }: Props): ReactElement {
  const { t } = useWording();
  const footer = (
    <>
      <Button busy={progress?.isPending} {...action} />
      <Button kind="secondary" label={t('common.cancel')} disabled={progress?.isPending} onPress={onClose} />
    </>
  );
  return (
    <Prompt title={title} onClose={onDismiss ?? onClose} footer={footer}>
      {message && <Text color="softInk">{message}</Text>}
      {children}
      {progress?.isError && <WriteFailure />}
    </Prompt>
  );
}
