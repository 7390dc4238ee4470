import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { parseSyllable } from '../../domain/library/pinyin';
import { Button } from '../ui/Button';
import { ChipGroup } from '../ui/ChipGroup';
import { Field } from '../ui/Field';
import { TextField } from '../ui/TextField';

interface ReadingEditorProps {
  char: string;
  reading: string;
  alternatives: readonly string[];
  onChange: (reading: string) => void;
}

/** Picks one of a character's dictionary readings, or takes a typed one. */
export function ReadingEditor({ char, reading, alternatives, onChange }: ReadingEditorProps) {
  const { t } = useTranslation();
  const [initialReading] = useState(reading);
  const [typedText, setTypedText] = useState('');
  const [rejectedText, setRejectedText] = useState<string | null>(null);
  const label = t('publish.pinyin.readings', { char });
  const readings = [...new Set([initialReading, ...alternatives, reading])].filter(Boolean);

  function applyTypedReading() {
    const syllable = parseSyllable(typedText);
    if (syllable === null) return setRejectedText(typedText);
    onChange(syllable);
    setTypedText('');
    setRejectedText(null);
  }

  return (
    <>
      <Field label={label}>
        <ChipGroup
          scroll
          label={label}
          options={readings.map((value) => ({ value, label: value }))}
          value={reading}
          onChange={onChange}
        />
      </Field>
      <TextField
        label={t('publish.pinyin.custom')}
        placeholder={t('publish.pinyin.placeholder')}
        value={typedText}
        onChangeText={setTypedText}
        onSubmitEditing={applyTypedReading}
        autoCapitalize="none"
        autoCorrect={false}
        error={typedText === rejectedText ? t('publish.pinyin.invalid') : null}
        trailing={
          <Button variant="text" size="small" label={t('publish.pinyin.apply')} onPress={applyTypedReading} />
        }
      />
    </>
  );
}
