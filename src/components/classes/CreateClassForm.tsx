import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CLASS_NUMBERS, findDuplicateClass, GRADES, suggestClassDraft } from '../../domain/classes';
import { formatClassName, type School, type SchoolClass, type TeacherProfile } from '../../domain/entities';
import { getSchoolYear } from '../../domain/time';
import { useAction } from '../../hooks/useAction';
import { useNow } from '../../hooks/useNow';
import { formatGrade } from '../../i18n/formatGrade';
import { createClass } from '../../services/classService';
import { layout } from '../../theme/layout';
import { space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Select } from '../ui/Select';
import { useSnackbar } from '../ui/SnackbarProvider';
import { Text } from '../ui/Text';
import { ClassBanner } from './ClassBanner';
import { ClassColorPicker } from './ClassColorPicker';

interface CreateClassFormProps {
  classes: SchoolClass[];
  profile: TeacherProfile;
  school: School;
  onOpenClass: (params: { classId: string; share?: boolean }) => void;
}

export function CreateClassForm({ classes, profile, school, onOpenClass }: CreateClassFormProps) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const now = useNow();
  const [draft, setDraft] = useState(() => suggestClassDraft(classes, profile.gradeTaught, now));
  const className = formatClassName(draft.grade, draft.number);
  const schoolYear = getSchoolYear(now);
  const duplicateMessage = t('classes.create.duplicate', { className });

  const createAction = useAction(async () => {
    const { classId, isDuplicate } = await createClass(draft);
    if (isDuplicate) showSnackbar(duplicateMessage);
    onOpenClass({ classId, share: !isDuplicate });
  });
  // The snapshot of the class being created can arrive before the response.
  const duplicate = createAction.isPending ? undefined : findDuplicateClass(classes, draft, now);

  const footer = duplicate ? (
    <Button
      label={t('classes.create.openExisting', { className })}
      onPress={() => onOpenClass({ classId: duplicate.id })}
    />
  ) : (
    <>
      <ErrorNotice error={createAction.error} />
      <Button label={t('classes.create.title')} loading={createAction.isPending} onPress={createAction.run} />
    </>
  );

  return (
    <Screen title={t('classes.create.title')} footer={footer}>
      <ClassBanner
        schoolName={school.name}
        className={className}
        color={duplicate?.color ?? draft.color}
        caption={t('classes.schoolYear', { startYear: schoolYear, endYear: schoolYear + 1 })}
      />
      <Card>
        <View style={styles.pickers}>
          <Select
            label={t('classes.create.grade')}
            options={GRADES.map((grade) => ({ value: grade, label: formatGrade(grade) }))}
            value={draft.grade}
            onChange={(grade) => setDraft({ ...draft, grade })}
            style={layout.fill}
          />
          <Select
            label={t('classes.create.number')}
            options={CLASS_NUMBERS.map((number) => ({
              value: number,
              label: t('classes.create.numberOption', { number }),
            }))}
            value={draft.number}
            onChange={(number) => setDraft({ ...draft, number })}
            style={layout.fill}
          />
        </View>
        {!duplicate && (
          <ClassColorPicker value={draft.color} onChange={(color) => setDraft({ ...draft, color })} />
        )}
      </Card>
      {duplicate ? (
        <Notice tone="info" message={duplicateMessage} />
      ) : (
        <Text variant="small" secondary centered>
          {t('classes.create.nextStep')}
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pickers: { flexDirection: 'row', alignItems: 'flex-end', gap: space.md },
});
