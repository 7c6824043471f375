import type { GradeLetter, ScaleId } from '../../types/records';

export type PresetId = Exclude<ScaleId, 'custom'>;

interface Preset {
  name: string;
  letters: GradeLetter[];
}

/** Grades of `failsAt` points or fewer earn no credit. */
function preset(name: string, table: Record<string, number>, failsAt = 0): Preset {
  const letters = Object.entries(table).map(([letter, points]) => ({
    letter,
    points,
    earnsCredit: points > failsAt,
  }));
  return { name, letters };
}

// prettier-ignore
export const PRESETS: Record<PresetId, Preset> = {
  '10': preset('10-point', { O: 10, 'A+': 9, A: 8, 'B+': 7, B: 6, C: 5, P: 4, F: 0 }),
  '4': preset('4-point', { A: 4, 'A-': 3.7, 'B+': 3.3, B: 3, 'B-': 2.7, 'C+': 2.3, C: 2, D: 1, F: 0 }),
  '10-sab': preset('10-point S/A/B', { S: 10, A: 9, B: 8, C: 7, D: 6, E: 5, F: 0 }),
  '4-plus-minus': preset('4-point with plus and minus', {
    'A+': 4, A: 4, 'A-': 3.7, 'B+': 3.3, B: 3, 'B-': 2.7,
    'C+': 2.3, C: 2, 'C-': 1.7, 'D+': 1.3, D: 1, 'D-': 0.7, F: 0,
  }),
  '4.33': preset('4.33-point', {
    'A+': 4.33, A: 4, 'A-': 3.67, 'B+': 3.33, B: 3, 'B-': 2.67,
    'C+': 2.33, C: 2, 'C-': 1.67, 'D+': 1.33, D: 1, 'D-': 0.67, F: 0,
  }),
  '5': preset('5-point', {
    'A+': 5, A: 5, 'A-': 4.5, 'B+': 4, B: 3.5, 'B-': 3, 'C+': 2.5, C: 2, 'D+': 1.5, D: 1, F: 0,
  }),
  '7': preset('7-point', { HD: 7, D: 6, C: 5, P: 4, PC: 3, N: 1.5, F: 0 }, 1.5),
};

/** The order in which they are offered. */
export const PRESET_IDS: PresetId[] = ['10', '10-sab', '4', '4-plus-minus', '4.33', '5', '7'];
