import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ViewStyle } from 'react-native';
import { GUTTER } from '../../constants/theme';

/** Also the `contentContainerStyle` of a list that fills a screen. */
export const SCREEN_CONTENT: ViewStyle = {
  flexGrow: 1,
  gap: 14,
  paddingHorizontal: GUTTER,
  paddingTop: 8,
  paddingBottom: 24,
};

export interface ScreenBodyProps {
  /** False when the children bring their own list or scroll view. */
  scroll?: boolean;
  children: ReactNode;
}

export function ScreenBody({ scroll = true, children }: ScreenBodyProps): ReactNode {
  if (!scroll) return <View style={styles.fill}>{children}</View>;
  return (
    <ScrollView
      style={styles.fill}
      contentContainerStyle={SCREEN_CONTENT}
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
