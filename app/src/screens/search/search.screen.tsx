import type {SearchFilters} from '@tsumoreshi/core/api/search';
import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {EmptyState} from '../../components/empty-state';
import {Loaded} from '../../components/loaded';
import {Screen} from '../../components/screen';
import {Skeleton} from '../../components/skeleton';
import {hasCriteria, useSearchResults} from '../../hooks/use-search';
import type {ScreenProps} from '../../models/routes';
import {MatchList} from './components/match-list';
import {SearchBox} from './components/search-box';
import {SelectionBar} from './components/selection-bar';
import {FilterBar} from './filters/filter-bar';
import {useSelection} from './use-selection';

export function SearchScreen({route}: ScreenProps<'Search'>) {
  const {t} = useTranslation();
  const [q, setQ] = useState('');
  const [filters, setFilters] = useState<SearchFilters>(route.params ?? {});
  const criteria = useMemo(
    () => ({...filters, q: q || undefined}),
    [filters, q],
  );
  const search = useSearchResults(criteria);
  const selection = useSelection(search.data?.count ?? 0);
  const {end: endSelection} = selection;

  useEffect(endSelection, [criteria, endSelection]);

  return (
    <Screen
      back
      title={t('search.title')}
      scrolls={false}
      footer={
        selection.isOn && <SelectionBar search={search} selection={selection} />
      }>
      <SearchBox
        autoFocus={!route.params}
        busy={search.isFetching}
        onSearch={setQ}
      />
      <FilterBar filters={filters} onChange={setFilters} />
      {!hasCriteria(criteria) ? (
        <ScrollView contentContainerClassName="px-4">
          <EmptyState
            icon="search-outline"
            title={t('search.introTitle')}
            message={t('search.intro')}
          />
        </ScrollView>
      ) : (
        <Loaded
          query={search}
          skeleton={
            <View className="px-4">
              <Skeleton />
            </View>
          }>
          {results => (
            <MatchList
              criteria={criteria}
              selection={selection}
              search={search}
              results={results}
            />
          )}
        </Loaded>
      )}
    </Screen>
  );
}
