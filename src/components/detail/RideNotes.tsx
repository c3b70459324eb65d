import type { ReactElement } from 'react';

import { TEXT_LIMITS } from '../../constants/limits';
import { useNotes } from '../../hooks/useNotes';
import { useWording } from '../../hooks/useWording';
import type { Ride } from '../../lib/storage/types';
import { WriteFailure } from '../common/Banner';
import { TextField } from '../common/TextField';

export function RideNotes({ ride }: { ride: Ride }): ReactElement {
  const { t } = useWording();
  const { text, failed, change, finishEditing } = useNotes(ride);
  return (
    <>
      {failed && <WriteFailure />}
      <TextField
        multiline
        label={t('detail.notes')}
        placeholder={t('detail.notesPlaceholder')}
        limit={TEXT_LIMITS.notes}
        value={text}
        onChangeText={change}
        onBlur={finishEditing}
      />
    </>
  );
}
