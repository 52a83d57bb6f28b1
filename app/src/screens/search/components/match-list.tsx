import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {monthOf} from '@tsumoreshi/core/dates';
import {formatYen, groupDigits} from '@tsumoreshi/core/money';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {Button} from '../../../components/button';
import {EmptyState} from '../../../components/empty-state';
import {FigureStrip} from '../../../components/figure-strip';
import {ErrorNotice} from '../../../components/notice';
import {useDateText} from '../../../hooks/use-date-text';
import type {useSearchResults} from '../../../hooks/use-search';
import type {SearchResults} from '../../../sync/entries/search';
import {MatchCard, type Match} from './match-card';
import {PartialNotice} from './partial-notice';

function MatchTotals({count, expenseYen, incomeYen}: SearchResults) {
  const {t} = useTranslation();
  const found = {
    label: t('history.search.found'),
    value: t('history.search.count', {count, digits: groupDigits(count)}),
  };
  const spending = {label: t('common.spending'), value: formatYen(expenseYen)};
  const income = {
    label: t('common.income'),
    value: formatYen(incomeYen),
    tone: 'success',
  } as const;
  return (
    <FigureStrip
      figures={[
        found,
        ...(expenseYen !== 0 || incomeYen === 0 ? [spending] : []),
        ...(incomeYen !== 0 ? [income] : []),
      ]}
    />
  );
}

interface Props {
  q: string;
  search: ReturnType<typeof useSearchResults>;
  results: SearchResults;
}

export function MatchList({q, search, results}: Props) {
  const {t} = useTranslation();
  const dateText = useDateText();
  const list = useRef<FlashListRef<Match>>(null);
  const {hasNextPage, isFetching, isFetchNextPageError, fetchNextPage} = search;

  useEffect(
    () => list.current?.scrollToOffset({offset: 0, animated: false}),
    [q],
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
        <MatchCard {...item} />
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
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="search-outline"
          tone="muted"
          title={t('history.search.noneTitle')}
          message={t('history.search.none')}
        />
      }
      ListFooterComponent={
        <View className="gap-2 px-4 pb-4">
          {isFetchNextPageError && <ErrorNotice error={search.error} />}
          {hasNextPage && (
            <Button
              small
              variant="quiet"
              label={t('history.search.more')}
              busy={isFetching}
              onPress={fetchNextPage}
            />
          )}
        </View>
      }
    />
  );
}
