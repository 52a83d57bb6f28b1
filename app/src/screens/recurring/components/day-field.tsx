import {MONTH_END} from '@tsumoreshi/core/api/recurring';
import {LIMITS} from '@tsumoreshi/core/limits';
import type {TFunction} from 'i18next';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ChoiceField} from '../../../components/field';
import {GridChoice} from '../../../components/grid-choice';
import {Sheet} from '../../../components/sheet';

const DAYS = Array.from({length: MONTH_END}, (_, at) => at + 1);

export const dayText = (day: number, t: TFunction): string =>
  day === MONTH_END
    ? t('transfer.recurring.monthEnd')
    : t('transfer.recurring.onDay', {day});

interface Props {
  value: number;
  onChange: (day: number) => void;
}

export function DayField({value, onChange}: Props) {
  const {t} = useTranslation();
  const [picking, setPicking] = useState(false);
  const label = t('transfer.recurring.day');
  const mayBeMissing = value > LIMITS.lastMonthStartDay && value < MONTH_END;
  return (
    <>
      <ChoiceField
        label={label}
        value={dayText(value, t)}
        hint={mayBeMissing ? t('transfer.recurring.shortMonths') : undefined}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <Sheet icon="repeat" title={label} onClose={() => setPicking(false)}>
          <View
            role="radiogroup"
            aria-label={label}
            className="flex-row flex-wrap">
            {DAYS.map(day => (
              <GridChoice
                key={day}
                text={day === MONTH_END ? dayText(day, t) : String(day)}
                label={dayText(day, t)}
                selected={day === value}
                className={day === MONTH_END ? 'w-full' : 'w-1/5'}
                onPress={() => {
                  setPicking(false);
                  onChange(day);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
