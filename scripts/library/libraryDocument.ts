import stringify from 'fast-json-stable-stringify';
import { createHash } from 'node:crypto';

import type { LibraryItem } from '../../src/domain/entities';

type DocumentFields = Record<string, unknown>;

export type LoadAction = 'create' | 'update' | 'skip' | 'keepEdit';

function hashFields(fields: DocumentFields): string {
  return createHash('sha256').update(stringify(fields)).digest('hex');
}

/**
 * Returns the stored form of `item`. `pinyin` is one string, which is smaller than an array and easier to edit
 * in the console. `contentHash` covers every other field, so a later load can detect a console edit.
 */
export function toLibraryDocument(item: LibraryItem): DocumentFields {
  const { id, ...fields } =
    item.kind === 'classic' ? { ...item, pinyin: item.pinyin?.join(' ') ?? null } : item;
  return { ...fields, contentHash: hashFields(fields) };
}

export function getLoadAction(stored: DocumentFields | undefined, incoming: DocumentFields): LoadAction {
  if (!stored) return 'create';
  const { contentHash, ...storedFields } = stored;
  if (contentHash !== hashFields(storedFields)) return 'keepEdit';
  return contentHash === incoming.contentHash ? 'skip' : 'update';
}
