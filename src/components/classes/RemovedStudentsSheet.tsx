import { useTranslation } from 'react-i18next';

import type { Student } from '../../domain/entities';
import { useStudentRemoval } from '../../hooks/useStudentRemoval';
import { formatDateTime } from '../../i18n/format';
import { tones } from '../../theme/tokens';
import { Avatar } from '../ui/Avatar';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

interface RemovedStudentsSheetProps {
  visible: boolean;
  students: Student[];
  onClose: () => void;
}

export function RemovedStudentsSheet({ visible, students, onClose }: RemovedStudentsSheetProps) {
  const { t } = useTranslation();
  const { restoreStudent } = useStudentRemoval();

  function handleRestore(student: Student) {
    if (students.length === 1) onClose();
    void restoreStudent(student);
  }

  return (
    <BottomSheet visible={visible} title={t('classes.roster.removedTitle')} onClose={onClose}>
      <Text variant="small" secondary>
        {t('classes.roster.removedHint')}
      </Text>
      {students.map((student) => (
        <ListRow
          key={student.id}
          flat
          title={student.name}
          subtitle={t('classes.roster.joinedAt', { time: formatDateTime(student.joinedAt) })}
          leading={<Avatar name={student.name} tint={tones.neutral} size={40} />}
          action={
            <Button
              variant="secondary"
              size="small"
              label={t('classes.roster.restore')}
              aria-label={t('classes.roster.restoreLabel', { name: student.name })}
              onPress={() => handleRestore(student)}
            />
          }
        />
      ))}
    </BottomSheet>
  );
}
