import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../../components/dialog';
import {ErrorNotice} from '../../components/notice';
import {GroupRow, RowGroup} from '../../components/row-group';
import {Sheet} from '../../components/sheet';
import {useSession} from '../../context/session.context';
import {useToast} from '../../context/toast.context';
import {useAppNavigation} from '../../navigations/stack';

export function DeleteAccountModal({onClose}: {onClose: () => void}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'settings.deleteAccount'});
  const navigation = useAppNavigation();
  const toast = useToast();
  const [asking, setAsking] = useState(false);
  const deletion = useMutation({
    mutationFn: useSession().deleteAccount,
    onSuccess: () => toast({message: t('done')}),
  });

  function exportFirst() {
    onClose();
    navigation.navigate('Export');
  }

  return (
    <Sheet
      icon="trash-outline"
      title={t('title')}
      confirm={{label: t('next'), danger: true, onPress: () => setAsking(true)}}
      onClose={onClose}>
      <RowGroup>
        <GroupRow
          icon="book-outline"
          tone="danger"
          title={t('book')}
          note={t('bookNote')}
        />
        <GroupRow
          icon="ribbon-outline"
          tone="success"
          title={t('points')}
          note={t('pointsNote')}
        />
        <GroupRow
          icon="share-outline"
          title={t('export')}
          onPress={exportFirst}
        />
      </RowGroup>
      {asking && (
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
          onClose={() => setAsking(false)}>
          <ErrorNotice error={deletion.error} />
        </Dialog>
      )}
    </Sheet>
  );
}
