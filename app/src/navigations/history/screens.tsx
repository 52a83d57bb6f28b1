import {CategoryEntriesScreen} from '../../screens/history/category-entries.screen';
import {PriceHistoryScreen} from '../../screens/search/price-history.screen';
import {SearchScreen} from '../../screens/search/search.screen';
import {Stack} from '../stack';

export const historyScreens = (
  <>
    <Stack.Screen name="CategoryEntries" component={CategoryEntriesScreen} />
    <Stack.Screen name="Search" component={SearchScreen} />
    <Stack.Screen name="PriceHistory" component={PriceHistoryScreen} />
  </>
);
