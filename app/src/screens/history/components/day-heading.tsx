import {holidayName} from '@tsumoreshi/core/holidays';
import {formatYen} from '@tsumoreshi/core/money';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {useLanguage} from '../../../context/language.context';
import {useDateText} from '../../../hooks/use-date-text';
import {dayTotals, type DaySection} from '../figures/days';
import {KIND_LOOKS} from './kind-looks';

export function DayHeading({bookDay, continues}: DaySection) {
  const {t} = useTranslation();
  const dateText = useDateText();
  const day = dateText.day(bookDay.day);
  const holiday = holidayName(bookDay.day, useLanguage());
  const totals = continues ? [] : dayTotals(bookDay);
  return (
    <View
      accessible
      role="heading"
      aria-level={2}
      className="flex-row items-start gap-3 px-5 pb-2 pt-2.5">
      <View className="max-w-[55%]">
        <AppText variant="action">
          {continues ? t('history.continued', {day}) : day}
        </AppText>
        {holiday !== null && (
          <AppText variant="note" tone="danger">
            {holiday}
          </AppText>
        )}
      </View>
      <View className="flex-1 flex-row-reverse flex-wrap gap-x-2.5">
        {totals.map(({kind, yen}) => (
          <AppText
            key={kind}
            variant="note"
            tone={kind === 'income' ? 'success' : 'muted'}>
            {`${t(KIND_LOOKS[kind].name)} ${formatYen(yen)}`}
          </AppText>
        ))}
      </View>
    </View>
  );
}
