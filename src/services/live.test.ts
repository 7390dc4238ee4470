import { AppError } from '../domain/errors';
import { combineLive, LOADING } from './live';

const READY = { status: 'ready', data: 1 };

test('is ready when every part is ready', () => {
  expect(combineLive({ a: READY, b: READY })).toEqual({ status: 'ready', data: { a: 1, b: 1 } });
});

test('is loading while any part is loading', () => {
  expect(combineLive({ a: READY, b: LOADING })).toEqual(LOADING);
});

test('is cached as of the oldest cached part', () => {
  const parts = {
    a: READY,
    b: { status: 'cached', data: 2, asOf: 20 },
    c: { status: 'cached', data: 3, asOf: 10 },
  };
  expect(combineLive(parts)).toEqual({ status: 'cached', data: { a: 1, b: 2, c: 3 }, asOf: 10 });
});

test('retries every failed part', () => {
  const retry = jest.fn();
  const failed = { status: 'failed', error: new AppError('unreachable'), retry };
  combineLive({ a: failed, b: LOADING, c: failed }).retry();
  expect(retry).toHaveBeenCalledTimes(2);
});
