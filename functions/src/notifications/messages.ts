import type { PushToken, Task } from '../../../src/domain/entities';
import { toShanghaiClock } from '../../../src/domain/time';

export type NotificationKind = 'taskStarted' | 'reminder';

export function composeNotification(
  kind: NotificationKind,
  language: PushToken['language'],
  task: Pick<Task, 'title' | 'deadline'>,
  childName: string,
): { title: string; body: string } {
  const deadline = toShanghaiClock(task.deadline);
  if (language === 'en') {
    return {
      title: kind === 'reminder' ? `Reminder for ${childName}` : `New task for ${childName}`,
      body: `Task '${task.title}' is due ${deadline.format('D MMM HH:mm')}`,
    };
  }
  return {
    title: kind === 'reminder' ? `老师提醒${childName}完成任务` : `${childName}有新任务`,
    body: `任务“${task.title}”将于${deadline.format('M月D日 HH:mm')}截止`,
  };
}
