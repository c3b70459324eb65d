import type { ReactElement } from 'react';
import { useDispatch } from 'react-redux';

import { LANGUAGES } from '../../constants/languages';
import { THEME_CHOICES } from '../../constants/theme';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useWording } from '../../hooks/useWording';
import { settingsChanged } from '../../store/settings';
import { Row, RowGroup } from '../common/Row';
import { Segmented } from '../common/Segmented';

export function AppearanceSettings(): ReactElement {
  const dispatch = useDispatch();
  const { t, language: chosenLanguage } = useWording();
  const chosenTheme = useAppSelector((state) => state.settings.theme);
  return (
    <RowGroup title={t('settings.appearance')}>
      <Row label={t('settings.theme')}>
        <Segmented
          label={t('settings.theme')}
          options={THEME_CHOICES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
          value={chosenTheme}
          onChange={(theme) => dispatch(settingsChanged({ theme }))}
        />
      </Row>
      <Row label={t('settings.language')}>
        <Segmented
          label={t('settings.language')}
          options={LANGUAGES.map((value) => ({ value, label: t('settings.languageName', { lng: value }) }))}
          value={chosenLanguage}
          onChange={(language) => dispatch(settingsChanged({ language }))}
        />
      </Row>
    </RowGroup>
  );
}
