import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {EmptyState} from '../../components/empty-state';
import {Loaded} from '../../components/loaded';
import {Screen} from '../../components/screen';
import {Skeleton} from '../../components/skeleton';
import {useSearchResults} from '../../hooks/use-search';
import {MatchList} from './components/match-list';
import {SearchBox} from './components/search-box';

export function SearchScreen() {
  const {t} = useTranslation();
  const [q, setQ] = useState('');
  const search = useSearchResults(q);

  return (
    <Screen back title={t('history.search.title')} scrolls={false}>
      <SearchBox busy={search.isFetching} onSearch={setQ} />
      {q === '' ? (
        <ScrollView contentContainerClassName="px-4">
          <EmptyState
            icon="search-outline"
            title={t('history.search.introTitle')}
            message={t('history.search.intro')}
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
          {results => <MatchList q={q} search={search} results={results} />}
        </Loaded>
      )}
    </Screen>
  );
}
