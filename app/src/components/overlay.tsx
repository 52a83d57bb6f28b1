import type {PropsWithChildren} from 'react';
import {KeyboardAvoidingView, Modal, Pressable, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

type Props = PropsWithChildren<{
  label: string;
  onDismiss: () => void;
  className: string;
}>;

/** The dimmed layer under a sheet or a dialog. A tap on it, or the back button, dismisses. */
export function Overlay({label, onDismiss, className, children}: Props) {
  const {top} = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      onRequestClose={onDismiss}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onDismiss}
        className="absolute inset-0 bg-black/60"
      />
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        className="flex-1">
        <View
          pointerEvents="box-none"
          onAccessibilityEscape={onDismiss}
          style={{paddingTop: top + 16}}
          className={`flex-1 items-center ${className}`}>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
