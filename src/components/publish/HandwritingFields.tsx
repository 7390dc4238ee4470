import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { extractTargetCharacters } from '../../domain/input/freeText';
import { LIMITS } from '../../domain/limits';
import type { Passage, PassageSource } from '../../domain/publish/draft';
import { createPassage, getCurrentSource, toPassageSource } from '../../domain/publish/passage';
import { getLessonSource } from '../../domain/publish/textbookLessons';
import { formatError } from '../../i18n/format';
import { layout } from '../../theme/layout';
import { LibraryPickerSheet } from '../library/LibraryPickerSheet';
import { Button } from '../ui/Button';
import { ChipRow } from '../ui/ChipRow';
import { TextField } from '../ui/TextField';
import { CharacterPickerSheet } from './CharacterPickerSheet';
import { LessonPickerSheet } from './LessonPickerSheet';
import { PinyinChip } from './PinyinChip';
import type { SectionProps } from './sectionProps';
import { SheetChip } from './SheetChip';

export function HandwritingFields({
  section: passage,
  grade,
  errors,
  onChange,
  onReplace,
}: SectionProps<Passage>) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'library' | 'lessons' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function selectSource(source: PassageSource) {
    onReplace(createPassage('handwriting', source));
    closeSheet();
  }

  return (
    <>
      <View style={layout.wrap}>
        <Button
          variant="secondary"
          size="small"
          label={t('publish.handwriting.pickLesson')}
          onPress={() => setOpenSheet('lessons')}
          style={styles.sourceButton}
        />
        <Button
          variant="secondary"
          size="small"
          label={t('publish.pickFromLibrary')}
          onPress={() => setOpenSheet('library')}
          style={styles.sourceButton}
        />
      </View>
      <TextField
        kai
        multiline
        label={t('publish.handwriting.targets')}
        placeholder={t('publish.handwriting.placeholder')}
        value={passage.text}
        onChangeText={(text) => onChange({ ...passage, text })}
        hint={t('publish.handwriting.hint', {
          count: extractTargetCharacters(passage.text).length,
          max: LIMITS.targetCharacterCount.max,
        })}
        error={errors.text && formatError(errors.text)}
      />
      {passage.text !== '' && (
        <ChipRow>
          {getCurrentSource('handwriting', passage) && (
            <SheetChip
              icon="grid"
              label={t('publish.handwriting.chooseCharacters')}
              renderSheet={(onClose) => (
                <CharacterPickerSheet passage={passage} onDone={onChange} onClose={onClose} />
              )}
            />
          )}
          <PinyinChip type="handwriting" passage={passage} onChange={onChange} />
        </ChipRow>
      )}
      {openSheet === 'library' && (
        <LibraryPickerSheet
          kind="classic"
          onSelect={(item) => item.kind === 'classic' && selectSource(toPassageSource(item))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'lessons' && (
        <LessonPickerSheet
          grade={grade}
          onSelect={(lesson) => selectSource(getLessonSource(lesson))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sourceButton: { flexGrow: 1 },
});
