import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/app-text';
import {IconTile} from '../../../components/icon';
import {ListCard} from '../../../components/list-card';
import {useAppNavigation} from '../../../navigations/stack';
import {useDraft} from '../use-draft';
import {draftSummary} from './draft-summary';

/** Leads back to a receipt that was read and not registered. Shows nothing when there is none. */
export function DraftNotice() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {draft} = useDraft();
  return draft ? (
    <ListCard
      tile={<IconTile name="receipt-outline" tone="warning" />}
      title={t('entry.draft.waiting')}
      subtitle={draftSummary(draft)}
      trailing={
        <AppText variant="action" tone="link">
          {t('entry.draft.resume')}
        </AppText>
      }
      onPress={() => navigation.navigate('ReceiptReview')}
    />
  ) : null;
}
