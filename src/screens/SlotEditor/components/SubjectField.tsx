import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormChips } from '../../../components/Form/FormChips';
import { FormText } from '../../../components/Form/FormText';
import { Button } from '../../../components/UI/Button';
import { Inline, Stack } from '../../../components/UI/Layout';
import { NEW_SUBJECT } from '../../../domain/schedule/slotForm';
import { useTimetable } from '../../../state/records';
import { useSlotForm } from '../useSlotForm';

const NEW_SUBJECT_OPTION = { value: NEW_SUBJECT, label: 'New subject', icon: 'add' } as const;

/** A slot seldom changes subject, so with `startsFolded` the others stay out of the way. */
export function SubjectField({ startsFolded }: { startsFolded: boolean }): ReactNode {
  const navigation = useNavigation();
  const { subjects } = useTimetable();
  const { control } = useSlotForm();
  const subjectId = useWatch({ control, name: 'subjectId' });
  const [isFolded, setIsFolded] = useState(startsFolded);

  const options = subjects
    .filter(({ id }) => !isFolded || id === subjectId)
    .map(({ id, name, color }) => ({ value: id, label: name, dot: color }))
    .sort((a, b) => a.label.localeCompare(b.label));

  return (
    <>
      {subjects.length > 0 && (
        <Stack gap={0}>
          <FormChips
            control={control}
            name="subjectId"
            label="Subject"
            options={isFolded ? options : [...options, NEW_SUBJECT_OPTION]}
          />
          <Inline wrap>
            {options.some(({ value }) => value === subjectId) && (
              <Button
                variant="plain"
                icon="create-outline"
                label="Edit subject"
                onPress={() => navigation.navigate('SubjectEditor', { subjectId })}
              />
            )}
            {isFolded && (
              <Button
                variant="plain"
                icon="swap-horizontal"
                label="Pick another"
                onPress={() => setIsFolded(false)}
              />
            )}
          </Inline>
        </Stack>
      )}
      {subjectId === NEW_SUBJECT && (
        <FormText
          control={control}
          name="newSubjectName"
          label="Subject name"
          placeholder="For example, Physics"
          autoCapitalize="words"
        />
      )}
    </>
  );
}
