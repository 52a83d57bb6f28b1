import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {AppText} from './app-text';

/** Children go at the right. */
export function SectionHeading({
  title,
  children,
}: PropsWithChildren<{title: string}>) {
  return (
    <View className="flex-row items-center gap-2.5">
      <View className="h-4 w-1 rounded-full bg-accent" />
      <AppText
        role="heading"
        aria-level={2}
        variant="heading"
        className="flex-1">
        {title}
      </AppText>
      {children}
    </View>
  );
}
