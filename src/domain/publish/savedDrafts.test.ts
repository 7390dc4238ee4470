import { buildClass, NOW } from '../../../test/builders';
import { createDraft, EMPTY_PASSAGE, refreshDraft } from './draft';
import {
  findSavedDraft,
  parseSavedDrafts,
  upsertSavedDraft,
  type DraftOrigin,
  type SavedDraft,
} from './savedDrafts';

function buildSavedDraft(id: string, origin: DraftOrigin, text = '春天来了'): SavedDraft {
  return { id, origin, draft: { ...createDraft([]), read_aloud: { ...EMPTY_PASSAGE, text } } };
}

const typedDraft = buildSavedDraft('typed', { kind: 'blank' });
const libraryDraft = buildSavedDraft('library', { kind: 'library', itemId: 'chun-xiao' });
const correctionDraft = buildSavedDraft('correction', { kind: 'correction', taskId: 'task' });

describe('parseSavedDrafts', () => {
  it('restores drafts from their JSON', () => {
    expect(parseSavedDrafts(JSON.parse(JSON.stringify([libraryDraft])))).toEqual([libraryDraft]);
  });

  it.each([[null], ['text'], [[{ id: 1 }]]])('returns no drafts for %j', (storedValue) => {
    expect(parseSavedDrafts(storedValue)).toEqual([]);
  });
});

describe('findSavedDraft', () => {
  const savedDrafts = [correctionDraft, libraryDraft, typedDraft];

  it('finds the newest draft that is not a correction when there is no prefill', () => {
    expect(findSavedDraft(savedDrafts, { kind: 'blank' })).toBe(libraryDraft);
  });

  it('finds the draft of the same prefill', () => {
    expect(findSavedDraft(savedDrafts, { taskId: 'task', kind: 'correction' })).toBe(correctionDraft);
  });

  it('finds nothing for another prefill', () => {
    expect(findSavedDraft(savedDrafts, { kind: 'library', itemId: 'shan-xing' })).toBeUndefined();
  });
});

describe('upsertSavedDraft', () => {
  it('keeps a typed draft when a prefilled one is saved', () => {
    expect(upsertSavedDraft([typedDraft], libraryDraft)).toEqual([libraryDraft, typedDraft]);
  });

  it('moves an edited draft to the front', () => {
    expect(upsertSavedDraft([libraryDraft, typedDraft], typedDraft)).toEqual([typedDraft, libraryDraft]);
  });

  it('removes a draft whose content was deleted', () => {
    expect(upsertSavedDraft([typedDraft], buildSavedDraft('typed', { kind: 'blank' }, ''))).toEqual([]);
  });
});

describe('refreshDraft', () => {
  it('resets a past time and keeps a future one', () => {
    const draft = { ...createDraft([]), startsAt: NOW - 1, deadline: NOW + 1 };
    expect(refreshDraft(draft, [], NOW)).toMatchObject({ startsAt: null, deadline: NOW + 1 });
  });

  it('deselects a deleted class', () => {
    expect(refreshDraft(createDraft(['class', 'deleted']), [buildClass()], NOW).classIds).toEqual(['class']);
  });
});
