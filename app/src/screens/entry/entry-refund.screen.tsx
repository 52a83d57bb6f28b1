import {useTranslation} from 'react-i18next';
import {useEntry} from '../../hooks/use-entry';
import type {ScreenProps} from '../../models/routes';
import {EntryMissing} from './components/entry-missing';
import {RefundForm} from './forms/refund-form';

export function EntryRefundScreen({route}: ScreenProps<'EntryRefund'>) {
  const {t} = useTranslation();
  const found = useEntry(route.params.entryId);
  return found.entry ? (
    <RefundForm purchase={found.entry} />
  ) : (
    <EntryMissing title={t('entry.refund.title')} found={found} />
  );
}
