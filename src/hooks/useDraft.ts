import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../components/ui/SnackbarProvider';
import { createRequestId } from '../device/ids';
import { applyDraftChanges, refreshDraft, type Draft } from '../domain/publish/draft';
import type { SavedDraft } from '../domain/publish/savedDrafts';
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
  const [restored] = useState(() => setup.draftStore.findDraft(setup.origin));
  const [current, setCurrent] = useState(() => openDraft(setup, restored));
  // Undo handlers and pending requests outlive their render, so they read the draft from this ref.
  const latestRef = useRef(current);
  const reportStorageFailure = () => showSnackbar(t('publish.draft.saveFailed'));

  function showDraft(savedDraft: SavedDraft) {
    latestRef.current = savedDraft;
    setCurrent(savedDraft);
  }

  function saveDraft(savedDraft: SavedDraft) {
    showDraft(savedDraft);
    setup.draftStore.saveDraft(savedDraft).catch(reportStorageFailure);
  }

  function updateDraft(changes: Partial<Draft>) {
    saveDraft({ ...latestRef.current, draft: applyDraftChanges(latestRef.current.draft, changes) });
  }

  function deleteSavedDraft() {
    setup.draftStore.deleteDraft(current.id).catch(reportStorageFailure);
  }

  function discardDraft() {
    deleteSavedDraft();
    showDraft(openDraft(setup));
    showSnackbar(t('publish.draft.discarded'), { onUndo: () => saveDraft(current) });
  }

  const isRestored = current.id === restored?.id;
  return { draft: current.draft, isRestored, updateDraft, discardDraft, deleteSavedDraft };
}
