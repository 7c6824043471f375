import { addDays } from '@leeway/protocol/dates';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import type { SemesterDetails } from '../domain/records/suggestSemester';
import { FormPicker } from './Form/FormPicker';
import { FormText } from './Form/FormText';
import { Inline } from './UI/Layout';

const USUAL_LENGTH_DAYS = 15 * 7;

export function SemesterFields(): ReactNode {
  const { control } = useFormContext<SemesterDetails>();
  const startDate = useWatch({ control, name: 'startDate' });
  const usualEnd = startDate ? addDays(startDate, USUAL_LENGTH_DAYS) : undefined;
  return (
    <>
      <FormText
        control={control}
        name="name"
        label="Semester name"
        placeholder="For example, Sem 1"
      />
      <Inline gap={12} align="flex-start">
        <FormPicker control={control} name="startDate" mode="date" label="Start date" grow />
        <FormPicker
          control={control}
          name="endDate"
          mode="date"
          label="End date"
          suggestion={usualEnd}
          grow
        />
      </Inline>
    </>
  );
}
