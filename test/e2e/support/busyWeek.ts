import { aSession, aSlot, aSpecialDay, aSubject } from '../../support/records';

const SUBJECTS = [
  ['Physics', '#5d8bf4'],
  ['Data Structures', '#f28c4b'],
  ['Engineering Mathematics and Numerical Methods for Scientists', '#22b8b0'],
  ['高等数学与线性代数', '#ec6fae'],
  ['हिन्दी साहित्य', '#9b7bf7'],
  ['تاريخ الحضارة', '#8fbf3f'],
];

const SLOTS = [
  [0, [1, 2, 4], '09:00', '10:00', { room: 'B12' }],
  [1, [1, 2, 3, 5], '10:00', '10:50', { room: 'LH-204' }],
  [2, [2, 3, 4], '11:15', '12:45', { room: '' }],
  [3, [1, 5], '13:00', '14:00', { room: '教三 301' }],
  [0, [2], '14:00', '17:00', { room: 'Optics Lab', kind: 'lab', units: 3 }],
  [4, [3], '14:00', '15:00', { room: 'A1', kind: 'tutorial' }],
  [5, [4], '15:00', '16:30', { room: 'C7' }],
  [4, [4], '15:30', '17:00', { room: 'A1', from: '2027-01-28', until: '2027-01-28' }],
] as const;

/** A full week with awkward names. Week 1 is marked; week 3 has a holiday, a swap and an overlap. */
export function busyWeek() {
  const subject = SUBJECTS.map(([name, color]) => aSubject({ name, color }));
  const slot = SLOTS.flatMap(([index, weekdays, start, end, rest]) =>
    weekdays.map((weekday) =>
      aSlot({ subjectId: subject[index].id, weekday, start, end, ...rest }),
    ),
  );
  const session = slot
    .filter(({ from }) => from === null)
    .map(({ id: slotId, subjectId, weekday, start, end, kind, units }) => {
      const status = weekday === 3 ? 'missed' : 'attended';
      return aSession({
        slotId,
        subjectId,
        date: `2027-01-${10 + weekday}`,
        start,
        end,
        kind,
        units,
        status,
      });
    });
  const specialDay = [
    aSpecialDay({ label: 'Republic Day' }),
    aSpecialDay({ from: '2027-01-30', until: '2027-01-30', label: '', followsWeekday: 2 }),
  ];
  return { subject, slot, session, specialDay };
}
