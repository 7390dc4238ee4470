import { getAssignmentId } from '../../domain/assignments';
import type { HandwritingTask } from '../../domain/entities';
import { useFileUris } from '../../hooks/useFileUris';
import { useSnackbarAction } from '../../hooks/useSnackbarAction';
import { addPhoto, removePhoto, recomputePhotoLayout } from '../../services/workService';
import { PhotoCapture } from '../handwriting/PhotoCapture';
import { TargetCharacters } from '../handwriting/TargetCharacters';
import { Card } from '../ui/Card';
import { SubmitButton } from './SubmitButton';
import { TaskFrame } from './TaskFrame';
import type { TaskViewProps } from './taskViewProps';

export function HandwritingView(props: TaskViewProps<HandwritingTask>) {
  const { assignment, work } = props;
  const photoUris = useFileUris(work.local?.record);
  const remove = useSnackbarAction(removePhoto);
  return (
    <TaskFrame
      {...props}
      footer={work.isEditable && work.local && <SubmitButton assignment={assignment} work={work} />}
    >
      <Card>
        <TargetCharacters targetChars={assignment.task.targetChars} pinyin={assignment.task.pinyin} />
      </Card>
      {work.isEditable && (
        <PhotoCapture
          ownerKey={getAssignmentId(assignment)}
          photoUris={photoUris}
          onAdd={(uri) => addPhoto(assignment, uri)}
          onReplace={(index, uri) => recomputePhotoLayout(assignment, index, uri)}
          onRemove={(index) => remove.run(assignment, index)}
        />
      )}
    </TaskFrame>
  );
}
