import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GUTTER } from '../../constants/theme';
import { makeStyles } from '../../hooks/theme';
import { useToastStore } from '../../state/toast';
import { Stack } from './Layout';

export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const [height, setHeight] = useState(0);
  const keepToastAbove = useToastStore((state) => state.keepAbove);
  useFocusEffect(useCallback(() => keepToastAbove(height), [keepToastAbove, height]));

  return (
    <Stack
      gap={8}
      style={styles.footer}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      {children}
    </Stack>
  );
}

const useStyles = makeStyles((palette) => ({
  footer: {
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: palette.border,
  },
}));
