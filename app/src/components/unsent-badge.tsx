import {useTranslation} from 'react-i18next';
import type {BookEntry} from '../models/book-entry';
import {Badge} from './badge';

const LOOKS = {
  queued: {status: 'warning', icon: 'time-outline'},
  failed: {status: 'danger', icon: 'alert-circle'},
} as const;

export function UnsentBadge({
  status,
}: {
  status: Exclude<BookEntry['status'], 'registered'>;
}) {
  const {t} = useTranslation();
  return <Badge {...LOOKS[status]} label={t(`common.${status}`)} />;
}
