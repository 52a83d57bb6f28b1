import {useTranslation} from 'react-i18next';
import {Dialog} from '../../components/dialog';
import {ErrorNotice} from '../../components/notice';
import {useDeleteRecurring} from '../../hooks/use-recurring';

interface Props {
  id: string;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteRecurringModal({id, onDeleted, onClose}: Props) {
  const {t} = useTranslation();
  const remove = useDeleteRecurring();
  return (
    <Dialog
      icon="trash-outline"
      title={t('transfer.recurring.removeTitle')}
      message={t('transfer.recurring.pastStay')}
      confirm={{
        label: t('common.delete'),
        danger: true,
        busy: remove.isPending,
        onPress: () => remove.mutate(id, {onSuccess: onDeleted}),
      }}
      onClose={onClose}>
      <ErrorNotice error={remove.error} />
    </Dialog>
  );
}
