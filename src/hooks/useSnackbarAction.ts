import { useSnackbar } from '../components/ui/SnackbarProvider';
import { formatError } from '../i18n/format';
import { useAction, type Action } from './useAction';

/** `useAction` for a control with no inline error: a failure is shown in the snackbar. */
export function useSnackbarAction<Args extends unknown[], T>(
  perform: (...args: Args) => Promise<T>,
): Action<Args, T> {
  const showSnackbar = useSnackbar();
  return useAction((...args: Args) =>
    perform(...args).catch((error: unknown) => {
      showSnackbar(formatError(error));
      throw error;
    }),
  );
}
