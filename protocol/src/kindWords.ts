import { CLASS_KINDS } from './classes.ts';
import type { ClassKind } from './classes.ts';

const WORD = /[^\s!"$%&'()*,./:;<=>?@[\\\]^_`{|}~·–—‘’“”…、。，：；（）【】-]+/g;

/** Words to compare, in lower case and without accents. "C++" and "C#" keep their signs. */
export function wordsOf(text: string): string[] {
  const plain = text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
  return plain.toLowerCase().match(WORD) ?? [];
}

const KIND_WORDS: Record<ClassKind, string> = {
  lecture: `lecture lectures lec lect theory vorlesung vo vl cours cm hoorcollege hc college
    föreläsning forelesning forelæsning luento wykład wyk přednáška előadás lezione teoría kuliah
    лекция лекции лекція лек محاضرة 讲课 講義 강의`,
  lab: `lab labs laboratory labprac practical practicals prac pra practicum praktikum labor labo
    laboratoire tp laboratorio laboratorium laboration práctica prácticas
    лабораторная лабораторные лабораторна лаб مختبر प्रयोगशाला 实验 實驗 上机 実験 실험 실습`,
  tutorial: `tutorial tutorials tut tute seminar seminars recitation rec discussion dis workshop
    exercise exercises übung übungen ue tutorium séminaire td ctd werkcollege werkgroep instructie
    instructiecollege seminario seminarium esercitazione övning øving øvelse ćwiczenia cwi cvičení
    gyakorlat семинар практика практическое практические 习题 研讨 演習 세미나`,
};

const KIND_OF_WORD = new Map(
  CLASS_KINDS.flatMap((kind) => wordsOf(KIND_WORDS[kind]).map((word) => [word, kind] as const)),
);

/** For one of `wordsOf`. A section's number may follow it, as in "tut0106". */
export function kindOfWord(word: string): ClassKind | null {
  return KIND_OF_WORD.get(word.replace(/\d{1,4}[a-z]?$/, '')) ?? null;
}

/** The kind of class that a text names. The last word wins, as in "Graph Theory Tutorial". */
export function kindIn(text: string): ClassKind | null {
  return wordsOf(text).reduce<ClassKind | null>((kind, word) => kindOfWord(word) ?? kind, null);
}
