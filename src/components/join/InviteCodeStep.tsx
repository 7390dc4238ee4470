import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { InvitePreview } from '../../domain/calls/classes';
import { parseInviteCode } from '../../domain/input/inviteCode';
import { useAction } from '../../hooks/useAction';
import { useClipboard } from '../../hooks/useClipboard';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { formatError } from '../../i18n/format';
import { previewInvite } from '../../services/classService';
import { layout } from '../../theme/layout';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Drawing } from '../ui/Drawing';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';

export interface ResolvedInvite extends InvitePreview {
  code: string;
}

interface InviteCodeStepProps {
  /** Looked up on mount unless it is empty. */
  initialCode: string;
  onResolved: (invite: ResolvedInvite) => void;
}

export function InviteCodeStep({ initialCode, onResolved }: InviteCodeStepProps) {
  const { t } = useTranslation();
  const { pasteText } = useClipboard();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [text, setText] = useState(initialCode);

  const lookupAction = useAction(async (input: string) => {
    const result = parseInviteCode(input);
    if (!result.ok) throw result.error;
    setText(result.value);
    onResolved({ ...(await previewInvite(result.value)), code: result.value });
  });

  const lookUpInitialCode = useEffectEvent(lookupAction.run);
  useEffect(() => {
    if (initialCode !== '') void lookUpInitialCode(initialCode);
  }, [initialCode]);

  async function pasteAndLookUp() {
    const pastedText = await pasteText();
    if (pastedText === null) return;
    setText(pastedText);
    await lookupAction.run(pastedText);
  }

  return (
    <Screen
      title={t('join.title')}
      footer={
        <Button
          label={t('join.findClass')}
          loading={lookupAction.isPending}
          onPress={() => lookupAction.run(text)}
        />
      }
    >
      <View style={layout.centered}>
        {!isKeyboardVisible && <Drawing name="classes" />}
        <Text role="heading" variant="heading" centered>
          {t('join.codeTitle')}
        </Text>
      </View>
      <Card>
        <TextField
          label={t('join.code')}
          placeholder={t('join.codePlaceholder')}
          hint={t('join.codeHint')}
          error={lookupAction.error && formatError(lookupAction.error)}
          value={text}
          onChangeText={setText}
          onChange={lookupAction.clearError}
          onSubmitEditing={() => lookupAction.run(text)}
          trailing={
            <Button
              variant="text"
              size="small"
              icon="clipboard"
              label={t('join.paste')}
              onPress={pasteAndLookUp}
            />
          }
          keyboardType="ascii-capable"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
        />
      </Card>
    </Screen>
  );
}
