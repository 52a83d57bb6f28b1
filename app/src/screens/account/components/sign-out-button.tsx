import {useMutation} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/button';
import {ErrorNotice} from '../../../components/notice';
import {useSession} from '../../../context/session.context';

/** The way out of the screens from which Settings cannot be reached. */
export function SignOutButton() {
  const {t} = useTranslation();
  const signOut = useMutation({
    mutationFn: useSession().signOut,
  });
  return (
    <>
      <ErrorNotice error={signOut.error} />
      <Button
        small
        variant="quiet"
        icon="log-out-outline"
        label={t('common.signOut')}
        busy={signOut.isPending}
        onPress={signOut.mutate}
      />
    </>
  );
}
