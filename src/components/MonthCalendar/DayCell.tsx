import type { LocalDate } from '@leeway/protocol/dates';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DASHED, TOUCH_TARGET } from '../../constants/theme';
import { makeStyles, usePalette } from '../../hooks/theme';
import { formatDate } from '../../utils/format';
import type { Look } from '../Marking/looks';
import { Icon } from '../UI/Icon';
import { Text } from '../UI/Text';
import { Touchable } from '../UI/Touchable';

export interface DayLook extends Look {
  label: string;
}

interface Props {
  date: LocalDate;
  look?: DayLook;
  isToday: boolean;
  isSelected: boolean;
  onSelect?: (date: LocalDate) => void;
}

export function DayCell({ date, look, isToday, isSelected, onSelect }: Props): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const backgroundColor = isSelected
    ? palette[look?.tone ?? 'primary']
    : look && palette.tint[look.tone];
  const ink = isSelected ? 'onTone' : (look?.tone ?? (onSelect ? 'text' : 'grey'));

  const face = (
    <View style={[styles.face, isToday && styles.today, { backgroundColor }]}>
      <Text variant={onSelect ? 'label' : 'detail'} color={ink} maxFontSizeMultiplier={1.6}>
        {Number(date.slice(8))}
      </Text>
      {look && <Icon name={look.icon} size={13} color={ink} />}
    </View>
  );
  if (!onSelect)
    return (
      <View aria-hidden style={styles.cell}>
        {face}
      </View>
    );

  const day = `${formatDate(date, 'long')}${isToday ? ', today' : ''}`;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={look ? `${day}: ${look.label}` : day}
      onPress={() => onSelect(date)}
      style={styles.cell}
    >
      {face}
    </Touchable>
  );
}

const useStyles = makeStyles((palette) => ({
  cell: { flexGrow: 1, minHeight: TOUCH_TARGET + 2, padding: 2 },
  face: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 10 },
  today: { ...DASHED, borderColor: palette.primary },
}));
