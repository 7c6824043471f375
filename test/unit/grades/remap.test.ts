import type { Grading } from '../../../src/domain/grades/grading';
import { suggestSgpa } from '../../../src/domain/grades/equivalents';
import { countOffScale, previewRemap } from '../../../src/domain/grades/remap';
import { resultsOf } from '../../../src/domain/grades/results';
import { DEFAULT_SETTINGS } from '../../../src/domain/records/defaults';
import type { Transcript } from '../../../src/types/transcript';
import { ownScale, transcriptOf } from './transcripts';

const grading = (fields: Partial<Grading>): Grading => ({ ...DEFAULT_SETTINGS, ...fields });
const FOUR = grading({ scale: '4' });

const suggestions = (transcript: Transcript, scale: Grading) =>
  previewRemap(transcript, scale)
    .grades.map(({ from, to }) => `${from.letter}>${to.letter}`)
    .join(' ');

const asSuggested = (transcript: Transcript, to: Grading) => previewRemap(transcript, to).after;

test('suggests the same letter, or else the nearest that also passes or fails', () => {
  const transcript = transcriptOf(['3 F, 3 O, 3 A, 3 A, 3 P, 2 Pass, 1 Audit']);
  expect(suggestions(transcript, FOUR)).toBe('O>A A>A P>C F>F Pass>Pass Audit>Audit');
  expect(suggestions(transcriptOf(['3 P']), grading(ownScale('H=10 N=0')))).toBe('P>H');
});

test('a better grade never comes out worse', () => {
  expect(suggestions(transcriptOf(['3 A+, 3 A']), FOUR)).toBe('A+>A A>A');
});

test('a P outside the GPA does not become the P that is worth 4', () => {
  const transcript = transcriptOf(['3 A, 2 P'], {
    scale: 'custom',
    customLetters: [
      { letter: 'A', points: 4, earnsCredit: true },
      { letter: 'P', points: null, earnsCredit: true },
    ],
  });
  expect(suggestions(transcript, DEFAULT_SETTINGS)).toBe('A>A P>Pass');
});

test('rows and summaries move together', () => {
  const transcript = transcriptOf([{ summary: { sgpa: 7.5, credits: 4 } }, '4 O, 2 Pass']);
  const after = asSuggested(transcript, FOUR);
  expect(resultsOf(after)).toMatchObject({ cgpa: '3.50', creditsEarned: 10 });
  expect(resultsOf(transcript).cgpa).toBe('8.75');
});

test('an SGPA keeps its value between the 4 and 4.33 scales, up to the top', () => {
  const thirds = grading({ scale: '4.33' });
  expect(suggestSgpa(3.456, FOUR, thirds)).toBe(3.456);
  expect(suggestSgpa(4.2, thirds, FOUR)).toBe(4);
});

test('a row that the student left out of the GPA stays out', () => {
  const transcript = transcriptOf(['4 B, 4 O, 4 F']);
  const entries = transcript.entries.map((entry) => ({ ...entry, countsInGpa: entry.id === 'a' }));
  const after = asSuggested({ ...transcript, entries }, FOUR);
  expect(after.entries.map(({ grade }) => grade)).toEqual(['B', 'A', 'F']);
  expect(resultsOf(after).cgpa).toBe('3.00');
});

test('rows that sync brought from another scale are found, and re-mapping mends them', () => {
  const mixed = {
    ...transcriptOf(['4 A, 4 F, 2 Pass']),
    settings: { ...DEFAULT_SETTINGS, ...FOUR },
  };
  expect(countOffScale(mixed)).toBe(1);
  expect(countOffScale(asSuggested(mixed, FOUR))).toBe(0);
});

test('the percentage formula goes only when figures are out of another number', () => {
  const percentage = { multiplier: 9.5, offset: 0 };
  const transcript = transcriptOf(['4 A'], { percentage });
  expect(asSuggested(transcript, grading({ scale: '10-sab' })).settings.percentage).toBe(
    percentage,
  );
  expect(asSuggested(transcript, FOUR).settings.percentage).toBeNull();
});

test('the student’s answers overrule the suggestions, within the new scale', () => {
  const transcript = transcriptOf([{ summary: { sgpa: 7.5, credits: 8 } }, '4 A, 4 A']);
  const [move] = previewRemap(transcript, FOUR).grades;
  expect(move?.rowCount).toBe(2);
  const { after } = previewRemap(transcript, FOUR, { [move!.key]: 'B+', sem1: '3,1' });
  expect(resultsOf(after).cgpa).toBe('3.20');
  expect(previewRemap(transcript, FOUR, { sem1: '7.5' }).summaries).toMatchObject([
    { error: 'Enter a number from 0 to 4.' },
  ]);
});
