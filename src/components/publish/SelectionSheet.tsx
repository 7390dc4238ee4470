import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layout } from '../../theme/layout';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';

interface SelectionSheetProps {
  title: string;
  /** Describes the selection, above the Done button. */
  summary: ReactNode;
  isEmpty: boolean;
  onSelectAll: () => void;
  onSelectNone: () => void;
  onDone: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet for selecting at least one of `children`. */
export function SelectionSheet({
  summary,
  isEmpty,
  onSelectAll,
  onSelectNone,
  onDone,
  ...sheetProps
}: SelectionSheetProps) {
  const { t } = useTranslation();

  function confirmSelection() {
    onDone();
    sheetProps.onClose();
  }

  const footer = (
    <>
      <View style={layout.row}>
        <View style={layout.fill}>{summary}</View>
        <Button
          variant="text"
          size="small"
          label={t(isEmpty ? 'publish.selectAll' : 'publish.selectNone')}
          onPress={isEmpty ? onSelectAll : onSelectNone}
        />
      </View>
      <Button label={t('common.actions.done')} disabled={isEmpty} onPress={confirmSelection} />
    </>
  );
  return <BottomSheet {...sheetProps} visible footer={footer} />;
}
