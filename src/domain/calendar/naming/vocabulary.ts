import { kindOfWord, wordsOf } from '@leeway/protocol/kindWords';

function wordSet(words: string): Set<string> {
  return new Set(wordsOf(words));
}

const EXAM_WORDS = wordSet(`exam exams examination midterm midsem endsem resit test classtest quiz
  due deadline examen partiel klausur prüfung tentamen tenta omtentamen hertentamen herkansing toets
  eksamen tentti egzamin egz kolokwium zkouška vizsga esame exame prova sınav экзамен зачет іспит
  امتحان परीक्षा 考试 考試 試験 시험`);

/** They say how or for whom a class is held, not what it teaches. */
const MANNER_WORDS = wordSet(`online remote hybrid zoom teams optional compulsory mandatory final pc
  class session distance distanciel présentiel standardgruppe онлайн занятие занятия работа 线上`);

/** These also occur in subjects' names, as in "Exercise Physiology" and "Research Seminar". */
const EVERYDAY_WORDS =
  wordSet(`theory teoría college cours lab laboratory laboratoire laboratorio labor
  practical practicum praktikum práctica prácticas практика seminar seminario séminaire workshop
  exercise discussion examination test prova due online remote hybrid teams optional compulsory
  mandatory final pc class session distance работа`);

const HOLIDAY =
  /holiday|\bbreak\b|vacation|recess|reading week|closed|no (class|lecture|teaching)|ferien|feiertag|vorlesungsfrei|vacances|férié|congé|vakantie|lov\b|helgdag|festiv|feriado|vacaciones|vacanz|wolne|каникул|выходн|праздни|عطلة|अवकाश|छुट्टी|假|祝日|休み|휴일|방학/i;

const CANCELLED =
  'cancell?ed|no class(?:es)?|annulée?|abgesagt|entfällt|fällt aus|ausfall|geannuleerd|vervallen|vervalt|inställd|inställt|avlyst|aflyst|peruttu|cancelad[ao]|anulad[ao]|annullat[ao]|odwołan[aey]|zrušeno|iptal|отмен[её]н[ао]?|отмена|скасовано|ملغاة|रद्द|已?取消|停课|停課|休講|휴강';
const CANCELLED_MARK = new RegExp(
  `(?:^|[^a-zа-я])(?:${CANCELLED})\\s*(?:$|[-–—:：|,!*/()[\\]）】])`,
  'i',
);
const CANCELLED_IN_CAPITALS = /\b(CANCELL?ED|ABGESAGT|ENTFÄLLT|ANNUL[EÉ]E?|INSTÄLLD)\s/;

const GROUP =
  /\b(?:s?grp|gr|group|groupe|gruppe|grupp|grupo|gruppo|grupa|groep|section|sec|batch)(?:[.:]? ?\d[\da-z.-]{0,8}|[.:]? [a-z]\d{0,3}(?!-[a-z]{2}))\b|\d{1,3}班/i;

export function saysExam(text: string): boolean {
  return wordsOf(text).some((word) => EXAM_WORDS.has(word));
}

/** Whether a word describes a class and not its subject. */
export function describesClass(word: string): boolean {
  return kindOfWord(word) !== null || EXAM_WORDS.has(word) || MANNER_WORDS.has(word);
}

export function onlyDescribesClass(word: string): boolean {
  return describesClass(word) && !EVERYDAY_WORDS.has(word);
}

/** The marker must stand apart, so that "Cancelled Futures" is still a subject. */
export function saysCancelled(title: string): boolean {
  return CANCELLED_MARK.test(title) || CANCELLED_IN_CAPITALS.test(title);
}

export function saysHoliday(title: string): boolean {
  return HOLIDAY.test(title) || saysCancelled(title);
}

/** Such as "Group 4" or "Batch B". */
export function groupIn(text: string): string {
  return GROUP.exec(text)?.[0] ?? '';
}
