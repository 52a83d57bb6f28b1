import {View} from 'react-native';
import {AppText, type Tone} from './app-text';
import {Card} from './card';
import {IconTile, type IconName} from './icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  label: string;
  value: string;
  footer?: string;
}

// The most that fits half of a small phone at full size: ¥999,999.
const FULL_SIZE_LENGTH = 8;

/** Stands two abreast in a row. */
export function FigureTile({icon, tone, label, value, footer}: Props) {
  return (
    <Card hero accessible className="flex-1 justify-between gap-1.5 p-3">
      <View className="flex-row items-center gap-2">
        <IconTile name={icon} tone={tone} size={32} />
        <AppText variant="label" tone="muted" className="flex-1">
          {label}
        </AppText>
      </View>
      <AppText
        variant={value.length > FULL_SIZE_LENGTH ? 'strong' : 'figure'}
        className="text-center">
        {value}
      </AppText>
      {!!footer && (
        <AppText
          variant="note"
          tone="muted"
          className="border-t border-rule pt-1.5 text-center">
          {footer}
        </AppText>
      )}
    </Card>
  );
}
