import type {PropsWithChildren, ReactNode, Ref} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type ScrollViewProps,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Header, type HeaderProps} from './header';
import {ScreenFooter} from './screen-footer';

interface Props extends PropsWithChildren<HeaderProps> {
  /** Stays in view below the content and above the keyboard. */
  footer?: ReactNode;
  /** False for content that scrolls itself, such as a list. */
  scrolls?: boolean;
  scrollRef?: Ref<ScrollView>;
  refreshControl?: ScrollViewProps['refreshControl'];
}

export function Screen({
  footer,
  scrolls = true,
  scrollRef,
  refreshControl,
  children,
  ...header
}: Props) {
  const insets = useSafeAreaInsets();
  // Screens without a back arrow stand on the tab bar, which clears the home bar for them.
  const homeBar = header.back || footer ? insets.bottom : 0;
  return (
    <View className="flex-1 bg-page" style={{paddingBottom: homeBar}}>
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <Header {...header} />
        {scrolls ? (
          <ScrollView
            ref={scrollRef}
            refreshControl={refreshControl}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow gap-5 p-4 pb-6">
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer && <ScreenFooter>{footer}</ScreenFooter>}
      </KeyboardAvoidingView>
    </View>
  );
}
