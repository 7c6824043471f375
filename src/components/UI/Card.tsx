import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ViewProps } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { makeStyles } from '../../hooks/theme';
import { Touchable } from './Touchable';

interface Props extends ViewProps {
  /** The larger card that leads a screen. */
  hero?: boolean;
  /** Makes the whole card one button, so it must then hold no other control. */
  onPress?: () => unknown;
}

export function Card({ hero, onPress, style, ...props }: Props): ReactNode {
  const styles = useStyles();
  const look = [styles.card, hero && styles.hero, style];
  return onPress ? (
    <Touchable onPress={onPress} style={look} {...props} />
  ) : (
    <View style={look} {...props} />
  );
}

const useStyles = makeStyles((palette) => ({
  card: {
    backgroundColor: palette.surface,
    borderRadius: RADIUS.card,
    padding: 16,
    gap: 12,
    boxShadow: '0 1px 3px #1a1c291a',
  },
  hero: { borderRadius: RADIUS.hero, padding: 20 },
}));
