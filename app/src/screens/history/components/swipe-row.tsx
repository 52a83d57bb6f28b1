import {memo, useLayoutEffect, useRef, useState, type RefObject} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Pressable} from 'react-native-gesture-handler';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {AppText} from '../../../components/app-text';
import {Card} from '../../../components/card';
import {EntryRow} from '../../../components/entry-row';
import {Icon, type IconName} from '../../../components/icon';
import type {Action} from '../../../components/status';
import {useDeleteEntry} from '../../../components/use-delete-entry';
import type {BookEntry} from '../../../models/book-entry';
import {useAppNavigation} from '../../../navigations/stack';

interface RowAction extends Action {
  name: string;
  icon: IconName;
  fill: string;
}

function ActionSquare({label, icon, fill, onPress}: RowAction) {
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={label}
      onPress={onPress}>
      {({pressed}) => (
        <View
          className={`h-[60px] w-[60px] items-center justify-center rounded-card ${fill} ${pressed ? 'opacity-70' : 'opacity-100'}`}>
          <Icon name={icon} tone="white" />
          <AppText variant="tag" tone="white" maxFontSizeMultiplier={1.3}>
            {label}
          </AppText>
        </View>
      )}
    </Pressable>
  );
}

interface Props {
  entry: BookEntry;
  /** Shared by a list's rows, so that opening one closes the other. */
  openRow: RefObject<SwipeableMethods | null>;
}

/** A tap opens the entry. A swipe to the left uncovers Edit and Delete. */
export const SwipeRow = memo(function Row({entry, openRow}: Props) {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const deleteEntry = useDeleteEntry();
  const row = useRef<SwipeableMethods>(null);
  // The squares exist only while uncovered, or the keyboard and screen readers would stop at every hidden one.
  const [uncovered, setUncovered] = useState(false);
  const entryId = entry.id;

  // The list reuses rows, and the next entry must not arrive with Delete showing.
  useLayoutEffect(() => {
    if (openRow.current === row.current) {
      row.current?.reset();
      row.current?.close();
      openRow.current = null;
    }
  }, [entryId, openRow]);

  const actions: RowAction[] = [
    {
      name: 'edit',
      label: t('common.edit'),
      icon: 'create-outline',
      fill: 'bg-accent',
      onPress() {
        row.current?.close();
        navigation.navigate('EntryEdit', {entryId});
      },
    },
    {
      name: 'delete',
      label: t('common.delete'),
      icon: 'trash-outline',
      fill: 'bg-alarm',
      onPress() {
        setUncovered(false);
        row.current?.close();
        void deleteEntry(entry);
      },
    },
  ];

  function uncover() {
    if (openRow.current !== row.current) {
      openRow.current?.close();
    }
    openRow.current = row.current;
    setUncovered(true);
  }

  return (
    <Swipeable
      ref={row}
      overshootRight={false}
      rightThreshold={40}
      onSwipeableOpenStartDrag={uncover}
      onSwipeableWillOpen={uncover}
      onSwipeableClose={() => setUncovered(false)}
      renderRightActions={() => (
        <View className="w-36 flex-row items-center gap-2 pb-2">
          {uncovered &&
            actions.map(action => (
              <ActionSquare key={action.name} {...action} />
            ))}
        </View>
      )}>
      <Card className="mx-4 mb-2">
        {/* This button is a native view of its own, which does not know `role` and `aria-*`. */}
        <Pressable
          accessibilityRole="button"
          accessibilityActions={actions.map(({name, label}) => ({name, label}))}
          onAccessibilityAction={({nativeEvent: {actionName}}) =>
            actions.find(({name}) => name === actionName)?.onPress()
          }
          onPress={() => {
            openRow.current?.close();
            navigation.navigate('EntryDetail', {entryId});
          }}>
          {({pressed}) => (
            <View className={pressed ? 'opacity-60' : 'opacity-100'}>
              <EntryRow entry={entry} />
            </View>
          )}
        </Pressable>
      </Card>
    </Swipeable>
  );
});
