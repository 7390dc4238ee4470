import { createContext, useCallback, useContext, useRef, useState, type PropsWithChildren } from 'react';
import { Keyboard } from 'react-native';

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Null omits the cancel button. */
  cancelLabel?: string | null;
  destructive?: boolean;
}

interface ConfirmRequest extends ConfirmOptions {
  resolveConfirmation: (isConfirmed: boolean) => void;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);
export const ConfirmRequestContext = createContext<ConfirmRequest | null>(null);

export function ConfirmProvider({ children }: PropsWithChildren) {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const resolveLatestRef = useRef<((isConfirmed: boolean) => void) | null>(null);

  const confirm = useCallback<Confirm>((options) => {
    Keyboard.dismiss();
    // A replaced request is cancelled, so that its caller does not stay pending.
    resolveLatestRef.current?.(false);
    return new Promise((resolve) => {
      resolveLatestRef.current = resolve;
      function resolveConfirmation(isConfirmed: boolean) {
        setRequest(null);
        resolve(isConfirmed);
      }
      setRequest({ ...options, resolveConfirmation });
    });
  }, []);

  return (
    <ConfirmContext value={confirm}>
      <ConfirmRequestContext value={request}>{children}</ConfirmRequestContext>
    </ConfirmContext>
  );
}

/** Returns a function that opens the app's dialog and resolves to whether the user confirmed. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm requires a UiProvider ancestor');
  return confirm;
}
