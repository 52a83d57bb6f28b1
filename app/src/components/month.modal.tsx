import {addMonths, yearOf, type MonthKey} from '@tsumoreshi/core/dates';
import {LIMITS} from '@tsumoreshi/core/limits';
import {useState, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDateText} from '../hooks/use-date-text';
import {useToday} from '../hooks/use-today';
import {AppText} from './app-text';
import {IconButton} from './button';
import {Field} from './field';
import {GridChoice} from './grid-choice';
import {Sheet} from './sheet';

const YEARS_A_PAGE = 12;

const FIRST_YEAR = yearOf(LIMITS.firstDate);
const LAST_YEAR = yearOf(LIMITS.lastDate);

/** Page 0 ends with `lastYear`. Any month of a ten-year book is two taps away. */
const yearsOn = (page: number, lastYear: number) =>
  Array.from(
    {length: YEARS_A_PAGE},
    (_, at) => lastYear + (page - 1) * YEARS_A_PAGE + at + 1,
  ).filter(year => year >= FIRST_YEAR && year <= LAST_YEAR);

interface Props extends PropsWithChildren {
  title: string;
  value: MonthKey | null;
  /** How many of the years first on offer lie in the future. */
  yearsAhead?: number;
  onPick: (month: MonthKey) => void;
  onClose: () => void;
}

export function MonthModal({
  title,
  value,
  yearsAhead = 0,
  onPick,
  onClose,
  children,
}: Props) {
  const {t} = useTranslation();
  const dateText = useDateText();
  const today = useToday();
  const lastYear = yearOf(today) + yearsAhead;
  const [year, setYear] = useState(yearOf(value ?? today));
  const [page, setPage] = useState(Math.ceil((year - lastYear) / YEARS_A_PAGE));
  const years = yearsOn(page, lastYear);
  const months = Array.from({length: 12}, (_, at) =>
    addMonths(`${year}-01`, at),
  );

  return (
    <Sheet icon="calendar-outline" title={title} onClose={onClose}>
      <View className="-mt-2">
        <View className="-mr-3 flex-row items-center">
          <AppText variant="label" tone="link" className="flex-1">
            {t('common.monthSheet.year')}
          </AppText>
          <IconButton
            icon="chevron-back"
            label={t('common.monthSheet.earlier')}
            disabled={years.includes(FIRST_YEAR)}
            onPress={() => setPage(page - 1)}
          />
          <IconButton
            icon="chevron-forward"
            label={t('common.monthSheet.later')}
            disabled={years.includes(LAST_YEAR)}
            onPress={() => setPage(page + 1)}
          />
        </View>
        <View
          role="radiogroup"
          aria-label={t('common.monthSheet.year')}
          className="-mx-[3px] flex-row flex-wrap">
          {years.map(offered => (
            <GridChoice
              key={offered}
              text={String(offered)}
              selected={offered === year}
              className="w-1/4"
              onPress={() => setYear(offered)}
            />
          ))}
        </View>
      </View>
      <Field label={t('common.monthSheet.month')}>
        <View
          role="radiogroup"
          aria-label={t('common.monthSheet.month')}
          className="-mx-[3px] flex-row flex-wrap">
          {months.map(month => (
            <GridChoice
              key={month}
              text={dateText.monthName(month)}
              label={dateText.month(month)}
              selected={month === value}
              className="w-1/4"
              onPress={() => {
                onClose();
                onPick(month);
              }}
            />
          ))}
        </View>
      </Field>
      {children}
    </Sheet>
  );
}
