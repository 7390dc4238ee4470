import { parseScore } from './numbers';

describe('parseScore', () => {
  test.each([
    ['８５', 85],
    ['0', 0],
    ['100', 100],
    [' 085\n', 85],
    ['85.0', 85],
    ['85 分', 85],
  ])('reads %j as %i', (text, expected) => {
    expect(parseScore(text)).toEqual({ ok: true, value: expected });
  });

  test.each(['', '分', '101', '85.5', '85,5', '-1', '8 5', '1e2', '0x10', '优'])('rejects %j', (text) => {
    expect(parseScore(text)).toMatchObject({
      error: { code: 'number-range', details: { min: 0, max: 100 } },
    });
  });
});
