import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import logo from '../../../assets/logo.png';
import {AppText} from '../../../components/app-text';

const LOGO = {width: 128, height: 128};

/** The app's name over a page, for the screens that come before the book. */
export function BrandPage({
  footer,
  children,
}: PropsWithChildren<{footer: ReactNode}>) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1" style={{paddingBottom: insets.bottom}}>
      <View className="bg-accent" style={{height: insets.top}} />
      <ScrollView tabIndex={0} bounces={false} contentContainerClassName="grow">
        <View className="grow items-center justify-center gap-1 rounded-b-sheet bg-accent px-4 pb-6">
          <Image aria-hidden source={logo} style={LOGO} />
          <AppText role="heading" variant="hero" tone="white">
            {t('common.appName')}
          </AppText>
          <AppText tone="white" className="text-center">
            {t('account.welcome.tagline')}
          </AppText>
        </View>
        <View className="gap-4 p-4 pt-5">{children}</View>
      </ScrollView>
      <View className="gap-3 px-4 pb-4 pt-1">{footer}</View>
    </View>
  );
}
