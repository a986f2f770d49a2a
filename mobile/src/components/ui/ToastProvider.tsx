import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';

const MESSAGE_DURATION_MS = 3500;
const ACTION_DURATION_MS = 7000;

interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
  /** Called when the toast times out or is replaced, and not when its action is pressed. */
  onExpire?: () => void;
}

const ShowToastContext = createContext<((toast: Toast) => void) | null>(null);

export const CurrentToastContext = createContext<Toast | null>(null);

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);
  const onExpireRef = useRef<Toast['onExpire']>(undefined);
  useAnnouncement(toast?.message);

  const replaceToast = useCallback((nextToast: Toast | null) => {
    onExpireRef.current?.();
    onExpireRef.current = nextToast?.onExpire;
    setToast(nextToast);
  }, []);

  useEffect(() => {
    if (!toast) return;
    const durationMs = toast.action || toast.isError ? ACTION_DURATION_MS : MESSAGE_DURATION_MS;
    const timer = setTimeout(() => replaceToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast, replaceToast]);

  function handleActionPress() {
    onExpireRef.current = undefined;
    setToast(null);
    toast?.action?.onPress();
  }

  const currentToast = toast?.action
    ? { ...toast, action: { ...toast.action, onPress: handleActionPress } }
    : toast;

  return (
    <ShowToastContext value={replaceToast}>
      <CurrentToastContext value={currentToast}>{children}</CurrentToastContext>
    </ShowToastContext>
  );
}

export function useShowToast(): (toast: Toast) => void {
  const showToast = useContext(ShowToastContext);
  if (!showToast) throw new Error('useShowToast was called outside ToastProvider.');
  return showToast;
}
