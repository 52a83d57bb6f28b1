import {useTranslation} from 'react-i18next';
import {
  isChangedElsewhere,
  isDeletedElsewhere,
  type Operation,
} from '../../../sync/outbox/operation';
import {FailureNotice} from '../../entry/components/failure-notice';
import {ConflictChoice} from './conflict-choice';
import {SettleButtons} from './settle-buttons';

/** Why a change was not accepted, and what can be done about it. */
export function FailedChange({operation}: {operation: Operation}) {
  const {t} = useTranslation();
  const {failure} = operation;
  const isEntry = operation.kind === 'entry';
  // Only an entry can be brought back once it is deleted.
  if (isChangedElsewhere(failure) || (isEntry && isDeletedElsewhere(failure))) {
    return <ConflictChoice operation={operation} />;
  }
  const isGone = isDeletedElsewhere(failure) || failure?.code === 'not_found';
  const discard = {
    label: t('entry.detail.discardChange'),
    title: t('entry.detail.discardTitle'),
    message: t('entry.detail.discardNote'),
  };
  return (
    <>
      <FailureNotice failure={failure} />
      <SettleButtons
        operations={[operation]}
        sendLabel={isGone ? undefined : t('entry.detail.resend')}
        // An entry that never arrived is discarded by deleting it.
        discard={isEntry && operation.version === null ? undefined : discard}
      />
    </>
  );
}
