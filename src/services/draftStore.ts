import { readJson, removeJson, writeJson } from '../device/storage';
import {
  findSavedDraft,
  parseSavedDrafts,
  removeSavedDraft,
  upsertSavedDraft,
  type DraftOrigin,
  type SavedDraft,
} from '../domain/publish/savedDrafts';

/** One account's Publish drafts on this device. A change applies in memory at once and is then persisted. */
export interface DraftStore {
  findDraft: (origin: DraftOrigin) => SavedDraft | undefined;
  saveDraft: (savedDraft: SavedDraft) => Promise<void>;
  deleteDraft: (draftId: string) => Promise<void>;
}

function getStorageKey(userId: string): string {
  return `publishDrafts/v1/${userId}`;
}

export function clearPublishDrafts(userId: string): Promise<void> {
  return removeJson(getStorageKey(userId));
}

export async function openDraftStore(userId: string): Promise<DraftStore> {
  const storageKey = getStorageKey(userId);
  let savedDrafts = parseSavedDrafts(await readJson(storageKey));

  function writeDrafts(drafts: SavedDraft[]): Promise<void> {
    savedDrafts = drafts;
    return writeJson(storageKey, drafts);
  }

  return {
    findDraft: (origin) => findSavedDraft(savedDrafts, origin),
    saveDraft: (savedDraft) => writeDrafts(upsertSavedDraft(savedDrafts, savedDraft)),
    deleteDraft: (draftId) => writeDrafts(removeSavedDraft(savedDrafts, draftId)),
  };
}
