import type { SchoolClass, Task } from '../domain/entities';
import type { Draft } from '../domain/publish/draft';
import { createInitialDraft, type TaskTemplate } from '../domain/publish/prefill';
import type { DraftOrigin } from '../domain/publish/savedDrafts';
import { queries } from '../firebase/queries';
import { openDraftStore, type DraftStore } from '../services/draftStore';
import { combineLive, getLiveData, mapLive, type Live } from '../services/live';
import { useAccount } from './useAccount';
import { useClasses } from './useClasses';
import { useLibraryItem } from './useLibrary';
import { useLiveQuery } from './useLive';
import { useRequest } from './useRequest';
import { useRequiredDocument } from './useRequiredDocument';

export interface PublishSetup {
  origin: DraftOrigin;
  /** Replaces the class selection of the draft that opens. */
  requestedClassId: string | undefined;
  /** The classes that can be selected. */
  classes: SchoolClass[];
  /** For a correction: the task and those published with it. Otherwise null. */
  batchTasks: Task[] | null;
  initialDraft: Draft;
  draftStore: DraftStore;
}

/** A hook called with a null id stays `loading`, so data that is not needed is replaced with a ready null. */
function toOptionalLive<T>(isNeeded: boolean, live: Live<T>): Live<T | null> {
  return isNeeded ? live : { status: 'ready', data: null };
}

function useTaskTemplate(taskId: string | null): Live<TaskTemplate | null> {
  const liveTask = useRequiredDocument('tasks', taskId);
  const task = getLiveData(liveTask);
  const bookTask = task?.type === 'book_reading' ? task : null;
  const bookId = bookTask?.libraryItemId ?? null;
  const keyTerms = toOptionalLive(
    bookTask !== null,
    useRequiredDocument('taskKeyTerms', bookTask?.id ?? null),
  );
  const libraryItem = toOptionalLive(bookId !== null, useLibraryItem(bookId));
  return toOptionalLive(taskId !== null, combineLive({ task: liveTask, keyTerms, libraryItem }));
}

/** Loads everything that the Publish form needs for `origin`. */
export function usePublishSetup(
  origin: DraftOrigin,
  requestedClassId: string | undefined,
): Live<PublishSetup> {
  const teacherId = useAccount().id;
  const template = useTaskTemplate('taskId' in origin ? origin.taskId : null);
  const libraryItem = useLibraryItem(origin.kind === 'library' ? origin.itemId : null);
  const batchId = origin.kind === 'correction' ? getLiveData(template)?.task.batchId : undefined;
  const batchTasks = useLiveQuery(batchId ? queries.batchTasks(teacherId, batchId) : null);
  const sources = combineLive({
    classes: useClasses(),
    draftStore: useRequest(teacherId, openDraftStore),
    template,
    libraryItem: toOptionalLive(origin.kind === 'library', libraryItem),
    batchTasks: toOptionalLive(origin.kind === 'correction', batchTasks),
  });
  return mapLive(sources, (data) => ({
    origin,
    requestedClassId,
    classes: data.classes.filter(({ id }) => data.batchTasks?.some((task) => task.classId === id) ?? true),
    batchTasks: data.batchTasks,
    initialDraft: createInitialDraft(origin, data),
    draftStore: data.draftStore,
  }));
}
