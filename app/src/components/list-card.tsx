import type {ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {AppText} from './app-text';
import {Card} from './card';

interface RowProps {
  tile: ReactNode;
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

/** The inside of a list card, for lists that supply their own card or their own pressable. */
export function ListRow({tile, title, subtitle, trailing}: RowProps) {
  return (
    <View className="min-h-16 flex-row items-center gap-3 px-3 py-2.5">
      {tile}
      <View className="flex-1">
        <AppText variant="strong" numberOfLines={2}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="note" tone="muted" numberOfLines={3}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

export function ListCard({onPress, ...row}: RowProps & {onPress?: () => void}) {
  return (
    <Card>
      {onPress ? (
        <Pressable
          role="button"
          onPress={onPress}
          className="active:opacity-60">
          <ListRow {...row} />
        </Pressable>
      ) : (
        <ListRow {...row} />
      )}
    </Card>
  );
}
