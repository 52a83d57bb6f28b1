import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, View} from 'react-native';
import {usePalette} from '../context/palette.context';
import type {DatePicker, DatePickerProps} from '../services/device/date-picker';
import {localDayOf, localNoonOf} from '../services/device/local-day';
import {Sheet} from './sheet';

function AndroidPrompt({value, latest, onPick, onDismiss}: DatePickerProps) {
  const finish = useEffectEvent((picked?: Date) =>
    picked ? onPick(localDayOf(picked)) : onDismiss(),
  );

  // The library's component would reopen the dialog, on its first date, whenever a handler changes.
  useEffect(() => {
    let showing = true;
    const answer = (picked?: Date) => {
      if (showing) {
        showing = false;
        finish(picked);
      }
    };
    DateTimePickerAndroid.open({
      value: localNoonOf(value),
      maximumDate: latest ? localNoonOf(latest) : undefined,
      onValueChange: (_event, picked) => answer(picked),
      onDismiss: () => answer(),
      onError: () => answer(),
    });
    return () => {
      if (showing) {
        showing = false;
        void DateTimePickerAndroid.dismiss('date');
      }
    };
  }, [value, latest]);

  return null;
}

function IosPrompt({title, value, latest, onPick, onDismiss}: DatePickerProps) {
  const {t, i18n} = useTranslation();
  const palette = usePalette();
  // The calendar moves a date past its limit back without telling us.
  const [day, setDay] = useState(latest && value > latest ? latest : value);
  return (
    <Sheet
      icon="calendar-outline"
      title={title}
      confirm={{label: t('common.done'), onPress: () => onPick(day)}}
      onClose={onDismiss}>
      <View className="items-center">
        <DateTimePicker
          display="inline"
          locale={i18n.language}
          accentColor={palette.link}
          value={localNoonOf(day)}
          maximumDate={latest ? localNoonOf(latest) : undefined}
          onValueChange={(_event, picked) => setDay(localDayOf(picked))}
        />
      </View>
    </Sheet>
  );
}

export const datePicker: DatePicker = {
  Prompt: Platform.OS === 'android' ? AndroidPrompt : IosPrompt,
};
