import {MedicalCostsScreen} from '../../screens/medical/medical-costs.screen';
import {CategoryEntriesScreen} from '../../screens/reports/category-entries.screen';
import {RecapScreen} from '../../screens/reports/recap.screen';
import {YearScreen} from '../../screens/reports/year.screen';
import {PriceHistoryScreen} from '../../screens/search/price-history.screen';
import {SearchScreen} from '../../screens/search/search.screen';
import {Stack} from '../stack';

export const historyScreens = (
  <>
    <Stack.Screen name="CategoryEntries" component={CategoryEntriesScreen} />
    <Stack.Screen name="Year" component={YearScreen} />
    <Stack.Screen name="Recap" component={RecapScreen} />
    <Stack.Screen name="Search" component={SearchScreen} />
    <Stack.Screen name="PriceHistory" component={PriceHistoryScreen} />
    <Stack.Screen name="MedicalCosts" component={MedicalCostsScreen} />
  </>
);
