import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/empty-state';
import {Screen} from '../../../components/screen';
import {Skeleton} from '../../../components/skeleton';
import {Unavailable} from '../../../components/unavailable';
import type {useEntry} from '../../../hooks/use-entry';
import {useErrorText} from '../../../hooks/use-error-text';

/** The screen of an entry that is loading, gone, or not on this phone. */
export function EntryMissing({
  title,
  found: {state, error, refetch},
}: {
  title: string;
  found: ReturnType<typeof useEntry>;
}) {
  const {t} = useTranslation();
  const errorText = useErrorText();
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
        <Unavailable message={errorText(error)} onRetry={refetch} />
      )}
    </Screen>
  );
}
