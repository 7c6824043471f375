import { readCalendar, readingCalendar } from '../../../src/domain/calendar/read';
import { anEvent, calendarOf, weekly } from '../../support/calendars';
import { BERLIN, daysOf, MONDAY_AT_9, read } from './support';

describe('the file', () => {
  const text = calendarOf([
    [
      'BEGIN:VALARM',
      'SUMMARY:Alarm',
      'DURATION:PT5M',
      'END:VALARM',
      ...anEvent('Waves\\, light and\r\n  sound', MONDAY_AT_9, weekly(2), 'LOCATION:B12'),
    ],
  ]);

  test('folded and escaped text is read, and an alarm is not', () => {
    expect(readCalendar(text, BERLIN).classes[0]).toMatchObject({
      title: 'Waves, light and sound',
      end: '10:00',
    });
  });

  test.each(
    Object.entries({
      'a byte-order mark': `\ufeff${text}`,
      LF: text.replaceAll('\r\n', '\n'),
      CR: text.replaceAll('\r\n', '\r'),
      'doubled line ends': text.replaceAll('\r\n', '\r\r\n'),
      'blank lines around it': `\n\n${text}\r\n \r\n\r\n`,
      'no last line end': text.trim(),
      'a stray line': text.replace('LOCATION', 'see the noticeboard\r\nLOCATION'),
    }),
  )('%s changes nothing', (_, variant) => {
    expect(readCalendar(variant, BERLIN)).toEqual(readCalendar(text, BERLIN));
  });

  test.each([
    ['', 'not a calendar'],
    ['<html>Sign in</html>', 'not a calendar'],
    [text.slice(0, -20), 'cut short'],
  ])('is refused when it is no whole calendar (%#)', (other, message) => {
    expect(() => readCalendar(other, BERLIN)).toThrow(message);
  });

  test('its terms are told apart, whichever dates are read', () => {
    const { terms } = read([
      anEvent('Optics', MONDAY_AT_9, weekly(10)),
      anEvent('Logic', '20270201T090000', weekly(3)),
    ]);
    expect(terms).toEqual([
      { from: '2026-10-12', until: '2026-12-14' },
      { from: '2027-02-01', until: '2027-02-15' },
    ]);
  });

  test('reading reports steady progress', () => {
    const events = Array(20).fill(anEvent('Optics', MONDAY_AT_9));
    const steps = [...readingCalendar(calendarOf(events), BERLIN.zone, () => BERLIN)];
    expect(steps.length).toBeGreaterThanOrEqual(20);
    expect(steps).toEqual([...steps].sort((a, b) => a - b));
  });
});

describe('limits', () => {
  test.each(['FREQ=SECONDLY', 'FREQ=SECONDLY;BYDAY=SU', 'FREQ=MINUTELY;COUNT=999999999'])(
    '%s is refused',
    (rule) => {
      expect(() => daysOf(`RRULE:${rule}`)).toThrow('“Optics” repeats more than 2,000 times');
    },
  );

  test.each([
    'FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30',
    'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30',
    'FREQ=WEEKLY;INTERVAL=999999999',
  ])('%s never repeats', (rule) => {
    expect(daysOf(`RRULE:${rule}`, 'EXDATE:20261012')).toBe('');
  });

  test('too large a file, or too many classes, is refused', () => {
    expect(() => readCalendar(' '.repeat(11 * 2 ** 20), BERLIN)).toThrow('larger than 10 MB');
    expect(() => read(Array(50_001).fill([]))).toThrow('more than 50,000 classes');
  });
});
