import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { Button } from './Button';

interface WheelSheetProps<Value> extends Pick<BottomSheetProps, 'visible' | 'onClose' | 'title'> {
  value: Value;
  onConfirm: (value: Value) => void;
  children: (draft: Value, setDraft: (draft: Value) => void) => ReactNode;
}

/** Holds an iOS picker wheel. Turning the wheel changes a draft, which only Done reports. */
export function WheelSheet<Value extends string | number>({
  value,
  onConfirm,
  onClose,
  children,
  ...sheetProps
}: WheelSheetProps<Value>) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState<Value | null>(null);

  function closeSheet() {
    setDraft(null);
    onClose();
  }

  function confirmDraft() {
    closeSheet();
    onConfirm(draft ?? value);
  }

  return (
    <BottomSheet
      {...sheetProps}
      onClose={closeSheet}
      scroll={false}
      footer={<Button label={t('common.actions.done')} onPress={confirmDraft} />}
    >
      {children(draft ?? value, setDraft)}
    </BottomSheet>
  );
}
