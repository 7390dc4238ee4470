import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SchoolClass } from '../../domain/entities';
import { analyzeNameList, validateNameList } from '../../domain/input/nameList';
import { useAction } from '../../hooks/useAction';
import { useClipboard } from '../../hooks/useClipboard';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { saveNameList } from '../../services/classService';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ErrorNotice } from '../ui/ErrorNotice';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { TextField } from '../ui/TextField';
import { NameTags } from './NameTags';

const MAX_VISIBLE_SKIPPED_ENTRIES = 10;

interface NameListEditorProps {
  schoolClass: SchoolClass;
  onSaved: () => void;
}

export function NameListEditor({ schoolClass, onSaved }: NameListEditorProps) {
  const { t } = useTranslation();
  const { pasteText } = useClipboard();
  const savedText = schoolClass.expectedNames.join('、');
  const [text, setText] = useState(savedText);
  const { names, duplicateNames, skippedEntries } = useMemo(() => analyzeNameList(text), [text]);
  const validationError = validateNameList(names);
  const isBlank = text.trim() === '';

  const saveAction = useAction(async () => {
    await saveNameList(schoolClass.id, names);
    onSaved();
  });
  useDiscardGuard(text !== savedText);

  async function pasteList() {
    const pastedText = await pasteText();
    if (pastedText !== null) setText(pastedText);
  }

  const footer = (
    <>
      <ErrorNotice error={validationError ?? saveAction.error} />
      <Button
        label={t('classes.nameList.save')}
        disabled={names.length === 0 || validationError !== null}
        loading={saveAction.isPending}
        onPress={saveAction.run}
      />
    </>
  );

  return (
    <Screen
      title={t('classes.nameList.title')}
      subtitle={schoolClass.name}
      classColor={schoolClass.color}
      footer={footer}
    >
      <Notice tone="neutral" icon="lock" message={t('classes.nameList.intro')} />
      <Card>
        <TextField
          multiline
          label={t('classes.nameList.field')}
          placeholder={t('classes.nameList.placeholder')}
          value={text}
          onChangeText={setText}
          error={!isBlank && names.length === 0 ? t('classes.nameList.noNames') : null}
          numberOfLines={6}
          autoCorrect={false}
        />
        {isBlank && (
          <Button variant="secondary" icon="clipboard" label={t('join.paste')} onPress={pasteList} />
        )}
      </Card>
      {duplicateNames.length > 0 && (
        <Notice
          tone="warning"
          message={t('classes.nameList.duplicates', {
            names: duplicateNames.join(t('classes.nameSeparator')),
          })}
        />
      )}
      {names.length > 0 && (
        <Card title={t('classes.nameList.preview', { count: names.length })}>
          {skippedEntries.length > 0 && (
            <Notice
              tone="info"
              title={t('classes.nameList.skipped', { count: skippedEntries.length })}
              message={skippedEntries.slice(0, MAX_VISIBLE_SKIPPED_ENTRIES).join('\n')}
            />
          )}
          <NameTags names={names} tone="success" />
        </Card>
      )}
    </Screen>
  );
}
