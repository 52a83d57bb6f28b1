import {Children, type PropsWithChildren, type ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {AppText, type Tone} from './app-text';
import {Card} from './card';
import {Icon, IconTile, type IconName} from './icon';

/** A card of rows with a rule between them, under an optional capital heading. */
export function RowGroup({
  title,
  children,
}: PropsWithChildren<{title?: string}>) {
  return (
    <View className="gap-2">
      {!!title && (
        <AppText
          role="heading"
          aria-level={2}
          variant="label"
          tone="muted"
          className="px-1">
          {title}
        </AppText>
      )}
      <Card>
        {Children.map(Children.toArray(children), (row, at) => (
          <View className={at > 0 ? 'border-t border-rule' : ''}>{row}</View>
        ))}
      </Card>
    </View>
  );
}

interface RowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  note?: string;
  /** A switch or a value. A row that can be pressed adds a chevron after it. */
  trailing?: ReactNode;
  onPress?: () => void;
}

const ROW = 'min-h-14 flex-row items-center gap-3 px-3 py-2.5';

export function GroupRow({
  icon,
  tone,
  title,
  note,
  trailing,
  onPress,
}: RowProps) {
  const content = (
    <>
      <IconTile name={icon} tone={tone} size={36} />
      <View className="flex-1">
        <AppText variant="row" tone={tone === 'danger' ? 'danger' : 'ink'}>
          {title}
        </AppText>
        {!!note && (
          <AppText variant="note" tone="muted">
            {note}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      onPress={onPress}
      className={`active:opacity-60 ${ROW}`}>
      {content}
      <Icon name="chevron-forward" tone="muted" size={18} />
    </Pressable>
  ) : (
    <View className={ROW}>{content}</View>
  );
}
