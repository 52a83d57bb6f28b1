import type {Day} from '@tsumoreshi/core/dates';
import {
  periodContaining,
  shiftPeriod,
  type Period,
} from '@tsumoreshi/core/periods';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '../../../components/chip';
import {DateField} from '../../../components/date-field';
import {useBook} from '../../../context/book.context';
import {useToday} from '../../../hooks/use-today';

export function calendarYear(today: Day, yearsBack = 0): Period {
  const year = Number(today.slice(0, 4)) - yearsBack;
  return {from: `${year}-01-01`, to: `${year}-12-31`};
}

interface Props {
  range: Period;
  onChange: (range: Period) => void;
}

export function RangeFields({range, onChange}: Props) {
  const {t} = useTranslation();
  const today = useToday();
  const month = periodContaining(today, useBook().profile.monthStartDay);
  const presets = [
    ['thisMonth', month],
    ['lastMonth', shiftPeriod(month, -1)],
    ['thisYear', calendarYear(today)],
    ['lastYear', calendarYear(today, 1)],
  ] as const;

  return (
    <View className="gap-4">
      <View
        role="radiogroup"
        aria-label={t('transfer.export.range')}
        className="flex-row flex-wrap gap-2">
        {presets.map(([name, preset]) => (
          <Chip
            key={name}
            label={t(`transfer.export.presets.${name}`)}
            selected={preset.from === range.from && preset.to === range.to}
            onPress={() => onChange(preset)}
          />
        ))}
      </View>
      <DateField
        label={t('common.from')}
        value={range.from}
        onChange={from => onChange({...range, from})}
      />
      <DateField
        label={t('common.to')}
        value={range.to}
        error={
          range.to < range.from
            ? t('errors.problems.ends_before_start')
            : undefined
        }
        onChange={to => onChange({...range, to})}
      />
    </View>
  );
}
