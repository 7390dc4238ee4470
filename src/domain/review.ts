import type { z } from 'zod';

import { createParsedField } from './calls/fields';
import { submissionRequests } from './calls/submissions';
import type { Report, TaskType, Verdict, VerdictCorrection } from './entities';
import { parseScore } from './input/numbers';
import { acceptInput } from './input/parseResult';
import { getCorrectedErrors } from './reports';
import type { Baselines } from './statistics/baselines';
import { listPriorities } from './statistics/priorities';
import { isReviewed, type SubmittedWork } from './statistics/studentWork';

/** The fields of `reviewSubmission`, with the score as typed text. A blank score clears the override. */
export const reviewFormSchema = submissionRequests.reviewSubmission.omit({ submissionId: true }).extend({
  teacherScore: createParsedField<number | null>((text) =>
    text.trim() === '' ? acceptInput(null) : parseScore(text),
  ),
});

export type ReviewFormValues = z.input<typeof reviewFormSchema>;
export type Review = z.output<typeof reviewFormSchema>;

/** Addressed to the child, so they are in Chinese whatever the app's language. */
export const QUICK_PHRASES: Record<TaskType, readonly string[]> = {
  read_aloud: [
    '声音响亮，真棒！',
    '读得很有感情。',
    '有进步！',
    '注意读准字音。',
    '放慢一点，注意停顿。',
    '再多读两遍就更熟了。',
  ],
  handwriting: [
    '书写工整，真棒！',
    '结构匀称。',
    '有进步！',
    '注意横平竖直。',
    '看准田字格再下笔。',
    '保持页面整洁。',
  ],
  book_reading: [
    '坚持阅读，真棒！',
    '讲得清楚又生动。',
    '有进步！',
    '试着按顺序讲。',
    '说说你最喜欢的人物。',
    '每天都要读一会儿哦。',
  ],
};

export function toReviewFormValues(report: Report | null): ReviewFormValues {
  return {
    teacherScore: String(report?.teacherScore ?? ''),
    teacherComment: report?.teacherComment ?? '',
    corrections: report?.corrections ?? [],
  };
}

type Verdicts = Pick<Report, 'text' | 'errors' | 'corrections'>;

/** Returns null for a character that is marked only as following an extra syllable. */
export function getVerdict(report: Verdicts, index: number): Verdict | null {
  const kinds = getCorrectedErrors(report).flatMap((error) => (error.index === index ? error.kind : []));
  if (kinds.length === 0) return 'correct';
  return kinds.find((kind) => kind === 'wrong' || kind === 'missing') ?? null;
}

/** Returns the report's corrections with `verdict` at `index`. Agreeing with the model needs no correction. */
export function applyVerdict(report: Verdicts, index: number, verdict: Verdict): VerdictCorrection[] {
  const otherCorrections = report.corrections.filter((correction) => correction.index !== index);
  if (verdict === getVerdict({ ...report, corrections: [] }, index)) return otherCorrections;
  return [...otherCorrections, { index, verdict }].sort((a, b) => a.index - b.index);
}

/** Returns the most urgent work, or else the first unreviewed work, outside `excludedStudentIds`. */
export function findNextWork(
  submitted: readonly SubmittedWork[],
  baselines: Baselines,
  excludedStudentIds: readonly string[],
): SubmittedWork | null {
  const candidates = submitted.filter((work) => !excludedStudentIds.includes(work.student.id));
  return (
    listPriorities(candidates, baselines)[0]?.work ??
    candidates.find((work) => !isReviewed(work.latestAttempt)) ??
    null
  );
}
