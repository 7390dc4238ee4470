import type { Transaction } from 'firebase-admin/firestore';

import type { TaskContent } from '../../../src/domain/calls/tasks';
import type { Task } from '../../../src/domain/entities';
import { validateTaskContent } from '../../../src/domain/taskContent';
import type { ServerContext } from '../context';
import { assertValid } from '../guards';
import { deriveReadings } from './readings';

/** Validates `content` and returns the fields of it that a task document holds, with the readings filled in. */
export async function resolveContentFields(content: TaskContent) {
  assertValid(validateTaskContent(content));
  if (content.type === 'book_reading') {
    // Key terms are the answers to a retelling, and families can read the task.
    const { keyTerms, ...fields } = content;
    return fields;
  }
  // Target characters are unrelated, so they are separated to keep phrase readings and tone sandhi out.
  const text = content.type === 'read_aloud' ? content.text : [...content.targetChars].join('\n');
  return { ...content, pinyin: content.pinyin ?? (await deriveReadings(text)) };
}

export function writeKeyTerms(
  context: ServerContext,
  transaction: Transaction,
  { id, classId, teacherId }: Task,
  content: TaskContent,
): void {
  const reference = context.collections.taskKeyTerms.doc(id);
  if (content.type === 'book_reading')
    transaction.set(reference, { ...content.keyTerms, id, classId, teacherId });
  else transaction.delete(reference);
}
