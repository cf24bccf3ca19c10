import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { Toast, type ToastEdge, type ToastKind, type ToastProps } from '@/components/ui/Toast';

const TOAST_DURATIONS_MS: Record<ToastKind, number> = { info: 3500, success: 3000, error: 6000 };

interface ToastApi {
  /** Shows and announces `message`, in place of any earlier toast. */
  showToast(message: string, kind?: ToastKind, edge?: ToastEdge): void;
}

const ToastContext = createContext<ToastApi | undefined>(undefined);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastProps>();
  const api = useMemo<ToastApi>(
    () => ({ showToast: (message, kind = 'info', edge = 'bottom') => setToast({ message, kind, edge }) }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(() => setToast(undefined), TOAST_DURATIONS_MS[toast.kind]);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={api}>
      {children}
      {toast && <Toast key={toast.message} {...toast} />}
    </ToastContext>
  );
}

export function useToast(): ToastApi {
  const api = useContext(ToastContext);
  if (!api) throw new Error('useToast was called outside ToastProvider');
  return api;
}
