import { type ReactElement, useState } from 'react';
import { useDispatch } from 'react-redux';

import { TEXT_LIMITS } from '../../constants/limits';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useWording } from '../../hooks/useWording';
import { tidyLine } from '../../lib/text/typedText';
import { defaultActivityChosen, profileChanged } from '../../store/profile';
import { ActivityRow } from '../common/ActivityRow';
import { Row, RowGroup } from '../common/Row';
import { TextPrompt } from '../common/TextPrompt';

export function ProfileSettings(): ReactElement {
  const dispatch = useDispatch();
  const { t } = useWording();
  const { displayName, defaultActivity } = useAppSelector((state) => state.profile);
  const [naming, setNaming] = useState(false);

  function saveName(typed: string): void {
    setNaming(false);
    dispatch(profileChanged({ displayName: tidyLine(typed, TEXT_LIMITS.displayName) }));
  }

  return (
    <>
      <RowGroup title={t('settings.profile')}>
        <Row
          label={t('settings.displayName')}
          value={displayName || t('settings.addName')}
          icon="pencil-outline"
          onPress={() => setNaming(true)}
        />
        <ActivityRow
          label={t('settings.defaultActivity')}
          value={defaultActivity}
          onChange={(activity) => dispatch(defaultActivityChosen(activity))}
        />
      </RowGroup>
      {naming && (
        <TextPrompt
          title={t('settings.nameQuestion')}
          label={t('settings.displayName')}
          placeholder={t('settings.addName')}
          initial={displayName}
          limit={TEXT_LIMITS.displayName}
          onSave={saveName}
          onClose={() => setNaming(false)}
        />
      )}
    </>
  );
}
