import {addMonths, monthOf} from '@tsumoreshi/core/dates';
import {LIMITS} from '@tsumoreshi/core/limits';
import {periodMonth} from '@tsumoreshi/core/periods';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {Button, IconButton} from '../../../components/button';
import {Icon} from '../../../components/icon';
import {MonthSheet} from '../../../components/month-sheet';
import {useDateText} from '../../../hooks/use-date-text';
import type {useShownPeriod} from '../use-shown-period';

export function PeriodStepper({
  period,
  isPresent,
  show,
  showPresent,
}: ReturnType<typeof useShownPeriod>) {
  const {t} = useTranslation();
  const dateText = useDateText();
  const [jumping, setJumping] = useState(false);
  const month = periodMonth(period);
  const title = dateText.month(month);
  const range = dateText.period(period);

  return (
    <View className="-mr-2 flex-row items-center">
      <Pressable
        role="button"
        aria-label={`${title}, ${range}. ${t('history.jump')}`}
        onPress={() => setJumping(true)}
        className="min-h-11 flex-1 active:opacity-60">
        <View className="flex-row items-center gap-1">
          <AppText
            variant="title"
            aria-live="polite"
            maxFontSizeMultiplier={1.3}
            className="shrink">
            {title}
          </AppText>
          <Icon name="caret-down" size={14} />
        </View>
        <AppText variant="note" tone="muted" maxFontSizeMultiplier={1.3}>
          {range}
        </AppText>
      </Pressable>
      {!isPresent && (
        <Button
          small
          variant="quiet"
          label={t('history.now')}
          onPress={showPresent}
        />
      )}
      <IconButton
        icon="chevron-back"
        label={t('history.earlier')}
        disabled={monthOf(period.from) <= monthOf(LIMITS.firstDate)}
        onPress={() => show(addMonths(month, -1))}
      />
      <IconButton
        icon="chevron-forward"
        label={t('history.later')}
        disabled={monthOf(period.to) >= monthOf(LIMITS.lastDate)}
        onPress={() => show(addMonths(month, 1))}
      />
      {jumping && (
        <MonthSheet
          title={t('history.jump')}
          value={month}
          onPick={show}
          onClose={() => setJumping(false)}
        />
      )}
    </View>
  );
}
