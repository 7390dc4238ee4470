import { buildReport, buildStudent } from '../../test/builders';
import {
  groupCharacterResults,
  listCharacterResults,
  listTargetCharacters,
  selectHardestCharacters,
  summarizeClassCharacters,
  type HandwritingEntry,
  type TargetCharacter,
} from './handwritingResults';

const CHARACTERS = '春眠不觉晓处闻啼';

/** `scores` has one item per target; null is an illegible one. */
function buildEntry(name: string, scores: (number | null)[], looksPrinted = false): HandwritingEntry {
  const box = { x: 0, y: 0, width: 0.1, height: 0.1 };
  const matches = scores.flatMap((score, index) =>
    score === null ? [] : [{ index, photoIndex: 0, box, stroke: score, structure: score, neatness: score }],
  );
  const report = buildReport(name, {
    type: 'handwriting',
    text: CHARACTERS.slice(0, scores.length),
    evidence: {
      type: 'handwriting',
      photos: [{ width: 900, height: 1200, rotation: 0 }],
      matches,
      looksPrinted,
    },
  });
  return { student: buildStudent(name), report, mediaKeys: ['photo'] };
}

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
