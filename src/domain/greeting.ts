import { toShanghaiClock, type EpochMs } from './time';

export function getDayPeriod(time: EpochMs): 'morning' | 'afternoon' | 'evening' {
  const hour = toShanghaiClock(time).hour();
  if (hour < 5 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

/** Some teachers enter "王老师" as their name, and the Chinese greeting appends the title itself. */
export function removeTeacherTitle(realName: string): string {
  return realName.replace(/(?<=.)老师$/, '');
}
