import { findClassic } from '../../test/libraryFixtures';
import { getLoadAction, toLibraryDocument } from './libraryDocument';

const poem = findClassic('jing-ye-si');
const loadedDocument = toLibraryDocument(poem);
const revisedDocument = toLibraryDocument({ ...poem, grade: 2 });

describe('getLoadAction', () => {
  it('creates a missing document', () => {
    expect(getLoadAction(undefined, loadedDocument)).toBe('create');
  });

  it('skips an identical document, whatever the order of its fields', () => {
    const reorderedDocument = Object.fromEntries(Object.entries(loadedDocument).reverse());
    expect(getLoadAction(reorderedDocument, loadedDocument)).toBe('skip');
  });

  it('updates an unedited document when the content has changed', () => {
    expect(getLoadAction(loadedDocument, revisedDocument)).toBe('update');
  });

  it.each([
    ['a changed field', { ...loadedDocument, author: '李太白' }],
    ['an added field', { ...loadedDocument, hidden: true }],
    ['no content hash', { kind: 'classic', title: '静夜思', text: '床前明月光' }],
  ])('keeps a document with %s', (_description, storedDocument) => {
    expect(getLoadAction(storedDocument, revisedDocument)).toBe('keepEdit');
  });
});
