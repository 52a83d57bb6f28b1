import {useOutbox} from '../../../hooks/use-outbox';
import {FailedChange} from '../../unsent/components/failed-change';

/** Shows nothing unless the entry's last change failed. */
export function FailedActions({entryId}: {entryId: string}) {
  const operation = useOutbox(({entries}) => entries.get(entryId));
  return (
    operation?.state === 'failed' && <FailedChange operation={operation} />
  );
}
