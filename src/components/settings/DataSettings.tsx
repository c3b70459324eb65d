import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { RIDES } from '../../hooks/useRideQueries';
import { useRuntime } from '../../hooks/useRuntime';
import { useWording } from '../../hooks/useWording';
import { Confirm } from '../common/Confirm';
import { Row, RowGroup } from '../common/Row';
import { TextField } from '../common/TextField';

const WORD = 'DELETE';

function DeleteAllPrompt({ onClose }: { onClose(): void }): ReactElement {
  const { deleteAllData } = useRuntime();
  const queries = useQueryClient();
  const { t } = useWording();
  const [typed, setTyped] = useState('');
  const deleting = useMutation({
    mutationFn: () => deleteAllData(() => queries.resetQueries({ queryKey: [RIDES] })),
    onSuccess() {
      queries.removeQueries({ type: 'inactive' });
      onClose();
      router.navigate('/');
    },
  });
  const confirmed = typed.trim().toUpperCase() === WORD;
  return (
    <Confirm
      title={t('settings.deleteAll.title')}
      message={t('settings.deleteAll.body')}
      action={{ kind: 'danger', label: t('settings.deleteAll.action'), disabled: !confirmed, onPress: deleting.mutate }}
      progress={deleting}
      onClose={onClose}
    >
      <TextField
        label={t('settings.deleteAll.field', { word: WORD })}
        limit={4 * WORD.length}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
    </Confirm>
  );
}

export function DataSettings(): ReactElement {
  const { t } = useWording();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <RowGroup title={t('settings.data')}>
        <Row
          color="danger"
          label={t('settings.deleteAll.label')}
          detail={t('settings.deleteAll.detail')}
          onPress={() => setAsking(true)}
        />
      </RowGroup>
      {asking && <DeleteAllPrompt onClose={() => setAsking(false)} />}
    </>
  );
}
