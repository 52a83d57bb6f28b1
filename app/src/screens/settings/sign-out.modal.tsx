import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../../components/dialog';
import {ErrorNotice, Notice} from '../../components/notice';
import {useSession} from '../../context/session.context';
import {useUnsent} from '../../hooks/use-unsent';

export function SignOutModal({onClose}: {onClose: () => void}) {
  const {t} = useTranslation();
  const signOut = useMutation({mutationFn: useSession().signOut});
  const {count} = useUnsent();
  return (
    <Dialog
      icon="log-out-outline"
      title={t('settings.signOut.title')}
      message={t('settings.signOut.message')}
      confirm={{
        label: t('settings.signOut.confirm'),
        busy: signOut.isPending,
        onPress: signOut.mutate,
      }}
      onClose={onClose}>
      {count > 0 && (
        <Notice
          status="warning"
          message={t('settings.signOut.unsent', {count})}
        />
      )}
      <ErrorNotice error={signOut.error} />
    </Dialog>
  );
}
