import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sharp from 'sharp';

import { getClipPath, READING_CLIPS, RETELLING_CLIPS, SILENT_CLIP } from '../dev/clips';
import { getRetellingKeyTerms } from '../dev/clips/keyTerms';
import { drawPage } from '../dev/pages/drawPage';
import { describeWithSpeechModel } from '../test/scoring/speechModel';

const directory = mkdtempSync(path.join(tmpdir(), 'score-cases-'));

afterAll(() => rmSync(directory, { recursive: true }));

function runCommand(cases: object[]) {
  const casesPath = path.join(directory, 'cases.json');
  writeFileSync(casesPath, JSON.stringify(cases));
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', require.resolve('./score.ts'), casesPath],
    { encoding: 'utf8' },
  );
  return {
    status,
    stderr,
    results: stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  };
}

it('scores a WebP photo at a path relative to the cases file', async () => {
  await sharp((await drawPage({ characters: '春眠不觉' })).jpeg).toFile(path.join(directory, 'page.webp'));
  expect(
    runCommand([
      { id: 'page', type: 'handwriting', files: ['page.webp'], targetChars: '春、眠、不、觉、鸟' },
    ]),
  ).toMatchObject({
    status: 0,
    results: [
      { id: 'page', aiScore: expect.any(Number), errors: [{ char: '鸟', kind: 'illegible', index: 4 }] },
    ],
  });
});

describe('with bad cases before a good one', () => {
  let output: ReturnType<typeof runCommand>;

  beforeAll(() => {
    const silentCase = {
      id: 'silent',
      type: 'read_aloud',
      files: [getClipPath(SILENT_CLIP)],
      text: '床前明月光',
    };
    output = runCommand([
      { ...silentCase, id: 'no-text', text: undefined },
      { ...silentCase, id: 'no-file', files: ['absent.wav'] },
      silentCase,
    ]);
  });

  it('names each bad case and its fault on stderr', () => {
    expect(output.stderr).toMatch(/"no-text"[^]*at text[^]*"no-file".*absent\.wav/);
  });

  it('exits with status 1', () => {
    expect(output.status).toBe(1);
  });

  it('prints a null score for the case that goes to the teacher', () => {
    expect(output.results).toEqual([
      { id: 'silent', aiScore: null, subScores: null, errors: [], ms: expect.any(Number) },
    ]);
  });
});

describeWithSpeechModel('with the speech model (SPEECH_MODEL_DIR)', () => {
  let output: ReturnType<typeof runCommand>;

  beforeAll(() => {
    const clip = READING_CLIPS['jing-ye-si-errors'];
    output = runCommand([
      { id: 'reading', type: 'read_aloud', files: [getClipPath(clip)], text: clip.text },
      {
        id: 'retelling',
        type: 'book_reading',
        files: [getClipPath(RETELLING_CLIPS['retelling-fair'])],
        keyTerms: getRetellingKeyTerms(1, 3).rangeTerms,
      },
    ]);
  });

  it('scores a reading', () => {
    expect(output.results[0]).toMatchObject({
      id: 'reading',
      aiScore: 78,
      errors: expect.arrayContaining([{ char: '思', kind: 'wrong', index: 17 }]),
    });
  });

  it('scores a retelling against a plain array of key terms', () => {
    expect(output.results[1].subScores.relevance).toBeGreaterThanOrEqual(75);
  });
});
