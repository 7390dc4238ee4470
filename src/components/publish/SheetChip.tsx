import { useState, type ReactNode } from 'react';

import { Chip, type ChipProps } from '../ui/Chip';

interface SheetChipProps extends Pick<ChipProps, 'icon' | 'label'> {
  renderSheet: (closeSheet: () => void) => ReactNode;
}

/** A chip that opens a sheet. The sheet is mounted only while open, so it starts from the current draft. */
export function SheetChip({ renderSheet, ...chipProps }: SheetChipProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip {...chipProps} onPress={() => setIsOpen(true)} />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}
