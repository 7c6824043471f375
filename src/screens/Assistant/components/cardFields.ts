import type { ChipOption } from '../../../components/UI/ChipGroup';
import { WEEKDAY_OPTIONS } from '../../../components/weekdayOptions';
import { KIND_OPTIONS } from '../../../constants/classKinds';
import type { ParseContext, Proposal } from '../../../domain/assistant/proposals';
import { MARK_OPTIONS } from '../../../domain/attendance/wording';

export type CardField = { name: string; label: string } & (
  | { control: 'text' | 'number' | 'date' | 'time' }
  | { control: 'chips'; options: (context: ParseContext) => readonly ChipOption<string | number>[] }
);

const asOption = (value: string): ChipOption<string> => ({ value, label: value });

const SUBJECT: CardField = {
  name: 'subject',
  label: 'Subject',
  control: 'chips',
  options: ({ subjects }) => subjects.map(({ name }) => asOption(name)),
};
const NEW_SUBJECT: CardField = { name: 'newSubject', label: 'Subject', control: 'text' };
const DATE: CardField = { name: 'date', label: 'Date', control: 'date' };
const STATUS: CardField = {
  name: 'status',
  label: 'Mark',
  control: 'chips',
  options: () => MARK_OPTIONS,
};
const KIND: CardField = {
  name: 'kind',
  label: 'Type',
  control: 'chips',
  options: () => KIND_OPTIONS,
};
const CREDITS: CardField = { name: 'credits', label: 'Credits', control: 'number' };
const TIME_AND_ROOM: CardField[] = [
  { name: 'start', label: 'Start time', control: 'time' },
  { name: 'end', label: 'End time', control: 'time' },
  { name: 'room', label: 'Room', control: 'text' },
];

const FIELDS: Partial<Record<Proposal['intent'], CardField[]>> = {
  slot: [
    { name: 'weekday', label: 'Day', control: 'chips', options: () => WEEKDAY_OPTIONS },
    ...TIME_AND_ROOM,
    KIND,
    { name: 'from', label: 'From', control: 'date' },
  ],
  extraClass: [DATE, ...TIME_AND_ROOM, KIND],
  moveClass: [DATE, { name: 'toDate', label: 'New date', control: 'date' }, ...TIME_AND_ROOM],
  dropClass: [DATE],
  mark: [DATE, STATUS],
  markDay: [DATE, STATUS],
  holiday: [
    { name: 'label', label: 'Name', control: 'text' },
    { name: 'from', label: 'First day', control: 'date' },
    { name: 'until', label: 'Last day', control: 'date' },
  ],
  openingCount: [
    { name: 'attended', label: 'Attended', control: 'number' },
    { name: 'held', label: 'Held', control: 'number' },
  ],
  subject: [
    { name: 'name', label: 'Name', control: 'text' },
    { name: 'code', label: 'Code', control: 'text' },
    CREDITS,
  ],
  target: [{ name: 'pct', label: 'Target (%)', control: 'number' }],
  grade: [
    { name: 'title', label: 'Course', control: 'text' },
    {
      name: 'grade',
      label: 'Grade',
      control: 'chips',
      options: ({ grades }) => grades.map(asOption),
    },
    CREDITS,
    {
      name: 'semester',
      label: 'Semester',
      control: 'chips',
      options: ({ semesters }) => semesters.map(({ name }) => asOption(name)),
    },
  ],
};

/** What can be changed on a card. */
export function fieldsOf(proposal: Proposal): CardField[] {
  const fields = FIELDS[proposal.intent];
  if (!fields) return [];
  if ('subject' in proposal && proposal.subject !== undefined) return [SUBJECT, ...fields];
  return 'newSubject' in proposal ? [NEW_SUBJECT, ...fields] : fields;
}
