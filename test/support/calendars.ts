/** A calendar file. Each event is given as its lines. */
export function calendarOf(events: string[][], header: string[] = []) {
  const blocks = events.flatMap((lines) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT']);
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...header, ...blocks, 'END:VCALENDAR', ''].join('\r\n');
}

/** An event of an hour. `start` is what follows DTSTART, with or without a TZID. */
export function anEvent(title: string, start: string, ...lines: string[]) {
  const dtstart = `DTSTART${start.includes('=') ? ';' : ':'}${start}`;
  return [`SUMMARY:${title}`, dtstart, ...lines];
}

export const weekly = (count: number) => `RRULE:FREQ=WEEKLY;COUNT=${count}`;
