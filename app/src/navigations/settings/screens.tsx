import {BudgetsScreen} from '../../screens/settings/budgets.screen';
import {CategoryListScreen} from '../../screens/settings/category-list.screen';
import {FaqScreen} from '../../screens/settings/faq.screen';
import {WallpaperScreen} from '../../screens/settings/wallpaper.screen';
import {Stack} from '../stack';

export const settingsScreens = (
  <>
    <Stack.Screen name="Budgets" component={BudgetsScreen} />
    <Stack.Screen name="Categories" component={CategoryListScreen} />
    <Stack.Screen name="Faq" component={FaqScreen} />
    <Stack.Screen name="Wallpaper" component={WallpaperScreen} />
  </>
);
