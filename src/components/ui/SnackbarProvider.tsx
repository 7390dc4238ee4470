import { createContext, useCallback, useContext, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo } from 'react-native';

interface SnackbarOptions {
  onUndo?: () => void;
}

interface SnackbarMessage extends SnackbarOptions {
  /** Differs from that of the message it replaces, which restarts the timeout. */
  id: number;
  text: string;
  dismiss: () => void;
}

type ShowSnackbar = (text: string, options?: SnackbarOptions) => void;

const ShowSnackbarContext = createContext<ShowSnackbar | null>(null);
export const SnackbarMessageContext = createContext<SnackbarMessage | null>(null);

export function SnackbarProvider({ children }: PropsWithChildren) {
  const [message, setMessage] = useState<SnackbarMessage | null>(null);

  const showSnackbar = useCallback<ShowSnackbar>((text, options) => {
    AccessibilityInfo.announceForAccessibility(text);
    setMessage((previous) => {
      const id = (previous?.id ?? 0) + 1;
      const dismiss = () => setMessage((current) => (current?.id === id ? null : current));
      return { ...options, id, text, dismiss };
    });
  }, []);

  return (
    <ShowSnackbarContext value={showSnackbar}>
      <SnackbarMessageContext value={message}>{children}</SnackbarMessageContext>
    </ShowSnackbarContext>
  );
}

/** Returns a function that shows a message in the app's snackbar, replacing the current one. */
export function useSnackbar(): ShowSnackbar {
  const showSnackbar = useContext(ShowSnackbarContext);
  if (!showSnackbar) throw new Error('useSnackbar requires a UiProvider ancestor');
  return showSnackbar;
}
