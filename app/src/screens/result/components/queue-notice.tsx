import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/empty-state';
import {useEntryActions} from '../../../hooks/use-entry-actions';
import {Waiting} from '../../entry/components/waiting';

/** Waits a moment for the server's answer, then says that the receipt is queued. */
export function QueueNotice({entryId, note}: {entryId: string; note: string}) {
  const {t} = useTranslation();
  const actions = useEntryActions();
  const [waited, setWaited] = useState(false);

  useEffect(() => {
    void actions.waitForRegistration(entryId).then(() => setWaited(true));
  }, [actions, entryId]);

  return waited ? (
    <EmptyState
      icon="cloud-upload-outline"
      tone="warning"
      title={t('entry.result.queued')}
      message={note}
    />
  ) : (
    <Waiting title={t('entry.result.sending')} />
  );
}
