import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';

import { classRequests } from '../../domain/calls/classes';
import { LIMITS } from '../../domain/limits';
import { createFormResolver } from '../../hooks/formResolver';
import { useAction } from '../../hooks/useAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { formatError } from '../../i18n/format';
import { joinClass } from '../../services/classService';
import { ClassBanner } from '../classes/ClassBanner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Checkbox } from '../ui/Checkbox';
import { Divider } from '../ui/Divider';
import { ErrorNotice } from '../ui/ErrorNotice';
import { FormTextField } from '../ui/FormTextField';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { useSnackbar } from '../ui/SnackbarProvider';
import type { ResolvedInvite } from './InviteCodeStep';

const resolver = createFormResolver(classRequests.joinClass.pick({ childName: true }));

interface ChildNameStepProps {
  invite: ResolvedInvite;
  onChangeCode: () => void;
  onDone: () => void;
}

export function ChildNameStep({ invite, onChangeCode, onDone }: ChildNameStepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const scrollRef = useRef<ScrollView>(null);
  const [hasConsent, setHasConsent] = useState(false);
  const { control, handleSubmit, formState } = useForm({ resolver, defaultValues: { childName: '' } });
  const { className, joinedChildNames } = invite;

  const joinAction = useAction(async (name: string) => {
    const { alreadyJoined } = await joinClass(invite.code, name);
    showSnackbar(
      alreadyJoined ? t('join.alreadyJoined', { names: name }) : t('join.joined', { name, className }),
    );
    onDone();
  });
  useDiscardGuard(formState.isDirty && !joinAction.isPending);

  function joinIfConsented({ childName }: { childName: string }) {
    Keyboard.dismiss();
    if (hasConsent) void joinAction.run(childName);
    else scrollRef.current?.scrollToEnd();
  }

  const isNameTaken = joinAction.error?.code === 'name-taken';

  const footer = (
    <>
      {formState.isSubmitted && !hasConsent && <Notice tone="danger" message={t('join.consentRequired')} />}
      {!isNameTaken && <ErrorNotice error={joinAction.error} />}
      <Button
        label={t('join.submit')}
        loading={joinAction.isPending}
        onPress={() => handleSubmit(joinIfConsented)()}
      />
    </>
  );

  return (
    <Screen title={t('join.title')} footer={footer} scrollRef={scrollRef}>
      <ClassBanner
        schoolName={invite.schoolName}
        className={className}
        color={invite.classColor}
        caption={t('join.teacher', { name: invite.teacherName })}
      />
      {joinedChildNames.length > 0 && (
        <Notice
          tone="success"
          title={t('join.alreadyJoined', { names: joinedChildNames.join(t('classes.nameSeparator')) })}
          message={t('join.alreadyJoinedHint')}
          action={{ label: t('join.openTasks'), onPress: onDone }}
        />
      )}
      <Card>
        <FormTextField
          control={control}
          name="childName"
          label={t('join.childName')}
          hint={t('join.childNameHint')}
          error={isNameTaken ? formatError(joinAction.error) : null}
          counterMax={LIMITS.childNameLength.max}
          onChange={joinAction.clearError}
          autoComplete="off"
        />
        <Divider />
        <Checkbox label={t('join.consent')} checked={hasConsent} onChange={setHasConsent} />
        <Button
          variant="neutral"
          size="small"
          icon="shield"
          label={t('join.readNotice')}
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
      </Card>
      <Button variant="text" size="small" label={t('join.otherCode')} onPress={onChangeCode} />
    </Screen>
  );
}
