import { useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { suggestChoices } from '../../domain/imports/choices';
import { hostsOf } from '../../domain/imports/matching';
import { offerDates } from '../../domain/imports/semesterFit';
import { summariseImport } from '../../domain/imports/summary';
import { semesterRange } from '../../domain/schedule/ranges';
import { SAVE_FAILED, useAttempt } from '../../hooks/useAttempt';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import type { ImportRequest } from '../../services/imports';
import { useToday } from '../../state/clock';
import { useSemesters, useTimetable } from '../../state/records';
import type { ImportChoices, ImportJob } from '../../types/imports';
import { Button } from '../UI/Button';
import { Screen } from '../UI/Screen';
import { Section } from '../UI/Section';
import { Counts } from './Counts';
import { DatesSwitch } from './DatesSwitch';
import { Holidays } from './Holidays';
import { LeftOut } from './LeftOut';
import type { Omission } from './LeftOut';
import { SubjectChoiceCard } from './SubjectChoiceCard';

interface Props extends Pick<ImportJob, 'imported' | 'memory'> {
  /** What the source holds that is no class. */
  leftOut?: readonly Omission[];
  /** Saves the import and leaves the screen. A failure is shown, and the choices are kept. */
  onConfirm: (request: ImportRequest) => Promise<void>;
  /** Shown at the top. */
  children?: ReactNode;
}

/** A whole screen, on which the student decides what goes into the semester in view. */
export function ImportPreview({
  imported,
  memory,
  leftOut = [],
  onConfirm,
  children,
}: Props): ReactNode {
  const attempt = useAttempt();
  const present = { timetable: useTimetable(), semesters: useSemesters(), today: useToday() };
  // As they were when it opened, so that neither a sync nor the import itself moves the ticks.
  const [records] = useState(present);
  const job = useMemo(() => ({ ...records, imported, memory }), [records, imported, memory]);
  const suggested = useMemo(() => suggestChoices(job), [job]);
  const [edits, setEdits] = useState<Partial<ImportChoices>>();
  const [wantsOffer, setWantsOffer] = useState<boolean>();
  const unguarded = useLeaveGuard(edits !== undefined);

  const { semester } = job.timetable;
  const offer = offerDates(job, { ...suggested, ...edits });
  const takesOffer = offer !== null && (wantsOffer ?? offer.needed);
  const dates = takesOffer ? offer.dates : semesterRange(semester);
  const choices = { ...suggested, ...edits, dates };
  const hosts = hostsOf(job, choices.subjects);
  const summary = summariseImport(job, choices);
  const onChange = (changes: Partial<ImportChoices>): void => setEdits({ ...edits, ...changes });

  const confirm = (): Promise<boolean> =>
    attempt(
      () => unguarded(() => onConfirm({ imported, memory, semesterId: semester.id, choices })),
      SAVE_FAILED,
    );

  return (
    <Screen
      title="Import preview"
      subtitle={`Into ${semester.name}`}
      footer={
        <Button
          label={summary.subjects > 0 ? 'Confirm' : 'Tick a subject to import'}
          disabled={summary.subjects === 0}
          onPress={confirm}
        />
      }
    >
      {children}
      <Counts summary={summary} hasMarks={imported.source === 'portal'} />
      {offer && (
        <DatesSwitch
          semester={semester}
          offer={offer}
          outsideDates={summary.outsideDates}
          value={takesOffer}
          onChange={setWantsOffer}
        />
      )}
      <Section title="Subjects" icon="book">
        {choices.subjects.map((choice) => (
          <SubjectChoiceCard
            key={choice.portalRef}
            job={job}
            choices={choices}
            choice={choice}
            hosts={hosts}
            onChange={onChange}
          />
        ))}
      </Section>
      <Holidays job={job} choices={choices} onChange={onChange} />
      <LeftOut
        omissions={[
          { reason: 'Classes in your other semesters', count: summary.inOtherSemesters },
          ...leftOut,
        ]}
      />
    </Screen>
  );
}
