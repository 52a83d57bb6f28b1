import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './button';
import {EmptyState} from './empty-state';
import {Skeleton} from './skeleton';
import {useErrorText} from './use-error-text';

export interface Query<Data> {
  data: Data | undefined;
  error: unknown;
  isPaused: boolean;
  isFetching: boolean;
  refetch: () => unknown;
}

interface Props<Data> {
  query: Query<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, even stale, whenever there is any. Otherwise a skeleton, or why it failed with a retry. */
export function Loaded<Data>({
  query,
  skeleton = <Skeleton />,
  children,
}: Props<Data>) {
  const {t} = useTranslation();
  const errorText = useErrorText();
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (!query.error && !query.isPaused) {
    return skeleton;
  }
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="muted"
      message={query.error ? errorText(query.error) : t('errors.unreachable')}>
      <Button
        small
        variant="outline"
        icon="refresh"
        label={t('common.retry')}
        busy={query.isFetching}
        onPress={query.refetch}
      />
    </EmptyState>
  );
}
