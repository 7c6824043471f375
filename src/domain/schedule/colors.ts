import type { Subject } from '../../types/records';
import { groupBy } from '../../utils/collections';

/** Mid tones that show on both themes, ordered so that neighbours are far apart in hue. */
export const SUBJECT_COLORS = [
  { name: 'Blue', value: '#5d8bf4' },
  { name: 'Orange', value: '#f28c4b' },
  { name: 'Teal', value: '#22b8b0' },
  { name: 'Pink', value: '#ec6fae' },
  { name: 'Violet', value: '#9b7bf7' },
  { name: 'Lime', value: '#8fbf3f' },
  { name: 'Sky', value: '#3fb6ec' },
  { name: 'Gold', value: '#d9b02e' },
  { name: 'Orchid', value: '#c96be0' },
  { name: 'Coral', value: '#f0756b' },
  { name: 'Brown', value: '#b08968' },
  { name: 'Slate', value: '#8494ad' },
] as const;

/** The first of the colours that the fewest subjects have. */
export function nextSubjectColor(subjects: readonly Pick<Subject, 'color'>[]): string {
  const byColor = groupBy(subjects, ({ color }) => color);
  const uses = (color: string): number => byColor.get(color)?.length ?? 0;
  return SUBJECT_COLORS.map(({ value }) => value).reduce((rarest, color) =>
    uses(color) < uses(rarest) ? color : rarest,
  );
}
