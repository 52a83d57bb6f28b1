import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../../components/dialog';
import {ErrorNotice} from '../../components/notice';
import {useSession} from '../../context/session.context';
import {useToast} from '../../context/toast.context';

/** The last question before the account is deleted. */
export function ConfirmDeletionModal({onClose}: {onClose: () => void}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'settings.deleteAccount'});
  const toast = useToast();
  const deletion = useMutation({
    mutationFn: useSession().deleteAccount,
    onSuccess: () => toast({message: t('done')}),
  });
  return (
    <Dialog
      icon="warning-outline"
      title={t('lastTitle')}
      message={t('lastMessage')}
      confirm={{
        label: t('confirm'),
        danger: true,
        busy: deletion.isPending,
        onPress: deletion.mutate,
      }}
      onClose={onClose}>
      <ErrorNotice error={deletion.error} />
    </Dialog>
  );
}
