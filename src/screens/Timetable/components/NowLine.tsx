import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../../hooks/theme';
import { useFormatTime } from '../../../hooks/useFormatTime';
import { useNow } from '../../../state/clock';
import type { GridScale } from '../gridScale';

export function NowLine({ scale }: { scale: GridScale }): ReactNode {
  const styles = useStyles();
  const formatTime = useFormatTime();
  const { time } = useNow();
  const top = scale.yOf(time);
  if (top < 0 || top > scale.height) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={`Now, ${formatTime(time)}`}
      style={[styles.line, { top }]}
    >
      <View style={styles.dot} />
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  line: {
    position: 'absolute',
    zIndex: 2,
    left: 0,
    right: 0,
    height: 2,
    marginTop: -1,
    pointerEvents: 'none',
    backgroundColor: palette.red,
  },
  dot: { left: -4, top: -3, width: 8, height: 8, borderRadius: 4, backgroundColor: palette.red },
}));
