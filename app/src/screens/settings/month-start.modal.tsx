import {LIMITS} from '@tsumoreshi/core/limits';
import {periodContaining, periodMonth} from '@tsumoreshi/core/periods';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/app-text';
import {GridChoice} from '../../components/grid-choice';
import {Sheet} from '../../components/sheet';
import {useBook} from '../../context/book.context';
import {useDateText} from '../../hooks/use-date-text';
import {useToday} from '../../hooks/use-today';
import {useChangeMonthStart} from './use-change-month-start';

const DAYS = Array.from({length: LIMITS.lastMonthStartDay}, (_, at) => at + 1);

interface Props {
  onClose: () => void;
  /** In place of `onClose`. */
  onSaved?: () => void;
}

export function MonthStartModal({onClose, onSaved = onClose}: Props) {
  const {t} = useTranslation();
  const dateText = useDateText();
  const today = useToday();
  const change = useChangeMonthStart();
  const [monthStartDay, setMonthStartDay] = useState(
    useBook().profile.monthStartDay,
  );
  const period = periodContaining(today, monthStartDay);
  const title = t('settings.monthStart.title');

  return (
    <Sheet
      icon="calendar-outline"
      title={title}
      error={change.error}
      confirm={{
        label: t('common.save'),
        busy: change.isPending,
        onPress: () => change.mutate(monthStartDay, {onSuccess: onSaved}),
      }}
      onClose={onClose}>
      <View
        accessible
        aria-live="polite"
        className="items-center rounded-card bg-raised p-3">
        <AppText variant="label" tone="muted">
          {t('settings.monthStart.period', {
            month: dateText.monthName(periodMonth(period)),
          })}
        </AppText>
        <AppText variant="title">{dateText.period(period)}</AppText>
        <AppText variant="note" tone="muted" className="text-center">
          {t('settings.monthStart.points')}
        </AppText>
      </View>
      <View
        role="radiogroup"
        aria-label={title}
        className="-mx-3.5 flex-row flex-wrap">
        {DAYS.map(day => (
          <GridChoice
            key={day}
            text={String(day)}
            selected={day === monthStartDay}
            className="w-[14.28%]"
            onPress={() => setMonthStartDay(day)}
          />
        ))}
      </View>
    </Sheet>
  );
}
