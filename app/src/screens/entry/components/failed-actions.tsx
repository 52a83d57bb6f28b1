import {useOutbox} from '../../../hooks/use-outbox';
import {FailedChange} from '../../unsent/components/failed-change';
import {RestoreNotice} from '../../unsent/components/restore-notice';

/** Shows nothing unless the entry's last change waits for the member. */
export function FailedActions({entryId}: {entryId: string}) {
  const operation = useOutbox(({entries}) => entries.get(entryId));
  if (operation?.state === 'offered') {
    return <RestoreNotice />;
  }
  return (
    operation?.state === 'failed' && <FailedChange operation={operation} />
  );
}
