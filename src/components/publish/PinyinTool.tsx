import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../ui/Chip';
import { PinyinSheet, type PinyinSheetProps } from './PinyinSheet';

/** The chip that opens `PinyinSheet`. */
export function PinyinTool(sheetProps: Omit<PinyinSheetProps, 'onClose'>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip icon="type" label={t('publish.pinyin.open')} onPress={() => setIsOpen(true)} />
      {isOpen && <PinyinSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
