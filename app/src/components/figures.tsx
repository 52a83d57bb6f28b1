import {View} from 'react-native';
import {AppText, type Tone} from './app-text';

interface Figure {
  label: string;
  value: string;
  tone?: Tone;
}

/** The divided figures at the foot of a hero card. */
export function Figures({figures}: {figures: readonly Figure[]}) {
  return (
    <View className="w-full flex-row border-t border-rule pt-3">
      {figures.map(({label, value, tone}, at) => (
        <View
          key={label}
          accessible
          className={`flex-1 items-center justify-between gap-0.5 border-rule px-1 ${at > 0 ? 'border-l' : ''}`}>
          <AppText variant="label" tone="muted" className="text-center">
            {label}
          </AppText>
          <AppText variant="strong" tone={tone} className="text-center">
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}
