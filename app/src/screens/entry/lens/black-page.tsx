import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '../../../components/button';
import {HeaderTitle, type HeaderProps} from '../../../components/header';
import {Overlay} from '../../../components/overlay';

type Props = PropsWithChildren<
  Omit<HeaderProps, 'back'> & {onClose: () => void}
>;

/** The full-screen ground of the camera, the scanner and an enlarged photo. */
export function BlackPage({title, actions, book, onClose, children}: Props) {
  const {t} = useTranslation();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <View
      onAccessibilityEscape={onClose}
      className="flex-1 items-center bg-black"
      style={{paddingTop: top, paddingBottom: bottom}}>
      <View className="w-full max-w-phone flex-1">
        <View className="min-h-14 flex-row items-center gap-1 px-1.5">
          <IconButton
            icon="close"
            tone="white"
            label={t('common.close')}
            onPress={onClose}
          />
          <HeaderTitle title={title} book={book} />
          {actions}
        </View>
        {children}
      </View>
    </View>
  );
}

/** Open for as long as it is mounted. */
export function BlackModal(page: Props) {
  return (
    <Overlay label={page.title} onDismiss={page.onClose} className="">
      <View className="absolute inset-0">
        <BlackPage {...page} />
      </View>
    </Overlay>
  );
}
