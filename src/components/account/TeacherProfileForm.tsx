import { useRef, useState } from 'react';
import { Controller, useForm, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';

import type { CallRequest } from '../../domain/calls';
import { accountRequests } from '../../domain/calls/accounts';
import { GRADES } from '../../domain/classes';
import { GENDERS, type School, type TeacherProfile } from '../../domain/entities';
import { LIMITS } from '../../domain/limits';
import { createFormResolver } from '../../hooks/formResolver';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { formatGrade } from '../../i18n/formatGrade';
import { saveTeacherProfile } from '../../services/accountService';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ChipGroup } from '../ui/ChipGroup';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Field } from '../ui/Field';
import { FormTextField } from '../ui/FormTextField';
import { Screen } from '../ui/Screen';
import { Select } from '../ui/Select';
import { SchoolPicker } from './SchoolPicker';

const GENDER_CHOICES = [...GENDERS, 'unspecified'] as const;

const resolver = createFormResolver(accountRequests.saveTeacherProfile);

interface TeacherProfileFormProps {
  title: string;
  initialProfile?: TeacherProfile;
  initialSchool?: School;
  onSaved?: () => void;
}

export function TeacherProfileForm({
  title,
  initialProfile,
  initialSchool,
  onSaved,
}: TeacherProfileFormProps) {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const [school, setSchool] = useState(initialSchool ?? null);
  const { control, handleSubmit, formState } = useForm<CallRequest<'saveTeacherProfile'>>({
    resolver,
    defaultValues: {
      realName: initialProfile?.realName ?? '',
      gender: initialProfile?.gender ?? null,
      gradeTaught: initialProfile?.gradeTaught,
      schoolId: initialProfile?.schoolId ?? '',
    },
  });
  const saveAction = useAction(async (profile: CallRequest<'saveTeacherProfile'>) => {
    await saveTeacherProfile(profile);
    onSaved?.();
  });
  useDiscardGuard(formState.isDirty && !saveAction.isPending);

  /** The form focuses an invalid name by itself, but it cannot focus the pickers below it. */
  function revealPickerErrors(errors: FieldErrors) {
    if (errors.realName) return;
    Keyboard.dismiss();
    scrollRef.current?.scrollToEnd();
  }

  const footer = (
    <>
      <ErrorNotice error={saveAction.error} />
      <Button
        label={t('common.actions.save')}
        loading={saveAction.isPending}
        onPress={() => handleSubmit(saveAction.run, revealPickerErrors)()}
      />
    </>
  );

  return (
    <Screen title={title} footer={footer} scrollRef={scrollRef}>
      <Card title={t('auth.profile.aboutYou')}>
        <FormTextField
          control={control}
          name="realName"
          label={t('auth.profile.realName')}
          hint={t('auth.profile.realNameHint')}
          counterMax={LIMITS.teacherNameLength.max}
          autoComplete="name"
        />
        <Controller
          control={control}
          name="gender"
          render={({ field }) => (
            <Field label={t('auth.profile.gender')}>
              <ChipGroup
                label={t('auth.profile.gender')}
                options={GENDER_CHOICES.map((value) => ({
                  value,
                  label: t(`auth.profile.genders.${value}`),
                }))}
                value={field.value ?? 'unspecified'}
                onChange={(value) => field.onChange(value === 'unspecified' ? null : value)}
              />
            </Field>
          )}
        />
        <Controller
          control={control}
          name="gradeTaught"
          render={({ field, fieldState }) => (
            <Select
              label={t('auth.profile.gradeTaught')}
              options={GRADES.map((value) => ({ value, label: formatGrade(value) }))}
              value={field.value ?? null}
              onChange={field.onChange}
              error={fieldState.error && t('auth.profile.gradeRequired')}
            />
          )}
        />
      </Card>
      <Card title={t('auth.school.title')}>
        <Controller
          control={control}
          name="schoolId"
          render={({ field, fieldState }) => (
            <SchoolPicker
              school={school}
              error={fieldState.error && t('auth.school.required')}
              onChange={(nextSchool) => {
                setSchool(nextSchool);
                field.onChange(nextSchool?.id ?? '');
              }}
            />
          )}
        />
      </Card>
    </Screen>
  );
}
