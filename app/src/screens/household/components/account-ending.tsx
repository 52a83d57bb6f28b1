import {useTranslation} from 'react-i18next';
import {GroupRow, RowGroup} from '../../../components/row-group';
import {useSync} from '../../../context/sync.context';
import {wayOutOf} from '../leave.modal';
import {useExportOffer} from '../use-export-offer';

/** What deleting the account does to the member's household, if they have one. */
export function AccountEnding({onClose}: {onClose: () => void}) {
  const {t} = useTranslation(undefined, {keyPrefix: 'household'});
  const {household} = useSync();
  const exporting = useExportOffer(onClose);
  return (
    household && (
      <RowGroup title={t('title')}>
        {wayOutOf(household).way === 'delete' ? (
          <GroupRow
            icon="people-outline"
            tone="danger"
            title={t('delete.book')}
            note={t('delete.bookNote')}
          />
        ) : (
          <GroupRow
            icon="people-outline"
            tone="warning"
            title={t('deleteAccount.entries')}
            note={t('deleteAccount.entriesNote')}
          />
        )}
        <GroupRow
          icon="share-outline"
          title={exporting.label}
          onPress={exporting.onPress}
        />
      </RowGroup>
    )
  );
}
