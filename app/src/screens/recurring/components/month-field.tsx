import {addMonths, type MonthKey} from '@tsumoreshi/core/dates';
import {LIMITS} from '@tsumoreshi/core/limits';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {IconButton} from '../../../components/button';
import {ChoiceField, type FieldProps} from '../../../components/field';
import {Sheet} from '../../../components/sheet';
import {useDateText} from '../../../components/use-date-text';
import {useToday} from '../../../hooks/use-today';
import {GridChoice} from './grid-choice';

const yearOf = (dayOrMonth: string) => Number(dayOrMonth.slice(0, 4));

const monthsOf = (year: number) =>
  Array.from({length: 12}, (_, at) => addMonths(`${year}-01`, at));

interface Props extends FieldProps {
  value: MonthKey | null;
  onChange: (month: MonthKey) => void;
  /** Offers "No end". */
  onClear?: () => void;
}

export function MonthField({value, onChange, onClear, ...field}: Props) {
  const {t} = useTranslation();
  const dateText = useDateText();
  const today = useToday();
  // The year on show, while the sheet is open.
  const [year, setYear] = useState<number | null>(null);
  const close = () => setYear(null);
  const noEnd = t('transfer.recurring.noEnd');

  return (
    <>
      <ChoiceField
        {...field}
        value={value ? dateText.month(value) : noEnd}
        onPress={() => setYear(yearOf(value ?? today))}
      />
      {year !== null && (
        <Sheet icon="calendar-outline" title={field.label} onClose={close}>
          <View className="flex-row items-center justify-between">
            <IconButton
              icon="chevron-back"
              label={t('transfer.recurring.earlierYear')}
              disabled={year <= yearOf(LIMITS.firstDate)}
              onPress={() => setYear(year - 1)}
            />
            <AppText variant="title" aria-live="polite">
              {year}
            </AppText>
            <IconButton
              icon="chevron-forward"
              label={t('transfer.recurring.laterYear')}
              disabled={year >= yearOf(LIMITS.lastDate)}
              onPress={() => setYear(year + 1)}
            />
          </View>
          <View
            role="radiogroup"
            aria-label={field.label}
            className="flex-row flex-wrap">
            {monthsOf(year).map(month => (
              <GridChoice
                key={month}
                text={dateText.monthName(month)}
                label={dateText.month(month)}
                selected={month === value}
                className="w-1/4"
                onPress={() => {
                  close();
                  onChange(month);
                }}
              />
            ))}
            {onClear && (
              <GridChoice
                text={noEnd}
                selected={value === null}
                className="w-full"
                onPress={() => {
                  close();
                  onClear();
                }}
              />
            )}
          </View>
        </Sheet>
      )}
    </>
  );
}
