import type { ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { FormChips } from '../../components/Form/FormChips';
import { FormPicker } from '../../components/Form/FormPicker';
import { FormText } from '../../components/Form/FormText';
import { MarkChoice } from '../../components/Marking/MarkChoice';
import { Button } from '../../components/UI/Button';
import { Disclosure } from '../../components/UI/Disclosure';
import { Field } from '../../components/UI/Field';
import { Notice } from '../../components/UI/Notice';
import { Screen } from '../../components/UI/Screen';
import { Stepper } from '../../components/UI/Stepper';
import { KIND_OPTIONS } from '../../constants/classKinds';
import { ANOTHER_CLASS, classesThatDay } from '../../domain/attendance/pastClass';
import { MAX_UNITS } from '../../domain/schedule/rules';
import { useTimetable } from '../../state/records';
import type { ScreenProps } from '../../types/navigation';
import { formatDate } from '../../utils/format';
import { WhichClass } from './components/WhichClass';
import { usePastClassForm } from './usePastClassForm';

export function PastClassEditorScreen({
  navigation,
  route,
}: ScreenProps<'PastClassEditor'>): ReactNode {
  const timetable = useTimetable();
  const { control, submit, isSubmitting, lastDate } = usePastClassForm(route.params);
  const [subjectId, date, which] = useWatch({ control, name: ['subjectId', 'date', 'which'] });
  const subject = timetable.subjects.find(({ id }) => id === subjectId);
  const others = classesThatDay(timetable, { subjectId, date });
  const isNewClass = others.length === 0 || which === ANOTHER_CLASS;

  return (
    <Screen
      title="Add a past class"
      subtitle={subject?.name}
      footer={<Button label="Save" busy={isSubmitting} onPress={submit} />}
    >
      {!(subject && route.params?.subjectId) && (
        <FormChips
          control={control}
          name="subjectId"
          label="Subject"
          options={timetable.subjects.map(({ id, name, color }) => ({
            value: id,
            label: name,
            dot: color,
          }))}
        />
      )}
      {timetable.subjects.length === 0 && (
        <Button
          variant="dashed"
          icon="add"
          label="Add subject"
          onPress={() => navigation.navigate('SubjectEditor')}
        />
      )}
      <FormPicker
        control={control}
        name="date"
        label="Date"
        mode="date"
        minDate={timetable.semester.startDate}
        maxDate={lastDate}
      />
      {subject?.opening && date <= subject.opening.asOf && (
        <Notice
          tone="amber"
          message={`The opening count covers everything up to ${formatDate(subject.opening.asOf)}. This class will show in the history, and will not change your figure.`}
        />
      )}
      {others.length > 0 && <WhichClass control={control} entries={others} />}
      <Field label="Your mark">
        <Controller
          control={control}
          name="status"
          render={({ field }) => (
            <MarkChoice label="Your mark" selected={field.value} onSelect={field.onChange} />
          )}
        />
      </Field>
      {isNewClass && (
        <FormPicker
          control={control}
          name="start"
          label="Start time"
          mode="time"
          placeholder="Not set"
        />
      )}
      <FormText control={control} name="note" label="Note" placeholder="Optional" />
      {isNewClass && (
        <Disclosure>
          <FormChips control={control} name="kind" label="Type" options={KIND_OPTIONS} />
          <Controller
            control={control}
            name="units"
            render={({ field }) => (
              <Stepper
                label="Counts as"
                value={field.value}
                min={1}
                max={MAX_UNITS}
                onChange={field.onChange}
              />
            )}
          />
        </Disclosure>
      )}
    </Screen>
  );
}
