import type { ReactNode } from 'react';
import type { InkColor } from '../../constants/theme';
import { NO_FIGURE } from '../../domain/grades/average';
import { Inline, Stack } from '../UI/Layout';
import { Text } from '../UI/Text';

export interface Figure {
  label: string;
  value: string | number;
  color?: InkColor;
}

export function describeFigures(figures: readonly Figure[]): string {
  return figures
    .map(({ label, value }) => `${label}: ${value === NO_FIGURE ? 'none yet' : value}.`)
    .join(' ');
}

/** A few figures side by side, each above its label. A screen reader reads them as one. */
export function FigureRow({ figures }: { figures: readonly Figure[] }): ReactNode {
  return (
    <Inline accessible role="group" aria-label={describeFigures(figures)} align="flex-start">
      {figures.map(({ label, value, color }) => (
        <Stack key={label} gap={2} grow>
          <Text variant="figure" color={color} centered>
            {value}
          </Text>
          <Text variant="caption" color="grey" centered maxFontSizeMultiplier={1.6}>
            {label}
          </Text>
        </Stack>
      ))}
    </Inline>
  );
}
