import { buildClass, NOW } from '../../../test/builders';
import { applyDraftChanges, createDraft, EMPTY_PASSAGE, refreshDraft } from './draft';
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
  it('resets a past time', () => {
    expect(refreshDraft({ ...createDraft([]), startsAt: NOW - 1 }, [], NOW).startsAt).toBeNull();
  });

  it('keeps a future time', () => {
    expect(refreshDraft({ ...createDraft([]), deadline: NOW + 1 }, [], NOW).deadline).toBe(NOW + 1);
  });

  it('keeps the request id before the deadline', () => {
    const draft = { ...createDraft([]), requestId: 'sent', deadline: NOW + 1 };
    expect(refreshDraft(draft, [], NOW).requestId).toBe('sent');
  });

  it('clears the request id once the deadline has passed', () => {
    const draft = { ...createDraft([]), requestId: 'sent', deadline: NOW };
    expect(refreshDraft(draft, [], NOW).requestId).toBeNull();
  });

  it('deselects a deleted class', () => {
    expect(refreshDraft(createDraft(['class', 'deleted']), [buildClass()], NOW).classIds).toEqual(['class']);
  });
});

describe('applyDraftChanges', () => {
  const sentDraft = { ...createDraft(['a']), requestId: 'sent' };

  it('keeps the request id when a class is added', () => {
    expect(applyDraftChanges(sentDraft, { classIds: ['a', 'b'] }).requestId).toBe('sent');
  });

  it('clears the request id when the deadline changes', () => {
    expect(applyDraftChanges(sentDraft, { deadline: NOW }).requestId).toBeNull();
  });
});
