import type {PropsWithChildren} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {AppText} from '../../../components/app-text';
import {usePalette} from '../../../context/palette.context';

type Props = PropsWithChildren<{title: string; note?: string}>;

export function Waiting({title, note, children}: Props) {
  const palette = usePalette();
  return (
    <View className="gap-3 px-6 py-8">
      <ActivityIndicator aria-hidden size="large" color={palette.link} />
      <AppText
        role="heading"
        aria-level={2}
        variant="heading"
        className="text-center">
        {title}
      </AppText>
      {!!note && (
        <AppText tone="muted" className="text-center">
          {note}
        </AppText>
      )}
      {children}
    </View>
  );
}
