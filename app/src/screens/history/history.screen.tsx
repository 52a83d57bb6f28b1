import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/screen';

export function HistoryScreen() {
  const {t} = useTranslation();
  return <Screen title={t('common.tabs.History')} />;
}
