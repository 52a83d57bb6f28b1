import {addMonths, monthOf} from '@tsumoreshi/core/dates';
import {LIMITS} from '@tsumoreshi/core/limits';
import {periodMonth} from '@tsumoreshi/core/periods';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MonthModal} from '../../../components/month.modal';
import {SpanStepper} from '../../../components/span-stepper';
import {useDateText} from '../../../hooks/use-date-text';
import type {usePeriodChoice} from '../../../hooks/use-period-choice';

export function PeriodStepper({
  period,
  isPresent,
  show,
  showPresent,
}: ReturnType<typeof usePeriodChoice>) {
  const {t} = useTranslation();
  const dateText = useDateText();
  const [jumping, setJumping] = useState(false);
  const month = periodMonth(period);

  return (
    <>
      <SpanStepper
        title={dateText.month(month)}
        range={dateText.period(period)}
        jump={{label: t('history.jump'), onPress: () => setJumping(true)}}
        present={
          isPresent
            ? undefined
            : {label: t('history.now'), onPress: showPresent}
        }
        earlier={{
          label: t('history.earlier'),
          disabled: monthOf(period.from) <= monthOf(LIMITS.firstDate),
          onPress: () => show(addMonths(month, -1)),
        }}
        later={{
          label: t('history.later'),
          disabled: monthOf(period.to) >= monthOf(LIMITS.lastDate),
          onPress: () => show(addMonths(month, 1)),
        }}
      />
      {jumping && (
        <MonthModal
          title={t('history.jump')}
          value={month}
          onPick={show}
          onClose={() => setJumping(false)}
        />
      )}
    </>
  );
}
