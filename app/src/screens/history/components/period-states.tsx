import {isInPeriod, type Period} from '@tsumoreshi/core/periods';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {Button} from '../../../components/button';
import {EmptyState} from '../../../components/empty-state';
import {Notice} from '../../../components/notice';
import {PullToRefresh} from '../../../components/pull-to-refresh';
import {Skeleton} from '../../../components/skeleton';
import {Unavailable} from '../../../components/unavailable';
import type {PeriodEntries} from '../../../hooks/use-entries';
import {useErrorText} from '../../../hooks/use-error-text';
import {useToday} from '../../../hooks/use-today';
import {Offline} from '../../../middleware/backend-errors';
import {useAppNavigation} from '../../../navigations/stack';
import {useEarlierEntries} from '../use-earlier-entries';

/** Says why a period that is not on this phone could not be fetched. */
export function UnavailablePeriod({error, refetch}: PeriodEntries) {
  const {t} = useTranslation();
  const errorText = useErrorText();
  return (
    <Unavailable
      message={
        error instanceof Offline ? t('history.unavailable') : errorText(error)
      }
      onRetry={refetch}
    />
  );
}

/** Stands in for a period that is not wholly known, so that a part of it is never shown as its total. */
export function UnknownPeriod(loaded: PeriodEntries) {
  return (
    <ScrollView
      refreshControl={<PullToRefresh />}
      contentContainerClassName="p-4">
      {loaded.state === 'loading' ? (
        <Skeleton />
      ) : (
        <UnavailablePeriod {...loaded} />
      )}
    </ScrollView>
  );
}

interface EmptyProps {
  period: Period;
  /** Leaves room for the calendar beneath it. */
  low?: boolean;
}

function Nothing({
  message,
  low,
  children,
}: PropsWithChildren<{message: string; low?: boolean}>) {
  return low ? (
    <Notice icon="receipt-outline" message={message} />
  ) : (
    <EmptyState icon="receipt-outline" message={message}>
      {children}
    </EmptyState>
  );
}

function EmptyPresent({period, low}: EmptyProps) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const {
    entries: [latest],
    isNewBook,
  } = useEarlierEntries(period.from);

  return (
    <Nothing
      low={low}
      message={t(isNewBook ? 'common.noEntries' : 'history.empty')}>
      <Button
        small
        icon="camera"
        label={t('common.scanReceipt')}
        className="self-center px-5"
        onPress={() => navigation.navigate('ReceiptCamera')}
      />
      {latest && (
        <Button
          small
          variant="quiet"
          label={t('history.toLatest')}
          onPress={() =>
            navigation.navigate('Tabs', {
              screen: 'History',
              params: {day: latest.date},
            })
          }
        />
      )}
    </Nothing>
  );
}

export function EmptyPeriod({period, low}: EmptyProps) {
  const {t} = useTranslation();
  return isInPeriod(useToday(), period) ? (
    <EmptyPresent period={period} low={low} />
  ) : (
    <Nothing low={low} message={t('history.empty')} />
  );
}
