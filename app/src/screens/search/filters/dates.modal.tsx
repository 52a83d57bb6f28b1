import {periodMonth, shiftPeriod} from '@tsumoreshi/core/periods';
import {daysOfYear, yearOfPeriod} from '@tsumoreshi/core/reports/spans';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip, ChipGroup} from '../../../components/chip';
import {DateField} from '../../../components/date-field';
import {Sheet} from '../../../components/sheet';
import {useBook} from '../../../context/book.context';
import {useCurrentPeriod} from '../../../hooks/use-current-period';
import {useDateText} from '../../../hooks/use-date-text';
import type {FilterModalProps} from './filter';

/** This period and the last, then this year and the last, as History and the year view have them. */
export function useNamedRanges() {
  const {t} = useTranslation();
  const dateText = useDateText();
  const present = useCurrentPeriod();
  const thisYear = yearOfPeriod(present);
  const {monthStartDay} = useBook().profile;
  return [
    ...[present, shiftPeriod(present, -1)].map(period => ({
      ...period,
      label: dateText.month(periodMonth(period)),
    })),
    ...[thisYear, thisYear - 1].map(year => ({
      ...daysOfYear(year, monthStartDay),
      label: t('reports.year.name', {year}),
    })),
  ];
}

export function DatesFilterModal({
  title,
  filters,
  onApply,
  onClose,
}: FilterModalProps) {
  const {t} = useTranslation();
  const ranges = useNamedRanges();
  const [from, setFrom] = useState(filters.from);
  const [to, setTo] = useState(filters.to);
  const isReversed = !!from && !!to && to < from;

  return (
    <Sheet
      icon="calendar-outline"
      title={title}
      confirm={{
        label: t('search.filters.apply'),
        onPress: () => !isReversed && onApply({from, to}),
      }}
      onClose={onClose}>
      <ChipGroup label={title}>
        {ranges.map(({label, ...range}) => (
          <Chip
            key={label}
            label={label}
            selected={range.from === from && range.to === to}
            onPress={() => onApply(range)}
          />
        ))}
      </ChipGroup>
      <DateField
        label={t('common.from')}
        value={from ?? null}
        onChange={setFrom}
      />
      <DateField
        label={t('common.to')}
        value={to ?? null}
        error={isReversed ? t('errors.problems.ends_before_start') : undefined}
        onChange={setTo}
      />
    </Sheet>
  );
}
