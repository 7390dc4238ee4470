import { useNavigation } from '@react-navigation/native';

import { useChildren } from '../../hooks/useChildren';
import { useRecordStatus } from '../../hooks/useLocalWork';
import { getLiveData } from '../../services/live';
import type { WorkRecord } from '../../services/queue/schema';
import { ListRow } from '../ui/ListRow';
import { TaskTypeIcon } from '../ui/TaskTypeIcon';
import { StatusLines } from './StatusLines';

/** Work on this phone whose task is not in the list: withdrawn, inaccessible or on an unloaded page. */
export function UnlistedWorkRow({ record }: { record: WorkRecord }) {
  const { taskId, studentId } = record;
  const navigation = useNavigation();
  const status = useRecordStatus(record);
  const student = getLiveData(useChildren())?.find(({ id }) => id === studentId);
  return (
    <ListRow
      title={record.taskTitle}
      subtitle={student?.name}
      leading={<TaskTypeIcon type={record.taskType} />}
      onPress={() => navigation.navigate('TaskDo', { taskId, studentId })}
    >
      <StatusLines status={status} />
    </ListRow>
  );
}
