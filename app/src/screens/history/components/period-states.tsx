import {isInPeriod, shiftPeriod, type Period} from '@tsumoreshi/core/periods';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {Button} from '../../../components/button';
import {EmptyState} from '../../../components/empty-state';
import {Notice} from '../../../components/notice';
import {Skeleton} from '../../../components/skeleton';
import {Unavailable} from '../../../components/unavailable';
import {useEntries, type PeriodEntries} from '../../../hooks/use-entries';
import {useToday} from '../../../hooks/use-today';
import {useAppNavigation} from '../../../navigations/stack';

/** Stands in for a period that is not wholly known, so that a part of it is never shown as its total. */
export function UnknownPeriod({state, refetch}: PeriodEntries) {
  const {t} = useTranslation();
  return (
    <ScrollView contentContainerClassName="p-4">
      {state === 'loading' ? (
        <Skeleton />
      ) : (
        <Unavailable message={t('history.unavailable')} onRetry={refetch} />
      )}
    </ScrollView>
  );
}

/** `low` leaves room for the calendar beneath it. */
export function EmptyPeriod({period, low}: {period: Period; low?: boolean}) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const isPresent = isInPeriod(useToday(), period);
  const before = useEntries(shiftPeriod(period, -1));
  const isNewBook =
    isPresent && before.state === 'ready' && before.entries.length === 0;
  const message = t(isNewBook ? 'common.noEntries' : 'history.empty');

  if (low) {
    return <Notice icon="receipt-outline" message={message} />;
  }
  return (
    <EmptyState icon="receipt-outline" message={message}>
      {isPresent && (
        <Button
          small
          icon="camera"
          label={t('common.scanReceipt')}
          className="self-center px-5"
          onPress={() => navigation.navigate('ReceiptCamera')}
        />
      )}
    </EmptyState>
  );
}
