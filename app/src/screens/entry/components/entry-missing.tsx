import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/button';
import {EmptyState} from '../../../components/empty-state';
import {Screen} from '../../../components/screen';
import {Skeleton} from '../../../components/skeleton';
import type {useEntry} from '../../../hooks/use-entry';

/** The screen of an entry that is loading, gone, or not on this phone. */
export function EntryMissing({
  title,
  found: {state, refetch},
}: {
  title: string;
  found: ReturnType<typeof useEntry>;
}) {
  const {t} = useTranslation();
  return (
    <Screen back title={title}>
      {state === 'loading' && <Skeleton hero />}
      {state === 'gone' && (
        <EmptyState
          icon="trash-outline"
          tone="muted"
          message={t('errors.codes.entry_deleted')}
        />
      )}
      {state === 'unavailable' && (
        <EmptyState
          icon="cloud-offline-outline"
          tone="muted"
          message={t('errors.unreachable')}>
          <Button
            small
            variant="outline"
            icon="refresh"
            label={t('common.retry')}
            onPress={refetch}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
