import { getNameKey, parseChildName, parseSchoolName, parseTeacherName } from './names';

describe('parseChildName', () => {
  test.each([
    [' 李　明 ', '李明'],
    ['李\u200b明\n', '李明'],
    ['李明。', '李明'],
    ['𠮷田', '𠮷田'],
    ['𠮷'.repeat(10), '𠮷'.repeat(10)],
    ['⽅⽂', '方文'],
    ['欧阳子轩', '欧阳子轩'],
    ['阿依古丽•买买提', '阿依古丽·买买提'],
    ['阿依古丽 ・ 买买提', '阿依古丽·买买提'],
    ['阿依古丽．买买提', '阿依古丽·买买提'],
    ['阿依古丽ㆍ买买提', '阿依古丽·买买提'],
    ['阿依古丽丶买买提', '阿依古丽·买买提'],
    ['\u2ee2小\u2ef0', '马小龙'],
    ['王子涵(大)', '王子涵(大)'],
    ['王子涵 （大）', '王子涵(大)'],
    ['王子涵【大】', '王子涵(大)'],
    ['Ｔｏｍ  Lee', 'Tom Lee'],
    ['Zoe\u0308', 'Zoë'],
  ])('normalizes %j to %j', (text, expected) => {
    expect(parseChildName(text)).toEqual({ ok: true, value: expected });
  });

  test.each(['', '明', ' 明 ', '𠮷', '明.', '明'.repeat(11), 'ouyangzixuan'])(
    'rejects the length of %j',
    (text) => {
      expect(parseChildName(text)).toMatchObject({
        error: { code: 'name-length', details: { min: 2, max: 10 } },
      });
    },
  );

  test.each(['=1+1', '小明😀', '<b>明</b>', '123', '·小明', '张三、李四'])(
    'rejects the characters of %j',
    (text) => {
      expect(parseChildName(text)).toMatchObject({ error: { code: 'name-characters' } });
    },
  );
});

describe('parseTeacherName', () => {
  test('accepts 20 characters', () => {
    expect(parseTeacherName('文'.repeat(20)).ok).toBe(true);
  });

  test('rejects 21 characters', () => {
    expect(parseTeacherName('文'.repeat(21))).toMatchObject({ error: { code: 'name-length' } });
  });
});

test('parseSchoolName keeps a campus in parentheses', () => {
  expect(parseSchoolName('第2实验小学（东校区）')).toEqual({ ok: true, value: '第2实验小学(东校区)' });
});

describe('getNameKey', () => {
  test.each([
    ['李 明', '李明'],
    ['阿依古丽•买买提', '阿依古丽·买买提'],
    ['王子涵（大）', '王子涵(大)'],
    ['tom lee', 'TomLee'],
    ['O’Neil', "O'Neil"],
  ])('is equal for %j and %j', (a, b) => {
    expect(getNameKey(a)).toBe(getNameKey(b));
  });

  test('distinguishes a marked name from the unmarked one', () => {
    expect(getNameKey('王子涵(大)')).not.toBe(getNameKey('王子涵'));
  });
});
