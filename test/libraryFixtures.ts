import { readLibraryContent } from '../scripts/library/readContent';
import type { Book, Classic } from '../src/domain/entities';

export const LIBRARY_ITEMS = readLibraryContent();

export function findClassic(itemId: string): Classic {
  const item = LIBRARY_ITEMS.find(({ id }) => id === itemId);
  if (item?.kind !== 'classic') throw new Error(`content/ has no classic with id "${itemId}"`);
  return item;
}

export function findBook(itemId: string): Book {
  const item = LIBRARY_ITEMS.find(({ id }) => id === itemId);
  if (item?.kind !== 'book') throw new Error(`content/ has no book with id "${itemId}"`);
  return item;
}
