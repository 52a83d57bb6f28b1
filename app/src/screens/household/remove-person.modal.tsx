import {useMutation} from '@tanstack/react-query';
import type {Person} from '@tsumoreshi/core/api/households';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../../components/dialog';
import {ErrorNotice} from '../../components/notice';
import {useSync} from '../../context/sync.context';
import {useExportOffer} from './use-export-offer';

export function RemovePersonModal({
  person,
  onClose,
}: {
  person: Person;
  onClose: () => void;
}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'household.remove'});
  const removal = useMutation({
    mutationFn: useSync().householdActions.remove,
    onSuccess: onClose,
  });
  return (
    <Dialog
      icon="person-remove-outline"
      title={t('title', {name: person.name})}
      message={t('message')}
      confirm={{
        label: t('confirm'),
        danger: true,
        busy: removal.isPending,
        onPress: () => removal.mutate(person.id),
      }}
      alternatives={[useExportOffer(onClose)]}
      onClose={onClose}>
      <ErrorNotice error={removal.error} />
    </Dialog>
  );
}
