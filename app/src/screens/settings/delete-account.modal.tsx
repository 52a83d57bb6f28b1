import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {GroupRow, RowGroup} from '../../components/row-group';
import {Sheet} from '../../components/sheet';
import {useSync} from '../../context/sync.context';
import {useAppNavigation} from '../../navigations/stack';
import {ConfirmDeletionModal} from '../account/confirm-deletion.modal';
import {AccountEnding} from '../household/components/account-ending';

export function DeleteAccountModal({onClose}: {onClose: () => void}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'settings.deleteAccount'});
  const navigation = useAppNavigation();
  const {books} = useSync();
  const [asking, setAsking] = useState(false);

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
      {asking && <ConfirmDeletionModal onClose={() => setAsking(false)} />}
    </Sheet>
  );
}
