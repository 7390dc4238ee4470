import { getDayPeriod, removeTeacherTitle } from './greeting';
import { fromShanghaiClock } from './time';

test.each([
  ['00:30', 'evening'],
  ['07:00', 'morning'],
  ['12:00', 'afternoon'],
  ['18:00', 'evening'],
])('getDayPeriod maps %s in Shanghai to %s', (clockTime, expected) => {
  expect(getDayPeriod(fromShanghaiClock(`2027-03-01T${clockTime}`))).toBe(expected);
});

test.each([
  ['王老师', '王'],
  ['王芳', '王芳'],
  ['老师', '老师'],
])('removeTeacherTitle maps %s to %s', (realName, expected) => {
  expect(removeTeacherTitle(realName)).toBe(expected);
});
