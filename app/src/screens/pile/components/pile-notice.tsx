import {linesYen} from '@tsumoreshi/core/editing/lines';
import {formatYen} from '@tsumoreshi/core/money';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/app-text';
import {IconTile} from '../../../components/icon';
import {ListCard} from '../../../components/list-card';
import {usePile} from '../../../hooks/use-drafts';
import {isRead, type Draft} from '../../../models/draft';
import {useAppNavigation} from '../../../navigations/stack';

const summaryOf = ({storeName, lines}: Draft) =>
  [formatYen(linesYen(lines)), storeName.trim()].filter(Boolean).join(' · ');

/** Leads to the receipts that are not registered yet, and straight into a lone one. Shows nothing when there are none. */
export function PileNotice({go = 'navigate'}: {go?: 'navigate' | 'replace'}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const items = usePile(pile => pile);
  const drafts = items.filter(isRead);
  const lone = items.length === 1 ? drafts[0] : undefined;
  const progress =
    drafts.length < items.length
      ? t('pile.progress', {read: drafts.length, all: items.length})
      : undefined;
  const open: typeof navigation.replace = navigation[go];
  return (
    items.length > 0 && (
      <ListCard
        tile={<IconTile name="receipt-outline" tone="warning" />}
        title={t('pile.waiting', {count: items.length})}
        subtitle={lone ? summaryOf(lone) : progress}
        trailing={
          <AppText variant="action" tone="link">
            {t('pile.resume')}
          </AppText>
        }
        onPress={() =>
          lone ? open('ReceiptReview', {entryId: lone.entryId}) : open('Pile')
        }
      />
    )
  );
}
