import type { SchoolClass } from '../../domain/entities';
import type { AppError } from '../../domain/errors';
import { formatError } from '../../i18n/format';
import { classTints } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { MultiChipGroup } from '../ui/ChipGroup';
import { Field } from '../ui/Field';

interface ClassesCardProps {
  label: string;
  classes: SchoolClass[];
  classIds: string[];
  error: AppError | null;
  onChange: (classIds: string[]) => void;
}

/** Classes of different school years can have the same name; those are labelled with their year. */
function getClassLabel({ id, name, schoolYear }: SchoolClass, classes: SchoolClass[]): string {
  const isAmbiguous = classes.some((other) => other.name === name && other.id !== id);
  return isAmbiguous ? `${name} (${schoolYear}–${schoolYear + 1})` : name;
}

export function ClassesCard({ label, classes, classIds, error, onChange }: ClassesCardProps) {
  const options = classes.map((schoolClass) => ({
    value: schoolClass.id,
    label: getClassLabel(schoolClass, classes),
    tint: classTints[schoolClass.color],
  }));
  return (
    <Card>
      <Field label={label} error={error && formatError(error)}>
        <MultiChipGroup label={label} options={options} values={classIds} onChange={onChange} />
      </Field>
    </Card>
  );
}
