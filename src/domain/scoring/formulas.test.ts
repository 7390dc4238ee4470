import type { CharacterError } from '../entities';
import { fromShanghaiClock } from '../time';
import {
  computeBookScore,
  computeHandwritingScore,
  computeReadingScore,
  computeReadingSubScores,
  summarizeLog,
} from './formulas';

function buildErrors(...kinds: CharacterError['kind'][]): CharacterError[] {
  return kinds.map((kind, index) => ({ char: '月', kind, index }));
}

describe('computeReadingSubScores', () => {
  it('counts a wrong character as covered but not correct', () => {
    expect(computeReadingSubScores(20, buildErrors('wrong'), 0)).toMatchObject({
      accuracy: 95,
      completeness: 100,
    });
  });

  it('counts a missing character as neither covered nor correct', () => {
    expect(computeReadingSubScores(28, buildErrors('missing'), 0)).toMatchObject({
      accuracy: 96,
      completeness: 96,
    });
  });

  it('takes nothing off for an extra syllable', () => {
    expect(computeReadingSubScores(20, buildErrors('extra'), 0)).toEqual({
      accuracy: 100,
      fluency: 100,
      completeness: 100,
    });
  });

  it.each([
    [1, 95],
    [20, 0],
    [21, 0],
  ])('gives %i pauses a fluency of %i', (pauseCount, fluency) => {
    expect(computeReadingSubScores(20, [], pauseCount).fluency).toBe(fluency);
  });
});

describe('overall scores', () => {
  it('weighs accuracy, fluency and completeness 5:2:3', () => {
    expect(computeReadingScore({ accuracy: 70, fluency: 100, completeness: 80 })).toBe(79);
  });

  it('rounds a reading score that ends in exactly .5 up', () => {
    expect(computeReadingScore({ accuracy: 70, fluency: 100, completeness: 75 })).toBe(78);
  });

  it('averages stroke, structure and neatness', () => {
    expect(computeHandwritingScore({ stroke: 80, structure: 71, neatness: 91 })).toBe(81);
  });

  it('weighs the reading log and the retelling 6:4', () => {
    expect(computeBookScore({ logCompletion: 50, relevance: 90 })).toBe(66);
  });
});

describe('summarizeLog', () => {
  // The late start drops 1 March, so 2, 3 and 4 March are required.
  const task = {
    startsAt: fromShanghaiClock('2027-03-01T20:30'),
    deadline: fromShanghaiClock('2027-03-04T21:00'),
    endedAt: null,
    dailyMinutes: 20,
  };
  const logDays = (days: number[], minutes = 20) => days.map((day) => ({ date: `2027-03-0${day}`, minutes }));

  it('counts a day with exactly the daily minutes', () => {
    expect(summarizeLog(task, logDays([2]))).toEqual({
      metDayCount: 1,
      taskDayCount: 3,
      finalAt: task.deadline,
    });
  });

  it('does not count a day one minute short', () => {
    expect(summarizeLog(task, logDays([2], 19)).metDayCount).toBe(0);
  });

  it('counts a day met on a dropped date', () => {
    expect(summarizeLog(task, logDays([1, 2])).metDayCount).toBe(2);
  });

  it('counts no more days than are required', () => {
    expect(summarizeLog(task, logDays([1, 2, 3, 4])).metDayCount).toBe(3);
  });

  it('shortens the count when the task ends early', () => {
    const endedAt = fromShanghaiClock('2027-03-03T19:00');
    expect(summarizeLog({ ...task, endedAt }, logDays([2, 4]))).toEqual({
      metDayCount: 1,
      taskDayCount: 2,
      finalAt: endedAt,
    });
  });
});
