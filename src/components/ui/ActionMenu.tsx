import { useRef } from 'react';
import { Platform } from 'react-native';

import { tones } from '../../theme/tokens';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';

export interface MenuAction {
  icon: IconName;
  label: string;
  onPress: () => void;
  description?: string;
  destructive?: boolean;
  disabled?: boolean;
}

interface ActionMenuProps extends Pick<BottomSheetProps, 'visible' | 'onClose' | 'title'> {
  actions: readonly MenuAction[];
}

function getActionTint(action: MenuAction) {
  if (action.disabled) return tones.neutral;
  return action.destructive ? tones.danger : tones.success;
}

/** Keep the menu mounted and toggle `visible`: on iOS the chosen action runs after the sheet is dismissed. */
export function ActionMenu({ actions, ...sheetProps }: ActionMenuProps) {
  const pendingActionRef = useRef<MenuAction | null>(null);

  function selectAction(action: MenuAction) {
    sheetProps.onClose();
    // iOS cannot present a share sheet, a picker or another modal while this one is being dismissed.
    if (Platform.OS === 'ios') pendingActionRef.current = action;
    else action.onPress();
  }

  function runPendingAction() {
    pendingActionRef.current?.onPress();
    pendingActionRef.current = null;
  }

  return (
    <BottomSheet {...sheetProps} onDismiss={runPendingAction}>
      {actions.map((action) => (
        <ListRow
          key={action.label}
          flat
          hideChevron
          title={action.label}
          subtitle={action.description}
          leading={<IconTile icon={action.icon} tint={getActionTint(action)} size={40} />}
          destructive={action.destructive}
          disabled={action.disabled}
          onPress={() => selectAction(action)}
        />
      ))}
    </BottomSheet>
  );
}
