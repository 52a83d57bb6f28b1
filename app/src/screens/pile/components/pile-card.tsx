import {linesYen} from '@tsumoreshi/core/editing/lines';
import {formatYen} from '@tsumoreshi/core/money';
import type {Hold} from '@tsumoreshi/core/pile/holds';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {Badge} from '../../../components/badge';
import {Button, IconButton} from '../../../components/button';
import {Card} from '../../../components/card';
import {ProgressBar} from '../../../components/progress-bar';
import {useSync} from '../../../context/sync.context';
import {useDateText} from '../../../hooks/use-date-text';
import {useReadingProgress} from '../../../hooks/use-drafts';
import {isUnread, type Draft, type PileItem} from '../../../models/draft';
import {useAppNavigation} from '../../../navigations/stack';
import {readAgain} from '../../../sync/drafts/read-drafts';
import {DraftPicture} from './draft-picture';

function Unread({entryId}: {entryId: string}) {
  const {t} = useTranslation();
  const {drafts} = useSync();
  const progress = useReadingProgress(entryId);
  if (progress === 'failed') {
    return (
      <>
        <AppText variant="note" tone="danger">
          {t('pile.notRead')}
        </AppText>
        <Button
          small
          variant="outline"
          label={t('common.retry')}
          onPress={() => readAgain(drafts, entryId)}
        />
      </>
    );
  }
  const label = t(progress === undefined ? 'pile.inLine' : 'pile.reading');
  return (
    <>
      <AppText variant="row" tone="muted">
        {label}
      </AppText>
      {!!progress && <ProgressBar thin label={label} share={progress} />}
    </>
  );
}

function Summary({draft, holds}: {draft: Draft; holds?: Hold[]}) {
  const {t} = useTranslation();
  const dateText = useDateText();
  const {storeName, date, lines, refund} = draft;
  return (
    <>
      <AppText variant="strong" numberOfLines={2}>
        {storeName.trim() || t('pile.noStore')}
      </AppText>
      {(date !== null || lines.length > 0) && (
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <AppText variant="note" tone="muted">
            {date && dateText.day(date)}
          </AppText>
          <AppText variant="strong">{formatYen(linesYen(lines))}</AppText>
        </View>
      )}
      <View className="flex-row flex-wrap gap-1">
        {holds?.map(hold => (
          <Badge key={hold} status="warning" label={t(`pile.holds.${hold}`)} />
        )) ?? (
          <Badge status="success" icon="checkmark" label={t('pile.ready')} />
        )}
        {refund && <Badge icon="arrow-undo" label={t('common.refund')} />}
      </View>
    </>
  );
}

interface Props {
  item: PileItem;
  /** Why it waits, if it does. */
  holds?: Hold[];
  onDiscard: (entryId: string) => void;
}

const ROW = 'flex-1 flex-row items-center gap-3 py-2.5 pl-3';

export const PileCard = memo(function Row({item, holds, onDiscard}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {entryId} = item;
  const content = (
    <>
      <View className="h-[72px] w-14 overflow-hidden rounded-lg bg-raised">
        <DraftPicture item={item} fit="cover" />
      </View>
      <View className="flex-1 gap-1">
        {isUnread(item) ? (
          <Unread entryId={entryId} />
        ) : (
          <Summary draft={item} holds={holds} />
        )}
      </View>
    </>
  );
  return (
    <Card className="flex-row items-center">
      {isUnread(item) ? (
        <View className={ROW}>{content}</View>
      ) : (
        <Pressable
          role="button"
          onPress={() => navigation.navigate('ReceiptReview', {entryId})}
          className={`active:opacity-60 ${ROW}`}>
          {content}
        </Pressable>
      )}
      <IconButton
        icon="trash-outline"
        tone="muted"
        label={[t('entry.draft.discard'), !isUnread(item) && item.storeName]
          .filter(Boolean)
          .join(': ')}
        onPress={() => onDiscard(entryId)}
      />
    </Card>
  );
});
