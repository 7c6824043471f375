import type { ClassKind } from '@leeway/protocol/classes';
import type { CalendarClass } from '../../../types/calendar';
import { compareText, groupBy } from '../../../utils/collections';
import { MAX_NAME_LENGTH } from '../../schedule/rules';
import { endingOf, keyOf, kindByRoom, kindOf, remainderOf } from './clues';
import { commonest, groupBySubject, sizeOf, wordingsOf } from './grouping';
import type { Wording } from './grouping';
import { splitTitle, stemOf } from './title';
import { saysExam } from './vocabulary';

export interface NamedClass extends CalendarClass {
  kind: ClassKind;
  isExam: boolean;
  /** The group that it is for, where the event names one. */
  group: string;
  /** What its title has in place of the subject's name, if anything. */
  subtitle: string;
}

export interface NamedSubject {
  /** The same in a later download of the calendar. */
  ref: string;
  name: string;
  code: string | null;
  classes: NamedClass[];
}

/** More sittings than this make it a course, such as "Clinical Examination". */
const MAX_EXAM_SITTINGS = 3;

function nameWithinAll(wordings: readonly Wording[]): string | undefined {
  const names = [...new Set(wordings.map(({ name }) => name))].filter(Boolean);
  const [shortest] = names.sort((a, b) => a.length - b.length || compareText(a, b));
  return shortest && names.every((name) => keyOf(name).includes(keyOf(shortest)))
    ? shortest
    : undefined;
}

/** "Optics" for "Optics Lab" with "Optics Seminar", but "Research Seminar" if that is all there is. */
function nameInTitles(wordings: readonly Wording[]): string {
  const stem = commonest(wordings, (one) => one.stem);
  if (stem.share < 0.5 && wordings.some(({ name }) => !name)) return '';

  const usual = wordings.filter((one) => one.stem === stem.value);
  return (
    nameWithinAll(wordings) ??
    nameWithinAll(usual) ??
    stemOf(commonest(usual, ({ name }) => name).value)
  );
}

/** Where titles hold only a code, descriptions tend to open with the name. */
function nameInDescriptions(
  wordings: readonly Wording[],
  byFirstLine: Map<string, Wording[]>,
  code: string,
): string {
  const { value: line, share } = commonest(wordings, ({ firstLine }) => firstLine);
  const isOwn = byFirstLine.get(line)?.every((other) => other.code === code);
  return share > 0.5 && isOwn && !/^\S+( \S+)? ?:/.test(line) ? splitTitle(line, code).name : '';
}

function shortened(name: string): string {
  const letters = Array.from(name);
  return letters.length > MAX_NAME_LENGTH
    ? `${letters
        .slice(0, MAX_NAME_LENGTH - 1)
        .join('')
        .trim()}…`
    : name;
}

function classesOf(wordings: readonly Wording[], name: string): NamedClass[] {
  const isRare = sizeOf(wordings) <= MAX_EXAM_SITTINGS;
  return wordings.flatMap((wording) => {
    const remainder = remainderOf(wording, name);
    const kind = kindOf(wording, name);
    const details = {
      isExam: [
        wording.notes,
        wording.activity,
        remainder,
        ...(isRare ? [name, endingOf(name)] : []),
      ].some(saysExam),
      group: wording.group,
      subtitle: wording.stem === keyOf(stemOf(name)) ? '' : shortened(wording.name),
    };
    return wording.classes.map((dated) => ({
      ...dated,
      ...details,
      kind: kind ?? kindByRoom(dated.room),
    }));
  });
}

/** Groups a calendar's classes into the subjects that a student would name. */
export function subjectsOf(classes: readonly CalendarClass[]): NamedSubject[] {
  const all = wordingsOf(classes);
  const byFirstLine = groupBy(all, ({ firstLine }) => firstLine);
  return Array.from(groupBySubject(all), ([ref, wordings]) => {
    const code = commonest(wordings, (one) => one.code).value;
    const name = nameInTitles(wordings) || nameInDescriptions(wordings, byFirstLine, code) || code;
    return {
      ref,
      name: shortened(name),
      code: code && code !== name ? code : null,
      classes: classesOf(wordings, name),
    };
  });
}
