import { useTranslation } from 'react-i18next';

import { useSignInForm } from '../../hooks/useSignInForm';
import { formatError } from '../../i18n/format';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/ErrorNotice';
import { TextField } from '../ui/TextField';
import { ResendCodeButton } from './ResendCodeButton';

export function SignInForm() {
  const { t } = useTranslation();
  const form = useSignInForm();
  const phoneError = form.getError('phone');
  const codeError = form.getError('code');

  return (
    <>
      <TextField
        label={t('auth.signIn.phone')}
        placeholder={t('auth.signIn.phonePlaceholder')}
        value={form.phoneText}
        onChangeText={form.changePhone}
        onSubmitEditing={form.resendAt === null ? form.requestCode : undefined}
        error={phoneError && formatError(phoneError)}
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="next"
      />
      {form.resendAt === null ? (
        <>
          <ErrorNotice error={form.getError('form')} />
          <Button
            label={t('auth.signIn.requestCode')}
            loading={form.isRequestingCode}
            onPress={form.requestCode}
          />
        </>
      ) : (
        <>
          <TextField
            autoFocus
            label={t('auth.signIn.code')}
            placeholder={t('auth.signIn.codePlaceholder')}
            hint={t(form.isCodeLocked ? 'auth.signIn.codeLocked' : 'auth.signIn.codeHint')}
            value={form.codeText}
            onChangeText={form.changeCode}
            onSubmitEditing={form.signIn}
            error={codeError && formatError(codeError)}
            inputMode="numeric"
            autoComplete="one-time-code"
            enterKeyHint="done"
          />
          <ErrorNotice error={form.getError('form')} />
          <Button label={t('auth.signIn.submit')} loading={form.isSigningIn} onPress={form.signIn} />
          <ResendCodeButton
            key={form.resendAt}
            resendAt={form.resendAt}
            loading={form.isRequestingCode}
            onPress={form.requestCode}
          />
        </>
      )}
    </>
  );
}
