import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import type { TextProps } from 'react-native';
import { TITLE_FONT } from '../../constants/theme';
import type { InkColor } from '../../constants/theme';
import { usePalette } from '../../hooks/theme';

type Variant = keyof typeof variants;

interface Props extends TextProps {
  variant?: Variant;
  color?: InkColor;
  centered?: boolean;
}

/** Large type and headers, which do not scroll away, grow less with the phone's text size. */
const MAX_SCALE: Partial<Record<Variant, number>> = {
  hero: 1.3,
  title: 1.1,
  figure: 1.5,
  subtitle: 1.3,
};

export function Text({
  variant = 'body',
  color = 'text',
  centered,
  style,
  ...props
}: Props): ReactNode {
  const palette = usePalette();
  return (
    <NativeText
      // React Native maps `aria-live` for a View, but not for a Text.
      accessibilityLiveRegion={props['aria-live'] === 'polite' ? 'polite' : undefined}
      maxFontSizeMultiplier={MAX_SCALE[variant]}
      style={[
        styles.text,
        variants[variant],
        { color: palette[color] },
        centered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const variants = StyleSheet.create({
  hero: { fontFamily: TITLE_FONT, fontSize: 42 },
  title: { fontFamily: TITLE_FONT, fontSize: 26 },
  figure: { fontFamily: TITLE_FONT, fontSize: 22 },
  heading: { fontSize: 17, fontWeight: '700' },
  strong: { fontSize: 15, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21 },
  label: { fontSize: 14, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 19 },
  subtitle: { fontSize: 14, lineHeight: 19 },
  caption: { fontSize: 12 },
  overline: { fontSize: 13, fontWeight: '700', letterSpacing: 0.8, textTransform: 'uppercase' },
});

const styles = StyleSheet.create({
  // A name in a right-to-left script stays beside its icon and above its details.
  text: { flexShrink: 1, textAlign: 'left' },
  centered: { textAlign: 'center' },
});
