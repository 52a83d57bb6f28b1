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

/** False while an overlay's window cannot raise the keyboard yet. */
export const KeyboardReadyContext = createContext(true);

// Android shows a modal's window unfocusable, and gives it the focus a moment later with no event to say so.
const WINDOW_FOCUS_MS = 150;

function useKeyboardReady() {
  const [shown, setShown] = useState(false);
  const [ready, setReady] = useState(Platform.OS !== 'android');
  useEffect(() => {
    if (shown) {
      const timer = setTimeout(() => setReady(true), WINDOW_FOCUS_MS);
      return () => clearTimeout(timer);
    }
  }, [shown]);
  return {ready, onShow: ready ? undefined : () => setShown(true)};
}

/** The dimmed layer under a sheet or a dialog. A tap on it, or the back button, dismisses. */
export function Overlay({label, onDismiss, className, children}: Props) {
  const {top} = useSafeAreaInsets();
  const [covered, setCovered] = useState(false);
  const coverBeneath = useContext(CoverContext);
  const keyboard = useKeyboardReady();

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
          <CoverContext value={setCovered}>
            <KeyboardReadyContext value={keyboard.ready}>
              {children}
            </KeyboardReadyContext>
          </CoverContext>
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
      onShow={keyboard.onShow}
      onRequestClose={onDismiss}>
      {layer}
    </Modal>
  );
}
