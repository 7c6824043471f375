import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { FormText } from '../../../components/Form/FormText';
import { FormGrade } from '../../../components/Grades/FormGrade';
import { RetakeLink } from '../../../components/Grades/RetakeLink';
import type { Attempt } from '../../../domain/grades/retakeLinks';
import type { RowDraft } from '../../../domain/grades/rows';
import { findLetter, gradeChoices } from '../../../domain/grades/scales';
import { worthOf } from '../../../domain/grades/wording';
import { useSettings } from '../../../state/records';

interface Props {
  attempts: readonly Attempt[];
  autoFocus: boolean;
}

export function CourseFields({ attempts, autoFocus }: Props): ReactNode {
  const { control, setFocus } = useFormContext<RowDraft>();
  const [title, letter] = useWatch({ control, name: ['title', 'grade'] });
  const { field: retakeOf } = useController({ control, name: 'retakeOf' });
  const grade = findLetter(gradeChoices(useSettings()), letter);
  return (
    <>
      <FormText
        control={control}
        name="title"
        label="Course"
        autoFocus={autoFocus}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('credits')}
      />
      <RetakeLink
        attempts={attempts}
        title={title}
        retakeOf={retakeOf.value}
        onChange={retakeOf.onChange}
      />
      <FormText
        control={control}
        name="credits"
        label="Credits"
        inputMode="decimal"
        selectTextOnFocus
      />
      <FormGrade
        control={control}
        name="grade"
        hint={
          grade && `${worthOf(grade)}. ${grade.earnsCredit ? 'Earns its' : 'Earns no'} credits.`
        }
      />
    </>
  );
}
