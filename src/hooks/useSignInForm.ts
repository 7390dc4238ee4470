import { useState } from 'react';

import { toAppError, type ErrorCode } from '../domain/errors';
import type { ParseResult } from '../domain/input/parseResult';
import { parsePhone, parseSmsCode } from '../domain/input/phone';
import { LIMITS } from '../domain/limits';
import type { EpochMs } from '../domain/time';
import { accountDeletedStore } from '../services/accountDeletedStore';
import { requestSmsCode, signInWithCode } from '../services/sessionService';
import { useAction } from './useAction';

type ErrorTarget = 'phone' | 'code' | 'form';

const ERROR_TARGETS: Partial<Record<ErrorCode, ErrorTarget>> = {
  'phone-length': 'phone',
  'phone-prefix': 'phone',
  'sms-code-format': 'code',
  invalid: 'code',
  'code-expired': 'code',
};

interface CodeRequest {
  phone: string;
  resendAt: EpochMs;
}

function unwrapParseResult<T>(result: ParseResult<T>): T {
  if (!result.ok) throw result.error;
  return result.value;
}

/** Holds the sign-in form. It avoids react-hook-form and zod to keep them out of the first-screen bundle. */
export function useSignInForm() {
  const [phoneText, setPhoneText] = useState('');
  const [codeText, setCodeText] = useState('');
  const [lastRequest, setLastRequest] = useState<CodeRequest | null>(null);
  const parsedPhone = parsePhone(phoneText);

  const requestAction = useAction(async () => {
    const phone = unwrapParseResult(parsedPhone);
    try {
      await requestSmsCode(phone);
    } catch (error) {
      // A rate-limited number may hold a valid code from before a restart, so the code field is shown.
      const { retryAt } = toAppError(error).details;
      if (retryAt !== undefined) setLastRequest({ phone, resendAt: retryAt });
      throw error;
    }
    setCodeText('');
    setLastRequest({ phone, resendAt: Date.now() + LIMITS.smsResendIntervalMs });
  });

  const signInAction = useAction(async () => {
    await signInWithCode(unwrapParseResult(parsedPhone), unwrapParseResult(parseSmsCode(codeText)));
    accountDeletedStore.set(false);
  });

  const error = requestAction.error ?? signInAction.error;

  function clearErrors() {
    requestAction.clearError();
    signInAction.clearError();
  }

  return {
    phoneText,
    codeText,
    /** Null until a code has been requested for the number in `phoneText`. */
    resendAt: parsedPhone.ok && parsedPhone.value === lastRequest?.phone ? lastRequest.resendAt : null,
    /** After too many wrong tries the issued code stays refused, also after the error's `retryAt`. */
    isCodeLocked: signInAction.error?.code === 'rate-limited',
    isRequestingCode: requestAction.isPending,
    isSigningIn: signInAction.isPending,
    getError(target: ErrorTarget) {
      return error && (ERROR_TARGETS[error.code] ?? 'form') === target ? error : null;
    },
    changePhone(text: string) {
      clearErrors();
      setPhoneText(text);
    },
    changeCode(text: string) {
      clearErrors();
      setCodeText(text);
    },
    requestCode() {
      clearErrors();
      void requestAction.run();
    },
    signIn() {
      clearErrors();
      void signInAction.run();
    },
  };
}
