import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/notice';
import {useOnline} from '../../../hooks/use-online';

export function OfflineNotice({onRetry}: {onRetry: () => void}) {
  const {t} = useTranslation();
  const online = useOnline();
  return (
    <Notice
      status="warning"
      icon="cloud-offline-outline"
      message={t('history.search.offline')}
      action={online ? {label: t('common.retry'), onPress: onRetry} : undefined}
    />
  );
}
