import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TargetCharacter } from '../../domain/handwritingResults';
import { BottomSheet } from '../ui/BottomSheet';
import { Pager } from './Pager';

interface CharacterSheetProps<Character extends TargetCharacter> {
  characters: readonly Character[];
  /** Null closes the sheet. */
  selectedIndex: number | null;
  onSelect: (index: number | null) => void;
  children: (character: Character) => ReactNode;
}

/** A sheet that shows one of a task's characters at a time. */
export function CharacterSheet<Character extends TargetCharacter>({
  characters,
  selectedIndex,
  onSelect,
  children,
}: CharacterSheetProps<Character>) {
  const { t } = useTranslation();
  const character = characters.find(({ index }) => index === selectedIndex);
  if (!character) return null;
  return (
    <BottomSheet
      visible
      title={`${character.char} ${character.pinyin}`}
      onClose={() => onSelect(null)}
      footer={
        <Pager
          index={character.index}
          count={characters.length}
          previousLabel={t('handwriting.targets.previous')}
          nextLabel={t('handwriting.targets.next')}
          onChange={onSelect}
        />
      }
    >
      {children(character)}
    </BottomSheet>
  );
}
