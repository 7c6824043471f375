import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';

interface StackProps extends ViewProps {
  gap?: number;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

interface InlineProps extends StackProps {
  wrap?: boolean;
  spread?: boolean;
  align?: 'center' | 'flex-start' | 'stretch' | 'baseline';
}

export function Stack({ gap = 12, grow, style, ...props }: StackProps): ReactNode {
  return <View style={[{ gap }, grow && styles.grow, style]} {...props} />;
}

export function Inline({
  gap = 8,
  wrap,
  spread,
  align = 'center',
  style,
  ...props
}: InlineProps): ReactNode {
  return (
    <Stack
      gap={gap}
      style={[
        styles.inline,
        { alignItems: align },
        wrap && styles.wrap,
        spread && styles.spread,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  inline: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
