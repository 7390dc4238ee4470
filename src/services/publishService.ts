import type { TaskContent, TaskResponses } from '../domain/calls/tasks';
import type { Task } from '../domain/entities';
import { toAppError, type AppError } from '../domain/errors';
import type { Draft } from '../domain/publish/draft';
import { fillReadings, getKnownReadings, isComplete } from '../domain/publish/readings';
import { getTaskText } from '../domain/taskContent';
import type { EpochMs } from '../domain/time';
import { callFunction } from '../firebase/calls';

export interface TaskDefinition {
  requestId: string;
  content: TaskContent;
  startsAt: EpochMs | null;
  deadline: EpochMs;
}

export interface CorrectionFailure {
  task: Task;
  error: AppError;
}

export function annotateText(text: string): Promise<TaskResponses['annotateText']> {
  return callFunction('annotateText', { text });
}

/** Adds the draft's readings to `content`. The server derives those that the draft does not have. */
export async function addPinyin(content: TaskContent, draft: Draft): Promise<TaskContent> {
  if (content.type === 'book_reading') return content;
  const text = getTaskText(content);
  const readings = getKnownReadings(content.type, draft[content.type], text);
  const pinyin = isComplete(readings) ? readings : fillReadings(readings, (await annotateText(text)).pinyin);
  return { ...content, pinyin };
}

export async function publishTasks(definition: TaskDefinition, classIds: string[]): Promise<void> {
  await callFunction('publishTasks', { ...definition, classIds });
}

/** Resolves to the tasks that could not be corrected. Rejects when none was corrected. */
export async function correctTasks(definition: TaskDefinition, tasks: Task[]): Promise<CorrectionFailure[]> {
  const failures: CorrectionFailure[] = [];
  for (const task of tasks) {
    try {
      await callFunction('correctTask', { ...definition, taskId: task.id });
    } catch (error) {
      failures.push({ task, error: toAppError(error) });
    }
  }
  if (failures[0] && failures.length === tasks.length) throw failures[0].error;
  return failures;
}
