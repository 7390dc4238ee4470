import type { Student } from '../../domain/entities';
import { classTints } from '../../theme/tokens';
import { Avatar } from '../ui/Avatar';

export function StudentAvatar({ student }: { student: Student }) {
  return <Avatar name={student.name} tint={classTints[student.classColor]} size={40} />;
}
