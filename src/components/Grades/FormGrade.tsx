import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { gradeChoices } from '../../domain/grades/scales';
import type { Scale } from '../../domain/grades/scales';
import { spokenGrade } from '../../domain/grades/wording';
import { useSettings } from '../../state/records';
import { FormChips } from '../Form/FormChips';
import type { FormFieldProps } from '../Form/props';
import type { ChipOption } from '../UI/ChipGroup';

export function gradeOptions(scale: Scale): ChipOption<string>[] {
  return gradeChoices(scale).map(({ letter }) => ({
    value: letter,
    label: letter,
    'aria-label': spokenGrade(letter),
  }));
}

const NOT_YET = { value: '', label: 'Not yet' };

export function FormGrade<Typed extends FieldValues, Checked>({
  optional,
  ...field
}: FormFieldProps<Typed, Checked> & { optional?: boolean; hint?: string }): ReactNode {
  const options = gradeOptions(useSettings());
  return (
    <FormChips {...field} label="Grade" options={optional ? [...options, NOT_YET] : options} />
  );
}
