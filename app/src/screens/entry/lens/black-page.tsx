import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../../components/app-text';
import {IconButton} from '../../../components/button';
import {Overlay} from '../../../components/overlay';

type Props = PropsWithChildren<{
  title: string;
  /** White icon buttons at the right. */
  actions?: ReactNode;
  onClose: () => void;
}>;

/** The full-screen ground of the camera, the scanner and an enlarged photo. */
export function BlackPage({title, actions, onClose, children}: Props) {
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
          <AppText
            role="heading"
            variant="heading"
            tone="white"
            maxFontSizeMultiplier={1.3}
            className="flex-1 tracking-[0.6px]">
            {title}
          </AppText>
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
