import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { AppError } from '../../domain/errors';
import { requestSmsCode, signInWithCode } from '../../services/sessionService';
import { SignInForm } from './SignInForm';

jest.mock('../../services/sessionService', () => ({ requestSmsCode: jest.fn(), signInWithCode: jest.fn() }));
jest.useFakeTimers();

async function renderAndRequestCode() {
  render(<SignInForm />);
  fireEvent.changeText(screen.getByLabelText('Mobile number'), '+86 138 0013 8000');
  await userEvent.press(screen.getByRole('button', { name: 'Get code' }));
}

test('offers a resend only after 60 seconds', async () => {
  await renderAndRequestCode();

  act(() => jest.advanceTimersByTime(59_000));
  expect(screen.getByText('Resend in 1 s')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(1000));
  expect(screen.getByRole('button', { name: 'Resend code' })).toBeOnTheScreen();
});

test('signs in with the normalized number and the code of a pasted SMS', async () => {
  await renderAndRequestCode();
  fireEvent.changeText(screen.getByLabelText('SMS code'), '【墨芽】验证码 042917');
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  expect(signInWithCode).toHaveBeenCalledWith('13800138000', '042917');
});

test('shows the code field when the request is rate-limited', async () => {
  jest
    .mocked(requestSmsCode)
    .mockRejectedValueOnce(new AppError('rate-limited', { retryAt: Date.now() + 30_000 }));
  await renderAndRequestCode();
  expect(screen.getByLabelText('SMS code')).toBeOnTheScreen();
});

test('offers a new code at once when the number changes', async () => {
  await renderAndRequestCode();
  fireEvent.changeText(screen.getByLabelText('Mobile number'), '13900139000');
  expect(screen.getByRole('button', { name: 'Get code' })).toBeOnTheScreen();
});

test('asks for a new code after too many wrong tries', async () => {
  jest.mocked(signInWithCode).mockRejectedValueOnce(new AppError('rate-limited', { retryAt: Date.now() }));
  await renderAndRequestCode();
  fireEvent.changeText(screen.getByLabelText('SMS code'), '042917');
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  expect(screen.getByText('This code no longer works. Request a new one.')).toBeOnTheScreen();
});
