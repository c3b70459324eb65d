import { type ComponentProps, type ReactElement, useState } from 'react';

import { useWording } from '../../hooks/useWording';
import { Confirm } from './Confirm';
import { TextField } from './TextField';

interface Props extends Pick<ComponentProps<typeof Confirm>, 'title' | 'progress' | 'onClose'> {
  label: string;
  initial: string;
  placeholder: string;
  limit: number;
  onSave(text: string): void;
}

export function TextPrompt({ label, initial, placeholder, limit, onSave, ...confirm }: Props): ReactElement {
  const { t } = useWording();
  const [text, setText] = useState(initial);
  const save = (): void => onSave(text);
  return (
    // Only Cancel drops what was typed. A tap beside the sheet keeps it.
    <Confirm
      action={{ label: t('common.save'), onPress: save }}
      onDismiss={text === initial ? undefined : save}
      {...confirm}
    >
      <TextField
        label={label}
        placeholder={placeholder}
        limit={limit}
        value={text}
        onChangeText={setText}
        onSubmitEditing={save}
        returnKeyType="done"
        autoFocus
      />
    </Confirm>
  );
}
