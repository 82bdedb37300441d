import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {MenuRow, type Option, useDialogs} from '../../components';
import {usePreferences} from '../../hooks/useSession';
import {useRuntime} from '../../store/contexts';
import type {Language} from '../../store/preferences';
import {setLanguage} from '../../utils/i18n';

export function LanguageRow(): ReactElement {
  const {t} = useTranslation();
  const dialogs = useDialogs();
  const {preferences} = useRuntime();
  const {language} = usePreferences();

  // Each language is named in itself, so that anyone can find theirs.
  const options: Option<Language | undefined>[] = [
    {value: undefined, label: t('settings.deviceLanguage')},
    {value: 'es', label: 'Español'},
    {value: 'en', label: 'English'},
  ];
  const selected = options.find(option => option.value === language);

  async function chooseLanguage() {
    const option = await dialogs.chooseOption({title: t('settings.language'), options, selected});
    if (option) {
      preferences.setState({language: option.value});
      await setLanguage(option.value);
    }
  }

  return (
    <MenuRow
      icon="translate"
      title={t('settings.language')}
      subtitle={selected?.label}
      onPress={chooseLanguage}
    />
  );
}
