import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Pressable, View} from 'react-native';
import {useSync} from '../context/sync.context';
import type {Carry} from '../sync/books';
import {AppText} from './app-text';
import {Icon} from './icon';
import {SwitchBookModal} from './switch-book.modal';

export const BOOK_ICONS = {own: 'lock-closed', household: 'people'} as const;

export interface BookLabelProps {
  /** The screen adds something to the book. */
  isDestination?: boolean;
  switches?: boolean;
  /** Takes what the screen holds along to the other book. */
  carry?: Carry;
}

/** Names the open book under a header's title. A member with no household has only one, and sees nothing. */
export function BookLabel({
  isDestination,
  carry,
  switches = carry !== undefined,
}: BookLabelProps) {
  const {t} = useTranslation();
  const {book, household} = useSync();
  const [choosing, setChoosing] = useState(false);
  if (!household) {
    return null;
  }
  const name = t(
    `household.${isDestination ? 'destinations' : 'books'}.${book.kind}`,
  );
  const pill = (
    <View className="mb-1 max-w-full flex-row items-center gap-1 self-start rounded-full bg-black/25 px-2 py-0.5">
      <Icon name={BOOK_ICONS[book.kind]} tone="white" size={13} />
      <AppText
        variant="tag"
        tone="white"
        maxFontSizeMultiplier={1.3}
        className="shrink">
        {name}
      </AppText>
      {switches && <Icon name="chevron-down" tone="white" size={13} />}
    </View>
  );
  if (!switches) {
    return pill;
  }
  return (
    <>
      {/* It reaches up over the title, which makes it high enough for a thumb. */}
      <Pressable
        role="button"
        aria-label={t('household.switching.label', {book: name})}
        onPress={() => {
          Keyboard.dismiss();
          setChoosing(true);
        }}
        className="-mt-6 max-w-full self-start pt-6 active:opacity-70">
        {pill}
      </Pressable>
      {choosing && (
        <SwitchBookModal carry={carry} onClose={() => setChoosing(false)} />
      )}
    </>
  );
}
