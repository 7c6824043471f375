import type { ReactNode } from 'react';
import { Chip } from '../../../components/UI/Chip';
import { Field } from '../../../components/UI/Field';
import { Inline } from '../../../components/UI/Layout';
import { newSemester } from '../../../domain/records/semesters';
import { suggestSemester } from '../../../domain/records/suggestSemester';
import { useDevice } from '../../../hooks/useDevice';
import { useDialogs } from '../../../state/dialog';
import { useSemesters } from '../../../state/records';
import type { Semester } from '../../../types/records';
import { formatDateRange } from '../../../utils/format';

export interface Destination {
  semesterId: string;
  /** A new semester, which is saved only together with the row. */
  unsaved?: Semester;
}

interface Props {
  value: Destination;
  onChange: (destination: Destination) => void;
}

export function SemesterField({ value: { semesterId, unsaved }, onChange }: Props): ReactNode {
  const { choose } = useDialogs();
  const { random } = useDevice();
  const semesters = useSemesters();
  const chosen = unsaved ?? semesters.find(({ id }) => id === semesterId);
  const name = chosen?.name ?? 'Choose a semester';
  const next = chosen && chosen === semesters.at(-1) ? suggestSemester(chosen, 1) : null;

  async function pick(): Promise<void> {
    const options = semesters
      .map((semester) => ({ value: semester.id, label: semester.name }))
      .reverse();
    const picked = await choose({ title: 'Semester', options, selected: semesterId });
    if (picked) onChange({ semesterId: picked });
  }

  function start(details: NonNullable<typeof next>): void {
    const id = random.uuid();
    onChange({ semesterId: id, unsaved: newSemester({ ...details, id }, semesters) });
  }

  return (
    <Field
      label="Semester"
      labelHidden
      hint={
        unsaved &&
        `Saving adds this semester, ${formatDateRange(unsaved.startDate, unsaved.endDate)}.`
      }
    >
      <Inline wrap>
        <Chip
          icon="school-outline"
          trailingIcon="chevron-down"
          label={name}
          aria-label={`Semester: ${name}`}
          onPress={pick}
        />
        {next?.name ? (
          <Chip
            icon="add"
            label={next.name}
            aria-label={`New semester: ${next.name}`}
            onPress={() => start(next)}
          />
        ) : null}
      </Inline>
    </Field>
  );
}
