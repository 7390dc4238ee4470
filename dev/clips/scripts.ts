/** What each clip says. `generator/generateClips.ts` turns these into the files under `audio/`. */

export type ClipFormat = 'wav' | 'm4a';

/** Indexes refer to `getScoredCharacters` of the library item's text. */
export interface ReadingScript {
  libraryItemId: string;
  format: ClipFormat;
  /** The character that is said in place of the one at each index. */
  substitutions?: Record<number, string>;
  /** The first and last index that are not said. */
  skippedRange?: [number, number];
  /** The index before which the reader is silent for 3 s. */
  pauseIndex?: number;
}

export interface RetellingScript {
  format: ClipFormat;
  transcript: string;
}

const TIANMEN = { libraryItemId: 'wang-tian-men-shan', format: 'm4a' } as const;

export const READING_SCRIPTS = {
  'jing-ye-si': { libraryItemId: 'jing-ye-si', format: 'wav' },
  'jing-ye-si-errors': {
    libraryItemId: 'jing-ye-si',
    format: 'wav',
    substitutions: { 17: '念' },
    skippedRange: [5, 9],
  },
  'shan-xing': { libraryItemId: 'shan-xing', format: 'm4a' },
  'si-ma-guang': { libraryItemId: 'si-ma-guang', format: 'm4a' },
  'wang-dong-ting': { libraryItemId: 'wang-dong-ting', format: 'm4a' },
  'yin-hu-shang-chu-qing-hou-yu': { libraryItemId: 'yin-hu-shang-chu-qing-hou-yu', format: 'm4a' },
  'wang-tian-men-shan': TIANMEN,
  'wang-tian-men-shan-one-wrong': { ...TIANMEN, substitutions: { 11: '到' } },
  'wang-tian-men-shan-two-wrong': { ...TIANMEN, substitutions: { 11: '到', 22: '舟' } },
  'wang-tian-men-shan-wrong-and-missing': { ...TIANMEN, substitutions: { 25: '白' }, skippedRange: [18, 19] },
  'wang-tian-men-shan-many-wrong': {
    ...TIANMEN,
    substitutions: { 4: '林', 7: '白', 11: '到', 18: '木', 22: '舟', 25: '白' },
    pauseIndex: 21,
  },
  'wang-tian-men-shan-skipped-line': { ...TIANMEN, skippedRange: [14, 20] },
  'wang-tian-men-shan-pause': { ...TIANMEN, pauseIndex: 21 },
  'wang-tian-men-shan-half': { ...TIANMEN, skippedRange: [14, 27] },
} satisfies Record<string, ReadingScript>;

export const RETELLING_SCRIPTS = {
  /** Chapters 1 to 3 of 西游记. */
  'retelling-fair': {
    format: 'wav',
    transcript: '花果山的石猴跳进水帘洞，当了美猴王。孙悟空学会七十二变，又到东海找龙王，拿走了金箍棒。',
  },
  'retelling-off-topic': { format: 'wav', transcript: '今天妈妈带我去公园玩，我们还买了面包和牛奶。' },
} satisfies Record<string, RetellingScript>;
