import {useTranslation} from 'react-i18next';
import {useTwins} from '../hooks/use-twins';
import type {BookEntry} from '../models/book-entry';
import {Badge} from './badge';

/** Shows nothing unless another entry is probably the same payment. */
export function TwinBadge({entry}: {entry: BookEntry}) {
  const {t} = useTranslation();
  return (
    useTwins(entry.id, entry).length > 0 && (
      <Badge status="warning" icon="copy-outline" label={t('common.twin')} />
    )
  );
}
