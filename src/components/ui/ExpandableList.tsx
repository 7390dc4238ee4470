import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';

interface ExpandableListProps {
  collapsedCount: number;
  /** Keyed rows. */
  children: ReactNode[];
}

/** Shows the first `collapsedCount` rows, and a button that reveals the rest. */
export function ExpandableList({ collapsedCount, children }: ExpandableListProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = isExpanded ? children : children.slice(0, collapsedCount);
  return (
    <>
      {rows}
      {rows.length < children.length && (
        <Button
          variant="text"
          size="small"
          label={t('common.actions.viewAll')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
