import {EntryCopyScreen} from '../../screens/entry/entry-copy.screen';
import {EntryDetailScreen} from '../../screens/entry/entry-detail.screen';
import {EntryEditScreen} from '../../screens/entry/entry-edit.screen';
import {EntryRefundScreen} from '../../screens/entry/entry-refund.screen';
import {ManualEntryScreen} from '../../screens/entry/manual-entry.screen';
import {PileScreen} from '../../screens/pile/pile.screen';
import {ReceiptCameraScreen} from '../../screens/receipt/receipt-camera.screen';
import {ReceiptReviewScreen} from '../../screens/receipt/receipt-review.screen';
import {PileResultScreen} from '../../screens/result/pile-result.screen';
import {RegistrationResultScreen} from '../../screens/result/registration-result.screen';
import {Stack} from '../stack';

export const newEntryScreens = (
  <>
    <Stack.Screen
      name="ReceiptCamera"
      component={ReceiptCameraScreen}
      options={{animation: 'fade'}}
    />
    {/* Frozen under Review, where each key would sort the whole pile again. */}
    <Stack.Screen
      name="Pile"
      component={PileScreen}
      options={{freezeOnBlur: true}}
    />
    <Stack.Screen name="PileResult" component={PileResultScreen} />
    <Stack.Screen name="ReceiptReview" component={ReceiptReviewScreen} />
    <Stack.Screen
      name="RegistrationResult"
      component={RegistrationResultScreen}
    />
    <Stack.Screen name="ManualEntry" component={ManualEntryScreen} />
  </>
);

export const savedEntryScreens = (
  <>
    <Stack.Screen name="EntryDetail" component={EntryDetailScreen} />
    <Stack.Screen name="EntryEdit" component={EntryEditScreen} />
    <Stack.Screen name="EntryCopy" component={EntryCopyScreen} />
    <Stack.Screen name="EntryRefund" component={EntryRefundScreen} />
  </>
);
