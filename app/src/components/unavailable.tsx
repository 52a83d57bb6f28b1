import {useTranslation} from 'react-i18next';
import {Button} from './button';
import {EmptyState} from './empty-state';

interface Props {
  message: string;
  retrying?: boolean;
  onRetry: () => void;
}

/** In place of something that is not on this phone and could not be fetched. */
export function Unavailable({message, retrying, onRetry}: Props) {
  const {t} = useTranslation();
  return (
    <EmptyState icon="cloud-offline-outline" tone="muted" message={message}>
      <Button
        small
        variant="outline"
        icon="refresh"
        label={t('common.retry')}
        busy={retrying}
        onPress={onRetry}
      />
    </EmptyState>
  );
}
