import { z } from 'zod';

import { draftSchema, hasContent } from './draft';

const MAX_SAVED_DRAFTS = 10;

/** The prefill that Publish was opened with. */
const originSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('blank') }),
  z.object({ kind: z.literal('library'), itemId: z.string() }),
  z.object({ kind: z.literal(['copy', 'correction']), taskId: z.string() }),
  z.object({ kind: z.literal('followUp'), taskId: z.string(), characterIndexes: z.array(z.int()) }),
]);

const savedDraftSchema = z.object({ id: z.string(), origin: originSchema, draft: draftSchema });

export type DraftOrigin = z.output<typeof originSchema>;
export type SavedDraft = z.output<typeof savedDraftSchema>;

/** An account keeps several drafts, newest first, so that a prefill never overwrites typed text. */
export function parseSavedDrafts(storedValue: unknown): SavedDraft[] {
  return z.array(savedDraftSchema).catch([]).parse(storedValue);
}

export function getOriginKey(origin: DraftOrigin): string {
  return JSON.stringify(origin, Object.keys(origin).sort());
}

/** Without a prefill, finds the newest draft of a new task, whatever prefilled it. */
export function findSavedDraft(
  savedDrafts: readonly SavedDraft[],
  origin: DraftOrigin,
): SavedDraft | undefined {
  return savedDrafts.find((saved) =>
    origin.kind === 'blank'
      ? saved.origin.kind !== 'correction'
      : getOriginKey(saved.origin) === getOriginKey(origin),
  );
}

export function removeSavedDraft(savedDrafts: readonly SavedDraft[], draftId: string): SavedDraft[] {
  return savedDrafts.filter((saved) => saved.id !== draftId);
}

/** A draft without content is removed instead. */
export function upsertSavedDraft(savedDrafts: readonly SavedDraft[], savedDraft: SavedDraft): SavedDraft[] {
  const otherDrafts = removeSavedDraft(savedDrafts, savedDraft.id);
  return hasContent(savedDraft.draft) ? [savedDraft, ...otherDrafts].slice(0, MAX_SAVED_DRAFTS) : otherDrafts;
}
