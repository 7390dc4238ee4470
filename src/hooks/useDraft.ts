import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../components/ui/SnackbarProvider';
import { createRequestId } from '../device/ids';
import { refreshDraft, type Draft } from '../domain/publish/draft';
import {
  findSavedDraft,
  removeSavedDraft,
  upsertSavedDraft,
  type SavedDraft,
} from '../domain/publish/savedDrafts';
import { writeSavedDrafts } from '../services/publishService';
import { useAccount } from './useAccount';
import type { PublishSetup } from './usePublishSetup';

export interface DraftEditor {
  draft: Draft;
  isRestored: boolean;
  updateDraft: (changes: Partial<Draft>) => void;
  /** Replaces the draft with the prefilled one, and offers Undo. */
  discardDraft: () => void;
  deleteSavedDraft: () => void;
}

function openDraft(setup: PublishSetup, savedDraft?: SavedDraft): SavedDraft {
  const { id = createRequestId(), origin = setup.origin, draft = setup.initialDraft } = savedDraft ?? {};
  const classIds = setup.requestedClassId ? [setup.requestedClassId] : draft.classIds;
  return { id, origin, draft: refreshDraft({ ...draft, classIds }, setup.classes, Date.now()) };
}

/** Holds the Publish draft and saves it on the device at every edit. */
export function useDraft(setup: PublishSetup): DraftEditor {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const userId = useAccount().id;
  const savedDrafts = useRef(setup.savedDrafts);
  const [current, setCurrent] = useState(() =>
    openDraft(setup, findSavedDraft(setup.savedDrafts, setup.origin)),
  );

  function storeDrafts(drafts: SavedDraft[]) {
    savedDrafts.current = drafts;
    writeSavedDrafts(userId, drafts).catch(() => showSnackbar(t('publish.draft.saveFailed')));
  }

  function saveDraft(savedDraft: SavedDraft) {
    setCurrent(savedDraft);
    storeDrafts(upsertSavedDraft(savedDrafts.current, savedDraft));
  }

  function deleteSavedDraft() {
    storeDrafts(removeSavedDraft(savedDrafts.current, current.id));
  }

  function discardDraft() {
    deleteSavedDraft();
    setCurrent(openDraft(setup));
    showSnackbar(t('publish.draft.discarded'), { onUndo: () => saveDraft(current) });
  }

  return {
    draft: current.draft,
    isRestored: setup.savedDrafts.some(({ id }) => id === current.id),
    updateDraft: (changes) =>
      saveDraft({ ...current, draft: { ...current.draft, requestId: null, ...changes } }),
    discardDraft,
    deleteSavedDraft,
  };
}
