import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { parseSyllable } from '../../domain/library/pinyin';
import { ChipGroup } from '../ui/ChipGroup';
import { Divider } from '../ui/Divider';
import { Field } from '../ui/Field';
import { Spinner } from '../ui/Spinner';
import { TextField } from '../ui/TextField';

interface ReadingEditorProps {
  char: string;
  reading: string;
  alternatives: readonly string[];
  isLoadingAlternatives: boolean;
  onChange: (reading: string) => void;
}

/** An initial such as "zh" is the start of a syllable, so it is not yet reported as invalid. */
const INCOMPLETE_SYLLABLE = /^[a-z]?h?$/i;

/** Picks one of a character's dictionary readings. A typed reading applies as soon as it is a valid syllable. */
export function ReadingEditor({
  char,
  reading,
  alternatives,
  isLoadingAlternatives,
  onChange,
}: ReadingEditorProps) {
  const { t } = useTranslation();
  const [initialReading] = useState(reading);
  const [typedText, setTypedText] = useState('');
  const label = t('publish.pinyin.readings', { char });
  const readings = [...new Set([initialReading, ...alternatives, reading])].filter(Boolean);
  const isInvalid = parseSyllable(typedText) === null && !INCOMPLETE_SYLLABLE.test(typedText);

  function changeTypedText(text: string) {
    setTypedText(text);
    onChange(parseSyllable(text) ?? initialReading);
  }

  return (
    <>
      <Divider />
      <Field label={label} accessory={isLoadingAlternatives && <Spinner label={t('common.loading')} />}>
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
        onChangeText={changeTypedText}
        keyboardType="ascii-capable"
        autoCapitalize="none"
        autoCorrect={false}
        error={isInvalid ? t('publish.pinyin.invalid') : null}
      />
    </>
  );
}
