import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/screen';

export function SettingsMenuScreen() {
  const {t} = useTranslation();
  return <Screen title={t('common.tabs.Settings')} />;
}
