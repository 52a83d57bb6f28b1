import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/notice';
import {useErrorText} from '../../../hooks/use-error-text';
import {useOnline} from '../../../hooks/use-online';
import {Offline} from '../../../middleware/backend-errors';

interface Props {
  failure: unknown;
  onRetry: () => void;
}

/** Says that only this phone's months were searched, and why. Shows nothing if the server answered. */
export function PartialNotice({failure, onRetry}: Props) {
  const {t} = useTranslation();
  const errorText = useErrorText();
  const online = useOnline();
  if (!failure) {
    return null;
  }
  return (
    <Notice
      status="warning"
      message={
        failure instanceof Offline
          ? t('search.offline')
          : t('search.partial', {cause: errorText(failure)})
      }
      action={online ? {label: t('common.retry'), onPress: onRetry} : undefined}
    />
  );
}
