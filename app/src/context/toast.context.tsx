import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import {AccessibilityInfo} from 'react-native';
import {ToastCard, type Toast} from '../components/toast-card';
import {useRequired} from './required';

const SHOWN_MS = 3_500;

const ToastContext = createContext<((toast: Toast) => void) | null>(null);

export function ToastProvider({children}: PropsWithChildren) {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), toast.shownMs ?? SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <ToastCard toast={toast} onDone={() => setToast(null)} />}
    </ToastContext>
  );
}

export const useToast = () => useRequired(ToastContext);
