import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useErrorText} from '../hooks/use-error-text';
import {Skeleton} from './skeleton';
import {Unavailable} from './unavailable';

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
    <Unavailable
      message={query.error ? errorText(query.error) : t('errors.offline')}
      retrying={query.isFetching}
      onRetry={query.refetch}
    />
  );
}
