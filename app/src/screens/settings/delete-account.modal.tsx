import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Dialog} from '../../components/dialog';
import {ErrorNotice} from '../../components/notice';
import {GroupRow, RowGroup} from '../../components/row-group';
import {Sheet} from '../../components/sheet';
import {useSession} from '../../context/session.context';
import {useSync} from '../../context/sync.context';
import {useToast} from '../../context/toast.context';
import {useAppNavigation} from '../../navigations/stack';
import {AccountEnding} from '../household/components/account-ending';

export function DeleteAccountModal({onClose}: {onClose: () => void}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'settings.deleteAccount'});
  const navigation = useAppNavigation();
  const {books} = useSync();
  const toast = useToast();
  const [asking, setAsking] = useState(false);
  const deletion = useMutation({
    mutationFn: useSession().deleteAccount,
    onSuccess: () => toast({message: t('done')}),
  });

  async function exportFirst() {
    await books.show(books.own);
    onClose();
    navigation.navigate('Export');
  }

  return (
    <Sheet
      icon="trash-outline"
      title={t('title')}
      confirm={{label: t('next'), danger: true, onPress: () => setAsking(true)}}
      onClose={onClose}>
      <AccountEnding onClose={onClose} />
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
