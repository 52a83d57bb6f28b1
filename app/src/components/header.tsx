import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from './app-text';
import {BookLabel, type BookLabelProps} from './book-label';
import {IconButton} from './button';
import {ConnectionState} from './connection-state';
import {UpdateNotice} from './update-notice';

export interface HeaderProps {
  title: string;
  /** Shows the back arrow. */
  back?: boolean;
  /** White icon buttons at the right. */
  actions?: ReactNode;
  /** False for a screen that is about no book. */
  book?: BookLabelProps | false;
}

export function HeaderTitle({
  title,
  book,
}: Pick<HeaderProps, 'title' | 'book'>) {
  return (
    <View className="flex-1">
      <AppText
        role="heading"
        variant="heading"
        tone="white"
        maxFontSizeMultiplier={1.3}
        className="tracking-[0.6px]">
        {title}
      </AppText>
      {book && <BookLabel {...book} />}
    </View>
  );
}

export function Header({
  title,
  back,
  actions,
  book = {switches: !back},
}: HeaderProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {top} = useSafeAreaInsets();
  return (
    <View className="bg-accent" style={{paddingTop: top}}>
      <View
        className={`min-h-14 flex-row items-center pr-1.5 ${back ? 'pl-1' : 'pl-4'}`}>
        {back && (
          <IconButton
            icon="chevron-back"
            tone="white"
            label={t('common.back')}
            onPress={navigation.goBack}
          />
        )}
        <HeaderTitle title={title} book={book} />
        {actions}
        <ConnectionState />
      </View>
      <UpdateNotice />
    </View>
  );
}
