import {addMonths, type MonthKey} from '@tsumoreshi/core/dates';
import {LIMITS} from '@tsumoreshi/core/limits';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/app-text';
import {IconButton} from '../../components/button';
import {Field} from '../../components/field';
import {Sheet} from '../../components/sheet';
import {useDateText} from '../../components/use-date-text';
import {useToday} from '../../hooks/use-today';
import {GridChoice} from '../recurring/components/grid-choice';

const YEARS_A_PAGE = 12;

const yearOf = (dayOrMonth: string) => Number(dayOrMonth.slice(0, 4));
const FIRST_YEAR = yearOf(LIMITS.firstDate);
const LAST_YEAR = yearOf(LIMITS.lastDate);

/** Page 0 ends with this year, so that any month of a ten-year book is two taps away. */
const yearsOn = (page: number, thisYear: number) =>
  Array.from(
    {length: YEARS_A_PAGE},
    (_, at) => thisYear + (page - 1) * YEARS_A_PAGE + at + 1,
  ).filter(year => year >= FIRST_YEAR && year <= LAST_YEAR);

interface Props {
  shown: MonthKey;
  onPick: (month: MonthKey) => void;
  onClose: () => void;
}

export function MonthJumpModal({shown, onPick, onClose}: Props) {
  const {t} = useTranslation();
  const dateText = useDateText();
  const thisYear = yearOf(useToday());
  const [year, setYear] = useState(yearOf(shown));
  const [page, setPage] = useState(Math.ceil((year - thisYear) / YEARS_A_PAGE));
  const years = yearsOn(page, thisYear);
  const months = Array.from({length: 12}, (_, at) =>
    addMonths(`${year}-01`, at),
  );

  return (
    <Sheet
      icon="calendar-outline"
      title={t('history.jump.title')}
      onClose={onClose}>
      <View className="-mt-2">
        <View className="-mr-3 flex-row items-center">
          <AppText variant="label" tone="link" className="flex-1">
            {t('history.jump.year')}
          </AppText>
          <IconButton
            icon="chevron-back"
            label={t('history.jump.earlier')}
            disabled={years.includes(FIRST_YEAR)}
            onPress={() => setPage(page - 1)}
          />
          <IconButton
            icon="chevron-forward"
            label={t('history.jump.later')}
            disabled={years.includes(LAST_YEAR)}
            onPress={() => setPage(page + 1)}
          />
        </View>
        <View
          role="radiogroup"
          aria-label={t('history.jump.year')}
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
      <Field label={t('history.jump.month')}>
        <View
          role="radiogroup"
          aria-label={t('history.jump.month')}
          className="-mx-[3px] flex-row flex-wrap">
          {months.map(month => (
            <GridChoice
              key={month}
              text={dateText.monthName(month)}
              label={dateText.month(month)}
              selected={month === shown}
              className="w-1/4"
              onPress={() => {
                onClose();
                onPick(month);
              }}
            />
          ))}
        </View>
      </Field>
    </Sheet>
  );
}
