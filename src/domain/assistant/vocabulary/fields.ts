/** What timetables call their columns and labels, in lower case and with only the letters kept. */
const SPELLINGS = {
  subject:
    'subject subjects subjectname course coursename coursetitle title module modulename moduletitle ' +
    'unit unitname paper class classname description code subjectcode coursecode modulecode unitcode',
  kind: 'type kind activity activitytype classtype component format',
  day: 'day days weekday dayofweek date',
  time: 'time times timing timings timeslot daytime daystimes daysandtimes schedule when',
  start: 'start starts starttime from begin begins begintime',
  end: 'end ends endtime to until finish finishtime',
  length: 'duration length',
  room: 'room roomno roomnumber classroom venue location place where hall building',
  /** Leeway cannot tell which dates these mean, so the student sets them in the editor. */
  rhythm: 'week weeks teachingweeks frequency repeats',
  unused:
    'teacher teachers instructor instructors faculty professor lecturer staff tutor section crn ' +
    'credits units sno slno srno',
};

export type FieldName = keyof typeof SPELLINGS;

const FIELDS = new Map(
  Object.entries(SPELLINGS).flatMap(([field, spellings]) =>
    spellings.split(' ').map((spelling) => [spelling, field as FieldName] as const),
  ),
);

export function fieldNamed(heading: string): FieldName | undefined {
  return FIELDS.get(heading.toLowerCase().replace(/[^\p{L}\d]/gu, ''));
}
