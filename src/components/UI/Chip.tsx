import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DASHED, RADIUS, TOUCH_TARGET } from '../../constants/theme';
import { makeStyles } from '../../hooks/theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { TouchableProps } from './Touchable';

/** How far beyond its edge a chip takes a tap. */
const REACH = 2;

export interface ChipProps extends TouchableProps {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  /** A dot in a subject's colour. */
  dot?: string;
  /** Pass it with the role "radio" or "checkbox". */
  selected?: boolean;
  /** Gives up its padding and shares the row evenly, so that a whole week fits in one. */
  sharesRow?: boolean;
}

export function Chip({
  label,
  icon,
  trailingIcon,
  dot,
  selected,
  sharesRow,
  style,
  ...props
}: ChipProps): ReactNode {
  const styles = useStyles();
  const ink = selected ? 'primary' : 'grey';
  return (
    <Touchable
      hitSlop={REACH}
      aria-checked={selected}
      style={[styles.target, sharesRow && styles.sharing, style]}
      {...props}
    >
      <View style={[styles.pill, selected && styles.selected, sharesRow && styles.slim]}>
        {dot ? <View style={[styles.dot, { backgroundColor: dot }]} /> : null}
        {icon && <Icon name={icon} size={16} color={ink} />}
        <Text variant="label" color={ink}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={ink} />}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((palette) => ({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  pill: {
    minHeight: 36,
    marginVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: RADIUS.hero,
    borderWidth: DASHED.borderWidth,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  selected: { ...DASHED, borderColor: palette.primary, backgroundColor: palette.tint.primary },
  sharing: { flexGrow: 1, minWidth: TOUCH_TARGET - 2 * REACH, maxWidth: 96 },
  slim: { paddingHorizontal: 2, marginHorizontal: 2 },
  dot: { width: 10, height: 10, borderRadius: 5 },
}));
