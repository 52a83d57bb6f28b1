import {dayOfMonth, weekdayOf, type Day} from '@tsumoreshi/core/dates';
import {holidayName} from '@tsumoreshi/core/holidays';
import {formatYen} from '@tsumoreshi/core/money';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText, type Tone} from '../../../components/app-text';
import {Card} from '../../../components/card';
import {COUNTING_ICONS} from '../../../components/counting-icons';
import {Icon} from '../../../components/icon';
import {useLanguage} from '../../../context/language.context';
import {useDateText} from '../../../hooks/use-date-text';
import {compactYen} from '../figures/compact-yen';
import {countingsApart, dayTotals, type BookDay} from '../figures/days';
import {KIND_LOOKS} from './kind-looks';

// Japanese calendars print Sundays and holidays in red and Saturdays in blue.
const WEEKEND_TONES: Record<number, Tone> = {0: 'danger', 6: 'link'};

interface Props {
  weeks: (BookDay | null)[][];
  today: Day;
  chosen: Day;
  onChoose: (day: Day) => void;
}

export function CalendarGrid({weeks, today, chosen, onChoose}: Props) {
  const {t} = useTranslation();
  const language = useLanguage();
  const dateText = useDateText();

  // A period that starts mid-month runs into the next one, whose first day says so.
  const firstDay = weeks[0]?.find(Boolean)?.day;
  const numberOf = (day: Day) =>
    dayOfMonth(day) === 1 && day !== firstDay
      ? t('history.calendar.monthStart', {
          name: dateText.monthName(day),
          number: Number(day.slice(5, 7)),
        })
      : dayOfMonth(day);

  function renderDay(bookDay: BookDay) {
    const {day} = bookDay;
    const totals = dayTotals(bookDay);
    const isToday = day === today;
    const holiday = holidayName(day, language);
    const tone = holiday
      ? 'danger'
      : (WEEKEND_TONES[weekdayOf(day)] ?? 'muted');
    const apart = countingsApart(bookDay);
    const label = [
      dateText.day(day),
      ...(holiday ? [holiday] : []),
      ...(isToday ? [t('history.calendar.today')] : []),
      ...totals.map(
        ({kind, yen}) => `${t(KIND_LOOKS[kind].name)} ${formatYen(yen)}`,
      ),
      ...apart.map(way => t(`common.countings.${way}`)),
    ];
    return (
      <Pressable
        key={weekdayOf(day)}
        role="radio"
        aria-label={label.join(', ')}
        aria-checked={day === chosen}
        onPress={() => onChoose(day)}
        className="min-h-12 flex-1 items-center py-1 active:opacity-60">
        {day === chosen && (
          <View className="absolute inset-0 rounded-lg border border-link bg-link/10" />
        )}
        <View
          className={`min-w-5 items-center rounded-full border px-0.5 ${holiday ? 'border-danger' : 'border-transparent'} ${isToday ? 'bg-accent' : 'bg-transparent'}`}>
          <AppText
            variant="note"
            tone={isToday ? 'white' : tone}
            maxFontSizeMultiplier={1.3}>
            {numberOf(day)}
          </AppText>
        </View>
        {totals.map(({kind, yen}) => (
          <AppText
            key={kind}
            variant="tag"
            tone={KIND_LOOKS[kind].tone}
            numberOfLines={1}
            adjustsFontSizeToFit
            className="tracking-[-0.4px]">
            {compactYen(yen, language, KIND_LOOKS[kind].plus)}
          </AppText>
        ))}
        {apart.length > 0 && (
          <View className="flex-row gap-0.5 pt-0.5">
            {apart.map(way => (
              <Icon
                key={way}
                name={COUNTING_ICONS[way]}
                size={11}
                tone="link"
              />
            ))}
          </View>
        )}
      </Pressable>
    );
  }

  return (
    <Card
      role="radiogroup"
      aria-label={t('history.views.calendar')}
      className="p-0.5">
      <View aria-hidden className="flex-row py-1.5">
        {dateText.weekdays.map((name, weekday) => (
          <AppText
            key={name}
            variant="tag"
            tone={WEEKEND_TONES[weekday] ?? 'muted'}
            maxFontSizeMultiplier={1.3}
            className="flex-1 text-center">
            {name}
          </AppText>
        ))}
      </View>
      {weeks.map((week, at) => (
        <View key={at} className="flex-row border-t border-rule">
          {week.map((bookDay, weekday) =>
            bookDay ? (
              renderDay(bookDay)
            ) : (
              <View key={weekday} className="flex-1" />
            ),
          )}
        </View>
      ))}
    </Card>
  );
}
