import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {v4 as uuid} from 'uuid';
import {ToastCard, type Toast} from '../components/toast-card';
import {useRequired} from './required';
import {useSession} from './session.context';

const TAB_BAR_HEIGHT = 80;

interface Toasts {
  show(toast: Toast): void;
  /** The height of the open screen's footer, which toasts stay above. */
  setFooterHeight(height: number): void;
}

const ToastContext = createContext<Toasts | null>(null);

const offersAction = (toast: Toast) => toast.action !== undefined;

/** A new toast replaces the last, unless that offers an action: those stack, and each keeps its own time. */
export function ToastProvider({children}: PropsWithChildren) {
  const {bottom} = useSafeAreaInsets();
  const {memberId} = useSession();
  const [shown, setShown] = useState<(Toast & {id: string})[]>([]);
  const [footerHeight, setFooterHeight] = useState(0);
  const toasts = useMemo<Toasts>(
    () => ({
      show(toast) {
        const id = uuid();
        setShown(before => [...before.filter(offersAction), {...toast, id}]);
      },
      setFooterHeight,
    }),
    [],
  );
  const remove = useCallback(
    (id: string) => setShown(before => before.filter(one => one.id !== id)),
    [],
  );

  // An action works on the book of the member who was offered it.
  useEffect(
    () => () => setShown(before => before.filter(one => !offersAction(one))),
    [memberId],
  );

  return (
    <ToastContext value={toasts}>
      {children}
      <View
        pointerEvents="box-none"
        style={{bottom: bottom + Math.max(footerHeight, TAB_BAR_HEIGHT)}}
        className="absolute inset-x-4 gap-2 pb-2">
        {shown.map(toast => (
          <ToastCard
            key={toast.id}
            {...toast}
            subject={shown.length > 1 ? toast.subject : undefined}
            onDone={remove}
          />
        ))}
      </View>
    </ToastContext>
  );
}

export const useToast = () => useRequired(ToastContext).show;

export const useFooterReport = () => useRequired(ToastContext).setFooterHeight;
