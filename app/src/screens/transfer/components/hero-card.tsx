import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {AppText, type Tone} from '../../../components/app-text';
import {Card} from '../../../components/card';
import {IconTile, type IconName} from '../../../components/icon';

type Props = PropsWithChildren<{
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}>;

export function HeroCard({icon, tone, title, message, children}: Props) {
  return (
    <Card hero className="items-center gap-3 p-5">
      <IconTile name={icon} tone={tone} size={56} />
      <View aria-live="polite" className="w-full gap-1">
        <AppText
          role="heading"
          aria-level={2}
          variant="heading"
          className="text-center">
          {title}
        </AppText>
        <AppText tone="muted" className="text-center">
          {message}
        </AppText>
      </View>
      {children}
    </Card>
  );
}
