const LABELS = {
  code: '(?:course|module|subject|unit) code|code|kurskod|vakcode|emnekode',
  name: '(?:course|module|subject|unit)(?: name| title)?|kursnamn|kurs|fach|matière|vak|asignatura|insegnamento|przedmiot|дисциплина|предмет|课程',
  kind: '(?:activity|event|class) type|type|typ|tipo|activity|aktivitet|moment|werkvorm|тип|类型',
  room: 'rooms?|venue|location|raum|salle|sala|aula|zaal|locatie|lokal|sal|аудитория|教室|地点',
  staff:
    'staff|lecturer|teacher|instructor|tutor|dozent|enseignant|docent|lärare|personal|преподаватель|教师',
};

type Field = keyof typeof LABELS;

function patternOf(field: Field): RegExp {
  return new RegExp(`(?:^|[\\s,;|])(?:${LABELS[field]})(?:\\(s\\))? ?[:：] *([^\\n|]+)`, 'i');
}

/** Each matches a label and the rest of its line, as in "Room: B12". */
const FIELDS: Record<Field, RegExp> = {
  code: patternOf('code'),
  name: patternOf('name'),
  kind: patternOf('kind'),
  room: patternOf('room'),
  staff: patternOf('staff'),
};

export const ANY_LABEL = new RegExp(`(?:^|[.,;]? )(?:${Object.values(LABELS).join('|')}) ?:`, 'gi');

export function fieldIn(text: string, field: Field): string {
  return FIELDS[field].exec(text)?.[1]?.split(ANY_LABEL)[0]?.trim() ?? '';
}

export function linesOf(text: string): string[] {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
}
