import {FlashList, type FlashListRef} from '@shopify/flash-list';
import type {SearchCriteria} from '@tsumoreshi/core/api/search';
import {monthOf} from '@tsumoreshi/core/dates';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {Button} from '../../../components/button';
import {EmptyState} from '../../../components/empty-state';
import {ErrorNotice} from '../../../components/notice';
import {useDateText} from '../../../hooks/use-date-text';
import type {Search} from '../../../hooks/use-search';
import type {SearchResults} from '../../../sync/entries/search';
import type {Selection} from '../use-selection';
import {MatchCard, type Match} from './match-card';
import {MatchTotals} from './match-totals';
import {PartialNotice} from './partial-notice';

interface Props {
  criteria: SearchCriteria;
  search: Search;
  selection: Selection;
  results: SearchResults;
}

export function MatchList({criteria, search, selection, results}: Props) {
  const {t} = useTranslation();
  const dateText = useDateText();
  const list = useRef<FlashListRef<Match>>(null);
  const {hasNextPage, isFetching, isFetchNextPageError, fetchNextPage} = search;

  useEffect(
    () => list.current?.scrollToOffset({offset: 0, animated: false}),
    [criteria],
  );

  function renderMatch({item, index}: {item: Match; index: number}) {
    const month = monthOf(item.entry.date);
    const above = results.matches[index - 1];
    return (
      <>
        {(!above || monthOf(above.entry.date) !== month) && (
          <AppText
            role="heading"
            aria-level={2}
            variant="action"
            className="px-5 pb-2 pt-2.5">
            {dateText.month(month)}
          </AppText>
        )}
        <MatchCard {...item} selection={selection} />
      </>
    );
  }

  return (
    <FlashList
      ref={list}
      data={results.matches}
      renderItem={renderMatch}
      keyExtractor={({entry}) => entry.id}
      maintainVisibleContentPosition={{disabled: true}}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      onEndReached={() => {
        if (hasNextPage && !isFetching && !isFetchNextPageError) {
          void fetchNextPage();
        }
      }}
      ListHeaderComponent={
        <View aria-live="polite" className="gap-3 px-4 pb-1">
          <PartialNotice failure={results.failure} onRetry={search.refetch} />
          {results.count > 0 && <MatchTotals {...results} />}
          {results.count > 0 && !selection.isOn && (
            <Button
              small
              variant="quiet"
              icon="pricetags-outline"
              label={t('search.refile.start')}
              disabled={search.isPlaceholderData}
              className="-mb-3 -mr-2 -mt-2 self-end"
              onPress={() => {
                Keyboard.dismiss();
                selection.selectNone();
              }}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="search-outline"
          tone="muted"
          title={t('search.noneTitle')}
          message={t('search.none')}
        />
      }
      ListFooterComponent={
        <View className="gap-2 px-4 pb-4">
          {isFetchNextPageError && <ErrorNotice error={search.error} />}
          {hasNextPage && (
            <Button
              small
              variant="quiet"
              label={t('common.showMore')}
              busy={isFetching}
              onPress={fetchNextPage}
            />
          )}
        </View>
      }
    />
  );
}
