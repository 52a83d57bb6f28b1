import {RecurringEditorScreen} from '../../screens/recurring/recurring-editor.screen';
import {RecurringScreen} from '../../screens/recurring/recurring.screen';
import {ExportScreen} from '../../screens/transfer/export.screen';
import {ImportScreen} from '../../screens/transfer/import.screen';
import {Stack} from '../stack';

export const transferScreens = (
  <>
    <Stack.Screen name="Import" component={ImportScreen} />
    <Stack.Screen name="Export" component={ExportScreen} />
    <Stack.Screen name="Recurring" component={RecurringScreen} />
    <Stack.Screen name="RecurringEditor" component={RecurringEditorScreen} />
  </>
);
