import {useIsFocused} from '@react-navigation/native';
import {formatYen} from '@tsumoreshi/core/money';
import {netYen} from '@tsumoreshi/core/pile/net-yen';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/app-text';
import {IconButton} from '../../components/button';
import {ErrorNotice, Notice} from '../../components/notice';
import {ProgressBar} from '../../components/progress-bar';
import {Screen} from '../../components/screen';
import type {ScreenProps} from '../../models/routes';
import {TotalBar} from '../entry/lines/total-bar';
import {DiscardDraftModal} from './components/discard-draft.modal';
import {PileCard} from './components/pile-card';
import {useRegisterAll} from './use-register-all';
import {useSortedPile} from './use-sorted-pile';

function ReadingProgress({read, all}: {read: number; all: number}) {
  const {t} = useTranslation();
  const label = t('pile.progress', {read, all});
  return (
    <View className="gap-2">
      <AppText variant="strong">{label}</AppText>
      <ProgressBar thin label={label} share={read / all} />
      <AppText variant="note" tone="muted">
        {t('pile.progressNote')}
      </AppText>
    </View>
  );
}

export function PileScreen({navigation}: ScreenProps<'Pile'>) {
  const {t} = useTranslation();
  const {items, unreadCount, isLookingForTwins, ready, holds} = useSortedPile();
  const {error, busy, registerAll} = useRegisterAll();
  const [discardingId, setDiscardingId] = useState<string>();
  const readyYen = netYen(ready.map(({content}) => content));

  const isCleared = useIsFocused() && items.length === 0 && !busy;
  useEffect(() => {
    if (isCleared) {
      navigation.goBack();
    }
  }, [isCleared, navigation]);

  return (
    <Screen
      back
      title={t('pile.title')}
      book={{isDestination: true}}
      actions={
        <IconButton
          icon="camera-outline"
          tone="white"
          label={t('pile.addMore')}
          disabled={busy}
          onPress={() => navigation.navigate('ReceiptCamera', {mode: 'pile'})}
        />
      }
      footer={
        ready.length > 0 && (
          <>
            <ErrorNotice error={error} />
            <TotalBar
              action={{
                label: t('pile.register', {count: ready.length}),
                busy: busy || isLookingForTwins,
                onPress: () => registerAll(ready),
              }}>
              <AppText variant="label" tone="muted">
                {t('pile.readyOf', {ready: ready.length, all: items.length})}
              </AppText>
              <AppText variant="figure">{formatYen(readyYen)}</AppText>
            </TotalBar>
          </>
        )
      }>
      {unreadCount > 0 ? (
        <ReadingProgress read={items.length - unreadCount} all={items.length} />
      ) : (
        holds.size > 0 && (
          <Notice message={t('pile.heldNote', {count: holds.size})} />
        )
      )}
      <View pointerEvents={busy ? 'none' : 'auto'} className="gap-3">
        {items.map(item => (
          <PileCard
            key={item.entryId}
            item={item}
            holds={holds.get(item.entryId)}
            onDiscard={setDiscardingId}
          />
        ))}
      </View>
      {discardingId && (
        <DiscardDraftModal
          entryId={discardingId}
          onClose={() => setDiscardingId(undefined)}
        />
      )}
    </Screen>
  );
}
