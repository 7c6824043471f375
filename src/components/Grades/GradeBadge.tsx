import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../constants/theme';
import { usePalette } from '../../hooks/theme';
import { Text } from '../UI/Text';

export function GradeBadge({ grade, tone }: { grade: string; tone: Tone }): ReactNode {
  const { tint } = usePalette();
  return (
    <View style={[styles.badge, { backgroundColor: tint[tone] }]}>
      <Text variant="strong" color={tone} centered maxFontSizeMultiplier={1.3}>
        {grade}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 44,
    maxWidth: '50%',
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderRadius: 10,
  },
});
