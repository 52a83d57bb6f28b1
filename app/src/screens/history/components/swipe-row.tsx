import {memo} from 'react';
import {Pressable, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {AppText} from '../../../components/app-text';
import {Card} from '../../../components/card';
import {EntryRow} from '../../../components/entry-row';
import {Icon} from '../../../components/icon';
import type {BookEntry} from '../../../models/book-entry';
import {useAppNavigation} from '../../../navigations/stack';
import type {RowAction} from './use-row-actions';
import {useSwipe} from './use-swipe';

interface Props {
  entry: BookEntry;
  actions: readonly RowAction[];
  open: boolean;
  onSwipe: (entryId: string, open: boolean) => void;
}

/** A tap opens the entry. A swipe to the left uncovers the actions, which screen readers get as the row's own. */
export const SwipeRow = memo(function Row({
  entry,
  actions,
  open,
  onSwipe,
}: Props) {
  const navigation = useAppNavigation();
  const {gesture, style, isAside} = useSwipe({
    id: entry.id,
    open,
    onChange: onSwipe,
  });
  const close = () => onSwipe(entry.id, false);

  function openEntry() {
    // In a browser the end of a swipe is also a click.
    if (!isAside()) {
      navigation.navigate('EntryDetail', {entryId: entry.id});
    }
  }

  return (
    <View className="px-4 pb-2">
      {open && (
        <View className="absolute bottom-2 right-4 top-0 flex-row items-center gap-2">
          {actions.map(({name, label, icon, fill, run}) => (
            <Pressable
              key={name}
              role="button"
              aria-label={label}
              onPress={() => {
                close();
                run(entry);
              }}
              className={`h-[60px] w-[60px] items-center justify-center rounded-card active:opacity-70 ${fill}`}>
              <Icon name={icon} tone="white" />
              <AppText variant="tag" tone="white" maxFontSizeMultiplier={1.3}>
                {label}
              </AppText>
            </Pressable>
          ))}
        </View>
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={style}>
          <Card>
            <Pressable
              role="button"
              accessibilityActions={actions.map(({name, label}) => ({
                name,
                label,
              }))}
              onAccessibilityAction={({nativeEvent: {actionName}}) =>
                actions.find(({name}) => name === actionName)?.run(entry)
              }
              onPress={openEntry}
              className="active:opacity-60">
              <EntryRow flagsTwin entry={entry} />
            </Pressable>
            {open && (
              <Pressable
                aria-hidden
                tabIndex={-1}
                onPress={close}
                className="absolute inset-0"
              />
            )}
          </Card>
        </Animated.View>
      </GestureDetector>
    </View>
  );
});
