import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/durations';
import { countOutcomes, getOutcome, mapRange } from './support/outcomes';
import { setUpServer, START_TIME } from './support/TestServer';

const server = setUpServer('sign-in');
const PHONE = '13800138000';

/** Resolves to the code that was sent. */
async function requestCode(phone = PHONE): Promise<string> {
  await server.call('requestCode', null, { phone });
  return server.ports.smsSender.send.mock.lastCall?.[1] ?? '';
}

/** Resolves to the uid in the custom token. */
async function verifyCode(code: string, phone = PHONE): Promise<string> {
  const { token } = await server.call('verifyCode', null, { phone, code });
  return JSON.parse(Buffer.from(token.split('.')[1] ?? '', 'base64url').toString()).uid;
}

function getWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

async function enterWrongCodes(code: string, count: number): Promise<void> {
  for (let index = 0; index < count; index++) {
    expect(await getOutcome(verifyCode(getWrongCode(code)))).toBe('invalid');
  }
}

async function requestCodesAtIntervals(count: number, intervalMs: number): Promise<void> {
  for (let index = 0; index < count; index++) {
    await requestCode();
    server.now += intervalMs;
  }
}

describe('requestCode', () => {
  test('sends six digits to the normalized number', async () => {
    await requestCode('+86 138-0013-8000');
    expect(server.ports.smsSender.send.mock.calls).toEqual([[PHONE, expect.stringMatching(/^\d{6}$/)]]);
  });

  test.each([
    ['1380013800', 'phone-length'],
    ['23800138000', 'phone-prefix'],
  ])('refuses the number %s with %s', async (phone, expectedCode) => {
    expect(await getOutcome(requestCode(phone))).toBe(expectedCode);
  });

  test('stores neither the number nor the code', async () => {
    const code = await requestCode();
    expect(await server.findDocumentPaths([PHONE, `"${code}"`])).toEqual([]);
  });

  test('refuses a resend within 60 seconds and says when to retry', async () => {
    await requestCodesAtIntervals(1, MINUTE_MS - 1);
    await expect(requestCode()).rejects.toMatchObject({
      code: 'rate-limited',
      details: { retryAt: START_TIME + MINUTE_MS },
    });
  });

  test('sends one code for simultaneous requests', async () => {
    expect(await countOutcomes(mapRange(3, () => requestCode()))).toEqual({ ok: 1, 'rate-limited': 2 });
  });

  test('allows 5 codes an hour', async () => {
    await requestCodesAtIntervals(5, MINUTE_MS);
    await expect(requestCode()).rejects.toMatchObject({ details: { retryAt: START_TIME + HOUR_MS } });
  });

  test('allows 10 codes a day', async () => {
    await requestCodesAtIntervals(10, HOUR_MS);
    await expect(requestCode()).rejects.toMatchObject({ details: { retryAt: START_TIME + DAY_MS } });
  });

  test('can be retried at once after a gateway failure', async () => {
    server.ports.smsSender.send.mockRejectedValueOnce(new Error('gateway timeout'));
    expect(await getOutcome(requestCode())).toBe('sms-failed');
    expect(await getOutcome(requestCode())).toBe('ok');
  });

  test('logs a gateway failure without the number or the code', async () => {
    server.ports.smsSender.send.mockImplementation((phone, code) =>
      Promise.reject(new Error(`${phone} ${code}`)),
    );
    await getOutcome(requestCode());
    expect(server.logLines).toEqual([expect.not.stringMatching(/\d{6}/)]);
  });

  test('names the missing provider', async () => {
    server.contextOverrides = { ports: { ...server.ports, smsSender: undefined } };
    await expect(requestCode()).rejects.toMatchObject({
      code: 'provider-missing',
      details: { provider: 'SmsSender' },
    });
  });
});

describe('verifyCode', () => {
  test('creates an account without a role, whose id is the uid of the token', async () => {
    const id = await verifyCode(await requestCode());
    expect(await server.listDocuments('users')).toEqual([
      { id, phone: PHONE, role: null, createdAt: START_TIME },
    ]);
  });

  test('finds the same account at the next sign-in', async () => {
    const userId = await verifyCode(await requestCode());
    expect(await verifyCode(await requestCode())).toBe(userId);
  });

  test('creates a new account for the number of a deleted one', async () => {
    const userId = await verifyCode(await requestCode());
    await server.call('deleteAccount', userId, {});
    expect(await verifyCode(await requestCode())).not.toBe(userId);
  });

  test('accepts a code once', async () => {
    const code = await requestCode();
    await verifyCode(code);
    expect(await getOutcome(verifyCode(code))).toBe('invalid');
  });

  test('refuses the code of another number', async () => {
    expect(await getOutcome(verifyCode(await requestCode(), '13800138001'))).toBe('invalid');
  });

  test('refuses a code after 5 minutes', async () => {
    const code = await requestCode();
    await server.runTick(5 * MINUTE_MS);
    expect(await getOutcome(verifyCode(code))).toBe('code-expired');
  });

  test.each([
    [4, 'ok'],
    [5, 'rate-limited'],
  ])('after %i wrong tries, the correct code gives %s', async (wrongTryCount, expectedOutcome) => {
    const code = await requestCode();
    await enterWrongCodes(code, wrongTryCount);
    expect(await getOutcome(verifyCode(code))).toBe(expectedOutcome);
  });

  test('stops simultaneous wrong tries at 5', async () => {
    const wrongCode = getWrongCode(await requestCode());
    expect(await countOutcomes(mapRange(8, () => verifyCode(wrongCode)))).toEqual({
      invalid: 5,
      'rate-limited': 3,
    });
  });

  test('blocks a number for the day after 15 wrong tries', async () => {
    for (let codeIndex = 0; codeIndex < 3; codeIndex++) {
      await enterWrongCodes(await requestCode(), 5);
      server.now += MINUTE_MS;
    }
    await expect(requestCode()).rejects.toMatchObject({ details: { retryAt: START_TIME + DAY_MS } });
  });
});

test('the tick purges expired codes and rate-limit logs', async () => {
  await enterWrongCodes(await requestCode(), 1);
  await server.runTick(DAY_MS);
  expect(await server.context.firestore.listCollections()).toEqual([]);
});
