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

/** Shared by every open store, because a pending request can change its store after Publish has reopened. */
const draftsByUserId = new Map<string, SavedDraft[]>();

function getStorageKey(userId: string): string {
  return `publishDrafts/v1/${userId}`;
}

export function clearPublishDrafts(userId: string): Promise<void> {
  draftsByUserId.delete(userId);
  return removeJson(getStorageKey(userId));
}

export async function openDraftStore(userId: string): Promise<DraftStore> {
  const storageKey = getStorageKey(userId);
  draftsByUserId.set(userId, parseSavedDrafts(await readJson(storageKey)));
  const getDrafts = () => draftsByUserId.get(userId) ?? [];

  function writeDrafts(drafts: SavedDraft[]): Promise<void> {
    draftsByUserId.set(userId, drafts);
    return writeJson(storageKey, drafts);
  }

  return {
    findDraft: (origin) => findSavedDraft(getDrafts(), origin),
    saveDraft: (savedDraft) => writeDrafts(upsertSavedDraft(getDrafts(), savedDraft)),
    deleteDraft: (draftId) => writeDrafts(removeSavedDraft(getDrafts(), draftId)),
  };
}
