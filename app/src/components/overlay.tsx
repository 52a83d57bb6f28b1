import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IosUpperLayer} from './ios-upper-layer';

type Props = PropsWithChildren<{
  label: string;
  onDismiss: () => void;
  className: string;
}>;

/** Tells the overlay beneath, if there is one, whether it is covered. Screen readers then skip it. */
const CoverContext = createContext<((covered: boolean) => void) | null>(null);

/** The dimmed layer under a sheet or a dialog. A tap on it, or the back button, dismisses. */
export function Overlay({label, onDismiss, className, children}: Props) {
  const {top} = useSafeAreaInsets();
  const [covered, setCovered] = useState(false);
  const coverBeneath = useContext(CoverContext);

  useEffect(() => {
    coverBeneath?.(true);
    return () => coverBeneath?.(false);
  }, [coverBeneath]);

  const layer = (
    <>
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
          <CoverContext value={setCovered}>{children}</CoverContext>
        </View>
      </KeyboardAvoidingView>
    </>
  );

  if (coverBeneath && Platform.OS === 'ios') {
    return <IosUpperLayer>{layer}</IosUpperLayer>;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // In a browser the overlay beneath takes the focus back until a fade has ended.
      animationType={coverBeneath ? 'none' : 'fade'}
      aria-label={label}
      // A phone does this by itself.
      aria-hidden={covered && Platform.OS === 'web'}
      onRequestClose={onDismiss}>
      {layer}
    </Modal>
  );
}
