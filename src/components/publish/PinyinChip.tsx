import { useTranslation } from 'react-i18next';

import { parsePassageText } from '../../domain/publish/passage';
import { PinyinSheet, type PinyinSheetProps } from './PinyinSheet';
import { SheetChip } from './SheetChip';

/** Renders nothing while the passage's text is invalid. */
export function PinyinChip(sheetProps: Omit<PinyinSheetProps, 'text' | 'onClose'>) {
  const { t } = useTranslation();
  const text = parsePassageText(sheetProps.type, sheetProps.passage.text);
  if (!text.ok) return null;
  return (
    <SheetChip
      icon="type"
      label={t('publish.pinyin.open')}
      renderSheet={(onClose) => <PinyinSheet {...sheetProps} text={text.value} onClose={onClose} />}
    />
  );
}
