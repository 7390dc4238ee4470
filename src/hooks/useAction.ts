import { useRef, useState } from 'react';

import { toAppError, type AppError } from '../domain/errors';

export type ActionResult<T> = { ok: true; value: T } | { ok: false; error: AppError };

export interface Action<Args extends unknown[], T> {
  /** Never rejects. A call made while another is pending shares that call's result and runs nothing. */
  run: (...args: Args) => Promise<ActionResult<T>>;
  isPending: boolean;
  error: AppError | null;
  clearError: () => void;
}

/** Tracks an asynchronous user action. Put follow-up steps, such as navigation, inside `perform`. */
export function useAction<Args extends unknown[], T>(
  perform: (...args: Args) => Promise<T>,
): Action<Args, T> {
  const pendingResult = useRef<Promise<ActionResult<T>> | null>(null);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<AppError | null>(null);

  async function executeAction(args: Args): Promise<ActionResult<T>> {
    setIsPending(true);
    setError(null);
    try {
      return { ok: true, value: await perform(...args) };
    } catch (cause) {
      const appError = toAppError(cause);
      setError(appError);
      return { ok: false, error: appError };
    }
  }

  function runAction(...args: Args): Promise<ActionResult<T>> {
    pendingResult.current ??= executeAction(args).finally(() => {
      pendingResult.current = null;
      setIsPending(false);
    });
    return pendingResult.current;
  }

  return { run: runAction, isPending, error, clearError: () => setError(null) };
}
