import { useWindowDimensions } from 'react-native';

import type { Student } from '../../domain/entities';
import { classTints } from '../../theme/tokens';
import { Avatar } from '../ui/Avatar';

const MIN_SCALED_WINDOW_WIDTH = 340;

/** Decorative, so it is omitted on a narrow screen or with large text, where the row's text needs its width. */
export function StudentAvatar({ student }: { student: Student }) {
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale < MIN_SCALED_WINDOW_WIDTH) return null;
  return <Avatar name={student.name} tint={classTints[student.classColor]} size={40} />;
}
