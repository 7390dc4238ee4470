import { useTranslation } from 'react-i18next';

import { useChildFilter, useChildren } from '../../hooks/useChildren';
import { getLiveData } from '../../services/live';
import { selectChild } from '../../services/selectedChild';
import { ChipGroup } from '../ui/ChipGroup';

const ALL_CHILDREN = 'all';

/** Selects the child that My tasks and Results show. Renders nothing for a parent with one child. */
export function ChildSwitcher({ hasAllOption = false }: { hasAllOption?: boolean }) {
  const { t } = useTranslation();
  const students = getLiveData(useChildren()) ?? [];
  const childFilter = useChildFilter();
  if (students.length < 2) return null;

  const childOptions = students.map(({ id, name, className }) => {
    const isNameShared = students.some((other) => other.id !== id && other.name === name);
    return { value: id, label: isNameShared ? `${name} · ${className}` : name };
  });
  const options = hasAllOption
    ? [{ value: ALL_CHILDREN, label: t('common.all') }, ...childOptions]
    : childOptions;
  return (
    <ChipGroup
      scroll
      label={t('work.children.label')}
      options={options}
      value={childFilter?.id ?? options[0]?.value ?? null}
      onChange={(value) => selectChild(value === ALL_CHILDREN ? null : value)}
    />
  );
}
