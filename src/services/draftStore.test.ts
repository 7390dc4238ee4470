import { readJson } from '../device/storage';
import { createDraft, EMPTY_PASSAGE } from '../domain/publish/draft';
import { openDraftStore } from './draftStore';

it('keeps a new draft when an earlier store deletes its own', async () => {
  const earlierStore = await openDraftStore('teacher');
  const laterStore = await openDraftStore('teacher');
  const draft = { ...createDraft([]), read_aloud: { ...EMPTY_PASSAGE, text: '春天来了' } };
  await laterStore.saveDraft({ id: 'new', origin: { kind: 'blank' }, draft });
  await earlierStore.deleteDraft('published');
  expect(await readJson('publishDrafts/v1/teacher')).toMatchObject([{ id: 'new' }]);
});
