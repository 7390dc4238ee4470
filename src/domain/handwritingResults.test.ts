import { buildReport, buildStudent } from '../../test/builders';
import { buildEntry } from '../../test/handwritingBuilders';
import {
  groupCharacterResults,
  listCharacterResults,
  listTargetCharacters,
  selectHardestCharacters,
  summarizeClassCharacters,
  type TargetCharacter,
} from './handwritingResults';

function joinCharacters(characters: TargetCharacter[]): string {
  return characters.map(({ char }) => char).join('');
}

function groupScores(scores: (number | null)[]) {
  const { report, mediaKeys } = buildEntry('a', scores);
  const groups = groupCharacterResults(listCharacterResults(report, mediaKeys));
  return Object.fromEntries(Object.entries(groups).map(([name, results]) => [name, joinCharacters(results)]));
}

function summarizeEntries(...entries: HandwritingEntry[]) {
  return summarizeClassCharacters(listTargetCharacters('春眠', []), entries);
}

describe('groupCharacterResults', () => {
  it('puts each character in one group', () => {
    expect(groupScores([95, 60, null, 88, 70, 80, 91, 50])).toEqual({
      best: '春闻觉',
      practice: '啼眠晓',
      others: '处',
      illegible: '不',
    });
  });

  it('asks for no practice of an excellent character', () => {
    expect(groupScores([95, 90]).practice).toBe('');
  });

  it('names a lone character as the best only', () => {
    expect(groupScores([70])).toMatchObject({ best: '春', practice: '' });
  });
});

describe('summarizeClassCharacters', () => {
  it('ranks the hardest character first, counting an illegible copy as 0', () => {
    expect(summarizeEntries(buildEntry('a', [70, 90]), buildEntry('b', [80, null]))).toMatchObject([
      { char: '眠', averageScore: 45, illegibleCount: 1 },
      { char: '春', averageScore: 75, illegibleCount: 0 },
    ]);
  });

  it("orders a character's samples from best to illegible", () => {
    const [hardest] = summarizeEntries(
      buildEntry('a', [null, 99]),
      buildEntry('b', [70, 99]),
      buildEntry('c', [90, 99]),
    );
    expect(hardest?.samples.map(({ student }) => student.name)).toEqual(['c', 'b', 'a']);
  });

  it('leaves out a page that looks printed', () => {
    expect(summarizeEntries(buildEntry('a', [100, 100], true))).toEqual([]);
  });

  it('leaves out work that only the teacher scored', () => {
    const report = buildReport('a', { aiScore: null, teacherScore: 80 });
    expect(summarizeEntries({ student: buildStudent('a'), report, mediaKeys: ['photo'] })).toEqual([]);
  });
});

describe('selectHardestCharacters', () => {
  it('omits a character whose average is excellent', () => {
    expect(joinCharacters(selectHardestCharacters(summarizeEntries(buildEntry('a', [90, 89]))))).toBe('眠');
  });
});
