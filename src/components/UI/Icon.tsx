import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactNode } from 'react';
import type { InkColor } from '../../constants/theme';
import { usePalette } from '../../hooks/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: InkColor;
}

/** Decoration only: the control or text around it carries the meaning. */
export function Icon({ name, size = 20, color = 'grey' }: Props): ReactNode {
  const palette = usePalette();
  return <Ionicons name={name} size={size} color={palette[color]} aria-hidden />;
}
