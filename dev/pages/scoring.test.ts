import sharp from 'sharp';

import { createModelScorer } from '../../functions/src/scoring/createModelScorer';
import { getScoreBand } from '../../src/domain/bands';
import type { BoundingBox } from '../../src/domain/entities';
import { computeHandwritingScore, computeHandwritingSubScores } from '../../src/domain/scoring/formulas';
import { drawPage, type PageOptions } from './drawPage';
import { DESK_MARGIN_PX, addDeskBackground } from './addDeskBackground';
import { readSamplePages } from './samplePages';

const TARGETS = '春眠不觉晓处闻啼鸟夜来风';
const GRID_LIKE_TARGETS = '一二三十口日田';

const scorer = createModelScorer({
  workerPath: require.resolve('../../functions/src/scoring/worker.ts'),
  execArgv: ['--import', 'tsx'],
});

afterAll(() => scorer.close());

function analyzePhotos(photos: Uint8Array[], targetChars = TARGETS) {
  return scorer.analyze({ type: 'handwriting', photos, targetChars }, new AbortController().signal);
}

async function scorePhotos(photos: Uint8Array[], targetChars = TARGETS) {
  const analysis = await analyzePhotos(photos, targetChars);
  if (analysis.status !== 'analyzed' || analysis.evidence.type !== 'handwriting') {
    throw new Error(`Expected handwriting evidence, received ${JSON.stringify(analysis)}`);
  }
  const { evidence } = analysis;
  const subScores = computeHandwritingSubScores(targetChars.length, evidence.matches);
  const found = evidence.matches.map(({ index }) => targetChars[index]).join('');
  return { ...evidence, subScores, found, score: computeHandwritingScore(subScores) };
}

async function drawJpeg(options: Partial<PageOptions> = {}): Promise<Buffer> {
  return (await drawPage({ characters: TARGETS, ...options })).jpeg;
}

function getCenterDistance(a: BoundingBox, b: BoundingBox): number {
  return Math.hypot(a.x - b.x + (a.width - b.width) / 2, a.y - b.y + (a.height - b.height) / 2);
}

describe('drawn pages', () => {
  it('locates each target where it was drawn', async () => {
    const { jpeg, boxes } = await drawPage({ characters: TARGETS });
    const { matches } = await scorePhotos([jpeg]);
    const distances = matches.map(({ index, box }) => getCenterDistance(box, boxes[index]!));
    expect(distances).toHaveLength(TARGETS.length);
    expect(Math.max(...distances)).toBeLessThan(0.015);
  });

  it('reports boxes in the coordinates of the uncropped photo', async () => {
    const { jpeg, boxes, width } = await drawPage({ characters: TARGETS });
    const { matches, photos } = await scorePhotos([await addDeskBackground(jpeg)]);
    const offsetPx = matches[0]!.box.x * photos[0]!.width - boxes[0]!.x * width;
    expect(Math.abs(offsetPx - DESK_MARGIN_PX)).toBeLessThan(8);
  });

  it('separates characters that touch along a line', async () => {
    const jpeg = await drawJpeg({ paper: 'plain', columnCount: 12, emSize: 1.25, jitter: 0.1 });
    expect((await scorePhotos([jpeg])).found).toBe(TARGETS);
  });

  it.each<[string, Partial<PageOptions>]>([
    ['plain paper under a deep shadow', { paper: 'plain', shadow: 0.6 }],
    ['lined paper in blue ink', { paper: 'lined', inkColor: '#2438a8', ruleColor: '#777' }],
    ['a gray grid in faint pencil', { inkColor: '#909090', ruleColor: '#b0b0b0' }],
  ])('finds every target on %s', async (_, options) => {
    expect((await scorePhotos([await drawJpeg(options)])).found).toBe(TARGETS);
  });

  it('finds the characters that resemble the grid', async () => {
    const jpeg = await drawJpeg({ characters: GRID_LIKE_TARGETS });
    expect((await scorePhotos([jpeg], GRID_LIKE_TARGETS)).found).toBe(GRID_LIKE_TARGETS);
  });

  it('finds characters that are parts of one another', async () => {
    const characters = '木林森人从众日月明';
    expect((await scorePhotos([await drawJpeg({ characters })], characters)).found).toBe(characters);
  });

  it('finds the characters of a close-up', async () => {
    const jpeg = await drawJpeg({ characters: '春风花草', columnCount: 2 });
    expect((await scorePhotos([jpeg], '春风花草')).found).toBe('春风花草');
  });

  it('finds every target on a page that lies askew on a desk', async () => {
    const jpeg = await sharp(await drawJpeg())
      .rotate(15, { background: '#6b4a2e' })
      .toBuffer();
    expect((await scorePhotos([jpeg])).found).toBe(TARGETS);
  });

  it.each([90, 180, 270])('reports the turn that undoes a rotation by %i degrees', async (degrees) => {
    const { photos, found } = await scorePhotos([
      await sharp(await drawJpeg())
        .rotate(degrees)
        .toBuffer(),
    ]);
    expect({ rotation: photos[0]?.rotation, found }).toEqual({ rotation: 360 - degrees, found: TARGETS });
  });

  it('records which photo shows each target', async () => {
    const photos = [await drawJpeg({ characters: '夜来' }), await drawJpeg({ characters: '春眠' })];
    const { matches } = await scorePhotos(photos, '春眠夜来');
    expect(matches.map((match) => match.photoIndex)).toEqual([1, 1, 0, 0]);
  });

  it('does not accept a look-alike or a part of a written character', async () => {
    const jpeg = await drawJpeg({ characters: '像景茄鸟牛王春风花草' });
    expect((await scorePhotos([jpeg], '春风花草象京加乌午主')).found).toBe('春风花草');
  });

  it('gives a messy page lower sub-scores than a careful one', async () => {
    const careful = await scorePhotos([await drawJpeg({ jitter: 0.2 })]);
    const messy = await scorePhotos([await drawJpeg({ jitter: 0.8 })]);
    expect(messy.found).toBe(TARGETS);
    expect(messy.subScores.stroke).toBeLessThan(careful.subScores.stroke);
    expect(messy.subScores.structure).toBeLessThan(careful.subScores.structure);
    expect(messy.subScores.neatness).toBeLessThan(careful.subScores.neatness);
  });

  it.each([
    { jitter: 0, looksPrinted: true },
    { jitter: 0.2, looksPrinted: false },
  ])('sets looksPrinted to $looksPrinted at jitter $jitter', async ({ jitter, looksPrinted }) => {
    expect(await scorePhotos([await drawJpeg({ jitter })])).toMatchObject({ looksPrinted });
  });

  it('ignores characters in red ink', async () => {
    const jpeg = await drawJpeg({ inkColor: '#d42a3c' });
    expect(await analyzePhotos([jpeg])).toEqual({ status: 'unscorable', reason: 'no-targets-found' });
  });

  it('gives no score to an empty black grid on a desk', async () => {
    const jpeg = await addDeskBackground(await drawJpeg({ characters: '', ruleColor: '#333' }));
    expect(await analyzePhotos([jpeg], GRID_LIKE_TARGETS)).toMatchObject({ status: 'unscorable' });
  });

  it('gives no score when a target is outside the dictionary', async () => {
    expect(await analyzePhotos([await drawJpeg()], '春𠮷')).toEqual({
      status: 'unscorable',
      reason: 'low-confidence',
    });
  });

  it('gives no score when one of the photos is truncated', async () => {
    const jpeg = await drawJpeg();
    expect(await analyzePhotos([jpeg, jpeg.subarray(0, 9000)])).toEqual({
      status: 'unscorable',
      reason: 'media-unreadable',
    });
  });
});

const samplePages = readSamplePages();
const describeWithSamples = samplePages.length > 0 ? describe : describe.skip;

describeWithSamples('real pages (HANDWRITING_SAMPLES_DIR)', () => {
  const getPage = (file: string) => samplePages.find((page) => page.file === file)!;

  it.each(['pencil-2.jpg', 'pencil-4.jpg', 'pencil-5.jpg', 'pen-1.jpg', 'pen-4.jpg'])(
    'finds the written characters of %s and none of their look-alikes',
    async (file) => {
      const { jpeg, written, absentLookAlikes } = getPage(file);
      expect((await scorePhotos([jpeg], written + absentLookAlikes)).found).toBe(written);
    },
  );

  it('finds nothing on a blank page', async () => {
    expect(await analyzePhotos([getPage('blank.jpg').jpeg], GRID_LIKE_TARGETS)).toEqual({
      status: 'unscorable',
      reason: 'no-targets-found',
    });
  });

  describe('a page of ordinary careful homework', () => {
    let original: Awaited<ReturnType<typeof scorePhotos>>;
    const scorePage = (jpeg: Buffer) => scorePhotos([jpeg], getPage('pencil-1.jpg').written);

    beforeAll(async () => {
      original = await scorePage(getPage('pencil-1.jpg').jpeg);
    });

    it('is in the good band', () => {
      expect(getScoreBand(original.score)).toBe('good');
    });

    it('is not flagged as print', () => {
      expect(original.looksPrinted).toBe(false);
    });

    it('scores within 3 points when retaken', async () => {
      const { score } = await scorePage(getPage('pencil-1-retake.jpg').jpeg);
      expect(Math.abs(score - original.score)).toBeLessThanOrEqual(3);
    });

    it('scores within 3 points when turned', async () => {
      const { score } = await scorePage(await sharp(getPage('pencil-1.jpg').jpeg).rotate(270).toBuffer());
      expect(Math.abs(score - original.score)).toBeLessThanOrEqual(3);
    });
  });
});
