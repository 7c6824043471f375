import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import glyphs from '../../../assets/icons/glyphs.json';
import font from '../../../assets/icons/Ionicons.ttf';
import type { InkColor } from '../../constants/theme';
import { usePalette } from '../../hooks/theme';

/** To use a further icon of Ionicons, write its name and run `npm run icons`. */
export type IconName = keyof typeof glyphs;

export const ICON_FONT = { icons: font };

interface Props {
  name: IconName;
  size?: number;
  color?: InkColor;
}

/** Decoration only: the control or text around it carries the meaning. */
export function Icon({ name, size = 20, color = 'grey' }: Props): ReactNode {
  const look = { fontSize: size, color: usePalette()[color] };
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.icon, look]}>
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

const styles = StyleSheet.create({ icon: { fontFamily: 'icons', userSelect: 'none' } });
